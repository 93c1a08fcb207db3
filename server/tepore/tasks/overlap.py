"""Keeps a task that waits on an outside service from occupying a whole worker pool."""

import socket
from collections.abc import Callable
from functools import wraps

from sqlalchemy import func, select

from tepore.extensions import db


def skip_while_running(task: Callable[[], object]) -> Callable[[], None]:
    """Return a task that does nothing while another process on this host is running `task`."""
    lock_key = func.hashtext(f"{task.__name__}@{socket.gethostname()}")

    @wraps(task)
    def run_unless_locked() -> None:
        # A connection of its own, because `task` commits and the lock ends with its transaction.
        with db.engine.begin() as connection:
            if connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
                task()

    return run_unless_locked
