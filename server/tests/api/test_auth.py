import re
from functools import partial
from unittest.mock import Mock

import pytest
from sqlalchemy import func, select

from tepore.extensions import db
from tepore.gateways.mail import MailDeliveryError, RecipientRefusedError
from tepore.models import SignInCode, User
from tests.support.clients import get_error, run_concurrently

EMAIL = "you@example.com"


@pytest.fixture
def request_code(anonymous, sent_mail):
    def request_and_read_code(email=EMAIL, **body):
        response = anonymous.post("/auth/request-code", json={"email": email, **body})
        assert response.status_code == 204
        return re.search(r"\d{6}", sent_mail[-1].body)[0]

    return request_and_read_code


@pytest.fixture
def verify_code(anonymous):
    def post_code(code, email=EMAIL, **body):
        return anonymous.post("/auth/verify", json={"email": email, "code": code, **body})

    return post_code


def get_wrong_code(code):
    return "111111" if code == "000000" else "000000"


def test_mailed_code_gives_a_working_token(anonymous, request_code, verify_code):
    token = verify_code(request_code()).json["token"]

    response = anonymous.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == EMAIL


def test_requesting_a_code_creates_no_account(request_code):
    request_code()

    assert db.session.scalar(select(func.count(User.id))) == 0


def test_known_and_unknown_addresses_get_the_same_reply(anonymous, owner):
    known, unknown = (
        anonymous.post("/auth/request-code", json={"email": email})
        for email in (owner.email, EMAIL)
    )

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data)


def test_address_with_spaces_and_capitals_names_the_same_account(
    sign_in, request_code, verify_code
):
    user_id = sign_in(EMAIL).user_id

    response = verify_code(request_code(" You@Example.COM "), "YOU@example.com\n")

    assert response.json["account"]["id"] == str(user_id)


def test_code_is_stored_hashed(request_code):
    code = request_code()

    assert db.session.scalars(select(SignInCode.code_hash)).one() != code


def test_code_is_single_use(request_code, verify_code):
    code = request_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (410, "sign_in_code_expired")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 410)])
def test_code_expires_after_ten_minutes(
    request_code, verify_code, clock, age_seconds, expected_status
):
    code = request_code()
    clock.advance_time(seconds=age_seconds)

    assert verify_code(code).status_code == expected_status


def test_wrong_code_is_refused(request_code, verify_code):
    response = verify_code(get_wrong_code(request_code()))

    assert get_error(response) == (422, "sign_in_code_invalid")


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 410)])
def test_code_is_void_after_five_wrong_attempts(
    request_code, verify_code, wrong_attempt_count, expected_status
):
    code = request_code()
    for _ in range(wrong_attempt_count):
        verify_code(get_wrong_code(code))

    assert verify_code(code).status_code == expected_status


def test_new_code_replaces_the_previous_one(request_code, verify_code, monkeypatch):
    random_numbers = iter([1, 2])
    monkeypatch.setattr("secrets.randbelow", lambda _bound: next(random_numbers))
    codes = [request_code(), request_code()]

    assert [verify_code(code).status_code for code in codes] == [422, 200]


def test_code_works_only_for_its_address(request_code, verify_code):
    assert verify_code(request_code(), "other@example.com").status_code == 410


def test_concurrent_uses_of_one_code_have_one_winner(request_code, verify_code):
    responses = run_concurrently(*[partial(verify_code, request_code())] * 4)

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]


def test_concurrent_guesses_get_five_attempts_in_all(request_code, verify_code):
    responses = run_concurrently(*[partial(verify_code, get_wrong_code(request_code()))] * 8)

    assert [response.status_code for response in responses].count(422) == 5


def test_code_is_mailed_in_the_requested_language(request_code, sent_mail):
    code = request_code(language="it")

    assert sent_mail[0].subject == f"{code} è il tuo codice di accesso a Tepore"


def test_new_account_takes_the_language_of_its_sign_in(request_code, verify_code):
    assert verify_code(request_code(), language="de").json["account"]["language"] == "de"


@pytest.mark.parametrize(
    ("error_type", "expected_error"),
    [
        (MailDeliveryError, (503, "mail_unavailable")),
        (RecipientRefusedError, (422, "validation_failed")),
    ],
)
def test_mail_failure_is_reported(anonymous, monkeypatch, error_type, expected_error):
    monkeypatch.setattr("tepore.services.accounts.sign_in.send_mail", Mock(side_effect=error_type))

    response = anonymous.post("/auth/request-code", json={"email": EMAIL})

    assert get_error(response) == expected_error
