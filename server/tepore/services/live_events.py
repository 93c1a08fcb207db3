"""Sends events to phones on `/live`. Call these functions through `run_after_commit`.

A socket is only in the room of its session, and each emit reads its recipients from the database.
A removed member or a revoked session therefore stops receiving at once, on every API worker.
"""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from uuid import UUID

import orjson
from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Uuid, func, select

from tepore.clock import DATABASE_TIME, get_current_time
from tepore.extensions import db, socketio
from tepore.models import Home, Membership, UserSession
from tepore.schemas.live_events import EVENT_SCHEMAS, EventName
from tepore.services.homes.home_state import list_home_states


@dataclass(frozen=True)
class LiveEvent:
    """`payload` is dumped with the schema that `EVENT_SCHEMAS` holds for `name`."""

    name: EventName
    payload: dict[str, object] = field(default_factory=dict)


def select_recipient_ids(home_id: SQLColumnExpression[UUID]) -> ColumnElement[Sequence[UUID]]:
    """Build a column with the ids of the sessions that receive the events of a home."""
    session_ids = (
        select(UserSession.id)
        .join(Membership, Membership.user_id == UserSession.user_id)
        .where(Membership.home_id == home_id, UserSession.expires_at > DATABASE_TIME)
    )
    return func.array(session_ids.scalar_subquery(), type_=ARRAY(Uuid))


def emit_to_sessions(session_ids: Collection[UUID], event: LiveEvent) -> None:
    # Socket.IO reads an empty list of rooms as a broadcast to everyone.
    if session_ids:
        rooms = [str(session_id) for session_id in session_ids]
        # Already encoded, because Socket.IO searches each value of any other payload for bytes.
        payload = orjson.Fragment(orjson.dumps(EVENT_SCHEMAS[event.name].dump(event.payload)))
        socketio.emit(event.name.value, payload, to=rooms)  # type: ignore[arg-type]  # The stubs lack lists.


def emit_to_users(user_ids: Collection[UUID], event: LiveEvent) -> None:
    session_ids = db.session.scalars(
        select(UserSession.id).where(
            UserSession.user_id.in_(user_ids), UserSession.expires_at > DATABASE_TIME
        )
    ).all()
    emit_to_sessions(session_ids, event)


def emit_to_homes(home_events: Sequence[tuple[UUID, LiveEvent]]) -> None:
    """Send each `(home_id, event)` to that home's members, with one SQL statement in all."""
    home_ids = {home_id for home_id, _ in home_events}
    query = select(Home.id, select_recipient_ids(Home.id)).where(Home.id.in_(home_ids))
    session_ids_by_home = dict(db.session.execute(query).all())
    for home_id, event in home_events:
        emit_to_sessions(session_ids_by_home.get(home_id, []), event)


def emit_homes_changed(home_ids: Collection[UUID]) -> None:
    states = list_home_states(home_ids, get_current_time())
    emit_to_homes(
        [(state.home.id, LiveEvent(EventName.HOME_CHANGED, {"home": state})) for state in states]
    )


def emit_home_changed(home_id: UUID) -> None:
    emit_homes_changed([home_id])
