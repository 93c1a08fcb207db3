"""Accepts commands and reports their outcome. `command_settlement` acknowledges or fails them."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select

from tepore.clock import get_current_time
from tepore.domain.command_enums import CommandKind, CommandStatus
from tepore.domain.commands import decide_changes
from tepore.domain.errors import InvalidFieldError
from tepore.domain.protocol import require_supported_fields
from tepore.domain.requests import CommandRequest, ModeRequest, SetpointRequest
from tepore.domain.setpoint_range import SetpointRange
from tepore.errors import ErrorCode, RequestError
from tepore.extensions import db
from tepore.models import CommandLog, Thermostat
from tepore.schemas.command_requests import CommandSubmission
from tepore.services.thermostats.command_settlement import fail_overdue_commands
from tepore.services.thermostats.config_sync import (
    advance_config_version,
    get_published_config,
    lock_thermostats,
    publish_current_version,
)
from tepore.services.thermostats.thermostat_state import (
    ThermostatNotFoundError,
    ThermostatState,
    get_thermostat_state,
)
from tepore.services.transaction import commit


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
    thermostat_id: UUID, user_id: UUID, submission: CommandSubmission
) -> CommandState:
    """Log and publish a command. A repeated id returns the logged command and applies nothing."""
    thermostats, now = lock_thermostats(Thermostat.id == thermostat_id)
    if not thermostats:
        raise ThermostatNotFoundError(thermostat_id)
    fail_overdue_commands(thermostats, now)
    command = db.session.get(CommandLog, (thermostat_id, submission.id))
    if command is None:
        command = _add_command(thermostats[0], user_id, submission, now)
    elif (command.kind, command.payload) != (submission.kind, submission.payload):
        raise RequestError(
            ErrorCode.COMMAND_ID_CONFLICT, f"Command {command.id} has another kind or payload."
        )
    state = _build_command_state(command, now)
    commit()
    return state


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
    return CommandResult(_build_command_state(command, now), thermostat_state)


def _add_command(
    thermostat: Thermostat, user_id: UUID, submission: CommandSubmission, now: datetime
) -> CommandLog:
    telemetry = thermostat.telemetry
    if not telemetry.is_online(now):
        raise RequestError(ErrorCode.THERMOSTAT_OFFLINE, "Thermostat offline.")
    changes = decide_changes(get_published_config(thermostat), submission.request, now)
    require_supported_fields(changes, telemetry.protocol_version)
    _validate_chosen_setpoint(submission.request, telemetry.setpoint_range)
    command = CommandLog(
        thermostat_id=thermostat.id,
        id=submission.id,
        user_id=user_id,
        kind=submission.kind,
        payload=submission.payload,
        changes=changes,
        config_version=advance_config_version(thermostat.device, telemetry.config_version, now),
        status=CommandStatus.PENDING,
        sent_at=now,
    )
    db.session.add(command)
    thermostat.pending_commands.append(command)
    publish_current_version(thermostat)
    return command


def _validate_chosen_setpoint(request: CommandRequest, setpoint_range: SetpointRange) -> None:
    """Refuse a setpoint that was chosen for this device and that the device cannot hold.

    Programs, holidays and setbacks are shared between rooms, so each device fits those instead.
    """
    match request:
        case SetpointRequest(setpoint_c) | ModeRequest(setpoint_c=setpoint_c, manual_reason=None):
            if setpoint_c is not None and setpoint_range.fit_setpoint(setpoint_c) != setpoint_c:
                raise InvalidFieldError(
                    "setpointC",
                    f"must be a multiple of {setpoint_range.step_c} from {setpoint_range.min_c}"
                    f" to {setpoint_range.max_c} on this device",
                )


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
