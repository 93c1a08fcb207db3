from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tepore.domain.notification_event import NotificationEvent
from tepore.models.base import Base, UuidPrimaryKey


class Notification(Base):
    """The outbox: a push message that one phone has yet to be sent."""

    __tablename__ = "notifications"
    __table_args__ = (UniqueConstraint("session_id", "collapse_key"),)

    id: Mapped[UuidPrimaryKey]
    session_id: Mapped[UUID] = mapped_column(ForeignKey("sessions.id", ondelete="CASCADE"))
    collapse_key: Mapped[str]
    event: Mapped[NotificationEvent]
    home_id: Mapped[UUID] = mapped_column(ForeignKey("homes.id", ondelete="CASCADE"), index=True)
    thermostat_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("thermostats.id", ondelete="CASCADE"), index=True
    )
    attempt_count: Mapped[int]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
