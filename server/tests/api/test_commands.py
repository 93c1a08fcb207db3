"""Accepting and refusing commands. The clock starts on a Monday at noon in Europe/Rome."""

import time
from datetime import datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest

from tepore.domain.setpoint_range import SetpointRange
from tests.support.clients import get_error, run_concurrently

HOLIDAY = {
    "startAt": "2027-01-10T00:00:00+01:00",
    "endAt": "2027-01-17T18:00:00+01:00",
    "action": "antifreeze",
    "antifreezeC": 7,
}
VALVE_RANGE = SetpointRange(min_c=8, max_c=28, step_c=1)


def test_command_is_accepted_as_pending(thermostat):
    response = thermostat.send_command("setpoint", setpointC=22)

    assert (response.status_code, response.json["status"]) == (202, "pending")


def test_pending_command_does_not_change_the_state(thermostat):
    thermostat.send_command("setpoint", setpointC=22)

    assert thermostat.get_state()["setpointC"] == 18


@pytest.mark.parametrize(
    ("kind", "payload", "expected"),
    [
        ("setpoint", {"setpointC": 22}, {"setpointC": 22, "mode": "tempManual"}),
        ("mode", {"mode": "permManual", "setpointC": 35}, {"setpointC": 35, "manualUntil": None}),
        ("mode", {"mode": "tempManual"}, {"manualUntil": "2027-01-11T13:00:00+00:00"}),
        ("mode", {"mode": "tempManual", "manualReason": "leavingEarly"}, {"setpointC": 16}),
        ("power", {"powered": False}, {"powered": False, "setpointC": None}),
        ("extend", {"minutes": 60}, {"extendUntil": "2027-01-11T17:00:00+00:00"}),
        ("holiday", HOLIDAY, {"mode": "holiday", "setpointC": 7}),
        ("cancelHoliday", {}, {"mode": "auto", "holiday": None}),
        ("offset", {"offsetC": -1.5}, {"measuredRawC": 20, "measuredC": 18.5}),
        ("eco", {"ecoSetpointC": 0}, {"ecoSetpointC": 0}),
    ],
)
def test_acknowledged_command_is_in_force_on_server_and_device(thermostat, kind, payload, expected):
    response = thermostat.apply_command(kind, **payload)

    state = thermostat.get_state()
    assert thermostat.get_command_status(response) == "acked"
    assert {key: state[key] for key in expected} == expected
    assert thermostat.device.get_setpoint() == state["setpointC"]


@pytest.mark.parametrize(
    ("kind", "payload", "expected_field"),
    [
        *[
            ("setpoint", {"setpointC": value}, "payload.setpointC")
            for value in (4.5, 35.5, 20.3, float("nan"), None, "20", True)
        ],
        ("setpoint", {"setpointC": 20, "mode": "auto"}, "payload.mode"),
        ("mode", {"mode": "holiday"}, "payload.mode"),
        ("mode", {"mode": "tempManual", "manualUntil": "2027-01-11T15:00"}, "payload.manualUntil"),
        ("mode", {"mode": "tempManual", "manualUntil": "2027-01-11T09:00Z"}, "payload.manualUntil"),
        ("power", {"powered": "yes"}, "payload.powered"),
        ("extend", {"minutes": 45}, "payload.minutes"),
        ("holiday", {**HOLIDAY, "endAt": HOLIDAY["startAt"]}, "payload.endAt"),
        ("holiday", {**HOLIDAY, "endAt": "2027-01-11T10:00:00Z"}, "payload.endAt"),
        ("holiday", {**HOLIDAY, "antifreezeC": 10.5}, "payload.antifreezeC"),
        ("offset", {"offsetC": 3.6}, "payload.offsetC"),
        ("eco", {"ecoSetpointC": -0.5}, "payload.ecoSetpointC"),
        ("defrost", {}, "kind"),
        (["setpoint"], {}, "kind"),
    ],
)
def test_invalid_command_names_its_field_and_is_not_sent(thermostat, kind, payload, expected_field):
    response = thermostat.send_command(kind, **payload)

    assert (response.status_code, list(response.json["details"])) == (422, [expected_field])
    assert thermostat.device.inbox == []


@pytest.mark.parametrize(("setpoint_c", "expected"), [(7, 422), (8, 202), (20.5, 422), (29, 422)])
def test_setpoint_is_checked_against_the_device_range(thermostat, setpoint_c, expected):
    thermostat.device.send_report(setpoint_range=VALVE_RANGE)

    assert thermostat.send_command("setpoint", setpointC=setpoint_c).status_code == expected


def test_holiday_below_the_device_range_is_fitted_to_it(thermostat):
    thermostat.device.send_report(setpoint_range=VALVE_RANGE)

    thermostat.apply_command("holiday", **HOLIDAY)

    assert thermostat.get_state()["setpointC"] == 8


def test_command_to_an_offline_thermostat_is_refused(thermostat, clock):
    clock.advance_time(minutes=5, seconds=1)

    assert get_error(thermostat.send_command("power", powered=False)) == (409, "thermostat_offline")


def test_command_is_checked_against_the_pending_commands(thermostat):
    thermostat.send_command("power", powered=False)

    assert get_error(thermostat.send_command("setpoint", setpointC=22)) == (409, "powered_off")


def test_setpoint_during_a_holiday_is_refused(thermostat):
    thermostat.apply_command("holiday", **HOLIDAY)

    assert get_error(thermostat.send_command("setpoint", setpointC=22)) == (409, "holiday_active")


def test_cancelled_holiday_returns_to_permanent_manual(thermostat):
    thermostat.apply_command("mode", mode="permManual", setpointC=21)
    thermostat.apply_command("holiday", **HOLIDAY)

    thermostat.apply_command("cancelHoliday")

    state = thermostat.get_state()
    assert (state["mode"], state["setpointC"]) == ("permManual", 21)


@pytest.mark.parametrize(("end_time", "expected"), [("00:00", 202), ("00:15", 422)])
def test_manual_end_chosen_on_sunday_night_is_limited_to_tuesday_midnight(
    thermostat, clock, end_time, expected
):
    clock.move_to(datetime.fromisoformat("2027-01-17T22:30Z"))
    thermostat.device.send_report()

    until = f"2027-01-19T{end_time}+01:00"
    response = thermostat.send_command("mode", mode="tempManual", manualUntil=until)

    assert response.status_code == expected


@pytest.fixture
def denver_process_time_zone():
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("TZ", "America/Denver")
        time.tzset()
        yield
    time.tzset()


@pytest.mark.usefixtures("denver_process_time_zone")
def test_extension_follows_the_time_zone_of_the_home(thermostat, owner, home):
    owner.put(f"/homes/{home.id}", json={"timeZone": "Europe/London"})

    thermostat.apply_command("extend", minutes=60)

    assert thermostat.get_state()["currentBand"]["endsAt"] == "2027-01-11T18:00:00+00:00"


def test_offset_saved_twice_is_applied_once(thermostat):
    thermostat.apply_command("offset", offsetC=-1.5)
    thermostat.apply_command("offset", offsetC=-1.5)

    thermostat.device.restart_runtime()
    thermostat.device.send_report(measured_raw_c=20.0)

    assert thermostat.get_state()["measuredC"] == 18.5


def test_three_of_four_concurrent_one_hour_extensions_succeed(thermostat):
    responses = run_concurrently(*[partial(thermostat.send_command, "extend", minutes=60)] * 4)
    thermostat.device.exchange_messages()

    refusals = [get_error(response) for response in responses if response.status_code != 202]
    assert refusals == [(409, "extension_limit_exceeded")]
    assert thermostat.get_state()["extendUntil"] == "2027-01-11T19:00:00+00:00"


@pytest.fixture
def send_extension_with_fixed_id(thermostat, owner):
    command_id = str(uuid4())

    def send_extension(minutes=60):
        body = {"id": command_id, "kind": "extend", "payload": {"minutes": minutes}}
        return owner.post(f"{thermostat.url}/commands", json=body)

    return send_extension


def test_concurrent_retries_are_applied_once(thermostat, send_extension_with_fixed_id):
    responses = run_concurrently(*[send_extension_with_fixed_id] * 3)
    thermostat.device.exchange_messages()

    assert [response.status_code for response in responses] == [202] * 3
    assert thermostat.get_state()["extensionMinutesLeft"] == 120


def test_retry_after_the_ack_returns_the_outcome(thermostat, send_extension_with_fixed_id):
    send_extension_with_fixed_id()
    thermostat.device.exchange_messages()

    assert send_extension_with_fixed_id().json["status"] == "acked"


def test_id_reused_for_another_payload_is_refused(send_extension_with_fixed_id):
    send_extension_with_fixed_id(60)

    assert get_error(send_extension_with_fixed_id(30)) == (409, "command_id_conflict")


def test_publication_carries_the_earliest_pending_deadline(thermostat, clock):
    first_deadline = clock.now + timedelta(seconds=15)
    thermostat.send_command("setpoint", setpointC=21)
    clock.advance_time(seconds=5)

    thermostat.send_command("setpoint", setpointC=22)

    assert thermostat.device.inbox[-1].apply_by == first_deadline


def test_command_of_another_thermostat_is_not_found(thermostat, pair_thermostat, owner):
    command = pair_thermostat().send_command("setpoint", setpointC=22).json

    response = owner.get(f"{thermostat.url}/commands/{command['id']}")

    assert get_error(response) == (404, "not_found")
