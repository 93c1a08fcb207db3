"""Sends push messages through the Apple Push Notification service's HTTP/2 provider API."""

import logging
import time
from http import HTTPStatus
from urllib.parse import quote

import httpx
import jwt

from tepore.gateways.push import (
    MESSAGE_TIME_TO_LIVE,
    REQUEST_TIMEOUT_SECONDS,
    PushMessage,
    PushResult,
    PushStatus,
)

# At INFO, httpx logs each URL, which holds the device token.
logging.getLogger("httpx").setLevel(logging.WARNING)

# APNs rejects a provider token that is over 60 minutes old or replaced within 20.
PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60

_TOKEN_REJECTIONS = {"BadDeviceToken", "DeviceTokenNotForTopic", "ExpiredToken", "Unregistered"}
_TRANSIENT_REJECTIONS = {"ExpiredProviderToken", "IdleTimeout"}
# httpcore does not poll an idle HTTP/2 connection, so only the next request finds it dropped.
_DROPPED_CONNECTION_ERRORS = (
    httpx.ReadError,
    httpx.ReadTimeout,
    httpx.RemoteProtocolError,
    httpx.WriteError,
)


class ApnsSender:
    def __init__(self, *, url: str, signing_key: str, key_id: str, team_id: str, topic: str):
        self._signing_key = jwt.Key.load(signing_key, "ES256")
        self._key_id = key_id
        self._team_id = team_id
        self._provider_token = ""
        self._provider_token_issued_at = 0
        self._client = httpx.Client(
            base_url=url,
            headers={"apns-topic": topic, "apns-push-type": "alert"},
            http1=False,
            http2=True,
            timeout=REQUEST_TIMEOUT_SECONDS,
            # APNs throttles providers that reconnect often.
            limits=httpx.Limits(keepalive_expiry=PROVIDER_TOKEN_LIFETIME_SECONDS),
        )

    def send_message(self, token: str, message: PushMessage) -> PushResult:
        now = int(time.time())
        headers = {
            "authorization": f"bearer {self._get_provider_token(now)}",
            "apns-collapse-id": message.collapse_key,
            "apns-expiration": str(now + int(MESSAGE_TIME_TO_LIVE.total_seconds())),
        }
        payload = {
            "aps": {"alert": {"title": message.title, "body": message.body}, "sound": "default"},
            # expo-notifications reads the app's data from this key.
            "body": dict(message.data),
        }
        path = f"/3/device/{quote(token, safe='')}"
        request = self._client.build_request("POST", path, headers=headers, json=payload)
        try:
            return _parse_response(self._send_request(request))
        except httpx.RequestError as error:
            return PushResult(PushStatus.RETRYABLE, type(error).__name__)

    def _send_request(self, request: httpx.Request) -> httpx.Response:
        try:
            return self._client.send(request)
        except _DROPPED_CONNECTION_ERRORS:
            # The pool has discarded the connection. The collapse id makes a duplicate harmless.
            return self._client.send(request)

    def _get_provider_token(self, now: int) -> str:
        if now - self._provider_token_issued_at >= PROVIDER_TOKEN_LIFETIME_SECONDS:
            self._provider_token = jwt.encode(
                {"iss": self._team_id, "iat": now},
                self._signing_key,
                algorithm="ES256",
                headers={"kid": self._key_id},
            )
            self._provider_token_issued_at = now
        return self._provider_token


def _parse_response(response: httpx.Response) -> PushResult:
    if response.is_success:
        return PushResult(PushStatus.ACCEPTED)
    reason = _parse_reason(response)
    if reason in _TOKEN_REJECTIONS:
        return PushResult(PushStatus.TOKEN_REJECTED, reason)
    is_throttled = response.status_code == HTTPStatus.TOO_MANY_REQUESTS
    if response.is_server_error or is_throttled or reason in _TRANSIENT_REJECTIONS:
        return PushResult(PushStatus.RETRYABLE, reason)
    return PushResult(PushStatus.MESSAGE_REJECTED, reason)


def _parse_reason(response: httpx.Response) -> str:
    try:
        return str(response.json()["reason"])
    except (ValueError, KeyError):
        return f"HTTP {response.status_code}"
