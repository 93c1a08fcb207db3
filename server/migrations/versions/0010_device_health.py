"""Sensor faults, batteries, plausible readings, and the order of dial turns."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0010"
down_revision = "0009"

MAX_CONFIG_VERSION = 2**53 - 1
COLUMN_TYPES: dict[str, sa.types.TypeEngine[Any]] = {
    "dial_order": sa.DateTime(timezone=True),
    "sensor_fault": sa.String(32),
    "battery": JSONB(),
    "accepted_c": sa.Double(),
    "unconfirmed_c": sa.Double(),
}


def upgrade() -> None:
    for name, column_type in COLUMN_TYPES.items():
        op.add_column("device_telemetry", sa.Column(name, column_type))
    op.add_column(
        "device_telemetry",
        sa.Column("is_valve_turn", sa.Boolean, nullable=False, server_default=sa.false()),
    )
    op.execute(
        "UPDATE device_telemetry SET dial_order = dial_turned_at,"
        " accepted_c = CASE WHEN measured_raw_c <= 60 THEN measured_raw_c END"
    )
    _reset_oversized_versions()


def _reset_oversized_versions() -> None:
    """No device accepts such a version. Its next report makes the server send the new one."""
    now_ms = "(extract(epoch FROM clock_timestamp()) * 1000)::bigint"
    for table, column in (("devices", "config_version"), ("thermostats", "rollback_version")):
        op.execute(f"UPDATE {table} SET {column} = {now_ms} WHERE {column} > {MAX_CONFIG_VERSION}")
    op.execute(
        f"UPDATE device_telemetry SET config_version = 0"
        f" WHERE config_version = {MAX_CONFIG_VERSION}"
    )


def downgrade() -> None:
    for name in (*COLUMN_TYPES, "is_valve_turn"):
        op.drop_column("device_telemetry", name)
