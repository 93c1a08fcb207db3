import logging
import os
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any, Generic, Protocol, TypeVar

from marshmallow import ValidationError, fields, post_load, validate

from tepore.device.device_clock import StoredTime
from tepore.device.room.warm_up_model import WarmUpRecord
from tepore.device.room.warm_up_tracker import DUTY_TIME_CONSTANTS_SECONDS
from tepore.domain.dial_turns import DialTurn
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, SetpointRange
from tepore.domain.thermostat_config import ThermostatConfig
from tepore.schemas.base import ExtensibleSchema
from tepore.schemas.device_messages import (
    DialTurnSchema,
    JsonCodec,
    SetpointRangeSchema,
    VersionedMessageSchema,
)
from tepore.schemas.fields import Instant
from tepore.schemas.thermostat_config import DeviceConfigSchema

StateT = TypeVar("StateT")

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
    stored_time: StoredTime = field(default_factory=StoredTime)
    warm_ups: list[WarmUpRecord] = field(default_factory=list)


class StoredTimeSchema(ExtensibleSchema):
    device_time = Instant(required=True)
    earliest_time = Instant(required=True)

    @post_load
    def build_stored_time(self, data: dict[str, Any], **kwargs: Any) -> StoredTime:
        return StoredTime(**data)


class WarmUpRecordSchema(ExtensibleSchema):
    rise_c = fields.Float(required=True, validate=validate.Range(0, min_inclusive=False))
    minutes = fields.Float(required=True)
    recent_duties = fields.Tuple([fields.Float()] * len(DUTY_TIME_CONSTANTS_SECONDS), required=True)

    @post_load
    def build_record(self, data: dict[str, Any], **kwargs: Any) -> WarmUpRecord:
        return WarmUpRecord(**data)


class DeviceStateSchema(VersionedMessageSchema):
    config = fields.Nested(DeviceConfigSchema, required=True)
    dial_turn = fields.Nested(DialTurnSchema, required=True, allow_none=True)
    setpoint_range = fields.Nested(SetpointRangeSchema)
    stored_time = fields.Nested(StoredTimeSchema)
    warm_ups = fields.List(fields.Nested(WarmUpRecordSchema))


STATE_CODEC = JsonCodec(DeviceState, DeviceStateSchema())


class Store(Protocol[StateT]):
    def load_state(self) -> StateT | None: ...

    def save_state(self, state: StateT) -> None:
        """Return only once state is durable."""


StateStore = Store[DeviceState]


class FileStore(Generic[StateT]):
    def __init__(self, path: Path, codec: JsonCodec[StateT]) -> None:
        self._path = path
        self._codec = codec

    def load_state(self) -> StateT | None:
        try:
            return self._codec.decode_message(self._path.read_bytes())
        except FileNotFoundError:
            return None
        except ValidationError as error:
            logger.error("Ignoring the malformed file %s: %s", self._path, error)
            return None

    def save_state(self, state: StateT) -> None:
        write_file_atomically(self._path, self._codec.encode_message(state))


class FileStateStore(FileStore[DeviceState]):
    def __init__(self, path: Path) -> None:
        super().__init__(path, STATE_CODEC)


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
