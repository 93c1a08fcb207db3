import logging
import os
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol

from marshmallow import ValidationError, fields

from tepore.domain.dial_turns import DialTurn
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, SetpointRange
from tepore.domain.thermostat_config import ThermostatConfig
from tepore.schemas.device_messages import (
    DialTurnSchema,
    JsonCodec,
    SetpointRangeSchema,
    VersionedMessageSchema,
)
from tepore.schemas.thermostat_config import ThermostatConfigSchema

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class DeviceState:
    """What a thermostat keeps across a power cut.

    config is as the server sent it. setpoint_range applies until the driver knows its hardware.
    """

    config_version: int
    config: ThermostatConfig
    dial_turn: DialTurn | None
    setpoint_range: SetpointRange = FULL_SETPOINT_RANGE


class DeviceStateSchema(VersionedMessageSchema):
    config = fields.Nested(ThermostatConfigSchema, required=True)
    dial_turn = fields.Nested(DialTurnSchema, required=True, allow_none=True)
    setpoint_range = fields.Nested(SetpointRangeSchema)


STATE_CODEC = JsonCodec(DeviceState, DeviceStateSchema())


class StateStore(Protocol):
    def load_state(self) -> DeviceState | None: ...

    def save_state(self, state: DeviceState) -> None:
        """Return only once state is durable."""


class FileStateStore:
    def __init__(self, path: Path) -> None:
        self._path = path

    def load_state(self) -> DeviceState | None:
        try:
            return STATE_CODEC.decode_message(self._path.read_bytes())
        except FileNotFoundError:
            return None
        except ValidationError as error:
            logger.error("Ignoring %s until the server sends a config: %s", self._path, error)
            return None

    def save_state(self, state: DeviceState) -> None:
        write_file_atomically(self._path, STATE_CODEC.encode_message(state))


def write_file_atomically(path: Path, content: bytes) -> None:
    """Leave either the old or the new content at path, whenever the power fails."""
    temporary_path = path.with_name(f"{path.name}.tmp")
    with temporary_path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    temporary_path.replace(path)
    directory_descriptor = os.open(path.parent, os.O_RDONLY)
    try:
        os.fsync(directory_descriptor)
    finally:
        os.close(directory_descriptor)
