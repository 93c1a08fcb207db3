"""The band periods of a config: its program, with any day that runs as another."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta

from tepore.domain.local_time import get_local_date
from tepore.domain.program import BandPeriod, resolve_bands
from tepore.domain.thermostat_config import ThermostatConfig


def list_day_periods(config: ThermostatConfig, day: date) -> tuple[BandPeriod, ...]:
    weekday = day.weekday()
    for override in config.overrides:
        if override.local_date == day and override.weekday is not None:
            weekday = override.weekday
    return resolve_bands(config.program.days[weekday].bands, config.time_zone, day)


def iterate_periods(
    config: ThermostatConfig, start: datetime, end: datetime
) -> Iterator[BandPeriod]:
    """Yield in order the periods that overlap the half-open interval from start to end."""
    day = get_local_date(start, config.time_zone)
    while day <= get_local_date(end, config.time_zone):
        for period in list_day_periods(config, day):
            if period.ends_at > start and period.starts_at < end:
                yield period
        day += timedelta(days=1)


def find_period(config: ThermostatConfig, instant: datetime) -> BandPeriod:
    periods = list_day_periods(config, get_local_date(instant, config.time_zone))
    return next(period for period in periods if instant < period.ends_at)
