"""The topics and payloads of docs/device-protocol.md."""

import json
import re
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Any, Generic, TypeVar

from marshmallow import Schema, ValidationError, fields, post_load, validate, validates_schema

from tepore.domain.device_health import Battery, SensorFault
from tepore.domain.dial_turns import DialTurn
from tepore.domain.protocol import FIRST_PROTOCOL_VERSION
from tepore.domain.room_states import WarmUp, WindowPause
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, SetpointRange
from tepore.domain.thermostat_config import ThermostatConfig
from tepore.schemas.base import ExtensibleSchema, RecordSchema
from tepore.schemas.device_health import BatterySchema
from tepore.schemas.fields import (
    Instant,
    NullIfInvalid,
    SensorTemperature,
    Setpoint,
    StrictBoolean,
    StrictInteger,
)
from tepore.schemas.room_states import WarmUpSchema, WindowPauseSchema
from tepore.schemas.thermostat_config import DeviceConfigSchema

DEFAULT_TOPIC_PREFIX = "thermostats"
# A serial is an MQTT topic level and a broker username.
SERIAL_PATTERN = re.compile(r"^[A-Za-z0-9][A-Za-z0-9_-]{0,63}$(?!\n)")
NO_CONFIG_VERSION = 0
# The largest integer that every JSON parser reads exactly.
MAX_CONFIG_VERSION = 2**53 - 1
MAX_PROTOCOL_VERSION = 2**31 - 1

MessageT = TypeVar("MessageT")


class TopicKind(StrEnum):
    CONFIG = "config"
    ACK = "ack"
    TELEMETRY = "telemetry"
    LAYOUT = "layout"
    INVENTORY = "inventory"


class DeviceFault(StrEnum):
    NOT_FOLLOWING = "notFollowing"
    UNREACHABLE = "unreachable"
    WRONG_CLOCK = "wrongClock"


@dataclass(frozen=True)
class TimeReply:
    """The server's time, in answer to the report whose sent_at was report_sent_at."""

    report_sent_at: datetime
    server_time: datetime


@dataclass(frozen=True)
class ConfigMessage:
    config_version: int
    config: ThermostatConfig
    apply_by: datetime | None = None
    time_reply: TimeReply | None = None


@dataclass(frozen=True)
class AckMessage:
    config_version: int


@dataclass(frozen=True, kw_only=True)
class TelemetryMessage:
    config_version: int
    measured_raw_c: float | None
    heating_active: bool | None
    firmware_version: str
    protocol_version: int = FIRST_PROTOCOL_VERSION
    dial_turn: DialTurn | None = None
    setpoint_range: SetpointRange = FULL_SETPOINT_RANGE
    fault: DeviceFault | None = None
    sensor_fault: SensorFault | None = None
    battery: Battery | None = None
    warm_up: WarmUp | None = None
    window_pause: WindowPause | None = None
    has_window_contact: bool = False
    contact_open_since: datetime | None = None
    sent_at: datetime | None = None
    needs_time: bool = False


class DialTurnSchema(ExtensibleSchema):
    setpoint_c = Setpoint(required=True)
    at = Instant(required=True)
    order = Instant()
    is_valve = StrictBoolean()

    @post_load
    def build_dial_turn(self, data: dict[str, Any], **kwargs: Any) -> DialTurn:
        return DialTurn(**{"order": data["at"]} | data)


class TimeReplySchema(ExtensibleSchema):
    report_sent_at = Instant(required=True)
    server_time = Instant(required=True)

    @post_load
    def build_reply(self, data: dict[str, Any], **kwargs: Any) -> TimeReply:
        return TimeReply(**data)


class SetpointRangeSchema(RecordSchema):
    min_c = Setpoint(required=True)
    max_c = Setpoint(required=True)
    step_c = Setpoint(minimum=FULL_SETPOINT_RANGE.step_c, maximum=5, required=True)

    @validates_schema
    def validate_limits(self, data: dict[str, Any], **kwargs: Any) -> None:
        if data["min_c"] >= data["max_c"]:
            raise ValidationError("Must be greater than minC.", "maxC")
        if data["min_c"] % data["step_c"] or data["max_c"] % data["step_c"]:
            raise ValidationError("Must divide both minC and maxC.", "stepC")

    @post_load
    def build_range(self, data: dict[str, Any], **kwargs: Any) -> SetpointRange:
        return SetpointRange(**data)


class VersionedMessageSchema(ExtensibleSchema):
    config_version = StrictInteger(
        required=True, validate=validate.Range(NO_CONFIG_VERSION, MAX_CONFIG_VERSION)
    )


class ConfigMessageSchema(VersionedMessageSchema):
    apply_by = Instant(allow_none=True)
    time_reply = fields.Nested(TimeReplySchema, allow_none=True)
    config = fields.Nested(DeviceConfigSchema, required=True)


class TelemetryMessageSchema(VersionedMessageSchema):
    measured_raw_c = NullIfInvalid(SensorTemperature(), required=True)
    heating_active = StrictBoolean(required=True, allow_none=True)
    firmware_version = fields.String(
        required=True,
        validate=validate.Regexp(
            r"[ -~]{1,32}\Z", error="Must be 1 to 32 printable ASCII characters."
        ),
    )
    protocol_version = StrictInteger(
        validate=validate.Range(FIRST_PROTOCOL_VERSION, MAX_PROTOCOL_VERSION)
    )
    dial_turn = NullIfInvalid(fields.Nested(DialTurnSchema))
    setpoint_range = fields.Nested(SetpointRangeSchema)
    fault = NullIfInvalid(fields.Enum(DeviceFault, by_value=True))
    sensor_fault = NullIfInvalid(fields.Enum(SensorFault, by_value=True))
    battery = NullIfInvalid(fields.Nested(BatterySchema))
    warm_up = NullIfInvalid(fields.Nested(WarmUpSchema))
    window_pause = NullIfInvalid(fields.Nested(WindowPauseSchema))
    has_window_contact = StrictBoolean()
    contact_open_since = NullIfInvalid(Instant())
    sent_at = NullIfInvalid(Instant())
    needs_time = StrictBoolean()


@dataclass(frozen=True)
class JsonCodec(Generic[MessageT]):
    message_type: type[MessageT]
    schema: Schema

    def encode_message(self, message: MessageT) -> bytes:
        return json.dumps(self.schema.dump(message), separators=(",", ":")).encode()

    def decode_message(self, payload: bytes | bytearray) -> MessageT:
        """Raise ValidationError, and nothing else, for a malformed payload."""
        return self.message_type(**self.schema.load(parse_json(payload)))


CONFIG_CODEC = JsonCodec(ConfigMessage, ConfigMessageSchema())
ACK_CODEC = JsonCodec(AckMessage, VersionedMessageSchema())
TELEMETRY_CODEC = JsonCodec(TelemetryMessage, TelemetryMessageSchema())


def parse_json(payload: bytes | bytearray) -> Any:
    try:
        return json.loads(payload)
    except (ValueError, RecursionError) as error:
        raise ValidationError(f"The payload is not valid JSON: {error}") from error


def build_topic(prefix: str, serial: str, kind: TopicKind) -> str:
    return f"{prefix}/{serial}/{kind}"


def parse_topic(topic: str) -> tuple[str, TopicKind]:
    """Return the serial and the kind of a topic that build_topic made."""
    _prefix, serial, kind = topic.rsplit("/", 2)
    return serial, TopicKind(kind)
