"""Sends configs to devices, and layouts to bridges."""

import logging
import time
from functools import cache

from flask import current_app
from paho.mqtt.client import Client
from paho.mqtt.enums import MQTTErrorCode

from tepore.device.broker_address import create_mqtt_client, parse_mqtt_url
from tepore.schemas.bridge_messages import LAYOUT_CODEC, LayoutMessage
from tepore.schemas.device_messages import CONFIG_CODEC, ConfigMessage, TopicKind, build_topic

logger = logging.getLogger(__name__)

MAX_QUEUED_MESSAGES = 10_000
# Well below a command's deadline, so that a command outlasts a restart of the broker.
MAX_RECONNECT_DELAY_SECONDS = 1
PROBE_TIMEOUT_SECONDS = 2
CONNECT_POLL_INTERVAL_SECONDS = 0.02


def publish_config(serial: str, message: ConfigMessage) -> None:
    """Queue a retained config, without waiting for the broker.

    A message that is lost, or replayed over a newer one after an outage, does no harm: the device
    ignores an old version, and its next report makes the server publish the current one again.
    """
    _publish_retained(serial, TopicKind.CONFIG, CONFIG_CODEC.encode_message(message))


def publish_layout(serial: str, message: LayoutMessage) -> None:
    """Queue a bridge's retained layout, which is repaired like a config."""
    _publish_retained(serial, TopicKind.LAYOUT, LAYOUT_CODEC.encode_message(message))


def _publish_retained(serial: str, kind: TopicKind, payload: bytes) -> None:
    topic = build_topic(current_app.config["MQTT_TOPIC_PREFIX"], serial, kind)
    client = _get_client(current_app.config["MQTT_URL"])
    result = client.publish(topic, payload, qos=1, retain=True)
    if result.rc == MQTTErrorCode.MQTT_ERR_QUEUE_SIZE:
        logger.warning("Dropped a %s for %s: the queue to the broker is full", kind, serial)


def is_broker_responding() -> bool:
    """Make a round trip to the broker, because a stalled one keeps its connections open."""
    client = _get_client(current_app.config["MQTT_URL"])
    deadline = time.monotonic() + PROBE_TIMEOUT_SECONDS
    # This call may be the one that starts connecting.
    while not client.is_connected():
        if time.monotonic() >= deadline:
            return False
        time.sleep(CONNECT_POLL_INTERVAL_SECONDS)
    # An MQTT 3.1.1 broker acknowledges this message whether or not its ACLs admit the topic.
    probe = client.publish(f"{current_app.config['MQTT_TOPIC_PREFIX']}/readiness", qos=1)
    try:
        probe.wait_for_publish(PROBE_TIMEOUT_SECONDS)
        return probe.is_published()
    except (RuntimeError, ValueError):
        # paho raises these for a lost connection and for a full queue.
        return False


@cache
def _get_client(url: str) -> Client:
    """Connect on first use, so that a forked worker inherits no socket or thread.

    In an API worker the socket's descriptor can pass 1023. That needs a paho-mqtt release whose
    network loop calls poll rather than select.
    """
    address = parse_mqtt_url(url)
    client = create_mqtt_client(address)
    client.max_queued_messages_set(MAX_QUEUED_MESSAGES)
    client.reconnect_delay_set(max_delay=MAX_RECONNECT_DELAY_SECONDS)
    client.connect_async(address.host, address.port)
    client.loop_start()
    return client
