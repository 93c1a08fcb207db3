"""Decides which config fields a command changes."""

from collections.abc import Collection
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from tepore.domain import requests
from tepore.domain.band_extension import extend_band
from tepore.domain.errors import InvalidFieldError, RuleCode, RuleViolationError
from tepore.domain.holiday import Holiday
from tepore.domain.mode_changes import (
    AUTO_MODE_CHANGES,
    decide_frost_only_changes,
    decide_mode_changes,
    decide_step_changes,
    mark_manual_change,
)
from tepore.domain.override_changes import build_removals, decide_override_changes
from tepore.domain.overrides import (
    find_boost,
    find_open_holiday,
    get_last_manual_change,
    is_holiday_active,
)
from tepore.domain.thermostat_config import ConfigChanges, Override, OverrideKind, ThermostatConfig

REQUESTS_REFUSED_IN_HOLIDAY = (
    requests.SetpointRequest,
    requests.ModeRequest,
    requests.ExtendRequest,
    requests.FrostOnlyRequest,
)


def decide_changes(
    config: ThermostatConfig, request: requests.CommandRequest, now: datetime
) -> ConfigChanges:
    """Return the changes that request makes to config, or raise RuleViolationError."""
    _check_request_allowed(config, request, now)
    match request:
        case requests.SetpointRequest():
            return decide_step_changes(config, request.setpoint_c, now)
        case requests.ModeRequest():
            return decide_mode_changes(config, request, now)
        case requests.ExtendRequest():
            changes = AUTO_MODE_CHANGES | mark_manual_change(config, now)
            return changes | ConfigChanges(extension=extend_band(config, request.minutes, now))
        case requests.HolidayRequest():
            return _decide_holiday_changes(config, request, now)
        case requests.CancelHolidayRequest():
            return _decide_cancellation_changes(config, now)
        case requests.HeatNowRequest():
            return ConfigChanges(heat_now_at=now)
        case requests.SettingRequest():
            return request.changes
        case requests.FrostOnlyRequest():
            return decide_frost_only_changes(config, request.action_id, now)
        case requests.EndActionRequest():
            return _decide_end_changes(config, request.action_ids, now)
        case _:
            return decide_override_changes(config, request, now)


def _check_request_allowed(
    config: ThermostatConfig, request: requests.CommandRequest, now: datetime
) -> None:
    is_power_request = isinstance(request, requests.SettingRequest) and "powered" in request.changes
    if not config.powered and not is_power_request:
        raise RuleViolationError(
            RuleCode.POWERED_OFF, "Only the power command is accepted while powered is false."
        )
    if isinstance(request, requests.SetpointRequest) and find_boost(config, now):
        return
    if isinstance(request, REQUESTS_REFUSED_IN_HOLIDAY) and is_holiday_active(config, now):
        raise RuleViolationError(
            RuleCode.HOLIDAY_ACTIVE,
            "Mode, setpoint and extend commands are refused while a holiday is active.",
        )


def _decide_holiday_changes(
    config: ThermostatConfig, request: requests.HolidayRequest, now: datetime
) -> ConfigChanges:
    if request.end_at <= request.start_at:
        raise InvalidFieldError("endAt", "must be after startAt")
    if request.end_at <= now:
        raise InvalidFieldError("endAt", "must be in the future")
    holiday = Holiday(
        request.start_at, request.end_at, request.action, request.antifreeze_c, id=request.action_id
    )
    return ConfigChanges(
        holiday=holiday,
        override_changes=build_removals(
            pause
            for pause in _list_holiday_pauses(config)
            if pause.end_at <= holiday.start_at or pause.start_at >= holiday.end_at
        ),
        # The end of the replaced holiday may be the manual change that ended geo-away.
        manual_change_at=get_last_manual_change(config, now),
    )


def _decide_cancellation_changes(config: ThermostatConfig, now: datetime) -> ConfigChanges:
    holiday = find_open_holiday(config, now)
    if holiday is None:
        return ConfigChanges()
    return ConfigChanges(
        holiday=replace(holiday, cancelled=True),
        override_changes=build_removals(_list_holiday_pauses(config)),
        manual_change_at=now,
    )


def _decide_end_changes(
    config: ThermostatConfig, action_ids: Collection[UUID], now: datetime
) -> ConfigChanges:
    changes = ConfigChanges()
    if config.holiday and config.holiday.id in action_ids:
        changes |= _decide_cancellation_changes(config, now)
    if config.frost_only_id in action_ids:
        changes |= AUTO_MODE_CHANGES | mark_manual_change(config, now)
    removals = build_removals(item for item in config.overrides if item.id in action_ids)
    changes["override_changes"] = changes.get("override_changes", {}) | removals
    return changes


def _list_holiday_pauses(config: ThermostatConfig) -> list[Override]:
    return [item for item in config.overrides if item.kind == OverrideKind.HOLIDAY_PAUSE]
