import heapq
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

from tepore.domain.band_extension import get_current_band
from tepore.domain.overrides import (
    is_geo_away_in_force,
    is_holiday_active,
    is_manual_in_force,
    list_override_boundaries,
)
from tepore.domain.program import iterate_periods
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, SetpointRange
from tepore.domain.thermostat_config import ThermostatConfig

# Covers two occurrences of every band, since an extension or a clock jump can hide the first.
PROGRAM_SEARCH_DURATION = timedelta(days=15)


class Mode(StrEnum):
    """The mode in force, derived from the stored fields and the time."""

    AUTO = "auto"
    TEMP_MANUAL = "tempManual"
    PERM_MANUAL = "permManual"
    HOLIDAY = "holiday"
    GEO_AWAY = "geoAway"


@dataclass(frozen=True)
class EffectiveSetpoint:
    """setpoint_c is None while the heating is off."""

    mode: Mode
    setpoint_c: float | None


@dataclass(frozen=True)
class NextChange:
    at: datetime
    mode: Mode
    setpoint_c: float | None


def get_effective_setpoint(
    config: ThermostatConfig, now: datetime, setpoint_range: SetpointRange = FULL_SETPOINT_RANGE
) -> EffectiveSetpoint:
    mode, setpoint_c = _select_by_priority(config, now)
    if not config.powered or setpoint_c is None:
        return EffectiveSetpoint(mode, None)
    return EffectiveSetpoint(mode, setpoint_range.fit_setpoint(setpoint_c))


def get_setback_setpoint(config: ThermostatConfig, now: datetime) -> float:
    """Return the eco setpoint, or the band's where that is lower."""
    band = get_current_band(config, now)
    return FULL_SETPOINT_RANGE.fit_setpoint(min(config.eco_setpoint_c, band.setpoint_c))


def find_next_change(
    config: ThermostatConfig, now: datetime, setpoint_range: SetpointRange = FULL_SETPOINT_RANGE
) -> NextChange | None:
    """Find the first instant after now at which the mode or the setpoint differs."""
    if not config.powered:
        return None
    current = get_effective_setpoint(config, now, setpoint_range)
    for instant in _iterate_change_candidates(config, current.mode, now):
        upcoming = get_effective_setpoint(config, instant, setpoint_range)
        if upcoming != current:
            return NextChange(instant, upcoming.mode, upcoming.setpoint_c)
    return None


def _select_by_priority(config: ThermostatConfig, now: datetime) -> tuple[Mode, float | None]:
    if config.holiday and is_holiday_active(config, now):
        return Mode.HOLIDAY, config.holiday.setpoint_c
    if is_manual_in_force(config, now):
        return Mode(config.mode), _get_manual_setpoint(config, now)
    if is_geo_away_in_force(config, now):
        return Mode.GEO_AWAY, get_setback_setpoint(config, now)
    return Mode.AUTO, get_current_band(config, now).setpoint_c


def _get_manual_setpoint(config: ThermostatConfig, now: datetime) -> float | None:
    """Return manual_setpoint_c. A setback is capped at the band's, so that it never adds heat."""
    if config.manual_reason is None or config.manual_setpoint_c is None:
        return config.manual_setpoint_c
    return min(config.manual_setpoint_c, get_current_band(config, now).setpoint_c)


def _iterate_change_candidates(
    config: ThermostatConfig, mode: Mode, now: datetime
) -> Iterable[datetime]:
    boundaries = list_override_boundaries(config, now)
    is_setback = mode == Mode.TEMP_MANUAL and config.manual_reason is not None
    if mode not in (Mode.AUTO, Mode.GEO_AWAY) and not is_setback:
        return boundaries
    periods = iterate_periods(config.program, config.time_zone, now, now + PROGRAM_SEARCH_DURATION)
    return heapq.merge(boundaries, (period.ends_at for period in periods))
