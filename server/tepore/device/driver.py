from dataclasses import dataclass
from typing import Protocol

from tepore.domain.setpoint_range import SetpointRange
from tepore.schemas.device_messages import DeviceFault


@dataclass(frozen=True)
class DriverReading:
    measured_raw_c: float | None
    heating_active: bool | None
    fault: DeviceFault | None = None


class HeatingDriver(Protocol):
    """The hardware beneath a ThermostatRuntime. Setpoints are in corrected degrees."""

    firmware_version: str

    def get_setpoint_range(self, offset_c: float) -> SetpointRange | None:
        """Return None while the hardware has not been identified."""

    def hold_setpoint(self, setpoint_c: float | None, offset_c: float) -> None:
        """Regulate to setpoint_c, or stop heating if it is None. Called on every cycle."""

    def get_reading(self) -> DriverReading: ...
