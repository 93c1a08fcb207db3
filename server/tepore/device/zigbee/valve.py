from collections.abc import Callable
from typing import Any

from tepore.device.driver import DriverReading
from tepore.device.zigbee.capabilities import PropertyValues, ValveCapabilities
from tepore.device.zigbee.turn_detector import TurnDetector
from tepore.device.zigbee.write_tracker import WriteTracker
from tepore.domain.temperature import MAX_SENSOR_TEMPERATURE_C, MIN_SENSOR_TEMPERATURE_C
from tepore.schemas.device_messages import DeviceFault

# A valve publishes each step of a turn, and its stale setpoint just before a new one.
DEBOUNCE_SECONDS = 2
# Larger magnitudes, such as -327.68 and 255, encode "no value".
MAX_REPORTED_SETPOINT_C = 100

# Takes a topic below the device's own, and a JSON payload.
RequestPublisher = Callable[[str, dict[str, Any]], None]


class Valve:
    """One climate endpoint, as seen through Zigbee2MQTT's messages.

    Here and in its trackers, now is in seconds of a monotonic clock: an NTP step after boot must
    neither expire nor suspend a timeout.
    """

    def __init__(self, capabilities: ValveCapabilities, publish_request: RequestPublisher) -> None:
        self.capabilities = capabilities
        self._publish_request = publish_request
        self._writes = WriteTracker()
        self._turns = TurnDetector(capabilities)
        self._published_properties: set[str] = set()
        self._changed_at: float | None = None
        self._temperature_c: float | None = None
        self._heating_active: bool | None = None

    def resume_contact(self) -> None:
        """Call when the valve becomes reachable: it may otherwise stay silent for an hour."""
        self._writes.skip_retry_delay()
        self._turns.record_outage()
        if self.capabilities.gettable_properties:
            self._publish_request("get", dict.fromkeys(self.capabilities.gettable_properties, ""))

    def hold_setpoint(self, setpoint_c: float | None, offset_c: float, now: float) -> None:
        target = self.capabilities.build_target(setpoint_c, offset_c)
        is_debouncing = self._changed_at is not None
        if is_debouncing and target == self._writes.target:
            return
        self._writes.set_target(target)
        if writes := self._writes.take_due_writes(now):
            self._turns.record_writes(writes, self._writes.reported, now)
        # One property a request: Zigbee2MQTT skips a second key that shares a converter.
        for name, value in writes.items():
            transaction = self._writes.start_transaction(name)
            self._publish_request("request/set", {name: value, "transaction": transaction})

    def confirm_write(self, transaction: object) -> None:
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

    def handle_state(self, state: dict[str, Any], now: float, is_replay: bool = False) -> None:
        """With is_replay, state may come from a cache that is older than what is known."""
        self._read_measurements(state)
        if not is_replay and not self._writes.has_unconfirmed_writes():
            self._turns.record_confirmed_report(now)
        controls = self._read_controls(state)
        self._published_properties |= controls.keys()
        reported = self._writes.reported | controls
        if is_replay or not self._writes.reported:
            self._turns.reset_baseline(reported)
        elif reported != self._writes.reported:
            self._changed_at = now
        self._writes.reported = reported

    def take_turn(self, now: float) -> float | None:
        """Return, once, the valve setpoint that a person has finished choosing."""
        if self._changed_at is None or now - self._changed_at < DEBOUNCE_SECONDS:
            return None
        changed_at, self._changed_at = self._changed_at, None
        return self._turns.detect_turn(self._writes.reported, self._writes.target, changed_at)

    def get_reading(self, now: float) -> DriverReading:
        fault = DeviceFault.NOT_FOLLOWING if self._writes.is_overdue(now) else None
        return DriverReading(self._temperature_c, self._heating_active, fault)

    def _read_measurements(self, state: dict[str, Any]) -> None:
        if (name := self.capabilities.temperature_property) and name in state:
            is_valid = _is_in_range(state[name], MIN_SENSOR_TEMPERATURE_C, MAX_SENSOR_TEMPERATURE_C)
            self._temperature_c = round(state[name], 1) if is_valid else None
        if (name := self.capabilities.running_state_property) and isinstance(state.get(name), str):
            self._heating_active = state[name] == "heat"

    def _read_controls(self, state: dict[str, Any]) -> PropertyValues:
        values = {
            name: state[name]
            for name in self.capabilities.manual_modes
            if isinstance(state.get(name), str | bool)
        }
        # Not valve_range: some dials turn past the range that Zigbee2MQTT can write.
        name = self.capabilities.setpoint_property
        if _is_in_range(state.get(name), -MAX_REPORTED_SETPOINT_C, MAX_REPORTED_SETPOINT_C):
            values[name] = round(state[name], 2)
        return values


def _is_in_range(value: object, minimum: float, maximum: float) -> bool:
    if isinstance(value, bool) or not isinstance(value, int | float):
        return False
    return minimum <= value <= maximum
