"""The caller's identity, and loaders that fetch a row only if the caller may use it."""

from typing import Any
from uuid import UUID

import flask_jwt_extended

from tepore.errors import ErrorCode, RequestError
from tepore.extensions import db, jwt
from tepore.models import Home, User, UserSession
from tepore.services.locks import lock_home
from tepore.services.sessions import resume_session


@jwt.user_lookup_loader
def _load_token_session(_header: dict[str, Any], claims: dict[str, Any]) -> UserSession | None:
    return resume_session(UUID(claims["sub"]))


def get_current_session() -> UserSession:
    session: UserSession = flask_jwt_extended.get_current_user()
    return session


def get_current_user() -> User:
    return get_current_session().user


def load_member_home(home_id: UUID, *, lock: bool = False) -> Home:
    """Return a home of the caller's. With `lock`, the access holds until the commit."""
    home = lock_home(home_id) if lock else db.session.get(Home, home_id)
    # A stranger gets the same reply whether or not the home exists.
    if home is None or home.find_membership(get_current_session().user_id) is None:
        raise RequestError(ErrorCode.NOT_FOUND, f"Home {home_id} not found.")
    return home


def load_owned_home(home_id: UUID, *, lock: bool = False) -> Home:
    home = load_member_home(home_id, lock=lock)
    if home.owner_id != get_current_session().user_id:
        raise RequestError(ErrorCode.OWNER_REQUIRED, f"The caller does not own home {home_id}.")
    return home
