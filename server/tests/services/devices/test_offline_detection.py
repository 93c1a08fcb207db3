import pytest
from sqlalchemy import delete

from tepore.extensions import db
from tepore.models import Notification
from tepore.services.devices.offline_detection import (
    emit_offline_thermostats,
    notify_offline_thermostats,
)
from tests.support.devices import run_service


@pytest.fixture
def list_online_values_emitted_after(member, clock):
    def run_scan(seconds):
        clock.advance_time(seconds=seconds)
        live = member.connect_live()
        run_service(emit_offline_thermostats)
        return [event["thermostat"]["online"] for event in live.list_events("thermostatChanged")]

    return run_scan


def take_notified_events():
    run_service(emit_offline_thermostats)
    run_service(notify_offline_thermostats)
    return db.session.scalars(delete(Notification).returning(Notification.event)).all()


def test_offline_is_emitted_once_after_five_minutes(thermostat, list_online_values_emitted_after):
    emitted = [list_online_values_emitted_after(seconds) for seconds in (300, 1, 1)]

    assert emitted == [[], [False], []]


def test_second_outage_is_emitted(thermostat, list_online_values_emitted_after):
    list_online_values_emitted_after(301)

    thermostat.device.send_report()

    assert list_online_values_emitted_after(301) == [False]


def test_outage_is_notified_once(thermostat, owner, create_device, clock):
    owner.put("/account/push-token", json={"token": "ab" * 32, "platform": "ios"})
    unpaired_device = create_device()
    unpaired_device.send_report()
    clock.advance_time(minutes=6)

    assert [take_notified_events(), take_notified_events()] == [["offline"], []]
