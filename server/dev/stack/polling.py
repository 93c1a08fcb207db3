"""Waits for a condition that another process makes true."""

import time
from collections.abc import Callable
from typing import TypeVar

Result = TypeVar("Result")

POLL_INTERVAL_SECONDS = 0.05


def wait_until(
    get_result: Callable[[], Result | None], description: str, timeout_seconds: float = 90
) -> Result:
    """Return the first truthy value of `get_result`; raise TimeoutError after `timeout_seconds`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {timeout_seconds} s waiting until {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
