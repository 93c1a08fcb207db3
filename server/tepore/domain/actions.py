"""A room's overrides, holiday and Frost only in one form. Rooms share an action by its id."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from tepore.domain.holiday import HolidayAction
from tepore.domain.overrides import (
    find_boost,
    find_open_holiday,
    find_setback,
    is_holiday_active,
    list_running_overrides,
)
from tepore.domain.thermostat_config import Override, OverrideKind, OverrideReason, ThermostatConfig


class ActionKind(StrEnum):
    SETBACK = "setback"
    BOOST = "boost"
    HOLIDAY_PAUSE = "holidayPause"
    DAY_PROGRAM = "dayProgram"
    HOLIDAY = "holiday"
    FROST_ONLY = "frostOnly"


class ActionStatus(StrEnum):
    RUNNING = "running"
    UPCOMING = "upcoming"


@dataclass(frozen=True, kw_only=True)
class Action:
    """Holds stored values, which are not fitted to the device. Frost only has no interval."""

    id: UUID
    kind: ActionKind
    start_at: datetime | None = None
    end_at: datetime | None = None
    status: ActionStatus = ActionStatus.RUNNING
    setpoint_c: float | None = None
    reason: OverrideReason | None = None
    local_date: date | None = None
    weekday: int | None = None
    holiday_action: HolidayAction | None = None


def list_actions(config: ThermostatConfig, now: datetime) -> list[Action]:
    """List the actions that have not ended, by their start."""
    actions = [describe_override(item, now) for item in config.overrides if item.end_at > now]
    if holiday := find_open_holiday(config, now):
        actions.append(
            Action(
                id=holiday.id,
                kind=ActionKind.HOLIDAY,
                start_at=holiday.start_at,
                end_at=holiday.end_at,
                status=_get_status(holiday.start_at, now),
                setpoint_c=holiday.setpoint_c,
                holiday_action=holiday.action,
            )
        )
    if frost_only_id := config.frost_only_id:
        setpoint_c = config.manual_setpoint_c
        actions.append(Action(id=frost_only_id, kind=ActionKind.FROST_ONLY, setpoint_c=setpoint_c))
    return sorted(actions, key=lambda action: action.start_at or now)


def find_action(actions: Sequence[Action], *action_ids: UUID | None) -> Action | None:
    """Return the action of the first id that has one."""
    actions_by_id = {action.id: action for action in actions}
    return next((actions_by_id[key] for key in action_ids if key in actions_by_id), None)


def has_action(config: ThermostatConfig, action_ids: Sequence[UUID], now: datetime) -> bool:
    return find_action(list_actions(config, now), *action_ids) is not None


def find_active_action(config: ThermostatConfig, now: datetime) -> Action | None:
    """Return the running action of the highest priority. A day program is never that."""
    boost, setback = find_boost(config, now), find_setback(config, now)
    pauses = list_running_overrides(config, now, OverrideKind.HOLIDAY_PAUSE)
    return find_action(
        list_actions(config, now),
        boost.id if boost else None,
        config.holiday.id if config.holiday and is_holiday_active(config, now) else None,
        setback.id if setback else None,
        config.frost_only_id,
        *(pause.id for pause in pauses),
    )


def describe_override(override: Override, now: datetime) -> Action:
    values: dict[str, Any] = vars(override) | {"kind": ActionKind(override.kind)}
    return Action(**values, status=_get_status(override.start_at, now))


def _get_status(start_at: datetime, now: datetime) -> ActionStatus:
    return ActionStatus.RUNNING if start_at <= now else ActionStatus.UPCOMING
