import logging
import time
from collections.abc import Callable
from dataclasses import replace
from datetime import datetime, timedelta

from tepore.device.device_clock import CLOCK_TOLERANCE, DeviceClock, Moment, StoredTime, TimeSource
from tepore.device.driver import HeatingDriver
from tepore.device.room.room_controller import RoomController, RoomDecision
from tepore.device.state_store import DeviceState, StateStore
from tepore.domain.dial_turns import DialTurn, decide_dial_turn_changes, get_next_turn_order
from tepore.domain.effective_setpoint import EffectiveSetpoint, get_effective_setpoint
from tepore.domain.mode_changes import AUTO_MODE_CHANGES
from tepore.domain.override_changes import decide_arrival_changes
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
# A turn of this age is over. A larger age may come from a clock that was decades ahead.
MAX_TURN_AGE = timedelta(days=1)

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
        warm_ups = self._state.warm_ups if self._state else []
        self._room = RoomController(warm_ups, get_monotonic_time())
        self.decision = RoomDecision(setpoint_c=None)
        self._has_input_since_start = False
        self._is_turn_restored = True
        self._turn_monotonic_time = get_monotonic_time() - _get_stored_turn_age(self._state)
        self._last_checkpoint: tuple[EffectiveSetpoint, float] | None = None
        self._last_report: tuple[TelemetryMessage, datetime] | None = None

    @property
    def config_version(self) -> int:
        return self._state.config_version if self._state else NO_CONFIG_VERSION

    def get_setpoint(self, system_time: datetime) -> EffectiveSetpoint | None:
        """Return the config's setpoint. `decision` holds it after preheat and an open window."""
        now = self._update_time(system_time).time
        if self._state is None:
            return None
        config = self._get_running_config(self._state, now)
        return get_effective_setpoint(config, now, self._get_setpoint_range(config.offset_c))

    def handle_connect(self, system_time: datetime) -> list[OutgoingMessage]:
        self._last_report = None
        return self.run_cycle(system_time)

    def handle_config(self, message: ConfigMessage, system_time: datetime) -> list[OutgoingMessage]:
        if message.time_reply:
            self._clock.apply_reply(message.time_reply, self._get_monotonic_time())
        now = self._update_time(system_time).time
        if message.config_version <= self.config_version:
            return self.run_cycle(system_time) if message.time_reply else []
        if message.apply_by is not None and now > message.apply_by:
            logger.warning("Discarded a config at %s: its applyBy is %s.", now, message.apply_by)
            return []
        self._store_config(message)
        # A config with no deadline carries no new command, and may have been retained for hours.
        self._has_input_since_start |= message.apply_by is not None
        return [AckMessage(message.config_version), *self.run_cycle(system_time)]

    def turn_dial(
        self, setpoint_c: float, system_time: datetime, is_valve: bool = False
    ) -> list[OutgoingMessage]:
        """is_valve marks a turn that was inferred from a valve's reports, and may be false."""
        now = self._update_time(system_time).time
        if self._state is None or not self._state.config.powered:
            return []
        self._is_turn_restored = False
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
        moment = self._update_time(system_time)
        now = moment.time
        if self._state:
            self._regulate(self._state, moment)
        telemetry = self._build_telemetry()
        if not self._is_report_due(telemetry, now):
            return []
        self._last_report = (telemetry, now)
        self._clock.record_report(now, self._get_monotonic_time())
        return [replace(telemetry, sent_at=now)]

    def _store_config(self, message: ConfigMessage) -> None:
        previous = self._state
        is_same_room = previous is not None and previous.config.reset_at == message.config.reset_at
        state = DeviceState(
            message.config_version,
            message.config,
            # A superseded turn is kept, because it counts again if this config is rolled back.
            previous.dial_turn if previous else None,
            self._get_setpoint_range(message.config.offset_c),
            warm_ups=self._room.warm_up_records if is_same_room else [],
        )
        self._save_state(state)
        if not is_same_room:
            self._room = RoomController([], self._get_monotonic_time())

    def _regulate(self, state: DeviceState, moment: Moment) -> None:
        config = self._get_running_config(state, moment.time)
        setpoint_range = self._get_setpoint_range(config.offset_c)
        effective = get_effective_setpoint(config, moment.time, setpoint_range)
        self.decision = self._room.decide_setpoint(
            config, effective.setpoint_c, setpoint_range, self._driver.get_reading(), moment
        )
        self._driver.hold_setpoint(self.decision.setpoint_c, config.offset_c)
        if self._room.warm_up_records != state.warm_ups:
            self._state = state = replace(state, warm_ups=self._room.warm_up_records)
            self._last_checkpoint = None
        self._save_checkpoint(state, effective)

    def _update_time(self, system_time: datetime) -> Moment:
        """Read the clocks, and date the dial turn again if the device's time has been stepped."""
        moment = self._clock.update_time(system_time, self._get_monotonic_time())
        if self._state and (turn := self._state.dial_turn):
            turned_at = moment.convert_to_time(self._turn_monotonic_time)
            if self._is_turn_restored:
                # The turn is older by the length of the power cut, which is unknown.
                turned_at = min(turned_at, turn.at)
            if abs(turned_at - turn.at) > CLOCK_TOLERANCE:
                self._state = replace(self._state, dial_turn=replace(turn, at=turned_at))
                self._last_checkpoint = None
        return moment

    def _get_running_config(self, state: DeviceState, now: datetime) -> ThermostatConfig:
        config = state.config
        if state.dial_turn:
            config = apply_changes(config, decide_dial_turn_changes(config, state.dial_turn))
        if self._clock.source != TimeSource.STORAGE or self._has_input_since_start:
            return config
        # After a power cut of unknown length, Temporary Manual or a setback may be long over.
        if config.mode == StoredMode.TEMP_MANUAL:
            config = apply_changes(config, AUTO_MODE_CHANGES)
        return apply_changes(config, decide_arrival_changes(config, now))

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
            warm_up=self.decision.warm_up,
            window_pause=self.decision.window_pause,
            has_window_contact=reading.is_contact_open is not None,
            contact_open_since=self.decision.contact_open_since,
            needs_time=self._clock.needs_server_time,
        )

    def _is_report_due(self, telemetry: TelemetryMessage, now: datetime) -> bool:
        if self._last_report is None:
            return True
        last_telemetry, reported_at = self._last_report
        # abs() keeps the reports going after the clock is stepped back.
        return telemetry != last_telemetry or abs(now - reported_at) >= TELEMETRY_INTERVAL


def _get_stored_turn_age(state: DeviceState | None) -> float:
    """Return the seconds from the dial turn to the last checkpoint."""
    if state is None or state.dial_turn is None:
        return 0
    age = state.stored_time.device_time - state.dial_turn.at
    return min(max(age, timedelta()), MAX_TURN_AGE).total_seconds()
