"""The caller's identity, and loaders that fetch a row only if the caller may use it."""

from uuid import UUID

from flask import g, request
from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from tepore.errors import ErrorCode, RequestError
from tepore.extensions import db
from tepore.models import Home, Invite, Thermostat, User, UserSession
from tepore.services.accounts.sessions import ResumedSession, resume_session
from tepore.services.homes.home_state import USER_HOME_IDS
from tepore.services.locks import lock_home, lock_user
from tepore.services.thermostats.thermostat_state import ThermostatNotFoundError

HOME_QUERY = (
    select(Home).where(Home.id == bindparam("home_id")).options(joinedload(Home.memberships))
)
MEMBER_THERMOSTAT_QUERY = select(Thermostat).where(
    Thermostat.id == bindparam("thermostat_id"), Thermostat.home_id.in_(USER_HOME_IDS)
)


class InvalidTokenError(RequestError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.UNAUTHORIZED, "The bearer token is missing, invalid or revoked.")


def authenticate_request() -> None:
    # Not request.authorization, which raises for some malformed values.
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    g.session = resume_session(token.strip()) if scheme.lower() == "bearer" else None
    if g.session is None:
        raise InvalidTokenError


def get_current_session() -> ResumedSession:
    session: ResumedSession = g.session
    return session


def load_session_row() -> UserSession:
    row = db.session.get(UserSession, get_current_session().id)
    if row is None:
        raise InvalidTokenError
    return row


def load_current_user() -> User:
    user = db.session.get(User, get_current_session().user_id)
    if user is None:
        raise InvalidTokenError
    return user


def load_member_home(home_id: UUID, *, lock: bool = False) -> Home:
    """Return a home of the caller's. With `lock`, the access holds until the commit."""
    home = lock_home(home_id) if lock else _load_home(home_id)
    # A stranger gets the same reply whether or not the home exists.
    if home is None or home.find_membership(get_current_session().user_id) is None:
        raise RequestError(ErrorCode.NOT_FOUND, f"Home {home_id} not found.")
    return home


def load_owned_home(home_id: UUID, *, lock: bool = False) -> Home:
    home = load_member_home(home_id, lock=lock)
    if home.owner_id != get_current_session().user_id:
        raise RequestError(ErrorCode.OWNER_REQUIRED, f"The caller does not own home {home_id}.")
    return home


def load_member_thermostat(thermostat_id: UUID) -> Thermostat:
    parameters = {"thermostat_id": thermostat_id, "user_id": get_current_session().user_id}
    thermostat = db.session.scalar(MEMBER_THERMOSTAT_QUERY, parameters)
    if thermostat is None:
        raise ThermostatNotFoundError(thermostat_id)
    return thermostat


def lock_sent_invite(home_id: UUID, invite_id: UUID) -> Invite:
    """Return an invite to a home that the caller owns, with the home locked."""
    load_owned_home(home_id, lock=True)
    return _load_invite(invite_id, home_id=home_id)


def lock_received_invite(invite_id: UUID) -> Invite:
    """Return an invite to the caller's address, with the caller and the home locked."""
    email = lock_user(get_current_session().user_id).email
    lock_home(_load_invite(invite_id, email=email).home_id)
    # The invite may have changed while this transaction waited for the lock.
    return _load_invite(invite_id, email=email)


def _load_home(home_id: UUID) -> Home | None:
    return db.session.scalars(HOME_QUERY, {"home_id": home_id}).unique().one_or_none()


def _load_invite(invite_id: UUID, **column_values: object) -> Invite:
    invite = db.session.scalar(
        select(Invite)
        .filter_by(id=invite_id, **column_values)
        .execution_options(populate_existing=True)
    )
    if invite is None:
        raise RequestError(ErrorCode.NOT_FOUND, f"Invite {invite_id} not found.")
    return invite
