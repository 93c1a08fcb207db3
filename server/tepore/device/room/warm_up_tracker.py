"""Follows each warm-up and learns from it. Times are in seconds of a monotonic clock."""

import math
from dataclasses import dataclass

from tepore.device.room.temperature_trend import Sample
from tepore.device.room.warm_up_model import MAX_RECORD_COUNT, WarmUpModel, WarmUpRecord

# A room this close to its setpoint is warm.
ARRIVAL_MARGIN_C = 0.3
MIN_RISE_C = 0.5
# A larger rise, as after a holiday, says little about an ordinary morning.
MAX_LEARNED_RISE_C = 6.0
MAX_LEARNED_SECONDS = 4 * 3600
# A room that has not gained MIN_PROGRESS_C by then, or falls back from its peak, gets no heat.
STALL_SECONDS = 90 * 60
MIN_PROGRESS_C = 0.2
MAX_FALL_BACK_C = 0.5
# After a window or a restart, the recent duties do not describe the room.
SETTLING_SECONDS = 3600
# The time constants of a radiator, of a heated floor and of the walls.
DUTY_TIME_CONSTANTS_SECONDS = (20 * 60, 90 * 60, 12 * 3600)


@dataclass
class RunningWarmUp:
    started_at: float
    start_c: float
    peak_c: float
    recent_duties: tuple[float, ...]
    is_learnable: bool
    is_spoiled: bool = False


class WarmUpTracker:
    def __init__(self, records: list[WarmUpRecord], now: float) -> None:
        self.records = records
        self.model = WarmUpModel(records)
        self.warm_up: RunningWarmUp | None = None
        self._recent_duties = records[-1].recent_duties if records else (0.0, 0.0, 0.0)
        self._setpoint_c = -math.inf
        self._updated_at = now
        self._disturbed_at = now

    def predict_seconds(self, setpoint_c: float, temperature_c: float) -> float:
        """Return how long a warm-up that started now would take."""
        rise_c = max(setpoint_c - ARRIVAL_MARGIN_C - temperature_c, 0)
        return 60 * self.model.predict_minutes(rise_c, self._recent_duties)

    def estimate_arrival(self, mean: Sample | None) -> float | None:
        warm_up = self.warm_up
        if warm_up is None or mean is None or warm_up.is_spoiled or not self.model.has_learned:
            return None
        warm_c = self._setpoint_c - ARRIVAL_MARGIN_C
        total_minutes = self.model.predict_minutes(warm_c - warm_up.start_c, warm_up.recent_duties)
        # A room that is behind cannot make up for it at over twice its usual rate.
        min_remaining_minutes = (warm_c - mean.temperature_c) * self.model.minutes_per_degree / 2
        return max(warm_up.started_at + 60 * total_minutes, mean.time + 60 * min_remaining_minutes)

    def record_cycle(
        self,
        setpoint_c: float | None,
        mean: Sample | None,
        is_heating: bool,
        is_disturbed: bool,
        now: float,
    ) -> None:
        """is_disturbed is True while a window is open or the heat cannot arrive."""
        if is_disturbed:
            self._disturbed_at = now
        self._update_duties(is_heating, now)
        new_setpoint_c = -math.inf if setpoint_c is None else setpoint_c
        is_raised = new_setpoint_c > self._setpoint_c
        self._setpoint_c = new_setpoint_c
        if self.warm_up:
            self.warm_up.is_spoiled |= is_disturbed
            self._follow_warm_up(self.warm_up, mean, now)
        elif is_raised and mean:
            self._start_warm_up(mean.temperature_c, now)

    def _update_duties(self, is_heating: bool, now: float) -> None:
        elapsed_seconds, self._updated_at = now - self._updated_at, now
        self._recent_duties = tuple(
            is_heating + (duty - is_heating) * math.exp(-elapsed_seconds / time_constant)
            for duty, time_constant in zip(
                self._recent_duties, DUTY_TIME_CONSTANTS_SECONDS, strict=True
            )
        )

    def _start_warm_up(self, start_c: float, now: float) -> None:
        rise_c = self._setpoint_c - ARRIVAL_MARGIN_C - start_c
        if rise_c >= MIN_RISE_C:
            is_settled = now - self._disturbed_at >= SETTLING_SECONDS
            is_learnable = is_settled and rise_c <= MAX_LEARNED_RISE_C
            self.warm_up = RunningWarmUp(now, start_c, start_c, self._recent_duties, is_learnable)

    def _follow_warm_up(self, warm_up: RunningWarmUp, mean: Sample | None, now: float) -> None:
        if mean is None:
            self.warm_up = None
            return
        warm_up.peak_c = max(warm_up.peak_c, mean.temperature_c)
        elapsed_seconds = now - warm_up.started_at
        has_progress = warm_up.peak_c - warm_up.start_c >= MIN_PROGRESS_C
        warm_up.is_spoiled |= warm_up.peak_c - mean.temperature_c >= MAX_FALL_BACK_C
        warm_up.is_spoiled |= elapsed_seconds >= STALL_SECONDS and not has_progress
        # A lowered setpoint also ends it, so that a room that never gets there still learns.
        is_over = mean.temperature_c >= self._setpoint_c - ARRIVAL_MARGIN_C
        if is_over or elapsed_seconds >= MAX_LEARNED_SECONDS:
            self._learn_warm_up(warm_up, mean)
        if is_over:
            self.warm_up = None

    def _learn_warm_up(self, warm_up: RunningWarmUp, mean: Sample) -> None:
        rise_c = mean.temperature_c - warm_up.start_c
        minutes = (mean.time - warm_up.started_at) / 60
        if (
            warm_up.is_learnable
            and not warm_up.is_spoiled
            and rise_c >= MIN_RISE_C
            and minutes >= 1
        ):
            duties = tuple(round(duty, 3) for duty in warm_up.recent_duties)
            record = WarmUpRecord(round(rise_c, 2), round(minutes, 1), duties)
            self.records = [*self.records, record][-MAX_RECORD_COUNT:]
            self.model = WarmUpModel(self.records)
        warm_up.is_learnable = False
