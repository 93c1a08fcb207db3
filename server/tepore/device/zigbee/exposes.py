"""Derives a valve's capabilities from its Zigbee2MQTT exposes, with no per-model code."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import IntFlag
from typing import Any

from marshmallow import EXCLUDE, Schema, fields, post_load

from tepore.device.zigbee.capabilities import PropertyValues, ValveCapabilities
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, SetpointRange

SETPOINT_NAMES = ("occupied_heating_setpoint", "current_heating_setpoint")
# Enums that select the valve's own schedule, inside the climate expose or beside it.
SCHEDULE_SWITCH_NAMES = (
    "preset",
    "programming_operation_mode",
    "operating_mode",
    "work_mode",
    "zone_mode",
    "schedule_mode",
    "manual_mode",
    "mode_state",
    "mode",
)
MANUAL_VALUES = ("manual", "setpoint", "hold", "permanent_override")
# Binary switches that do the same, each with the state that disables the schedule.
MANUAL_BINARY_STATES = {"manual_mode": True, "schedule_mode": False}


class Access(IntFlag):
    PUBLISHED = 1
    SETTABLE = 2
    GETTABLE = 4


@dataclass(frozen=True)
class Expose:
    """Found by its name, but read and written by its property, which includes the endpoint."""

    type: str
    name: str = ""
    property: str = ""
    description: str = ""
    endpoint: str | None = None
    access: int = 0
    unit: str = "°C"
    value_min: float = FULL_SETPOINT_RANGE.min_c
    value_max: float = FULL_SETPOINT_RANGE.max_c
    value_step: float = FULL_SETPOINT_RANGE.step_c
    values: Sequence[Any] = ()
    value_on: Any = None
    value_off: Any = None
    features: Sequence["Expose"] = ()

    def find_value(self, *candidates: str) -> str | None:
        """Return this enum's spelling of the first candidate that it offers."""
        spellings = {value.lower(): value for value in self.values if isinstance(value, str)}
        return next((spellings[name] for name in candidates if name in spellings), None)


class ExposeSchema(Schema):
    class Meta:
        unknown = EXCLUDE

    type = fields.String(required=True)
    name = fields.String()
    property = fields.String()
    description = fields.String()
    endpoint = fields.String(allow_none=True)
    access = fields.Integer()
    unit = fields.String()
    value_min = fields.Float()
    value_max = fields.Float()
    value_step = fields.Float()
    values = fields.List(fields.Raw(allow_none=True))
    value_on = fields.Raw(allow_none=True)
    value_off = fields.Raw(allow_none=True)
    features = fields.List(fields.Nested(lambda: ExposeSchema()))

    @post_load
    def build_expose(self, data: dict[str, Any], **kwargs: Any) -> Expose:
        return Expose(**data)


def derive_capabilities(climate: Expose, exposes: Sequence[Expose]) -> ValveCapabilities | None:
    """Return None unless climate, one of the device's exposes, has an adjustable °C setpoint."""
    setpoint = _find_feature(climate.features, SETPOINT_NAMES, Access.SETTABLE)
    if setpoint is None or setpoint.unit != "°C" or setpoint.value_step <= 0:
        return None
    siblings = [expose for expose in exposes if expose.endpoint == climate.endpoint]
    features = [*climate.features, *siblings]
    temperature = _find_feature(features, ["local_temperature"], Access.PUBLISHED)
    running_state = _find_feature(climate.features, ["running_state"], Access.PUBLISHED)
    manual_modes, off_modes = _choose_modes(features)
    used_properties = {
        *manual_modes,
        *(feature.property for feature in (setpoint, temperature, running_state) if feature),
    }
    gettable = {feature.property for feature in features if feature.access & Access.GETTABLE}
    capabilities = ValveCapabilities(
        setpoint_property=setpoint.property,
        valve_range=SetpointRange(setpoint.value_min, setpoint.value_max, setpoint.value_step),
        temperature_property=temperature.property if temperature else None,
        running_state_property=running_state.property if running_state else None,
        gettable_properties=tuple(sorted(used_properties & gettable)),
        manual_modes=manual_modes,
        off_modes=off_modes,
    )
    usable_range = capabilities.get_setpoint_range(offset_c=0)
    return capabilities if usable_range.min_c < usable_range.max_c else None


def _find_feature(
    features: Sequence[Expose], names: Sequence[str], access: Access
) -> Expose | None:
    matches = (feature for feature in features if feature.name in names and feature.access & access)
    return next(matches, None)


def _choose_modes(features: Sequence[Expose]) -> tuple[PropertyValues, PropertyValues]:
    """Return the manual modes and the off modes."""
    schedule_mode = _choose_schedule_mode(features) or _choose_binary_schedule_mode(features)
    manual_modes = _choose_system_mode(features) | schedule_mode
    off_modes = _choose_off_mode(features, manual_modes)
    # A hold that has a duration overrides the schedule. One without it only prevents changes.
    hold = _find_feature(features, ["temperature_setpoint_hold"], Access.SETTABLE)
    duration = _find_feature(features, ["temperature_setpoint_hold_duration"], Access.SETTABLE)
    if hold and duration and not schedule_mode:
        manual_modes[hold.property] = hold.value_on
        if off_modes:
            off_modes[hold.property] = hold.value_off
    return manual_modes, off_modes


def _choose_system_mode(features: Sequence[Expose]) -> PropertyValues:
    system_mode = _find_feature(features, ["system_mode"], Access.SETTABLE)
    if system_mode is None:
        return {}
    # On these valves "heat" is an alias of force=open, which heats whatever the setpoint.
    has_force_switch = _find_feature(features, ["force"], Access.SETTABLE) is not None
    if has_force_switch and "continuously heating" in system_mode.description:
        value = system_mode.find_value("auto")
    else:
        value = system_mode.find_value("heat", "auto")
    return {system_mode.property: value} if value else {}


def _choose_schedule_mode(features: Sequence[Expose]) -> PropertyValues:
    for name in SCHEDULE_SWITCH_NAMES:
        switch = _find_feature(features, [name], Access.SETTABLE)
        if switch is None:
            continue
        value = switch.find_value(*MANUAL_VALUES)
        if value is None and switch.find_value("auto", "schedule", "program"):
            # With no manual value, only a fixed level leaves the schedule.
            value = switch.find_value("heat", "thermostat", "user", "comfort")
        if value:
            return {switch.property: value}
    return {}


def _choose_binary_schedule_mode(features: Sequence[Expose]) -> PropertyValues:
    for name, is_on in MANUAL_BINARY_STATES.items():
        switch = _find_feature(features, [name], Access.SETTABLE)
        if switch and switch.type == "binary":
            return {switch.property: switch.value_on if is_on else switch.value_off}
    return {}


def _choose_off_mode(features: Sequence[Expose], manual_modes: PropertyValues) -> PropertyValues:
    """Use only a property of manual_modes, so that the next setpoint switches the valve on."""
    for name in ("system_mode", *SCHEDULE_SWITCH_NAMES):
        switch = _find_feature(features, [name], Access.SETTABLE)
        if switch and switch.property in manual_modes and (value := switch.find_value("off")):
            return {switch.property: value}
    return {}
