"""Loads and locks thermostats.

A statement on a command's path is built once, because building it costs more than running it.
"""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    any_,
    bindparam,
    cast,
    select,
)
from sqlalchemy.orm import InstrumentedAttribute, contains_eager, joinedload

from tepore.clock import DATABASE_TIME, get_current_time
from tepore.extensions import db
from tepore.models import Thermostat


def match_any(column: InstrumentedAttribute[Any], parameter_name: str) -> ColumnElement[bool]:
    """Match `column` against a list parameter, with one prepared plan for lists of any length.

    IN would change the statement's text. Without the subquery, PostgreSQL would see the list's
    length and plan each execution again, which takes three times as long as running it.
    """
    array_type = ARRAY(column.type)
    values = select(bindparam(parameter_name, type_=array_type)).scalar_subquery()
    return column == any_(cast(values, array_type))


HAS_GIVEN_ID = match_any(Thermostat.id, "thermostat_ids")

THERMOSTATS_QUERY = (
    select(Thermostat)
    .join(Thermostat.device)
    .join(Thermostat.telemetry)
    .order_by(Thermostat.created_at, Thermostat.id)
    .options(contains_eager(Thermostat.device), contains_eager(Thermostat.telemetry))
    .execution_options(populate_existing=True)
)
WITH_COMMANDS_QUERY = THERMOSTATS_QUERY.options(joinedload(Thermostat.pending_commands))
BY_ID_QUERY = WITH_COMMANDS_QUERY.where(HAS_GIVEN_ID)

LockQuery = Select[UUID, datetime]


def load_thermostats(criterion: ColumnElement[bool]) -> Sequence[Thermostat]:
    """Reload thermostats, oldest first, with their device, telemetry and pending commands."""
    return db.session.scalars(WITH_COMMANDS_QUERY.where(criterion)).unique().all()


def lock_thermostats(
    *criteria: ColumnElement[bool], limit: int | None = None, skip_locked: bool = False
) -> tuple[Sequence[Thermostat], datetime]:
    """Lock and reload thermostats. Return them with the time at which the locks were held."""
    return lock_and_reload(build_lock_query(*criteria, limit=limit, skip_locked=skip_locked))


def build_lock_query(
    *criteria: ColumnElement[bool], limit: int | None = None, skip_locked: bool = False
) -> LockQuery:
    locked = (
        select(Thermostat.id)
        .where(*criteria)
        .order_by(Thermostat.id)
        .limit(limit)
        .with_for_update(key_share=True, skip_locked=skip_locked)
        .subquery()
    )
    # The outer query reads the clock for each row after the subquery has locked that row.
    return select(locked.c.id, DATABASE_TIME)


def take_locks(query: LockQuery, **parameters: object) -> tuple[list[UUID], datetime]:
    """Return the ids of the locked thermostats, and the time at which the locks were held.

    Load them afterwards: a statement that waited for a lock joins rows from before the wait.
    """
    lock_times_by_id = dict(db.session.execute(query, parameters).all())
    return list(lock_times_by_id), max(
        lock_times_by_id.values(), default=None
    ) or get_current_time()


def lock_and_reload(
    query: LockQuery, **parameters: object
) -> tuple[Sequence[Thermostat], datetime]:
    thermostat_ids, now = take_locks(query, **parameters)
    if not thermostat_ids:
        return [], now
    return db.session.scalars(BY_ID_QUERY, {"thermostat_ids": thermostat_ids}).unique().all(), now
