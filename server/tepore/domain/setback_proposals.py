"""The values with which the Leaving early and Home late sheets open."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta

from tepore.domain.band_extension import get_current_band
from tepore.domain.local_time import get_local_date, resolve_local_time
from tepore.domain.mode_changes import DEFAULT_MANUAL_DURATION
from tepore.domain.program import BAND_STEP_MINUTES, BandPeriod, iterate_periods, list_day_periods
from tepore.domain.setpoint_range import SetpointRange
from tepore.domain.thermostat_config import ThermostatConfig

EVENING_START = time(18, 0)


@dataclass(frozen=True)
class SetbackProposal:
    """manual_from is None when the setback starts at once."""

    setpoint_c: float
    max_setpoint_c: float
    manual_from: datetime | None
    manual_until: datetime


def propose_leaving_early(
    config: ThermostatConfig, now: datetime, setpoint_range: SetpointRange
) -> SetbackProposal:
    return _build_proposal(config, now, setpoint_range, now, get_current_band(config, now).ends_at)


def propose_home_late(
    config: ThermostatConfig, now: datetime, setpoint_range: SetpointRange
) -> SetbackProposal:
    start = max(_find_warm_evening_period(config, now).starts_at, now)
    end = _round_up_to_band_step(start + DEFAULT_MANUAL_DURATION)
    return _build_proposal(config, now, setpoint_range, start, end)


def _find_warm_evening_period(config: ThermostatConfig, now: datetime) -> BandPeriod:
    """Return the earliest of the warmest bands that are in force after EVENING_START today."""
    today = get_local_date(now, config.time_zone)
    evening_start = resolve_local_time(today, EVENING_START, config.time_zone)
    periods = list_day_periods(config.program, config.time_zone, today)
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
    periods = iterate_periods(config.program, config.time_zone, start, end)
    lowest_program_c = min(period.setpoint_c for period in periods)
    return SetbackProposal(
        setpoint_c=setpoint_range.fit_setpoint(min(config.eco_setpoint_c, lowest_program_c)),
        max_setpoint_c=setpoint_range.fit_setpoint(lowest_program_c),
        manual_from=start if start > now else None,
        manual_until=end,
    )
