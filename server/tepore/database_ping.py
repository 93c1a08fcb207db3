"""Replaces pooled connections that broke while they were idle."""

from time import monotonic
from typing import Any

import psycopg
from sqlalchemy import Engine, event
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.pool import ConnectionPoolEntry

# Shorter than a restart of PostgreSQL.
MAX_UNCHECKED_IDLE_SECONDS = 0.5


def ping_idle_connections(engine: Engine) -> None:
    """Act as `pool_pre_ping`, but without a round trip for a connection that was just in use."""

    @event.listens_for(engine, "checkin")
    def record_checkin(_connection: Any, entry: ConnectionPoolEntry) -> None:
        entry.info["checked_in_at"] = monotonic()

    @event.listens_for(engine, "checkout")
    def ping_if_idle(connection: Any, entry: ConnectionPoolEntry, _proxy: object) -> None:
        now = monotonic()
        if now - entry.info.get("checked_in_at", now) > MAX_UNCHECKED_IDLE_SECONDS:
            try:
                engine.dialect.do_ping(connection)
            except psycopg.OperationalError as error:
                raise InvalidatePoolError from error
