from dataclasses import dataclass
from datetime import datetime

from tepore.domain.band_extension import get_current_band, get_extension_minutes_left
from tepore.domain.effective_setpoint import (
    Mode,
    NextChange,
    find_next_change,
    get_effective_setpoint,
)
from tepore.domain.holiday import Holiday, HolidayAction, HolidayStatus
from tepore.domain.local_time import get_day_end, get_local_date
from tepore.domain.mode_changes import AUTO_MODE_CHANGES, get_latest_manual_until
from tepore.domain.overrides import get_active_extension, get_stored_mode, list_override_boundaries
from tepore.domain.program import BandPeriod, list_day_periods
from tepore.domain.setback_proposals import (
    SetbackProposal,
    propose_home_late,
    propose_leaving_early,
)
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, SetpointRange
from tepore.domain.thermostat_config import (
    ManualReason,
    StoredMode,
    ThermostatConfig,
    apply_changes,
)


@dataclass(frozen=True)
class HolidayState:
    start_at: datetime
    end_at: datetime
    action: HolidayAction
    antifreeze_c: float
    status: HolidayStatus


@dataclass(frozen=True, kw_only=True)
class ThermostatStatus:
    """What a config means at one instant, on a device with a given setpoint range.

    Expired overrides read as None.
    """

    mode: Mode
    stored_mode: StoredMode
    setpoint_c: float | None
    manual_setpoint_c: float | None
    manual_from: datetime | None
    manual_until: datetime | None
    manual_reason: ManualReason | None
    extend_until: datetime | None
    holiday: HolidayState | None
    current_band: BandPeriod
    today_bands: list[BandPeriod]
    next_change: NextChange | None
    extension_minutes_left: int
    latest_manual_until: datetime
    leaving_early: SetbackProposal | None
    home_late: SetbackProposal | None
    setpoint_range: SetpointRange


def get_thermostat_status(
    config: ThermostatConfig, now: datetime, setpoint_range: SetpointRange = FULL_SETPOINT_RANGE
) -> ThermostatStatus:
    effective = get_effective_setpoint(config, now, setpoint_range)
    stored_mode = get_stored_mode(config, now)
    manual = apply_changes(config, AUTO_MODE_CHANGES) if stored_mode == StoredMode.AUTO else config
    extension = get_active_extension(config, now)
    current_band = get_current_band(config, now)
    today = get_local_date(now, config.time_zone)
    today_bands = list_day_periods(config.program, config.time_zone, today)
    allows_setback = config.powered and effective.mode != Mode.HOLIDAY
    return ThermostatStatus(
        mode=effective.mode,
        stored_mode=stored_mode,
        setpoint_c=effective.setpoint_c,
        manual_setpoint_c=_fit_optional_setpoint(manual.manual_setpoint_c, setpoint_range),
        manual_from=manual.manual_from,
        manual_until=manual.manual_until,
        manual_reason=manual.manual_reason,
        extend_until=extension.until if extension else None,
        holiday=_describe_holiday(config.holiday, now, setpoint_range) if config.holiday else None,
        current_band=_fit_period(current_band, setpoint_range),
        today_bands=[_fit_period(period, setpoint_range) for period in today_bands],
        next_change=find_next_change(config, now, setpoint_range),
        extension_minutes_left=get_extension_minutes_left(config, now),
        latest_manual_until=get_latest_manual_until(config.time_zone, now),
        leaving_early=propose_leaving_early(config, now, setpoint_range)
        if allows_setback
        else None,
        home_late=propose_home_late(config, now, setpoint_range) if allows_setback else None,
        setpoint_range=setpoint_range,
    )


def find_next_status_change(config: ThermostatConfig, now: datetime) -> datetime:
    """Return the next instant at which a band, an override, a holiday or the day starts or ends."""
    today = get_local_date(now, config.time_zone)
    return min(
        get_current_band(config, now).ends_at,
        get_day_end(today, config.time_zone),
        *list_override_boundaries(config, now),
    )


def _fit_optional_setpoint(setpoint_c: float | None, setpoint_range: SetpointRange) -> float | None:
    return None if setpoint_c is None else setpoint_range.fit_setpoint(setpoint_c)


def _fit_period(period: BandPeriod, setpoint_range: SetpointRange) -> BandPeriod:
    setpoint_c = setpoint_range.fit_setpoint(period.setpoint_c)
    return BandPeriod(period.index, setpoint_c, period.starts_at, period.ends_at)


def _describe_holiday(
    holiday: Holiday, now: datetime, setpoint_range: SetpointRange
) -> HolidayState:
    return HolidayState(
        start_at=holiday.start_at,
        end_at=holiday.end_at,
        action=holiday.action,
        antifreeze_c=setpoint_range.fit_setpoint(holiday.antifreeze_c),
        status=holiday.get_status(now),
    )
