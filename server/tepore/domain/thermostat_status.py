from collections.abc import Hashable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from tepore.domain.actions import Action, find_active_action, list_actions
from tepore.domain.band_extension import get_current_band, get_extension_minutes_left
from tepore.domain.displayed_bands import DisplayedBand, list_displayed_bands
from tepore.domain.effective_setpoint import (
    Mode,
    NextChange,
    find_next_change,
    get_effective_setpoint,
)
from tepore.domain.holiday import HolidayAction, HolidayStatus
from tepore.domain.local_time import get_day_end, get_local_date
from tepore.domain.mode_changes import get_latest_manual_until
from tepore.domain.overrides import (
    find_next_setback,
    find_setback,
    get_active_extension,
    get_stored_mode,
    is_holiday_paused,
    list_override_boundaries,
)
from tepore.domain.program import BAND_STEP_MINUTES, BandPeriod
from tepore.domain.proposals import (
    BoostProposal,
    SetbackProposal,
    propose_boost,
    propose_home_late,
    propose_leaving_early,
)
from tepore.domain.schedule import list_day_periods
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, SetpointRange
from tepore.domain.thermostat_config import (
    ManualReason,
    StoredMode,
    ThermostatConfig,
)


@dataclass(frozen=True)
class HolidayState:
    id: UUID
    start_at: datetime
    end_at: datetime
    action: HolidayAction
    antifreeze_c: float
    status: HolidayStatus
    paused: bool


@dataclass(frozen=True)
class ManualStatus:
    """The manual mode, or a setback in the form of a Temporary Manual."""

    manual_setpoint_c: float | None = None
    manual_from: datetime | None = None
    manual_until: datetime | None = None
    manual_reason: ManualReason | None = None


@dataclass(frozen=True, kw_only=True)
class ThermostatStatus(ManualStatus):
    """What a config means at one instant, on a device with a given setpoint range.

    Expired overrides read as None.
    """

    mode: Mode
    stored_mode: StoredMode
    setpoint_c: float | None
    actions: list[Action]
    active_action: Action | None
    extend_until: datetime | None
    holiday: HolidayState | None
    current_band: BandPeriod
    today_bands: list[BandPeriod]
    displayed_bands: list[DisplayedBand]
    next_change: NextChange | None
    extension_minutes_left: int
    latest_manual_until: datetime
    leaving_early: SetbackProposal | None
    home_late: SetbackProposal | None
    boost: BoostProposal
    setpoint_range: SetpointRange


def get_thermostat_status(
    config: ThermostatConfig, now: datetime, setpoint_range: SetpointRange = FULL_SETPOINT_RANGE
) -> ThermostatStatus:
    effective = get_effective_setpoint(config, now, setpoint_range)
    stored_mode = get_stored_mode(config, now)
    extension = get_active_extension(config, now)
    current_band = get_current_band(config, now)
    today = get_local_date(now, config.time_zone)
    today_bands = list_day_periods(config, today)
    allows_setback = config.powered and effective.mode != Mode.HOLIDAY
    return ThermostatStatus(
        **vars(_describe_manual(config, now, setpoint_range)),
        mode=effective.mode,
        stored_mode=stored_mode,
        setpoint_c=effective.setpoint_c,
        actions=list_actions(config, now),
        active_action=find_active_action(config, now),
        extend_until=extension.until if extension else None,
        holiday=_describe_holiday(config, now, setpoint_range),
        current_band=_fit_period(current_band, setpoint_range),
        today_bands=[_fit_period(period, setpoint_range) for period in today_bands],
        displayed_bands=list_displayed_bands(config, now, setpoint_range),
        next_change=find_next_change(config, now, setpoint_range),
        extension_minutes_left=get_extension_minutes_left(config, now),
        latest_manual_until=get_latest_manual_until(config.time_zone, now),
        leaving_early=propose_leaving_early(config, now, setpoint_range)
        if allows_setback
        else None,
        home_late=propose_home_late(config, now, setpoint_range) if allows_setback else None,
        boost=propose_boost(config, now, setpoint_range),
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


def identify_status_interval(config: ThermostatConfig, now: datetime) -> Hashable:
    """Return a value that two instants share only if config has the same status at both.

    Between two changes, the rules read the time only in quarter hours, on which bands start.
    """
    quarter_hour, remainder = divmod(now.timestamp(), BAND_STEP_MINUTES * 60)
    return find_next_status_change(config, now), quarter_hour, remainder == 0


def _describe_manual(
    config: ThermostatConfig, now: datetime, setpoint_range: SetpointRange
) -> ManualStatus:
    """Describe the running setback, or else the manual mode, or else the next setback."""
    setback = find_setback(config, now)
    if setback is None and get_stored_mode(config, now) != StoredMode.AUTO:
        setpoint_c = _fit_optional_setpoint(config.manual_setpoint_c, setpoint_range)
        return ManualStatus(setpoint_c, config.manual_from, config.manual_until)
    setback = setback or find_next_setback(config, now)
    if setback is None:
        return ManualStatus()
    return ManualStatus(
        _fit_optional_setpoint(setback.setpoint_c, setpoint_range),
        setback.start_at if setback.start_at > now else None,
        setback.end_at,
        next((reason for reason in ManualReason if reason == str(setback.reason)), None),
    )


def _fit_optional_setpoint(setpoint_c: float | None, setpoint_range: SetpointRange) -> float | None:
    return None if setpoint_c is None else setpoint_range.fit_setpoint(setpoint_c)


def _fit_period(period: BandPeriod, setpoint_range: SetpointRange) -> BandPeriod:
    setpoint_c = setpoint_range.fit_setpoint(period.setpoint_c)
    return BandPeriod(period.index, setpoint_c, period.starts_at, period.ends_at)


def _describe_holiday(
    config: ThermostatConfig, now: datetime, setpoint_range: SetpointRange
) -> HolidayState | None:
    holiday = config.holiday
    if holiday is None:
        return None
    return HolidayState(
        id=holiday.id,
        paused=is_holiday_paused(config, now),
        start_at=holiday.start_at,
        end_at=holiday.end_at,
        action=holiday.action,
        antifreeze_c=setpoint_range.fit_setpoint(holiday.antifreeze_c),
        status=holiday.get_status(now),
    )
