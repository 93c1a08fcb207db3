"""The notifications that each command raised."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.add_column("command_log", sa.Column("notified_events", sa.ARRAY(sa.Text)))


def downgrade() -> None:
    op.drop_column("command_log", "notified_events")
