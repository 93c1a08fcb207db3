"""Stops trusting an "away" that its phone no longer repeats."""

from functools import partial
from uuid import UUID

from tepore.clock import get_current_time
from tepore.domain.geo_away import AWAY_LIFETIME, AWAY_REMINDER_DELAY, Presence
from tepore.domain.notices import NoticeKind
from tepore.domain.notification_event import NotificationEvent
from tepore.models import Home, Membership
from tepore.services.geolocation.geo_away import suspend_geo_away
from tepore.services.live_events import emit_home_changed
from tepore.services.locks import lock_home
from tepore.services.notifications.outbox import notify_user
from tepore.services.transaction import commit, run_after_commit


def expire_home_presences(home_id: UUID) -> None:
    """Remind or expire each participant who is due, in a transaction of its own."""
    if home := lock_home(home_id):
        for membership in home.memberships:
            _remind_or_expire(home, membership)
    commit()


def _remind_or_expire(home: Home, membership: Membership) -> None:
    if membership.presence != Presence.AWAY or membership.presence_reported_at is None:
        return
    now = get_current_time()
    report_age = now - membership.presence_reported_at
    if report_age >= AWAY_LIFETIME:
        membership.presence = Presence.UNKNOWN
        membership.presence_at = now
        suspend_geo_away(home, membership.user_id, NoticeKind.PRESENCE_EXPIRED)
        run_after_commit(partial(emit_home_changed, home.id))
    elif report_age >= AWAY_REMINDER_DELAY and not membership.away_reminder_sent:
        membership.away_reminder_sent = True
        notify_user(membership.user_id, NotificationEvent.GEO_AWAY_REMINDER, home.id)
