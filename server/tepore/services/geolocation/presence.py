"""Participation and presence. Each function takes a home that the caller has locked."""

from datetime import datetime
from functools import partial

from tepore.clock import get_current_time
from tepore.domain.activity import EventKind
from tepore.domain.geo_away import Presence
from tepore.domain.notices import NoticeKind
from tepore.domain.override_changes import decide_arrival_changes
from tepore.errors import ErrorCode, RequestError
from tepore.models import Home, Membership
from tepore.services.accounts.sessions import ResumedSession
from tepore.services.geolocation.geo_away import apply_due_transition, suspend_geo_away
from tepore.services.history.activity import record_home_activity
from tepore.services.live_events import emit_home_changed
from tepore.services.thermostats.config_sync import change_home_configs
from tepore.services.transaction import commit, run_after_commit


def set_participation(home: Home, session: ResumedSession, participating: bool) -> None:
    """Turning it on takes over from the user's other phone; turning it off leaves that one on."""
    membership = _get_membership(home, session)
    if participating != (membership.geo_session_id == session.id):
        end_participation(home, membership)
        membership.geo_session_id = session.id if participating else None
    _commit_presence_change(home)


def end_participation(home: Home, membership: Membership) -> None:
    """Stop counting the member's phone, if there is one, in the caller's transaction."""
    if membership.geo_participating:
        membership.geo_session_id = None
        membership.clear_presence()
        suspend_geo_away(home, membership.user_id, NoticeKind.PARTICIPATION_ENDED)


def report_presence(home: Home, session: ResumedSession, presence: Presence) -> None:
    membership = _get_membership(home, session)
    if membership.geo_session_id != session.id:
        raise RequestError(
            ErrorCode.NOT_PARTICIPATING, f"This session does not participate in home {home.id}."
        )
    # Not an error: a phone learns from the reply that it can remove its geofence.
    if home.geo_enabled:
        _store_presence(home, membership, presence)
    _commit_presence_change(home)


def reset_presence(home: Home) -> None:
    """Discard reports that refer to a previous geofence, in the caller's transaction."""
    for membership in home.memberships:
        membership.clear_presence()
    resumed_at = home.geo_away_resumed_at
    apply_due_transition(home)
    # Nobody has returned or stopped being counted, so new "away" reports start geo-away again.
    home.geo_away_resumed_at = resumed_at


def _get_membership(home: Home, session: ResumedSession) -> Membership:
    return next(member for member in home.memberships if member.user_id == session.user_id)


def _store_presence(home: Home, membership: Membership, presence: Presence) -> None:
    now = get_current_time()
    if membership.presence != presence:
        membership.presence = presence
        membership.presence_at = now
        _apply_presence_change(home, membership, now)
    membership.presence_reported_at = now
    membership.away_reminder_sent = False


def _apply_presence_change(home: Home, membership: Membership, now: datetime) -> None:
    if membership.presence == Presence.UNKNOWN:
        suspend_geo_away(home, membership.user_id, NoticeKind.LOCATION_OFF)
        return
    was_away = membership.last_known_presence == Presence.AWAY
    membership.last_known_presence = membership.presence
    if membership.presence == Presence.AWAY and not was_away:
        home.geo_away_resumed_at = None
    # A first or repeated "home" is no arrival: it would end a Leaving early chosen at the door.
    elif membership.presence == Presence.HOME and was_away:
        record_home_activity(home.id, EventKind.ARRIVAL, now)
        change_home_configs(home.id, partial(decide_arrival_changes, now=now))


def _commit_presence_change(home: Home) -> None:
    apply_due_transition(home)
    run_after_commit(partial(emit_home_changed, home.id))
    commit()
