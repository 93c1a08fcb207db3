"""Who belongs to a home, and who owns it. Every function takes a locked home."""

from collections.abc import Collection
from datetime import datetime
from functools import partial
from uuid import UUID

from tepore.clock import get_current_time
from tepore.domain.notices import NoticeKind
from tepore.errors import ErrorCode, RequestError
from tepore.limits import MAX_HOMES_PER_USER, MAX_MEMBERS_PER_HOME
from tepore.models import Home, Membership, Notice, User
from tepore.schemas.live_events import EventName
from tepore.services.geolocation.presence import end_participation
from tepore.services.homes.home_state import list_home_ids
from tepore.services.live_events import LiveEvent, emit_home_changed, emit_to_users
from tepore.services.notifications.notices import add_notices, delete_notices
from tepore.services.transaction import commit, run_after_commit


def transfer_home(home: Home, new_owner_id: UUID) -> None:
    set_owner(home, new_owner_id)
    commit()


def leave_home(home: Home, user_id: UUID) -> None:
    delete_membership(home, user_id)
    commit()


def remove_member(home: Home, user_id: UUID) -> None:
    delete_membership(home, user_id)
    add_notices(home, NoticeKind.MEMBERSHIP_REMOVED, [user_id])
    commit()


def set_owner(home: Home, new_owner_id: UUID) -> None:
    if home.find_membership(new_owner_id) is None:
        message = f"newOwnerId {new_owner_id} is not a member of home {home.id}."
        raise RequestError(ErrorCode.NEW_OWNER_NOT_MEMBER, message)
    if new_owner_id != home.owner_id:
        home.owner_id = new_owner_id
        delete_notices(Notice.home_id == home.id, Notice.kind == NoticeKind.OWNERSHIP_RECEIVED)
        add_notices(home, NoticeKind.OWNERSHIP_RECEIVED, [new_owner_id])
    run_after_commit(partial(emit_home_changed, home.id))


def add_membership(home: Home, locked_user: User, now: datetime) -> None:
    check_member_limit(home)
    if len(list_home_ids(locked_user.id)) >= MAX_HOMES_PER_USER:
        message = f"A user can belong to at most {MAX_HOMES_PER_USER} homes."
        raise RequestError(ErrorCode.HOME_LIMIT_REACHED, message)
    home.memberships.append(Membership(user_id=locked_user.id, created_at=now))
    _apply_membership_change(home, locked_user.id)


def delete_membership(home: Home, user_id: UUID) -> None:
    membership = home.find_membership(user_id)
    if membership is None:
        raise RequestError(ErrorCode.NOT_FOUND, f"Member {user_id} not found in home {home.id}.")
    if user_id == home.owner_id:
        message = f"The owner must transfer or delete home {home.id} instead of leaving it."
        raise RequestError(ErrorCode.OWNER_CANNOT_LEAVE, message)
    home.memberships.remove(membership)
    run_after_commit(partial(emit_home_removed, home.id, [user_id]))
    end_participation(home, membership)
    _apply_membership_change(home, user_id)


def check_member_limit(home: Home) -> None:
    if len(home.memberships) >= MAX_MEMBERS_PER_HOME:
        message = f"A home can have at most {MAX_MEMBERS_PER_HOME} members."
        raise RequestError(ErrorCode.MEMBER_LIMIT_REACHED, message)


def emit_home_removed(home_id: UUID, user_ids: Collection[UUID]) -> None:
    event = LiveEvent(EventName.HOME_REMOVED, {"home_id": home_id, "as_of": get_current_time()})
    emit_to_users(user_ids, event)


def _apply_membership_change(home: Home, user_id: UUID) -> None:
    """Discard the user's notices about the home, which are now outdated, and emit the home."""
    delete_notices(Notice.home_id == home.id, Notice.user_id == user_id)
    run_after_commit(partial(emit_home_changed, home.id))
