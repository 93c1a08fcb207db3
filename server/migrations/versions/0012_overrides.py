"""Overrides beside the mode, ids for holidays, and the order of a home's rooms."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid5

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0012"
down_revision = "0011"

AUTO_MODE = {"mode": "auto", "manualSetpointC": None, "manualFrom": None, "manualUntil": None}

thermostats = sa.table("thermostats", sa.column("id"), sa.column("config", JSONB))
command_log = sa.table(
    "command_log",
    *map(sa.column, ("thermostat_id", "id", "status", "sent_at")),
    sa.column("changes", JSONB),
)


def upgrade() -> None:
    op.add_column(
        "homes", sa.Column("room_order", sa.ARRAY(sa.Uuid), nullable=False, server_default="{}")
    )
    op.add_column(
        "thermostats", sa.Column("protocol_version", sa.Integer, nullable=False, server_default="1")
    )
    op.add_column("command_log", sa.Column("details", JSONB, nullable=False, server_default="{}"))
    _convert_configs()
    _convert_pending_commands()


def downgrade() -> None:
    op.drop_column("command_log", "details")
    op.drop_column("thermostats", "protocol_version")
    op.drop_column("homes", "room_order")


def _convert_configs() -> None:
    connection = op.get_bind()
    config = thermostats.c.config
    query = sa.select(thermostats.c.id, config, sa.func.clock_timestamp()).where(
        config["manualReason"].astext.is_not(None) | config["holiday"].astext.is_not(None)
    )
    for thermostat_id, values, now in connection.execute(query).all():
        # A wrong device clock can have put modeChangedAt in the future.
        started_at = min(datetime.fromisoformat(values["modeChangedAt"]), now)
        setback = _convert_values(thermostat_id, values, started_at.isoformat())
        values["overrides"] = [setback] if setback else []
        connection.execute(thermostats.update().filter_by(id=thermostat_id).values(config=values))


def _convert_pending_commands() -> None:
    connection = op.get_bind()
    for row in connection.execute(command_log.select().filter_by(status="pending")).all():
        changes = row.changes
        setback = _convert_values(row.thermostat_id, changes, row.sent_at.isoformat())
        # Every change of mode replaced the stored setback.
        if "mode" in changes:
            changes["overrideChanges"] = {_create_id(row.thermostat_id, "setback"): setback}
        update = command_log.update().filter_by(thermostat_id=row.thermostat_id, id=row.id)
        connection.execute(update.values(changes=changes))


def _convert_values(
    thermostat_id: UUID, values: dict[str, Any], default_start: str
) -> dict[str, Any] | None:
    """Give the holiday in `values` an id of its own, and take out and return the setback."""
    if values.get("holiday"):
        values["holiday"]["id"] = _create_id(thermostat_id, "holiday")
    reason = values.pop("manualReason", None)
    if reason is None:
        return None
    setback = {
        "id": _create_id(thermostat_id, "setback"),
        "kind": "setback",
        "startAt": values["manualFrom"] or default_start,
        "endAt": values["manualUntil"],
        "setpointC": values["manualSetpointC"],
        "reason": reason,
    }
    values.update(AUTO_MODE)
    return setback


def _create_id(thermostat_id: UUID, name: str) -> str:
    return str(uuid5(thermostat_id, name))
