"""A thermostat's history over a range of dates in its home's time zone."""

from dataclasses import dataclass
from datetime import date, datetime

from tepore.domain.history import Totals, sum_totals
from tepore.domain.history_periods import (
    DAY_RETENTION,
    DateRange,
    Interval,
    Resolution,
    calculate_heating_change,
    find_compared_intervals,
    get_day_start,
    get_detail_start,
    get_interval,
)
from tepore.domain.local_time import get_local_date
from tepore.models import Thermostat
from tepore.services.history.queries import (
    HistorySegment,
    read_heating_time,
    read_segments,
    read_totals,
)


@dataclass(frozen=True)
class HistorySummary:
    start_date: date
    totals: Totals


@dataclass(frozen=True)
class History:
    as_of: datetime
    starts_at: datetime
    ends_at: datetime
    first_date: date
    totals: Totals
    heating_change_seconds: int | None
    summaries: list[HistorySummary]
    segments: list[HistorySegment]


def read_history(
    thermostat: Thermostat, dates: DateRange, resolution: Resolution, now: datetime
) -> History:
    time_zone = thermostat.config.time_zone
    interval = get_interval(dates, time_zone)
    first_date = get_local_date(max(thermostat.created_at, now - DAY_RETENTION), time_zone)
    unit = "month" if resolution == Resolution.MONTH else "day"
    totals_by_date = read_totals(thermostat.id, dates, unit)
    segments = []
    if resolution == Resolution.FIVE_MINUTES:
        # The pruned part of an older day would look like an offline period.
        starts_at = max(interval.starts_at, get_detail_start(time_zone, now))
        segments = read_segments(thermostat.id, Interval(starts_at, interval.ends_at))
    return History(
        as_of=now,
        starts_at=interval.starts_at,
        ends_at=interval.ends_at,
        first_date=first_date,
        totals=sum_totals(totals_by_date.values()),
        heating_change_seconds=_read_heating_change(thermostat, dates, first_date, now),
        summaries=[HistorySummary(day, totals_by_date[day]) for day in sorted(totals_by_date)],
        segments=segments,
    )


def _read_heating_change(
    thermostat: Thermostat, dates: DateRange, first_date: date, now: datetime
) -> int | None:
    """Compare dates with the period before, unless that period starts before first_date."""
    time_zone = thermostat.config.time_zone
    intervals = find_compared_intervals(dates, time_zone, now)
    if intervals is None or intervals.previous.starts_at < get_day_start(first_date, time_zone):
        return None
    return calculate_heating_change(
        intervals,
        current=read_heating_time(thermostat.id, intervals.current, time_zone),
        previous=read_heating_time(thermostat.id, intervals.previous, time_zone),
    )
