"""Sends push messages through Firebase Cloud Messaging's HTTP v1 API."""

import json
from datetime import timedelta
from http import HTTPStatus

import requests
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials

from tepore.gateways.push import (
    MESSAGE_TIME_TO_LIVE,
    REQUEST_TIMEOUT_SECONDS,
    PushMessage,
    PushResult,
    PushStatus,
)

MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
# The app creates the Android notification channel with this id.
ANDROID_CHANNEL_ID = "default"

_FCM_ERROR_TYPE = "type.googleapis.com/google.firebase.fcm.v1.FcmError"
_TOKEN_REJECTIONS = {"UNREGISTERED", "SENDER_ID_MISMATCH", "INVALID_ARGUMENT"}


class FcmSender:
    def __init__(self, *, url: str, service_account_file: str):
        credentials = Credentials.from_service_account_file(
            service_account_file, scopes=[MESSAGING_SCOPE]
        )
        self._send_url = f"{url}/v1/projects/{credentials.project_id}/messages:send"
        self._session = AuthorizedSession(credentials)

    def send_message(self, token: str, message: PushMessage) -> PushResult:
        payload = {
            "token": token,
            # expo-notifications ignores a message without this block while the app is open.
            "notification": {"title": message.title, "body": message.body},
            "android": {
                "priority": "HIGH",
                "ttl": f"{MESSAGE_TIME_TO_LIVE.total_seconds():.0f}s",
                "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": message.collapse_key},
            },
            # expo-notifications reads the app's data from `body`, and its own tag from `tag`.
            "data": {"body": json.dumps(dict(message.data)), "tag": message.collapse_key},
        }
        try:
            response = self._session.post(
                self._send_url, json={"message": payload}, timeout=REQUEST_TIMEOUT_SECONDS
            )
        except (requests.RequestException, GoogleAuthError) as error:
            return PushResult(PushStatus.RETRYABLE, type(error).__name__)
        return _parse_response(response)


def _parse_response(response: requests.Response) -> PushResult:
    if response.ok:
        return PushResult(PushStatus.ACCEPTED)
    status_code = response.status_code
    reason = _parse_reason(response)
    if status_code == HTTPStatus.TOO_MANY_REQUESTS or status_code >= 500:
        return PushResult(PushStatus.RETRYABLE, reason, _parse_retry_after(response))
    if reason in _TOKEN_REJECTIONS:
        return PushResult(PushStatus.TOKEN_REJECTED, reason)
    return PushResult(PushStatus.MESSAGE_REJECTED, reason)


def _parse_reason(response: requests.Response) -> str:
    try:
        details = response.json()["error"]["details"]
    except (ValueError, KeyError):
        details = []
    # INVALID_ARGUMENT refers to the token only if no other field is named as invalid.
    invalid_fields = {
        violation.get("field", "message")
        for detail in details
        for violation in detail.get("fieldViolations", [])
    } - {"message.token"}
    if invalid_fields:
        return f"Invalid fields: {', '.join(sorted(invalid_fields))}"
    error_codes = (detail["errorCode"] for detail in details if detail["@type"] == _FCM_ERROR_TYPE)
    return next(error_codes, f"HTTP {response.status_code}")


def _parse_retry_after(response: requests.Response) -> timedelta:
    seconds = response.headers.get("Retry-After", "")
    return timedelta(seconds=int(seconds) if seconds.isdecimal() else 0)
