"""Starts and ends geo-away, and carries it to the home's thermostats and phones."""

from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import select

from tepore.clock import get_current_time
from tepore.domain.activity import EventKind
from tepore.domain.geo_away import GeoAwayTransition, decide_transition
from tepore.domain.notices import NoticeKind
from tepore.domain.notification_event import NotificationEvent
from tepore.domain.overrides import get_last_manual_change
from tepore.domain.thermostat_config import ConfigChanges
from tepore.extensions import db
from tepore.models import Home, Notice, Thermostat
from tepore.services.history.activity import record_home_activity
from tepore.services.live_events import emit_home_changed
from tepore.services.locks import lock_home
from tepore.services.notifications.notices import add_notices, delete_notices
from tepore.services.notifications.outbox import notify_home
from tepore.services.thermostats.config_sync import change_home_configs
from tepore.services.transaction import commit, run_after_commit

EVENTS_BY_END_REASON = {
    NoticeKind.PARTICIPATION_ENDED: NotificationEvent.GEO_AWAY_PARTICIPATION_ENDED,
    NoticeKind.LOCATION_OFF: NotificationEvent.GEO_AWAY_LOCATION_OFF,
    NoticeKind.PRESENCE_EXPIRED: NotificationEvent.GEO_AWAY_PRESENCE_EXPIRED,
}


def evaluate_home(home_id: UUID) -> None:
    """Apply the transition that is due, in a transaction of its own."""
    home = lock_home(home_id)
    if home is not None and apply_due_transition(home):
        run_after_commit(partial(emit_home_changed, home_id))
    commit()


def resume_program(home: Home, user_id: UUID) -> None:
    """End geo-away until the next departure. The caller has locked `home`."""
    if home.geo_away_since is not None:
        _end_geo_away(home, get_current_time(), user_id=user_id)
        run_after_commit(partial(emit_home_changed, home.id))
    commit()


def suspend_geo_away(home: Home, participant_id: UUID, reason: NoticeKind) -> None:
    """Run the program until the next departure, since the participant may be at home uncounted.

    The caller has locked `home`, and commits and emits its state.
    """
    home.geo_away_resumed_at = now = get_current_time()
    if home.geo_away_since is not None:
        _end_geo_away(home, now, EVENTS_BY_END_REASON[reason])
        add_notices(home, reason, home.member_ids, participant_id)


def apply_due_transition(home: Home) -> GeoAwayTransition | None:
    """The caller has locked `home`, and commits and emits its state."""
    now = get_current_time()
    transition = decide_transition(home, _find_last_manual_change(home, now), now)
    if transition == GeoAwayTransition.START:
        _start_geo_away(home, now)
    elif transition == GeoAwayTransition.END:
        _end_geo_away(home, now)
    return transition


def _find_last_manual_change(home: Home, now: datetime) -> datetime | None:
    if home.geo_away_since is None:
        return None
    configs = db.session.scalars(select(Thermostat.config).filter_by(home_id=home.id))
    change_times = (get_last_manual_change(config, now) for config in configs)
    return max(filter(None, change_times), default=None)


def _start_geo_away(home: Home, now: datetime) -> None:
    record_home_activity(home.id, EventKind.GEO_AWAY_STARTED, now)
    _store_geo_away_since(home, now)
    notify_home(home.id, NotificationEvent.GEO_AWAY_STARTED)
    delete_notices(Notice.home_id == home.id, Notice.kind.in_(EVENTS_BY_END_REASON))


def _end_geo_away(
    home: Home,
    now: datetime,
    event: NotificationEvent = NotificationEvent.GEO_AWAY_ENDED,
    user_id: UUID | None = None,
) -> None:
    home.geo_away_resumed_at = now
    record_home_activity(home.id, EventKind.GEO_AWAY_ENDED, now, user_id)
    _store_geo_away_since(home, None)
    notify_home(home.id, event, user_id)


def _store_geo_away_since(home: Home, since: datetime | None) -> None:
    home.geo_away_since = since
    change_home_configs(home.id, lambda _config: ConfigChanges(geo_away_since=since))
