"""Finds the devices that publish far more than the protocol calls for."""

import logging
from collections import Counter
from time import monotonic

logger = logging.getLogger(__name__)

WINDOW_SECONDS = 5
# A device sends one message per command, and this rate is 40 times a user's limit on commands.
MAX_MESSAGES_PER_WINDOW = 1000
BLOCK_SECONDS = 60


class FloodDetector:
    """One thread calls `admit_message`. Any thread may call `get_blocked_serials`."""

    def __init__(self) -> None:
        self._window_end = 0.0
        self._message_counts: Counter[str] = Counter()
        self._block_ends: dict[str, float] = {}

    def admit_message(self, serial: str) -> bool:
        """Count a message from `serial`, and return False if that device is blocked."""
        now = monotonic()
        if now >= self._window_end:
            self._start_window(now)
        if self._block_ends.get(serial, now) > now:
            return False
        self._message_counts[serial] += 1
        if self._message_counts[serial] <= MAX_MESSAGES_PER_WINDOW:
            return True
        logger.warning("Ignoring %.64r for %d s: it floods the broker", serial, BLOCK_SECONDS)
        self._block_ends[serial] = now + BLOCK_SECONDS
        return False

    def get_blocked_serials(self) -> set[str]:
        now = monotonic()
        return {serial for serial, end in self._block_ends.copy().items() if end > now}

    def _start_window(self, now: float) -> None:
        self._window_end = now + WINDOW_SECONDS
        self._message_counts.clear()
        self._block_ends = {serial: end for serial, end in self._block_ends.items() if end > now}
