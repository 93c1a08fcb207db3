"""Commands for several rooms. The program is 18 °C until 17:00, and eco is 16 °C."""

from uuid import uuid4

import pytest
from sqlalchemy import select

from tepore.extensions import db
from tepore.models import Notification
from tepore.services.thermostats.command_settlement import expire_pending_commands
from tepore.services.thermostats.timed_changes import emit_timed_changes
from tests.support.configs import parse_time
from tests.support.devices import run_service


def format_time(clock_time, day=0):
    return parse_time(clock_time, day).isoformat()


OUT = {"endAt": format_time("23:00")}
HOLIDAY = {
    "startAt": format_time("00:00"),
    "endAt": format_time("18:00", 7),
    "action": "antifreeze",
}
NEXT_TRIP = HOLIDAY | {"startAt": format_time("09:00", 20), "endAt": format_time("18:00", 27)}


def list_error_codes(response):
    return [result["error"] and result["error"]["code"] for result in response.json["results"]]


def list_action_ids(house):
    return [[action["id"] for action in room.get_state()["actions"]] for room in house.rooms]


def disconnect_last_room(house, clock):
    clock.advance_time(minutes=6)
    for room in house.rooms[:-1]:
        room.device.send_report()


def test_rooms_share_the_id_of_the_request(house):
    action_id = house.apply_command("setback", **OUT)

    assert list_action_ids(house) == [[action_id]] * 3


def test_each_room_takes_its_own_eco(house):
    house.rooms[0].apply_command("eco", ecoSetpointC=12)

    house.apply_command("setback", **OUT)

    assert house.list_setpoints() == [12, 16, 16]


def test_refused_room_does_not_stop_the_others(house, clock):
    house.rooms[0].apply_command("power", powered=False)
    disconnect_last_room(house, clock)

    response = house.send_command("setback", **OUT)
    house.exchange_messages()

    assert list_error_codes(response) == ["powered_off", None, "thermostat_offline"]
    assert house.list_setpoints() == [None, 16, 18]


def test_room_of_another_home_is_not_found(house, owner, pair_thermostat):
    other_home = owner.post("/homes", json={"name": "Flat", "timeZone": "UTC"}).json
    other_room = pair_thermostat(home_id=other_home["id"])

    response = house.send_command("setback", [other_room], **OUT)

    assert (list_error_codes(response), other_room.device.inbox) == (["not_found"], [])


def test_each_room_confirms_or_fails_by_itself(house, clock):
    body = house.build_body("setback", **OUT)
    house.send_body(body)
    house.rooms[0].device.exchange_messages()

    clock.advance_time(seconds=15)

    results = [room.client.get(f"{room.url}/commands/{body['id']}").json for room in house.rooms]
    assert [result["command"]["status"] for result in results] == ["acked", "failed", "failed"]


def test_reversed_interval_refuses_the_whole_request(house):
    response = house.send_command("boost", startAt=format_time("23:30"), **OUT)

    assert (response.status_code, list(response.json["details"])) == (422, ["payload.endAt"])
    assert [room.device.inbox for room in house.rooms] == [[]] * 3


def test_repeated_request_is_applied_once(house):
    body = house.build_body("boost")
    first_response = house.send_body(body)

    second_response = house.send_body(body)

    assert second_response.json == first_response.json
    assert [len(room.device.inbox) for room in house.rooms] == [1] * 3


def test_repeated_cancellation_returns_its_results(house):
    body = house.build_body("endAction", actionIds=[house.apply_command("setback", **OUT)])
    house.send_body(body)
    house.exchange_messages()

    results = house.send_body(body).json["results"]

    assert [result["command"]["status"] for result in results] == ["acked"] * 3


def test_cancellation_includes_a_room_that_is_still_confirming(house, clock):
    body = house.build_body("setback", **OUT)
    house.send_body(body)
    for room in house.rooms[:2]:
        room.device.exchange_messages()
    clock.advance_time(seconds=2)

    house.send_command("endAction", actionIds=[body["id"]])
    clock.advance_time(seconds=6)
    house.exchange_messages()

    assert house.list_setpoints() == [18, 18, 18]


def test_another_member_edits_rooms_that_are_still_confirming(house, member):
    body = house.build_body("setback", **OUT)
    house.send_body(body)
    house.rooms[0].device.exchange_messages()

    edit = house.build_body("setback", actionId=body["id"], setpointC=13)
    member.post(f"{house.url}/commands", json=edit)
    house.exchange_messages()

    assert house.list_setpoints() == [13, 13, 13]


def test_failed_cancellation_leaves_the_action_in_that_room(house, clock):
    action_id = house.apply_command("setback", **OUT)
    house.send_command("endAction", actionIds=[action_id])
    house.rooms[0].device.exchange_messages()

    clock.advance_time(seconds=15)
    run_service(expire_pending_commands)
    house.exchange_messages()

    assert house.list_setpoints() == [18, 16, 16]


def test_retry_joins_the_action(house, clock):
    body = house.build_body("setback", **OUT)
    house.send_body(body)
    clock.advance_time(seconds=15)
    run_service(expire_pending_commands)

    house.apply_command("setback", house.rooms, actionId=body["id"], **OUT)

    assert list_action_ids(house) == [[body["id"]]] * 3


def test_retry_of_a_cancelled_action_is_refused(house):
    action_id = house.apply_command("setback", house.rooms[:2], **OUT)
    house.apply_command("endAction", actionIds=[action_id])

    response = house.send_command("setback", house.rooms[2:], actionId=action_id, **OUT)

    assert (response.status_code, response.json["code"]) == (409, "action_ended")


def test_retry_of_a_cancelled_action_is_refused_on_the_route_of_one_room(house):
    action_id = house.apply_command("setback", house.rooms[:2], **OUT)
    house.apply_command("endAction", actionIds=[action_id])

    response = house.rooms[2].send_command("setback", actionId=action_id, **OUT)

    assert (response.status_code, response.json["code"]) == (409, "action_ended")


def test_room_joins_a_running_action_on_its_own_route(house):
    action_id = house.apply_command("setback", house.rooms[:2], **OUT)

    house.rooms[2].apply_command("setback", actionId=action_id, **OUT)

    assert list_action_ids(house) == [[action_id]] * 3


def test_retry_of_a_holiday_that_was_cancelled_without_its_id_is_refused(house):
    holiday_id = house.apply_command("holiday", house.rooms[:2], **HOLIDAY)
    house.apply_command("cancelHoliday")

    response = house.send_command("holiday", house.rooms[2:], actionId=holiday_id, **HOLIDAY)

    assert (response.status_code, response.json["code"]) == (409, "action_ended")


def test_edit_of_one_holiday_leaves_another_with_the_same_dates(house):
    holiday_ids = [house.apply_command("holiday", [room], **HOLIDAY) for room in house.rooms]

    house.apply_command("holiday", actionId=holiday_ids[0], **HOLIDAY | {"action": "off"})

    assert house.list_setpoints() == [None, 7, 7]


def test_edit_after_a_dial_turn_heats_no_other_room(house):
    holiday_id = house.apply_command("holiday", **HOLIDAY)
    house.rooms[0].device.turn_dial(21)
    holiday = house.rooms[0].get_state()["holiday"]

    edit = HOLIDAY | {"startAt": holiday["startAt"], "endAt": format_time("18:00", 9)}
    house.apply_command("holiday", actionId=holiday_id, **edit)

    assert house.list_setpoints() == [21, 7, 7]


def test_cancellation_reaches_every_room_that_has_the_holiday(house, clock):
    disconnect_last_room(house, clock)
    holiday_id = house.apply_command("holiday", **HOLIDAY)

    response = house.send_command("endAction", actionIds=[holiday_id])
    house.exchange_messages()

    assert (list_error_codes(response), house.list_setpoints()) == ([None, None], [18, 18, 18])


def test_frost_only_is_permanent_manual_at_seven(house):
    house.apply_command("frostOnly")

    assert [room.get_state()["mode"] for room in house.rooms] == ["permManual"] * 3
    assert house.list_setpoints() == [7, 7, 7]


def test_every_starting_week_can_be_copied_to_several_rooms(house):
    for week in house.client.get("/starting-weeks").json["weeks"]:
        house.apply_command("program", scenarioCount=week["scenarioCount"], days=week["days"])

        assert [room.get_state()["days"] for room in house.rooms] == [week["days"]] * 3


def test_state_says_what_a_setback_would_do_to_each_room(house, clock):
    house.rooms[0].apply_command("boost")
    house.rooms[1].apply_command("mode", mode="permManual", setpointC=15)
    disconnect_last_room(house, clock)

    previews = [room.get_state()["previews"]["setback"] for room in house.rooms]

    assert [(p["refusal"], p["effect"], p["setpointC"], p["endsBoost"]) for p in previews] == [
        (None, "lowered", 16, True),
        (None, "unchanged", 15, False),
        ("thermostat_offline", "unchanged", 18, False),
    ]


def test_preview_of_a_second_trip_names_the_holiday_that_it_ends(house):
    holiday_id = house.apply_command("holiday", **HOLIDAY)

    (preview,) = house.preview_command("holiday", house.rooms[:1], **NEXT_TRIP)

    assert (preview["replacedHoliday"]["id"], preview["resumesHeating"]) == (holiday_id, True)
    assert house.rooms[0].device.inbox == []


def test_activity_shows_an_override_with_its_author_and_values(house, clock):
    action_id = house.apply_command("setback", **OUT)
    clock.advance_time(seconds=1)
    house.apply_command("endAction", actionIds=[action_id])

    query = "startDate=2027-01-11&endDate=2027-01-11&kinds=setback&kinds=endAction"
    entries = house.client.get(f"{house.rooms[0].url}/activity?{query}").json["entries"]

    assert [
        (entry["kind"], entry["author"]["email"], entry["details"]["setpointC"])
        for entry in entries
    ] == [("endAction", "owner@example.com", 16), ("setback", "owner@example.com", 16)]


@pytest.mark.parametrize(
    ("kind", "payload"),
    [("boost", {}), ("holidayPause", OUT), ("dayProgram", {"date": "2027-01-12", "weekday": 6})],
)
def test_activity_has_the_interval_of_each_kind_of_override(thermostat, kind, payload):
    thermostat.apply_command(kind, **payload)
    (action,) = thermostat.get_state()["actions"]

    query = f"startDate=2027-01-11&endDate=2027-01-11&kinds={kind}"
    (entry,) = thermostat.client.get(f"{thermostat.url}/activity?{query}").json["entries"]

    details = entry["details"]
    assert (details["startAt"], details["endAt"]) == (action["startAt"], action["endAt"])


def list_override_starts(room, clock, clock_time, day=0):
    clock.move_to(parse_time(clock_time, day))
    run_service(emit_timed_changes)
    query = "startDate=2027-01-11&endDate=2027-01-12&kinds=overrideStarted"
    return room.client.get(f"{room.url}/activity?{query}").json["entries"]


def test_activity_shows_the_start_of_each_planned_override_with_its_author(thermostat, clock):
    thermostat.apply_command("dayProgram", date="2027-01-12", weekday=6)
    thermostat.apply_command("boost", startAt=format_time("00:00", 1), minutes=60)

    entries = list_override_starts(thermostat, clock, "00:00", 1)

    assert {(entry["details"]["actionKind"], entry["author"]["email"]) for entry in entries} == {
        ("dayProgram", "owner@example.com"),
        ("boost", "owner@example.com"),
    }


def test_override_that_started_at_once_has_no_second_entry(thermostat, clock):
    clock.move_to(parse_time("17:00"))
    thermostat.device.send_report()
    thermostat.apply_command("setback", **OUT)

    assert list_override_starts(thermostat, clock, "17:01") == []


@pytest.mark.parametrize(
    ("kind", "payload", "expected_events"),
    [
        ("cancelHoliday", {}, ["holidayCancelled"]),
        ("holiday", NEXT_TRIP, ["holidayCancelled"]),
        ("holidayPause", OUT, ["holidayPaused"]),
        ("holiday", HOLIDAY | {"action": "off"}, ["frostProtectionRemoved"]),
        ("power", {"powered": False}, ["frostProtectionRemoved"]),
        ("holiday", HOLIDAY | {"antifreezeC": 8}, []),
        ("boost", {}, []),
    ],
)
def test_other_members_are_notified_once(house, member, kind, payload, expected_events):
    for client in (house.client, member):
        client.put("/account/push-token", json={"token": uuid4().hex, "platform": "ios"})
    house.apply_command("holiday", **HOLIDAY)

    house.apply_command(kind, **payload)

    assert db.session.scalars(select(Notification.event)).all() == expected_events


def test_room_that_confirms_later_repeats_no_notification(house, member):
    member.put("/account/push-token", json={"token": uuid4().hex, "platform": "ios"})
    house.send_command("power", powered=False)
    house.rooms[0].device.exchange_messages()
    first_ids = db.session.scalars(select(Notification.id)).all()

    house.exchange_messages()

    assert len(first_ids) == 1
    assert db.session.scalars(select(Notification.id)).all() == first_ids


def test_room_that_confirms_later_notifies_if_no_earlier_room_did(house, member):
    member.put("/account/push-token", json={"token": uuid4().hex, "platform": "ios"})
    house.apply_command("holiday", house.rooms[2:], **HOLIDAY)

    house.apply_command("cancelHoliday")

    assert db.session.scalars(select(Notification.event)).all() == ["holidayCancelled"]


def test_member_orders_the_rooms_for_everyone(house, member):
    room_ids = [str(room.id) for room in reversed(house.rooms)]

    member.put(f"{house.url}/room-order", json={"thermostatIds": room_ids})

    assert house.client.get("/homes").json["homes"][0]["roomOrder"] == room_ids


def test_overrides_start_and_end_on_a_device_with_no_server(house, clock):
    room = house.rooms[0]
    room.apply_command("mode", mode="permManual", setpointC=21)
    room.apply_command("setback", startAt=format_time("14:00"), **OUT)
    room.apply_command("boost", startAt=format_time("15:00"), minutes=30, setpointC=24)
    setpoints = []

    for clock_time in ("13:59", "14:00", "15:00", "15:30", "23:00"):
        clock.move_to(parse_time(clock_time))
        room.device.restart_runtime()
        setpoints.append(room.device.get_setpoint())

    assert setpoints == [21, 16, 24, 16, 21]
