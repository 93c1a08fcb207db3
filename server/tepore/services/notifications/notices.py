"""Notices, which reach a member whose app was closed or whose phone has no push."""

from collections.abc import Collection, Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import joinedload

from tepore.clock import get_current_time
from tepore.domain.notices import NoticeKind
from tepore.extensions import db
from tepore.models import Home, Notice
from tepore.schemas.live_events import EventName
from tepore.services.live_events import LiveEvent, emit_to_users
from tepore.services.transaction import commit, run_after_commit


def list_notices(user_id: UUID) -> Sequence[Notice]:
    return db.session.scalars(
        select(Notice)
        .filter_by(user_id=user_id)
        .order_by(Notice.created_at.desc(), Notice.id)
        .options(joinedload(Notice.participant))
    ).all()


def dismiss_notice(user_id: UUID, notice_id: UUID) -> None:
    delete_notices(Notice.user_id == user_id, Notice.id == notice_id)
    commit()


def add_notices(
    home: Home, kind: NoticeKind, user_ids: Collection[UUID], participant_id: UUID | None = None
) -> None:
    """Add a notice for each of `user_ids`, in the caller's transaction."""
    now = get_current_time()
    db.session.add_all(
        Notice(
            user_id=user_id,
            kind=kind,
            home_id=home.id,
            home_name=home.name,
            participant_id=participant_id,
            created_at=now,
        )
        for user_id in user_ids
    )
    _queue_notices_changed_event(user_ids)


def delete_notices(*criteria: ColumnElement[bool]) -> None:
    """Delete the notices that match all `criteria`, in the caller's transaction."""
    user_ids = db.session.scalars(delete(Notice).where(*criteria).returning(Notice.user_id))
    _queue_notices_changed_event(set(user_ids))


def _queue_notices_changed_event(user_ids: Collection[UUID]) -> None:
    if user_ids:
        run_after_commit(partial(emit_to_users, user_ids, LiveEvent(EventName.NOTICES_CHANGED)))
