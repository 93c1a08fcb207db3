"""The outbox of alerts by e-mail."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "alert_mails",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, nullable=False),
        sa.Column("collapse_key", sa.Text, nullable=False),
        sa.Column("event", sa.String(32), nullable=False),
        sa.Column("home_id", sa.Uuid, nullable=False),
        sa.Column(
            "thermostat_id",
            sa.Uuid,
            sa.ForeignKey("thermostats.id", ondelete="CASCADE"),
            index=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.UniqueConstraint("user_id", "collapse_key"),
        sa.ForeignKeyConstraint(
            ["home_id", "user_id"],
            ["memberships.home_id", "memberships.user_id"],
            ondelete="CASCADE",
        ),
    )


def downgrade() -> None:
    op.drop_table("alert_mails")
