from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tepore.domain.accounts import PushPlatform
from tepore.models.base import Base, UuidPrimaryKey
from tepore.models.user import User


class UserSession(Base):
    """One signed-in phone. Deleting the row revokes its token."""

    __tablename__ = "sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    push_token: Mapped[str | None] = mapped_column(unique=True)
    push_platform: Mapped[PushPlatform | None]
    # Set while the phone is on /live. A crash can leave it stale, so it only prioritizes work.
    live_socket_id: Mapped[str | None]

    user: Mapped[User] = relationship()
