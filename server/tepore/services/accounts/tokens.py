"""A session's token: a JWT that names its row, which holds the expiry and can be revoked."""

from functools import lru_cache
from uuid import UUID

import jwt
from flask import current_app

TOKEN_CACHE_SIZE = 4096
# A token of release 1.0.0 has its time of issue, by the clock of another API host.
CLOCK_LEEWAY_SECONDS = 60


def create_token(session_id: UUID) -> str:
    return jwt.encode({"sub": str(session_id)}, current_app.config["TOKEN_KEY"])


def read_session_id(token: object) -> UUID | None:
    """Return the id that `token` names, or None unless it is a token with a valid signature."""
    if not isinstance(token, str) or not token.isascii():
        return None
    try:
        return _decode_token(token, current_app.config["TOKEN_KEY"])
    except jwt.PyJWTError:
        return None


# A token that raises is not cached, so invalid ones cannot displace the others.
@lru_cache(maxsize=TOKEN_CACHE_SIZE)
def _decode_token(token: str, key: jwt.Key) -> UUID:
    claims = jwt.decode(token, key, leeway=CLOCK_LEEWAY_SECONDS, options={"require": ["sub"]})
    return UUID(claims["sub"])
