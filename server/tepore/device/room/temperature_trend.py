"""The recent course of a room's temperature. Times are in seconds of a monotonic clock."""

import math
from collections import deque
from statistics import fmean, median_high
from typing import NamedTuple

# The median of this long a run of readings has little noise, and no short glitch.
SAMPLE_SECONDS = 20
MIN_MEAN_SECONDS = 600
MAX_MEAN_SECONDS = 1800
# The mean spans the time in which the room gains this much.
MEAN_RISE_C = 0.4
# A slow sensor's value is repeated until its next measurement, and must not count as new.
REPEAT_SECONDS = 300
FALL_SECONDS = 360
# A room that is merely cooling can fall by 1.1 °C between two measurements 10 minutes apart.
SUDDEN_FALL_C = 1.2
GRADUAL_FALL_C = 0.9
# A radiator that has heated for all of FALL_SECONDS offsets part of a window's fall.
HEATED_FALL_C = 0.8
# A valve's own sensor falls for this long after its radiator was last heated.
RADIATOR_COOLING_SECONDS = 45 * 60


class Sample(NamedTuple):
    time: float
    temperature_c: float


class TemperatureTrend:
    def __init__(self) -> None:
        self._is_measured_at_radiator = False
        # The recent mean, dated at the mean of its samples' times.
        self.mean: Sample | None = None
        self.is_falling_fast = False
        self._mean_seconds: float = MIN_MEAN_SECONDS
        self._last_heating_at = self._last_idle_at = -math.inf
        self._readings_c: list[float] = []
        self._sampled_at = -math.inf
        self._mean_samples: deque[Sample] = deque()
        self._fall_samples: deque[Sample] = deque()

    def select_sensor(self, is_measured_at_radiator: bool) -> None:
        """Discard the samples when the sensor changes, since the two differ by several degrees."""
        if is_measured_at_radiator != self._is_measured_at_radiator:
            self._is_measured_at_radiator = is_measured_at_radiator
            self._readings_c, self._sampled_at = [], -math.inf
            self._update_mean(None)
            self._update_fall(None)

    def fit_to_room(self, minutes_per_degree: float) -> None:
        """In a slow room, a little noise is worth many minutes, so its mean takes more samples."""
        seconds = 60 * minutes_per_degree * MEAN_RISE_C
        self._mean_seconds = min(max(seconds, MIN_MEAN_SECONDS), MAX_MEAN_SECONDS)

    def record_reading(self, reading_c: float | None, is_heating: bool | None, now: float) -> None:
        """is_heating is None for a device that does not report it."""
        if is_heating is not False:
            self._last_heating_at = now
        if not is_heating:
            self._last_idle_at = now
        if reading_c is not None:
            self._readings_c.append(reading_c)
        if now - self._sampled_at < SAMPLE_SECONDS:
            return
        sample = Sample(now, median_high(self._readings_c)) if self._readings_c else None
        self._sampled_at, self._readings_c = now, []
        self._update_mean(sample)
        is_radiator_cooling = (
            not is_heating and now - self._last_heating_at < RADIATOR_COOLING_SECONDS
        )
        self._update_fall(None if is_radiator_cooling and self._is_measured_at_radiator else sample)

    def _update_mean(self, sample: Sample | None) -> None:
        samples = self._mean_samples
        if sample is None:
            samples.clear()
            self.mean = None
            return
        is_repeated = bool(samples) and samples[-1].temperature_c == sample.temperature_c
        if not is_repeated or sample.time - samples[-1].time >= REPEAT_SECONDS:
            _append_sample(samples, sample, self._mean_seconds)
            self.mean = Sample(*(fmean(values) for values in zip(*samples, strict=True)))

    def _update_fall(self, sample: Sample | None) -> None:
        if sample is None:
            self._fall_samples.clear()
            self.is_falling_fast = False
            return
        _append_sample(self._fall_samples, sample, FALL_SECONDS)
        temperatures_c = {item.temperature_c for item in self._fall_samples}
        fall_c = round(max(temperatures_c) - sample.temperature_c, 2)
        if len(temperatures_c) > 2:
            is_heated = sample.time - self._last_idle_at > FALL_SECONDS
            self.is_falling_fast = fall_c >= (HEATED_FALL_C if is_heated else GRADUAL_FALL_C)
        else:
            # One step of a valve's sensor can hold a whole hour's cooling.
            self.is_falling_fast = fall_c >= SUDDEN_FALL_C and not self._is_measured_at_radiator


def _append_sample(samples: deque[Sample], sample: Sample, max_age_seconds: float) -> None:
    samples.append(sample)
    while sample.time - samples[0].time > max_age_seconds:
        samples.popleft()
