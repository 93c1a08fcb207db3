"""Participation and presence. Each function takes a home that the caller has locked."""

from functools import partial

from tepore.clock import get_current_time
from tepore.domain.activity import EventKind
from tepore.domain.commands import decide_arrival_changes
from tepore.domain.geo_away import Presence
from tepore.errors import ErrorCode, RequestError
from tepore.models import Home, Membership, UserSession
from tepore.services.geolocation.geo_away import apply_due_transition
from tepore.services.history.activity import record_home_activity
from tepore.services.live_events import emit_home_changed
from tepore.services.thermostats.config_sync import change_home_configs
from tepore.services.transaction import commit, run_after_commit


def set_participation(home: Home, session: UserSession, participating: bool) -> None:
    """Turning it on takes over from the user's other phone; turning it off leaves that one on."""
    membership = _get_membership(home, session)
    if participating != (membership.geo_session_id == session.id):
        membership.geo_session_id = session.id if participating else None
        membership.clear_presence()
    _commit_presence_change(home)


def report_presence(home: Home, session: UserSession, presence: Presence) -> None:
    membership = _get_membership(home, session)
    if membership.geo_session_id != session.id:
        raise RequestError(
            ErrorCode.NOT_PARTICIPATING, f"This session does not participate in home {home.id}."
        )
    # Not an error: a phone learns from the reply that it can remove its geofence.
    if home.geo_enabled:
        _store_presence(membership, presence)
    _commit_presence_change(home)


def reset_presence(home: Home) -> None:
    """Discard reports that refer to a previous geofence, in the caller's transaction."""
    for membership in home.memberships:
        membership.clear_presence()
    apply_due_transition(home)


def _get_membership(home: Home, session: UserSession) -> Membership:
    return next(member for member in home.memberships if member.user_id == session.user_id)


def _store_presence(membership: Membership, presence: Presence) -> None:
    now = get_current_time()
    # A first or repeated "home" is no arrival: it would end a Leaving early chosen at the door.
    if (membership.presence, presence) == (Presence.AWAY, Presence.HOME):
        record_home_activity(membership.home_id, EventKind.ARRIVAL, now)
        change_home_configs(membership.home_id, partial(decide_arrival_changes, now=now))
    if membership.presence != presence:
        membership.presence = presence
        membership.presence_at = now
    membership.presence_reported_at = now


def _commit_presence_change(home: Home) -> None:
    apply_due_transition(home)
    run_after_commit(partial(emit_home_changed, home.id))
    commit()
