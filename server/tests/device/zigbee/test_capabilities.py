import pytest

from dev.zigbee.devices import build_binary, build_feature
from tepore.domain.setpoint_range import SetpointRange
from tests.device.zigbee.exposes import (
    SETPOINT,
    build_climate,
    build_enum,
    build_setpoint,
    build_switch,
    parse_capabilities,
    parse_exposes,
)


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
        ((10, 30, 0.05), 0.3, (10.5, 30.5, 0.5)),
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
        device.endpoint: device.capabilities.build_target(20, 0)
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


@pytest.mark.parametrize("modes", ["cool dry fan_only", "off auto cool"])
def test_device_that_cannot_heat_is_skipped(modes):
    assert parse_exposes(build_climate(build_setpoint(), build_enum("system_mode", modes))) == []


@pytest.mark.parametrize("power", [build_binary("state", "ON", "OFF"), build_switch()])
@pytest.mark.parametrize(
    ("setpoint_c", "expected_writes"),
    [(20, [("state", "ON"), ("system_mode", "heat"), (SETPOINT, 20)]), (None, [("state", "OFF")])],
)
def test_separate_power_switch_follows_the_power(power, setpoint_c, expected_writes):
    system_mode = build_enum("system_mode", "cool heat")

    capabilities = parse_capabilities(build_setpoint(16), system_mode, siblings=[power])

    assert list(capabilities.build_target(setpoint_c, 0).items()) == expected_writes


def test_output_relay_beside_an_off_mode_is_not_written():
    system_mode = build_enum("system_mode", "off heat")

    capabilities = parse_capabilities(build_setpoint(), system_mode, siblings=[build_switch()])

    assert capabilities.manual_modes == {"system_mode": "heat"}


@pytest.mark.parametrize(
    ("setting", "expected_value"),
    [
        (build_binary("heating_mode", "ON", "OFF"), "ON"),
        (build_binary("summer_mode", "ON", "OFF"), "OFF"),
        (build_enum("run_mode", "heat_mode cool_mode"), "heat_mode"),
        (build_enum("mode", "regulator thermostat"), "thermostat"),
    ],
)
def test_setting_that_stops_the_heating_is_written(setting, expected_value):
    capabilities = parse_capabilities(build_setpoint(), siblings=[setting])

    assert capabilities.manual_modes == {setting["name"]: expected_value}


@pytest.mark.parametrize(
    ("model", "setpoint_c", "expected_target"),
    [
        ("COZB0001", 20, {"system_mode": "auto", SETPOINT: 20}),
        ("TR-M2Z", 20, {"system_mode": "heat", SETPOINT: 20}),
        ("SBTR-001AEU", 20, {"system_mode": "heat", "manual_mode": False, SETPOINT: 20}),
        ("BAB-1413_Pro", None, {"preset": "manual", SETPOINT: 5}),
        ("HY08WE", None, {"state": "OFF"}),
    ],
)
def test_model_exception_replaces_the_derived_modes(model, setpoint_c, expected_target):
    enums = [build_enum("system_mode", "off auto heat"), build_enum("preset", "schedule comfort")]

    capabilities = parse_capabilities(build_setpoint(), *enums, model=model)

    assert capabilities.build_target(setpoint_c, 0) == expected_target
