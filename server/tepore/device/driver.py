from dataclasses import dataclass
from typing import Protocol

from tepore.domain.device_health import Battery, SensorFault
from tepore.domain.setpoint_range import SetpointRange
from tepore.schemas.device_messages import DeviceFault


@dataclass(frozen=True)
class DriverReading:
    # From a SensorMonitor, so an implausible sample is None.
    measured_raw_c: float | None
    heating_active: bool | None
    fault: DeviceFault | None = None
    sensor_fault: SensorFault | None = None
    battery: Battery | None = None
    # Whether any of the room's window contacts is open, or None if it has none.
    is_contact_open: bool | None = None
    # Whether a valve has detected an open window by itself.
    is_window_detected: bool = False
    # False while the room calls for heat that cannot arrive, as when the boiler has failed.
    is_heat_available: bool = True
    # True for a valve's own sensor, which falls whenever its radiator cools.
    is_measured_at_radiator: bool = False


class HeatingDriver(Protocol):
    """The hardware beneath a ThermostatRuntime. Setpoints are in corrected degrees."""

    firmware_version: str

    def get_setpoint_range(self, offset_c: float) -> SetpointRange | None:
        """Return None while the hardware has not been identified."""

    def hold_setpoint(self, setpoint_c: float | None, offset_c: float) -> None:
        """Regulate to setpoint_c, or stop heating if it is None. Called on every cycle."""

    def get_reading(self) -> DriverReading: ...
