"""The bridge's report of its devices and its boiler."""

from dataclasses import replace
from datetime import datetime

from tepore.device.zigbee.device import Device
from tepore.device.zigbee.heating_system import HeatingSystem
from tepore.device.zigbee.relay import Relay
from tepore.device.zigbee.sensors import TemperatureSensor, WindowContact
from tepore.device.zigbee.valve import Valve
from tepore.schemas.bridge_messages import (
    INVENTORY_CODEC,
    MAX_INVENTORY_BYTES,
    MAX_INVENTORY_DEVICES,
    InventoryMessage,
    ZigbeeDevice,
    ZigbeeDeviceKind,
)

INVENTORY_INTERVAL_SECONDS = 60
KINDS_BY_TYPE: dict[type[Device], ZigbeeDeviceKind] = {
    Valve: ZigbeeDeviceKind.VALVE,
    TemperatureSensor: ZigbeeDeviceKind.SENSOR,
    WindowContact: ZigbeeDeviceKind.CONTACT,
    Relay: ZigbeeDeviceKind.RELAY,
}
# Heating needs the first two, and works without the others.
KIND_ORDER = (
    ZigbeeDeviceKind.VALVE,
    ZigbeeDeviceKind.RELAY,
    ZigbeeDeviceKind.SENSOR,
    ZigbeeDeviceKind.CONTACT,
)


class InventoryReporter:
    def __init__(self, system: HeatingSystem) -> None:
        self._system = system
        self._last_report: tuple[InventoryMessage, float] | None = None
        self._boiler_started_at: datetime | None = None

    def request_report(self) -> None:
        self._last_report = None

    def take_due_report(self, system_time: datetime) -> InventoryMessage | None:
        """Return the inventory if it has changed or INVENTORY_INTERVAL_SECONDS have passed."""
        now = self._system.network.get_monotonic_time()
        inventory = self._build_inventory(system_time, now)
        if self._last_report:
            last_inventory, reported_at = self._last_report
            if inventory == last_inventory and now - reported_at < INVENTORY_INTERVAL_SECONDS:
                return None
        self._last_report = (inventory, now)
        return inventory

    def _build_inventory(self, system_time: datetime, now: float) -> InventoryMessage:
        system, boiler = self._system, self._system.boiler_report
        is_running = boiler is not None and boiler.running
        self._boiler_started_at = (self._boiler_started_at or system_time) if is_running else None
        used_ids = {system.layout.boiler_relay_id}
        for room in system.layout.rooms:
            used_ids |= {*room.valve_ids, room.sensor_id, *room.contact_ids}
        devices = [_describe_device(device, now) for device in system.network.devices.values()]
        # What does not fit is left off the end.
        devices.sort(key=lambda device: (device.id not in used_ids, KIND_ORDER.index(device.kind)))
        return InventoryMessage(
            layout_version=system.layout.layout_version,
            zigbee_connected=system.network.is_online(),
            devices=devices[:MAX_INVENTORY_DEVICES],
            boiler=replace(boiler, since=self._boiler_started_at) if boiler else None,
        )


def encode_inventory(inventory: InventoryMessage) -> bytes:
    while len(payload := INVENTORY_CODEC.encode_message(inventory)) > MAX_INVENTORY_BYTES:
        inventory = replace(inventory, devices=inventory.devices[:-10])
    return payload


def _describe_device(device: Device, now: float) -> ZigbeeDevice:
    battery = device.get_battery()
    description = ZigbeeDevice(
        id=device.listing.id,
        kind=KINDS_BY_TYPE[type(device)],
        name=device.listing.display_name,
        product_name=device.listing.product_name,
        reachable=device.is_reachable(now),
        battery_percent=battery.level_percent if battery else None,
        battery_low=battery is not None and battery.is_low,
        has_child_lock=isinstance(device, Valve) and device.capabilities.child_lock is not None,
        child_locked=device.is_child_locked if isinstance(device, Valve) else None,
    )
    if not description.reachable:
        return description
    return replace(
        description,
        temperature_c=device.thermometer.get_reading()
        if isinstance(device, Valve | TemperatureSensor)
        else None,
        window_open=device.is_open if isinstance(device, WindowContact) else None,
        switched_on=device.is_on if isinstance(device, Relay) else None,
    )
