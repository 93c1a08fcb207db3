import pytest
from sqlalchemy import func, select

from tepore.extensions import db
from tepore.models import Bridge
from tepore.services.bridges import inventory
from tests.support.bridges import SENSOR_ID, VALVE_ID, build_boiler, build_device
from tests.support.devices import run_service


def test_found_device_reaches_members_live(home_bridge, member):
    live = member.connect_live()

    home_bridge.send_inventory(devices=[build_device(SENSOR_ID, "sensor", temperature_c=19.4)])

    (device,) = live.list_events("bridgeChanged")[-1]["bridge"]["devices"]
    assert device["temperatureC"] == 19.4


@pytest.mark.parametrize(
    ("name", "expected"),
    [("<b>#/+</b>", "<b>#/+</b>"), ("a\0b\ud800", "a b "), ("x" * 500, "x" * 64)],
    ids=["markup", "unstorable", "long"],
)
def test_device_name_is_text(home_bridge, name, expected):
    home_bridge.send_inventory(devices=[build_device(VALVE_ID, "valve", name=name)])

    assert home_bridge.get_state()["devices"][0]["name"] == expected


def test_invalid_device_hides_no_other(home_bridge):
    invalid_device = build_device(SENSOR_ID, "sensor", battery_percent=255)

    home_bridge.send_inventory(devices=[invalid_device, build_device(VALVE_ID, "valve")])

    assert [device["id"] for device in home_bridge.get_state()["devices"]] == [VALVE_ID]


def test_boiler_start_changes_the_home(home_bridge, member):
    live = member.connect_live()

    home_bridge.send_inventory(boiler=build_boiler())

    assert live.list_events("homeChanged")[-1]["home"]["bridge"]["boiler"]["running"] is True


def test_relay_that_does_not_follow_notifies_once(home_bridge, monkeypatch):
    events = []
    monkeypatch.setattr(inventory, "notify_home", lambda _home_id, event: events.append(event))

    for _ in range(2):
        home_bridge.send_inventory(boiler=build_boiler(following=False))

    assert events == ["boilerNotFollowing"]


def test_bridge_with_an_older_layout_gets_the_current_one(home_bridge):
    (current_layout,) = home_bridge.layouts

    home_bridge.send_inventory(layout_version=0)

    assert home_bridge.layouts == [current_layout, current_layout]


def test_bridge_that_is_ahead_of_a_restored_backup_gets_a_higher_version(home_bridge, clock):
    reported_version = home_bridge.layouts[-1].layout_version + 1000
    clock.advance_time(minutes=1)

    home_bridge.send_inventory(layout_version=reported_version)

    assert home_bridge.layouts[-1].layout_version > reported_version


@pytest.mark.parametrize(("day_count", "expected_count"), [(364, 1), (366, 0)])
def test_removed_bridge_is_deleted_after_a_year(home_bridge, clock, day_count, expected_count):
    home_bridge.client.delete(home_bridge.url)
    clock.advance_time(days=day_count)

    run_service(inventory.prune_removed_bridges)

    assert db.session.scalar(select(func.count(Bridge.id))) == expected_count
