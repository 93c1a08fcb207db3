"""Sends the outbox's messages. Delivery is at least once; a phone collapses a repeat."""

import logging
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from tepore.clock import DATABASE_TIME, get_current_time
from tepore.domain.accounts import PushPlatform
from tepore.domain.notification_event import NotificationEvent
from tepore.extensions import db
from tepore.gateways.push import PushMessage, PushResult, PushSender, PushStatus
from tepore.localization.catalogs import translate_message
from tepore.localization.languages import Language
from tepore.models import Home, Notification, Thermostat, User, UserSession
from tepore.services.notifications.alert_mail import cancel_alert_mail
from tepore.services.notifications.push_tokens import remove_push_token
from tepore.services.transaction import commit

logger = logging.getLogger(__name__)

# FCM asks for at least a minute after a 429. Each further retry waits twice as long.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 8
# Bounds one run, so that a backlog does not delay a worker's shutdown.
MAX_RUN_DURATION = timedelta(seconds=5)


@dataclass(frozen=True)
class Delivery:
    notification_id: UUID
    user_id: UUID
    event: NotificationEvent
    attempt_number: int
    platform: PushPlatform | None
    token: str | None
    message: PushMessage


def deliver_due_notifications(senders: Mapping[PushPlatform, PushSender]) -> None:
    deadline = get_current_time() + MAX_RUN_DURATION
    while (now := get_current_time()) < deadline and (delivery := _claim_delivery(now)):
        sender = senders.get(delivery.platform) if delivery.platform else None
        if sender and delivery.token:
            _record_result(delivery, sender.send_message(delivery.token, delivery.message))
        else:
            _delete_notification(delivery)
        commit()


def _claim_delivery(now: datetime) -> Delivery | None:
    """Schedule the retry first, so that no lock is held while sending and a crash loses nothing."""
    row = db.session.execute(
        select(Notification, UserSession, User.language, Home.name, Thermostat.name)
        .join_from(Notification, UserSession)
        .join(User, User.id == UserSession.user_id)
        .join(Home, Home.id == Notification.home_id)
        .outerjoin(Thermostat, Thermostat.id == Notification.thermostat_id)
        .where(Notification.next_attempt_at <= now)
        .order_by(Notification.next_attempt_at)
        .limit(1)
        .with_for_update(of=Notification, skip_locked=True)
    ).one_or_none()
    if row is None:
        return None
    notification, session, language, home_name, thermostat_name = row
    notification.attempt_count += 1
    notification.next_attempt_at = now + _get_retry_delay(notification.attempt_count)
    delivery = Delivery(
        notification_id=notification.id,
        user_id=session.user_id,
        event=notification.event,
        attempt_number=notification.attempt_count,
        platform=session.push_platform,
        token=session.push_token,
        message=_build_message(notification, language, home=home_name, thermostat=thermostat_name),
    )
    commit()
    return delivery


def _build_message(notification: Notification, language: Language, **names: str) -> PushMessage:
    texts = translate_message("push", notification.event, language, **names)
    data = {"event": notification.event.value, "homeId": str(notification.home_id)}
    if notification.thermostat_id:
        data["thermostatId"] = str(notification.thermostat_id)
    return PushMessage(texts["title"], texts["body"], data, notification.collapse_key)


def _get_retry_delay(attempt_number: int) -> timedelta:
    return FIRST_RETRY_DELAY * (1 << (attempt_number - 1))


def _record_result(delivery: Delivery, result: PushResult) -> None:
    if result.status == PushStatus.ACCEPTED:
        cancel_alert_mail(delivery.user_id, delivery.message.collapse_key, delivery.event)
    else:
        logger.warning(
            "Push to %s not accepted: notification_id=%s attempt=%d status=%s reason=%s",
            delivery.platform,
            delivery.notification_id,
            delivery.attempt_number,
            result.status.name,
            result.reason,
        )
    if result.status == PushStatus.TOKEN_REJECTED and delivery.token:
        remove_push_token(delivery.token)
    if result.status != PushStatus.RETRYABLE or delivery.attempt_number >= MAX_ATTEMPT_COUNT:
        _delete_notification(delivery)
    elif result.retry_after > _get_retry_delay(delivery.attempt_number):
        db.session.execute(
            update(Notification)
            .filter_by(id=delivery.notification_id)
            .values(next_attempt_at=DATABASE_TIME + result.retry_after)
        )


def _delete_notification(delivery: Delivery) -> None:
    db.session.execute(delete(Notification).filter_by(id=delivery.notification_id))
