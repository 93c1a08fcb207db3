"""Ending sessions, with the geolocation participation that belongs to them."""

from collections.abc import Collection
from functools import partial
from uuid import UUID

from sqlalchemy import delete, select

from tepore.extensions import db
from tepore.models import Membership, UserSession
from tepore.schemas.live_events import EventName
from tepore.services.geolocation.presence import end_participation
from tepore.services.live_events import LiveEvent, emit_home_changed, emit_to_sessions
from tepore.services.locks import lock_homes
from tepore.services.transaction import commit, run_after_commit


def end_sessions(session_ids: Collection[UUID]) -> None:
    run_after_commit(partial(emit_to_sessions, session_ids, LiveEvent(EventName.SESSION_REVOKED)))
    _end_participation(session_ids)
    db.session.execute(delete(UserSession).where(UserSession.id.in_(session_ids)))
    commit()


def _end_participation(session_ids: Collection[UUID]) -> None:
    home_ids = db.session.scalars(
        select(Membership.home_id).where(Membership.geo_session_id.in_(session_ids))
    ).all()
    for home in lock_homes(home_ids):
        for membership in home.memberships:
            if membership.geo_session_id in session_ids:
                end_participation(home, membership)
        run_after_commit(partial(emit_home_changed, home.id))
