"""Keeps one account's large request from delaying the others on the same API worker."""

import time
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import datetime
from threading import Semaphore
from typing import TypeVar
from uuid import UUID
from weakref import WeakValueDictionary

from tepore.api.access import get_current_session
from tepore.clock import get_current_time
from tepore.errors import ErrorCode, RequestError
from tepore.extensions import db

ItemT = TypeVar("ItemT")

# Enough for an ordinary home whose statuses are cached.
FIRST_TIME_SLICE_SECONDS = 0.005
TIME_SLICE_SECONDS = 0.001
# Over before gevent polls its sockets, so that it polls without waiting. sleep(0) would not poll.
PAUSE_SECONDS = 1e-6
USER_LOCK_TIMEOUT_SECONDS = 5

_locks_by_user: WeakValueDictionary[UUID, Semaphore] = WeakValueDictionary()


@contextmanager
def lock_user_reads(user_id: UUID) -> Iterator[datetime]:
    """Run one of a user's reads at a time in this worker, and yield the time at which it starts."""
    lock = _locks_by_user.setdefault(user_id, Semaphore())
    has_waited = not lock.acquire(blocking=False)
    if has_waited:
        # A waiting request must not hold one of the pool's connections.
        db.session.close()
        if not lock.acquire(timeout=USER_LOCK_TIMEOUT_SECONDS):
            message = f"User {user_id} has other reads in progress."
            raise RequestError(ErrorCode.SERVICE_UNAVAILABLE, message)
    try:
        yield get_current_time() if has_waited else get_current_session().resumed_at
    finally:
        lock.release()


def share_worker(items: Iterable[ItemT]) -> Iterator[ItemT]:
    """Yield `items`, and let other requests run whenever their processing has used a time slice."""
    pause_at = time.monotonic() + FIRST_TIME_SLICE_SECONDS
    for item in items:
        yield item
        if time.monotonic() >= pause_at:
            time.sleep(PAUSE_SECONDS)
            pause_at = time.monotonic() + TIME_SLICE_SECONDS
