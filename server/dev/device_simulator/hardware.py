import math
import random
from dataclasses import dataclass, field
from enum import StrEnum

from dev.room_model import RoomModel


class SensorFailure(StrEnum):
    DISCONNECTED = "disconnected"
    NOT_A_NUMBER = "notANumber"
    SILENT = "silent"
    STUCK = "stuck"


# A DS18B20 reads -127 when it is disconnected, and 85 until its first conversion.
SAMPLES_BY_FAILURE = {
    SensorFailure.DISCONNECTED: -127.0,
    SensorFailure.NOT_A_NUMBER: math.nan,
    SensorFailure.SILENT: None,
    SensorFailure.STUCK: 85.0,
}


@dataclass
class SimulatedHardware:
    """The sensor and the relay of a wall thermostat in a RoomModel."""

    room: RoomModel = field(default_factory=RoomModel)
    is_relay_closed: bool = False
    sensor_failure: SensorFailure | None = None
    sensor_noise_c: float = 0
    # Replaces the next sample only.
    sensor_glitch_c: float | None = None
    battery_percent: float | None = None
    has_window_contact: bool = False
    random_source: random.Random = field(default_factory=random.Random)

    def read_temperature(self) -> float | None:
        glitch_c, self.sensor_glitch_c = self.sensor_glitch_c, None
        if glitch_c is not None:
            return glitch_c
        if self.sensor_failure:
            return SAMPLES_BY_FAILURE[self.sensor_failure]
        noise_c = self.random_source.uniform(-self.sensor_noise_c, self.sensor_noise_c)
        return round(self.room.air_c + noise_c, 1)

    def read_battery_percent(self) -> float | None:
        return self.battery_percent

    def read_window_contact(self) -> bool | None:
        return self.room.is_window_open if self.has_window_contact else None

    def set_relay(self, is_closed: bool) -> None:
        self.is_relay_closed = is_closed
