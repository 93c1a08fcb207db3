import pytest

from dev.zigbee.devices import build_binary, build_feature
from tepore.device.zigbee.capabilities import (
    ContactCapabilities,
    RelayCapabilities,
    SensorCapabilities,
    ValveCapabilities,
)
from tests.device.zigbee.exposes import build_climate, build_setpoint, build_switch, parse_exposes

TEMPERATURE = build_feature("temperature", 1, unit="°C")


@pytest.mark.parametrize(
    ("exposes", "expected_types"),
    [
        ([TEMPERATURE], [SensorCapabilities]),
        ([TEMPERATURE, build_binary("contact", False, True, 1)], [ContactCapabilities]),
        ([TEMPERATURE, build_switch()], [RelayCapabilities]),
        ([build_switch(), build_climate(build_setpoint())], [ValveCapabilities]),
        ([build_switch("away_mode")], []),
        ([build_switch() | {"type": "light"}], []),
    ],
)
def test_device_is_listed_by_its_main_use(exposes, expected_types):
    assert [type(listing.capabilities) for listing in parse_exposes(*exposes)] == expected_types


def test_each_channel_of_a_relay_has_its_own_id_and_timer():
    listings = parse_exposes(*(build_switch(f"state_{name}", endpoint=name) for name in ("a", "b")))

    assert [(listing.id[-3:], listing.capabilities.timer_property) for listing in listings] == [
        ("1/a", "on_time_a"),
        ("1/b", "on_time_b"),
    ]


def test_exposed_countdown_is_the_timer_of_a_relay():
    [listing] = parse_exposes(build_switch(), build_feature("countdown", 3, unit="s"))

    assert listing.capabilities.timer_property == "countdown"


@pytest.mark.parametrize(("values", "open_value"), [((False, True), False), (("ON", "OFF"), "OFF")])
def test_window_is_open_while_its_contact_is_broken(values, open_value):
    [listing] = parse_exposes(build_binary("contact", *values, access=1))

    assert listing.capabilities.open_flag.read_value({"contact": open_value}) is True
