"""Each alert's scenario, from the device's reports to the outbox and the thermostat's state."""

import pytest
from sqlalchemy import delete

from tepore.domain.device_health import build_battery
from tepore.extensions import db
from tepore.models import Notification, RecorderState
from tepore.services.devices.offline_detection import (
    emit_offline_thermostats,
    notify_offline_thermostats,
)
from tepore.services.history.alerts import open_offline_alerts
from tests.support.devices import run_service


@pytest.fixture(autouse=True)
def owner_phone(owner):
    owner.put("/account/push-token", json={"token": "owner-token", "platform": "android"})


def drain_outbox():
    events = db.session.scalars(delete(Notification).returning(Notification.event)).all()
    db.session.commit()
    return events


def send_reports(thermostat, temperatures, **driver_values):
    """Report every 5 minutes, and return the push events that the reports caused."""
    events = []
    for measured_raw_c in temperatures:
        thermostat.device.clock.advance_time(minutes=5)
        thermostat.device.send_report(measured_raw_c=measured_raw_c, **driver_values)
        # Drained each time, because the outbox would merge a repeated event into an unsent one.
        events += drain_outbox()
    return events


def list_alert_kinds(thermostat):
    return [alert["kind"] for alert in thermostat.get_state()["alerts"]]


def announce_outage(clock):
    clock.advance_time(minutes=6)
    run_service(emit_offline_thermostats)
    run_service(notify_offline_thermostats)
    assert drain_outbox() == ["offline"]


def run_frost_scenario(thermostat):
    thermostat.apply_command("power", powered=False)
    return send_reports(thermostat, [5.2, 4.9, 5.0, 4.9, 5.1, 4.8])


def run_broken_boiler_scenario(thermostat):
    thermostat.apply_command("mode", mode="permManual", setpointC=21)
    return send_reports(thermostat, [19.9, 20.0] * 16, heating_active=True)


def run_outage_scenario(thermostat):
    announce_outage(thermostat.device.clock)
    return send_reports(thermostat, [20.0] * 3)


SCENARIOS = [
    ("frostRisk", run_frost_scenario),
    ("notWarming", run_broken_boiler_scenario),
    ("backOnline", run_outage_scenario),
]


@pytest.mark.parametrize(("kind", "run_scenario"), SCENARIOS)
def test_alert_fires_exactly_once(thermostat, kind, run_scenario):
    assert run_scenario(thermostat) == [kind]
    assert list_alert_kinds(thermostat) == [kind]


@pytest.mark.parametrize(("kind", "run_scenario"), SCENARIOS)
def test_switch_stops_the_push_and_keeps_the_banner(thermostat, owner, kind, run_scenario):
    owner.patch("/account", json={"notifications": {kind: False}})

    assert run_scenario(thermostat) == []
    assert list_alert_kinds(thermostat) == [kind]


def test_frost_risk_uses_the_corrected_temperature(thermostat):
    thermostat.apply_command("offset", offsetC=-1.5)

    assert send_reports(thermostat, [6.4]) == ["frostRisk"]


def test_opening_and_closing_of_an_alert_reach_members_live(thermostat, member):
    live = member.connect_live()

    send_reports(thermostat, [4.0, 8.0])

    events = live.list_events("thermostatChanged")
    assert [len(event["thermostat"]["alerts"]) for event in events] == [1, 0]


def test_open_offline_episode_is_not_notified_again(thermostat, clock):
    announce_outage(clock)

    open_offline_alerts([thermostat.id], clock.now)

    assert drain_outbox() == []


def test_second_outage_closes_back_online(thermostat, clock):
    run_outage_scenario(thermostat)

    announce_outage(clock)

    assert list_alert_kinds(thermostat) == []


def test_ten_minutes_without_a_reading_notify_once(thermostat):
    assert send_reports(thermostat, [20, None, None]) == []
    assert send_reports(thermostat, [None, None, 20, None, None, None]) == ["sensorFault"]


def test_sensor_that_fails_again_after_an_hour_of_readings_notifies_again(thermostat):
    temperatures = [20, None, None, None, *[20] * 12, None, None, None]

    assert send_reports(thermostat, temperatures) == ["sensorFault", "sensorFault"]


@pytest.mark.parametrize("driver_values", [{"sensor_fault": "noReading"}, {"fault": "unreachable"}])
def test_device_that_never_had_a_reading_notifies_of_its_fault(thermostat, driver_values):
    db.session.execute(delete(RecorderState))

    assert send_reports(thermostat, [None] * 3, **driver_values) == ["sensorFault"]


def test_valve_without_a_thermometer_has_no_fault(thermostat):
    db.session.execute(delete(RecorderState))

    assert send_reports(thermostat, [None] * 4) == []


@pytest.mark.parametrize(
    "batteries",
    [[(3, None), (16, None), (14, None)], [(None, True), (None, False), (None, True)]],
)
def test_low_battery_notifies_once(thermostat, batteries):
    events = [send_reports(thermostat, [20], battery=build_battery(*item)) for item in batteries]

    assert events == [["lowBattery"], [], []]


def test_replaced_battery_notifies_again_when_it_runs_low(thermostat, clock):
    send_reports(thermostat, [20], battery=build_battery(3, None))
    clock.advance_time(days=1)
    send_reports(thermostat, [20], battery=build_battery(100, None))

    assert send_reports(thermostat, [20], battery=build_battery(9, None)) == ["lowBattery"]


@pytest.mark.parametrize(("measured_raw_c", "expected_events"), [(15, ["windowOpen"]), (22, [])])
def test_contact_open_for_thirty_minutes_notifies_once_if_the_room_needs_heat(
    thermostat, measured_raw_c, expected_events
):
    assert send_reports(thermostat, [measured_raw_c] * 6, is_contact_open=True) == []
    assert send_reports(thermostat, [measured_raw_c] * 3) == expected_events


def test_pause_raises_no_not_warming_alert(thermostat):
    thermostat.apply_command("windowPause", windowPauseEnabled=True)
    send_reports(thermostat, [15] * 12, heating_active=True)

    assert send_reports(thermostat, [15] * 24, is_contact_open=True) == ["windowOpen"]
