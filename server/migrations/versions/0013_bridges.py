"""Zigbee bridges and their one-time codes."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "bridges",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("serial", sa.Text(), nullable=False, unique=True),
        sa.Column("home_id", sa.Uuid(), sa.ForeignKey("homes.id"), unique=True),
        sa.Column("broker_password_hash", sa.Text(), nullable=False),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("layout", postgresql.JSONB(), nullable=False),
        sa.Column("last_seen", sa.DateTime(timezone=True)),
        sa.Column("inventory", postgresql.JSONB(), nullable=False),
        sa.Column("boiler", postgresql.JSONB()),
    )
    op.create_table(
        "bridge_codes",
        sa.Column(
            "home_id", sa.Uuid(), sa.ForeignKey("homes.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("code_hash", sa.Text(), nullable=False, unique=True),
        sa.Column(
            "owner_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("bridge_codes")
    op.drop_table("bridges")
