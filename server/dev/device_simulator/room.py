import math
from dataclasses import dataclass
from datetime import timedelta

# A room at 20 °C, with 5 °C outdoors, loses 0.75 °C an hour, or gains 1.5 °C while heated.
THERMAL_TIME_CONSTANT = timedelta(hours=20)
HEATER_TEMPERATURE_RISE_C = 45.0


@dataclass
class Room:
    """A first-order thermal model, which is also the hardware of a RelayDriver."""

    temperature_c: float = 19.0
    outdoor_c: float = 5.0
    is_relay_closed: bool = False

    def read_temperature(self) -> float:
        return round(self.temperature_c, 1)

    def set_relay(self, is_closed: bool) -> None:
        self.is_relay_closed = is_closed

    def advance_time(self, elapsed: timedelta, heating_active: bool) -> None:
        steady_state_c = self.outdoor_c + (HEATER_TEMPERATURE_RISE_C if heating_active else 0)
        remaining_fraction = math.exp(-elapsed / THERMAL_TIME_CONSTANT)
        self.temperature_c = (
            steady_state_c + (self.temperature_c - steady_state_c) * remaining_fraction
        )
