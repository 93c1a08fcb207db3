"""Sends an alert by e-mail to each member whom its push message has not reached."""

import logging
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, delete, or_, select

from tepore.clock import get_current_time
from tepore.domain.notification_event import MAILED_EVENTS, NotificationEvent
from tepore.extensions import db
from tepore.gateways.mail import MailDeliveryError, RecipientRefusedError, send_mail
from tepore.localization.catalogs import translate_message
from tepore.localization.languages import Language
from tepore.models import AlertMail, Home, Notification, Thermostat, User, UserSession
from tepore.services.transaction import commit

logger = logging.getLogger(__name__)

# Allows three attempts at push.
PUSH_TIMEOUT = timedelta(minutes=4)
RETRY_DELAY = timedelta(minutes=2)
MAX_AGE = timedelta(days=1)
# Bounds one run, so that a backlog does not delay a worker's shutdown.
MAX_RUN_DURATION = timedelta(seconds=5)


@dataclass(frozen=True)
class MailDelivery:
    """One e-mail, for the alerts of one kind that are due for a member of a home."""

    mail_ids: list[UUID]
    # Those whose last attempt this is.
    expired_mail_ids: list[UUID]
    recipient: str
    language: Language
    titles: list[str]
    body: str


def cancel_alert_mail(user_id: UUID, collapse_key: str, event: NotificationEvent) -> None:
    """Record that push has reached the user. A later event with the same key keeps its mail."""
    if event in MAILED_EVENTS:
        db.session.execute(
            delete(AlertMail).filter_by(user_id=user_id, collapse_key=collapse_key, event=event)
        )


def send_due_alert_mail() -> None:
    deadline = get_current_time() + MAX_RUN_DURATION
    while (now := get_current_time()) < deadline and (delivery := _claim_delivery(now)):
        finished_ids = delivery.mail_ids
        try:
            _send_alert(delivery)
        except MailDeliveryError as error:
            if not isinstance(error, RecipientRefusedError):
                finished_ids = delivery.expired_mail_ids
            logger.log(
                logging.ERROR if finished_ids else logging.WARNING,
                "Alert mail failed, with %d alerts dropped and %d postponed: %s",
                len(finished_ids),
                len(delivery.mail_ids) - len(finished_ids),
                error,
            )
        db.session.execute(delete(AlertMail).where(AlertMail.id.in_(finished_ids)))
        commit()


def _claim_delivery(now: datetime) -> MailDelivery | None:
    """Schedule the retry first, so that no lock is held while sending and a crash loses nothing."""
    due_query = _build_due_query(now)
    first = db.session.scalar(due_query.order_by(AlertMail.next_attempt_at).limit(1))
    if first is None:
        return None
    rows = db.session.execute(
        due_query.filter_by(user_id=first.user_id, home_id=first.home_id, event=first.event)
        .outerjoin(Thermostat, Thermostat.id == AlertMail.thermostat_id)
        .add_columns(Thermostat.name)
        .order_by(Thermostat.created_at)
    ).all()
    user, home = db.session.get_one(User, first.user_id), db.session.get_one(Home, first.home_id)
    texts = [
        translate_message("push", first.event, user.language, home=home.name, thermostat=name)
        for _, name in rows
    ]
    mails = [mail for mail, _ in rows]
    for mail in mails:
        mail.next_attempt_at = now + RETRY_DELAY
    delivery = MailDelivery(
        mail_ids=[mail.id for mail in mails],
        expired_mail_ids=[mail.id for mail in mails if now - mail.created_at >= MAX_AGE],
        recipient=user.email,
        language=user.language,
        titles=[text["title"] for text in texts],
        body=texts[0]["body"],
    )
    commit()
    return delivery


def _build_due_query(now: datetime) -> Select[AlertMail]:
    has_unsent_push = (
        select(Notification.id)
        .join(UserSession)
        .where(
            UserSession.user_id == AlertMail.user_id,
            Notification.collapse_key == AlertMail.collapse_key,
        )
        .exists()
    )
    return (
        select(AlertMail)
        .where(
            AlertMail.next_attempt_at <= now,
            or_(~has_unsent_push, AlertMail.created_at <= now - PUSH_TIMEOUT),
        )
        .with_for_update(of=AlertMail, skip_locked=True)
    )


def _send_alert(delivery: MailDelivery) -> None:
    title, *other_titles = delivery.titles
    send_mail(
        delivery.recipient,
        "alerts" if other_titles else "alert",
        delivery.language,
        more_highlights=other_titles,
        title=title,
        count=len(other_titles),
        body=delivery.body,
    )
