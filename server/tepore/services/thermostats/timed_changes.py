"""Sends phones the states that change with time alone: a band, an override or a holiday."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import ColumnElement

from tepore.clock import get_current_time
from tepore.domain.thermostat_status import find_next_status_change
from tepore.models import Thermostat
from tepore.services.history.activity import TimedChange, record_holiday_transitions
from tepore.services.thermostats.config_sync import lock_thermostats, publish_if_conversion_changed
from tepore.services.thermostats.manual_changes import propagate_geo_away_end
from tepore.services.thermostats.thermostat_state import (
    HAS_CONNECTED_PHONE,
    build_thermostat_states,
    emit_thermostat_states,
)
from tepore.services.transaction import commit, run_after_commit

# Small, because a command for one of a batch's thermostats waits for the batch's commit.
TIMED_CHANGE_BATCH_SIZE = 200


def emit_timed_changes() -> None:
    """Emit every due state that a connected phone shows, then advance one batch of the others.

    Thousands of programs share a band start, and only an open app waits for the event. Runs that
    overlap share the work, since each skips the rows that another has locked.
    """
    is_due = Thermostat.next_change_at <= get_current_time()
    while True:
        thermostats, now = _advance_batch(is_due & HAS_CONNECTED_PHONE)
        if not thermostats:
            break
        # No second read is needed, since the loaded rows hold what this transaction writes.
        states = build_thermostat_states(thermostats, now)
        run_after_commit(partial(emit_thermostat_states, states, {}))
        commit()
    _advance_batch(is_due & ~HAS_CONNECTED_PHONE)
    commit()


def _advance_batch(criterion: ColumnElement[bool]) -> tuple[Sequence[Thermostat], datetime]:
    """Lock a batch, record the changes that fell due, and schedule the next ones."""
    thermostats, now = lock_thermostats(criterion, limit=TIMED_CHANGE_BATCH_SIZE, skip_locked=True)
    changes = [TimedChange(row.id, row.config, row.next_change_at) for row in thermostats]
    record_holiday_transitions(changes, now)
    for thermostat in thermostats:
        publish_if_conversion_changed(
            thermostat, thermostat.next_change_at - timedelta.resolution, now
        )
        thermostat.next_change_at = find_next_status_change(thermostat.config, now)
        propagate_geo_away_end(thermostat, now)
    return thermostats, now
