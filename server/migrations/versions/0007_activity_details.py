"""An activity event holds any details, where it held only a setpoint."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.alter_column(
        "activity_events",
        "setpoint_c",
        new_column_name="details",
        type_=JSONB,
        nullable=False,
        postgresql_using="jsonb_strip_nulls(jsonb_build_object('setpointC', setpoint_c))",
    )


def downgrade() -> None:
    op.execute("DELETE FROM activity_events WHERE kind = 'renamed'")
    op.alter_column("activity_events", "details", nullable=True)
    op.alter_column(
        "activity_events",
        "details",
        new_column_name="setpoint_c",
        type_=sa.Double,
        postgresql_using="(details ->> 'setpointC')::double precision",
    )
