"""Receives the messages that devices publish."""

import hmac
import logging
from collections.abc import Callable
from dataclasses import dataclass
from time import monotonic
from typing import Generic, TypeVar

from flask import Config
from marshmallow import ValidationError
from paho.mqtt.client import MQTTMessage

from tepore.device.broker_address import parse_mqtt_url
from tepore.device.mqtt_connection import MqttConnection
from tepore.gateways.mqtt_publisher import MAX_RECONNECT_DELAY_SECONDS
from tepore.schemas.device_messages import JsonCodec, TopicKind, build_topic, parse_topic

logger = logging.getLogger(__name__)

MessageT = TypeVar("MessageT")

MAX_PAYLOAD_BYTES = 4096


@dataclass(frozen=True)
class ReceivedMessage(Generic[MessageT]):
    serial: str
    message: MessageT
    monotonic_time: float


def build_shared_topic_filter(config: Config, kind: TopicKind) -> str:
    """Build the filter with which the broker gives each message to one consumer.

    The group name is secret: Mosquitto's ACLs do not stop a device from joining a group, and its
    share of the messages would be lost.
    """
    group_name = hmac.digest(config["SECRET_KEY"].encode(), b"consumer-group", "sha256").hex()
    return f"$share/{group_name}/{build_topic(config['MQTT_TOPIC_PREFIX'], '+', kind)}"


def create_subscription(
    config: Config,
    kind: TopicKind,
    codec: JsonCodec[MessageT],
    on_message: Callable[[ReceivedMessage[MessageT]], None],
    on_connection_change: Callable[[bool], None],
) -> MqttConnection:
    """Create an unconnected subscription to the valid messages of `kind` from all devices."""

    def decode_packet(packet: MQTTMessage) -> None:
        # A retained message is of unknown age, so it says nothing about the device now.
        if packet.retain:
            return
        serial, _ = parse_topic(packet.topic)
        try:
            message = _decode_payload(codec, bytes(packet.payload))
        except ValidationError as error:
            logger.warning("Dropped invalid %s from %.64r: %s", kind, serial, error.messages)
        else:
            on_message(ReceivedMessage(serial, message, monotonic()))

    return MqttConnection(
        parse_mqtt_url(config["MQTT_URL"]),
        build_shared_topic_filter(config, kind),
        decode_packet,
        on_connection_change,
        max_reconnect_delay_seconds=MAX_RECONNECT_DELAY_SECONDS,
    )


def _decode_payload(codec: JsonCodec[MessageT], payload: bytes) -> MessageT:
    if len(payload) > MAX_PAYLOAD_BYTES:
        raise ValidationError(f"The payload has {len(payload)} bytes, over {MAX_PAYLOAD_BYTES}.")
    return codec.decode_message(payload)
