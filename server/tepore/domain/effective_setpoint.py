from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from itertools import zip_longest

from tepore.domain.band_extension import get_current_band
from tepore.domain.overrides import (
    find_boost,
    find_setback,
    is_geo_away_in_force,
    is_holiday_active,
    is_holiday_paused,
    is_manual_in_force,
    list_override_boundaries,
)
from tepore.domain.schedule import iterate_periods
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


def get_eco_setpoint(config: ThermostatConfig) -> float:
    return FULL_SETPOINT_RANGE.fit_setpoint(config.eco_setpoint_c)


def find_next_change(
    config: ThermostatConfig, now: datetime, setpoint_range: SetpointRange = FULL_SETPOINT_RANGE
) -> NextChange | None:
    """Find the first instant after now at which the mode or the setpoint differs."""
    if not config.powered:
        return None
    current = get_effective_setpoint(config, now, setpoint_range)
    for instant in _iterate_change_candidates(config, now):
        upcoming = get_effective_setpoint(config, instant, setpoint_range)
        if upcoming != current:
            return NextChange(instant, upcoming.mode, upcoming.setpoint_c)
    return None


def _select_by_priority(config: ThermostatConfig, now: datetime) -> tuple[Mode, float | None]:
    if config.holiday and is_holiday_active(config, now):
        mode, setpoint_c = Mode.HOLIDAY, config.holiday.setpoint_c
    else:
        mode, setpoint_c = _select_by_mode(config, now)
        if setback := find_setback(config, now):
            mode = Mode.TEMP_MANUAL
            setpoint_c = min(filter(None, (setpoint_c, setback.setpoint_c)))
    if boost := find_boost(config, now):
        setpoint_c = max(filter(None, (setpoint_c, boost.setpoint_c)))
    return mode, setpoint_c


def _select_by_mode(config: ThermostatConfig, now: datetime) -> tuple[Mode, float | None]:
    if is_manual_in_force(config, now):
        return Mode(config.mode), config.manual_setpoint_c
    band_setpoint_c = get_current_band(config, now).setpoint_c
    if is_geo_away_in_force(config, now) and not is_holiday_paused(config, now):
        return Mode.GEO_AWAY, min(get_eco_setpoint(config), band_setpoint_c)
    return Mode.AUTO, band_setpoint_c


def _iterate_change_candidates(config: ThermostatConfig, now: datetime) -> Iterator[datetime]:
    """Yield in order the boundaries of overrides, and the band ends that matter between them."""
    boundaries = list_override_boundaries(config, now)
    for start, end in zip_longest([now, *boundaries], boundaries):
        if not is_holiday_active(config, start) and not is_manual_in_force(config, start):
            search_end = min(filter(None, (end, start + PROGRAM_SEARCH_DURATION)))
            for period in iterate_periods(config, start, search_end):
                yield min(period.ends_at, search_end)
        if end:
            yield end
