import logging
import time
from collections.abc import Callable
from dataclasses import replace
from datetime import datetime, timedelta

from tepore.device.device_clock import CLOCK_TOLERANCE, DeviceClock, StoredTime, TimeSource
from tepore.device.driver import HeatingDriver
from tepore.device.state_store import DeviceState, StateStore
from tepore.domain.dial_turns import DialTurn, decide_dial_turn_changes, get_next_turn_order
from tepore.domain.effective_setpoint import EffectiveSetpoint, get_effective_setpoint
from tepore.domain.mode_changes import AUTO_MODE_CHANGES
from tepore.domain.protocol import PROTOCOL_VERSION
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, SetpointRange
from tepore.domain.thermostat_config import StoredMode, ThermostatConfig, apply_changes
from tepore.schemas.device_messages import (
    NO_CONFIG_VERSION,
    AckMessage,
    ConfigMessage,
    TelemetryMessage,
)

TELEMETRY_INTERVAL = timedelta(seconds=60)
CHECKPOINT_INTERVAL_SECONDS = 600

OutgoingMessage = AckMessage | TelemetryMessage

logger = logging.getLogger(__name__)


class ThermostatRuntime:
    """The thermostat's side of the protocol, with no network.

    Each event method takes the system clock's time, which may be wrong, and returns the messages
    to publish. Until the first config arrives, the runtime reports readings and leaves the heating
    alone.
    """

    def __init__(
        self,
        driver: HeatingDriver,
        store: StateStore,
        get_monotonic_time: Callable[[], float] = time.monotonic,
    ) -> None:
        self._driver = driver
        self._store = store
        self._get_monotonic_time = get_monotonic_time
        self._state = store.load_state()
        stored_time = self._state.stored_time if self._state else StoredTime()
        self._clock = DeviceClock(stored_time, get_monotonic_time())
        self._has_input_since_start = False
        self._turn_monotonic_time: float | None = None
        self._last_checkpoint: tuple[EffectiveSetpoint, float] | None = None
        self._last_report: tuple[TelemetryMessage, datetime] | None = None

    @property
    def config_version(self) -> int:
        return self._state.config_version if self._state else NO_CONFIG_VERSION

    def get_setpoint(self, system_time: datetime) -> EffectiveSetpoint | None:
        now = self._update_time(system_time)
        if self._state is None:
            return None
        config = self._get_running_config(self._state)
        return get_effective_setpoint(config, now, self._get_setpoint_range(config.offset_c))

    def handle_connect(self, system_time: datetime) -> list[OutgoingMessage]:
        self._last_report = None
        return self.run_cycle(system_time)

    def handle_config(self, message: ConfigMessage, system_time: datetime) -> list[OutgoingMessage]:
        if message.time_reply:
            self._clock.apply_reply(message.time_reply, self._get_monotonic_time())
        now = self._update_time(system_time)
        if message.config_version <= self.config_version:
            return self.run_cycle(system_time) if message.time_reply else []
        if message.apply_by is not None and now > message.apply_by:
            logger.warning("Discarded a config at %s: its applyBy is %s.", now, message.apply_by)
            return []
        # A superseded turn is kept, because it counts again if this config is rolled back.
        dial_turn = self._state.dial_turn if self._state else None
        setpoint_range = self._get_setpoint_range(message.config.offset_c)
        self._save_state(
            DeviceState(message.config_version, message.config, dial_turn, setpoint_range)
        )
        self._has_input_since_start = True
        return [AckMessage(message.config_version), *self.run_cycle(system_time)]

    def turn_dial(
        self, setpoint_c: float, system_time: datetime, is_valve: bool = False
    ) -> list[OutgoingMessage]:
        """is_valve marks a turn that was inferred from a valve's reports, and may be false."""
        now = self._update_time(system_time)
        if self._state is None or not self._state.config.powered:
            return []
        self._turn_monotonic_time = self._get_monotonic_time()
        self._has_input_since_start = True
        earliest_time = self._clock.get_stored_time(self._turn_monotonic_time).earliest_time
        dial_turn = DialTurn(
            self._get_setpoint_range(self._get_offset()).fit_setpoint(setpoint_c),
            now,
            get_next_turn_order(self._state.config, self._state.dial_turn, earliest_time),
            is_valve,
        )
        self._state = replace(self._state, dial_turn=dial_turn)
        self._last_checkpoint = None
        return self.run_cycle(system_time)

    def run_cycle(self, system_time: datetime) -> list[OutgoingMessage]:
        """Regulate, and report if anything has changed or TELEMETRY_INTERVAL has passed."""
        now = self._update_time(system_time)
        if self._state and (effective := self.get_setpoint(system_time)):
            self._driver.hold_setpoint(effective.setpoint_c, self._get_offset())
            self._save_checkpoint(self._state, effective)
        telemetry = self._build_telemetry()
        if not self._is_report_due(telemetry, now):
            return []
        self._last_report = (telemetry, now)
        self._clock.record_report(now, self._get_monotonic_time())
        return [replace(telemetry, sent_at=now)]

    def _update_time(self, system_time: datetime) -> datetime:
        """Return the device's time, and date the dial turn again if that time has been stepped."""
        monotonic_time = self._get_monotonic_time()
        now = self._clock.update_time(system_time, monotonic_time)
        if self._state and (turn := self._state.dial_turn):
            turned_at = min(turn.at, now)
            if self._turn_monotonic_time is not None:
                turned_at = now - timedelta(seconds=monotonic_time - self._turn_monotonic_time)
            if abs(turned_at - turn.at) > CLOCK_TOLERANCE:
                self._state = replace(self._state, dial_turn=replace(turn, at=turned_at))
                self._last_checkpoint = None
        return now

    def _get_running_config(self, state: DeviceState) -> ThermostatConfig:
        config = state.config
        if state.dial_turn:
            config = apply_changes(config, decide_dial_turn_changes(config, state.dial_turn))
        # After a power cut of unknown length, Temporary Manual may have ended long ago.
        may_have_ended = (
            self._clock.source == TimeSource.STORAGE and not self._has_input_since_start
        )
        if may_have_ended and config.mode == StoredMode.TEMP_MANUAL:
            return apply_changes(config, AUTO_MODE_CHANGES)
        return config

    def _save_state(self, state: DeviceState) -> None:
        state = replace(state, stored_time=self._clock.get_stored_time(self._get_monotonic_time()))
        self._store.save_state(state)
        self._state = state

    def _save_checkpoint(self, state: DeviceState, effective: EffectiveSetpoint) -> None:
        """Store the time whenever the setpoint changes, so that no restart repeats an old one."""
        monotonic_time = self._get_monotonic_time()
        if self._last_checkpoint:
            saved_setpoint, saved_at = self._last_checkpoint
            is_recent = monotonic_time - saved_at < CHECKPOINT_INTERVAL_SECONDS
            if is_recent and saved_setpoint == effective:
                return
        self._last_checkpoint = (effective, monotonic_time)
        try:
            self._save_state(state)
        except OSError:
            logger.exception("The state could not be stored.")

    def _get_offset(self) -> float:
        return self._state.config.offset_c if self._state else 0.0

    def _get_setpoint_range(self, offset_c: float) -> SetpointRange:
        stored_range = self._state.setpoint_range if self._state else FULL_SETPOINT_RANGE
        return self._driver.get_setpoint_range(offset_c) or stored_range

    def _build_telemetry(self) -> TelemetryMessage:
        reading = self._driver.get_reading()
        return TelemetryMessage(
            config_version=self.config_version,
            measured_raw_c=reading.measured_raw_c,
            heating_active=reading.heating_active,
            firmware_version=self._driver.firmware_version,
            protocol_version=PROTOCOL_VERSION,
            dial_turn=self._state.dial_turn if self._state else None,
            setpoint_range=self._get_setpoint_range(self._get_offset()),
            fault=reading.fault,
            sensor_fault=reading.sensor_fault,
            battery=reading.battery,
            needs_time=self._clock.needs_server_time,
        )

    def _is_report_due(self, telemetry: TelemetryMessage, now: datetime) -> bool:
        if self._last_report is None:
            return True
        last_telemetry, reported_at = self._last_report
        # abs() keeps the reports going after the clock is stepped back.
        return telemetry != last_telemetry or abs(now - reported_at) >= TELEMETRY_INTERVAL
