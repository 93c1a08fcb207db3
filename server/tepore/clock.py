"""The database's clock, which every server process shares."""

from datetime import datetime

from sqlalchemy import DateTime, func, select

from tepore.extensions import db

# Not now(), which is the transaction's start and ignores the time spent waiting for a lock.
DATABASE_TIME = func.clock_timestamp(type_=DateTime(timezone=True))
# The `asOf` of a read that takes no lock: it sees every commit that precedes this time.
TRANSACTION_TIME = func.transaction_timestamp(type_=DateTime(timezone=True))

CURRENT_TIME_QUERY = select(DATABASE_TIME)


def get_current_time() -> datetime:
    """Return the time in UTC. Call it after taking locks and before reading the rows it stamps."""
    return db.session.scalars(CURRENT_TIME_QUERY).one()
