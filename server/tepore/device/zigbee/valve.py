from tepore.device.zigbee.capabilities import PropertyValues, State, ValveCapabilities, read_number
from tepore.device.zigbee.device import Device, RequestPublisher
from tepore.device.zigbee.device_list import DeviceListing
from tepore.device.zigbee.own_override import OwnOverride, is_window_setpoint
from tepore.device.zigbee.thermometer import Thermometer
from tepore.device.zigbee.turn_detector import (
    MIN_DIAL_SETPOINT_C,
    SIDE_EFFECT_WINDOW_SECONDS,
    TurnDetector,
)
from tepore.device.zigbee.write_tracker import WriteTracker
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, round_to_step

# A valve publishes each step of a turn, and its stale setpoint just before a new one.
DEBOUNCE_SECONDS = 2
# A valve reports an open window separately from the low setpoint that it then takes.
WINDOW_DEBOUNCE_SECONDS = 15
MIN_RETRY_DELAY_SECONDS = 60
FOLLOW_TIMEOUT_SECONDS = 600
# After a battery change a valve calibrates its motor, and only then reports its defaults.
RESTART_SECONDS = 300
# Larger magnitudes, such as -327.68 and 255, encode "no value".
MAX_REPORTED_SETPOINT_C = 100
# Half a degree Fahrenheit, which is less than one step of a dial.
NEAREST_ROUNDING_ERROR_C = 0.3
# Truncation to a whole degree Fahrenheit.
MAX_ROUNDING_ERROR_C = 0.6
MIN_OPEN_POSITION_PERCENT = 10


class Valve(Device):
    """One climate endpoint: a radiator valve, or a thermostat that is driven like one."""

    def __init__(
        self,
        listing: DeviceListing,
        capabilities: ValveCapabilities,
        publish_request: RequestPublisher,
        now: float,
    ) -> None:
        super().__init__(listing, publish_request, now)
        self.capabilities = capabilities
        self.thermometer = Thermometer(capabilities.temperature_property)
        self.own_override = OwnOverride(capabilities)
        self.is_child_locked: bool | None = None
        self._writes = WriteTracker(MIN_RETRY_DELAY_SECONDS, FOLLOW_TIMEOUT_SECONDS)
        self._lock_writes = WriteTracker(MIN_RETRY_DELAY_SECONDS, FOLLOW_TIMEOUT_SECONDS)
        self._turns = TurnDetector(capabilities)
        self._published_properties: set[str] = set()
        self._changed_at: float | None = None
        # The last setpoint that the valve has rounded: as reported, and as written.
        self._rounded_setpoint: tuple[float, float] | None = None
        self._is_running: bool | None = None
        self._position_percent: float | None = None
        self._min_limit_c: float | None = None
        self._max_limit_c: float | None = None

    def hold_setpoint(self, setpoint_c: float | None, offset_c: float, now: float) -> None:
        if not self.is_available:
            return
        target = self.capabilities.build_target(setpoint_c, offset_c)
        if is_overridden := self.own_override.is_active(now):
            self._writes.restart_timeout()
        is_debouncing = self._changed_at is not None
        if (is_debouncing or is_overridden) and target == self._writes.target:
            return
        self._writes.replace_target(target)
        if writes := self._writes.take_due_writes(now):
            self._turns.record_writes(writes, self._writes.reported, now)
            self._publish_writes(writes, self._writes)

    def hold_child_lock(self, is_locked: bool, now: float) -> None:
        if self.is_available and (child_lock := self.capabilities.child_lock):
            self._lock_writes.replace_target(child_lock.build_target(is_locked))
            self._publish_writes(self._lock_writes.take_due_writes(now), self._lock_writes)

    def confirm_write(self, transaction: object) -> None:
        self._lock_writes.confirm_transaction(transaction)
        name = self._writes.confirm_transaction(transaction)
        if name is None:
            return
        # Some valves accept a mode but never publish it.
        value = self._writes.target.get(name)
        if isinstance(value, str | bool) and name not in self._published_properties:
            self._writes.reported[name] = value
        # What came before the response was Zigbee2MQTT's echo, not the valve's own report.
        if name in self.capabilities.gettable_properties:
            self._publish_request("get", {name: ""})

    def handle_state(self, state: State, now: float, is_replay: bool = False) -> None:
        super().handle_state(state, now, is_replay)
        self._read_measurements(state, now)
        self._read_limits(state)
        self._read_child_lock(state)
        if self.own_override.handle_state(state, now):
            self._turns.ignore_changes(until=now + SIDE_EFFECT_WINDOW_SECONDS)
            self._writes.skip_retry_delay()
        if not is_replay and not self._writes.has_unconfirmed_writes():
            self._turns.record_confirmed_report(now)
        controls = self._read_modes(state) | self._read_setpoint(state, now)
        self._published_properties |= controls.keys()
        reported = self._writes.reported | controls
        if is_replay or not self._writes.reported:
            self._turns.reset_baseline(reported)
        elif reported != self._writes.reported:
            self._changed_at = now
        self._writes.reported = reported

    def handle_restart(self, now: float) -> None:
        super().handle_restart(now)
        self._turns.ignore_changes(until=now + RESTART_SECONDS)
        self._turns.record_outage()
        self._writes.request_rewrite()

    def take_turn(self, now: float) -> float | None:
        """Return, once, the valve setpoint that a person has finished choosing."""
        if self._changed_at is None or now - self._changed_at < self._get_debounce_seconds():
            return None
        changed_at, self._changed_at = self._changed_at, None
        target = self._writes.target
        setpoint_c = self._turns.detect_turn(self._writes.reported, target, changed_at)
        if setpoint_c is None or self._is_clamped_target(setpoint_c):
            return None
        target_c = self._get_target_setpoint() or self.capabilities.valve_range.min_c
        return None if self.own_override.claim_setpoint(setpoint_c, target_c, now) else setpoint_c

    def forget_changes(self) -> None:
        """Call while the valve is in no room: nothing that it does there is a turn."""
        self._changed_at = None
        self._turns.reset_baseline(self._writes.reported)

    def is_open(self) -> bool | None:
        """Return None for a valve that has reported neither a running state nor a position."""
        if self._position_percent is None:
            return self._is_running
        return self._is_running or self._position_percent > MIN_OPEN_POSITION_PERCENT

    def get_shortfall(self) -> float | None:
        """Return how far the valve's own reading is below its written setpoint."""
        setpoint_c, measured_c = self._get_target_setpoint(), self.thermometer.get_reading()
        return (
            None if setpoint_c is None or measured_c is None else round(setpoint_c - measured_c, 2)
        )

    def has_reached_target(self) -> bool:
        return self.is_available and self._writes.has_reached_target()

    def is_following(self, now: float) -> bool:
        return not self._writes.is_overdue(now)

    def _resume_contact(self) -> None:
        self._writes.skip_retry_delay()
        self._turns.record_outage()
        super()._resume_contact()

    def _get_debounce_seconds(self) -> float:
        reported_c = read_number(self._writes.reported, self.capabilities.setpoint_property)
        target_c = self._get_target_setpoint()
        if self.capabilities.window_flag is None or reported_c is None or target_c is None:
            return DEBOUNCE_SECONDS
        is_suspect = reported_c >= MIN_DIAL_SETPOINT_C and is_window_setpoint(reported_c, target_c)
        return WINDOW_DEBOUNCE_SECONDS if is_suspect else DEBOUNCE_SECONDS

    def _get_target_setpoint(self) -> float | None:
        return read_number(self._writes.target, self.capabilities.setpoint_property)

    def _read_measurements(self, state: State, now: float) -> None:
        self.thermometer.handle_state(state, now)
        if (name := self.capabilities.running_state_property) and isinstance(state.get(name), str):
            self._is_running = state[name] == "heat"
        if (position := read_number(state, self.capabilities.position_property)) is not None:
            self._position_percent = position

    def _read_limits(self, state: State) -> None:
        capabilities = self.capabilities
        self._min_limit_c = read_number(state, capabilities.min_limit_property) or self._min_limit_c
        self._max_limit_c = read_number(state, capabilities.max_limit_property) or self._max_limit_c

    def _is_clamped_target(self, setpoint_c: float) -> bool:
        target_c = self._get_target_setpoint()
        if target_c is None:
            return False
        return setpoint_c == (self._min_limit_c if target_c < setpoint_c else self._max_limit_c)

    def _read_child_lock(self, state: State) -> None:
        child_lock = self.capabilities.child_lock
        if child_lock and (is_locked := child_lock.read_value(state)) is not None:
            self.is_child_locked = is_locked
            self._lock_writes.reported = child_lock.build_target(is_locked)

    def _read_modes(self, state: State) -> PropertyValues:
        modes = {
            name: state[name]
            for name in self.capabilities.manual_modes
            if isinstance(state.get(name), str | bool)
        }
        for (name, value), meaning in self.capabilities.mode_aliases.items():
            if state.get(name) == value:
                modes |= meaning
        return modes

    def _read_setpoint(self, state: State, now: float) -> PropertyValues:
        """Read a rounded form of the written setpoint as the written one."""
        name = self.capabilities.setpoint_property
        reported_c = read_number(state, name)
        if reported_c is None or abs(reported_c) > MAX_REPORTED_SETPOINT_C:
            return {}
        written_c = self._get_target_setpoint()
        if written_c is not None and self._is_rounding(reported_c, written_c, now):
            self._rounded_setpoint = (reported_c, written_c)
        if self._rounded_setpoint and self._rounded_setpoint[0] == reported_c:
            return {name: self._rounded_setpoint[1]}
        self._rounded_setpoint = None
        return {name: round_to_step(reported_c, FULL_SETPOINT_RANGE.step_c)}

    def _is_rounding(self, reported_c: float, written_c: float, now: float) -> bool:
        error_c = abs(reported_c - written_c)
        if error_c < NEAREST_ROUNDING_ERROR_C:
            return True
        # A larger error could also be one step of the dial, so it counts only just after a write.
        is_half_degree = reported_c % 1 == FULL_SETPOINT_RANGE.step_c
        name = self.capabilities.setpoint_property
        return (
            error_c < MAX_ROUNDING_ERROR_C
            and not is_half_degree
            and not self._writes.has_unconfirmed_writes()
            and self._turns.is_recent_value(name, written_c, now)
        )
