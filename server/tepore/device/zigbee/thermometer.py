from tepore.device.sensor_monitor import SensorMonitor
from tepore.device.zigbee.capabilities import State, read_number

# Each state message repeats the cached temperature, so a prompt repeat is no new measurement.
REPEAT_INTERVAL_SECONDS = 5 * 60


class Thermometer(SensorMonitor):
    """The plausible temperatures among a device's state messages."""

    def __init__(self, property_name: str | None) -> None:
        super().__init__()
        self._property_name = property_name
        self.has_sample = False
        self._sample_c: float | None = None
        self._sampled_at = 0.0

    def handle_state(self, state: State, now: float) -> None:
        if self._property_name not in state:
            return
        sample_c = read_number(state, self._property_name)
        is_repeat_due = sample_c is not None and now - self._sampled_at >= REPEAT_INTERVAL_SECONDS
        if sample_c != self._sample_c or is_repeat_due:
            self.has_sample, self._sample_c, self._sampled_at = True, sample_c, now
            self.record_sample(None if sample_c is None else round(sample_c, 1), now)
