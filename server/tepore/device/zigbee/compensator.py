import math

from tepore.domain.setpoint_range import round_to_step

# Degrees of valve setpoint for each degree that the room is short, at once and for each hour.
PROPORTIONAL_GAIN = 2.0
INTEGRAL_GAIN_PER_HOUR = 1.0
# A room further than this from its setpoint is warming up or cooling down, which teaches nothing.
MAX_LEARNING_ERROR_C = 1.0
MIN_COMPENSATION_C = -4.0
MAX_COMPENSATION_C = 5.0
MIN_CHANGE_INTERVAL_SECONDS = 20 * 60


class Compensator:
    """Decides how far above the room's setpoint to set its valves, which read the radiator too.

    A PI controller, whose output changes in whole steps and seldom, to spare the batteries.
    """

    def __init__(self) -> None:
        self.compensation_c = 0.0
        self._integral_c = 0.0
        self._setpoint_c: float | None = None
        self._updated_at: float | None = None
        self._changed_at = -math.inf
        self._is_held = False

    def update_compensation(
        self, setpoint_c: float, measured_c: float, step_c: float, now: float
    ) -> None:
        error_c = setpoint_c - measured_c
        if self._updated_at is not None and abs(error_c) <= MAX_LEARNING_ERROR_C:
            hours = (now - self._updated_at) / 3600
            self._integral_c = _clamp(self._integral_c + INTEGRAL_GAIN_PER_HOUR * error_c * hours)
        self._updated_at = now
        # A new setpoint is written anyway, so a new compensation then costs nothing.
        is_free = setpoint_c != self._setpoint_c and not self._is_held
        self._setpoint_c, self._is_held = setpoint_c, False
        proportional_c = PROPORTIONAL_GAIN * error_c if error_c > -MAX_LEARNING_ERROR_C else 0
        output_c = _clamp(self._integral_c + proportional_c)
        is_due = now - self._changed_at >= MIN_CHANGE_INTERVAL_SECONDS
        if is_free or (is_due and abs(output_c - self.compensation_c) >= step_c):
            self.compensation_c = round_to_step(output_c, step_c)
            self._changed_at = now

    def hold_compensation(self, now: float) -> None:
        """Call after a turn by hand, so that the valve keeps showing what the person chose."""
        self._is_held = True
        self._changed_at = now

    def suspend(self) -> None:
        """Call while the room has no sensor reading or no setpoint."""
        self.compensation_c = 0.0
        self._setpoint_c = self._updated_at = None


def _clamp(compensation_c: float) -> float:
    return min(max(compensation_c, MIN_COMPENSATION_C), MAX_COMPENSATION_C)
