"""Locks and writes the history of any number of thermostats with one statement per table."""

import json
import operator
from collections.abc import Callable, Collection, Mapping, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ColumnElement, Text, bindparam, cast, column, func, or_, select
from sqlalchemy.dialects.postgresql import Insert, insert

from tepore.extensions import db
from tepore.models import RecorderState, Thermostat
from tepore.models.base import Base

# How an upsert combines a stored value with a new one. Any other column takes the new value.
MERGE_FUNCTIONS: dict[str, Callable[..., ColumnElement[Any]]] = {
    "heating_seconds": operator.add,
    "idle_seconds": operator.add,
    "measured_seconds": operator.add,
    "degree_seconds": operator.add,
    "min_c": func.least,
    "max_c": func.greatest,
    "follows_gap": or_,
}


def lock_recorder_states(thermostat_ids: Collection[UUID]) -> Sequence[RecorderState]:
    """Create and lock the states of those thermostats that are still paired.

    FOR KEY SHARE delays an unpair until the commit, and blocks no command.
    """
    paired_ids = (
        select(Thermostat.id)
        .where(Thermostat.id.in_(thermostat_ids))
        .order_by(Thermostat.id)
        .with_for_update(read=True, key_share=True)
    )
    db.session.execute(
        insert(RecorderState).from_select(["thermostat_id"], paired_ids).on_conflict_do_nothing()
    )
    return db.session.scalars(
        select(RecorderState)
        .where(RecorderState.thermostat_id.in_(thermostat_ids))
        .order_by(RecorderState.thermostat_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()


def merge_rows(model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """Upsert `rows`, whose primary keys must be distinct, according to MERGE_FUNCTIONS."""
    parameters = {"rows": json.dumps(rows, default=str)}
    db.session.execute(_build_upsert(model.__tablename__), parameters)


@cache
def _build_upsert(table_name: str) -> Insert:
    # One JSON parameter keeps the statement's text, and so its plan, the same for every batch.
    table = Base.metadata.tables[table_name]
    rows = (
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
        .table_valued(*(column(stored.name, stored.type) for stored in table.columns))
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(list(table.columns), select(rows))
    merged_values = {
        name: _merge_values(name, table.columns[name], new)
        for name, new in statement.excluded.items()
        if not new.primary_key
    }
    return statement.on_conflict_do_update(index_elements=table.primary_key, set_=merged_values)


def _merge_values(
    column_name: str, stored: ColumnElement[Any], new: ColumnElement[Any]
) -> ColumnElement[Any]:
    merge = MERGE_FUNCTIONS.get(column_name)
    return new if merge is None else merge(stored, new)
