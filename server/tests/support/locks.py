from sqlalchemy import text

from dev.stack.polling import wait_until
from tepore.extensions import db

BLOCKED_LOCKS_SQL = text(
    "SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def wait_for_blocked_lock():
    """Wait until another connection is blocked by the transaction of `db.session`."""
    wait_until(lambda: db.session.scalar(BLOCKED_LOCKS_SQL), "another connection waits for a lock")
