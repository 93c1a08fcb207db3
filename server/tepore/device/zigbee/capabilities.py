import math
from dataclasses import dataclass

from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, SetpointRange, round_to_step

# Zigbee2MQTT property names with their values. The setpoint is the only number.
PropertyValues = dict[str, float | str | bool]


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

    def get_setpoint_range(self, offset_c: float) -> SetpointRange:
        """Return the corrected setpoints that both the valve and the app can hold."""
        app_step_c = FULL_SETPOINT_RANGE.step_c
        step_c = math.ceil(self.valve_range.step_c / app_step_c) * app_step_c
        min_c = max(self.add_offset(self.valve_range.min_c, offset_c), FULL_SETPOINT_RANGE.min_c)
        max_c = min(self.add_offset(self.valve_range.max_c, offset_c), FULL_SETPOINT_RANGE.max_c)
        return SetpointRange(
            math.ceil(min_c / step_c) * step_c, math.floor(max_c / step_c) * step_c, step_c
        )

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
