"""Warm-ups, pauses for an open window, and window contacts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0014"
down_revision = "0013"

JSON_COLUMN_NAMES = ("warm_up", "window_pause")
FLAG_COLUMNS = (
    ("device_telemetry", "has_window_contact"),
    ("thermostats", "has_had_window_contact"),
)


def upgrade() -> None:
    for name in JSON_COLUMN_NAMES:
        op.add_column("device_telemetry", sa.Column(name, JSONB))
    for table, name in FLAG_COLUMNS:
        op.add_column(table, sa.Column(name, sa.Boolean, nullable=False, server_default=sa.false()))


def downgrade() -> None:
    for name in JSON_COLUMN_NAMES:
        op.drop_column("device_telemetry", name)
    for table, name in FLAG_COLUMNS:
        op.drop_column(table, name)
