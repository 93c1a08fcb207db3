"""The episodes of sensor, battery and window alerts."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"

COLUMN_NAMES = (
    "no_reading_since",
    "sensor_fault_since",
    "last_no_reading_at",
    "low_battery_since",
    "last_low_battery_at",
    "window_left_open_since",
)


def upgrade() -> None:
    for name in COLUMN_NAMES:
        op.add_column("recorder_states", sa.Column(name, sa.DateTime(timezone=True)))


def downgrade() -> None:
    for name in COLUMN_NAMES:
        op.drop_column("recorder_states", name)
