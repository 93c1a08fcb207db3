"""Converts telemetry readings to 5-minute buckets, and sums buckets."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from tepore.domain.device_health import Battery

BUCKET_SECONDS = 300
# Equal to the offline timeout: the time between readings further apart than this is unmeasured.
MAX_READING_INTERVAL = timedelta(minutes=5)


@dataclass(frozen=True)
class Reading:
    """One report. measured_c includes the offset; setpoint_c is None while the heating is off."""

    thermostat_id: UUID
    time_zone: str
    reported_at: datetime
    measured_c: float | None
    setpoint_c: float | None
    heating_active: bool | None
    has_sensor_fault: bool = False
    is_unreachable: bool = False
    battery: Battery | None = None
    # The setpoint before a preheat raises it or an open window caps it.
    configured_setpoint_c: float | None = None
    paused_since: datetime | None = None
    contact_open_since: datetime | None = None


@dataclass(frozen=True)
class Totals:
    """Additive measurements of an interval of any length."""

    heating_seconds: int = 0
    idle_seconds: int = 0
    measured_seconds: int = 0
    degree_seconds: float = 0
    min_c: float | None = None
    max_c: float | None = None

    @property
    def reported_seconds(self) -> int:
        """The time for which the heating state is known."""
        return self.heating_seconds + self.idle_seconds

    @property
    def known_heating_seconds(self) -> int | None:
        """None, rather than 0, if the device reported no heating state."""
        return self.heating_seconds if self.reported_seconds else None

    @property
    def average_c(self) -> float | None:
        return calculate_average_c(self.degree_seconds, self.measured_seconds, self.max_c)


@dataclass(frozen=True)
class BucketIncrement:
    starts_at: datetime
    totals: Totals
    setpoint_c: float | None
    follows_gap: bool = False


def calculate_average_c(
    degree_seconds: float, measured_seconds: int, instant_c: float | None
) -> float | None:
    """Return the time-weighted mean, or instant_c for a reading that has no duration yet."""
    if not measured_seconds:
        return instant_c
    # Removes only floating-point error. The app rounds for display, and must be the first to.
    return round(degree_seconds / measured_seconds, 6)


def sum_totals(parts: Iterable[Totals]) -> Totals:
    parts = list(parts)
    return Totals(
        heating_seconds=sum(part.heating_seconds for part in parts),
        idle_seconds=sum(part.idle_seconds for part in parts),
        measured_seconds=sum(part.measured_seconds for part in parts),
        degree_seconds=sum(part.degree_seconds for part in parts),
        min_c=min((part.min_c for part in parts if part.min_c is not None), default=None),
        max_c=max((part.max_c for part in parts if part.max_c is not None), default=None),
    )


def is_stale(previous: Reading | None, reading: Reading) -> bool:
    """Return whether reading arrived after a newer one, which has already counted its time."""
    return previous is not None and reading.reported_at < previous.reported_at


def is_continuous(previous: Reading, reading: Reading) -> bool:
    return reading.reported_at - previous.reported_at <= MAX_READING_INTERVAL


def list_bucket_increments(previous: Reading | None, reading: Reading) -> list[BucketIncrement]:
    """Return what reading adds to the history, in chronological order.

    The values of previous hold until reading. Because consecutive intervals never overlap, a
    repeated report adds no time.
    """
    intervals: list[BucketIncrement] = []
    follows_gap = True
    if previous is not None and is_continuous(previous, reading):
        intervals = list(_split_interval(previous, reading.reported_at))
        follows_gap = False
    instant = BucketIncrement(
        starts_at=get_bucket_start(reading.reported_at),
        totals=_calculate_totals(reading, seconds=0),
        setpoint_c=reading.setpoint_c,
        follows_gap=follows_gap,
    )
    return [*intervals, instant]


def merge_increments(increments: list[BucketIncrement]) -> BucketIncrement:
    """Merge the chronological increments of one bucket, keeping the latest setpoint."""
    return BucketIncrement(
        starts_at=increments[0].starts_at,
        totals=sum_totals(increment.totals for increment in increments),
        setpoint_c=increments[-1].setpoint_c,
        follows_gap=any(increment.follows_gap for increment in increments),
    )


def get_bucket_start(instant: datetime) -> datetime:
    return datetime.fromtimestamp(instant.timestamp() // BUCKET_SECONDS * BUCKET_SECONDS, UTC)


def _split_interval(reading: Reading, ends_at: datetime) -> Iterator[BucketIncrement]:
    # Both ends are truncated, not the duration, so that rounding errors do not accumulate.
    start, end = int(reading.reported_at.timestamp()), int(ends_at.timestamp())
    for bucket_start in range(start - start % BUCKET_SECONDS, end, BUCKET_SECONDS):
        seconds = min(end, bucket_start + BUCKET_SECONDS) - max(start, bucket_start)
        yield BucketIncrement(
            starts_at=datetime.fromtimestamp(bucket_start, UTC),
            totals=_calculate_totals(reading, seconds),
            setpoint_c=reading.setpoint_c,
        )


def _calculate_totals(reading: Reading, seconds: int) -> Totals:
    return Totals(
        heating_seconds=seconds if reading.heating_active is True else 0,
        idle_seconds=seconds if reading.heating_active is False else 0,
        measured_seconds=0 if reading.measured_c is None else seconds,
        degree_seconds=0 if reading.measured_c is None else reading.measured_c * seconds,
        min_c=reading.measured_c,
        max_c=reading.measured_c,
    )
