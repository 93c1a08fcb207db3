import pytest


@pytest.fixture
def allow_one_request(app, monkeypatch):
    return lambda setting_name: monkeypatch.setitem(app.config, setting_name, "1 per minute")


@pytest.fixture
def request_code(anonymous):
    def post_through_proxy(email, forwarded_for="192.0.2.1"):
        headers = {"X-Forwarded-For": forwarded_for}
        return anonymous.post("/auth/request-code", json={"email": email}, headers=headers)

    return post_through_proxy


def test_spellings_of_one_address_share_its_limit(request_code, allow_one_request):
    allow_one_request("RATE_LIMIT_CODES_PER_ADDRESS")
    request_code("you@example.com")

    assert request_code(" YOU@example.com").status_code == 429


@pytest.mark.parametrize(
    ("first_forwarded_for", "second_forwarded_for", "expected_status"),
    [
        pytest.param("192.0.2.1", "192.0.2.1", 429, id="same client"),
        pytest.param("192.0.2.1", "192.0.2.2", 204, id="two clients behind one proxy"),
        pytest.param("192.0.2.1", "192.0.2.2, 192.0.2.1", 429, id="entry added by the client"),
        pytest.param("2001:db8::1", "2001:db8::2", 429, id="same IPv6 network"),
        pytest.param("2001:db8::1", "2001:db8:0:1::1", 204, id="two IPv6 networks"),
        pytest.param("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204, id="two IPv4-mapped clients"),
    ],
)
def test_client_limit_counts_the_address_that_the_proxy_saw(
    request_code, allow_one_request, first_forwarded_for, second_forwarded_for, expected_status
):
    allow_one_request("RATE_LIMIT_SIGN_IN_PER_CLIENT")
    request_code("first@example.com", first_forwarded_for)

    assert request_code("second@example.com", second_forwarded_for).status_code == expected_status


def test_client_limit_covers_code_verification(anonymous, allow_one_request):
    allow_one_request("RATE_LIMIT_SIGN_IN_PER_CLIENT")
    body = {"email": "you@example.com", "code": "123456"}
    anonymous.post("/auth/verify", json=body)

    assert anonymous.post("/auth/verify", json=body).status_code == 429


def test_user_limit_spans_routes_and_phones(owner, sign_in, allow_one_request):
    allow_one_request("RATE_LIMIT_REQUESTS_PER_USER")
    owner.get("/account")

    assert sign_in(owner.email).get("/homes").status_code == 429


def test_user_limit_does_not_affect_other_users(owner, stranger, allow_one_request):
    allow_one_request("RATE_LIMIT_REQUESTS_PER_USER")
    owner.get("/account")

    assert stranger.get("/account").status_code == 200


@pytest.mark.parametrize("setting", ["RATE_LIMIT_INVITES_PER_USER", "RATE_LIMIT_REQUESTS_PER_USER"])
def test_invite_counts_once_against_each_of_its_limits(home, owner, allow_one_request, setting):
    allow_one_request(setting)

    responses = [
        owner.post(f"/homes/{home.id}/invites", json={"email": email})
        for email in ("first@example.com", "second@example.com")
    ]

    assert [response.status_code for response in responses] == [201, 429]


def test_commands_are_rate_limited(thermostat, allow_one_request):
    allow_one_request("RATE_LIMIT_COMMANDS_PER_USER")
    thermostat.send_command("setpoint", setpointC=21)

    assert thermostat.send_command("setpoint", setpointC=22).status_code == 429


def test_user_who_is_over_the_request_limit_can_still_send_a_command(thermostat, allow_one_request):
    allow_one_request("RATE_LIMIT_REQUESTS_PER_USER")
    thermostat.get_state()

    assert thermostat.send_command("setpoint", setpointC=21).status_code == 202


def test_refusal_says_when_to_retry(owner, allow_one_request):
    allow_one_request("RATE_LIMIT_REQUESTS_PER_USER")
    owner.get("/account")

    assert 0 < int(owner.get("/account").headers["Retry-After"]) <= 61
