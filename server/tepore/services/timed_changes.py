"""Sends phones the states that change with time alone: a band, an override or a holiday."""

from functools import partial

from tepore.clock import get_current_time
from tepore.models import Thermostat
from tepore.services.activity import TimedChange, record_holiday_transitions
from tepore.services.config_sync import lock_thermostats
from tepore.services.thermostat_state import build_thermostat_states, emit_thermostat_states
from tepore.services.transaction import commit, run_after_commit

# Small, because a command for one of a batch's thermostats waits for the batch's commit.
TIMED_CHANGE_BATCH_SIZE = 100


def emit_timed_changes() -> None:
    """Emit every state that is due. Runs that overlap share the work, since each skips locks."""
    is_due = Thermostat.next_change_at <= get_current_time()
    while True:
        thermostats, now = lock_thermostats(is_due, limit=TIMED_CHANGE_BATCH_SIZE, skip_locked=True)
        if not thermostats:
            return
        changes = [TimedChange(row.id, row.config, row.next_change_at) for row in thermostats]
        record_holiday_transitions(changes, now)
        states = build_thermostat_states(thermostats, now)
        for thermostat, state in zip(thermostats, states, strict=True):
            thermostat.next_change_at = state.changes_at
        # No second read is needed, since a state holds nothing that this transaction writes.
        run_after_commit(partial(emit_thermostat_states, states, {}))
        commit()
