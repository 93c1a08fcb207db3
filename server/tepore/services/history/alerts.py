"""Opens offline alerts, and sends one push message per episode. Nothing here commits."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import update

from tepore.domain.notification_event import NotificationEvent
from tepore.extensions import db
from tepore.models import RecorderState
from tepore.services.history.storage import lock_recorder_states
from tepore.services.notifications.outbox import notify_thermostats


def open_offline_alerts(thermostat_ids: Collection[UUID], now: datetime) -> None:
    """Open an offline episode where none is open. The next recorded reading closes it."""
    if not thermostat_ids:
        return
    opened_ids = [
        state.thermostat_id
        for state in lock_recorder_states(thermostat_ids)
        if state.alert_state.offline_since is None
    ]
    db.session.execute(
        update(RecorderState)
        .where(RecorderState.thermostat_id.in_(opened_ids))
        .values(offline_since=now, back_online_since=None)
    )
    notify_thermostats(opened_ids, NotificationEvent.OFFLINE)


def notify_opened_alerts(opened_events: Sequence[tuple[UUID, NotificationEvent]]) -> None:
    thermostat_ids_by_event = defaultdict(list)
    for thermostat_id, event in opened_events:
        thermostat_ids_by_event[event].append(thermostat_id)
    for event, thermostat_ids in thermostat_ids_by_event.items():
        notify_thermostats(thermostat_ids, event)
