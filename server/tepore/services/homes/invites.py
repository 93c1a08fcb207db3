"""Invites to a home. The home's lock guards them, so concurrent answers have one winner."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.orm import joinedload

from tepore.clock import DATABASE_TIME, get_current_time
from tepore.domain.notification_event import NotificationEvent
from tepore.domain.sharing import InviteMailStatus, InviteStatus
from tepore.errors import ErrorCode, RequestError
from tepore.extensions import db
from tepore.limits import MAX_PENDING_INVITES_PER_HOME
from tepore.models import Home, Invite, User
from tepore.schemas.live_events import EventName
from tepore.services.homes.members import add_membership, check_member_limit
from tepore.services.live_events import LiveEvent, emit_to_users
from tepore.services.notifications.outbox import notify_user
from tepore.services.transaction import commit, run_after_commit

INVITE_LIFETIME = timedelta(days=7)

IS_PENDING = and_(Invite.stored_status == InviteStatus.PENDING, Invite.expires_at > DATABASE_TIME)
ERROR_CODES_BY_STATUS = {
    InviteStatus.ACCEPTED: ErrorCode.INVITE_ALREADY_ANSWERED,
    InviteStatus.DECLINED: ErrorCode.INVITE_ALREADY_ANSWERED,
    InviteStatus.REVOKED: ErrorCode.INVITE_REVOKED,
    InviteStatus.EXPIRED: ErrorCode.INVITE_EXPIRED,
}


@dataclass(frozen=True)
class InviteState:
    invite: Invite
    status: InviteStatus


def list_home_invites(home_id: UUID) -> list[InviteState]:
    """Return the pending, expired and declined invites, which the owner can renew or revoke."""
    now = get_current_time()
    invites = db.session.scalars(
        select(Invite)
        .where(
            Invite.home_id == home_id,
            Invite.stored_status.in_([InviteStatus.PENDING, InviteStatus.DECLINED]),
        )
        .order_by(Invite.email)
    )
    return [InviteState(invite, invite.get_status(now)) for invite in invites]


def list_received_invites(email: str) -> Sequence[Invite]:
    return db.session.scalars(
        select(Invite)
        .where(Invite.email == email, IS_PENDING)
        .order_by(Invite.expires_at.desc())
        .options(joinedload(Invite.home).joinedload(Home.owner))
    ).all()


def list_invitee_ids(home_id: UUID) -> Sequence[UUID]:
    return db.session.scalars(
        select(User.id)
        .join(Invite, Invite.email == User.email)
        .where(Invite.home_id == home_id, IS_PENDING)
    ).all()


def create_invite(home: Home, email: str) -> InviteState:
    """Invite an address, or renew its invite. `services.invite_mail` sends the e-mail."""
    invitee_id = db.session.scalar(select(User.id).filter_by(email=email))
    if invitee_id and home.find_membership(invitee_id):
        raise RequestError(ErrorCode.ALREADY_MEMBER, f"email names a member of home {home.id}.")
    check_member_limit(home)
    _check_invite_limit(home.id, email)

    invite = _store_pending_invite(home.id, email, get_current_time())
    queue_invites_changed_event([home.owner_id])
    if invitee_id:
        queue_invites_changed_event([invitee_id])
        notify_user(invitee_id, NotificationEvent.INVITE, home.id)
    commit()
    return InviteState(invite, InviteStatus.PENDING)


def revoke_invite(invite: Invite) -> None:
    if invite.stored_status is InviteStatus.ACCEPTED:
        raise RequestError(ErrorCode.INVITE_ALREADY_ANSWERED, f"Invite {invite.id} is accepted.")
    _close_invite(invite, InviteStatus.REVOKED)
    commit()


def accept_invite(invite: Invite, locked_user: User) -> None:
    now = get_current_time()
    _check_pending(invite, now)
    add_membership(invite.home, locked_user, now)
    _close_invite(invite, InviteStatus.ACCEPTED)
    commit()


def decline_invite(invite: Invite) -> None:
    _check_pending(invite, get_current_time())
    _close_invite(invite, InviteStatus.DECLINED)
    commit()


def queue_invites_changed_event(user_ids: Collection[UUID]) -> None:
    run_after_commit(partial(emit_to_users, user_ids, LiveEvent(EventName.INVITES_CHANGED)))


def _check_invite_limit(home_id: UUID, email: str) -> None:
    other_invite_count = db.session.scalars(
        select(func.count()).where(Invite.home_id == home_id, Invite.email != email, IS_PENDING)
    ).one()
    if other_invite_count >= MAX_PENDING_INVITES_PER_HOME:
        message = f"A home can have at most {MAX_PENDING_INVITES_PER_HOME} pending invites."
        raise RequestError(ErrorCode.INVITE_LIMIT_REACHED, message)


def _check_pending(invite: Invite, now: datetime) -> None:
    status = invite.get_status(now)
    if status is not InviteStatus.PENDING:
        raise RequestError(ERROR_CODES_BY_STATUS[status], f"Invite {invite.id} is {status}.")


def _store_pending_invite(home_id: UUID, email: str, now: datetime) -> Invite:
    existing_invite = db.session.scalar(select(Invite).filter_by(home_id=home_id, email=email))
    invite = existing_invite or Invite(home_id=home_id, email=email)
    invite.stored_status = InviteStatus.PENDING
    invite.expires_at = now + INVITE_LIFETIME
    invite.mail_due_at = now
    invite.mail_status = InviteMailStatus.SENDING
    db.session.add(invite)
    return invite


def _close_invite(invite: Invite, status: InviteStatus) -> None:
    invite.stored_status = status
    invite.mail_due_at = None
    invitee_ids = db.session.scalars(select(User.id).filter_by(email=invite.email)).all()
    queue_invites_changed_event([invite.home.owner_id, *invitee_ids])
