"""A participant stops being counted, and may be at home without the server knowing."""

import pytest
from sqlalchemy import select

from tepore.extensions import db
from tepore.models import Notification
from tepore.services.notifications.alert_mail import send_due_alert_mail
from tests.support.devices import run_service


@pytest.fixture(autouse=True)
def participating_member(geo_home, owner, member):
    geo_home.set_participation(member)
    geo_home.report_presence(member, "home")
    owner.put("/account/push-token", json={"token": "abc", "platform": "ios"})


@pytest.fixture(
    params=["turn off", "other phone", "sign out", "leave", "be removed", "delete account"]
)
def end_participation(request, geo_home, owner, member, sign_in):
    return {
        "turn off": lambda: geo_home.set_participation(member, participating=False),
        "other phone": lambda: geo_home.set_participation(sign_in(member.email)),
        "sign out": lambda: member.post("/auth/sign-out"),
        "leave": lambda: member.post(f"{geo_home.url}/leave"),
        "be removed": lambda: owner.delete(f"{geo_home.url}/members/{member.user_id}"),
        "delete account": lambda: member.delete("/account", json={"ownedHomes": []}),
    }[request.param]


@pytest.fixture
def geo_away(geo_home, member, participating_member):
    geo_home.report_presence(member, "away")
    geo_home.start_geo_away()


def list_notice_kinds(client):
    return [notice["kind"] for notice in client.get("/notices").json]


def list_push_events():
    return set(db.session.scalars(select(Notification.event)))


def test_program_goes_on_when_the_member_at_home_stops_participating(
    geo_home, owner, end_participation
):
    geo_home.report_presence(owner, "away")
    geo_home.advance_hours(1)

    end_participation()
    geo_home.report_presence(owner, "away")
    geo_home.advance_hours(1)

    assert (geo_home.is_geo_away(), list_notice_kinds(owner)) == (False, [])


def test_end_of_participation_ends_geo_away_and_says_why(
    geo_home, owner, geo_away, end_participation
):
    end_participation()
    geo_home.advance_hours(1)

    assert not geo_home.is_geo_away()
    assert list_notice_kinds(owner) == ["participationEnded"]
    assert list_push_events() == {"geoAwayParticipationEnded"}


def test_next_departure_starts_geo_away_and_removes_the_notice(geo_home, owner, member, geo_away):
    member.post("/auth/sign-out")
    geo_home.report_presence(owner, "home")

    geo_home.start_geo_away()

    assert list_notice_kinds(owner) == []


def test_removing_a_member_who_does_not_participate_keeps_geo_away(geo_home, owner, member):
    geo_home.set_participation(member, participating=False)
    geo_home.start_geo_away()

    owner.delete(f"{geo_home.url}/members/{member.user_id}")

    assert geo_home.is_geo_away()


def test_location_off_keeps_participation(geo_home, member):
    geo_home.report_presence(member, "unknown")

    state = geo_home.get_member(member)
    assert (state["geoParticipating"], state["presence"]) == (True, "unknown")


def test_location_off_ends_geo_away_and_names_the_participant(geo_home, owner, member, geo_away):
    geo_home.report_presence(member, "unknown")

    [notice] = owner.get("/notices").json
    assert not geo_home.is_geo_away()
    assert (notice["kind"], notice["participant"]["email"]) == ("locationOff", member.email)


@pytest.mark.parametrize(("previous_presence", "expected"), [("home", True), ("away", False)])
def test_away_after_location_off_is_a_departure_only_if_the_phone_was_at_home(
    geo_home, owner, member, previous_presence, expected
):
    geo_home.report_presence(owner, "away")

    for presence in (previous_presence, "unknown", "away"):
        geo_home.report_presence(member, presence)
    geo_home.advance_hours(1)

    assert geo_home.is_geo_away() == expected


def test_geo_away_starts_again_when_every_phone_is_outside_a_new_radius(
    geo_home, owner, member, geo_away
):
    owner.put(geo_home.url, json={"radiusM": 900})

    for client in (owner, member):
        geo_home.report_presence(client, "away")
    geo_home.advance_hours(1)

    assert geo_home.is_geo_away()


def test_new_radius_does_not_start_geo_away_after_a_participant_was_lost(geo_home, owner, member):
    geo_home.report_presence(owner, "away")
    member.post("/auth/sign-out")

    owner.put(geo_home.url, json={"radiusM": 900})
    geo_home.report_presence(owner, "away")
    geo_home.advance_hours(1)

    assert not geo_home.is_geo_away()


@pytest.mark.parametrize(("hours", "expected"), [(47.99, "away"), (48, "unknown")])
def test_away_expires_after_48_hours(geo_home, member, hours, expected):
    geo_home.report_presence(member, "away")

    geo_home.advance_hours(hours)

    assert geo_home.get_member(member)["presence"] == expected


def test_home_does_not_expire(geo_home, member):
    geo_home.advance_hours(72)

    assert geo_home.get_member(member)["presence"] == "home"


def test_repeated_away_does_not_expire(geo_home, owner, member, geo_away):
    geo_home.advance_hours(40)
    for client in (owner, member):
        geo_home.report_presence(client, "away")

    geo_home.advance_hours(40)

    assert geo_home.is_geo_away()


def test_expiry_ends_geo_away_and_says_why(geo_home, owner, geo_away):
    geo_home.advance_hours(48)

    assert (geo_home.is_geo_away(), list_notice_kinds(owner)) == (False, ["presenceExpired"])


@pytest.mark.parametrize(("hours", "expected"), [(23.99, set()), (24, {"geoAwayReminder"})])
def test_participant_is_asked_to_open_the_app_after_24_hours(geo_home, owner, hours, expected):
    geo_home.report_presence(owner, "away")

    geo_home.advance_hours(hours)

    assert list_push_events() == expected


def test_reminder_is_mailed_to_a_participant_without_push(geo_home, member, sent_mail):
    geo_home.report_presence(member, "away")
    geo_home.advance_hours(24)

    run_service(send_due_alert_mail)

    assert [(mail.recipients, mail.subject) for mail in sent_mail] == [
        ([member.email], "Still away?")
    ]


def test_reminder_is_sent_once(geo_home, owner):
    geo_home.report_presence(owner, "away")
    geo_home.advance_hours(24)
    db.session.delete(db.session.scalars(select(Notification)).one())

    geo_home.advance_hours(1)

    assert list_push_events() == set()
