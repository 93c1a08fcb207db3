from tepore.domain.setpoint_range import round_to_step

MIN_SENSOR_TEMPERATURE_C = -40.0
MAX_SENSOR_TEMPERATURE_C = 85.0


def correct_temperature(measured_raw_c: float, offset_c: float) -> float:
    return round_to_step(measured_raw_c + offset_c, 0.1)
