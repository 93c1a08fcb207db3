from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tepore.domain.notification_event import NotificationEvent
from tepore.models.base import Base, UuidPrimaryKey


class AlertMail(Base):
    """An e-mail that a member is sent unless one of their phones gets the push message first."""

    __tablename__ = "alert_mails"
    __table_args__ = (
        UniqueConstraint("user_id", "collapse_key"),
        ForeignKeyConstraint(
            ["home_id", "user_id"],
            ["memberships.home_id", "memberships.user_id"],
            ondelete="CASCADE",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID]
    collapse_key: Mapped[str]
    event: Mapped[NotificationEvent]
    home_id: Mapped[UUID]
    thermostat_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("thermostats.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
