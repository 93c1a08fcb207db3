from functools import partial

import pytest

from tepore.domain.geo_away import Presence
from tepore.limits import MAX_HOMES_PER_USER
from tests.support.clients import get_error, run_concurrently
from tests.support.database import record_statements

NEW_HOME = {"name": "Lake house", "timeZone": "Europe/London"}
MILAN = {"lat": 45.4642, "lng": 9.19}


@pytest.fixture
def update_home(home, owner):
    return lambda body: owner.put(f"/homes/{home.id}", json=body)


def count_list_statements(client):
    with record_statements() as statements:
        client.get("/homes")
    return len(statements)


def test_list_holds_nothing_of_other_users(thermostat, stranger, clock):
    expected = {"asOf": clock.now.isoformat(), "homes": [], "thermostats": []}

    assert stranger.get("/homes").json == expected


def test_member_sees_the_same_list_as_the_owner(thermostat, owner, member):
    assert member.get("/homes").json == owner.get("/homes").json


def test_statement_count_does_not_grow_with_homes(thermostat, owner, pair_thermostat):
    expected_count = count_list_statements(owner)
    for _ in range(3):
        pair_thermostat(home_id=owner.post("/homes", json=NEW_HOME).json["id"])

    assert count_list_statements(owner) == expected_count


def test_creator_owns_the_new_home(owner):
    (membership,) = owner.post("/homes", json=NEW_HOME).json["members"]

    assert (membership["email"], membership["role"]) == (owner.email, "owner")


def test_new_home_has_no_location_and_a_500_m_radius(owner):
    home = owner.post("/homes", json=NEW_HOME).json

    assert (home["lat"], home["radiusM"], home["geoEnabled"]) == (None, 500, False)


def test_concurrent_creation_stops_at_the_home_limit(owner):
    create_home = partial(owner.post, "/homes", json=NEW_HOME)

    responses = run_concurrently(*[create_home] * (MAX_HOMES_PER_USER + 1))

    errors = [get_error(response) for response in responses if response.status_code != 201]
    assert errors == [(409, "home_limit_reached")]


def test_update_keeps_the_fields_that_it_omits(update_home):
    home = update_home({"name": " Villa "}).json

    assert (home["name"], home["timeZone"]) == ("Villa", "Europe/Rome")


def test_new_time_zone_reaches_the_device(thermostat, update_home):
    # Noon in Rome is 20:00 in Tokyo, in the evening band.
    update_home({"timeZone": "Asia/Tokyo"})
    thermostat.device.exchange_messages()

    assert thermostat.device.get_setpoint() == thermostat.get_state()["setpointC"] == 20


def test_first_pin_turns_geolocation_on(update_home):
    assert update_home(MILAN).json["geoEnabled"]


def test_moving_the_pin_leaves_geolocation_off(update_home):
    update_home({**MILAN, "geoEnabled": False})

    assert not update_home({"lat": 0, "lng": 0}).json["geoEnabled"]


@pytest.mark.parametrize(
    ("body", "expected_presence"),
    [
        ({**MILAN, "lng": 9.2}, "unknown"),
        ({"radiusM": 200}, "unknown"),
        ({"geoEnabled": False}, "unknown"),
        ({**MILAN, "radiusM": 500, "name": "Villa"}, "home"),
    ],
)
def test_only_a_changed_geofence_resets_presence(home, update_home, body, expected_presence):
    update_home(MILAN)
    home.memberships[0].presence = Presence.HOME

    assert update_home(body).json["members"][0]["presence"] == expected_presence


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"timeZone": "Europe/Atlantis"}, "timeZone"),
        ({"lat": 90.1, "lng": 0}, "lat"),
        ({"lat": 0, "lng": -180.1}, "lng"),
        ({"lat": float("nan"), "lng": 0}, "lat"),
        ({"lat": 45}, "lng"),
        ({"radiusM": 199}, "radiusM"),
        ({"radiusM": 5001}, "radiusM"),
        ({"geoEnabled": True}, "geoEnabled"),
    ],
)
def test_invalid_update_names_the_field_and_changes_nothing(
    home, update_home, body, expected_field
):
    response = update_home({"name": "Villa", **body})

    assert (response.status_code, list(response.json["details"])) == (422, [expected_field])
    assert home.name == "Casa"


def test_deletion_reaches_members_live(home, owner, member):
    home_id, live = str(home.id), member.connect_live()

    owner.delete(f"/homes/{home_id}")

    assert [event["homeId"] for event in live.list_events("homeRemoved")] == [home_id]


def test_deletion_resets_devices_to_the_default_program(home, owner, thermostat):
    thermostat.apply_command("power", powered=False)

    owner.delete(f"/homes/{home.id}")
    thermostat.device.exchange_messages()

    assert thermostat.device.get_setpoint() == 18
