"""What another client, or a failing mail server, can do to a sign-in."""

import itertools
import re
from functools import partial
from unittest.mock import Mock, patch

import pytest

from tepore.config import DEFAULT_SETTINGS
from tepore.gateways.mail import MailDeliveryError
from tepore.services.accounts.sign_in import MAX_FAILED_ATTEMPTS
from tests.support.clients import get_error, run_concurrently

EMAIL = "you@example.com"
WRONG_CODE = "999999"
PHONE, OTHER_CLIENT = "192.0.2.1", "192.0.2.2"


@pytest.fixture(autouse=True)
def sequential_codes(monkeypatch):
    counter = itertools.count()
    monkeypatch.setattr("secrets.randbelow", lambda _bound: next(counter))


@pytest.fixture
def post_from(anonymous):
    def post_through_proxy(path, client_address, **body):
        headers = {"X-Forwarded-For": client_address}
        return anonymous.post(path, json={"email": EMAIL, **body}, headers=headers)

    return post_through_proxy


@pytest.fixture
def request_code(post_from):
    return partial(post_from, "/auth/request-code")


@pytest.fixture
def verify_code(post_from):
    return lambda client_address, code: post_from("/auth/verify", client_address, code=code)


@pytest.fixture
def receive_code(request_code, sent_mail):
    def request_and_read_code(client_address):
        assert request_code(client_address).status_code == 204
        return re.search(r"\d{6}", sent_mail[-1].body)[0]

    return request_and_read_code


def fail_sending():
    return patch("tepore.services.accounts.sign_in.send_mail", Mock(side_effect=MailDeliveryError))


def test_client_that_requests_codes_all_day_keeps_nobody_out(
    request_code, receive_code, verify_code, clock, sent_mail
):
    for _ in range(24):
        clock.advance_time(minutes=59)
        request_code(OTHER_CLIENT)

    assert len(sent_mail) == 10
    assert verify_code(PHONE, receive_code(PHONE)).status_code == 200


def test_request_of_another_client_does_not_replace_a_code(receive_code, verify_code):
    code = receive_code(PHONE)

    receive_code(OTHER_CLIENT)

    assert verify_code(PHONE, code).status_code == 200


def test_wrong_attempts_of_another_client_do_not_void_a_code(receive_code, verify_code):
    code = receive_code(PHONE)

    for _ in range(MAX_FAILED_ATTEMPTS + 1):
        verify_code(OTHER_CLIENT, WRONG_CODE)

    assert verify_code(PHONE, code).status_code == 200


def test_code_works_after_the_phone_changes_its_network(receive_code, verify_code):
    assert verify_code("198.51.100.1", receive_code(PHONE)).status_code == 200


def test_all_other_clients_share_five_attempts(receive_code, verify_code):
    receive_code(PHONE)

    responses = [verify_code(f"198.51.100.{index}", WRONG_CODE) for index in range(6)]

    assert [response.status_code for response in responses] == [422] * 5 + [410]


def test_sixth_request_in_a_row_says_when_to_retry(request_code, clock):
    for _ in range(5):
        request_code(PHONE)
        clock.advance_time(minutes=1)

    response = request_code(PHONE)

    assert (get_error(response), response.headers["Retry-After"]) == ((429, "rate_limited"), "600")


def test_concurrent_requests_get_five_codes_in_all(request_code):
    responses = run_concurrently(*[partial(request_code, PHONE)] * 8)

    assert [response.status_code for response in responses].count(204) == 5


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 429), (10, 204)])
def test_code_counts_for_its_address_until_a_day_after_its_expiry(
    app, request_code, clock, monkeypatch, elapsed_minutes, expected_status
):
    monkeypatch.setitem(app.config, "RATE_LIMIT_CODES_PER_ADDRESS", "1 per day")
    request_code(OTHER_CLIENT)

    clock.advance_time(days=1, minutes=elapsed_minutes)

    assert request_code(PHONE).status_code == expected_status


def test_default_limits_keep_the_chance_of_a_guess_under_1_in_2000_a_day():
    code_count = int(DEFAULT_SETTINGS["RATE_LIMIT_CODES_PER_ADDRESS"].removesuffix(" per day"))

    assert code_count * 2 * MAX_FAILED_ATTEMPTS / 10**6 < 1 / 2000


def test_failed_send_keeps_the_delivered_code(receive_code, request_code, verify_code):
    code = receive_code(PHONE)

    with fail_sending():
        request_code(PHONE)

    assert verify_code(PHONE, code).status_code == 200


def test_failed_sends_use_no_allowance(request_code):
    with fail_sending():
        statuses = {request_code(PHONE).status_code for _ in range(11)}

    assert (statuses, request_code(PHONE).status_code) == ({503}, 204)
