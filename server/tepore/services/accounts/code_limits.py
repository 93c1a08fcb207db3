"""Limits the sign-in codes of an address, in sliding windows over its rows in PostgreSQL.

These limits bound the chance of guessing a code, so they must hold while Redis is unavailable.
"""

from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta

from flask import current_app
from limits import parse_many

from tepore.errors import ErrorCode, RequestError
from tepore.models import SignInCode

CODE_LIFETIME = timedelta(minutes=10)
ADDRESS_SETTING = "RATE_LIMIT_CODES_PER_ADDRESS"
CLIENT_SETTING = "RATE_LIMIT_CODES_PER_ADDRESS_AND_CLIENT"


class CodeLimitError(RequestError):
    def __init__(self, retry_after: timedelta) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, "Too many codes were requested for this address.")
        self.retry_after = retry_after


def check_code_limits(codes: Sequence[SignInCode], client_hash: str, now: datetime) -> None:
    """Raise CodeLimitError unless the client may add to `codes`, which are all of one address."""
    request_times = [
        code.expires_at - CODE_LIFETIME for code in codes if code.client_hash == client_hash
    ]
    # Counting from the expiry bounds the codes that can be guessed at in any one window.
    expiry_times = [code.expires_at for code in codes]
    retry_at = max(
        [
            now,
            *_list_retry_times(CLIENT_SETTING, request_times),
            *_list_retry_times(ADDRESS_SETTING, expiry_times),
        ]
    )
    if retry_at > now:
        raise CodeLimitError(retry_at - now)


def get_expired_code_retention() -> timedelta:
    """Return how long after its expiry a code still counts towards a limit."""
    return max(
        window for name in (ADDRESS_SETTING, CLIENT_SETTING) for _, window in _list_rates(name)
    )


def _list_rates(setting_name: str) -> list[tuple[int, timedelta]]:
    rates = parse_many(current_app.config[setting_name])
    return [(rate.amount, timedelta(seconds=rate.get_expiry())) for rate in rates]


def _list_retry_times(setting_name: str, times: Sequence[datetime]) -> Iterator[datetime]:
    """Yield for each rate the time from which its window has room for one more."""
    ascending_times = sorted(times)
    for max_count, window in _list_rates(setting_name):
        if len(ascending_times) >= max_count > 0:
            yield ascending_times[-max_count] + window
