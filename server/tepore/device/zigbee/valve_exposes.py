"""Derives a valve's capabilities from its exposes."""

import math
from collections.abc import Sequence

from tepore.device.zigbee.capabilities import Flag, ValveCapabilities
from tepore.device.zigbee.exposes import Access, Expose, find_feature, list_setting_switches
from tepore.device.zigbee.valve_modes import can_heat, choose_modes
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, SetpointRange

SETPOINT_NAMES = ("occupied_heating_setpoint", "current_heating_setpoint")
POSITION_NAMES = ("pi_heating_demand", "position", "valve_opening")
MIN_LIMIT_NAMES = (
    "min_heat_setpoint",
    "min_heat_setpoint_limit",
    "min_temperature",
    "min_temperature_limit",
)
MAX_LIMIT_NAMES = (
    "max_heat_setpoint",
    "max_heat_setpoint_limit",
    "max_temperature",
    "max_temperature_limit",
    "upper_temp",
    "upper_temperature_limit",
)
WINDOW_STATE_NAMES = (
    "window",
    "window_open",
    "window_open_flag",
    "window_open_internal",
    "window_state",
    "open_window_detected",
    "open_window_status",
)
WINDOW_DETECTION_NAMES = ("window_detection", "open_window", "open_window_detection")
PRESET_SWITCH_NAMES = ("away_mode", "eco_mode", "frost_mode", "frost_protection", "holiday_enabled")


def derive_valve_capabilities(
    climate: Expose, exposes: Sequence[Expose]
) -> ValveCapabilities | None:
    """Return None unless climate, one of the device's exposes, heats to a setpoint in °C."""
    setpoint = find_feature(climate.features, SETPOINT_NAMES, Access.SETTABLE)
    if setpoint is None or setpoint.unit != "°C" or setpoint.value_step <= 0:
        return None
    siblings = [expose for expose in exposes if expose.endpoint == climate.endpoint]
    shared = [expose for expose in exposes if expose.name in ("master_power", "child_lock")]
    features = [*climate.features, *siblings, *list_setting_switches(siblings)]
    features += [expose for expose in shared if expose.endpoint is None]
    if not can_heat(features):
        return None
    temperature = find_feature(features, ["local_temperature"], Access.PUBLISHED)
    running_state = find_feature(climate.features, ["running_state"], Access.PUBLISHED)
    percentages = [feature for feature in features if feature.unit == "%"]
    position = find_feature(percentages, POSITION_NAMES, Access.PUBLISHED)
    min_limit = find_feature(features, MIN_LIMIT_NAMES, Access.PUBLISHED)
    max_limit = find_feature(features, MAX_LIMIT_NAMES, Access.PUBLISHED)
    manual_modes, off_modes = choose_modes(features)
    read_features = (setpoint, temperature, running_state, position)
    used_properties = {*manual_modes, *(feature.property for feature in read_features if feature)}
    gettable = {feature.property for feature in features if feature.access & Access.GETTABLE}
    window_flag = _find_window_flag(features)
    capabilities = ValveCapabilities(
        setpoint_property=setpoint.property,
        valve_range=_derive_valve_range(setpoint),
        temperature_property=temperature.property if temperature else None,
        running_state_property=running_state.property if running_state else None,
        gettable_properties=tuple(sorted(used_properties & gettable)),
        manual_modes=manual_modes,
        off_modes=off_modes,
        position_property=position.property if position else None,
        min_limit_property=min_limit.property if min_limit else None,
        max_limit_property=max_limit.property if max_limit else None,
        child_lock=_find_child_lock(features),
        window_flag=window_flag,
        window_detection_flag=None
        if window_flag
        else _find_switch(features, *WINDOW_DETECTION_NAMES),
        boost_flag=_find_switch(features, "boost_heating"),
        preset_flags=tuple(
            flag for name in PRESET_SWITCH_NAMES if (flag := _find_switch(features, name))
        ),
    )
    usable_range = capabilities.get_setpoint_range(offset_c=0)
    return capabilities if usable_range.min_c < usable_range.max_c else None


def _derive_valve_range(setpoint: Expose) -> SetpointRange:
    """Use multiples of 0.5 °C: most converters round to that, whatever step they expose."""
    app_step_c = FULL_SETPOINT_RANGE.step_c
    step_c = math.ceil(setpoint.value_step / app_step_c) * app_step_c
    return SetpointRange(setpoint.value_min, setpoint.value_max, step_c)


def _find_switch(features: Sequence[Expose], *names: str) -> Flag | None:
    switch = find_feature(features, names, Access.SETTABLE)
    if switch is None or switch.type != "binary":
        return None
    return Flag(switch.property, switch.value_on, switch.value_off)


def _find_child_lock(features: Sequence[Expose]) -> Flag | None:
    if child_lock := _find_switch(features, "child_lock"):
        return child_lock
    lockout = find_feature(features, ["keypad_lockout"], Access.SETTABLE)
    if lockout is None:
        return None
    locked = lockout.find_value("lock", "lock1", "lock_full", "level_1")
    unlocked = lockout.find_value("unlock", "no_lockout")
    return Flag(lockout.property, locked, unlocked) if locked and unlocked else None


def _find_window_flag(features: Sequence[Expose]) -> Flag | None:
    read_only = [feature for feature in features if not feature.access & Access.SETTABLE]
    window = find_feature(read_only, WINDOW_STATE_NAMES, Access.PUBLISHED)
    if window is None:
        return None
    open_value = window.find_value("open", "opened", "detected") or window.value_on
    return Flag(window.property, open_value, window.value_off) if open_value else None
