"""The process that receives acks and telemetry. Any number of them can run."""

import logging
from collections.abc import Callable
from datetime import timedelta
from functools import partial
from threading import Event, Thread
from time import monotonic

from flask import Flask
from sqlalchemy.exc import IntegrityError, OperationalError

from tepore.clock import get_current_time
from tepore.consumer.batch_queue import BatchQueue
from tepore.gateways.mqtt_subscriber import ReceivedMessage, create_subscription
from tepore.models.command_log import COMMAND_TIMEOUT
from tepore.schemas.device_messages import (
    ACK_CODEC,
    TELEMETRY_CODEC,
    AckMessage,
    TelemetryMessage,
    TopicKind,
)
from tepore.services.command_settlement import acknowledge_configs
from tepore.services.offline_detection import notify_offline_thermostats
from tepore.services.telemetry import TelemetryReport, record_telemetry

logger = logging.getLogger(__name__)

TELEMETRY_BATCH_INTERVAL_SECONDS = 1
OFFLINE_SCAN_INTERVAL_SECONDS = 5
# Two report intervals. Before that, a device's silence may be the server's own outage.
MIN_UPTIME_FOR_OFFLINE_NOTIFICATION_SECONDS = 120
RETRY_INTERVAL_SECONDS = 0.5
CONNECTION_POLL_INTERVAL_SECONDS = 0.05


class DeviceConsumer:
    """Acks and telemetry each have a connection and a thread, so no batch holds up an ack."""

    def __init__(self, app: Flask) -> None:
        self._app = app
        self._stop_event = Event()
        self._last_interruption = monotonic()
        self._acks = BatchQueue(self._handle_acks, interval_seconds=0)
        self._reports = BatchQueue(self._handle_reports, TELEMETRY_BATCH_INTERVAL_SECONDS)
        self._connections = [
            create_subscription(
                app.config, TopicKind.ACK, ACK_CODEC, self._acks.add_item, self._reset_uptime
            ),
            create_subscription(
                app.config,
                TopicKind.TELEMETRY,
                TELEMETRY_CODEC,
                self._reports.add_item,
                self._reset_uptime,
            ),
        ]

    def run_until_stopped(self, on_connected: Callable[[], None] | None) -> None:
        """Process messages. `on_connected` is called when both connections are first up."""
        threads = [
            Thread(target=queue.process_batches, args=[self._stop_event], daemon=True)
            for queue in (self._acks, self._reports)
        ]
        for thread in threads:
            thread.start()
        for connection in self._connections:
            connection.connect()
        if on_connected and self._wait_until_connected():
            on_connected()
        while not self._stop_event.wait(OFFLINE_SCAN_INTERVAL_SECONDS):
            self.scan_offline_thermostats()
        for connection in self._connections:
            connection.disconnect()
        for thread in threads:
            thread.join()

    def request_stop(self) -> None:
        """Make `run_until_stopped` return once it has written the queued messages."""
        self._stop_event.set()

    def is_connected(self) -> bool:
        return all(connection.is_connected() for connection in self._connections)

    def scan_offline_thermostats(self) -> None:
        uptime_seconds = monotonic() - self._last_interruption
        if self.is_connected() and uptime_seconds >= MIN_UPTIME_FOR_OFFLINE_NOTIFICATION_SECONDS:
            self._run_with_retries(notify_offline_thermostats)

    def _wait_until_connected(self) -> bool:
        while not self._stop_event.wait(CONNECTION_POLL_INTERVAL_SECONDS):
            if self.is_connected():
                return True
        return False

    def _reset_uptime(self, _is_connected: bool = False) -> None:
        self._last_interruption = monotonic()

    def _handle_acks(self, batch: list[ReceivedMessage[AckMessage]]) -> None:
        ascending_acks = sorted(batch, key=lambda ack: ack.message.config_version)
        highest_versions = {ack.serial: ack.message.config_version for ack in ascending_acks}
        self._run_with_retries(partial(acknowledge_configs, highest_versions))

    def _handle_reports(self, batch: list[ReceivedMessage[TelemetryMessage]]) -> None:
        self._run_with_retries(lambda: record_telemetry(_convert_to_database_time(batch)))

    def _run_with_retries(self, write: Callable[[], None]) -> None:
        """Retry through a database outage or a concurrent unpair, for as long as an ack can count.

        Never raises. Dropping a batch is safe: its commands roll back, and devices report again.
        """
        deadline = monotonic() + COMMAND_TIMEOUT.total_seconds()
        while True:
            try:
                with self._app.app_context():
                    return write()
            except Exception as error:
                self._reset_uptime()
                is_transient = isinstance(error, OperationalError | IntegrityError)
                can_retry = is_transient and monotonic() < deadline
                if not can_retry or self._stop_event.wait(RETRY_INTERVAL_SECONDS):
                    logger.exception("Abandoned a database write")
                    return None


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
