"""The type of a task module's `SCHEDULE`."""

from collections.abc import Callable
from datetime import timedelta

Schedule = dict[Callable[[], object], timedelta]
