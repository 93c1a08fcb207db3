from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tepore.domain.sharing import InviteMailStatus, InviteStatus
from tepore.models.base import Base, UuidPrimaryKey
from tepore.models.home import Home


class Invite(Base):
    __tablename__ = "invites"
    __table_args__ = (UniqueConstraint("home_id", "email"),)

    id: Mapped[UuidPrimaryKey]
    home_id: Mapped[UUID] = mapped_column(ForeignKey("homes.id", ondelete="CASCADE"))
    email: Mapped[str] = mapped_column(index=True)
    # Never EXPIRED: `get_status` derives that, so an expiry does not wait for a task.
    stored_status: Mapped[InviteStatus]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    # When the worker next tries to send the e-mail, or None if there is nothing left to send.
    mail_due_at: Mapped[datetime | None] = mapped_column(index=True)
    mail_status: Mapped[InviteMailStatus]

    home: Mapped[Home] = relationship()

    def get_status(self, now: datetime) -> InviteStatus:
        if self.stored_status is InviteStatus.PENDING and self.expires_at <= now:
            return InviteStatus.EXPIRED
        return self.stored_status
