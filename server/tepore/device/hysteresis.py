HYSTERESIS_C = 0.2


def decide_heating(measured_c: float | None, setpoint_c: float | None, was_heating: bool) -> bool:
    """Heat from HYSTERESIS_C below the setpoint to HYSTERESIS_C above it.

    Without a reading the heating stays off, since nothing would ever stop it.
    """
    if measured_c is None or setpoint_c is None:
        return False
    excess_c = round(measured_c - setpoint_c, 2)
    return excess_c < HYSTERESIS_C if was_heating else excess_c <= -HYSTERESIS_C
