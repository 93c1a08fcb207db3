"""Receives the messages that devices publish."""

import hmac
import logging
from collections.abc import Callable, Collection
from dataclasses import dataclass
from time import monotonic
from typing import Generic, TypeVar

from flask import Config
from marshmallow import ValidationError
from paho.mqtt.client import MQTTMessage

from tepore.device.broker_address import parse_mqtt_url
from tepore.device.mqtt_connection import MqttConnection
from tepore.gateways.flood_detector import FloodDetector
from tepore.gateways.mqtt_publisher import MAX_RECONNECT_DELAY_SECONDS
from tepore.schemas.bridge_messages import MAX_INVENTORY_BYTES
from tepore.schemas.device_messages import JsonCodec, TopicKind, build_topic, parse_topic

logger = logging.getLogger(__name__)

MessageT = TypeVar("MessageT")

MAX_PAYLOAD_BYTES = {
    TopicKind.ACK: 4096,
    TopicKind.TELEMETRY: 4096,
    TopicKind.INVENTORY: MAX_INVENTORY_BYTES,
}
ANY_SERIAL = "+"
# Keeps a packet below the broker's max_packet_size.
MAX_FILTERS_PER_PACKET = 50


@dataclass(frozen=True)
class ReceivedMessage(Generic[MessageT]):
    serial: str
    message: MessageT
    monotonic_time: float


def build_shared_topic_filter(config: Config, kind: TopicKind, serial: str = ANY_SERIAL) -> str:
    """Build the filter with which the broker gives each message to one consumer.

    The group name is secret: Mosquitto's ACLs do not stop a device from joining a group, and its
    share of the messages would be lost.
    """
    group_name = hmac.digest(config["SECRET_KEY"].encode(), b"consumer-group", "sha256").hex()
    return f"$share/{group_name}/{build_topic(config['MQTT_TOPIC_PREFIX'], serial, kind)}"


class DeviceSubscription(MqttConnection, Generic[MessageT]):
    """Receives the valid messages of one kind from every device that is not flooding."""

    def __init__(
        self,
        config: Config,
        kind: TopicKind,
        codec: JsonCodec[MessageT],
        on_message: Callable[[ReceivedMessage[MessageT]], None],
        on_connection_change: Callable[[bool], None],
    ) -> None:
        super().__init__(
            parse_mqtt_url(config["MQTT_URL"]),
            build_shared_topic_filter(config, kind),
            self._decode_packet,
            self._reset_serials,
            max_reconnect_delay_seconds=MAX_RECONNECT_DELAY_SECONDS,
        )
        self.flood_detector = FloodDetector()
        self._config = config
        self._kind = kind
        self._codec = codec
        self._on_device_message = on_message
        self._notify_connection_change = on_connection_change
        self._subscribed_serials = {ANY_SERIAL}

    def subscribe_to_serials(self, serials: Collection[str]) -> None:
        """Replace the subscribed serials, with no gap for those that remain covered."""
        added_serials = set(serials) - self._subscribed_serials
        removed_serials = self._subscribed_serials - set(serials)
        self._subscribed_serials = set(serials)
        for topic_filters in self._build_filter_batches(added_serials):
            self._client.subscribe([(topic_filter, 1) for topic_filter in topic_filters])
        for topic_filters in self._build_filter_batches(removed_serials):
            self._client.unsubscribe(topic_filters)

    def _build_filter_batches(self, serials: Collection[str]) -> list[list[str]]:
        filters = [build_shared_topic_filter(self._config, self._kind, each) for each in serials]
        return [
            filters[start_index : start_index + MAX_FILTERS_PER_PACKET]
            for start_index in range(0, len(filters), MAX_FILTERS_PER_PACKET)
        ]

    def _reset_serials(self, is_connected: bool) -> None:
        # Each connection is a clean session, which subscribes to the wildcard.
        self._subscribed_serials = {ANY_SERIAL}
        self._notify_connection_change(is_connected)

    def _decode_packet(self, packet: MQTTMessage) -> None:
        serial, _ = parse_topic(packet.topic)
        # A retained message is of unknown age, so it says nothing about the device now.
        if packet.retain or not self.flood_detector.admit_message(serial):
            return
        try:
            message = _decode_payload(
                self._codec, bytes(packet.payload), MAX_PAYLOAD_BYTES[self._kind]
            )
        except ValidationError as error:
            logger.warning("Dropped invalid %s from %.64r: %s", self._kind, serial, error.messages)
        else:
            self._on_device_message(ReceivedMessage(serial, message, monotonic()))


def _decode_payload(codec: JsonCodec[MessageT], payload: bytes, max_bytes: int) -> MessageT:
    if len(payload) > max_bytes:
        raise ValidationError(f"The payload has {len(payload)} bytes, over {max_bytes}.")
    return codec.decode_message(payload)
