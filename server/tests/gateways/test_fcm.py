from datetime import timedelta

import pytest

from tepore.gateways.fcm import FcmSender
from tepore.gateways.push import PushMessage, PushStatus
from tests.push_servers import (
    FCM_ACCESS_TOKEN,
    FcmHandler,
    Reply,
    run_push_server,
    write_service_account_file,
)

MESSAGE = PushMessage("غرفة 🔥", "<b>Den</b>", {"event": "offline"}, "offline:1")


@pytest.fixture
def server():
    with run_push_server(FcmHandler) as server:
        yield server


@pytest.fixture
def sender(server, tmp_path):
    service_account_file = write_service_account_file(tmp_path, server)
    return FcmSender(url=server.url, service_account_file=service_account_file)


def build_error_reply(status_code, error_code=None, invalid_field=None, headers=None):
    details = []
    if error_code:
        detail_type = "type.googleapis.com/google.firebase.fcm.v1.FcmError"
        details.append({"@type": detail_type, "errorCode": error_code})
    if invalid_field:
        detail_type = "type.googleapis.com/google.rpc.BadRequest"
        details.append({"@type": detail_type, "fieldViolations": [{"field": invalid_field}]})
    return Reply(status_code, {"error": {"code": status_code, "details": details}}, headers or {})


def test_accepted_message_has_the_payload_that_expo_notifications_reads(server, sender):
    result = sender.send_message("fcm-token", MESSAGE)

    assert result.status == PushStatus.ACCEPTED
    assert server.requests[0].body["message"] == {
        "token": "fcm-token",
        "notification": {"title": "غرفة 🔥", "body": "<b>Den</b>"},
        "android": {
            "priority": "HIGH",
            "ttl": "43200s",
            "notification": {"channel_id": "default", "tag": "offline:1"},
        },
        "data": {"body": '{"event": "offline"}', "tag": "offline:1"},
    }


def test_request_is_authorized_for_the_project_of_the_service_account(server, sender):
    sender.send_message("fcm-token", MESSAGE)

    assert server.requests[0].path == "/v1/projects/tepore-test/messages:send"
    assert server.requests[0].headers["authorization"] == f"Bearer {FCM_ACCESS_TOKEN}"


@pytest.mark.parametrize(
    ("status_code", "error_code", "invalid_field", "expected_status"),
    [
        (404, "UNREGISTERED", None, PushStatus.TOKEN_REJECTED),
        (403, "SENDER_ID_MISMATCH", None, PushStatus.TOKEN_REJECTED),
        (400, "INVALID_ARGUMENT", None, PushStatus.TOKEN_REJECTED),
        (400, "INVALID_ARGUMENT", "message.token", PushStatus.TOKEN_REJECTED),
        (400, "INVALID_ARGUMENT", "message.data", PushStatus.MESSAGE_REJECTED),
        (403, None, None, PushStatus.MESSAGE_REJECTED),
        (404, None, None, PushStatus.MESSAGE_REJECTED),
        (429, "QUOTA_EXCEEDED", None, PushStatus.RETRYABLE),
        (500, "INTERNAL", None, PushStatus.RETRYABLE),
        (503, "UNAVAILABLE", None, PushStatus.RETRYABLE),
    ],
)
def test_error_reply_is_classified(
    server, sender, status_code, error_code, invalid_field, expected_status
):
    server.replies.append(build_error_reply(status_code, error_code, invalid_field))

    assert sender.send_message("fcm-token", MESSAGE).status == expected_status


def test_retry_after_header_is_returned(server, sender):
    server.replies.append(build_error_reply(503, "UNAVAILABLE", headers={"Retry-After": "120"}))

    assert sender.send_message("fcm-token", MESSAGE).retry_after == timedelta(minutes=2)


def test_server_error_without_a_body_is_retryable(server, sender):
    server.replies.append(Reply(502))

    assert sender.send_message("fcm-token", MESSAGE).status == PushStatus.RETRYABLE


def test_dropped_connection_is_retryable(server, sender):
    server.drops_connections = True

    assert sender.send_message("fcm-token", MESSAGE).status == PushStatus.RETRYABLE
