"""Chooses the modes that make a valve hold a written setpoint, and those that switch it off."""

from collections.abc import Sequence

from tepore.device.zigbee.capabilities import PropertyValues
from tepore.device.zigbee.exposes import Access, Expose, find_feature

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
# Settings under any other value of which the device cools, or ignores its setpoint.
HEATING_SETTINGS = {
    "master_power": "on",
    "heating_mode": "on",
    "summer_mode": "off",
    "heating_cooling_mode": "heat",
    "run_mode": "heat_mode",
    "mode": "thermostat",
}


def can_heat(features: Sequence[Expose]) -> bool:
    system_mode = find_feature(features, ["system_mode"], Access.PUBLISHED | Access.SETTABLE)
    if system_mode is None or system_mode.find_value("heat"):
        return True
    return system_mode.find_value("cool", "dry", "fan_only") is None


def choose_modes(features: Sequence[Expose]) -> tuple[PropertyValues, PropertyValues]:
    """Return the manual modes, in the order in which to write them, and the off modes."""
    schedule_mode = _choose_schedule_mode(features) or _choose_binary_schedule_mode(features)
    manual_modes = _choose_heating_settings(features) | _choose_system_mode(features)
    manual_modes |= schedule_mode
    off_modes = _choose_off_mode(features, manual_modes)
    if power := _find_power_switch(features, has_off_mode=bool(off_modes)):
        manual_modes = {power.property: power.value_on} | manual_modes
        off_modes = off_modes or {power.property: power.value_off}
    # A hold that has a duration overrides the schedule. One without it only prevents changes.
    hold = find_feature(features, ["temperature_setpoint_hold"], Access.SETTABLE)
    duration = find_feature(features, ["temperature_setpoint_hold_duration"], Access.SETTABLE)
    if hold and duration and not schedule_mode:
        manual_modes[hold.property] = hold.value_on
        if off_modes:
            off_modes[hold.property] = hold.value_off
    return manual_modes, off_modes


def _find_power_switch(features: Sequence[Expose], has_off_mode: bool) -> Expose | None:
    if power := find_feature(features, ["state"], Access.SETTABLE):
        return power
    # Beside an off mode, a switch expose is the output relay, which the device drives itself.
    switches = [
        part for feature in features if feature.type == "switch" for part in feature.features
    ]
    power_switches = [switch for switch in switches if switch.property == "state"]
    return None if has_off_mode else find_feature(power_switches, ["state"], Access.SETTABLE)


def _choose_heating_settings(features: Sequence[Expose]) -> PropertyValues:
    return {
        setting.property: value
        for name, required_value in HEATING_SETTINGS.items()
        if (setting := find_feature(features, [name], Access.SETTABLE))
        and (value := setting.find_value(required_value))
    }


def _choose_system_mode(features: Sequence[Expose]) -> PropertyValues:
    system_mode = find_feature(features, ["system_mode"], Access.SETTABLE)
    if system_mode is None:
        return {}
    # On these valves "heat" is an alias of force=open, which heats whatever the setpoint.
    has_force_switch = find_feature(features, ["force"], Access.SETTABLE) is not None
    if has_force_switch and "continuously heating" in system_mode.description:
        value = system_mode.find_value("auto")
    else:
        value = system_mode.find_value("heat", "auto")
    return {system_mode.property: value} if value else {}


def _choose_schedule_mode(features: Sequence[Expose]) -> PropertyValues:
    for name in SCHEDULE_SWITCH_NAMES:
        switch = find_feature(features, [name], Access.SETTABLE)
        if switch is None or switch.type != "enum":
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
        switch = find_feature(features, [name], Access.SETTABLE)
        if switch and switch.type == "binary":
            return {switch.property: switch.value_on if is_on else switch.value_off}
    return {}


def _choose_off_mode(features: Sequence[Expose], manual_modes: PropertyValues) -> PropertyValues:
    """Use only a property of manual_modes, so that the next setpoint switches the valve on."""
    for name in ("system_mode", *SCHEDULE_SWITCH_NAMES):
        switch = find_feature(features, [name], Access.SETTABLE)
        if switch is None or switch.type != "enum" or switch.property not in manual_modes:
            continue
        if value := switch.find_value("off", "pause"):
            return {switch.property: value}
    return {}
