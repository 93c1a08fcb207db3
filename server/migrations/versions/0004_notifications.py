"""The outbox of push notifications."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "session_id", sa.Uuid, sa.ForeignKey("sessions.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("collapse_key", sa.Text, nullable=False),
        sa.Column("event", sa.String(32), nullable=False),
        sa.Column(
            "home_id",
            sa.Uuid,
            sa.ForeignKey("homes.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column(
            "thermostat_id",
            sa.Uuid,
            sa.ForeignKey("thermostats.id", ondelete="CASCADE"),
            index=True,
        ),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.UniqueConstraint("session_id", "collapse_key"),
    )


def downgrade() -> None:
    op.drop_table("notifications")
