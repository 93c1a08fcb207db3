"""Notifies the other members of a confirmed command, once however many rooms confirm it."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from tepore.domain.notification_event import NotificationEvent
from tepore.extensions import db
from tepore.models import CommandLog, Thermostat
from tepore.services.notifications.outbox import notify_home


class MemberNotification(NamedTuple):
    home_id: UUID
    event: NotificationEvent
    actor_id: UUID | None
    command_id: UUID


def notify_members(commands_by_notification: dict[MemberNotification, CommandLog]) -> None:
    """Send each notification unless a room that confirmed the same request earlier raised it."""
    # Sorted, so that two consumers lock the outbox rows that they share in the same order.
    for notification in sorted(commands_by_notification, key=str):
        if not _was_notified(notification):
            notify_home(notification.home_id, notification.event, notification.actor_id)
            command = commands_by_notification[notification]
            command.notified_events = [*(command.notified_events or []), notification.event.value]


def _was_notified(notification: MemberNotification) -> bool:
    event_lists = db.session.scalars(
        select(CommandLog.notified_events)
        .join(Thermostat, Thermostat.id == CommandLog.thermostat_id)
        .where(Thermostat.home_id == notification.home_id, CommandLog.id == notification.command_id)
    )
    return any(notification.event in (events or []) for events in event_lists)
