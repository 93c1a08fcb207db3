"""A heated room: a radiator that lags, the air, and the mass of the walls."""

import math
from dataclasses import dataclass, field

OPEN_WINDOW_TAU_H = 0.5
# How much warmer than the air a valve's own sensor reads on a fully hot radiator.
VALVE_SENSOR_EXCESS_C = 3.0
# Far below the shortest time constant, which keeps Euler's method accurate.
MAX_STEP_SECONDS = 30


@dataclass(frozen=True)
class RoomParameters:
    """Each tau is the time constant, in hours, with which the first named follows the second."""

    name: str = "room"
    radiator_lag_min: float = 15
    heating_rate_c_per_h: float = 4.5
    air_mass_tau_h: float = 1.8
    mass_air_tau_h: float = 11
    air_outdoor_tau_h: float = 20


@dataclass
class RoomModel:
    parameters: RoomParameters = field(default_factory=RoomParameters)
    air_c: float = 19.0
    mass_c: float = 19.0
    outdoor_c: float = 5.0
    # From 0 for a cold radiator to 1 for a fully hot one.
    radiator_output: float = 0.0
    is_window_open: bool = False

    def set_temperature(self, temperature_c: float) -> None:
        self.air_c = self.mass_c = temperature_c

    def read_room_sensor(self) -> float:
        return round(self.air_c, 1)

    def read_valve_sensor(self) -> float:
        return round(self.air_c + VALVE_SENSOR_EXCESS_C * self.radiator_output, 1)

    def advance_time(self, seconds: float, is_heating: bool) -> None:
        step_count = math.ceil(seconds / MAX_STEP_SECONDS)
        for _ in range(step_count):
            self._advance_step(seconds / step_count / 3600, is_heating)

    def _advance_step(self, hours: float, is_heating: bool) -> None:
        room = self.parameters
        outdoor_tau_h = OPEN_WINDOW_TAU_H if self.is_window_open else room.air_outdoor_tau_h
        output_rate = (is_heating - self.radiator_output) / (room.radiator_lag_min / 60)
        air_rate = (
            room.heating_rate_c_per_h * self.radiator_output
            + (self.mass_c - self.air_c) / room.air_mass_tau_h
            + (self.outdoor_c - self.air_c) / outdoor_tau_h
        )
        mass_rate = (self.air_c - self.mass_c) / room.mass_air_tau_h
        self.radiator_output += output_rate * hours
        self.air_c += air_rate * hours
        self.mass_c += mass_rate * hours
