import math

from tepore.domain.setpoint_range import round_to_step

# Degrees of valve setpoint for each degree that the room is short.
SHORTFALL_GAIN = 2.0
# Averages the valves' opening and closing out of their excess.
EXCESS_TIME_CONSTANT_SECONDS = 45 * 60
MAX_COMPENSATION_C = 5.0
MIN_CHANGE_INTERVAL_SECONDS = 15 * 60
TURN_HOLD_SECONDS = 5 * 60
# A room this far above its setpoint is cooling down: its valves are shut, and need no correction.
COOLING_EXCESS_C = 0.6


class Compensator:
    """Decides how far above the room's setpoint to set its valves, which read the radiator too.

    That is their mean excess over the room's sensor, and more while the room is short. It changes
    in whole steps and seldom, to spare the batteries.
    """

    def __init__(self) -> None:
        self.compensation_c = 0.0
        self._mean_excess_c = 0.0
        self._setpoint_c: float | None = None
        self._updated_at = self._changed_at = self._held_until = -math.inf

    def update_compensation(
        self, setpoint_c: float, room_c: float, valve_c: float | None, step_c: float, now: float
    ) -> None:
        if valve_c is not None:
            weight = min((now - self._updated_at) / EXCESS_TIME_CONSTANT_SECONDS, 1)
            self._mean_excess_c += weight * (valve_c - room_c - self._mean_excess_c)
        self._updated_at = now
        shortfall_c = setpoint_c - room_c
        if is_cooling := shortfall_c < -COOLING_EXCESS_C:
            output_c = min(self._mean_excess_c, 0)
        else:
            output_c = self._mean_excess_c + SHORTFALL_GAIN * shortfall_c
        output_c = min(max(output_c, -MAX_COMPENSATION_C), MAX_COMPENSATION_C)
        # A new setpoint is written anyway, so a new compensation then costs no write.
        is_free, self._setpoint_c = setpoint_c != self._setpoint_c, setpoint_c
        is_overheating = is_cooling and self.compensation_c > 0
        is_due = now - self._changed_at >= MIN_CHANGE_INTERVAL_SECONDS
        is_worthwhile = is_due and abs(output_c - self.compensation_c) >= step_c
        if now >= self._held_until and (is_free or is_overheating or is_worthwhile):
            self.compensation_c = round_to_step(output_c, step_c)
            self._changed_at = now

    def hold_compensation(self, now: float) -> None:
        """Call after a turn by hand, so that the valve does not move while the person is there."""
        self._held_until = now + TURN_HOLD_SECONDS

    def suspend(self) -> None:
        """Call while the room has no sensor reading or no setpoint."""
        self.compensation_c = 0.0
        self._setpoint_c = None
