from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tepore.domain.activity import ActivityOutcome, EventKind
from tepore.models.base import Base, UuidPrimaryKey


class ActivityEvent(Base):
    """A change to the heating that has no row in the command log."""

    __tablename__ = "activity_events"
    __table_args__ = (UniqueConstraint("thermostat_id", "occurred_at", "kind"),)

    id: Mapped[UuidPrimaryKey]
    thermostat_id: Mapped[UUID] = mapped_column(ForeignKey("thermostats.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[EventKind]
    occurred_at: Mapped[datetime]
    outcome: Mapped[ActivityOutcome]
    setpoint_c: Mapped[float | None]
