"""The interface that the APNs and FCM senders share."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from enum import Enum, auto
from typing import Protocol

REQUEST_TIMEOUT_SECONDS = 10
# How long a platform stores a message for a phone that it cannot reach.
MESSAGE_TIME_TO_LIVE = timedelta(hours=12)


@dataclass(frozen=True)
class PushMessage:
    title: str
    body: str
    data: Mapping[str, str]
    # On the phone, a message replaces an earlier one with the same key. At most 64 bytes.
    collapse_key: str


class PushStatus(Enum):
    ACCEPTED = auto()
    TOKEN_REJECTED = auto()
    MESSAGE_REJECTED = auto()
    RETRYABLE = auto()


@dataclass(frozen=True)
class PushResult:
    status: PushStatus
    # The platform's error code, for the log. It never contains a token.
    reason: str = ""
    retry_after: timedelta = timedelta(0)


class PushSender(Protocol):
    def send_message(self, token: str, message: PushMessage) -> PushResult: ...
