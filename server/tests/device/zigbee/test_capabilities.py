import json

import pytest

from dev.zigbee_simulator import build_binary, build_feature
from tepore.device.zigbee.device_list import parse_device_list
from tepore.domain.setpoint_range import SetpointRange

SETPOINT = "occupied_heating_setpoint"


def build_setpoint(value_min=5, value_max=30, value_step=0.5, access=7, **attributes):
    limits = {"value_min": value_min, "value_max": value_max, "value_step": value_step}
    return build_feature(SETPOINT, access, **limits, **attributes)


def build_enum(name, values, access=3, **attributes):
    return build_feature(name, access, values=values.split(), **attributes)


def build_climate(*features, **attributes):
    return {"type": "climate", "features": features, **attributes}


def parse_exposes(*exposes):
    coordinator = {"ieee_address": "0x0", "friendly_name": "Coordinator"}
    entry = {"ieee_address": "0x1", "friendly_name": "Den", "definition": {"exposes": exposes}}
    return parse_device_list(json.dumps([coordinator, entry]).encode())


def parse_capabilities(*features, siblings=()):
    [device] = parse_exposes(build_climate(*features), *siblings)
    return device.capabilities


@pytest.mark.parametrize(
    ("enums", "expected_modes"),
    [
        ([], {}),
        ([build_enum("system_mode", "off auto heat")], {"system_mode": "heat"}),
        ([build_enum("system_mode", "off auto")], {"system_mode": "auto"}),
        ([build_enum("system_mode", "off heat", access=1)], {}),
        ([build_enum("preset", "Program Manual")], {"preset": "Manual"}),
        ([build_enum("preset", "off eco comfort auto on")], {"preset": "comfort"}),
        ([build_enum("preset", "eco comfort boost")], {}),
        ([build_enum("preset", "hold program")], {"preset": "hold"}),
        ([build_enum("preset", "comfort program thermostat")], {"preset": "thermostat"}),
        ([build_binary("manual_mode")], {"manual_mode": True}),
        ([build_binary("schedule_mode", "ON", "OFF")], {"schedule_mode": "OFF"}),
        ([build_binary("temperature_setpoint_hold")], {}),
    ],
)
def test_target_disables_the_own_schedule(enums, expected_modes):
    capabilities = parse_capabilities(build_setpoint(), *enums)

    assert capabilities.build_target(20.5, 0) == {**expected_modes, SETPOINT: 20.5}


def test_schedule_switch_beside_the_climate_expose_is_used():
    siblings = [
        build_enum("power_up_status", "manual last_state"),
        build_enum("programming_operation_mode", "schedule setpoint"),
    ]

    capabilities = parse_capabilities(build_setpoint(), siblings=siblings)

    assert capabilities.manual_modes == {"programming_operation_mode": "setpoint"}


@pytest.mark.parametrize(("setpoint_c", "expected_hold"), [(20, True), (None, False)])
def test_timed_setpoint_hold_is_set_unless_the_valve_is_off(setpoint_c, expected_hold):
    hold = build_binary("temperature_setpoint_hold")
    duration = build_feature("temperature_setpoint_hold_duration", 3)
    system_mode = build_enum("system_mode", "off auto heat")

    capabilities = parse_capabilities(build_setpoint(), system_mode, siblings=[hold, duration])

    assert capabilities.build_target(setpoint_c, 0)["temperature_setpoint_hold"] is expected_hold


def test_heat_mode_that_forces_the_valve_open_is_avoided():
    description = "In the `heat` mode the valve will remain continuously heating."
    system_mode = build_enum("system_mode", "heat auto off", description=description)
    force = build_enum("force", "normal open close")

    capabilities = parse_capabilities(build_setpoint(), system_mode, siblings=[force])

    assert capabilities.manual_modes == {"system_mode": "auto"}


@pytest.mark.parametrize(
    ("enums", "expected_target"),
    [
        ([build_enum("system_mode", "off heat")], {"system_mode": "off"}),
        ([build_enum("preset", "auto manual off")], {"preset": "off"}),
        ([build_enum("system_mode", "heat")], {"system_mode": "heat", SETPOINT: 4}),
        ([build_enum("preset", "off on")], {SETPOINT: 4}),
    ],
)
def test_off_uses_the_off_mode_or_else_the_minimum(enums, expected_target):
    capabilities = parse_capabilities(build_setpoint(value_min=4), *enums)

    assert capabilities.build_target(None, offset_c=-2) == expected_target


@pytest.mark.parametrize(
    ("setpoint_c", "offset_c", "expected_c"), [(5, 0, 7), (20.5, 0, 21), (35, 0, 30), (20, 1.4, 19)]
)
def test_written_setpoint_is_rounded_and_clamped(setpoint_c, offset_c, expected_c):
    capabilities = parse_capabilities(build_setpoint(7, 30, 1))

    assert capabilities.build_target(setpoint_c, offset_c) == {SETPOINT: expected_c}


@pytest.mark.parametrize(
    ("limits", "offset_c", "expected_limits"),
    [
        ((7, 30, 1), 0, (7, 30, 1)),
        ((-45, 60, 0.1), 0, (5, 35, 0.5)),
        ((7, 30, 0.5), -1.5, (5.5, 28.5, 0.5)),
        ((10, 30, 0.05), 0.3, (10.5, 30, 0.5)),
    ],
)
def test_reported_range_holds_only_reachable_setpoints(limits, offset_c, expected_limits):
    capabilities = parse_capabilities(build_setpoint(*limits))

    assert capabilities.get_setpoint_range(offset_c) == SetpointRange(*expected_limits)


def test_each_endpoint_is_a_device_written_by_its_own_property():
    exposes = [
        build_climate(build_setpoint(property=f"{SETPOINT}_{endpoint}"), endpoint=endpoint)
        for endpoint in ("l1", "l2")
    ]

    targets = {
        device.address.endpoint: device.capabilities.build_target(20, 0)
        for device in parse_exposes(*exposes)
    }

    assert targets == {"l1": {f"{SETPOINT}_l1": 20}, "l2": {f"{SETPOINT}_l2": 20}}


@pytest.mark.parametrize(
    "setpoint",
    [
        build_setpoint(access=5),
        build_setpoint(22, 22, 1),
        build_setpoint(40, 80, 1),
        build_setpoint(value_step=0),
        build_setpoint(unit="°F"),
    ],
)
def test_endpoint_without_an_adjustable_room_setpoint_is_skipped(setpoint):
    assert parse_exposes(build_climate(setpoint)) == []
