from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

MIDNIGHT = time(0, 0)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


@lru_cache(maxsize=16_384)
def resolve_local_time(day: date, clock_time: time, time_zone: str) -> datetime:
    """Return the first UTC instant at which the zone's clock shows clock_time or later.

    A skipped time resolves to the clock jump, and a repeated time to its first occurrence.
    """
    zone = ZoneInfo(time_zone)
    local_time = datetime.combine(day, clock_time, zone)
    while local_time.astimezone(UTC).astimezone(zone) != local_time:
        local_time += timedelta(minutes=1)
    return local_time.astimezone(UTC)


def get_day_end(day: date, time_zone: str) -> datetime:
    return resolve_local_time(day + timedelta(days=1), MIDNIGHT, time_zone)
