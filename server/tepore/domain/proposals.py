"""The values with which the Leaving early, Home late and Boost sheets open."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta

from tepore.domain.band_extension import get_current_band
from tepore.domain.effective_setpoint import get_eco_setpoint
from tepore.domain.local_time import get_local_date, resolve_local_time
from tepore.domain.overrides import find_setback, is_holiday_active, is_manual_in_force
from tepore.domain.program import BAND_STEP_MINUTES, BandPeriod
from tepore.domain.schedule import iterate_periods, list_day_periods
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, SetpointRange
from tepore.domain.thermostat_config import ThermostatConfig

EVENING_START = time(18, 0)
HOME_LATE_DURATION = timedelta(hours=2)
BOOST_INCREASE_C = 2.0
BOOST_MINUTES = 30
HOLIDAY_BOOST_MINUTES = 120


@dataclass(frozen=True)
class SetbackProposal:
    """manual_from is None when the setback starts at once."""

    setpoint_c: float
    max_setpoint_c: float
    manual_from: datetime | None
    manual_until: datetime


@dataclass(frozen=True)
class BoostProposal:
    setpoint_c: float
    minutes: int
    keep_warm_setpoint_c: float


def propose_boost(
    config: ThermostatConfig, now: datetime, setpoint_range: SetpointRange = FULL_SETPOINT_RANGE
) -> BoostProposal:
    periods = list_day_periods(config, get_local_date(now, config.time_zone))
    warmest_c = setpoint_range.fit_setpoint(max(period.setpoint_c for period in periods))
    if is_holiday_active(config, now):
        return BoostProposal(warmest_c, HOLIDAY_BOOST_MINUTES, warmest_c)
    boost_c = setpoint_range.fit_setpoint(warmest_c + BOOST_INCREASE_C)
    return BoostProposal(boost_c, BOOST_MINUTES, warmest_c)


def propose_leaving_early(
    config: ThermostatConfig, now: datetime, setpoint_range: SetpointRange
) -> SetbackProposal:
    return _build_proposal(config, now, setpoint_range, now, get_current_band(config, now).ends_at)


def propose_home_late(
    config: ThermostatConfig, now: datetime, setpoint_range: SetpointRange
) -> SetbackProposal:
    evening_start = max(_find_warm_evening_period(config, now).starts_at, now)
    end = _round_up_to_band_step(evening_start + HOME_LATE_DURATION)
    start = now if find_setback(config, now) else evening_start
    return _build_proposal(config, now, setpoint_range, start, end)


def _find_warm_evening_period(config: ThermostatConfig, now: datetime) -> BandPeriod:
    """Return the earliest of the warmest bands that are in force after EVENING_START today."""
    today = get_local_date(now, config.time_zone)
    evening_start = resolve_local_time(today, EVENING_START, config.time_zone)
    periods = list_day_periods(config, today)
    evening_periods = [period for period in periods if period.ends_at > evening_start]
    return max(evening_periods, key=lambda period: period.setpoint_c)


def _round_up_to_band_step(instant: datetime) -> datetime:
    hour_start = instant.replace(minute=0, second=0, microsecond=0)
    return instant + (hour_start - instant) % timedelta(minutes=BAND_STEP_MINUTES)


def _build_proposal(
    config: ThermostatConfig,
    now: datetime,
    setpoint_range: SetpointRange,
    start: datetime,
    end: datetime,
) -> SetbackProposal:
    # A setback above every setpoint that it caps would have no effect.
    capped_setpoints = [period.setpoint_c for period in iterate_periods(config, start, end)]
    if config.manual_setpoint_c and is_manual_in_force(config, start):
        capped_setpoints.append(config.manual_setpoint_c)
    max_c = max(capped_setpoints)
    return SetbackProposal(
        setpoint_c=setpoint_range.fit_setpoint(min(get_eco_setpoint(config), max_c)),
        max_setpoint_c=setpoint_range.fit_setpoint(max_c),
        manual_from=start if start > now else None,
        manual_until=end,
    )
