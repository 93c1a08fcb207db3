from datetime import datetime
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tepore.domain.geo_away import Presence
from tepore.domain.sharing import Role
from tepore.models.base import Base
from tepore.models.user import User

if TYPE_CHECKING:
    from tepore.models.home import Home


class Membership(Base):
    __tablename__ = "memberships"

    home_id: Mapped[UUID] = mapped_column(
        ForeignKey("homes.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]
    # The phone that reports this member's presence, or None if the member does not participate.
    geo_session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("sessions.id", ondelete="SET NULL"), index=True
    )
    presence: Mapped[Presence] = mapped_column(default=Presence.UNKNOWN)
    presence_at: Mapped[datetime | None]
    presence_reported_at: Mapped[datetime | None]
    # The latest "home" or "away". It outlasts `unknown`, so that no repeat counts as a departure.
    last_known_presence: Mapped[Presence] = mapped_column(default=Presence.UNKNOWN)
    away_reminder_sent: Mapped[bool] = mapped_column(default=False)

    home: Mapped["Home"] = relationship(back_populates="memberships")
    user: Mapped[User] = relationship()

    @property
    def role(self) -> Role:
        return Role.OWNER if self.user_id == self.home.owner_id else Role.MEMBER

    @property
    def geo_participating(self) -> bool:
        return self.geo_session_id is not None

    def clear_presence(self) -> None:
        self.presence = Presence.UNKNOWN
        self.presence_at = None
        self.presence_reported_at = None
