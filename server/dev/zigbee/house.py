"""Rooms whose radiators warm only while their valves are open and the boiler runs."""

from dataclasses import dataclass, field
from typing import Any

from dev.room_model import RoomModel
from dev.zigbee.devices import SimulatedDevice, SimulatedRelay, SimulatedValve
from dev.zigbee.zigbee2mqtt import SimulatedZigbee2Mqtt
from tepore.schemas.bridge_messages import RoomLayout

# Like real devices, these report a temperature once it has moved this far, and else once an hour.
REPORTABLE_CHANGE_C = {"temperature": 0.1, "local_temperature": 0.3}
MAX_REPORT_INTERVAL_SECONDS = 3600


@dataclass
class SimulatedRoom:
    name: str
    model: RoomModel
    valves: list[SimulatedValve]
    sensor: SimulatedDevice | None = None
    contact: SimulatedDevice | None = None

    def list_devices(self) -> list[SimulatedDevice]:
        return [*self.valves, *filter(None, [self.sensor, self.contact])]

    def build_layout(self, serial: str) -> RoomLayout:
        return RoomLayout(
            serial,
            [valve.ieee_address for valve in self.valves],
            self.sensor.ieee_address if self.sensor else None,
            [self.contact.ieee_address] if self.contact else [],
        )


@dataclass
class SimulatedHouse:
    rooms: list[SimulatedRoom]
    relay: SimulatedRelay
    _silent_seconds: dict[str, float] = field(default_factory=dict, init=False)

    def list_devices(self) -> list[SimulatedDevice]:
        return [*(device for room in self.rooms for device in room.list_devices()), self.relay]

    def advance_time(self, seconds: float, zigbee: SimulatedZigbee2Mqtt) -> None:
        was_on = self.relay.is_on
        self.relay.advance_time(seconds)
        if self.relay.is_on != was_on:
            zigbee.report_state(self.relay)
        for room in self.rooms:
            is_open = any(valve.is_open for valve in room.valves)
            room.model.advance_time(seconds, is_heating=is_open and self.relay.is_on)
            for device, measurements in _measure_room(room):
                silent_seconds = self._silent_seconds.get(device.ieee_address, 0) + seconds
                if silent_seconds >= MAX_REPORT_INTERVAL_SECONDS or _has_changed(
                    device, measurements
                ):
                    zigbee.report_state(device, **measurements)
                    silent_seconds = 0
                self._silent_seconds[device.ieee_address] = silent_seconds


def _measure_room(room: SimulatedRoom) -> list[tuple[SimulatedDevice, dict[str, Any]]]:
    measurements: list[tuple[SimulatedDevice, dict[str, Any]]] = []
    valve_c = room.model.read_valve_sensor()
    for valve in room.valves:
        valve.regulate(valve_c)
        values: dict[str, Any] = {"local_temperature": valve_c}
        if "running_state" in valve.state:
            values["running_state"] = "heat" if valve.is_open else "idle"
        measurements.append((valve, values))
    if room.sensor:
        measurements.append((room.sensor, {"temperature": room.model.read_room_sensor()}))
    if room.contact:
        measurements.append((room.contact, {"contact": not room.model.is_window_open}))
    return measurements


def _has_changed(device: SimulatedDevice, measurements: dict[str, Any]) -> bool:
    return any(
        round(abs(value - device.state[name]), 2) >= REPORTABLE_CHANGE_C[name]
        if name in REPORTABLE_CHANGE_C
        else value != device.state[name]
        for name, value in measurements.items()
    )
