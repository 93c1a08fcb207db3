"""Scheduled work. Each module's `SCHEDULE` maps a function to the interval between its runs.

Every task finds its work in PostgreSQL, so the next run repairs a message that Redis lost.
"""

from collections.abc import Callable

from celery import Celery
from flask import Flask

from tepore.config import REDIS_TIMEOUT_OPTIONS
from tepore.tasks import accounts, devices, geolocation, history, notifications, thermostats

TASK_MODULES = (accounts, devices, geolocation, history, notifications, thermostats)
MIN_TASK_EXPIRY_SECONDS = 10


def create_celery(app: Flask) -> Celery:
    celery = Celery(app.name, broker=app.config["REDIS_URL"])
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{app.config['REDIS_KEY_PREFIX']}:",
            **REDIS_TIMEOUT_OPTIONS,
            # A send fails at once, so that beat runs the task itself.
            "max_retries": 0,
        },
        task_publish_retry=False,
        broker_connection_max_retries=None,
        beat_scheduler="tepore.tasks.redis_outage:FallbackScheduler",
        worker_consumer="tepore.tasks.redis_outage:ReconnectingConsumer",
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
    )
    for module in TASK_MODULES:
        for function, interval in module.SCHEDULE.items():
            name = function.__name__
            task = celery.task(name=name, shared=False)(_bind_to_app(function, app))
            # Runs that piled up while no worker was consuming are dropped, not replayed.
            expiry_seconds = max(interval.total_seconds(), MIN_TASK_EXPIRY_SECONDS)
            celery.add_periodic_task(interval, task.s(), name=name, expires=expiry_seconds)
    return celery


def _bind_to_app(function: Callable[[], object], app: Flask) -> Callable[[], None]:
    def run_in_app_context() -> None:
        with app.app_context():
            function()

    return run_in_app_context
