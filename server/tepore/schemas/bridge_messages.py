"""The messages between a Zigbee bridge and the server: see docs/bridge-protocol.md."""

import re
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Any

from marshmallow import ValidationError, fields, post_load, validate

from tepore.schemas.base import ExtensibleSchema
from tepore.schemas.device_messages import MAX_CONFIG_VERSION, SERIAL_PATTERN, JsonCodec
from tepore.schemas.fields import BoundedList, Instant, StrictBoolean, StrictFloat, StrictInteger

NO_LAYOUT_VERSION = 0
MAX_INVENTORY_DEVICES = 250
MAX_INVENTORY_BYTES = 120 * 1024
MAX_DEVICE_NAME_LENGTH = 64
# An IEEE address, then the endpoint of a device that has several.
ZIGBEE_ID_PATTERN = re.compile(r"^0x[0-9a-f]{16}(/[A-Za-z0-9_-]{1,32})?$(?!\n)")
# PostgreSQL stores neither NUL nor a lone surrogate.
_UNPRINTABLE_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\ud800-\udfff]")


class ZigbeeDeviceKind(StrEnum):
    VALVE = "valve"
    SENSOR = "sensor"
    CONTACT = "contact"
    RELAY = "relay"


@dataclass(frozen=True)
class RoomLayout:
    serial: str
    valve_ids: Sequence[str]
    sensor_id: str | None = None
    contact_ids: Sequence[str] = ()


@dataclass(frozen=True)
class ChildLock:
    valve_id: str
    locked: bool


@dataclass(frozen=True)
class LayoutMessage:
    """What the owner has made of a bridge's devices."""

    layout_version: int = NO_LAYOUT_VERSION
    rooms: Sequence[RoomLayout] = ()
    boiler_relay_id: str | None = None
    child_locks: Sequence[ChildLock] = ()


@dataclass(frozen=True, kw_only=True)
class ZigbeeDevice:
    """A value is None where the device has no such feature, or has not reported it."""

    id: str
    kind: ZigbeeDeviceKind
    name: str
    product_name: str
    reachable: bool
    temperature_c: float | None = None
    battery_percent: int | None = None
    battery_low: bool = False
    has_child_lock: bool = False
    child_locked: bool | None = None
    window_open: bool | None = None
    switched_on: bool | None = None


@dataclass(frozen=True, kw_only=True)
class BoilerReport:
    """The relay that the bridge drives, or one that it has released and has yet to see off."""

    relay_id: str
    running: bool | None
    following: bool
    since: datetime | None = None
    room_serials: Sequence[str] = ()


@dataclass(frozen=True, kw_only=True)
class InventoryMessage:
    layout_version: int
    zigbee_connected: bool
    devices: Sequence[ZigbeeDevice] = ()
    boiler: BoilerReport | None = None


class ZigbeeId(fields.String):
    def __init__(self, **kwargs: Any) -> None:
        error = "Must be 0x and 16 lowercase hex digits, then an optional /endpoint."
        super().__init__(validate=validate.Regexp(ZIGBEE_ID_PATTERN, error=error), **kwargs)


class Serial(fields.String):
    def __init__(self, **kwargs: Any) -> None:
        error = "Must be 1 to 64 letters, digits, '-' or '_'."
        super().__init__(validate=validate.Regexp(SERIAL_PATTERN, error=error), **kwargs)


class LayoutVersion(StrictInteger):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Range(NO_LAYOUT_VERSION, MAX_CONFIG_VERSION), **kwargs)


class DeviceName(fields.String):
    """Any text, since Zigbee2MQTT chooses it. Both directions shorten it and keep it printable."""

    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return _clean_device_name(value)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return _clean_device_name(super()._deserialize(value, *args, **kwargs))


def _clean_device_name(name: str) -> str:
    return _UNPRINTABLE_PATTERN.sub(" ", name[:MAX_DEVICE_NAME_LENGTH])


class RoomLayoutSchema(ExtensibleSchema):
    serial = Serial(required=True)
    valve_ids = fields.List(ZigbeeId(), required=True)
    sensor_id = ZigbeeId(allow_none=True)
    contact_ids = fields.List(ZigbeeId())

    @post_load
    def build_room(self, data: dict[str, Any], **kwargs: Any) -> RoomLayout:
        return RoomLayout(**data)


class ChildLockSchema(ExtensibleSchema):
    valve_id = ZigbeeId(required=True)
    locked = StrictBoolean(required=True)

    @post_load
    def build_child_lock(self, data: dict[str, Any], **kwargs: Any) -> ChildLock:
        return ChildLock(**data)


class LayoutMessageSchema(ExtensibleSchema):
    layout_version = LayoutVersion(required=True)
    rooms = fields.List(fields.Nested(RoomLayoutSchema), required=True)
    boiler_relay_id = ZigbeeId(allow_none=True)
    child_locks = fields.List(fields.Nested(ChildLockSchema))


class ZigbeeDeviceFieldsSchema(ExtensibleSchema):
    id = ZigbeeId(required=True)
    kind = fields.Enum(ZigbeeDeviceKind, by_value=True, required=True)
    name = DeviceName(required=True)
    product_name = DeviceName(required=True)
    reachable = StrictBoolean(required=True)
    temperature_c = StrictFloat(required=True, allow_none=True)
    battery_percent = StrictInteger(required=True, allow_none=True, validate=validate.Range(0, 100))
    battery_low = StrictBoolean(required=True)
    has_child_lock = StrictBoolean(required=True)
    child_locked = StrictBoolean(required=True, allow_none=True)
    window_open = StrictBoolean(required=True, allow_none=True)
    switched_on = StrictBoolean(required=True, allow_none=True)


class ZigbeeDeviceList(BoundedList):
    """Omits an invalid device, so that it hides no other."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(fields.Raw(), MAX_INVENTORY_DEVICES, **kwargs)
        self.device_schema = ZigbeeDeviceFieldsSchema()

    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> list[Any]:
        return [self.device_schema.dump(device) for device in value]

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> list[Any]:
        devices = []
        for item in super()._deserialize(value, *args, **kwargs):
            with suppress(ValidationError):
                devices.append(ZigbeeDevice(**self.device_schema.load(item)))
        return devices


class BoilerReportSchema(ExtensibleSchema):
    relay_id = ZigbeeId(required=True)
    running = StrictBoolean(required=True, allow_none=True)
    following = StrictBoolean(required=True)
    since = Instant(allow_none=True)
    room_serials = fields.List(Serial())

    @post_load
    def build_report(self, data: dict[str, Any], **kwargs: Any) -> BoilerReport:
        return BoilerReport(**data)


class InventoryMessageSchema(ExtensibleSchema):
    layout_version = LayoutVersion(required=True)
    zigbee_connected = StrictBoolean(required=True)
    devices = ZigbeeDeviceList(required=True)
    boiler = fields.Nested(BoilerReportSchema, allow_none=True)


class StoredLayoutSchema(LayoutMessageSchema):
    @post_load
    def build_layout(self, data: dict[str, Any], **kwargs: Any) -> LayoutMessage:
        return LayoutMessage(**data)


class StoredInventorySchema(InventoryMessageSchema):
    @post_load
    def build_inventory(self, data: dict[str, Any], **kwargs: Any) -> InventoryMessage:
        return InventoryMessage(**data)


LAYOUT_CODEC = JsonCodec(LayoutMessage, LayoutMessageSchema())
INVENTORY_CODEC = JsonCodec(InventoryMessage, InventoryMessageSchema())
