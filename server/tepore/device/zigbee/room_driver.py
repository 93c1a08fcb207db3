import statistics
from dataclasses import replace
from datetime import datetime

from tepore.device.driver import DriverReading
from tepore.device.runtime import OutgoingMessage, ThermostatRuntime
from tepore.device.zigbee.boiler import BoilerStatus
from tepore.device.zigbee.capabilities import intersect_ranges
from tepore.device.zigbee.compensator import Compensator
from tepore.device.zigbee.network import ZigbeeNetwork
from tepore.device.zigbee.sensors import TemperatureSensor, WindowContact
from tepore.device.zigbee.valve import Valve
from tepore.domain.device_health import Battery, SensorFault
from tepore.domain.setpoint_range import SetpointRange
from tepore.schemas.bridge_messages import RoomLayout
from tepore.schemas.device_messages import DeviceFault

# A valve that reports no running state and no position is open if its room is this short.
MIN_CALL_SHORTFALL_C = 0.3
# In a room this far above its setpoint, a valve that still reports heating is late or stuck.
MAX_CALL_EXCESS_C = 2.0


class RoomDriver:
    """The HeatingDriver for a room, whose devices Zigbee2MQTT may stop listing or reaching."""

    firmware_version = "zigbee-bridge 1.1.0"

    def __init__(self, serial: str, network: ZigbeeNetwork) -> None:
        self.layout = RoomLayout(serial, valve_ids=())
        self.boiler_status: BoilerStatus | None = None
        """None in a home whose boiler the bridge does not switch."""
        self._network = network
        self._compensator = Compensator()
        self._setpoint_c: float | None = None
        self._offset_c = 0.0

    def assign_devices(self, layout: RoomLayout) -> None:
        previous, self.layout = self.layout, layout
        if layout.sensor_id != previous.sensor_id:
            self._compensator = Compensator()
        for valve in self._list_valves():
            if valve.listing.id not in previous.valve_ids:
                valve.forget_changes()

    def take_turn(self) -> float | None:
        """Return, once, the room's corrected setpoint after a turn of one of its valves."""
        now = self._network.get_monotonic_time()
        for valve in self._list_valves():
            if (valve_setpoint_c := valve.take_turn(now)) is not None:
                self._compensator.hold_compensation(now)
                return valve.capabilities.add_offset(valve_setpoint_c, self._get_valve_offset())
        return None

    def get_setpoint_range(self, offset_c: float) -> SetpointRange | None:
        ranges = [valve.capabilities.get_setpoint_range(offset_c) for valve in self._list_valves()]
        if not ranges:
            return None
        shared_range = intersect_ranges(ranges)
        return shared_range if shared_range.min_c < shared_range.max_c else ranges[0]

    def hold_setpoint(self, setpoint_c: float | None, offset_c: float) -> None:
        now = self._network.get_monotonic_time()
        self._setpoint_c, self._offset_c = setpoint_c, offset_c
        valves = self._list_valves()
        sensor_c = self._read_room_sensor(now)
        if setpoint_c is None or sensor_c is None or not valves:
            self._compensator.suspend()
        else:
            step_c = max(valve.capabilities.valve_range.step_c for valve in valves)
            self._compensator.update_compensation(
                setpoint_c - offset_c, sensor_c, self._read_valves(now), step_c, now
            )
        for valve in valves:
            valve.hold_setpoint(setpoint_c, self._get_valve_offset(), now)

    def is_calling_for_heat(self) -> bool:
        if self._setpoint_c is None:
            return False
        now = self._network.get_monotonic_time()
        measured_c = self._measure_temperature(now)
        shortfall_c = (
            0.0 if measured_c is None else round(self._setpoint_c - self._offset_c - measured_c, 2)
        )
        return shortfall_c > -MAX_CALL_EXCESS_C and any(
            _is_valve_calling(valve, shortfall_c) for valve in self._list_reachable_valves(now)
        )

    def get_reading(self) -> DriverReading:
        now = self._network.get_monotonic_time()
        valves = self._list_reachable_valves(now)
        boiler = self.boiler_status
        return DriverReading(
            measured_raw_c=self._measure_temperature(now),
            heating_active=self._is_heating(valves),
            fault=self._get_fault(valves, now),
            sensor_fault=self._get_sensor_fault(valves, now),
            battery=self._get_weakest_battery(),
            is_contact_open=self._is_contact_open(now),
            is_window_detected=any(valve.own_override.is_window_open() for valve in valves),
            is_heat_available=bool(valves) and (boiler is None or boiler.is_following),
            is_measured_at_radiator=self._read_room_sensor(now) is None,
        )

    def _list_valves(self) -> list[Valve]:
        valves = (self._network.find_device(valve_id, Valve) for valve_id in self.layout.valve_ids)
        return [valve for valve in valves if valve]

    def _list_reachable_valves(self, now: float) -> list[Valve]:
        return [valve for valve in self._list_valves() if valve.is_reachable(now)]

    def _get_valve_offset(self) -> float:
        return self._offset_c - self._compensator.compensation_c

    def _find_reachable_sensor(self, now: float) -> TemperatureSensor | None:
        sensor = self._network.find_device(self.layout.sensor_id, TemperatureSensor)
        return sensor if sensor and sensor.is_reachable(now) else None

    def _read_room_sensor(self, now: float) -> float | None:
        sensor = self._find_reachable_sensor(now)
        return sensor.thermometer.get_reading() if sensor else None

    def _measure_temperature(self, now: float) -> float | None:
        sensor_c = self._read_room_sensor(now)
        return self._read_valves(now) if sensor_c is None else sensor_c

    def _read_valves(self, now: float) -> float | None:
        readings = (valve.thermometer.get_reading() for valve in self._list_reachable_valves(now))
        valid_readings = [reading_c for reading_c in readings if reading_c is not None]
        return round(statistics.fmean(valid_readings), 1) if valid_readings else None

    def _is_heating(self, valves: list[Valve]) -> bool | None:
        if not valves:
            return None
        if self.boiler_status:
            return bool(self.boiler_status.is_running) and self.is_calling_for_heat()
        states = [is_open for valve in valves if (is_open := valve.is_open()) is not None]
        return any(states) if states else None

    def _get_fault(self, valves: list[Valve], now: float) -> DeviceFault | None:
        if len(valves) < len(self.layout.valve_ids):
            return DeviceFault.UNREACHABLE
        return (
            None if all(valve.is_following(now) for valve in valves) else DeviceFault.NOT_FOLLOWING
        )

    def _get_sensor_fault(self, valves: list[Valve], now: float) -> SensorFault | None:
        sensor = self._find_reachable_sensor(now)
        if not valves or (sensor and sensor.thermometer.get_fault(now) is None):
            return None
        if all(valve.thermometer.get_fault(now) for valve in valves):
            return SensorFault.NO_READING
        return SensorFault.ROOM_SENSOR_SILENT if self.layout.sensor_id else None

    def _get_weakest_battery(self) -> Battery | None:
        layout = self.layout
        device_ids = [*layout.valve_ids, *filter(None, [layout.sensor_id]), *layout.contact_ids]
        devices = filter(None, map(self._network.devices.get, device_ids))
        batteries = [battery for device in devices if (battery := device.get_battery())]
        if not batteries:
            return None
        weakest = min(batteries, key=_rank_battery)
        return weakest if len(device_ids) > 1 else replace(weakest, device_name=None)

    def _is_contact_open(self, now: float) -> bool | None:
        contacts = [
            self._network.find_device(contact_id, WindowContact)
            for contact_id in self.layout.contact_ids
        ]
        if not contacts:
            return None
        return any(
            contact and contact.is_open and contact.is_reachable(now) for contact in contacts
        )


def _is_valve_calling(valve: Valve, room_shortfall_c: float) -> bool:
    if (is_open := valve.is_open()) is not None:
        return is_open
    # The boiler would run against a valve that its own sensor has shut.
    shortfalls = (room_shortfall_c, valve.get_shortfall())
    return all(value is None or value >= MIN_CALL_SHORTFALL_C for value in shortfalls)


def _rank_battery(battery: Battery) -> tuple[bool, int]:
    return not battery.is_low, 100 if battery.level_percent is None else battery.level_percent


def run_room_cycle(
    runtime: ThermostatRuntime, driver: RoomDriver, now: datetime
) -> list[OutgoingMessage]:
    setpoint_c = driver.take_turn()
    turn_messages = [] if setpoint_c is None else runtime.turn_dial(setpoint_c, now, is_valve=True)
    return turn_messages + runtime.run_cycle(now)
