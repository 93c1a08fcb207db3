"""What the consumers have in common: a subscription whose messages are written in batches."""

import logging
from abc import ABC, abstractmethod
from collections.abc import Callable
from functools import partial
from threading import Event, Thread
from time import monotonic
from typing import Generic

from flask import Flask
from sqlalchemy.exc import IntegrityError, OperationalError

from tepore.consumer.batch_queue import BatchQueue
from tepore.consumer.flood_isolation import isolate_floods
from tepore.gateways.mqtt_subscriber import DeviceSubscription, MessageT, ReceivedMessage
from tepore.models.command_log import COMMAND_TIMEOUT
from tepore.schemas.device_messages import JsonCodec, TopicKind

logger = logging.getLogger(__name__)

RETRY_INTERVAL_SECONDS = 0.5
CONNECTION_POLL_INTERVAL_SECONDS = 0.05


class TopicConsumer(ABC, Generic[MessageT]):
    def __init__(
        self, app: Flask, kind: TopicKind, codec: JsonCodec[MessageT], batch_interval_seconds: float
    ) -> None:
        self._app = app
        self._stop_event = Event()
        self._last_interruption = monotonic()
        self._queue = BatchQueue(self._handle_batch, batch_interval_seconds)
        self._connection = DeviceSubscription(
            app.config, kind, codec, self._queue.add_item, self._reset_uptime
        )

    def run_until_stopped(self, on_connected: Callable[[], None] | None) -> None:
        """Process messages. `on_connected` is called when the connection is first up."""
        writer = Thread(target=self._queue.process_batches, args=[self._stop_event], daemon=True)
        writer.start()
        isolation_arguments = [self._app, self._connection, self._stop_event]
        Thread(target=isolate_floods, args=isolation_arguments, daemon=True).start()
        self._connection.connect()
        if on_connected and self._wait_until_connected():
            on_connected()
        self._wait_until_stopped()
        self._connection.disconnect()
        writer.join()

    def request_stop(self) -> None:
        """Make `run_until_stopped` return once it has written the queued messages."""
        self._stop_event.set()

    def is_connected(self) -> bool:
        """Return True once the broker has confirmed the subscription."""
        return self._connection.is_subscribed

    def get_uptime_seconds(self) -> float:
        """Return how long this consumer has had both the broker and the database."""
        return monotonic() - self._last_interruption if self.is_connected() else 0

    @abstractmethod
    def _write_batch(self, batch: list[ReceivedMessage[MessageT]]) -> None:
        """Store `batch`. It runs in an application context, and again after a transient error."""

    def _wait_until_stopped(self) -> None:
        self._stop_event.wait()

    def _wait_until_connected(self) -> bool:
        while not self._stop_event.wait(CONNECTION_POLL_INTERVAL_SECONDS):
            if self.is_connected():
                return True
        return False

    def _reset_uptime(self, _is_connected: bool = False) -> None:
        self._last_interruption = monotonic()

    def _handle_batch(self, batch: list[ReceivedMessage[MessageT]]) -> None:
        self._run_with_retries(partial(self._write_batch, batch))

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
