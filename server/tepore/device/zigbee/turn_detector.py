import math

from tepore.device.zigbee.capabilities import PropertyValues, ValveCapabilities
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE

# Both windows start at the valve's first message after the writes are confirmed, because a
# sleeping valve can publish its old setpoint long after Zigbee2MQTT has echoed the new one.
STALE_VALUE_WINDOW_SECONDS = 120
SIDE_EFFECT_WINDOW_SECONDS = 15
# Some dials turn past the range that Zigbee2MQTT can write, as far as this and the app's maximum.
MIN_DIAL_SETPOINT_C = 4


class TurnDetector:
    """Tells a turn by hand from the stale values, echoes and side effects of our own writes."""

    def __init__(self, capabilities: ValveCapabilities) -> None:
        self._capabilities = capabilities
        self._previous: PropertyValues = {}
        self._recent_values: set[tuple[str, float | str | bool]] = set()
        self._expects_side_effects = False
        self._may_have_missed_reports = False
        self._first_report_at: float | None = None
        self._ignored_until = -math.inf

    def record_writes(self, writes: PropertyValues, reported: PropertyValues, now: float) -> None:
        self._expire_windows(now)
        self._recent_values |= {*reported.items(), *writes.items()}
        # After a mode change, or with the old setpoint unknown, any value may come back.
        setpoint_property = self._capabilities.setpoint_property
        is_setpoint_known = setpoint_property in reported and not self._may_have_missed_reports
        if writes.keys() != {setpoint_property} or not is_setpoint_known:
            self._expects_side_effects = True
        self._first_report_at = None

    def record_confirmed_report(self, now: float) -> None:
        if self._first_report_at is None:
            self._first_report_at = now
        self._may_have_missed_reports = False

    def record_outage(self) -> None:
        self._may_have_missed_reports = True

    def ignore_changes(self, until: float) -> None:
        """Call when something other than a person explains the valve's next values."""
        self._ignored_until = max(self._ignored_until, until)

    def is_recent_value(self, name: str, value: float, now: float) -> bool:
        self._expire_windows(now)
        return (name, value) in self._recent_values

    def reset_baseline(self, reported: PropertyValues) -> None:
        self._previous = dict(reported)

    def detect_turn(
        self, reported: PropertyValues, target: PropertyValues, changed_at: float
    ) -> float | None:
        """Return the valve setpoint that a person chose, if that explains the changed values."""
        self._expire_windows(changed_at)
        previous, self._previous = self._previous, dict(reported)
        unexplained = reported.items() - previous.items() - target.items() - self._recent_values
        changed_properties = {name for name, _value in unexplained if name in previous}
        if self._expects_side_effects or changed_at < self._ignored_until or not changed_properties:
            return None
        setpoint_c = self._interpret_change(reported, target, changed_properties)
        had_followed = self._first_report_at is not None and target.items() <= previous.items()
        if setpoint_c is not None and had_followed:
            # No write is still pending, so a turn back must count too.
            self._recent_values.clear()
        return setpoint_c

    def _interpret_change(
        self, reported: PropertyValues, target: PropertyValues, changed_properties: set[str]
    ) -> float | None:
        capabilities = self._capabilities
        if capabilities.off_modes and capabilities.off_modes.items() <= reported.items():
            return None if target == capabilities.off_modes else capabilities.valve_range.min_c
        # In another mode the setpoint comes from the valve's own schedule or preset.
        for name, value in capabilities.manual_modes.items():
            if name in changed_properties and reported[name] != value:
                return None
        setpoint_c = reported.get(capabilities.setpoint_property)
        min_c = min(capabilities.valve_range.min_c, MIN_DIAL_SETPOINT_C)
        max_c = max(capabilities.valve_range.max_c, FULL_SETPOINT_RANGE.max_c)
        if isinstance(setpoint_c, int | float) and min_c <= setpoint_c <= max_c:
            return setpoint_c
        return None

    def _expire_windows(self, now: float) -> None:
        if self._first_report_at is None:
            return
        if now - self._first_report_at >= SIDE_EFFECT_WINDOW_SECONDS:
            self._expects_side_effects = False
        if now - self._first_report_at >= STALE_VALUE_WINDOW_SECONDS:
            self._recent_values.clear()
