"""Accepts commands and reports their outcome. `command_settlement` acknowledges or fails them."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from tepore.clock import get_current_time
from tepore.domain.actions import find_action, list_actions
from tepore.domain.command_enums import CommandKind, CommandStatus
from tepore.domain.requests import CommandRequest, EndActionRequest, OverrideRequest
from tepore.domain.thermostat_config import ConfigChanges, ThermostatConfig, apply_changes
from tepore.errors import ErrorCode, RequestError
from tepore.extensions import db
from tepore.models import CommandLog, Thermostat
from tepore.schemas.activity import dump_action_details
from tepore.schemas.command_requests import CommandSubmission
from tepore.services.homes.home_state import USER_HOME_IDS
from tepore.services.thermostats.command_settlement import fail_overdue_commands
from tepore.services.thermostats.config_sync import (
    advance_config_version,
    get_published_config,
    publish_current_version,
)
from tepore.services.thermostats.ended_actions import (
    ActionEndedError,
    get_edited_action_id,
    has_action_ended,
)
from tepore.services.thermostats.loading import (
    BY_ID_QUERY,
    build_lock_query,
    load_thermostats,
    take_locks,
)
from tepore.services.thermostats.room_decisions import decide_room_changes, describe_room
from tepore.services.thermostats.thermostat_state import (
    ThermostatNotFoundError,
    ThermostatState,
    get_thermostat_state,
)
from tepore.services.transaction import commit

MEMBER_LOCK_QUERY = build_lock_query(
    Thermostat.id == bindparam("thermostat_id"), Thermostat.home_id.in_(USER_HOME_IDS)
)
COMMAND_TARGETS_QUERY = BY_ID_QUERY.add_columns(CommandLog).outerjoin(
    CommandLog,
    (CommandLog.thermostat_id == Thermostat.id) & (CommandLog.id == bindparam("command_id")),
)


@dataclass(frozen=True, kw_only=True)
class CommandState:
    id: UUID
    thermostat_id: UUID
    user_id: UUID | None
    kind: CommandKind
    payload: dict[str, Any]
    status: CommandStatus
    sent_at: datetime


@dataclass(frozen=True)
class CommandResult:
    command: CommandState
    thermostat: ThermostatState


def submit_command(
    thermostat_id: UUID,
    user_id: UUID,
    submission: CommandSubmission,
    deadline: datetime | None = None,
) -> CommandState:
    """Log and publish a command, if `user_id` is a member of the thermostat's home.

    A repeated id returns the logged command and applies nothing.
    """
    locked_ids, now = take_locks(MEMBER_LOCK_QUERY, thermostat_id=thermostat_id, user_id=user_id)
    if not locked_ids:
        raise ThermostatNotFoundError(thermostat_id)
    require_before_deadline(deadline, now)
    ((thermostat, logged_command),) = load_command_targets(locked_ids, submission.id).items()
    fail_overdue_commands([thermostat], now)
    if logged_command is None:
        _reject_ended_action(thermostat, submission, now)
    state = submit_room_command(thermostat, logged_command, user_id, submission, now)
    commit()
    return state


def load_command_targets(
    thermostat_ids: list[UUID], command_id: UUID
) -> dict[Thermostat, CommandLog | None]:
    """Reload locked thermostats, each with the command of this id if it has logged one."""
    parameters = {"thermostat_ids": thermostat_ids, "command_id": command_id}
    return dict(db.session.execute(COMMAND_TARGETS_QUERY, parameters).unique().all())


def require_before_deadline(deadline: datetime | None, now: datetime) -> None:
    """Refuse a request that its sender has given up. `now` must be read after taking the locks."""
    if deadline is not None and now >= deadline:
        raise RequestError(
            ErrorCode.DEADLINE_EXCEEDED,
            f"The deadline {deadline.isoformat()} has passed; the time is {now.isoformat()}.",
        )


def submit_room_command(
    thermostat: Thermostat,
    logged_command: CommandLog | None,
    user_id: UUID,
    submission: CommandSubmission,
    now: datetime,
) -> CommandState:
    """Add a command to a locked thermostat, unless it is `logged_command`. Runs no statement."""
    command = logged_command or _add_command(thermostat, user_id, submission, now)
    if (command.kind, command.payload) != (submission.kind, submission.payload):
        raise RequestError(
            ErrorCode.COMMAND_ID_CONFLICT, f"Command {command.id} has another kind or payload."
        )
    return _build_command_state(command, now)


def get_command_result(thermostat_id: UUID, command_id: UUID) -> CommandResult:
    # The shared lock waits for an ack in progress, so a command read as failed is never acked.
    db.session.execute(
        select(Thermostat.id).where(Thermostat.id == thermostat_id).with_for_update(read=True)
    )
    now = get_current_time()
    command = db.session.get(CommandLog, (thermostat_id, command_id))
    if command is None:
        raise RequestError(ErrorCode.NOT_FOUND, f"Command {command_id} not found.")
    thermostat_state = get_thermostat_state(thermostat_id, now)
    result = CommandResult(_build_command_state(command, now), thermostat_state)
    # The ROLLBACK at the request's end would drop the connection's prepared statements.
    commit()
    return result


def _reject_ended_action(
    thermostat: Thermostat, submission: CommandSubmission, now: datetime
) -> None:
    if action_id := get_edited_action_id(submission):
        other_rooms = load_thermostats(
            (Thermostat.home_id == thermostat.home_id) & (Thermostat.id != thermostat.id)
        )
        if has_action_ended([thermostat, *other_rooms], action_id, now):
            raise ActionEndedError


def _add_command(
    thermostat: Thermostat, user_id: UUID, submission: CommandSubmission, now: datetime
) -> CommandLog:
    telemetry = thermostat.telemetry
    config = get_published_config(thermostat)
    changes = decide_room_changes(describe_room(thermostat, now), config, submission.request, now)
    command = CommandLog(
        thermostat_id=thermostat.id,
        id=submission.id,
        user_id=user_id,
        kind=submission.kind,
        payload=submission.payload,
        details=describe_action(config, submission.request, changes, now),
        changes=changes,
        config_version=advance_config_version(thermostat.device, telemetry.config_version, now),
        status=CommandStatus.PENDING,
        sent_at=now,
    )
    db.session.add(command)
    thermostat.pending_commands.append(command)
    publish_current_version(thermostat, now)
    return command


def describe_action(
    config: ThermostatConfig, request: CommandRequest, changes: ConfigChanges, now: datetime
) -> dict[str, Any]:
    action = None
    if isinstance(request, EndActionRequest):
        action = find_action(list_actions(config, now), *request.action_ids)
    elif isinstance(request, OverrideRequest):
        action = find_action(list_actions(apply_changes(config, changes), now), request.action_id)
    return dump_action_details(action) if action else {}


def _build_command_state(command: CommandLog, now: datetime) -> CommandState:
    return CommandState(
        id=command.id,
        thermostat_id=command.thermostat_id,
        user_id=command.user_id,
        kind=command.kind,
        payload=command.payload,
        status=command.get_status(now),
        sent_at=command.sent_at,
    )
