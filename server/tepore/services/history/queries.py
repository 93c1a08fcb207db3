"""Range scans of one thermostat's history, each through a primary key.

The statements are built once, because building one takes longer than running it.
"""

from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Date, DateTime, bindparam, cast, func, select, union_all

from tepore.domain.history import Totals, calculate_average_c
from tepore.domain.history_periods import ONE_DAY, DateRange, Interval, get_day_start
from tepore.domain.local_time import get_local_date
from tepore.extensions import db
from tepore.models import HistoryBucket, HistoryDay

DAY_CRITERIA = (
    HistoryDay.thermostat_id == bindparam("thermostat_id"),
    HistoryDay.local_date.between(bindparam("start_date"), bindparam("end_date")),
)
BUCKET_CRITERIA = (
    HistoryBucket.thermostat_id == bindparam("thermostat_id"),
    HistoryBucket.starts_at >= bindparam("starts_at"),
    HistoryBucket.starts_at < bindparam("ends_at"),
)

UNIT_START = func.date_trunc(bindparam("unit"), cast(HistoryDay.local_date, DateTime))
TOTALS_QUERY = (
    select(
        cast(UNIT_START, Date).label("unit_start"),
        func.sum(HistoryDay.heating_seconds),
        func.sum(HistoryDay.idle_seconds),
        func.sum(HistoryDay.measured_seconds),
        func.sum(HistoryDay.degree_seconds),
        func.min(HistoryDay.min_c),
        func.max(HistoryDay.max_c),
    )
    .where(*DAY_CRITERIA)
    .group_by("unit_start")
)

HEATING_TIMES = union_all(
    select(HistoryDay.heating_seconds, HistoryDay.idle_seconds).where(*DAY_CRITERIA),
    select(HistoryBucket.heating_seconds, HistoryBucket.idle_seconds).where(*BUCKET_CRITERIA),
).subquery()
HEATING_TIME_QUERY = select(*(func.coalesce(func.sum(seconds), 0) for seconds in HEATING_TIMES.c))

BUCKETS_QUERY = (
    select(
        HistoryBucket.starts_at,
        HistoryBucket.follows_gap,
        HistoryBucket.setpoint_c,
        HistoryBucket.heating_seconds,
        HistoryBucket.degree_seconds,
        HistoryBucket.measured_seconds,
        HistoryBucket.max_c,
    )
    .where(*BUCKET_CRITERIA)
    .order_by(HistoryBucket.starts_at)
)


@dataclass(frozen=True)
class HistorySegment:
    """Consecutive buckets with no offline period between them, as parallel lists."""

    starts_at: datetime
    measured_c: list[float | None] = field(default_factory=list)
    setpoint_c: list[float | None] = field(default_factory=list)
    heating_seconds: list[int] = field(default_factory=list)


def read_totals(thermostat_id: UUID, dates: DateRange, unit: str) -> dict[date, Totals]:
    """Map the first date of each `unit` ("day" or "month") that has readings to its totals."""
    parameters = {"thermostat_id": thermostat_id, "unit": unit, **vars(dates)}
    rows = db.session.execute(TOTALS_QUERY, parameters)
    return {row.unit_start: Totals(*row[1:]) for row in rows}


def read_heating_time(thermostat_id: UUID, interval: Interval, time_zone: str) -> Totals:
    """Sum the whole days of `interval`, which starts a day, and the buckets of its partial day."""
    partial_date = get_local_date(interval.ends_at, time_zone)
    whole_days = DateRange(get_local_date(interval.starts_at, time_zone), partial_date - ONE_DAY)
    partial_day = Interval(get_day_start(partial_date, time_zone), interval.ends_at)
    parameters = {"thermostat_id": thermostat_id, **vars(whole_days), **vars(partial_day)}
    return Totals(*db.session.execute(HEATING_TIME_QUERY, parameters).one())


def read_segments(thermostat_id: UUID, interval: Interval) -> list[HistorySegment]:
    rows = db.session.execute(BUCKETS_QUERY, {"thermostat_id": thermostat_id, **vars(interval)})
    segments: list[HistorySegment] = []
    for row in rows.all():
        starts_at, follows_gap, setpoint_c, heating_seconds, degree_seconds, seconds, max_c = row
        if follows_gap or not segments:
            segments.append(HistorySegment(starts_at))
        segments[-1].measured_c.append(calculate_average_c(degree_seconds, seconds, max_c))
        segments[-1].setpoint_c.append(setpoint_c)
        segments[-1].heating_seconds.append(heating_seconds)
    return segments
