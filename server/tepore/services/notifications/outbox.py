"""Adds messages to the outboxes, with one SQL statement in the caller's transaction."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Delete, Select, Uuid, delete, func, literal, select, tuple_
from sqlalchemy.dialects.postgresql import Insert, insert

from tepore.clock import DATABASE_TIME
from tepore.domain.accounts import NotificationKind
from tepore.domain.notification_event import MAILED_EVENTS, NotificationEvent, get_collapse_group
from tepore.extensions import db
from tepore.models import AlertMail, Membership, Notification, Thermostat, User, UserSession

KIND_BY_EVENT = {
    NotificationEvent.INVITE: NotificationKind.INVITE,
    NotificationEvent.OFFLINE: NotificationKind.OFFLINE,
    NotificationEvent.BACK_ONLINE: NotificationKind.BACK_ONLINE,
    NotificationEvent.FROST_RISK: NotificationKind.FROST_RISK,
    NotificationEvent.NOT_WARMING: NotificationKind.NOT_WARMING,
    NotificationEvent.SENSOR_FAULT: NotificationKind.SENSOR_FAULT,
    NotificationEvent.LOW_BATTERY: NotificationKind.LOW_BATTERY,
    NotificationEvent.WINDOW_OPEN: NotificationKind.WINDOW_OPEN,
    NotificationEvent.BOILER_NOT_FOLLOWING: NotificationKind.NOT_WARMING,
    NotificationEvent.GEO_AWAY_STARTED: NotificationKind.GEO_AWAY,
    NotificationEvent.GEO_AWAY_ENDED: NotificationKind.GEO_AWAY,
    NotificationEvent.GEO_AWAY_PARTICIPATION_ENDED: NotificationKind.GEO_AWAY,
    NotificationEvent.GEO_AWAY_LOCATION_OFF: NotificationKind.GEO_AWAY,
    NotificationEvent.GEO_AWAY_PRESENCE_EXPIRED: NotificationKind.GEO_AWAY,
    NotificationEvent.GEO_AWAY_REMINDER: NotificationKind.GEO_AWAY,
    NotificationEvent.HOLIDAY_CANCELLED: NotificationKind.MEMBER_CHANGES,
    NotificationEvent.HOLIDAY_PAUSED: NotificationKind.MEMBER_CHANGES,
    NotificationEvent.FROST_PROTECTION_REMOVED: NotificationKind.MEMBER_CHANGES,
}

_NO_THERMOSTAT = literal(None, Uuid)


def notify_user(user_id: UUID, event: NotificationEvent, home_id: UUID) -> None:
    _insert_notifications(event, select(literal(user_id), literal(home_id), _NO_THERMOSTAT))


def notify_home(home_id: UUID, event: NotificationEvent, actor_id: UUID | None = None) -> None:
    """Notify every member but `actor_id`, the user who caused the event."""
    recipients = select(Membership.user_id, Membership.home_id, _NO_THERMOSTAT).where(
        Membership.home_id == home_id, Membership.user_id.is_distinct_from(actor_id)
    )
    _insert_notifications(event, recipients)


def notify_thermostats(thermostat_ids: Collection[UUID], event: NotificationEvent) -> None:
    """Notify the members of each thermostat's home."""
    if not thermostat_ids:
        return
    recipients = (
        select(Membership.user_id, Membership.home_id, Thermostat.id)
        .join(Thermostat, Thermostat.home_id == Membership.home_id)
        .where(Thermostat.id.in_(thermostat_ids))
    )
    _insert_notifications(event, recipients)


def _insert_notifications(event: NotificationEvent, recipients: Select[UUID, UUID, Any]) -> None:
    """Insert a row per phone, and one per member for an event that is also sent by e-mail.

    `recipients` selects (user_id, home_id, thermostat_id or NULL).
    """
    recipient_rows = recipients.subquery()
    user_id, home_id, thermostat_id = recipient_rows.columns
    collapse_key = func.concat(
        f"{get_collapse_group(event)}:", func.coalesce(thermostat_id, home_id)
    )
    messages = (
        select(
            func.gen_random_uuid().label("id"),
            collapse_key.label("collapse_key"),
            literal(event.value).label("event"),
            home_id.label("home_id"),
            thermostat_id.label("thermostat_id"),
            DATABASE_TIME.label("next_attempt_at"),
        )
        .join_from(recipient_rows, User, User.id == user_id)
        .where(~User.muted_notification_kinds.contains([KIND_BY_EVENT[event].value]))
    )
    push_rows = (
        messages.add_columns(UserSession.id.label("session_id"), literal(0).label("attempt_count"))
        .join(UserSession, UserSession.user_id == User.id)
        .where(UserSession.push_token.is_not(None), UserSession.expires_at > DATABASE_TIME)
    )
    mail_statement: Insert | Delete
    if event in MAILED_EVENTS:
        mail_rows = messages.add_columns(
            User.id.label("user_id"), DATABASE_TIME.label("created_at")
        )
        mail_statement = _build_upsert(AlertMail, "user_id", mail_rows)
    else:
        # An unsent "offline" is no longer true after "back online", even if that is switched off.
        mail_statement = delete(AlertMail).where(
            tuple_(AlertMail.user_id, AlertMail.collapse_key).in_(select(user_id, collapse_key))
        )
    push_statement = _build_upsert(Notification, "session_id", push_rows)
    db.session.execute(push_statement.add_cte(mail_statement.cte()))


def _build_upsert(
    model: type[Notification | AlertMail],
    recipient_column_name: str,
    rows: Select[*tuple[Any, ...]],
) -> Insert:
    statement = insert(model).from_select(rows.selected_columns.keys(), rows)
    # Replacing an unsent row keeps a retried "offline" from arriving after "back online".
    # The id is replaced too, so that a delivery in progress does not delete the newer message.
    return statement.on_conflict_do_update(
        index_elements=[recipient_column_name, "collapse_key"], set_=statement.excluded
    )
