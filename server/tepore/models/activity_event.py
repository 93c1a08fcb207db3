from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tepore.domain.activity import ActivityOutcome, EventKind
from tepore.models.base import Base, UuidPrimaryKey


class ActivityEvent(Base):
    """A change to a thermostat that has no row in the command log."""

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
    # In JSON form, as the command log stores a payload.
    details: Mapped[dict[str, object]] = mapped_column(JSONB, default=dict)
