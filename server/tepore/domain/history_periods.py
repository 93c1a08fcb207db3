"""Ranges of local dates, and the comparison of a range with the one before it."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

from tepore.domain.history import Totals, get_bucket_start
from tepore.domain.local_time import MIDNIGHT, get_day_end, get_local_date, resolve_local_time

ONE_DAY = timedelta(days=1)
BUCKET_RETENTION = timedelta(days=90)
DAY_RETENTION = timedelta(days=731)
# With less of an interval measured, a difference would reflect missing data rather than heating.
MIN_COMPARISON_COVERAGE = 0.9


class Resolution(StrEnum):
    FIVE_MINUTES = "fiveMinutes"
    DAY = "day"
    MONTH = "month"


@dataclass(frozen=True)
class Interval:
    """The instants from starts_at up to, and excluding, ends_at. Both are in UTC."""

    starts_at: datetime
    ends_at: datetime

    @property
    def seconds(self) -> float:
        return (self.ends_at - self.starts_at).total_seconds()


@dataclass(frozen=True)
class DateRange:
    """The local dates from start_date to end_date, both included."""

    start_date: date
    end_date: date

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1


@dataclass(frozen=True)
class ComparedIntervals:
    current: Interval
    previous: Interval


def get_day_start(local_date: date, time_zone: str) -> datetime:
    return resolve_local_time(local_date, MIDNIGHT, time_zone)


def get_interval(dates: DateRange, time_zone: str) -> Interval:
    return Interval(
        get_day_start(dates.start_date, time_zone), get_day_end(dates.end_date, time_zone)
    )


def get_detail_start(time_zone: str, now: datetime) -> datetime:
    """Return the start of the oldest local day whose buckets are all retained."""
    return get_day_start(get_local_date(now, time_zone) - BUCKET_RETENTION, time_zone)


def find_compared_intervals(
    dates: DateRange, time_zone: str, now: datetime
) -> ComparedIntervals | None:
    """Return the elapsed part of dates and the same part of the period before, by wall clock.

    Returns None if no comparable part of dates has elapsed.
    """
    period_length = _get_period_length(dates)
    period = get_interval(dates, time_zone)
    ends_at = min(period.ends_at, get_bucket_start(now))
    previous_ends_at = _subtract_period(ends_at, period_length, time_zone)
    if previous_ends_at < get_detail_start(time_zone, now):
        # Only daily totals remain of the period before, so both sides end with a whole day.
        ends_at = get_day_start(get_local_date(ends_at, time_zone), time_zone)
        previous_ends_at = _subtract_period(ends_at, period_length, time_zone)
    if ends_at <= period.starts_at:
        return None
    previous_starts_at = get_day_start(dates.start_date - period_length, time_zone)
    return ComparedIntervals(
        current=Interval(period.starts_at, ends_at),
        previous=Interval(previous_starts_at, previous_ends_at),
    )


def calculate_heating_change(
    intervals: ComparedIntervals, current: Totals, previous: Totals
) -> int | None:
    """Return the change in heating seconds, or None if unmeasured time could explain it."""
    if not (_is_covered(intervals.current, current) and _is_covered(intervals.previous, previous)):
        return None
    change_seconds = current.heating_seconds - previous.heating_seconds
    # A thermostat also heats while offline, so the lower side may be short by its unmeasured time.
    if change_seconds < 0:
        unmeasured_seconds = intervals.current.seconds - current.reported_seconds
    else:
        unmeasured_seconds = intervals.previous.seconds - previous.reported_seconds
    return None if 0 < abs(change_seconds) <= unmeasured_seconds else change_seconds


def _is_covered(interval: Interval, totals: Totals) -> bool:
    return totals.reported_seconds >= interval.seconds * MIN_COMPARISON_COVERAGE


def _get_period_length(dates: DateRange) -> relativedelta:
    """Return a length in months for whole calendar months, and in days otherwise."""
    next_date = dates.end_date + ONE_DAY
    if dates.start_date.day == next_date.day == 1:
        return relativedelta(next_date, dates.start_date)
    return relativedelta(days=dates.day_count)


def _subtract_period(instant: datetime, length: relativedelta, time_zone: str) -> datetime:
    local_time = instant.astimezone(ZoneInfo(time_zone))
    previous_date = local_time.date() - length
    if previous_date + length != local_time.date():
        # The earlier month has no such day (30 February), so the whole of it has elapsed.
        return get_day_end(previous_date, time_zone)
    if instant == get_day_start(local_time.date(), time_zone):
        # Where DST skips midnight, a day starts at 01:00.
        return get_day_start(previous_date, time_zone)
    return resolve_local_time(previous_date, local_time.time(), time_zone)
