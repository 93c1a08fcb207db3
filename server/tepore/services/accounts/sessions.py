"""Starting and resuming sessions. `sign_out` ends them."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select, update

from tepore.clock import DATABASE_TIME
from tepore.extensions import db
from tepore.models import User, UserSession
from tepore.services.accounts.tokens import read_session_id
from tepore.services.transaction import commit

SESSION_LIFETIME = timedelta(days=90)
# Renewing on every request would turn each read into a write.
SESSION_RENEWAL_INTERVAL = timedelta(hours=1)

SESSION_QUERY = select(UserSession.user_id, UserSession.expires_at, DATABASE_TIME).where(
    UserSession.id == bindparam("session_id"), UserSession.expires_at > DATABASE_TIME
)


class ResumedSession(NamedTuple):
    id: UUID
    user_id: UUID
    # The database's time of the check, which precedes every later read of the request.
    resumed_at: datetime


def start_session(user: User, now: datetime) -> UserSession:
    session = UserSession(user=user, created_at=now, expires_at=now + SESSION_LIFETIME)
    db.session.add(session)
    return session


def resume_session(token: object) -> ResumedSession | None:
    """Renew the session that `token` names. Return None if it is invalid, expired or revoked."""
    session_id = read_session_id(token)
    if session_id is None:
        return None
    row = db.session.connection().execute(SESSION_QUERY, {"session_id": session_id}).one_or_none()
    if row is None:
        return None
    user_id, expires_at, now = row
    renewed_expires_at = now + SESSION_LIFETIME
    if renewed_expires_at - expires_at >= SESSION_RENEWAL_INTERVAL:
        db.session.execute(
            update(UserSession).filter_by(id=session_id).values(expires_at=renewed_expires_at)
        )
        commit()
    return ResumedSession(session_id, user_id, now)
