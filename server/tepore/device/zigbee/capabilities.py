"""How to read and write each kind of device."""

import math
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any

from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, SetpointRange, round_to_step

# Zigbee2MQTT property names with their values. The setpoint is the only number.
PropertyValues = dict[str, float | str | bool]
# A device's state message.
State = Mapping[str, Any]


def read_number(state: State, property_name: str | None) -> float | None:
    """Accept a numeric string too, which is what some converters publish."""
    value = state.get(property_name) if property_name else None
    if isinstance(value, bool) or not isinstance(value, int | float | str):
        return None
    try:
        number = float(value)
    except (ValueError, OverflowError):
        return None
    return number if math.isfinite(number) else None


@dataclass(frozen=True)
class Flag:
    """A property with two meaningful values."""

    property: str
    value_on: str | bool
    value_off: str | bool

    def read_value(self, state: State) -> bool | None:
        value = state.get(self.property)
        return value == self.value_on if isinstance(value, str | int) else None

    def build_target(self, is_on: bool) -> PropertyValues:
        return {self.property: self.value_on if is_on else self.value_off}


@dataclass(frozen=True)
class BatteryCapabilities:
    level_property: str | None = None
    low_flag: Flag | None = None


@dataclass(frozen=True)
class SensorCapabilities:
    temperature_property: str
    gettable_properties: tuple[str, ...] = ()


@dataclass(frozen=True)
class ContactCapabilities:
    open_flag: Flag
    gettable_properties: tuple[str, ...] = ()


@dataclass(frozen=True)
class RelayCapabilities:
    switch: Flag
    timer_property: str
    """Takes the seconds after which the relay switches itself off."""
    gettable_properties: tuple[str, ...] = ()


@dataclass(frozen=True, kw_only=True)
class ValveCapabilities:
    """How to read and write one climate endpoint. valve_range is in the valve's own degrees."""

    setpoint_property: str
    valve_range: SetpointRange
    temperature_property: str | None
    running_state_property: str | None
    gettable_properties: tuple[str, ...]
    manual_modes: PropertyValues
    """The modes in which the valve holds the written setpoint and ignores its own schedule."""
    off_modes: PropertyValues
    """The modes that switch the valve off. Empty if it has none."""
    mode_aliases: Mapping[tuple[str, str], PropertyValues] = field(default_factory=dict)
    """What a published property and value mean, where that differs from what is written."""
    position_property: str | None = None
    min_limit_property: str | None = None
    max_limit_property: str | None = None
    """Limits that a user has set on the valve, to which it clamps a written setpoint."""
    child_lock: Flag | None = None
    window_flag: Flag | None = None
    """On while the valve has detected an open window."""
    window_detection_flag: Flag | None = None
    """On while a valve that has no window_flag may close by itself for an open window."""
    boost_flag: Flag | None = None
    preset_flags: tuple[Flag, ...] = ()
    """Switches such as away_mode, a change of which changes the setpoint."""

    def get_setpoint_range(self, offset_c: float) -> SetpointRange:
        """Return the corrected setpoints that both the valve and the app can hold."""
        corrected_range = SetpointRange(
            self.add_offset(self.valve_range.min_c, offset_c),
            self.add_offset(self.valve_range.max_c, offset_c),
            self.valve_range.step_c,
        )
        return intersect_ranges([corrected_range, FULL_SETPOINT_RANGE])

    def add_offset(self, valve_setpoint_c: float, offset_c: float) -> float:
        """Invert build_target, which subtracts the offset and rounds to the valve's step."""
        return round(valve_setpoint_c - round_to_step(-offset_c, self.valve_range.step_c), 2)

    def build_target(self, setpoint_c: float | None, offset_c: float) -> PropertyValues:
        """Return the values to write, in order: a mode change can reset the setpoint."""
        if setpoint_c is not None:
            valve_setpoint_c = self.valve_range.fit_setpoint(setpoint_c - offset_c)
            return {**self.manual_modes, self.setpoint_property: valve_setpoint_c}
        # No setpoint goes with an off mode, because writing one switches some valves back on.
        if self.off_modes:
            return dict(self.off_modes)
        return {**self.manual_modes, self.setpoint_property: self.valve_range.min_c}


Capabilities = ValveCapabilities | SensorCapabilities | ContactCapabilities | RelayCapabilities


def intersect_ranges(ranges: Sequence[SetpointRange]) -> SetpointRange:
    """If the ranges share no two setpoints, min_c of the result is not below its max_c."""
    step_c = max(setpoint_range.step_c for setpoint_range in ranges)
    min_c = max(setpoint_range.min_c for setpoint_range in ranges)
    max_c = min(setpoint_range.max_c for setpoint_range in ranges)
    return SetpointRange(
        math.ceil(min_c / step_c) * step_c, math.floor(max_c / step_c) * step_c, step_c
    )
