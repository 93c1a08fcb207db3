from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tepore.domain.notices import NoticeKind
from tepore.models.base import Base, UuidPrimaryKey
from tepore.models.user import User


class Notice(Base):
    """A message that the app shows to one user. Dismissing it deletes the row."""

    __tablename__ = "notices"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[NoticeKind]
    # No foreign key, and a copy of the name: a notice outlives a deleted home.
    home_id: Mapped[UUID] = mapped_column(index=True)
    home_name: Mapped[str]
    # The participant who stopped being counted.
    participant_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(index=True)

    participant: Mapped[User | None] = relationship(foreign_keys=participant_id)
