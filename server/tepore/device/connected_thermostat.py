import logging
import threading
from collections.abc import Callable
from datetime import UTC, datetime

from marshmallow import ValidationError
from paho.mqtt.client import MQTTMessage

from tepore.device.broker_address import BrokerAddress
from tepore.device.mqtt_connection import MqttConnection
from tepore.device.runtime import OutgoingMessage, ThermostatRuntime
from tepore.schemas.device_messages import (
    ACK_CODEC,
    CONFIG_CODEC,
    TELEMETRY_CODEC,
    AckMessage,
    TopicKind,
    build_topic,
)

CYCLE_INTERVAL_SECONDS = 1.0

logger = logging.getLogger(__name__)


def encode_outgoing_message(message: OutgoingMessage) -> tuple[TopicKind, bytes, int]:
    """Return the topic kind, the payload and the QoS with which to publish message."""
    if isinstance(message, AckMessage):
        return TopicKind.ACK, ACK_CODEC.encode_message(message), 1
    return TopicKind.TELEMETRY, TELEMETRY_CODEC.encode_message(message), 0


class ConnectedThermostat:
    """Joins a ThermostatRuntime to the server's broker and to the system clock."""

    def __init__(
        self,
        serial: str,
        runtime: ThermostatRuntime,
        address: BrokerAddress,
        topic_prefix: str,
        lock: threading.Lock,
    ) -> None:
        """lock guards the runtime and its driver, and is held during each event."""
        self.serial = serial
        self.runtime = runtime
        self._topics = {kind: build_topic(topic_prefix, serial, kind) for kind in TopicKind}
        self._lock = lock
        self.connection = MqttConnection(
            address,
            self._topics[TopicKind.CONFIG],
            self._handle_config,
            self._handle_connection_change,
        )

    def run_event(self, event: Callable[[datetime], list[OutgoingMessage]]) -> None:
        """Call event with the current time, one thread at a time, and publish its messages."""
        with self._lock:
            for message in event(datetime.now(UTC)):
                self.publish_message(message)

    def run_cycle(self) -> None:
        """Call every CYCLE_INTERVAL_SECONDS, whether or not the broker is connected."""
        self.run_event(self.runtime.run_cycle)

    def publish_message(self, message: OutgoingMessage) -> None:
        kind, payload, qos = encode_outgoing_message(message)
        self.connection.publish_payload(self._topics[kind], payload, qos)

    def _handle_connection_change(self, is_connected: bool) -> None:
        if is_connected:
            self.run_event(self.runtime.handle_connect)

    def _handle_config(self, mqtt_message: MQTTMessage) -> None:
        try:
            message = CONFIG_CODEC.decode_message(mqtt_message.payload)
        except ValidationError as error:
            logger.warning("Ignored a malformed config for %s: %s", self.serial, error)
            return
        self.run_event(lambda now: self.runtime.handle_config(message, now))
