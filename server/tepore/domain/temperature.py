from dataclasses import dataclass

from tepore.domain.setpoint_range import round_to_step

MIN_SENSOR_TEMPERATURE_C = -40.0
MAX_SENSOR_TEMPERATURE_C = 60.0
MAX_UNCONFIRMED_JUMP_C = 5.0


@dataclass(frozen=True)
class SampleFilter:
    """The last plausible sample of a sensor, and a later one that awaits confirmation."""

    accepted_c: float | None = None
    unconfirmed_c: float | None = None


def correct_temperature(measured_raw_c: float, offset_c: float) -> float:
    return round_to_step(measured_raw_c + offset_c, 0.1)


def is_in_sensor_range(sample_c: float) -> bool:
    """NaN and the infinities are outside the range."""
    return MIN_SENSOR_TEMPERATURE_C <= sample_c <= MAX_SENSOR_TEMPERATURE_C


def filter_sample(state: SampleFilter, sample_c: float | None) -> tuple[SampleFilter, float | None]:
    """Return the next state, and sample_c if it is a reading or None if it is not.

    A jump of over MAX_UNCONFIRMED_JUMP_C counts from the next sample, if that one agrees with it.
    """
    if sample_c is None or not is_in_sensor_range(sample_c):
        return SampleFilter(state.accepted_c), None
    is_plausible = state.accepted_c is None or any(
        reference_c is not None and round(abs(sample_c - reference_c), 2) <= MAX_UNCONFIRMED_JUMP_C
        for reference_c in (state.accepted_c, state.unconfirmed_c)
    )
    if is_plausible:
        return SampleFilter(sample_c), sample_c
    return SampleFilter(state.accepted_c, sample_c), None
