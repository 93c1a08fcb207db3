"""Sends phones the states that change with time alone: a band, an override or a holiday."""

from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from tepore.clock import DATABASE_TIME
from tepore.domain.thermostat_status import find_next_status_change
from tepore.extensions import db
from tepore.models import Thermostat
from tepore.services.history.activity import (
    TimedChange,
    record_holiday_transitions,
    record_override_starts,
)
from tepore.services.thermostats.config_sync import publish_if_conversion_changed
from tepore.services.thermostats.loading import lock_thermostats
from tepore.services.thermostats.manual_changes import propagate_geo_away_end
from tepore.services.thermostats.thermostat_state import (
    HAS_CONNECTED_PHONE,
    emit_thermostats_changed,
)
from tepore.services.transaction import commit, run_after_commit, use_autocommit

# Small, because a command for one of a batch's thermostats waits for the batch's commit.
TIMED_CHANGE_BATCH_SIZE = 100

EARLIEST_CHANGE_QUERY = select(func.min(Thermostat.next_change_at), DATABASE_TIME)


def emit_timed_changes() -> None:
    """Emit every due state that a connected phone shows, then advance one batch of the others.

    Thousands of programs share a band start, and only an open app waits for the event. Runs that
    overlap share the work, since each skips the rows that another has locked.
    """
    use_autocommit()
    earliest_change_at, now = db.session.execute(EARLIEST_CHANGE_QUERY).one()
    commit()
    if earliest_change_at is None or earliest_change_at > now:
        return
    is_due = Thermostat.next_change_at <= now
    while thermostat_ids := _advance_batch(is_due & HAS_CONNECTED_PHONE):
        run_after_commit(partial(emit_thermostats_changed, thermostat_ids))
        commit()
    _advance_batch(is_due & ~HAS_CONNECTED_PHONE)
    commit()


def _advance_batch(criterion: ColumnElement[bool]) -> list[UUID]:
    """Lock a batch, record the changes that fell due, and schedule the next ones."""
    thermostats, now = lock_thermostats(criterion, limit=TIMED_CHANGE_BATCH_SIZE, skip_locked=True)
    changes = [TimedChange(row.id, row.config, row.next_change_at) for row in thermostats]
    record_holiday_transitions(changes, now)
    record_override_starts(changes, now)
    for thermostat in thermostats:
        publish_if_conversion_changed(
            thermostat, thermostat.next_change_at - timedelta.resolution, now
        )
        thermostat.next_change_at = find_next_status_change(thermostat.config, now)
        propagate_geo_away_end(thermostat, now)
    return [thermostat.id for thermostat in thermostats]
