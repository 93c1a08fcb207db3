"""An address has a sign-in code per client, and keeps expired ones for its limits."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

TABLE_NAME = "sign_in_codes"


def upgrade() -> None:
    op.drop_constraint("pk_sign_in_codes", TABLE_NAME)
    for column in (
        sa.Column("id", sa.BigInteger, sa.Identity(), nullable=False),
        sa.Column("client_hash", sa.Text, nullable=False, server_default=""),
        sa.Column("is_sent", sa.Boolean, nullable=False, server_default=sa.true()),
        sa.Column("is_used", sa.Boolean, nullable=False, server_default=sa.false()),
        sa.Column("foreign_failed_attempt_count", sa.Integer, nullable=False, server_default="0"),
    ):
        op.add_column(TABLE_NAME, column)
    op.create_primary_key("pk_sign_in_codes", TABLE_NAME, ["id"])
    op.create_index("ix_sign_in_codes_email", TABLE_NAME, ["email"])
    # The client of an existing code is unknown, so every attempt on it counts as foreign.
    op.execute("UPDATE sign_in_codes SET foreign_failed_attempt_count = failed_attempt_count")


def downgrade() -> None:
    op.execute(
        """
        DELETE FROM sign_in_codes WHERE is_used
            OR id NOT IN (SELECT max(id) FROM sign_in_codes WHERE is_sent GROUP BY email)
        """
    )
    op.drop_index("ix_sign_in_codes_email", TABLE_NAME)
    for name in ("id", "client_hash", "is_sent", "is_used", "foreign_failed_attempt_count"):
        op.drop_column(TABLE_NAME, name)
    op.create_primary_key("pk_sign_in_codes", TABLE_NAME, ["email"])
