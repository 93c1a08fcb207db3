"""Records activity events in the caller's transaction. Recording one twice stores it once."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tepore.domain.activity import (
    ActivityOutcome,
    EventKind,
    decide_home_event_outcome,
    decide_start_outcome,
    list_holiday_transitions,
    list_started_overrides,
)
from tepore.domain.command_enums import CommandStatus
from tepore.domain.dial_turns import DialTurn
from tepore.domain.thermostat_config import ThermostatConfig
from tepore.extensions import db
from tepore.models import ActivityEvent, CommandLog, Thermostat
from tepore.models.command_log import match_action_saves
from tepore.schemas.activity import dump_action_details


@dataclass(frozen=True)
class TimedChange:
    """A thermostat whose scheduled change at `due_at` is being handled."""

    thermostat_id: UUID
    config: ThermostatConfig
    due_at: datetime


def record_dial_turns(turns: Mapping[UUID, DialTurn]) -> None:
    _insert_events(
        [
            {
                "thermostat_id": thermostat_id,
                "kind": EventKind.DIAL_TURNED,
                "occurred_at": turn.at,
                "outcome": ActivityOutcome.APPLIED,
                "details": {"setpointC": turn.setpoint_c},
            }
            for thermostat_id, turn in turns.items()
        ]
    )


def record_window_pauses(starts: Iterable[tuple[UUID, datetime]]) -> None:
    event = {"kind": EventKind.WINDOW_OPENED, "outcome": ActivityOutcome.APPLIED}
    _insert_events(
        [
            {**event, "thermostat_id": thermostat_id, "occurred_at": since}
            for thermostat_id, since in starts
        ]
    )


def record_holiday_transitions(changes: Sequence[TimedChange], now: datetime) -> None:
    _insert_events(
        [
            {"thermostat_id": change.thermostat_id, **vars(transition)}
            for change in changes
            for transition in list_holiday_transitions(change.config, change.due_at, now)
        ]
    )


def record_override_starts(changes: Sequence[TimedChange], now: datetime) -> None:
    """Record the start of each planned override, with the member who saved it last."""
    starts = [
        (change, index, action)
        for change in changes
        for index, action in enumerate(list_started_overrides(change.config, change.due_at, now))
    ]
    saves = _load_last_saves({(change.thermostat_id, action.id) for change, _, action in starts})
    rows: list[dict[str, object]] = []
    for change, index, action in starts:
        save = saves.get((change.thermostat_id, str(action.id)))
        # An override that started at once already has the entry of its command.
        if save and action.start_at and save.sent_at < action.start_at:
            rows.append(
                {
                    "thermostat_id": change.thermostat_id,
                    "user_id": save.user_id,
                    "kind": EventKind.OVERRIDE_STARTED,
                    # occurred_at is unique within a kind, but overrides can share a start_at.
                    "occurred_at": action.start_at + index * timedelta.resolution,
                    "outcome": decide_start_outcome(change.config, action, now),
                    "details": dump_action_details(action),
                }
            )
    _insert_events(rows)


def record_rename(thermostat: Thermostat, name: str, user_id: UUID, now: datetime) -> None:
    """Call before storing `name`."""
    event = {
        "thermostat_id": thermostat.id,
        "user_id": user_id,
        "kind": EventKind.RENAMED,
        "occurred_at": now,
        "outcome": ActivityOutcome.APPLIED,
        "details": {"name": name, "previousName": thermostat.name},
    }
    _insert_events([event])


def record_home_activity(
    home_id: UUID, kind: EventKind, occurred_at: datetime, user_id: UUID | None = None
) -> None:
    """Record a geolocation event for each room that it concerns. Call before changing configs."""
    configs = db.session.execute(
        select(Thermostat.id, Thermostat.config).where(Thermostat.home_id == home_id)
    )
    event = {"kind": kind, "occurred_at": occurred_at, "user_id": user_id}
    _insert_events(
        [
            {**event, "thermostat_id": thermostat_id, "outcome": outcome}
            for thermostat_id, config in configs
            if (outcome := decide_home_event_outcome(kind, config, occurred_at))
        ]
    )


def _load_last_saves(keys: set[tuple[UUID, UUID]]) -> dict[tuple[UUID, str], CommandLog]:
    """Load the last confirmed command of each (thermostat id, action id)."""
    if not keys:
        return {}
    thermostat_ids, action_ids = zip(*keys, strict=True)
    commands = db.session.scalars(
        select(CommandLog)
        .where(CommandLog.thermostat_id.in_(thermostat_ids), match_action_saves(action_ids))
        .where(CommandLog.status == CommandStatus.ACKED)
        .order_by(CommandLog.sent_at)
    )
    return {(command.thermostat_id, command.payload["actionId"]): command for command in commands}


def _insert_events(rows: Sequence[dict[str, object]]) -> None:
    if rows:
        db.session.execute(insert(ActivityEvent).values(rows).on_conflict_do_nothing())
