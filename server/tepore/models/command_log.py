from collections.abc import Collection
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    ForeignKey,
    Index,
    Text,
    literal_column,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tepore.domain.command_enums import CommandKind, CommandStatus
from tepore.domain.thermostat_config import ConfigChanges
from tepore.models.base import Base
from tepore.models.config_types import ConfigChangesType

COMMAND_TIMEOUT = timedelta(seconds=15)


def is_past_deadline(sent_at: datetime, now: datetime) -> bool:
    return sent_at + COMMAND_TIMEOUT <= now


class CommandLog(Base):
    """A member's request. `changes` reach the stored config only when the device acknowledges."""

    __tablename__ = "command_log"
    __table_args__ = (
        Index(None, "thermostat_id", "sent_at"),
        Index(
            "ix_command_log_pending",
            "thermostat_id",
            "sent_at",
            postgresql_where=text("status = 'pending'"),
        ),
    )

    thermostat_id: Mapped[UUID] = mapped_column(
        ForeignKey("thermostats.id", ondelete="CASCADE"), primary_key=True
    )
    # Chosen by the client, and therefore unique only within a thermostat.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[CommandKind]
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # The action that the command saved or ended, with the values that `payload` left to defaults.
    details: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict, server_default="{}")
    changes: Mapped[ConfigChanges] = mapped_column(ConfigChangesType)
    # The first published version that contains `changes`.
    config_version: Mapped[int] = mapped_column(BigInteger)
    status: Mapped[CommandStatus]
    sent_at: Mapped[datetime]
    # The NotificationEvent values that its acknowledgement raised.
    notified_events: Mapped[list[str] | None] = mapped_column(ARRAY(Text))

    @property
    def deadline(self) -> datetime:
        return self.sent_at + COMMAND_TIMEOUT

    def is_overdue(self, now: datetime) -> bool:
        return self.status == CommandStatus.PENDING and is_past_deadline(self.sent_at, now)

    def get_status(self, now: datetime) -> CommandStatus:
        """Return the status, reading an overdue command as failed before that is stored."""
        return CommandStatus.FAILED if self.is_overdue(now) else self.status


# A literal, because a prepared statement cannot match a bound parameter to a partial index.
IS_PENDING = CommandLog.status == literal_column("'pending'")


def match_action_saves(action_ids: Collection[UUID]) -> ColumnElement[bool]:
    """Match the commands that created or edited one of the actions."""
    saved_id: ColumnElement[str] = CommandLog.payload["actionId"].as_string()
    return saved_id.in_([str(action_id) for action_id in action_ids])
