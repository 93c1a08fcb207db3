"""Stores each ack as soon as it arrives."""

from flask import Flask

from tepore.consumer.topic_consumer import TopicConsumer
from tepore.gateways.mqtt_subscriber import ReceivedMessage
from tepore.schemas.device_messages import ACK_CODEC, AckMessage, TopicKind
from tepore.services.thermostats.command_settlement import acknowledge_configs


class AckConsumer(TopicConsumer[AckMessage]):
    def __init__(self, app: Flask) -> None:
        super().__init__(app, TopicKind.ACK, ACK_CODEC, batch_interval_seconds=0)

    def _write_batch(self, batch: list[ReceivedMessage[AckMessage]]) -> None:
        ascending_acks = sorted(batch, key=lambda ack: ack.message.config_version)
        acknowledge_configs({ack.serial: ack.message.config_version for ack in ascending_acks})
