from typing import Protocol

from tepore.device.driver import DriverReading
from tepore.device.hysteresis import decide_heating
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, SetpointRange
from tepore.domain.temperature import correct_temperature


class RelayHardware(Protocol):
    def read_temperature(self) -> float | None:
        """Return the uncorrected temperature in °C, or None if the sensor has failed."""

    def set_relay(self, is_closed: bool) -> None: ...


class RelayDriver:
    """Drives a room thermostat: one temperature sensor and one relay that calls for heat."""

    def __init__(self, hardware: RelayHardware, firmware_version: str) -> None:
        self.firmware_version = firmware_version
        self._hardware = hardware
        self._is_heating = False

    def get_setpoint_range(self, offset_c: float) -> SetpointRange:
        return FULL_SETPOINT_RANGE

    def hold_setpoint(self, setpoint_c: float | None, offset_c: float) -> None:
        raw_c = self._hardware.read_temperature()
        measured_c = None if raw_c is None else correct_temperature(raw_c, offset_c)
        self._is_heating = decide_heating(measured_c, setpoint_c, self._is_heating)
        self._hardware.set_relay(self._is_heating)

    def get_reading(self) -> DriverReading:
        return DriverReading(self._hardware.read_temperature(), self._is_heating)
