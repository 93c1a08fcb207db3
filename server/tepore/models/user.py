from datetime import datetime

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tepore.domain.accounts import NotificationKind
from tepore.localization.languages import Language
from tepore.models.base import Base, UuidPrimaryKey


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(default="")
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    # Stores the kinds that are off, so that a new kind starts on for everyone.
    muted_notification_kinds: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    created_at: Mapped[datetime]

    @property
    def notifications(self) -> dict[NotificationKind, bool]:
        return {kind: kind not in self.muted_notification_kinds for kind in NotificationKind}
