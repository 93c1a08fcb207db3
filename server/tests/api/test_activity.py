from datetime import timedelta

import pytest

from tepore.services.thermostats.timed_changes import emit_timed_changes
from tests.support.clients import get_error
from tests.support.database import record_statements
from tests.support.devices import run_service


def request_activity(thermostat, **query):
    query = {"startDate": "2027-01-11", "endDate": "2027-01-11", **query}
    return thermostat.client.get(f"{thermostat.url}/activity", query_string=query)


def list_entries(thermostat, **query):
    return request_activity(thermostat, **query).json["entries"]


def list_outcomes(thermostat, **query):
    return [(entry["kind"], entry["outcome"]) for entry in list_entries(thermostat, **query)]


def save_holiday(thermostat, now, start_hours, end_hours):
    start_at, end_at = (now + timedelta(hours=hours) for hours in (start_hours, end_hours))
    thermostat.apply_command(
        "holiday", startAt=start_at.isoformat(), endAt=end_at.isoformat(), action="off"
    )


def test_command_is_listed_with_its_author_and_values(thermostat, owner):
    manual_until = "2027-01-11T15:00:00+00:00"
    payload = {"mode": "tempManual", "setpointC": 21.5, "manualUntil": manual_until}
    thermostat.apply_command("mode", **payload)

    [entry] = list_entries(thermostat)

    assert (entry["author"]["email"], entry["outcome"]) == (owner.email, "applied")
    assert payload.items() <= entry["details"].items()


@pytest.mark.parametrize(("seconds", "expected"), [(14, "pending"), (15, "failed")])
def test_unacknowledged_command_fails_at_its_deadline(thermostat, clock, seconds, expected):
    thermostat.send_command("setpoint", setpointC=22)

    clock.advance_time(seconds=seconds)

    assert list_outcomes(thermostat) == [("setpoint", expected)]


def test_entry_of_a_deleted_account_has_no_author(thermostat, owner, member):
    thermostat.client = member
    thermostat.apply_command("extend", minutes=60)

    member.delete("/account", json={"ownedHomes": []})

    thermostat.client = owner
    assert [entry["author"] for entry in list_entries(thermostat)] == [None]


def test_dial_turn_is_listed_once(thermostat, clock):
    clock.advance_time(minutes=1)

    thermostat.device.turn_dial(23)
    thermostat.device.send_report()

    [entry] = list_entries(thermostat)
    assert (entry["kind"], entry["details"]) == ("dialTurned", {"setpointC": 23})


def test_holiday_start_and_end_keep_their_times_after_a_server_outage(thermostat, clock):
    save_holiday(thermostat, clock.now, start_hours=1, end_hours=2)
    clock.advance_time(hours=3)

    run_service(emit_timed_changes)

    assert [(entry["kind"], entry["occurredAt"]) for entry in list_entries(thermostat)] == [
        ("holidayEnded", "2027-01-11T13:00:00+00:00"),
        ("holidayStarted", "2027-01-11T12:00:00+00:00"),
        ("holiday", "2027-01-11T11:00:00+00:00"),
    ]


def test_holiday_entries_name_the_action(thermostat, clock):
    save_holiday(thermostat, clock.now, start_hours=1, end_hours=5)
    clock.advance_time(hours=1)

    run_service(emit_timed_changes)

    assert [entry["details"]["action"] for entry in list_entries(thermostat)] == ["off", "off"]


def test_rename_is_listed_with_both_names(thermostat, owner):
    owner.patch(thermostat.url, json={"name": "Den"})

    [entry] = list_entries(thermostat, kinds=["renamed", "setpoint"])

    assert entry["author"]["email"] == owner.email
    assert entry["details"] == {"name": "Den", "previousName": "Living"}


def test_saving_the_same_name_is_no_rename(thermostat, owner):
    owner.patch(thermostat.url, json={"name": "Living"})

    assert list_entries(thermostat, kinds="renamed") == []


def test_unknown_kind_from_a_newer_client_is_ignored(thermostat):
    thermostat.apply_command("setpoint", setpointC=22)

    assert list_outcomes(thermostat, kinds=["setpoint", "future\0"]) == [("setpoint", "applied")]


def test_client_that_names_no_kinds_gets_no_rename(thermostat, owner):
    owner.patch(thermostat.url, json={"name": "Den"})

    assert list_entries(thermostat) == []


def test_holiday_saved_with_a_past_start_adds_no_entry_to_the_past(thermostat, clock):
    save_holiday(thermostat, clock.now, start_hours=-2, end_hours=1)
    clock.advance_time(hours=1)

    run_service(emit_timed_changes)

    assert list_outcomes(thermostat) == [("holidayEnded", "applied"), ("holiday", "applied")]


def test_cancelled_holiday_neither_starts_nor_ends(thermostat, clock):
    save_holiday(thermostat, clock.now, start_hours=1, end_hours=2)
    thermostat.apply_command("cancelHoliday")
    clock.advance_time(hours=6)

    run_service(emit_timed_changes)

    assert {kind for kind, _ in list_outcomes(thermostat)} == {"holiday", "cancelHoliday"}


def test_geo_away_start_and_end_are_listed(geo_home, thermostat, owner, clock):
    geo_home.start_geo_away()
    clock.advance_time(minutes=1)

    geo_home.report_presence(owner, "home")

    assert list_outcomes(thermostat) == [("geoAwayEnded", "applied"), ("geoAwayStarted", "applied")]


def test_resuming_the_program_names_the_member(geo_home, thermostat, member, clock):
    geo_home.start_geo_away()
    clock.advance_time(minutes=1)

    member.post(f"{geo_home.url}/resume-program")

    assert list_entries(thermostat)[0]["author"]["email"] == member.email


@pytest.mark.parametrize(
    ("kind", "payload"),
    [("mode", {"mode": "permManual", "setpointC": 21}), ("power", {"powered": False})],
)
def test_geo_away_is_overridden_outside_auto(geo_home, thermostat, kind, payload):
    thermostat.apply_command(kind, **payload)

    geo_home.start_geo_away()

    assert list_outcomes(thermostat)[0] == ("geoAwayStarted", "overridden")


def test_arrival_that_ends_a_setback_is_listed(geo_home, thermostat, owner, clock):
    thermostat.apply_command("mode", mode="tempManual", setpointC=16, manualReason="leavingEarly")
    geo_home.report_presence(owner, "away")
    clock.advance_time(minutes=1)

    geo_home.report_presence(owner, "home")

    assert list_outcomes(thermostat)[0] == ("arrival", "applied")


def test_range_follows_the_home_time_zone(thermostat, clock):
    clock.advance_time(hours=12)
    thermostat.apply_command("setpoint", setpointC=22)

    assert list_entries(thermostat) == []
    assert len(list_entries(thermostat, startDate="2027-01-12", endDate="2027-01-12")) == 1


def test_pages_hold_every_entry_once_despite_equal_times_and_new_entries(thermostat, clock):
    clock.advance_time(microseconds=123)
    thermostat.device.turn_dial(19)
    for setpoint_c in (20, 21, 22):
        thermostat.apply_command("setpoint", setpointC=setpoint_c)
    expected = list_entries(thermostat)
    first_page = request_activity(thermostat, limit=2).json
    clock.advance_time(minutes=1)
    thermostat.apply_command("setpoint", setpointC=23)

    last_page = request_activity(thermostat, limit=2, cursor=first_page["nextCursor"]).json

    assert first_page["entries"] + last_page["entries"] == expected
    assert (len(expected), last_page["nextCursor"]) == (4, None)


def test_statement_count_does_not_grow_with_the_page(thermostat):
    for setpoint_c in range(18, 24):
        thermostat.apply_command("setpoint", setpointC=setpoint_c)

    with record_statements() as small_page_statements:
        request_activity(thermostat, limit=1)
    with record_statements() as large_page_statements:
        request_activity(thermostat)

    assert len(large_page_statements) == len(small_page_statements)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("endDate", "2027-01-10"),
        ("endDate", "2030-01-01"),
        ("limit", 0),
        ("limit", 101),
        ("cursor", ""),
        ("cursor", "20270111T110000Z_1"),
    ],
)
def test_invalid_query_is_rejected(thermostat, field, value):
    response = request_activity(thermostat, **{field: value})

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json["details"]) == [field]
