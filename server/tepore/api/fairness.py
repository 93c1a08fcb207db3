"""Keeps one account's large request from delaying the others on the same API worker."""

import time
from collections.abc import Iterable, Iterator
from typing import TypeVar

ItemT = TypeVar("ItemT")

# An ordinary home is served within the first time slice, and never pauses.
FIRST_TIME_SLICE_SECONDS = 0.02
TIME_SLICE_SECONDS = 0.001
# Above zero, because gevent polls no socket during sleep(0).
PAUSE_SECONDS = 0.0001


def share_worker(items: Iterable[ItemT]) -> Iterator[ItemT]:
    """Yield `items`, and let other requests run whenever their processing has used a time slice."""
    pause_at = time.monotonic() + FIRST_TIME_SLICE_SECONDS
    for item in items:
        yield item
        if time.monotonic() >= pause_at:
            time.sleep(PAUSE_SECONDS)
            pause_at = time.monotonic() + TIME_SLICE_SECONDS
