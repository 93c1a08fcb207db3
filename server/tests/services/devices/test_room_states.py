"""Faults, preheat and open windows, from the device's runtime to the API."""

from dataclasses import replace
from uuid import uuid4

import pytest

from tepore.domain.device_health import Battery
from tests.support.clients import get_error
from tests.support.history import get_history


def open_window(thermostat):
    thermostat.device.send_report(is_contact_open=True)
    thermostat.device.exchange_messages()
    thermostat.device.clock.advance_time(seconds=30)
    thermostat.device.send_report()


def send_first_protocol_report(thermostat, **driver_values):
    message = thermostat.device.build_report(**driver_values).message
    thermostat.device.send_messages([replace(message, protocol_version=1)])


def test_battery_is_in_the_state(thermostat):
    thermostat.device.send_report(battery=Battery(3, True, "den/valve"))

    expected_battery = {"levelPercent": 3, "isLow": True, "deviceName": "den/valve"}
    assert thermostat.get_state()["battery"] == expected_battery


def test_first_protocol_device_has_a_fault_after_ten_minutes_without_a_reading(thermostat, clock):
    faults = []
    for measured_raw_c in (20, None, None, None, 20):
        clock.advance_time(minutes=5)
        send_first_protocol_report(thermostat, measured_raw_c=measured_raw_c)
        faults.append(thermostat.get_state()["sensorFault"])

    assert faults == [None, None, None, "noReading", None]


def test_first_contact_turns_the_pause_on_and_the_user_can_turn_it_off(thermostat):
    thermostat.device.send_report(is_contact_open=False)
    thermostat.device.exchange_messages()
    assert thermostat.get_state()["windowPauseEnabled"]

    thermostat.apply_command("windowPause", windowPauseEnabled=False)

    assert not thermostat.get_state()["windowPauseEnabled"]


def test_pause_is_in_the_state_and_leaves_the_mode_and_its_setpoint(thermostat):
    open_window(thermostat)

    state = thermostat.get_state()
    assert (state["windowPause"]["source"], state["windowPause"]["setpointC"]) == ("contact", 5)
    assert (state["mode"], state["setpointC"]) == ("auto", 18)


def test_pause_is_recorded_once_in_the_activity_and_in_the_chart(thermostat, clock):
    open_window(thermostat)
    clock.advance_time(minutes=1)
    thermostat.device.send_report()

    query = {"startDate": "2027-01-11", "endDate": "2027-01-11", "kinds": "windowOpened"}
    page = thermostat.client.get(f"{thermostat.url}/activity", query_string=query).json
    assert [entry["kind"] for entry in page["entries"]] == ["windowOpened"]
    assert get_history(thermostat)["segments"][-1]["setpointC"][-1] == 5


def test_heat_now_ends_the_pause_before_the_next_report(thermostat):
    open_window(thermostat)

    thermostat.send_command("heatNow")
    ack, report = thermostat.device.receive_configs()
    thermostat.device.send_messages([ack])

    assert (thermostat.get_state()["windowPause"], report.window_pause) == (None, None)


def test_offline_thermostat_shows_no_pause(thermostat, clock):
    open_window(thermostat)

    clock.advance_time(minutes=6)

    assert thermostat.get_state()["windowPause"] is None


def test_preheat_is_turned_on_for_all_rooms_and_reported(pair_thermostat, owner, home, clock):
    thermostats = [pair_thermostat(), pair_thermostat()]
    body = {"id": str(uuid4()), "kind": "preheat", "payload": {"preheatEnabled": True}}
    owner.post(f"/homes/{home.id}/commands", json=body)
    for thermostat in thermostats:
        thermostat.device.driver.measured_raw_c = 17
        thermostat.device.exchange_messages()

    clock.advance_time(hours=4, minutes=30)
    for thermostat in thermostats:
        thermostat.device.send_report()

    due_times = [thermostat.get_state()["warmUp"]["dueAt"] for thermostat in thermostats]
    assert due_times == ["2027-01-11T16:00:00+00:00"] * 2


@pytest.mark.parametrize(
    ("kind", "payload"),
    [
        ("preheat", {"preheatEnabled": True}),
        ("windowPause", {"windowPauseEnabled": True}),
        ("heatNow", {}),
    ],
)
def test_first_protocol_device_refuses_the_settings(thermostat, kind, payload):
    send_first_protocol_report(thermostat)

    assert get_error(thermostat.send_command(kind, **payload)) == (409, "device_update_required")


def test_unpairing_tells_the_device_to_forget_its_room(thermostat, clock):
    paired_config = thermostat.device.store.state.config
    clock.advance_time(minutes=1)

    thermostat.client.delete(thermostat.url)

    assert thermostat.device.inbox[-1].config.reset_at != paired_config.reset_at


def test_step_ends_the_preheat_before_the_next_report(thermostat, clock):
    clock.advance_time(hours=4, minutes=55)
    thermostat.device.send_report(measured_raw_c=17)
    thermostat.apply_command("preheat", preheatEnabled=True)
    assert thermostat.get_state()["warmUp"]["setpointC"] == 20

    thermostat.send_command("setpoint", setpointC=20.5)
    ack, report = thermostat.device.receive_configs()
    thermostat.device.send_messages([ack])

    assert (thermostat.get_state()["warmUp"], report.warm_up) == (None, None)
