"""Applies the heating rules to a request, with what the room's device reports about itself."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from tepore.domain.commands import decide_changes
from tepore.domain.errors import InvalidFieldError, RuleCode, RuleViolationError
from tepore.domain.previews import ChangePreview, preview_changes
from tepore.domain.protocol import require_supported_fields, require_supported_request
from tepore.domain.requests import CommandRequest, ModeRequest, SetpointRequest
from tepore.domain.setpoint_range import SetpointRange
from tepore.domain.thermostat_config import ConfigChanges, ThermostatConfig
from tepore.errors import ErrorCode
from tepore.models import Thermostat


@dataclass(frozen=True, kw_only=True)
class RoomPreview(ChangePreview):
    thermostat_id: UUID
    refusal: ErrorCode | None


class Room(NamedTuple):
    """What a decision depends on besides the config and the time."""

    thermostat_id: UUID
    is_online: bool
    protocol_version: int
    setpoint_range: SetpointRange


def describe_room(thermostat: Thermostat, now: datetime) -> Room:
    telemetry = thermostat.telemetry
    return Room(
        thermostat.id,
        telemetry.is_online(now),
        thermostat.protocol_version,
        telemetry.setpoint_range,
    )


def decide_room_changes(
    room: Room, config: ThermostatConfig, request: CommandRequest, now: datetime
) -> ConfigChanges:
    """Return the changes that request makes to config, or raise RuleViolationError."""
    if not room.is_online:
        raise RuleViolationError(RuleCode.THERMOSTAT_OFFLINE, "Thermostat offline.")
    changes = decide_changes(config, request, now)
    require_supported_request(request, room.protocol_version)
    require_supported_fields(changes, room.protocol_version)
    _validate_chosen_setpoint(request, room.setpoint_range)
    return changes


def preview_request(
    room: Room, config: ThermostatConfig, request: CommandRequest, now: datetime
) -> RoomPreview:
    try:
        changes, refusal = decide_room_changes(room, config, request, now), None
    except RuleViolationError as error:
        changes, refusal = ConfigChanges(), ErrorCode(error.code)
    preview = preview_changes(config, request, changes, now, room.setpoint_range)
    return RoomPreview(**vars(preview), thermostat_id=room.thermostat_id, refusal=refusal)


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
