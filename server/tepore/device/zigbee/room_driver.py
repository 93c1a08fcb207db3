from datetime import datetime

from tepore.device.driver import DriverReading
from tepore.device.runtime import OutgoingMessage, ThermostatRuntime
from tepore.device.zigbee.boiler import BoilerStatus
from tepore.device.zigbee.capabilities import intersect_ranges
from tepore.device.zigbee.compensator import Compensator
from tepore.device.zigbee.network import ZigbeeNetwork
from tepore.device.zigbee.room_devices import RoomDevices
from tepore.device.zigbee.valve import Valve
from tepore.domain.setpoint_range import SetpointRange
from tepore.schemas.bridge_messages import RoomLayout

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
        for valve in self._find_devices().valves:
            if valve.listing.id not in previous.valve_ids:
                valve.forget_changes()

    def take_turn(self) -> float | None:
        """Return, once, the room's corrected setpoint after a turn of one of its valves."""
        devices = self._find_devices()
        for valve in devices.valves:
            if (valve_setpoint_c := valve.take_turn(devices.now)) is not None:
                self._compensator.hold_compensation(devices.now)
                return valve.capabilities.add_offset(valve_setpoint_c, self._get_valve_offset())
        return None

    def get_setpoint_range(self, offset_c: float) -> SetpointRange | None:
        valves = self._find_devices().valves
        ranges = [valve.capabilities.get_setpoint_range(offset_c) for valve in valves]
        if not ranges:
            return None
        shared_range = intersect_ranges(ranges)
        return shared_range if shared_range.min_c < shared_range.max_c else ranges[0]

    def hold_setpoint(self, setpoint_c: float | None, offset_c: float) -> None:
        self._setpoint_c, self._offset_c = setpoint_c, offset_c
        devices = self._find_devices()
        if setpoint_c is None or not devices.is_measured_by_sensor() or not devices.valves:
            self._compensator.suspend()
        elif (room_c := devices.read_temperature()) is not None:
            step_c = max(valve.capabilities.valve_range.step_c for valve in devices.valves)
            self._compensator.update_compensation(
                setpoint_c - offset_c, room_c, devices.read_valve_temperature(), step_c, devices.now
            )
        for valve in devices.valves:
            valve.hold_setpoint(setpoint_c, self._get_valve_offset(), devices.now)

    def is_calling_for_heat(self) -> bool:
        if self._setpoint_c is None:
            return False
        devices = self._find_devices()
        shortfall_c = None
        if (measured_c := devices.read_temperature()) is not None:
            shortfall_c = round(self._setpoint_c - self._offset_c - measured_c, 2)
            if shortfall_c <= -MAX_CALL_EXCESS_C:
                return False
        return any(_is_valve_calling(valve, shortfall_c) for valve in devices.reachable_valves)

    def get_reading(self) -> DriverReading:
        devices = self._find_devices()
        valves, boiler = devices.reachable_valves, self.boiler_status
        return DriverReading(
            measured_raw_c=devices.read_temperature(),
            heating_active=self._is_heating(valves),
            fault=devices.get_fault(),
            sensor_fault=devices.get_sensor_fault(),
            battery=devices.get_weakest_battery(),
            is_contact_open=devices.is_contact_open(),
            is_window_detected=any(valve.own_override.is_window_open() for valve in valves),
            is_heat_available=bool(valves) and (boiler is None or boiler.is_following),
            is_measured_at_radiator=not devices.is_measured_by_sensor(),
        )

    def _find_devices(self) -> RoomDevices:
        return RoomDevices(self.layout, self._network)

    def _get_valve_offset(self) -> float:
        return self._offset_c - self._compensator.compensation_c

    def _is_heating(self, valves: list[Valve]) -> bool | None:
        if not valves:
            return None
        if self.boiler_status:
            return bool(self.boiler_status.is_running) and self.is_calling_for_heat()
        states = [is_open for valve in valves if (is_open := valve.is_open()) is not None]
        return any(states) if states else None


def _is_valve_calling(valve: Valve, room_shortfall_c: float | None) -> bool:
    if (is_open := valve.is_open()) is not None:
        return is_open
    # The valve's own reading counts too, or the boiler would run against a valve that it has shut.
    shortfalls = [value for value in (room_shortfall_c, valve.get_shortfall()) if value is not None]
    return min(shortfalls, default=0) >= MIN_CALL_SHORTFALL_C


def run_room_cycle(
    runtime: ThermostatRuntime, driver: RoomDriver, now: datetime
) -> list[OutgoingMessage]:
    setpoint_c = driver.take_turn()
    turn_messages = [] if setpoint_c is None else runtime.turn_dial(setpoint_c, now, is_valve=True)
    return turn_messages + runtime.run_cycle(now)
