"""Sends phones the states that change with time alone: a band, an override or a holiday."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import bindparam, func, select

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
from tepore.services.thermostats.loading import (
    HAS_GIVEN_ID,
    build_lock_query,
    lock_and_reload,
    lock_thermostats,
)
from tepore.services.thermostats.manual_changes import propagate_geo_away_end
from tepore.services.thermostats.thermostat_state import (
    HAS_CONNECTED_PHONE,
    emit_watched_thermostats,
)
from tepore.services.transaction import commit, run_after_commit, use_autocommit

# Small, because a command for one of a batch's thermostats waits for the batch's commit.
TIMED_CHANGE_BATCH_SIZE = 100

EARLIEST_CHANGE_QUERY = select(func.min(Thermostat.next_change_at), DATABASE_TIME)
WATCHED_IDS_QUERY = (
    select(Thermostat.id)
    .where(Thermostat.next_change_at <= bindparam("now"), HAS_CONNECTED_PHONE)
    .order_by(Thermostat.home_id)
)
# Comparing with the clock keeps PostgreSQL from searching all due rows instead of the given ids.
WATCHED_LOCK_QUERY = build_lock_query(
    HAS_GIVEN_ID, Thermostat.next_change_at <= DATABASE_TIME, skip_locked=True
)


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
    # Listed once, because finding them takes as long as advancing a batch.
    watched_ids = db.session.scalars(WATCHED_IDS_QUERY, {"now": now}).all()
    for start_index in range(0, len(watched_ids), TIMED_CHANGE_BATCH_SIZE):
        batch_ids = watched_ids[start_index : start_index + TIMED_CHANGE_BATCH_SIZE]
        _advance_batch(*lock_and_reload(WATCHED_LOCK_QUERY, thermostat_ids=batch_ids))
    if len(watched_ids) > TIMED_CHANGE_BATCH_SIZE:
        # Other runs may still be emitting, and need the CPU. A later run advances the rest.
        return
    is_due = Thermostat.next_change_at <= now
    _advance_batch(*lock_thermostats(is_due, limit=TIMED_CHANGE_BATCH_SIZE, skip_locked=True))


def _advance_batch(thermostats: Sequence[Thermostat], now: datetime) -> None:
    """Record the changes that fell due on locked thermostats, schedule the next ones, and emit."""
    changes = [TimedChange(row.id, row.config, row.next_change_at) for row in thermostats]
    record_holiday_transitions(changes, now)
    record_override_starts(changes, now)
    for thermostat in thermostats:
        publish_if_conversion_changed(
            thermostat, thermostat.next_change_at - timedelta.resolution, now
        )
        thermostat.next_change_at = find_next_status_change(thermostat.config, now)
        propagate_geo_away_end(thermostat, now)
    run_after_commit(partial(emit_watched_thermostats, [row.id for row in thermostats]))
    commit()
