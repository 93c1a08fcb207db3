"""Sends an alert by e-mail to each member whom its push message has not reached."""

import logging
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, or_, select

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
    mail_id: UUID
    is_last_attempt: bool
    recipient: str
    language: Language
    push_texts: dict[str, str]


def cancel_alert_mail(user_id: UUID, collapse_key: str, event: NotificationEvent) -> None:
    """Record that push has reached the user. A later event with the same key keeps its mail."""
    if event in MAILED_EVENTS:
        db.session.execute(
            delete(AlertMail).filter_by(user_id=user_id, collapse_key=collapse_key, event=event)
        )


def send_due_alert_mail() -> None:
    deadline = get_current_time() + MAX_RUN_DURATION
    while (now := get_current_time()) < deadline and (delivery := _claim_delivery(now)):
        try:
            _send_alert(delivery)
        except MailDeliveryError as error:
            if not isinstance(error, RecipientRefusedError) and not delivery.is_last_attempt:
                logger.warning("Alert mail %s postponed: %s", delivery.mail_id, error)
                continue
            logger.error("Alert mail %s dropped: %s", delivery.mail_id, error)
        db.session.execute(delete(AlertMail).filter_by(id=delivery.mail_id))
        commit()


def _claim_delivery(now: datetime) -> MailDelivery | None:
    """Schedule the retry first, so that no lock is held while sending and a crash loses nothing."""
    has_unsent_push = (
        select(Notification.id)
        .join(UserSession)
        .where(
            UserSession.user_id == AlertMail.user_id,
            Notification.collapse_key == AlertMail.collapse_key,
        )
        .exists()
    )
    row = db.session.execute(
        select(AlertMail, User.email, User.language, Home.name, Thermostat.name)
        .join_from(AlertMail, User, User.id == AlertMail.user_id)
        .join(Home, Home.id == AlertMail.home_id)
        .outerjoin(Thermostat, Thermostat.id == AlertMail.thermostat_id)
        .where(
            AlertMail.next_attempt_at <= now,
            or_(~has_unsent_push, AlertMail.created_at <= now - PUSH_TIMEOUT),
        )
        .order_by(AlertMail.next_attempt_at)
        .limit(1)
        .with_for_update(of=AlertMail, skip_locked=True)
    ).one_or_none()
    if row is None:
        return None
    mail, email, language, home_name, thermostat_name = row
    mail.next_attempt_at = now + RETRY_DELAY
    delivery = MailDelivery(
        mail_id=mail.id,
        is_last_attempt=now - mail.created_at >= MAX_AGE,
        recipient=email,
        language=language,
        push_texts=translate_message(
            "push", mail.event, language, home=home_name, thermostat=thermostat_name
        ),
    )
    commit()
    return delivery


def _send_alert(delivery: MailDelivery) -> None:
    title, body = delivery.push_texts["title"], delivery.push_texts["body"]
    send_mail(delivery.recipient, "alert", delivery.language, title=title, body=body)
