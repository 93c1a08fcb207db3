"""Connecting a bridge to a home with a one-time code, and removing it."""

import hashlib
import secrets
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from functools import partial

from flask import current_app
from sqlalchemy import select, update

from tepore.clock import get_current_time
from tepore.domain.pairing_code import generate_pairing_code, parse_pairing_code
from tepore.errors import ErrorCode, RequestError
from tepore.extensions import db
from tepore.models import Bridge, BridgeCode, Device, Home, Thermostat
from tepore.schemas.bridge_connection import BridgeCredentials, ProvisionedValve
from tepore.schemas.bridge_messages import LayoutMessage, RoomLayout
from tepore.services.bridges.layouts import (
    detach_bridge,
    lock_bridges,
    lock_home_bridge,
    store_layout,
)
from tepore.services.devices.broker_credentials import (
    generate_broker_password,
    hash_broker_password,
    is_broker_password_valid,
)
from tepore.services.live_events import emit_home_changed
from tepore.services.locks import lock_home
from tepore.services.thermostats.pairing import unpair_devices
from tepore.services.transaction import commit, run_after_commit

CODE_LIFETIME = timedelta(minutes=10)


@dataclass(frozen=True)
class IssuedCode:
    code: str
    server_url: str
    as_of: datetime
    expires_at: datetime


def issue_code(home: Home, server_url: str) -> IssuedCode:
    """Replace the code of a locked home."""
    code, now = generate_pairing_code(), get_current_time()
    expires_at = now + CODE_LIFETIME
    db.session.merge(
        BridgeCode(
            home_id=home.id,
            code_hash=_hash_code(code),
            owner_id=home.owner_id,
            expires_at=expires_at,
            is_used=False,
        )
    )
    commit()
    return IssuedCode(code, server_url, now, expires_at)


def connect_bridge(
    typed_code: str, valves: Sequence[ProvisionedValve], broker_url: str
) -> BridgeCredentials:
    """Give the code's home a bridge, or give the one that it has a new password."""
    home = _redeem_code(typed_code)
    bridge = lock_home_bridge(home.id) or Bridge(
        serial=f"TB-{secrets.token_hex(6).upper()}", home_id=home.id, layout=LayoutMessage()
    )
    rooms = [*bridge.layout.rooms, *_list_adopted_rooms(home, bridge.layout, valves)]
    room_serials = [room.serial for room in rooms]
    password = _replace_password(bridge, room_serials)
    bridge.connected_at = get_current_time()
    bridge.last_seen = None
    db.session.add(bridge)
    store_layout(bridge, replace(bridge.layout, rooms=rooms))
    run_after_commit(partial(emit_home_changed, home.id))
    credentials = BridgeCredentials(
        serial=bridge.serial,
        password=password,
        broker_url=broker_url,
        topic_prefix=current_app.config["MQTT_TOPIC_PREFIX"],
        home_name=home.name,
        room_serials=room_serials,
    )
    commit()
    return credentials


def remove_bridge(home: Home) -> None:
    """Remove the bridge of a locked home with its rooms. With none, change nothing."""
    if bridge := lock_home_bridge(home.id):
        unpair_devices(home, [room.serial for room in bridge.layout.rooms])
        detach_bridge(home.id)
    commit()


def revoke_bridge(serial: str) -> bool:
    """End a bridge's broker access until it is connected again. Return whether it exists."""
    bridges = lock_bridges(Bridge.serial == serial)
    for bridge in bridges:
        # Nobody learns the new password.
        _replace_password(bridge, [room.serial for room in bridge.layout.rooms])
    commit()
    return bool(bridges)


def _replace_password(bridge: Bridge, room_serials: Sequence[str]) -> str:
    password = generate_broker_password()
    bridge.broker_password_hash = hash_broker_password(password)
    db.session.execute(
        update(Device)
        .where(Device.serial.in_(room_serials))
        .values(broker_password_hash=bridge.broker_password_hash)
    )
    return password


def _hash_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()


def _redeem_code(typed_code: str) -> Home:
    """Mark the code as used, and return its home, locked."""
    try:
        code_hash = _hash_code(parse_pairing_code(typed_code))
    except ValueError as error:
        raise RequestError(ErrorCode.BRIDGE_CODE_UNKNOWN, f"Invalid code. {error}") from error
    home_id = db.session.scalar(select(BridgeCode.home_id).filter_by(code_hash=code_hash))
    home = lock_home(home_id) if home_id else None
    # Read after the lock, which the code's previous use or replacement may have held.
    code = db.session.scalar(select(BridgeCode).filter_by(code_hash=code_hash))
    if home is None or code is None or code.owner_id != home.owner_id:
        raise RequestError(ErrorCode.BRIDGE_CODE_UNKNOWN, "No home has this code.")
    if code.is_used:
        raise RequestError(ErrorCode.BRIDGE_CODE_USED, "This code has been used.")
    if get_current_time() >= code.expires_at:
        raise RequestError(ErrorCode.BRIDGE_CODE_EXPIRED, "This code has expired.")
    code.is_used = True
    return home


def _list_adopted_rooms(
    home: Home, layout: LayoutMessage, valves: Sequence[ProvisionedValve]
) -> list[RoomLayout]:
    """Make a room of each valve that has its password, is paired in `home` and is in no room."""
    paired_devices = db.session.execute(
        select(Device.serial, Device.broker_password_hash)
        .join(Thermostat, Thermostat.device_id == Device.id)
        .where(Thermostat.home_id == home.id)
    )
    hashes_by_serial = dict(paired_devices.all())
    used_serials = {room.serial for room in layout.rooms}
    used_valve_ids = {valve_id for room in layout.rooms for valve_id in room.valve_ids}
    rooms = []
    for valve in valves:
        is_unused = valve.serial not in used_serials and valve.valve_id not in used_valve_ids
        password_hash = hashes_by_serial.get(valve.serial)
        if is_unused and is_broker_password_valid(valve.password, password_hash):
            rooms.append(RoomLayout(valve.serial, [valve.valve_id]))
            used_serials.add(valve.serial)
            used_valve_ids.add(valve.valve_id)
    return rooms
