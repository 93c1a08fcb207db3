from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tepore.models.base import Base, UuidPrimaryKey
from tepore.models.bridge import Bridge
from tepore.models.membership import Membership
from tepore.models.user import User

DEFAULT_RADIUS_M = 500


class Home(Base):
    __tablename__ = "homes"
    __table_args__ = (CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="complete_location"),)

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    time_zone: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    radius_m: Mapped[int] = mapped_column(default=DEFAULT_RADIUS_M)
    geo_enabled: Mapped[bool] = mapped_column(default=False)
    geo_away_since: Mapped[datetime | None]
    # While set, geo-away cannot start. The next departure clears it.
    geo_away_resumed_at: Mapped[datetime | None]
    # Thermostat ids. Rooms that it omits follow, and an id may belong to an unpaired thermostat.
    room_order: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list, server_default="{}")
    created_at: Mapped[datetime]

    owner: Mapped[User] = relationship()
    bridge: Mapped[Bridge | None] = relationship(viewonly=True)
    memberships: Mapped[list[Membership]] = relationship(
        back_populates="home",
        cascade="all, delete-orphan",
        passive_deletes=True,
        order_by=(Membership.created_at, Membership.user_id),
    )

    @property
    def member_ids(self) -> list[UUID]:
        return [membership.user_id for membership in self.memberships]

    def find_membership(self, user_id: UUID) -> Membership | None:
        return next((member for member in self.memberships if member.user_id == user_id), None)
