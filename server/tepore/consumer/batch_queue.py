"""Hands messages from a network thread to a thread that writes them to the database."""

import logging
from collections.abc import Callable
from contextlib import suppress
from queue import Empty, Full, Queue
from threading import Event
from time import monotonic
from typing import Generic, TypeVar

logger = logging.getLogger(__name__)

ItemT = TypeVar("ItemT")

MAX_BATCH_SIZE = 500
MAX_QUEUE_SIZE = 50_000
STOP_CHECK_INTERVAL_SECONDS = 0.2


class BatchQueue(Generic[ItemT]):
    """Handles at most one batch per `interval_seconds`, except while batches are full."""

    def __init__(
        self, handle_batch: Callable[[list[ItemT]], None], interval_seconds: float
    ) -> None:
        self._handle_batch = handle_batch
        self._interval_seconds = interval_seconds
        self._items: Queue[ItemT] = Queue(MAX_QUEUE_SIZE)

    def add_item(self, item: ItemT) -> None:
        try:
            self._items.put_nowait(item)
        except Full:
            logger.warning("Dropped a device message: %d are already queued", MAX_QUEUE_SIZE)

    def process_batches(self, stop_event: Event) -> None:
        """Run until `stop_event` is set and the queue is empty."""
        while (batch := self._take_batch()) or not stop_event.is_set():
            next_batch_at = monotonic() + self._interval_seconds
            if batch:
                self._handle_batch(batch)
            if 0 < len(batch) < MAX_BATCH_SIZE:
                stop_event.wait(next_batch_at - monotonic())

    def _take_batch(self) -> list[ItemT]:
        batch = []
        with suppress(Empty):
            batch.append(self._items.get(timeout=STOP_CHECK_INTERVAL_SECONDS))
            while len(batch) < MAX_BATCH_SIZE:
                batch.append(self._items.get_nowait())
        return batch
