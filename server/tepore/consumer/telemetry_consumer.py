"""Stores reports in one batch a second, and notifies members when reports stop."""

from datetime import timedelta
from time import monotonic

from flask import Flask

from tepore.clock import get_current_time
from tepore.consumer.topic_consumer import TopicConsumer
from tepore.gateways.mqtt_subscriber import ReceivedMessage
from tepore.schemas.device_messages import TELEMETRY_CODEC, TelemetryMessage, TopicKind
from tepore.services.devices.offline_detection import notify_offline_thermostats
from tepore.services.devices.reports import TelemetryReport
from tepore.services.devices.telemetry import record_telemetry

BATCH_INTERVAL_SECONDS = 1
OFFLINE_SCAN_INTERVAL_SECONDS = 5
# Two report intervals. Before that, a device's silence may be the server's own outage.
MIN_UPTIME_FOR_OFFLINE_NOTIFICATION_SECONDS = 120


class TelemetryConsumer(TopicConsumer[TelemetryMessage]):
    def __init__(self, app: Flask) -> None:
        super().__init__(app, TopicKind.TELEMETRY, TELEMETRY_CODEC, BATCH_INTERVAL_SECONDS)

    def scan_offline_thermostats(self) -> None:
        if self.get_uptime_seconds() >= MIN_UPTIME_FOR_OFFLINE_NOTIFICATION_SECONDS:
            self._run_with_retries(notify_offline_thermostats)

    def _wait_until_stopped(self) -> None:
        while not self._stop_event.wait(OFFLINE_SCAN_INTERVAL_SECONDS):
            self.scan_offline_thermostats()

    def _write_batch(self, batch: list[ReceivedMessage[TelemetryMessage]]) -> None:
        record_telemetry(_convert_to_database_time(batch))


def _convert_to_database_time(
    batch: list[ReceivedMessage[TelemetryMessage]],
) -> list[TelemetryReport]:
    """Date each receipt by the clock that all consumers share, which orders their reports."""
    now, monotonic_now = get_current_time(), monotonic()
    return [
        TelemetryReport(
            item.serial, item.message, now - timedelta(seconds=monotonic_now - item.monotonic_time)
        )
        for item in batch
    ]
