"""Decides which config fields a command, a dial turn or an arrival changes."""

from dataclasses import dataclass, replace
from datetime import datetime

from tepore.domain.band_extension import extend_band
from tepore.domain.errors import InvalidFieldError, RuleCode, RuleViolationError
from tepore.domain.holiday import Holiday, HolidayStatus, postpone_holiday
from tepore.domain.mode_changes import (
    AUTO_MODE_CHANGES,
    DEFAULT_MANUAL_DURATION,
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
    EcoRequest,
    ExtendRequest,
    HolidayRequest,
    ModeRequest,
    OffsetRequest,
    PowerRequest,
    ProgramRequest,
    SetpointRequest,
)
from tepore.domain.thermostat_config import ConfigChanges, StoredMode, ThermostatConfig


@dataclass(frozen=True)
class DialTurn:
    """A setpoint chosen on the device, with the device's time of the choice."""

    setpoint_c: float
    at: datetime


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
        case PowerRequest():
            return ConfigChanges(powered=request.powered)
        case OffsetRequest():
            return ConfigChanges(offset_c=request.offset_c)
        case EcoRequest():
            return ConfigChanges(eco_setpoint_c=request.eco_setpoint_c)
        case ProgramRequest():
            return ConfigChanges(program=request.program)


def decide_dial_turn_changes(
    config: ThermostatConfig, turn: DialTurn, server_time: datetime | None = None
) -> ConfigChanges:
    """Return the changes of a step at turn.at, or none if config already supersedes the turn.

    A turn.at after server_time comes from a wrong device clock. It still orders the turn, but the
    step counts from server_time, or Temporary Manual would last as long as the clock's error.
    """
    if turn.at <= config.mode_changed_at:
        return ConfigChanges()
    turned_at = min(turn.at, server_time or turn.at)
    changes = decide_step_changes(config, turn.setpoint_c, turned_at)
    changes["mode_changed_at"] = turn.at
    if config.holiday and is_holiday_active(config, turned_at):
        resume_at = turned_at + DEFAULT_MANUAL_DURATION
        changes["holiday"] = postpone_holiday(config.holiday, resume_at)
        if changes["mode"] == StoredMode.TEMP_MANUAL:
            changes["manual_until"] = resume_at
    return changes


def decide_arrival_changes(config: ThermostatConfig, now: datetime) -> ConfigChanges:
    """End a setback that is in force. Return no changes for any other config."""
    if config.manual_reason is not None and is_manual_in_force(config, now):
        return AUTO_MODE_CHANGES.copy()
    return ConfigChanges()


def _check_request_allowed(
    config: ThermostatConfig, request: CommandRequest, now: datetime
) -> None:
    if not config.powered and not isinstance(request, PowerRequest):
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
