"""One command for several rooms of a home. Each room then confirms or fails by itself."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam

from tepore.clock import get_current_time
from tepore.domain.actions import has_action
from tepore.domain.errors import InvalidFieldError, RuleViolationError
from tepore.domain.requests import EndActionRequest
from tepore.errors import RequestError, convert_rule_violation
from tepore.models import Thermostat
from tepore.schemas.command_requests import CommandSubmission
from tepore.services.thermostats.command_settlement import fail_overdue_commands
from tepore.services.thermostats.commands import (
    CommandState,
    load_command_targets,
    require_before_deadline,
    submit_room_command,
)
from tepore.services.thermostats.config_sync import get_published_config
from tepore.services.thermostats.ended_actions import (
    ActionEndedError,
    get_edited_action_id,
    has_action_ended,
    list_room_ids_with_action,
)
from tepore.services.thermostats.loading import build_lock_query, load_thermostats, take_locks
from tepore.services.thermostats.room_decisions import RoomPreview, describe_room, preview_request
from tepore.services.thermostats.thermostat_state import ThermostatNotFoundError
from tepore.services.transaction import commit

HOME_LOCK_QUERY = build_lock_query(Thermostat.home_id == bindparam("home_id"))


@dataclass(frozen=True)
class RoomResult:
    thermostat_id: UUID
    command: CommandState | None = None
    error: RequestError | None = None


def submit_home_command(
    home_id: UUID, user_id: UUID, submission: CommandSubmission, deadline: datetime | None = None
) -> list[RoomResult]:
    """Log and publish a command for each room. An invalid field refuses the request whole."""
    locked_ids, now = take_locks(HOME_LOCK_QUERY, home_id=home_id)
    require_before_deadline(deadline, now)
    targets = load_command_targets(locked_ids, submission.id)
    thermostats = list(targets)
    fail_overdue_commands(thermostats, now)
    rooms = {thermostat.id: thermostat for thermostat in thermostats}
    logged_commands = {room.id: command for room, command in targets.items() if command}
    room_ids = _choose_room_ids(thermostats, submission, now)
    if _is_edit_of_ended_action(thermostats, submission, now):
        if not logged_commands:
            raise ActionEndedError
        room_ids = []
    results = []
    for room_id in dict.fromkeys([*room_ids, *logged_commands]):
        if room_id not in rooms:
            results.append(RoomResult(room_id, error=ThermostatNotFoundError(room_id)))
            continue
        logged_command = logged_commands.get(room_id)
        try:
            command = submit_room_command(rooms[room_id], logged_command, user_id, submission, now)
            results.append(RoomResult(room_id, command))
        except InvalidFieldError:
            raise
        except RuleViolationError as error:
            results.append(RoomResult(room_id, error=convert_rule_violation(error)))
    commit()
    return results


def preview_home_command(home_id: UUID, submission: CommandSubmission) -> list[RoomPreview]:
    now = get_current_time()
    thermostats = load_thermostats(Thermostat.home_id == home_id)
    room_ids = _choose_room_ids(thermostats, submission, now)
    return [
        preview_request(
            describe_room(thermostat, now),
            get_published_config(thermostat),
            submission.request,
            now,
        )
        for thermostat in thermostats
        if thermostat.id in room_ids
    ]


def _choose_room_ids(
    thermostats: Sequence[Thermostat], submission: CommandSubmission, now: datetime
) -> Sequence[UUID]:
    """Choose the named rooms, or else those that have the action concerned, or else all."""
    if submission.thermostat_ids is not None:
        return submission.thermostat_ids
    if isinstance(submission.request, EndActionRequest):
        # The stored config counts too, since a pending command that ends the action may yet fail.
        action_ids = submission.request.action_ids
        return [
            room.id
            for room in thermostats
            if has_action(room.config, action_ids, now)
            or has_action(get_published_config(room), action_ids, now)
        ]
    if action_id := get_edited_action_id(submission):
        return list_room_ids_with_action(thermostats, action_id, now)
    return [room.id for room in thermostats]


def _is_edit_of_ended_action(
    thermostats: Sequence[Thermostat], submission: CommandSubmission, now: datetime
) -> bool:
    action_id = get_edited_action_id(submission)
    if action_id is None:
        return False
    if submission.thermostat_ids is None:
        return not list_room_ids_with_action(thermostats, action_id, now)
    return has_action_ended(thermostats, action_id, now)
