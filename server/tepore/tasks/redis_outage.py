"""Keeps the scheduled tasks running while Redis, which is Celery's queue, is unavailable."""

import logging
from functools import cached_property
from threading import Thread
from typing import Any

from celery.beat import ScheduleEntry, Scheduler, SchedulingError
from celery.worker.consumer import Consumer
from celery.worker.state import maybe_shutdown
from kombu import Connection

from tepore.gateways.redis_monitor import RedisMonitor, create_redis_client

logger = logging.getLogger(__name__)

WORKER_RECONNECT_INTERVAL_SECONDS = 1


class FallbackScheduler(Scheduler):
    """Runs a task in beat's own process if it cannot be queued: alerts and rollbacks go on."""

    # Celery's producer waits for Redis without a limit. With None, each send takes a pooled one.
    producer = None  # type: ignore[assignment]

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self._threads_by_task: dict[str, Thread] = {}

    @cached_property
    def _monitor(self) -> RedisMonitor:
        return RedisMonitor(create_redis_client(self.app.conf.broker_url))

    def apply_entry(self, entry: ScheduleEntry, producer: object = None) -> None:
        if self._monitor.is_available():
            try:
                self.apply_async(entry, advance=False)
                return
            except SchedulingError as error:
                self._monitor.report_failure(error)
        self._start_task(str(entry.task))

    def _start_task(self, task_name: str) -> None:
        previous_thread = self._threads_by_task.get(task_name)
        if previous_thread and previous_thread.is_alive():
            return
        # `apply` logs a task's exception, as a worker does.
        thread = Thread(target=self.app.tasks[task_name].apply, daemon=True)
        self._threads_by_task[task_name] = thread
        thread.start()


class ReconnectingConsumer(Consumer):
    """A worker's consumer that reconnects at a fixed interval. Celery's backs off to 30 s."""

    def ensure_connected(self, conn: Connection) -> Connection:
        conn.ensure_connection(
            lambda error, _interval: logger.warning("Cannot reach Redis: %s", error),
            interval_start=WORKER_RECONNECT_INTERVAL_SECONDS,
            interval_step=0,
            interval_max=WORKER_RECONNECT_INTERVAL_SECONDS,
            callback=maybe_shutdown,
        )
        self.first_connection_attempt = False
        return conn
