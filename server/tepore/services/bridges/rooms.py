"""The owner's edits of a bridge's layout. A function that takes a home expects it locked."""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from uuid import UUID

from marshmallow import ValidationError

from tepore.clock import get_current_time
from tepore.domain.program import Program
from tepore.errors import ErrorCode, RequestError
from tepore.extensions import db
from tepore.models import Bridge, Home, Thermostat
from tepore.schemas.bridge_messages import ChildLock, RoomLayout, ZigbeeDeviceKind
from tepore.schemas.bridges import RoomDevices
from tepore.services.bridges.layouts import lock_online_bridge, store_layout
from tepore.services.devices.provisioning import add_device
from tepore.services.devices.telemetry import store_empty_report
from tepore.services.thermostats.pairing import add_thermostat
from tepore.services.transaction import commit


def create_room(
    home: Home, thermostat_id: UUID, name: str, devices: RoomDevices, program: Program
) -> None:
    """Make a thermostat of `devices`. Repeating the request changes nothing."""
    existing_thermostat = db.session.get(Thermostat, thermostat_id)
    if existing_thermostat and existing_thermostat.home_id == home.id:
        return
    bridge = lock_online_bridge(home.id)
    _validate_devices(bridge, devices, bridge.layout.rooms, current_room=None)
    device = add_device()
    device.broker_password_hash = bridge.broker_password_hash
    store_empty_report(device, get_current_time())
    add_thermostat(thermostat_id, home, device, name, {"program": program})
    room = RoomLayout(device.serial, **vars(devices))
    store_layout(bridge, replace(bridge.layout, rooms=[*bridge.layout.rooms, room]))
    commit()


def update_room(thermostat: Thermostat, devices: RoomDevices) -> None:
    """Replace a room's devices. Its thermostat stays, with the program and the history."""
    bridge = lock_online_bridge(thermostat.home_id)
    serial = thermostat.device.serial
    current_room = next((room for room in bridge.layout.rooms if room.serial == serial), None)
    if current_room is None:
        raise RequestError(ErrorCode.NOT_FOUND, f"Thermostat {thermostat.id} is not bridged.")
    other_rooms = [room for room in bridge.layout.rooms if room.serial != serial]
    _validate_devices(bridge, devices, other_rooms, current_room)
    if devices.contact_ids and not current_room.contact_ids:
        # The room's first report of the contact turns its window pause on.
        thermostat.has_had_window_contact = False
    room = RoomLayout(serial, **vars(devices))
    store_layout(bridge, replace(bridge.layout, rooms=[*other_rooms, room]))
    commit()


def choose_boiler_relay(home: Home, relay_id: str | None) -> None:
    bridge = lock_online_bridge(home.id)
    if relay_id is not None:
        _validate_ids("relayId", [relay_id], _list_ids(bridge, ZigbeeDeviceKind.RELAY))
    store_layout(bridge, replace(bridge.layout, boiler_relay_id=relay_id))
    commit()


def set_child_lock(home: Home, lock: ChildLock) -> None:
    bridge = lock_online_bridge(home.id)
    lockable_ids = {device.id for device in bridge.inventory.devices if device.has_child_lock}
    if lock.valve_id not in lockable_ids & _list_valve_ids(bridge.layout.rooms):
        raise ValidationError("Must be a room's valve that has a child lock.", "valveId")
    other_locks = [each for each in bridge.layout.child_locks if each.valve_id != lock.valve_id]
    store_layout(bridge, replace(bridge.layout, child_locks=[*other_locks, lock]))
    commit()


def _validate_devices(
    bridge: Bridge,
    devices: RoomDevices,
    other_rooms: Sequence[RoomLayout],
    current_room: RoomLayout | None,
) -> None:
    """Accept the devices that the bridge lists, and those that the room already has."""
    valve_ids = _list_ids(bridge, ZigbeeDeviceKind.VALVE)
    sensor_ids = _list_ids(bridge, ZigbeeDeviceKind.SENSOR)
    contact_ids = _list_ids(bridge, ZigbeeDeviceKind.CONTACT)
    if current_room:
        valve_ids.update(current_room.valve_ids)
        sensor_ids.update(filter(None, [current_room.sensor_id]))
        contact_ids.update(current_room.contact_ids)
    _validate_ids("valveIds", devices.valve_ids, valve_ids)
    _validate_ids("sensorId", filter(None, [devices.sensor_id]), sensor_ids)
    _validate_ids("contactIds", devices.contact_ids, contact_ids)
    # Two rooms can share a sensor or a window, but would overwrite each other on a valve.
    if used_ids := _list_valve_ids(other_rooms) & set(devices.valve_ids):
        raise RequestError(ErrorCode.VALVE_IN_USE, f"Valve {min(used_ids)} is in another room.")


def _validate_ids(field: str, ids: Iterable[str], allowed_ids: set[str]) -> None:
    if unknown_ids := set(ids) - allowed_ids:
        raise ValidationError(f"The bridge lists no such device: {min(unknown_ids)}.", field)


def _list_ids(bridge: Bridge, kind: ZigbeeDeviceKind) -> set[str]:
    return {device.id for device in bridge.inventory.devices if device.kind == kind}


def _list_valve_ids(rooms: Sequence[RoomLayout]) -> set[str]:
    return {valve_id for room in rooms for valve_id in room.valve_ids}
