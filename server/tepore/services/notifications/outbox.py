"""Adds push messages to the outbox, with one SQL statement in the caller's transaction."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Uuid, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from tepore.clock import DATABASE_TIME
from tepore.domain.accounts import NotificationKind
from tepore.domain.notification_event import NotificationEvent, get_collapse_group
from tepore.extensions import db
from tepore.models import Membership, Notification, Thermostat, User, UserSession

KIND_BY_EVENT = {
    NotificationEvent.INVITE: NotificationKind.INVITE,
    NotificationEvent.OFFLINE: NotificationKind.OFFLINE,
    NotificationEvent.BACK_ONLINE: NotificationKind.BACK_ONLINE,
    NotificationEvent.FROST_RISK: NotificationKind.FROST_RISK,
    NotificationEvent.NOT_WARMING: NotificationKind.NOT_WARMING,
    NotificationEvent.GEO_AWAY_STARTED: NotificationKind.GEO_AWAY,
    NotificationEvent.GEO_AWAY_ENDED: NotificationKind.GEO_AWAY,
    NotificationEvent.GEO_AWAY_PARTICIPATION_ENDED: NotificationKind.GEO_AWAY,
    NotificationEvent.GEO_AWAY_LOCATION_OFF: NotificationKind.GEO_AWAY,
    NotificationEvent.GEO_AWAY_PRESENCE_EXPIRED: NotificationKind.GEO_AWAY,
    NotificationEvent.GEO_AWAY_REMINDER: NotificationKind.GEO_AWAY,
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
    """Insert a row per phone. `recipients` selects (user_id, home_id, thermostat_id or NULL)."""
    recipient_rows = recipients.subquery()
    user_id, home_id, thermostat_id = recipient_rows.columns
    subject_id = func.coalesce(thermostat_id, home_id)
    columns: dict[str, Any] = {
        "id": func.gen_random_uuid(),
        "session_id": UserSession.id,
        "collapse_key": func.concat(f"{get_collapse_group(event)}:", subject_id),
        "event": literal(event.value),
        "home_id": home_id,
        "thermostat_id": thermostat_id,
        "attempt_count": literal(0),
        "next_attempt_at": DATABASE_TIME,
    }
    rows = (
        select(*columns.values())
        .join_from(recipient_rows, User, User.id == user_id)
        .join(UserSession, UserSession.user_id == User.id)
        .where(
            UserSession.push_token.is_not(None),
            UserSession.expires_at > DATABASE_TIME,
            ~User.muted_notification_kinds.contains([KIND_BY_EVENT[event].value]),
        )
    )
    statement = insert(Notification).from_select(list(columns), rows)
    # Replacing an unsent row keeps a retried "offline" from arriving after "back online".
    # The id is replaced too, so that a delivery in progress does not delete the newer message.
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[Notification.session_id, Notification.collapse_key],
            set_=statement.excluded,
        )
    )
