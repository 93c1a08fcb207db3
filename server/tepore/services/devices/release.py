"""Frees a device for a new owner."""

from sqlalchemy import select

from tepore.domain.pairing_code import generate_pairing_code
from tepore.extensions import db
from tepore.models import Device, Thermostat
from tepore.services.bridges.layouts import lock_home_bridge
from tepore.services.locks import lock_home
from tepore.services.thermostats.pairing import unpair_devices
from tepore.services.transaction import commit


def release_device(device: Device) -> None:
    """Unpair `device` and replace its pairing code. Raise ValueError for a bridged room."""
    # Committed first, so that the old code cannot claim the device again after the unpairing.
    device.pairing_code = generate_pairing_code()
    commit()
    home_id = db.session.scalar(select(Thermostat.home_id).filter_by(device_id=device.id))
    home = lock_home(home_id) if home_id else None
    if home is None:
        return
    bridge = lock_home_bridge(home.id)
    if bridge and any(room.serial == device.serial for room in bridge.layout.rooms):
        raise ValueError(f"{device.serial} is a room of a Zigbee bridge. Its owner removes it.")
    unpair_devices(home, [device.serial])
    commit()
