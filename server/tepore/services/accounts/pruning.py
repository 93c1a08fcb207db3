"""Deletes expired codes, invites and sessions, which stop working regardless, and old notices."""

from datetime import timedelta

from sqlalchemy import delete, select

from tepore.clock import get_current_time
from tepore.extensions import db
from tepore.models import Invite, Notice, SignInCode, UserSession
from tepore.services.accounts.code_limits import get_expired_code_retention
from tepore.services.accounts.sign_out import end_sessions
from tepore.services.transaction import commit

# Long enough for the owner to see that an invite expired, and to renew it.
EXPIRED_INVITE_RETENTION = timedelta(days=30)
# Longer than a session lasts unused, so that a member who rarely opens the app is still told.
NOTICE_RETENTION = timedelta(days=365)
SESSION_BATCH_SIZE = 500


def prune_expired_account_rows() -> None:
    now = get_current_time()
    code_cutoff = now - get_expired_code_retention()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= code_cutoff))
    db.session.execute(delete(Invite).where(Invite.expires_at <= now - EXPIRED_INVITE_RETENTION))
    db.session.execute(delete(Notice).where(Notice.created_at <= now - NOTICE_RETENTION))
    commit()

    batch = select(UserSession.id).where(UserSession.expires_at <= now).limit(SESSION_BATCH_SIZE)
    while session_ids := db.session.scalars(batch).all():
        end_sessions(session_ids)
