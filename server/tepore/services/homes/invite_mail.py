"""Sends the e-mail of each new invite, and retries while the invite is pending."""

import logging
from datetime import datetime, timedelta

from flask import current_app
from sqlalchemy import select

from tepore.clock import get_current_time
from tepore.domain.sharing import InviteMailStatus
from tepore.extensions import db
from tepore.gateways.mail import MailDeliveryError, RecipientRefusedError, send_mail
from tepore.models import Invite, User
from tepore.services.homes.invites import INVITE_LIFETIME, IS_PENDING, queue_invites_changed_event
from tepore.services.transaction import commit

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=5)


def send_due_invite_mail() -> None:
    while invite := _claim_due_invite(get_current_time()):
        mail_status = _attempt_delivery(invite)
        _store_mail_status(invite, mail_status)
        # Stopping here keeps an SMTP outage from holding a worker for one timeout per invite.
        if mail_status is InviteMailStatus.DELAYED:
            return


def _attempt_delivery(invite: Invite) -> InviteMailStatus:
    try:
        _send_invite(invite)
    except RecipientRefusedError as error:
        logger.warning("Mail of invite %s dropped: %s", invite.id, error)
        return InviteMailStatus.REFUSED
    except MailDeliveryError as error:
        logger.warning("Mail of invite %s postponed: %s", invite.id, error)
        return InviteMailStatus.DELAYED
    return InviteMailStatus.SENT


def _store_mail_status(invite: Invite, mail_status: InviteMailStatus) -> None:
    invite.mail_status = mail_status
    if mail_status is not InviteMailStatus.DELAYED:
        invite.mail_due_at = None
    queue_invites_changed_event([invite.home.owner_id])
    commit()


def _claim_due_invite(now: datetime) -> Invite | None:
    """Schedule the retry before the attempt, so that no lock is held while SMTP answers."""
    invite = db.session.scalar(
        select(Invite)
        .where(Invite.mail_due_at <= now, IS_PENDING)
        .order_by(Invite.mail_due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if invite:
        invite.mail_due_at = now + RETRY_DELAY
        commit()
    return invite


def _send_invite(invite: Invite) -> None:
    owner = invite.home.owner
    invitee_language = db.session.scalar(select(User.language).filter_by(email=invite.email))
    public_url = current_app.config["PUBLIC_URL"]
    send_mail(
        invite.email,
        "invite",
        invitee_language or owner.language,
        link=public_url and f"{public_url}/join",
        server=public_url,
        # A display name is free text, so the verified address always goes with it.
        owner=f"{owner.display_name} ({owner.email})" if owner.display_name else owner.email,
        home=invite.home.name,
        email=invite.email,
        days=INVITE_LIFETIME.days,
    )
