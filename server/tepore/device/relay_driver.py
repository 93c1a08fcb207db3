import logging
import math
import time
from collections.abc import Callable
from typing import Protocol, TypeVar

from tepore.device.driver import DriverReading
from tepore.device.duty_cycle import DutyCycleRecorder, DutyHistory
from tepore.device.hysteresis import decide_heating
from tepore.device.sensor_monitor import SensorMonitor
from tepore.device.state_store import Store
from tepore.domain.device_health import build_battery
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, SetpointRange
from tepore.domain.temperature import correct_temperature

MIN_RELAY_SECONDS = 300
FALLBACK_ON_SECONDS = 600
# The last 24 h of a holiday, or with the power off, say nothing of the heat that a room now needs.
MIN_COLD_ROOM_DUTY = 0.1
# Several events can fall within one conversion of the sensor, which must count as one sample.
MIN_SAMPLE_INTERVAL_SECONDS = 0.75

ValueT = TypeVar("ValueT")

logger = logging.getLogger(__name__)


class RelayHardware(Protocol):
    def read_temperature(self) -> float | None:
        """Measure the uncorrected temperature in °C. Return None if the sensor has failed."""

    def read_battery_percent(self) -> float | None:
        """Return None on mains power."""

    def read_window_contact(self) -> bool | None:
        """Return whether the window is open, or None if there is no contact."""

    def set_relay(self, is_closed: bool) -> None: ...


class RelayDriver:
    """Drives a room thermostat: one temperature sensor and one relay that calls for heat."""

    def __init__(
        self,
        hardware: RelayHardware,
        firmware_version: str,
        store: Store[DutyHistory],
        get_monotonic_time: Callable[[], float] = time.monotonic,
    ) -> None:
        self.firmware_version = firmware_version
        self._hardware = hardware
        self._get_monotonic_time = get_monotonic_time
        self._duty_cycle = DutyCycleRecorder(store)
        self._sensor = SensorMonitor()
        self._failing_reads: set[Callable[[], object]] = set()
        self._is_closed = False
        # The setpoint in uncorrected degrees: None before the first one, and -inf while off.
        self._raw_setpoint_c: float | None = None
        self._sampled_at = now = get_monotonic_time()
        # A restart has opened the relay, which must then rest like after any other stop.
        self._switched_at = now if self._duty_cycle.is_restored else -math.inf
        hardware.set_relay(False)
        # Two samples, since the first has none to be compared with.
        self._sensor.record_sample(self._read_input(self._hardware.read_temperature), now)
        self._sensor.record_sample(self._read_input(self._hardware.read_temperature), now)

    def get_setpoint_range(self, offset_c: float) -> SetpointRange:
        return FULL_SETPOINT_RANGE

    def hold_setpoint(self, setpoint_c: float | None, offset_c: float) -> None:
        now = self._sample_sensor()
        previous_c = self._raw_setpoint_c
        self._raw_setpoint_c = -math.inf if setpoint_c is None else setpoint_c - offset_c
        change_c = 0 if previous_c is None else self._raw_setpoint_c - previous_c
        should_close = self._decide_relay(setpoint_c, offset_c, now)
        follows_change = change_c > 0 if should_close else change_c < 0
        is_free = follows_change or now - self._switched_at >= MIN_RELAY_SECONDS
        if should_close != self._is_closed and is_free:
            self._is_closed, self._switched_at = should_close, now
        self._hardware.set_relay(self._is_closed)
        if previous_c is None:
            self._duty_cycle.save_history()

    def get_reading(self) -> DriverReading:
        now = self._sample_sensor()
        return DriverReading(
            self._sensor.get_reading(),
            self._is_closed,
            sensor_fault=self._sensor.get_fault(now),
            battery=build_battery(self._read_input(self._hardware.read_battery_percent), None),
            is_contact_open=self._read_input(self._hardware.read_window_contact),
        )

    def _decide_relay(self, setpoint_c: float | None, offset_c: float, now: float) -> bool:
        if setpoint_c is not None and self._sensor.get_fault(now):
            return self._decide_fallback(setpoint_c - offset_c, now - self._switched_at)
        raw_c = self._sensor.get_recent_reading(now)
        measured_c = None if raw_c is None else correct_temperature(raw_c, offset_c)
        return decide_heating(measured_c, setpoint_c, self._is_closed)

    def _decide_fallback(self, raw_setpoint_c: float, seconds_since_switch: float) -> bool:
        """Alternate FALLBACK_ON_SECONDS of heat with the rest that gives the fallback duty."""
        if self._is_closed:
            return seconds_since_switch < FALLBACK_ON_SECONDS
        duty = self._duty_cycle.get_fallback_duty()
        last_reading_c = self._sensor.get_last_reading()
        if last_reading_c is None or last_reading_c < raw_setpoint_c:
            duty = max(duty, MIN_COLD_ROOM_DUTY)
        return duty > 0 and seconds_since_switch >= FALLBACK_ON_SECONDS * (1 - duty) / duty

    def _sample_sensor(self) -> float:
        """Take a sample if one is due, and return the monotonic time."""
        now = self._get_monotonic_time()
        if now - self._sampled_at >= MIN_SAMPLE_INTERVAL_SECONDS:
            if self._raw_setpoint_c is not None and self._sensor.get_reading() is not None:
                self._duty_cycle.record_interval(now - self._sampled_at, self._is_closed)
            self._sensor.record_sample(self._read_input(self._hardware.read_temperature), now)
            self._sampled_at = now
        return now

    def _read_input(self, read: Callable[[], ValueT]) -> ValueT | None:
        """Return None if read raises: ending the cycle would leave the relay as it is."""
        try:
            value = read()
        except Exception:
            if read not in self._failing_reads:
                logger.exception("A hardware input could not be read.")
            self._failing_reads.add(read)
            return None
        self._failing_reads.discard(read)
        return value
