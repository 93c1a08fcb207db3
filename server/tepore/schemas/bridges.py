"""The API's view of a Zigbee bridge."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from marshmallow import ValidationError, fields, post_load

from tepore.domain.program import DEFAULT_PROGRAM
from tepore.limits import MAX_CONTACTS_PER_ROOM, MAX_VALVES_PER_ROOM
from tepore.schemas.base import BaseSchema, ExtensibleSchema
from tepore.schemas.bridge_messages import ChildLock, ZigbeeDeviceFieldsSchema, ZigbeeId
from tepore.schemas.fields import BoundedList, CachedNested, Instant, StrictBoolean
from tepore.schemas.program import ProgramSchema
from tepore.schemas.text_fields import Name


@dataclass(frozen=True)
class RoomDevices:
    valve_ids: Sequence[str]
    sensor_id: str | None
    contact_ids: Sequence[str]


class BoilerSchema(ExtensibleSchema):
    """As last reported. `running` is null while the relay's state is unknown."""

    relay_id = fields.String(required=True)
    running = fields.Boolean(required=True, allow_none=True)
    following = fields.Boolean(required=True)
    since = Instant(required=True, allow_none=True)
    room_serials = fields.List(fields.String(), required=True)


class BridgeSummarySchema(ExtensibleSchema):
    online = fields.Boolean(required=True)
    boiler = fields.Nested(BoilerSchema, required=True, allow_none=True, attribute="row.boiler")


class BridgedRoomSchema(ExtensibleSchema):
    """The devices of the home's thermostat that has this `serial`."""

    serial = fields.String(required=True)
    valve_ids = fields.List(fields.String(), required=True)
    sensor_id = fields.String(required=True, allow_none=True)
    contact_ids = fields.List(fields.String(), required=True)


class ChosenChildLockSchema(ExtensibleSchema):
    valve_id = fields.String(required=True)
    locked = fields.Boolean(required=True)


class ZigbeeDeviceSchema(ZigbeeDeviceFieldsSchema):
    pass


class BridgeSchema(BridgeSummarySchema):
    """`rooms`, `boilerRelayId` and `childLocks` are in force once `layoutConfirmed` is true."""

    connected_at = Instant(required=True, attribute="row.connected_at")
    last_seen = Instant(required=True, allow_none=True, attribute="row.last_seen")
    zigbee_connected = fields.Boolean(required=True, attribute="row.inventory.zigbee_connected")
    devices = fields.List(
        CachedNested(ZigbeeDeviceSchema), required=True, attribute="row.inventory.devices"
    )
    layout_confirmed = fields.Boolean(required=True, attribute="row.is_layout_confirmed")
    rooms = fields.List(
        fields.Nested(BridgedRoomSchema), required=True, attribute="row.layout.rooms"
    )
    boiler_relay_id = fields.String(
        required=True, allow_none=True, attribute="row.layout.boiler_relay_id"
    )
    child_locks = fields.List(
        fields.Nested(ChosenChildLockSchema), required=True, attribute="row.layout.child_locks"
    )


class HomeBridgeSchema(ExtensibleSchema):
    home_id = fields.UUID(required=True)
    as_of = Instant(required=True)
    bridge = fields.Nested(BridgeSchema, required=True, allow_none=True)


class BridgeCodeSchema(ExtensibleSchema):
    code = fields.String(required=True)
    server_url = fields.String(required=True)
    as_of = Instant(required=True)
    expires_at = Instant(required=True)


def _validate_unique(ids: Sequence[str]) -> None:
    if len(set(ids)) != len(ids):
        raise ValidationError("Must not name a device twice.")


def _validate_valve_ids(ids: Sequence[str]) -> None:
    if not ids:
        raise ValidationError("Must name at least one valve.")
    _validate_unique(ids)


class RoomDevicesRequestSchema(BaseSchema):
    valve_ids = BoundedList(
        ZigbeeId(), MAX_VALVES_PER_ROOM, required=True, validate=_validate_valve_ids
    )
    sensor_id = ZigbeeId(required=True, allow_none=True)
    contact_ids = BoundedList(
        ZigbeeId(), MAX_CONTACTS_PER_ROOM, required=True, validate=_validate_unique
    )

    @post_load
    def build_devices(self, data: dict[str, Any], **kwargs: Any) -> RoomDevices:
        return RoomDevices(**data)


class CreateRoomRequestSchema(BaseSchema):
    """The client chooses the thermostat's `id`, so that a repeated request makes one room."""

    id = fields.UUID(required=True)
    name = Name(required=True)
    devices = fields.Nested(RoomDevicesRequestSchema, required=True)
    program = fields.Nested(ProgramSchema, load_default=lambda: DEFAULT_PROGRAM)


class BoilerRelayRequestSchema(BaseSchema):
    relay_id = ZigbeeId(required=True, allow_none=True)


class ChildLockRequestSchema(BaseSchema):
    valve_id = ZigbeeId(required=True)
    locked = StrictBoolean(required=True)

    @post_load
    def build_child_lock(self, data: dict[str, Any], **kwargs: Any) -> ChildLock:
        return ChildLock(**data)
