"""Create history, activity and alert state."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "history_buckets",
        _build_thermostat_column("history_buckets"),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("setpoint_c", sa.Double(), nullable=True),
        *_build_totals_columns(),
        sa.Column("follows_gap", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("thermostat_id", "starts_at", name="pk_history_buckets"),
    )
    op.create_table(
        "history_days",
        _build_thermostat_column("history_days"),
        *_build_totals_columns(),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("thermostat_id", "local_date", name="pk_history_days"),
    )
    op.create_table(
        "recorder_states",
        _build_thermostat_column("recorder_states"),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("measured_c", sa.Double(), nullable=True),
        sa.Column("setpoint_c", sa.Double(), nullable=True),
        sa.Column("heating_active", sa.Boolean(), nullable=True),
        sa.Column("frost_risk_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("not_warming_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("offline_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("back_online_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("baseline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("baseline_c", sa.Double(), nullable=True),
        sa.PrimaryKeyConstraint("thermostat_id", name="pk_recorder_states"),
    )
    op.create_table(
        "activity_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        _build_thermostat_column("activity_events"),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("outcome", sa.String(32), nullable=False),
        sa.Column("setpoint_c", sa.Double(), nullable=True),
        sa.PrimaryKeyConstraint("id", name="pk_activity_events"),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_activity_events_user_id", ondelete="SET NULL"
        ),
        sa.UniqueConstraint(
            "thermostat_id",
            "occurred_at",
            "kind",
            name="uq_activity_events_thermostat_id_occurred_at_kind",
        ),
    )
    op.create_index("ix_activity_events_user_id", "activity_events", ["user_id"])


def downgrade() -> None:
    for table_name in ("activity_events", "recorder_states", "history_days", "history_buckets"):
        op.drop_table(table_name)


def _build_thermostat_column(table_name: str) -> sa.schema.SchemaItem:
    foreign_key = sa.ForeignKey(
        "thermostats.id", name=f"fk_{table_name}_thermostat_id", ondelete="CASCADE"
    )
    return sa.Column("thermostat_id", sa.Uuid(), foreign_key, nullable=False)


def _build_totals_columns() -> list[sa.schema.SchemaItem]:
    # The 8-byte columns come first, so that rows need no alignment padding.
    return [
        sa.Column("degree_seconds", sa.Double(), nullable=False),
        sa.Column("min_c", sa.Double(), nullable=True),
        sa.Column("max_c", sa.Double(), nullable=True),
        sa.Column("heating_seconds", sa.Integer(), nullable=False),
        sa.Column("idle_seconds", sa.Integer(), nullable=False),
        sa.Column("measured_seconds", sa.Integer(), nullable=False),
    ]
