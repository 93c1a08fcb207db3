from tepore.domain.device_health import SENSOR_TIMEOUT, SensorFault
from tepore.domain.temperature import SampleFilter, filter_sample

# A sensor that returns to plausible samples within this time has had a glitch.
GLITCH_SECONDS = 60


class SensorMonitor:
    """Turns the samples of one temperature sensor into its reading and its fault.

    now is in seconds of a monotonic clock.
    """

    def __init__(self) -> None:
        self._filter = SampleFilter()
        self._missing_since: float | None = None

    def record_sample(self, sample_c: float | None, now: float) -> None:
        """Pass each new measurement once, since a repeated value would confirm itself."""
        self._filter, reading_c = filter_sample(self._filter, sample_c)
        if reading_c is not None:
            self._missing_since = None
        elif self._missing_since is None:
            self._missing_since = now

    def get_reading(self) -> float | None:
        """Return the last sample if it was plausible."""
        return self._filter.accepted_c if self._missing_since is None else None

    def get_last_reading(self) -> float | None:
        """Return the last plausible sample, however old it is."""
        return self._filter.accepted_c

    def get_recent_reading(self, now: float) -> float | None:
        """Return the reading to regulate on, which outlasts a glitch."""
        is_recent = self._missing_since is None or now - self._missing_since < GLITCH_SECONDS
        return self._filter.accepted_c if is_recent else None

    def get_fault(self, now: float) -> SensorFault | None:
        if self._missing_since is None:
            return None
        has_timed_out = now - self._missing_since >= SENSOR_TIMEOUT.total_seconds()
        return SensorFault.NO_READING if has_timed_out else None
