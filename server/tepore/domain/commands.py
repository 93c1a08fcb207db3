"""Decides which config fields a command or an arrival changes."""

from dataclasses import replace
from datetime import datetime

from tepore.domain.band_extension import extend_band
from tepore.domain.errors import InvalidFieldError, RuleCode, RuleViolationError
from tepore.domain.holiday import Holiday, HolidayStatus
from tepore.domain.mode_changes import (
    AUTO_MODE_CHANGES,
    decide_mode_changes,
    decide_step_changes,
)
from tepore.domain.overrides import (
    get_holiday_status,
    get_last_manual_change,
    is_holiday_active,
    is_manual_in_force,
)
from tepore.domain.requests import (
    CancelHolidayRequest,
    CommandRequest,
    ExtendRequest,
    HolidayRequest,
    ModeRequest,
    SetpointRequest,
    SettingRequest,
)
from tepore.domain.thermostat_config import ConfigChanges, StoredMode, ThermostatConfig


def decide_changes(
    config: ThermostatConfig, request: CommandRequest, now: datetime
) -> ConfigChanges:
    """Return the changes that request makes to config, or raise RuleViolationError."""
    _check_request_allowed(config, request, now)
    match request:
        case SetpointRequest():
            return decide_step_changes(config, request.setpoint_c, now)
        case ModeRequest():
            return decide_mode_changes(config, request, now)
        case ExtendRequest():
            auto_changes = decide_mode_changes(config, ModeRequest(StoredMode.AUTO), now)
            return auto_changes | ConfigChanges(extension=extend_band(config, request.minutes, now))
        case HolidayRequest():
            return _decide_holiday_changes(config, request, now)
        case CancelHolidayRequest():
            return _decide_cancellation_changes(config, now)
        case SettingRequest():
            return request.changes


def decide_arrival_changes(config: ThermostatConfig, now: datetime) -> ConfigChanges:
    """End a setback that is in force. Return no changes for any other config."""
    if config.manual_reason is not None and is_manual_in_force(config, now):
        return AUTO_MODE_CHANGES.copy()
    return ConfigChanges()


def _check_request_allowed(
    config: ThermostatConfig, request: CommandRequest, now: datetime
) -> None:
    is_power_request = isinstance(request, SettingRequest) and "powered" in request.changes
    if not config.powered and not is_power_request:
        raise RuleViolationError(
            RuleCode.POWERED_OFF, "Only the power command is accepted while powered is false."
        )
    is_heating_request = isinstance(request, SetpointRequest | ModeRequest | ExtendRequest)
    if is_heating_request and is_holiday_active(config, now):
        raise RuleViolationError(
            RuleCode.HOLIDAY_ACTIVE,
            "Mode, setpoint and extend commands are refused while a holiday is active.",
        )


def _decide_holiday_changes(
    config: ThermostatConfig, request: HolidayRequest, now: datetime
) -> ConfigChanges:
    if request.end_at <= request.start_at:
        raise InvalidFieldError("endAt", "must be after startAt")
    if request.end_at <= now:
        raise InvalidFieldError("endAt", "must be in the future")
    return ConfigChanges(
        holiday=Holiday(request.start_at, request.end_at, request.action, request.antifreeze_c),
        # The end of the replaced holiday may be the manual change that ended geo-away.
        manual_change_at=get_last_manual_change(config, now),
    )


def _decide_cancellation_changes(config: ThermostatConfig, now: datetime) -> ConfigChanges:
    is_over = get_holiday_status(config, now) in (HolidayStatus.ENDED, HolidayStatus.CANCELLED)
    if config.holiday is None or is_over:
        return ConfigChanges()
    return ConfigChanges(holiday=replace(config.holiday, cancelled=True), manual_change_at=now)
