"""Freezes the database's clock, and with it the time of all server code."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import text

# A Monday, at noon in Europe/Rome.
START_TIME = datetime(2027, 1, 11, 11, 0, tzinfo=UTC)

# A schema that precedes pg_catalog in the search path shadows its functions.
# The table is outside the search path, so that Alembic does not compare it with the models.
INSTALL_SQL = """
CREATE SCHEMA frozen_clock;
CREATE SCHEMA frozen_clock_data;
CREATE TABLE frozen_clock_data.state AS SELECT NULL::timestamptz AS instant;
CREATE FUNCTION frozen_clock.clock_timestamp() RETURNS timestamptz LANGUAGE sql
    AS 'SELECT coalesce(instant, pg_catalog.clock_timestamp()) FROM frozen_clock_data.state';
CREATE FUNCTION frozen_clock.transaction_timestamp() RETURNS timestamptz LANGUAGE sql
    AS 'SELECT coalesce(instant, pg_catalog.transaction_timestamp()) FROM frozen_clock_data.state';
ALTER DATABASE {database_name} SET search_path = public, frozen_clock, pg_catalog;
"""


def install_frozen_clock(engine):
    with engine.begin() as connection:
        connection.exec_driver_sql(INSTALL_SQL.format(database_name=engine.url.database))
    # Only new connections read the database's search path.
    engine.dispose()


class FrozenClock:
    def __init__(self, engine):
        self._engine = engine
        self.move_to(START_TIME)

    def move_to(self, instant):
        self.now = instant
        with self._engine.begin() as connection:
            statement = text("UPDATE frozen_clock_data.state SET instant = :instant")
            connection.execute(statement, {"instant": instant})

    def advance_time(self, **duration):
        self.move_to(self.now + timedelta(**duration))
