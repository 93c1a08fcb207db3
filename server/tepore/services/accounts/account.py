"""Editing and deleting an account."""

from collections.abc import Mapping
from functools import partial
from uuid import UUID

from sqlalchemy import delete, select

from tepore.domain.accounts import NotificationKind
from tepore.errors import ErrorCode, RequestError
from tepore.extensions import db
from tepore.localization.languages import Language
from tepore.models import Home, Invite, SignInCode, User, UserSession
from tepore.schemas.live_events import EventName
from tepore.services.homes.home_state import list_home_ids
from tepore.services.homes.homes import delete_home_rows
from tepore.services.homes.invites import queue_invites_changed_event
from tepore.services.homes.members import delete_membership, set_owner
from tepore.services.live_events import LiveEvent, emit_homes_changed, emit_to_sessions
from tepore.services.locks import lock_homes, lock_user
from tepore.services.transaction import commit, run_after_commit


def update_account(
    user_id: UUID,
    display_name: str | None = None,
    language: Language | None = None,
    notifications: Mapping[NotificationKind, bool] | None = None,
) -> User:
    """Change the given fields, and of `notifications` only the given kinds."""
    user = lock_user(user_id)
    if display_name is not None:
        user.display_name = display_name
        run_after_commit(partial(emit_homes_changed, list_home_ids(user_id)))
    if language is not None:
        user.language = language
    if notifications is not None:
        switches = {**user.notifications, **notifications}
        user.muted_notification_kinds = [kind.value for kind in switches if not switches[kind]]
    commit()
    return user


def delete_account(user_id: UUID, new_owner_ids: Mapping[UUID, UUID | None]) -> None:
    """Delete a user. `new_owner_ids` gives each owned home its next owner; None deletes it."""
    user = lock_user(user_id)
    session_ids = db.session.scalars(select(UserSession.id).filter_by(user_id=user_id)).all()
    run_after_commit(partial(emit_to_sessions, session_ids, LiveEvent(EventName.SESSION_REVOKED)))
    for home in lock_homes(list_home_ids(user_id)):
        if home.owner_id == user_id:
            _transfer_or_delete_home(home, new_owner_ids)
        else:
            delete_membership(home, user_id)
    _delete_rows_keyed_by_email(user.email)
    db.session.delete(user)
    commit()


def _transfer_or_delete_home(home: Home, new_owner_ids: Mapping[UUID, UUID | None]) -> None:
    # Someone may have joined since the user confirmed, and must not lose the home by default.
    if home.id not in new_owner_ids and len(home.memberships) > 1:
        message = f"ownedHomes has no entry for home {home.id}, which has other members."
        raise RequestError(ErrorCode.OWNED_HOME_UNDECIDED, message)
    if new_owner_id := new_owner_ids.get(home.id):
        previous_owner_id = home.owner_id
        set_owner(home, new_owner_id)
        delete_membership(home, previous_owner_id)
    else:
        delete_home_rows(home)


def _delete_rows_keyed_by_email(email: str) -> None:
    inviter_ids = db.session.scalars(select(Home.owner_id).join(Invite).filter_by(email=email))
    queue_invites_changed_event(inviter_ids.all())
    db.session.execute(delete(Invite).filter_by(email=email))
    db.session.execute(delete(SignInCode).filter_by(email=email))
