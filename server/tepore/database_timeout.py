"""Bounds the wait for each reply of PostgreSQL.

`statement_timeout` is enforced by the server, and TCP's timeouts by its kernel, so neither ends
the wait for a server process that has stalled.
"""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import Any

import psycopg
from psycopg.abc import RV, PQGen
from sqlalchemy import Connection, Dialect, Engine, event


class BoundedConnection(psycopg.Connection[Any]):
    reply_timeout_seconds: float | None = None

    def wait(self, gen: PQGen[RV], interval: float = 0.1, timeout: float | None = None) -> RV:
        """Run one exchange with the server. Every operation of psycopg goes through here."""
        try:
            return super().wait(gen, interval, timeout or self.reply_timeout_seconds)
        except psycopg.OperationalError:
            # With a reply outstanding, the connection is unusable. The pool replaces a closed one.
            if self.info.transaction_status == psycopg.pq.TransactionStatus.ACTIVE:
                self.pgconn.finish()
            raise

    def rollback(self) -> None:
        # A lost connection has rolled back too. Raising would fail a request that has succeeded.
        with suppress(psycopg.OperationalError):
            super().rollback()


@contextmanager
def scale_reply_timeout(connection: Connection, factor: float) -> Iterator[None]:
    """Allow the block's statements `factor` times as long, for work that grows with the rows."""
    bounded: Any = connection.connection.driver_connection
    timeout_seconds = bounded.reply_timeout_seconds
    bounded.reply_timeout_seconds = timeout_seconds and timeout_seconds * factor
    try:
        yield
    finally:
        bounded.reply_timeout_seconds = timeout_seconds


def set_reply_timeout(engine: Engine, timeout_seconds: float | None) -> None:
    """Make the connections that `engine` opens raise OperationalError after `timeout_seconds`."""

    @event.listens_for(engine, "do_connect")
    def open_connection(
        _dialect: Dialect, _record: object, arguments: list[Any], options: dict[str, Any]
    ) -> BoundedConnection:
        connection = BoundedConnection.connect(*arguments, **options)
        connection.reply_timeout_seconds = timeout_seconds
        return connection
