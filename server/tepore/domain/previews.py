"""What a request would do to a room, for the user to read before sending it."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from tepore.domain.actions import Action, find_action, list_actions
from tepore.domain.effective_setpoint import get_effective_setpoint
from tepore.domain.overrides import find_boost, is_holiday_active
from tepore.domain.requests import CommandRequest, HolidayRequest
from tepore.domain.setpoint_range import SetpointRange
from tepore.domain.thermostat_config import ConfigChanges, ThermostatConfig, apply_changes


class SetpointEffect(StrEnum):
    LOWERED = "lowered"
    RAISED = "raised"
    UNCHANGED = "unchanged"


@dataclass(frozen=True, kw_only=True)
class ChangePreview:
    """The setpoints are those at the request's start, without and with it. None is off."""

    effect: SetpointEffect
    previous_setpoint_c: float | None
    setpoint_c: float | None
    ends_boost: bool
    replaced_holiday: Action | None
    resumes_heating: bool


def preview_changes(
    config: ThermostatConfig,
    request: CommandRequest,
    changes: ConfigChanges,
    now: datetime,
    setpoint_range: SetpointRange,
) -> ChangePreview:
    changed_config = apply_changes(config, changes)
    start_at = max(getattr(request, "start_at", None) or now, now)
    previous_c = get_effective_setpoint(config, start_at, setpoint_range).setpoint_c
    setpoint_c = get_effective_setpoint(changed_config, start_at, setpoint_range).setpoint_c
    return ChangePreview(
        effect=_compare_setpoints(previous_c or 0, setpoint_c or 0),
        previous_setpoint_c=previous_c,
        setpoint_c=setpoint_c,
        ends_boost=bool(find_boost(config, now)) and not find_boost(changed_config, now),
        replaced_holiday=_find_replaced_holiday(config, request, now) if changes else None,
        resumes_heating=is_holiday_active(config, now)
        and not is_holiday_active(changed_config, now),
    )


def _compare_setpoints(previous_c: float, setpoint_c: float) -> SetpointEffect:
    if setpoint_c == previous_c:
        return SetpointEffect.UNCHANGED
    return SetpointEffect.RAISED if setpoint_c > previous_c else SetpointEffect.LOWERED


def _find_replaced_holiday(
    config: ThermostatConfig, request: CommandRequest, now: datetime
) -> Action | None:
    holiday = config.holiday
    if isinstance(request, HolidayRequest) and holiday and holiday.id != request.action_id:
        return find_action(list_actions(config, now), holiday.id)
    return None
