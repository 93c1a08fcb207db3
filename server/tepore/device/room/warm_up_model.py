"""Predicts how long a room takes to warm up, from its last warm-ups."""

from collections.abc import Sequence
from dataclasses import dataclass
from operator import mul
from statistics import fmean, median

DEFAULT_MINUTES_PER_DEGREE = 30.0
MAX_RECORD_COUNT = 28
MIN_ESTIMATE_RECORD_COUNT = 3
MIN_REGRESSION_RECORD_COUNT = 7
# A warm-up this many times slower than usual had a boiler that ran for only part of it.
MAX_SLOWDOWN = 2
# Keeps the weight of an input that has hardly varied near zero.
RIDGE_PENALTY = 0.02
FIT_ROUND_COUNT = 50
USUAL_RISE_C = 3.0
COLD_WALL_EXPONENT = 0.75


@dataclass(frozen=True)
class WarmUpRecord:
    """recent_duties say how warm the radiator and the walls already were at the start."""

    rise_c: float
    minutes: float
    recent_duties: tuple[float, ...]


class WarmUpModel:
    """The mean minutes per degree, with a linear correction for the rise and the recent heating."""

    def __init__(self, records: Sequence[WarmUpRecord]) -> None:
        records = _remove_slow_records(records)
        self.has_learned = len(records) >= MIN_ESTIMATE_RECORD_COUNT
        self.minutes_per_degree = DEFAULT_MINUTES_PER_DEGREE
        self._max_rise_c = max((record.rise_c for record in records), default=0)
        self._input_means: list[float] = []
        self._weights: list[float] = []
        if records:
            total_rise_c = sum(record.rise_c for record in records)
            self.minutes_per_degree = sum(record.minutes for record in records) / total_rise_c
        if len(records) >= MIN_REGRESSION_RECORD_COUNT:
            self._fit_correction(records)

    def predict_minutes(self, rise_c: float, recent_duties: Sequence[float]) -> float:
        plain_minutes = self.minutes_per_degree * rise_c
        inputs = zip((rise_c, *recent_duties), self._input_means, self._weights, strict=False)
        minutes = plain_minutes + sum(weight * (value - mean) for value, mean, weight in inputs)
        minutes = min(max(minutes, plain_minutes / 2), plain_minutes * 2)
        # Far beyond the usual rise, as after a holiday, the walls have to be warmed too.
        excess = rise_c / max(self._max_rise_c, USUAL_RISE_C)
        return max(minutes, plain_minutes * excess**COLD_WALL_EXPONENT) if excess > 1 else minutes

    def _fit_correction(self, records: Sequence[WarmUpRecord]) -> None:
        """Ridge regression on the errors of the mean rate, solved one weight at a time."""
        errors = [record.minutes - self.minutes_per_degree * record.rise_c for record in records]
        rows = [(record.rise_c, *record.recent_duties) for record in records]
        self._input_means = [fmean(column) for column in zip(*rows, strict=True)]
        self._weights = [0.0] * len(self._input_means)
        columns = [[row[i] - mean for row in rows] for i, mean in enumerate(self._input_means)]
        for _ in range(FIT_ROUND_COUNT):
            for index, column in enumerate(columns):
                gradient = sum(map(mul, column, errors)) - RIDGE_PENALTY * self._weights[index]
                step = gradient / (sum(map(mul, column, column)) + RIDGE_PENALTY)
                self._weights[index] += step
                errors = [error - step * value for error, value in zip(errors, column, strict=True)]


def _remove_slow_records(records: Sequence[WarmUpRecord]) -> list[WarmUpRecord]:
    if not records:
        return []
    max_rate = MAX_SLOWDOWN * median(record.minutes / record.rise_c for record in records)
    return [record for record in records if record.minutes / record.rise_c <= max_rate]
