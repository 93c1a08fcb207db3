"""Merges the command log and the activity events into one list, newest first."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.orm import defer

from tepore.clock import get_current_time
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
    before = min(cursor or interval_end, interval_end)
    # One entry more than the page holds shows whether there is a next page.
    entries = [
        *_list_commands(thermostat_id, kinds, interval.starts_at, before, limit + 1),
        *_list_events(thermostat_id, kinds, interval.starts_at, before, limit + 1),
    ]
    entries.sort(key=lambda entry: entry.cursor, reverse=True)
    next_cursor = entries[limit - 1].cursor if len(entries) > limit else None
    return ActivityPage(entries[:limit], next_cursor)


def _list_commands(
    thermostat_id: UUID, kinds: Collection[str], since: datetime, before: ActivityCursor, limit: int
) -> list[ActivityEntry]:
    now = get_current_time()
    rows = db.session.execute(
        select(CommandLog, User)
        .outerjoin(User, User.id == CommandLog.user_id)
        .where(CommandLog.thermostat_id == thermostat_id, CommandLog.sent_at >= since)
        .where(CommandLog.kind.in_([kind for kind in CommandKind if kind in kinds]))
        .where(tuple_(CommandLog.sent_at, CommandLog.id) < before)
        .order_by(CommandLog.sent_at.desc(), CommandLog.id.desc())
        .limit(limit)
        .options(defer(CommandLog.changes))
    )
    return [
        ActivityEntry(
            id=command.id,
            kind=command.kind,
            occurred_at=command.sent_at,
            outcome=OUTCOME_BY_STATUS[command.get_status(now)],
            author=author,
            details=command.details or command.payload,
        )
        for command, author in rows
    ]


def _list_events(
    thermostat_id: UUID, kinds: Collection[str], since: datetime, before: ActivityCursor, limit: int
) -> list[ActivityEntry]:
    rows = db.session.execute(
        select(ActivityEvent, User)
        .outerjoin(User, User.id == ActivityEvent.user_id)
        .where(ActivityEvent.thermostat_id == thermostat_id, ActivityEvent.occurred_at >= since)
        .where(ActivityEvent.kind.in_([kind for kind in EventKind if kind in kinds]))
        .where(tuple_(ActivityEvent.occurred_at, ActivityEvent.id) < before)
        .order_by(ActivityEvent.occurred_at.desc(), ActivityEvent.id.desc())
        .limit(limit)
    )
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
