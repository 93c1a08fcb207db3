from functools import partial

import pytest

from tepore.limits import MAX_HOMES_PER_USER, MAX_MEMBERS_PER_HOME, MAX_PENDING_INVITES_PER_HOME
from tests.support.clients import get_error, run_concurrently


@pytest.fixture
def invites_path(home):
    return f"/homes/{home.id}/invites"


@pytest.fixture
def send_invite(owner, invites_path):
    return lambda email: owner.post(invites_path, json={"email": email})


@pytest.fixture
def guest(sign_in):
    return sign_in("guest@example.com")


@pytest.fixture
def invite_id(send_invite, guest):
    return send_invite(guest.email).json["id"]


def test_invite_waits_for_an_address_with_no_account(send_invite, sign_in):
    send_invite(" New@Example.COM ")

    (invite,) = sign_in("new@example.com").get("/invites").json

    assert (invite["homeName"], invite["ownerEmail"]) == ("Casa", "owner@example.com")


def test_accepting_joins_the_home_as_a_member(home, guest, invite_id):
    response = guest.post(f"/invites/{invite_id}/accept")

    assert response.json["id"] == str(home.id)
    assert home.find_membership(guest.user_id).role == "member"


def test_accepted_invite_is_no_longer_listed(owner, guest, invite_id, invites_path):
    guest.post(f"/invites/{invite_id}/accept")

    assert guest.get("/invites").json == owner.get(invites_path).json == []


def test_owner_sees_that_an_invite_was_declined(owner, guest, invite_id, invites_path):
    guest.post(f"/invites/{invite_id}/decline")

    assert [invite["status"] for invite in owner.get(invites_path).json] == ["declined"]


def test_declined_invite_cannot_be_accepted(guest, invite_id):
    guest.post(f"/invites/{invite_id}/decline")

    assert get_error(guest.post(f"/invites/{invite_id}/accept")) == (409, "invite_already_answered")


def test_revoked_invite_cannot_be_accepted(owner, guest, invite_id, invites_path):
    owner.delete(f"{invites_path}/{invite_id}")

    assert get_error(guest.post(f"/invites/{invite_id}/accept")) == (410, "invite_revoked")


def test_removed_member_cannot_reuse_the_invite(home, owner, guest, invite_id):
    guest.post(f"/invites/{invite_id}/accept")
    owner.delete(f"/homes/{home.id}/members/{guest.user_id}")

    assert guest.post(f"/invites/{invite_id}/accept").status_code == 409


@pytest.mark.parametrize(("offset_seconds", "expected_code"), [(-1, None), (0, "invite_expired")])
def test_invite_lasts_seven_days(guest, invite_id, clock, offset_seconds, expected_code):
    clock.advance_time(days=7, seconds=offset_seconds)

    assert guest.post(f"/invites/{invite_id}/accept").json.get("code") == expected_code


def test_expired_invite_is_listed_only_for_the_owner(owner, guest, invite_id, invites_path, clock):
    clock.advance_time(days=7)

    assert guest.get("/invites").json == []
    assert [invite["status"] for invite in owner.get(invites_path).json] == ["expired"]


def test_inviting_again_renews_the_invite(guest, invite_id, send_invite, clock):
    clock.advance_time(days=6)
    send_invite(guest.email)
    clock.advance_time(days=6)

    assert [invite["id"] for invite in guest.get("/invites").json] == [invite_id]


def test_inviting_a_member_is_refused(member, send_invite):
    assert get_error(send_invite(member.email)) == (409, "already_member")


def test_invite_cannot_be_revoked_through_another_home(stranger, invite_id):
    other_home = stranger.post("/homes", json={"name": "Other", "timeZone": "UTC"}).json

    assert stranger.delete(f"/homes/{other_home['id']}/invites/{invite_id}").status_code == 404


def test_invite_and_revocation_reach_both_sides_live(owner, guest, send_invite, invites_path):
    sockets = [owner.connect_live(), guest.connect_live()]

    owner.delete(f"{invites_path}/{send_invite(guest.email).json['id']}")

    assert [len(socket.list_events("invitesChanged")) for socket in sockets] == [2, 2]


def test_deleting_the_home_withdraws_its_invites(home, owner, guest, invite_id):
    live = guest.connect_live()

    owner.delete(f"/homes/{home.id}")

    assert live.list_events("invitesChanged") == [{}]
    assert guest.get("/invites").json == []


def test_accept_against_revoke_has_one_winner(home, owner, guest, invite_id, invites_path):
    accept, revoke = run_concurrently(
        partial(guest.post, f"/invites/{invite_id}/accept"),
        partial(owner.delete, f"{invites_path}/{invite_id}"),
    )

    outcome = (accept.status_code, revoke.status_code, len(home.memberships))
    assert outcome in [(200, 409, 2), (410, 204, 1)]


def test_concurrent_invites_to_one_address_create_one_invite(guest, send_invite):
    responses = run_concurrently(*[partial(send_invite, guest.email)] * 3)

    assert len({response.json["id"] for response in responses}) == 1


@pytest.mark.parametrize(
    ("email", "expected_code"),
    [("new@example.com", "invite_limit_reached"), ("guest0@example.com", None)],
)
def test_home_at_its_invite_limit_can_only_renew(send_invite, email, expected_code):
    for index in range(MAX_PENDING_INVITES_PER_HOME):
        send_invite(f"guest{index}@example.com")

    assert send_invite(email).json.get("code") == expected_code


def test_concurrent_accepts_stop_at_the_member_limit(home, send_invite, sign_in):
    guests = [sign_in(f"guest{index}@example.com") for index in range(MAX_MEMBERS_PER_HOME)]
    accept_requests = [
        partial(guest.post, f"/invites/{send_invite(guest.email).json['id']}/accept")
        for guest in guests
    ]

    responses = run_concurrently(*accept_requests)

    errors = [get_error(response) for response in responses if response.status_code != 200]
    assert errors == [(409, "member_limit_reached")]
    assert len(home.memberships) == MAX_MEMBERS_PER_HOME


def test_user_at_the_home_limit_cannot_accept(guest, invite_id):
    for _ in range(MAX_HOMES_PER_USER):
        guest.post("/homes", json={"name": "Flat", "timeZone": "UTC"})

    assert get_error(guest.post(f"/invites/{invite_id}/accept")) == (409, "home_limit_reached")
