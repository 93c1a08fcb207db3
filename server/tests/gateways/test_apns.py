import socket
from types import SimpleNamespace

import jwt
import pytest

from tepore.gateways import apns
from tepore.gateways.push import PushMessage, PushStatus
from tests.push_servers import APNS_KEY, ApnsHandler, Reply, run_push_server, serialize_private_key

MESSAGE = PushMessage("غرفة 🔥", "<b>Den</b>", {"event": "offline"}, "offline:1")


@pytest.fixture
def server():
    with run_push_server(ApnsHandler) as server:
        yield server


@pytest.fixture
def sender(server):
    return apns.ApnsSender(
        url=server.url,
        signing_key=serialize_private_key(APNS_KEY),
        key_id="KEY1234567",
        team_id="TEAM123456",
        topic="app.tepore",
    )


def test_accepted_message_has_the_payload_that_expo_notifications_reads(server, sender):
    result = sender.send_message("abc123", MESSAGE)

    assert result.status == PushStatus.ACCEPTED
    assert server.requests[0].body == {
        "aps": {"alert": {"title": "غرفة 🔥", "body": "<b>Den</b>"}, "sound": "default"},
        "body": {"event": "offline"},
    }


def test_request_addresses_an_alert_to_the_device_and_topic(server, sender):
    sender.send_message("abc123", MESSAGE)

    expected_headers = {
        ":method": "POST",
        ":path": "/3/device/abc123",
        "apns-topic": "app.tepore",
        "apns-push-type": "alert",
        "apns-collapse-id": "offline:1",
    }
    assert server.requests[0].headers.items() >= expected_headers.items()


def test_device_token_stays_one_path_segment(server, sender):
    sender.send_message("a/b?c", MESSAGE)

    assert server.requests[0].path == "/3/device/a%2Fb%3Fc"


def test_provider_token_is_signed_with_the_team_key(server, sender):
    sender.send_message("abc123", MESSAGE)

    provider_token = server.requests[0].headers["authorization"].removeprefix("bearer ")
    public_key = jwt.Key.load(APNS_KEY.public_key(), "ES256")
    assert jwt.decode(provider_token, public_key, ["ES256"])["iss"] == "TEAM123456"
    assert jwt.get_unverified_header(provider_token)["kid"] == "KEY1234567"


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(20, 1), (59, 2)])
def test_provider_token_is_renewed_between_twenty_and_sixty_minutes(
    server, sender, monkeypatch, elapsed_minutes, expected_token_count
):
    timestamps = iter([1_800_000_000, 1_800_000_000 + elapsed_minutes * 60])
    monkeypatch.setattr(apns, "time", SimpleNamespace(time=lambda: next(timestamps)))

    sender.send_message("abc123", MESSAGE)
    sender.send_message("abc123", MESSAGE)

    provider_tokens = {request.headers["authorization"] for request in server.requests}
    assert len(provider_tokens) == expected_token_count


@pytest.mark.parametrize(
    ("status_code", "reason", "expected_status"),
    [
        (400, "BadDeviceToken", PushStatus.TOKEN_REJECTED),
        (400, "DeviceTokenNotForTopic", PushStatus.TOKEN_REJECTED),
        (410, "ExpiredToken", PushStatus.TOKEN_REJECTED),
        (410, "Unregistered", PushStatus.TOKEN_REJECTED),
        (403, "InvalidProviderToken", PushStatus.MESSAGE_REJECTED),
        (413, "PayloadTooLarge", PushStatus.MESSAGE_REJECTED),
        (400, "IdleTimeout", PushStatus.RETRYABLE),
        (429, "TooManyRequests", PushStatus.RETRYABLE),
        (500, "InternalServerError", PushStatus.RETRYABLE),
        (503, "Shutdown", PushStatus.RETRYABLE),
    ],
)
def test_error_reply_is_classified(server, sender, status_code, reason, expected_status):
    server.replies.append(Reply(status_code, {"reason": reason}))

    result = sender.send_message("abc123", MESSAGE)

    assert (result.status, result.reason) == (expected_status, reason)


def test_server_error_without_a_body_is_retryable(server, sender):
    server.replies.append(Reply(502))

    assert sender.send_message("abc123", MESSAGE).status == PushStatus.RETRYABLE


def test_dropped_connection_is_retryable(server, sender):
    server.drops_connections = True

    assert sender.send_message("abc123", MESSAGE).status == PushStatus.RETRYABLE


def test_message_after_a_dropped_idle_connection_is_sent_at_once(server, sender):
    sender.send_message("abc123", MESSAGE)
    server.connections[0].shutdown(socket.SHUT_RDWR)

    assert sender.send_message("abc123", MESSAGE).status == PushStatus.ACCEPTED


def test_dropped_connection_is_retried_only_once(server, sender):
    server.drops_connections = True

    sender.send_message("abc123", MESSAGE)

    assert len(server.connections) == 2
