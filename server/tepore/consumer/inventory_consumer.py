"""Stores the latest inventory of each bridge, in one batch a second."""

from flask import Flask

from tepore.consumer.topic_consumer import TopicConsumer
from tepore.gateways.mqtt_subscriber import ReceivedMessage
from tepore.schemas.bridge_messages import INVENTORY_CODEC, InventoryMessage
from tepore.schemas.device_messages import TopicKind
from tepore.services.bridges.inventory import record_inventories

BATCH_INTERVAL_SECONDS = 1


class InventoryConsumer(TopicConsumer[InventoryMessage]):
    def __init__(self, app: Flask) -> None:
        super().__init__(app, TopicKind.INVENTORY, INVENTORY_CODEC, BATCH_INTERVAL_SECONDS)

    def _write_batch(self, batch: list[ReceivedMessage[InventoryMessage]]) -> None:
        record_inventories({item.serial: item.message for item in batch})
