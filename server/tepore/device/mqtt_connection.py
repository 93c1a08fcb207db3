import logging
import sys
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Any

from paho.mqtt.client import Client, MQTTMessage
from paho.mqtt.reasoncodes import ReasonCode

from tepore.device.broker_address import BrokerAddress, create_mqtt_client

KEEPALIVE_SECONDS = 60

logger = logging.getLogger(__name__)


class MqttConnection:
    """One subscription that reconnects by itself. Callbacks run on its network thread."""

    def __init__(
        self,
        address: BrokerAddress,
        topic_filter: str,
        on_message: Callable[[MQTTMessage], None],
        on_connection_change: Callable[[bool], None],
        max_reconnect_delay_seconds: int = 16,
    ) -> None:
        self._address = address
        self._topic_filter = topic_filter
        self._on_message = on_message
        self._on_connection_change = on_connection_change
        # The leading levels are not logged, because a shared subscription's name is a secret.
        self._label = f"{address.host}:{address.port} ({'/'.join(topic_filter.split('/')[-2:])})"
        self.is_subscribed = False
        self._client = create_mqtt_client(address)
        self._client.reconnect_delay_set(max_delay=max_reconnect_delay_seconds)
        self._client.on_connect = self._handle_connect
        self._client.on_connect_fail = self._handle_connect_failure
        self._client.on_disconnect = self._handle_disconnect
        self._client.on_subscribe = self._handle_subscribe
        self._client.on_message = self._handle_message

    def connect(self) -> None:
        self._client.connect_async(self._address.host, self._address.port, KEEPALIVE_SECONDS)
        self._client.loop_start()

    def disconnect(self) -> None:
        self._client.disconnect()
        self._client.loop_stop()

    def is_connected(self) -> bool:
        return self._client.is_connected()

    def publish_payload(self, topic: str, payload: bytes, qos: int) -> None:
        """Drop the payload while disconnected: it would be outdated when it was delivered."""
        if self.is_connected():
            self._client.publish(topic, payload, qos)

    def _handle_connect(
        self, client: Client, _userdata: Any, _flags: Any, reason: ReasonCode, _properties: Any
    ) -> None:
        if reason.is_failure:
            logger.error("%s refused the connection: %s.", self._label, reason)
            return
        logger.info("Connected to %s.", self._label)
        client.subscribe(self._topic_filter, qos=1)
        with self._log_exceptions():
            self._on_connection_change(True)

    def _handle_subscribe(self, *_arguments: Any) -> None:
        self.is_subscribed = True

    def _handle_connect_failure(self, *_arguments: Any) -> None:
        # paho calls this from the except block of the failed attempt.
        logger.warning("Cannot reach %s: %s", self._label, sys.exception())

    def _handle_disconnect(self, *_arguments: Any) -> None:
        self.is_subscribed = False
        logger.info("Disconnected from %s.", self._label)
        with self._log_exceptions():
            self._on_connection_change(False)

    def _handle_message(self, _client: Client, _userdata: Any, message: MQTTMessage) -> None:
        with self._log_exceptions():
            self._on_message(message)

    @contextmanager
    def _log_exceptions(self) -> Iterator[None]:
        """An exception that reaches paho ends the network thread."""
        try:
            yield
        except Exception:
            logger.exception("A callback of %s failed.", self._label)
