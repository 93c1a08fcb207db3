from datetime import UTC, datetime

import jwt
import pytest

from tepore.domain.geo_away import Presence
from tests.support.clients import get_error


@pytest.fixture
def participant(home, member, clock):
    membership = home.find_membership(member.user_id)
    membership.geo_session_id = member.session_id
    membership.presence = Presence.AWAY
    membership.presence_at = clock.now
    return member


@pytest.mark.parametrize(
    "header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic dXNlcg==", "Basic é", ","]
)
def test_malformed_authorization_is_unauthorized(anonymous, header):
    response = anonymous.get("/account", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")


def test_token_with_the_signature_of_another_is_unauthorized(anonymous, owner, stranger):
    token = f"{owner.token.rpartition('.')[0]}.{stranger.token.rpartition('.')[2]}"

    response = anonymous.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


def test_unsigned_token_is_unauthorized(anonymous, owner):
    token = jwt.encode({"sub": str(owner.session_id)}, None, algorithm="none")

    response = anonymous.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


def test_token_of_release_1_0_0_is_accepted(app, anonymous, owner):
    claims = {"sub": str(owner.session_id), "type": "access", "fresh": False, "jti": "a"}
    issued_at = datetime.now(UTC)
    key = jwt.Key.load(app.config["SECRET_KEY"], "HS256")
    token = jwt.encode(claims | {"iat": issued_at, "nbf": issued_at}, key)

    response = anonymous.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


def test_refusal_names_the_authentication_scheme(anonymous):
    assert anonymous.get("/account").headers["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 401)])
def test_session_expires_after_90_days_without_use(owner, clock, offset_seconds, expected_status):
    clock.advance_time(days=90, seconds=offset_seconds)

    assert owner.get("/account").status_code == expected_status


def test_use_renews_the_session(owner, clock):
    clock.advance_time(days=89)
    owner.get("/account")
    clock.advance_time(days=89)

    assert owner.get("/account").status_code == 200


def test_sign_out_revokes_the_token(owner):
    owner.post("/auth/sign-out")

    assert get_error(owner.get("/account")) == (401, "unauthorized")


def test_sign_out_leaves_other_phones_signed_in(owner, sign_in):
    sign_in(owner.email).post("/auth/sign-out")

    assert owner.get("/account").status_code == 200


def test_revoked_session_is_told_and_receives_nothing_more(home, owner, member):
    live = member.connect_live()

    member.post("/auth/sign-out")
    owner.put(f"/homes/{home.id}", json={"name": "Villa"})

    assert live.list_events("sessionRevoked") == [{}]
    assert live.list_events("homeChanged") == []


def test_sign_out_ends_the_participation_of_that_phone(home, participant):
    participant.post("/auth/sign-out")

    membership = home.find_membership(participant.user_id)
    assert (membership.geo_participating, membership.presence) == (False, Presence.UNKNOWN)


def test_sign_out_of_another_phone_keeps_the_participation(home, participant, sign_in):
    sign_in(participant.email).post("/auth/sign-out")

    assert home.find_membership(participant.user_id).geo_participating


@pytest.mark.parametrize("path", ["/auth/sign-out", "/homes/{home_id}/leave"])
def test_geo_away_ends_with_the_last_participant(home, participant, clock, path):
    home.lat, home.lng, home.geo_enabled, home.geo_away_since = 45, 9, True, clock.now

    participant.post(path.format(home_id=home.id))

    assert home.geo_away_since is None
