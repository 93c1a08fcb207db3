"""Starting and resuming sessions. `services.sign_out` ends them."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select

from tepore.clock import DATABASE_TIME
from tepore.extensions import db
from tepore.models import User, UserSession
from tepore.services.transaction import commit

SESSION_LIFETIME = timedelta(days=90)
# Renewing on every request would turn each read into a write.
SESSION_RENEWAL_INTERVAL = timedelta(hours=1)

SESSION_QUERY = select(UserSession, DATABASE_TIME).where(
    UserSession.id == bindparam("session_id"), UserSession.expires_at > DATABASE_TIME
)


class ResumedSession(NamedTuple):
    row: UserSession
    resumed_at: datetime


def start_session(user: User, now: datetime) -> UserSession:
    session = UserSession(user=user, created_at=now, expires_at=now + SESSION_LIFETIME)
    db.session.add(session)
    return session


def resume_session(session_id: UUID) -> ResumedSession | None:
    """Return the session with its lifetime renewed, or None if it has expired or was revoked."""
    row = db.session.execute(SESSION_QUERY, {"session_id": session_id}).one_or_none()
    if row is None:
        return None
    session, now = row
    renewed_expires_at = now + SESSION_LIFETIME
    if renewed_expires_at - session.expires_at >= SESSION_RENEWAL_INTERVAL:
        session.expires_at = renewed_expires_at
        commit()
    return ResumedSession(session, now)
