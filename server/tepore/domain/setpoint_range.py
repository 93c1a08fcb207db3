import math
from dataclasses import dataclass
from functools import lru_cache


# One thermostat status rounds the same few setpoints about 40 times.
@lru_cache(maxsize=256, typed=True)
def round_to_step(value: float, step: float) -> float:
    """Round to the nearest multiple of step, with ties upward and no binary residue."""
    step_count = math.floor(round(value / step, 6) + 0.5)
    return round(step_count * step, 6)


@dataclass(frozen=True)
class SetpointRange:
    """The setpoints that a device can hold: the multiples of step_c from min_c to max_c."""

    min_c: float
    max_c: float
    step_c: float

    def fit_setpoint(self, setpoint_c: float) -> float:
        return min(max(round_to_step(setpoint_c, self.step_c), self.min_c), self.max_c)


FULL_SETPOINT_RANGE = SetpointRange(min_c=5.0, max_c=35.0, step_c=0.5)

# Where a bridge leaves a valve that it no longer controls, which would otherwise keep a holiday's
# or a boost's setpoint.
RELEASED_VALVE_SETPOINT_C = 17.0
