"""Merges the command log and the activity events into one list, newest first."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, Uuid, bindparam, select, tuple_
from sqlalchemy.orm import defer

from tepore.clock import TRANSACTION_TIME
from tepore.domain.activity import ActivityCursor, ActivityOutcome, EventKind
from tepore.domain.command_enums import CommandKind, CommandStatus
from tepore.domain.history_periods import Interval
from tepore.extensions import db
from tepore.models import ActivityEvent, CommandLog, User

OUTCOME_BY_STATUS = {
    CommandStatus.PENDING: ActivityOutcome.PENDING,
    CommandStatus.ACKED: ActivityOutcome.APPLIED,
    CommandStatus.FAILED: ActivityOutcome.FAILED,
}

CURSOR = tuple_(
    bindparam("before_time", type_=DateTime(timezone=True)), bindparam("before_id", type_=Uuid)
)
COMMANDS_QUERY = (
    select(CommandLog, User, TRANSACTION_TIME)
    .outerjoin(User, User.id == CommandLog.user_id)
    .where(
        CommandLog.thermostat_id == bindparam("thermostat_id"),
        CommandLog.kind.in_(bindparam("kinds")),
        CommandLog.sent_at >= bindparam("since"),
        tuple_(CommandLog.sent_at, CommandLog.id) < CURSOR,
    )
    .order_by(CommandLog.sent_at.desc(), CommandLog.id.desc())
    .limit(bindparam("limit"))
    .options(defer(CommandLog.changes))
)
EVENTS_QUERY = (
    select(ActivityEvent, User)
    .outerjoin(User, User.id == ActivityEvent.user_id)
    .where(
        ActivityEvent.thermostat_id == bindparam("thermostat_id"),
        ActivityEvent.kind.in_(bindparam("kinds")),
        ActivityEvent.occurred_at >= bindparam("since"),
        tuple_(ActivityEvent.occurred_at, ActivityEvent.id) < CURSOR,
    )
    .order_by(ActivityEvent.occurred_at.desc(), ActivityEvent.id.desc())
    .limit(bindparam("limit"))
)


@dataclass(frozen=True)
class ActivityEntry:
    id: UUID
    kind: CommandKind | EventKind
    occurred_at: datetime
    outcome: ActivityOutcome
    author: User | None
    # In JSON form, as the command log stores a payload.
    details: Mapping[str, object]

    @property
    def cursor(self) -> ActivityCursor:
        return ActivityCursor(self.occurred_at, self.id)


@dataclass(frozen=True)
class ActivityPage:
    entries: list[ActivityEntry]
    next_cursor: ActivityCursor | None


def get_activity_page(
    thermostat_id: UUID,
    interval: Interval,
    kinds: Collection[str],
    cursor: ActivityCursor | None,
    limit: int,
) -> ActivityPage:
    interval_end = ActivityCursor(interval.ends_at, UUID(int=0))
    before_time, before_id = min(cursor or interval_end, interval_end)
    parameters = {
        "thermostat_id": thermostat_id,
        "since": interval.starts_at,
        "before_time": before_time,
        "before_id": before_id,
        # One entry more than the page holds shows whether there is a next page.
        "limit": limit + 1,
    }
    entries = [*_list_commands(kinds, parameters), *_list_events(kinds, parameters)]
    entries.sort(key=lambda entry: entry.cursor, reverse=True)
    next_cursor = entries[limit - 1].cursor if len(entries) > limit else None
    return ActivityPage(entries[:limit], next_cursor)


def _list_commands(kinds: Collection[str], parameters: Mapping[str, object]) -> list[ActivityEntry]:
    command_kinds = [kind for kind in CommandKind if kind in kinds]
    rows = db.session.execute(COMMANDS_QUERY, {**parameters, "kinds": command_kinds})
    return [
        ActivityEntry(
            id=command.id,
            kind=command.kind,
            occurred_at=command.sent_at,
            outcome=OUTCOME_BY_STATUS[command.get_status(now)],
            author=author,
            details=command.details or command.payload,
        )
        for command, author, now in rows
    ]


def _list_events(kinds: Collection[str], parameters: Mapping[str, object]) -> list[ActivityEntry]:
    event_kinds = [kind for kind in EventKind if kind in kinds]
    rows = db.session.execute(EVENTS_QUERY, {**parameters, "kinds": event_kinds})
    return [
        ActivityEntry(
            id=event.id,
            kind=event.kind,
            occurred_at=event.occurred_at,
            outcome=event.outcome,
            author=author,
            details=event.details,
        )
        for event, author in rows
    ]
