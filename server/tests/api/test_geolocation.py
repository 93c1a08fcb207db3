from datetime import datetime

import pytest
from sqlalchemy import delete

from tepore.extensions import db
from tepore.models import UserSession
from tests.geolocation_fixtures import parse_local_time
from tests.support.clients import get_error


def test_new_participant_is_unknown_until_it_reports(geo_home, member):
    geo_home.set_participation(member)

    state = geo_home.get_member(member)
    assert (state["geoSessionId"], state["presence"]) == (str(member.session_id), "unknown")


def test_repeated_participation_request_keeps_the_presence(geo_home, owner):
    geo_home.set_participation(owner)

    assert geo_home.get_member(owner)["presence"] == "home"


def test_participation_moves_to_the_phone_that_turned_it_on_last(geo_home, owner, sign_in):
    geo_home.set_participation(sign_in(owner.email))

    assert get_error(geo_home.report_presence(owner, "away")) == (409, "not_participating")


def test_other_phone_cannot_turn_participation_off(geo_home, owner, sign_in):
    geo_home.set_participation(sign_in(owner.email), participating=False)

    assert geo_home.get_member(owner)["geoParticipating"]


def test_presence_from_a_non_participant_is_refused(geo_home, member):
    response = geo_home.report_presence(member, "away")

    assert get_error(response) == (409, "not_participating")
    assert geo_home.get_member(member)["presence"] == "unknown"


@pytest.mark.parametrize(
    ("body", "field"),
    [
        ({}, "presence"),
        ({"presence": "outside"}, "presence"),
        ({"presence": "away", "lat": 45.5}, "lat"),
    ],
)
def test_invalid_presence_is_refused_naming_the_field(geo_home, owner, body, field):
    response = owner.post(f"{geo_home.url}/presence", json=body)

    assert (response.status_code, list(response.json["details"])) == (422, [field])
    assert geo_home.get_member(owner)["presence"] == "home"


@pytest.mark.parametrize("participating", ["yes", 1, None])
def test_participation_must_be_a_boolean(geo_home, owner, participating):
    response = geo_home.set_participation(owner, participating)

    assert (response.status_code, list(response.json["details"])) == (422, ["participating"])


def test_repeated_presence_updates_only_the_time_of_the_last_report(geo_home, owner):
    geo_home.advance_to("09:00")

    geo_home.report_presence(owner, "home")

    state = geo_home.get_member(owner)
    assert datetime.fromisoformat(state["presenceAt"]) == parse_local_time("07:00")
    assert datetime.fromisoformat(state["presenceReportedAt"]) == parse_local_time("09:00")


def test_last_departure_starts_the_countdown(geo_home, owner):
    response = geo_home.report_presence(owner, "away")

    assert datetime.fromisoformat(response.json["geoAwayStartsAt"]) == parse_local_time("07:10")


def test_members_receive_the_departure_and_the_start_of_geo_away_live(geo_home, member):
    live = member.connect_live()

    geo_home.start_geo_away()

    homes = [event["home"] for event in live.list_events("homeChanged")]
    assert [home["geoAwaySince"] is not None for home in homes] == [False, True]


def test_unknown_participant_prevents_geo_away(geo_home, owner, member):
    geo_home.set_participation(member)
    geo_home.report_presence(owner, "away")

    geo_home.advance_to("12:00")

    assert not geo_home.is_geo_away()


@pytest.mark.parametrize(
    "changes", [{"lat": 46.0, "lng": 9.19}, {"radiusM": 900}, {"geoEnabled": False}]
)
def test_changing_the_geofence_resets_presence_and_ends_geo_away(geo_home, owner, changes):
    geo_home.start_geo_away()

    home = owner.put(geo_home.url, json=changes).json

    assert (home["members"][0]["presence"], home["geoAwaySince"]) == ("unknown", None)


def test_saving_an_unchanged_geofence_keeps_geo_away(geo_home, owner):
    geo_home.start_geo_away()

    owner.put(geo_home.url, json={"lat": 45.4642, "lng": 9.19, "radiusM": 500})

    assert geo_home.is_geo_away()


def test_presence_is_not_stored_while_geolocation_is_off(geo_home, owner):
    owner.put(geo_home.url, json={"geoEnabled": False})

    home = geo_home.report_presence(owner, "away").json

    assert (home["geoEnabled"], home["members"][0]["presence"]) == (False, "unknown")


def test_scan_ends_geo_away_whose_only_session_was_deleted(geo_home, owner, member):
    geo_home.start_geo_away()
    db.session.execute(delete(UserSession).filter_by(id=owner.session_id))

    geo_home.advance_to("08:00")

    assert not geo_home.is_geo_away(member)
