from datetime import datetime

from tepore.device.driver import DriverReading
from tepore.device.zigbee.capabilities import ValveCapabilities
from tepore.device.zigbee.valve import RequestPublisher, Valve
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, SetpointRange
from tepore.schemas.device_messages import DeviceFault

UNREACHABLE_READING = DriverReading(None, None, DeviceFault.UNREACHABLE)


class ValveDriver:
    """The HeatingDriver for a valve, which Zigbee2MQTT may stop listing or reaching."""

    firmware_version = "zigbee-bridge 1.0.0"

    def __init__(self, publish_request: RequestPublisher) -> None:
        self.valve: Valve | None = None
        self._publish_request = publish_request
        self._is_reachable = False
        self._offset_c = 0.0

    def attach_valve(self, capabilities: ValveCapabilities) -> Valve:
        """Return the valve, keeping what is known of it unless its capabilities have changed."""
        if self.valve is None or self.valve.capabilities != capabilities:
            self.valve = Valve(capabilities, self._publish_request)
            self._is_reachable = False
        return self.valve

    def set_reachable(self, is_reachable: bool) -> None:
        if self.valve and is_reachable and not self._is_reachable:
            self.valve.resume_contact()
        self._is_reachable = is_reachable

    def take_turn(self, now: datetime) -> float | None:
        """Return, once, the corrected setpoint of a turn by hand."""
        if self.valve is None or (valve_setpoint_c := self.valve.take_turn(now)) is None:
            return None
        return self.valve.capabilities.add_offset(valve_setpoint_c, self._offset_c)

    def get_setpoint_range(self, offset_c: float) -> SetpointRange:
        if self.valve is None:
            return FULL_SETPOINT_RANGE
        return self.valve.capabilities.get_setpoint_range(offset_c)

    def hold_setpoint(self, setpoint_c: float | None, offset_c: float, now: datetime) -> None:
        self._offset_c = offset_c
        if self.valve and self._is_reachable:
            self.valve.hold_setpoint(setpoint_c, offset_c, now)

    def get_reading(self, now: datetime) -> DriverReading:
        if self.valve and self._is_reachable:
            return self.valve.get_reading(now)
        return UNREACHABLE_READING
