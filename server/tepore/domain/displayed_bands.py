"""Today's bands, each starting when the thermostat will in fact follow it."""

from dataclasses import dataclass, replace
from datetime import datetime
from enum import StrEnum

from tepore.domain.band_extension import get_current_band
from tepore.domain.effective_setpoint import get_effective_setpoint
from tepore.domain.local_time import get_local_date
from tepore.domain.overrides import is_holiday_active, is_manual_in_force, list_override_boundaries
from tepore.domain.program import BandPeriod
from tepore.domain.schedule import list_day_periods
from tepore.domain.setpoint_range import SetpointRange
from tepore.domain.thermostat_config import ThermostatConfig


class BandPhase(StrEnum):
    """A band is INACTIVE when it is over, or overridden for all of its remaining time."""

    INACTIVE = "inactive"
    CURRENT = "current"
    UPCOMING = "upcoming"


@dataclass(frozen=True)
class DisplayedBand(BandPeriod):
    phase: BandPhase


def list_displayed_bands(
    config: ThermostatConfig, now: datetime, setpoint_range: SetpointRange
) -> list[DisplayedBand]:
    displayed_bands = []
    for period in list_day_periods(config, get_local_date(now, config.time_zone)):
        band, phase = _find_phase(config, period, now)
        setpoint_c = setpoint_range.fit_setpoint(band.setpoint_c)
        displayed_bands.append(
            DisplayedBand(band.index, setpoint_c, band.starts_at, band.ends_at, phase)
        )
    return displayed_bands


def _find_phase(
    config: ThermostatConfig, period: BandPeriod, now: datetime
) -> tuple[BandPeriod, BandPhase]:
    if _is_followed(config, period, now):
        return get_current_band(config, now), BandPhase.CURRENT
    earliest_start = max(period.starts_at, now)
    for instant in (earliest_start, *list_override_boundaries(config, earliest_start)):
        if instant < period.ends_at and _is_followed(config, period, instant):
            return replace(period, starts_at=instant), BandPhase.UPCOMING
    return period, BandPhase.INACTIVE


def _is_followed(config: ThermostatConfig, period: BandPeriod, instant: datetime) -> bool:
    band = get_current_band(config, instant)
    return (
        band.starts_at == period.starts_at
        and not is_holiday_active(config, instant)
        and not is_manual_in_force(config, instant)
        and get_effective_setpoint(config, instant).setpoint_c == band.setpoint_c
    )
