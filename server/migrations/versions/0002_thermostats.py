"""Create devices, their telemetry, thermostats and the command log."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("serial", sa.Text, nullable=False, unique=True),
        sa.Column("pairing_code", sa.Text, nullable=False, unique=True),
        sa.Column("broker_password_hash", sa.Text),
        sa.Column("config_version", sa.BigInteger, nullable=False),
        sa.Column("unpaired_config", JSONB, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "device_telemetry",
        sa.Column(
            "device_id", sa.Uuid, sa.ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("last_seen", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("outage_stage", sa.String(32), nullable=False),
        sa.Column("config_version", sa.BigInteger, nullable=False),
        sa.Column("firmware_version", sa.Text, nullable=False),
        sa.Column("measured_raw_c", sa.Double),
        sa.Column("heating_active", sa.Boolean),
        sa.Column("fault", sa.String(32)),
        sa.Column("min_setpoint_c", sa.Double, nullable=False),
        sa.Column("max_setpoint_c", sa.Double, nullable=False),
        sa.Column("setpoint_step_c", sa.Double, nullable=False),
        sa.Column("dial_setpoint_c", sa.Double),
        sa.Column("dial_turned_at", sa.DateTime(timezone=True)),
        sa.Index("ix_device_telemetry_outage_stage_last_seen", "outage_stage", "last_seen"),
    )
    op.create_table(
        "thermostats",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("home_id", sa.Uuid, sa.ForeignKey("homes.id"), nullable=False, index=True),
        sa.Column("device_id", sa.Uuid, sa.ForeignKey("devices.id"), nullable=False, unique=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("config", JSONB, nullable=False),
        sa.Column("rollback_version", sa.BigInteger, nullable=False),
        sa.Column("next_change_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "command_log",
        sa.Column(
            "thermostat_id",
            sa.Uuid,
            sa.ForeignKey("thermostats.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("payload", JSONB, nullable=False),
        sa.Column("changes", JSONB, nullable=False),
        sa.Column("config_version", sa.BigInteger, nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index("ix_command_log_thermostat_id_sent_at", "thermostat_id", "sent_at"),
        sa.Index(
            "ix_command_log_pending",
            "thermostat_id",
            "sent_at",
            postgresql_where=sa.text("status = 'pending'"),
        ),
    )


def downgrade() -> None:
    for table_name in ("command_log", "thermostats", "device_telemetry", "devices"):
        op.drop_table(table_name)
