import pytest

from tepore.extensions import db
from tepore.models import UserSession


def save_token(client, token="device-token", platform="ios"):
    return client.put("/account/push-token", json={"token": token, "platform": platform})


def get_registration(client):
    session = db.session.get_one(UserSession, client.session_id)
    return session.push_token, session.push_platform


def test_each_phone_of_a_user_keeps_its_own_token(owner, sign_in):
    second_phone = sign_in(owner.email)

    save_token(owner, "apns-token", "ios")
    save_token(second_phone, "fcm:token", "android")

    assert get_registration(owner) == ("apns-token", "ios")
    assert get_registration(second_phone) == ("fcm:token", "android")


def test_saving_a_token_twice_keeps_it(owner):
    save_token(owner)

    assert save_token(owner).status_code == 204
    assert get_registration(owner) == ("device-token", "ios")


def test_token_moves_to_the_session_that_saved_it_last(owner, stranger):
    save_token(owner)

    save_token(stranger)

    assert get_registration(owner) == (None, None)
    assert get_registration(stranger) == ("device-token", "ios")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("token", ""),
        ("token", "with space"),
        ("token", "line\n"),
        ("token", "nul\0"),
        pytest.param("token", "x" * 1025, id="token-too-long"),
        ("platform", "web"),
    ],
)
def test_invalid_registration_is_refused_naming_the_field(owner, field, value):
    response = save_token(owner, **{field: value})

    assert (response.status_code, list(response.json["details"])) == (422, [field])
