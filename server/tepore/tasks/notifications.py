"""Scheduled work for push notifications."""

from datetime import timedelta
from threading import Lock

from flask import current_app

from tepore.gateways.push_senders import create_push_senders
from tepore.services.notification_delivery import deliver_due_notifications
from tepore.tasks.schedule import Schedule

# One run per process: the senders are not thread-safe, and a platform that stops answering must
# not occupy the worker threads that expire commands.
_run_lock = Lock()


def send_notifications() -> None:
    if not _run_lock.acquire(blocking=False):
        return
    try:
        # Kept between runs, so that connections and access tokens are reused.
        if "push_senders" not in current_app.extensions:
            current_app.extensions["push_senders"] = create_push_senders(current_app.config)
        deliver_due_notifications(current_app.extensions["push_senders"])
    finally:
        _run_lock.release()


SCHEDULE: Schedule = {send_notifications: timedelta(seconds=2)}
