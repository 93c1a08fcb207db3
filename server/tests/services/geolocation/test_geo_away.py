"""Geo-away from the phone's report to the device. Eco is 16 °C, below every band of the day."""

from unittest.mock import patch
from uuid import uuid4

import pytest

from tepore.services.geolocation import geo_away
from tepore.services.geolocation.geo_away_scan import list_ending_home_ids, list_starting_home_ids
from tepore.services.thermostats.timed_changes import emit_timed_changes
from tepore.tasks import geolocation
from tests.geolocation_fixtures import parse_local_time
from tests.support.devices import run_service

ECO = ("geoAway", 16)


@pytest.fixture
def room(geo_home, pair_thermostat):
    return pair_thermostat("Living")


@pytest.fixture
def other_room(geo_home, pair_thermostat):
    return pair_thermostat("Bedroom")


def get_heating(thermostat):
    """Return the mode and setpoint, on which the server and the device must agree."""
    thermostat.device.exchange_messages()
    state = thermostat.get_state()
    assert thermostat.device.get_setpoint() == state["setpointC"]
    return state["mode"], state["setpointC"]


def format_local_time(clock_time):
    return parse_local_time(clock_time).isoformat()


def start_holiday(thermostat, end_time):
    period = {"startAt": format_local_time("07:00"), "endAt": format_local_time(end_time)}
    thermostat.apply_command("holiday", action="antifreeze", antifreezeC=7, **period)


def start_setback(thermostat, reason, **clock_times):
    instants = {name: format_local_time(clock_time) for name, clock_time in clock_times.items()}
    thermostat.apply_command(
        "mode", mode="tempManual", setpointC=16, manualReason=reason, **instants
    )


def test_every_room_drops_to_eco_once_all_participants_have_been_away_ten_minutes(
    geo_home, room, other_room, owner, member
):
    geo_home.set_participation(member)
    geo_home.report_presence(member, "away")
    geo_home.advance_to("10:00")
    geo_home.report_presence(owner, "away")

    geo_home.advance_to("10:09:59")
    assert get_heating(room) == ("auto", 18)
    geo_home.advance_to("10:10")
    assert (get_heating(room), get_heating(other_room)) == (ECO, ECO)


def test_home_report_that_is_sent_again_resumes_auto(geo_home, room, owner):
    geo_home.start_geo_away()

    responses = [geo_home.report_presence(owner, "home") for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert get_heating(room) == ("auto", 20)


def test_brief_return_restarts_the_countdown(geo_home, room, owner):
    for clock_time, presence in [("10:00", "away"), ("10:04", "home"), ("10:05", "away")]:
        geo_home.advance_to(clock_time)
        geo_home.report_presence(owner, presence)

    geo_home.advance_to("10:14:59")
    assert get_heating(room) == ("auto", 18)
    geo_home.advance_to("10:15")
    assert get_heating(room) == ECO


def test_repeated_away_does_not_restart_the_countdown(geo_home, room, owner):
    for clock_time in ["10:00", "10:08"]:
        geo_home.advance_to(clock_time)
        geo_home.report_presence(owner, "away")

    geo_home.advance_to("10:10")

    assert get_heating(room) == ECO


def test_repeated_away_does_not_restart_geo_away_after_auto_was_pressed(geo_home, room, owner):
    geo_home.advance_to("10:00")
    geo_home.start_geo_away()
    geo_home.advance_to("10:20")
    room.apply_command("mode", mode="auto")

    geo_home.advance_to("10:25")
    geo_home.report_presence(owner, "away")
    geo_home.advance_to("11:00")

    assert get_heating(room) == ("auto", 18)


@pytest.mark.parametrize(
    ("kind", "payload"),
    [("mode", {"mode": "auto"}), ("setpoint", {"setpointC": 21}), ("extend", {"minutes": 30})],
)
def test_manual_change_ends_geo_away_in_every_room(geo_home, room, other_room, kind, payload):
    geo_home.start_geo_away()
    geo_home.advance_to("09:00")

    room.apply_command(kind, **payload)

    assert get_heating(other_room) == ("auto", 18)


@pytest.mark.parametrize(
    ("kind", "payload"), [("offset", {"offsetC": 1}), ("eco", {"ecoSetpointC": 15})]
)
def test_change_of_a_setting_keeps_geo_away(geo_home, room, kind, payload):
    geo_home.start_geo_away()
    geo_home.advance_to("09:00")

    room.apply_command(kind, **payload)
    geo_home.advance_to("09:01")

    assert geo_home.is_geo_away()


def test_dial_turn_without_a_connection_survives_the_reconnect(geo_home, room, other_room, clock):
    geo_home.start_geo_away()
    room.device.exchange_messages()
    geo_home.advance_to("09:00")

    room.device.runtime.turn_dial(21, clock.now)
    assert room.device.get_setpoint() == 21
    geo_home.advance_to("09:30")
    room.device.send_report()

    assert (get_heating(room), get_heating(other_room)) == (("tempManual", 21), ("auto", 18))


@pytest.mark.parametrize("task", [emit_timed_changes, geolocation.repair_geo_away])
def test_program_runs_when_a_holiday_ends_with_everyone_still_away(
    geo_home, room, other_room, clock, task
):
    start_holiday(room, "18:00")
    geo_home.start_geo_away()

    clock.move_to(parse_local_time("18:00"))
    run_service(task)

    assert (get_heating(room), get_heating(other_room)) == (("auto", 20), ("auto", 20))


def test_cancelling_a_holiday_ends_geo_away(geo_home, room):
    start_holiday(room, "18:00")
    geo_home.start_geo_away()
    geo_home.advance_to("12:00")

    room.apply_command("cancelHoliday")

    assert not geo_home.is_geo_away()


def test_band_below_eco_is_kept(geo_home, room, owner):
    bands = [{"start": start, "setpointC": 8} for start in ["00:00", "06:00", "12:00", "18:00"]]
    days = [{"weekday": weekday, "bands": bands} for weekday in range(7)]
    owner.put(f"{room.url}/program", json={"id": str(uuid4()), "scenarioCount": 4, "days": days})
    room.device.exchange_messages()

    geo_home.start_geo_away()

    assert get_heating(room) == ("geoAway", 8)


def test_room_in_a_manual_mode_is_not_turned_down(geo_home, room):
    room.apply_command("mode", mode="permManual", setpointC=22)

    geo_home.start_geo_away()

    assert get_heating(room) == ("permManual", 22)


def test_leaving_early_does_not_end_geo_away(geo_home, room):
    geo_home.advance_to("07:15")
    geo_home.start_geo_away()
    geo_home.advance_to("07:40")
    start_setback(room, "leavingEarly", manualUntil="08:30")

    geo_home.advance_to("09:00")

    assert get_heating(room) == ECO


def test_arrival_ends_home_late(geo_home, room, owner, member):
    # A second participant whose presence is unknown keeps the home out of geo-away.
    geo_home.set_participation(member)
    start_setback(room, "homeLate", manualFrom="17:00", manualUntil="21:00")
    geo_home.report_presence(owner, "away")

    setpoints = []
    for clock_time in ["16:59", "17:00", "19:00"]:
        geo_home.advance_to(clock_time)
        setpoints.append(get_heating(room)[1])
    geo_home.report_presence(owner, "home")

    assert setpoints == [18, 16, 16]
    assert get_heating(room) == ("auto", 20)


def test_arrival_before_home_late_begins_keeps_it(geo_home, room, owner):
    start_setback(room, "homeLate", manualFrom="17:00", manualUntil="21:00")
    geo_home.report_presence(owner, "away")
    geo_home.advance_to("12:00")

    geo_home.report_presence(owner, "home")
    geo_home.advance_to("18:00")

    assert get_heating(room) == ("tempManual", 16)


def test_repeated_home_report_does_not_end_leaving_early(geo_home, room, owner):
    start_setback(room, "leavingEarly", manualUntil="08:30")

    geo_home.report_presence(owner, "home")

    assert get_heating(room) == ("tempManual", 16)


def test_resume_button_restores_the_program_of_an_offline_thermostat(geo_home, room, member):
    geo_home.start_geo_away()
    assert not room.get_state()["online"]

    member.post(f"{geo_home.url}/resume-program")
    geo_home.advance_to("12:00")

    assert get_heating(room) == ("auto", 18)


def test_next_departure_starts_geo_away_again_after_a_resume(geo_home, room, owner):
    geo_home.start_geo_away()
    owner.post(f"{geo_home.url}/resume-program")
    geo_home.advance_to("12:00")
    geo_home.report_presence(owner, "home")

    geo_home.report_presence(owner, "away")
    geo_home.advance_to("12:10")

    assert get_heating(room) == ECO


def test_scan_repairs_a_failed_evaluation_after_a_manual_change(geo_home, room):
    geo_home.start_geo_away()
    geo_home.advance_to("09:00")
    with patch.object(geo_away, "lock_home", side_effect=ConnectionError):
        room.apply_command("setpoint", setpointC=21)
    assert geo_home.is_geo_away()

    geo_home.advance_to("09:01")

    assert not geo_home.is_geo_away()


def test_scan_continues_after_a_home_that_fails(geo_home):
    home_ids = [uuid4(), uuid4()]
    with (
        patch.object(geolocation, "list_starting_home_ids", return_value=home_ids),
        patch.object(geolocation, "evaluate_home", side_effect=ValueError) as evaluate_home,
    ):
        run_service(geolocation.evaluate_geo_away)

    assert evaluate_home.call_count == 2


@pytest.mark.parametrize("is_resumed", [False, True])
def test_scan_does_not_list_a_settled_home(geo_home, room, owner, clock, is_resumed):
    geo_home.start_geo_away()
    if is_resumed:
        owner.post(f"{geo_home.url}/resume-program")

    assert [*list_starting_home_ids(clock.now), *list_ending_home_ids(clock.now)] == []


def test_offline_room_that_missed_the_start_is_unconfirmed(geo_home, room):
    geo_home.start_geo_away()

    assert (room.get_state()["online"], room.get_state()["configConfirmed"]) == (False, False)


def test_offline_room_that_missed_the_end_is_unconfirmed(geo_home, room, owner, clock):
    geo_home.start_geo_away()
    room.device.exchange_messages()
    clock.advance_time(minutes=6)
    assert room.get_state()["configConfirmed"]

    geo_home.report_presence(owner, "home")

    assert not room.get_state()["configConfirmed"]


def test_online_room_is_unconfirmed_until_it_has_applied_the_end(geo_home, room, owner):
    geo_home.start_geo_away()
    room.device.exchange_messages()

    geo_home.report_presence(owner, "home")

    assert not room.get_state()["configConfirmed"]
    room.device.exchange_messages()
    assert room.get_state()["configConfirmed"]
