from collections.abc import Callable

from tepore.device.driver import DriverReading
from tepore.device.zigbee.capabilities import ValveCapabilities
from tepore.device.zigbee.valve import RequestPublisher, Valve
from tepore.domain.setpoint_range import SetpointRange
from tepore.schemas.device_messages import DeviceFault

UNREACHABLE_READING = DriverReading(None, None, DeviceFault.UNREACHABLE)


class ValveDriver:
    """The HeatingDriver for a valve, which Zigbee2MQTT may stop listing or reaching."""

    firmware_version = "zigbee-bridge 1.0.0"

    def __init__(
        self, publish_request: RequestPublisher, get_monotonic_time: Callable[[], float]
    ) -> None:
        self._valve: Valve | None = None
        self._publish_request = publish_request
        self._get_monotonic_time = get_monotonic_time
        self._is_reachable = False
        self._offset_c = 0.0

    def attach_valve(self, capabilities: ValveCapabilities) -> Valve:
        """Return the valve, keeping what is known of it unless its capabilities have changed."""
        if self._valve is None or self._valve.capabilities != capabilities:
            self._valve = Valve(capabilities, self._publish_request)
            self._is_reachable = False
        return self._valve

    def set_reachable(self, is_reachable: bool) -> None:
        if self._valve and is_reachable and not self._is_reachable:
            self._valve.resume_contact()
        self._is_reachable = is_reachable

    def take_turn(self) -> float | None:
        """Return, once, the corrected setpoint of a turn by hand."""
        if self._valve is None:
            return None
        valve_setpoint_c = self._valve.take_turn(self._get_monotonic_time())
        if valve_setpoint_c is None:
            return None
        return self._valve.capabilities.add_offset(valve_setpoint_c, self._offset_c)

    def get_setpoint_range(self, offset_c: float) -> SetpointRange | None:
        return self._valve.capabilities.get_setpoint_range(offset_c) if self._valve else None

    def hold_setpoint(self, setpoint_c: float | None, offset_c: float) -> None:
        self._offset_c = offset_c
        if self._valve and self._is_reachable:
            self._valve.hold_setpoint(setpoint_c, offset_c, self._get_monotonic_time())

    def get_reading(self) -> DriverReading:
        if self._valve and self._is_reachable:
            return self._valve.get_reading(self._get_monotonic_time())
        return UNREACHABLE_READING
