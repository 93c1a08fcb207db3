"""Commits, and the side effects that must wait for one."""

import logging
from collections.abc import Callable

from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from tepore.extensions import db

logger = logging.getLogger(__name__)

CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback` once `commit` has succeeded. A rollback discards it."""
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def use_autocommit() -> None:
    """Run each statement by itself until the next commit or rollback. For reads that take no lock.

    It saves the round trips of BEGIN and ROLLBACK, and keeps the prepared statements, which psycopg
    drops on every ROLLBACK. Under READ COMMITTED such reads see the same rows either way.
    """
    if not db.session().in_transaction():
        db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def commit() -> None:
    """Commit, then run the callbacks in order, each in a transaction of its own.

    The change is stored by then, so a callback's failure is logged and not raised.
    """
    db.session.commit()
    for callback in db.session.info.pop(CALLBACKS_KEY, []):
        try:
            callback()
        except Exception:
            logger.exception("After-commit callback failed")
        finally:
            db.session.rollback()


@event.listens_for(Session, "after_soft_rollback")
def _discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(CALLBACKS_KEY, None)
