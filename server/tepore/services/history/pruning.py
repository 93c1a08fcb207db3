"""Deletes history, activity and commands that are past their retention."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from tepore.clock import get_current_time
from tepore.domain.history_periods import BUCKET_RETENTION, DAY_RETENTION
from tepore.extensions import db
from tepore.models import ActivityEvent, CommandLog, HistoryBucket, HistoryDay, Thermostat
from tepore.services.transaction import commit

THERMOSTATS_PER_TRANSACTION = 200
# Longer than any local day, so that the oldest retained day is whole in every time zone.
RETENTION_MARGIN = timedelta(hours=26)


def prune_history() -> None:
    """Delete by thermostat, which uses the indexes that reads need and keeps transactions short."""
    now = get_current_time()
    thermostat_ids = db.session.scalars(select(Thermostat.id).order_by(Thermostat.id)).all()
    for offset in range(0, len(thermostat_ids), THERMOSTATS_PER_TRANSACTION):
        _prune_thermostats(thermostat_ids[offset : offset + THERMOSTATS_PER_TRANSACTION], now)
        commit()


def _prune_thermostats(thermostat_ids: Sequence[UUID], now: datetime) -> None:
    bucket_cutoff = now - BUCKET_RETENTION - RETENTION_MARGIN
    day_cutoff = now - DAY_RETENTION - RETENTION_MARGIN
    for model, is_expired in (
        (HistoryBucket, HistoryBucket.starts_at < bucket_cutoff),
        (HistoryDay, HistoryDay.local_date < day_cutoff.date()),
        (ActivityEvent, ActivityEvent.occurred_at < day_cutoff),
        (CommandLog, CommandLog.sent_at < day_cutoff),
    ):
        db.session.execute(delete(model).where(model.thermostat_id.in_(thermostat_ids), is_expired))
