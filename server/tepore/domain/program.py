from dataclasses import dataclass
from datetime import date, datetime, time
from functools import lru_cache
from itertools import pairwise
from typing import NamedTuple

from tepore.domain.local_time import get_day_end, resolve_local_time

WEEKDAYS = range(7)
SCENARIO_COUNTS = (4, 6)
BAND_STEP_MINUTES = 15


# Tuples, because they are cache keys, and a dataclass computes its hash in Python.
class Band(NamedTuple):
    start: time
    setpoint_c: float


class DayProgram(NamedTuple):
    weekday: int
    bands: tuple[Band, ...]


@dataclass(frozen=True)
class Program:
    """A week of bands. days is ordered by weekday, and weekday 0 is Monday."""

    scenario_count: int
    days: tuple[DayProgram, ...]


@dataclass(frozen=True)
class BandPeriod:
    """One occurrence of a band, between two UTC instants. index counts that day's periods."""

    index: int
    setpoint_c: float
    starts_at: datetime
    ends_at: datetime


_DEFAULT_BANDS = (
    Band(time(0, 0), 17.0),
    Band(time(6, 30), 20.0),
    Band(time(8, 30), 18.0),
    Band(time(17, 0), 20.0),
)
DEFAULT_PROGRAM = Program(
    scenario_count=len(_DEFAULT_BANDS),
    days=tuple(DayProgram(weekday, _DEFAULT_BANDS) for weekday in WEEKDAYS),
)


# One thermostat status reads the same day about ten times.
@lru_cache(maxsize=256)
def resolve_bands(bands: tuple[Band, ...], time_zone: str, day: date) -> tuple[BandPeriod, ...]:
    """List the periods of bands on a local date, without those that a clock jump skips whole."""
    starts = [resolve_local_time(day, band.start, time_zone) for band in bands]
    intervals = pairwise([*starts, get_day_end(day, time_zone)])
    periods: list[BandPeriod] = []
    for band, (starts_at, ends_at) in zip(bands, intervals, strict=True):
        if starts_at < ends_at:
            periods.append(BandPeriod(len(periods), band.setpoint_c, starts_at, ends_at))
    return tuple(periods)
