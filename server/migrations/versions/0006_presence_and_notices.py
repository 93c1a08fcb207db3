"""Departures and the expiry of a presence, notices, and the status of an invite's e-mail."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    _add_required_column("memberships", "last_known_presence", sa.String(32), "presence")
    _add_required_column("memberships", "away_reminder_sent", sa.Boolean(), "false")
    _add_required_column(
        "invites",
        "mail_status",
        sa.String(32),
        "CASE WHEN mail_due_at IS NULL THEN 'sent' ELSE 'sending' END",
    )
    # A departure now clears geo_away_resumed_at, where the two times used to be compared.
    op.execute(
        """
        UPDATE homes SET geo_away_resumed_at = NULL
        WHERE EXISTS (
            SELECT FROM memberships
            WHERE home_id = homes.id AND presence = 'away' AND presence_at >= geo_away_resumed_at
        )
        """
    )
    op.create_table(
        "notices",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("home_id", sa.Uuid, nullable=False, index=True),
        sa.Column("home_name", sa.Text, nullable=False),
        sa.Column(
            "participant_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )


def downgrade() -> None:
    op.drop_table("notices")
    op.drop_column("invites", "mail_status")
    op.drop_column("memberships", "away_reminder_sent")
    op.drop_column("memberships", "last_known_presence")


def _add_required_column(
    table_name: str, column_name: str, column_type: sa.String | sa.Boolean, value_sql: str
) -> None:
    op.add_column(table_name, sa.Column(column_name, column_type))
    table = sa.table(table_name, sa.column(column_name))
    op.execute(table.update().values({column_name: sa.text(value_sql)}))
    op.alter_column(table_name, column_name, nullable=False)
