from sqlalchemy import text

from tepore.clock import get_current_time
from tepore.extensions import db
from tepore.services.transaction import commit, run_after_commit, use_autocommit


def test_callback_waits_for_the_commit(app):
    calls = []
    run_after_commit(lambda: calls.append("called"))
    assert calls == []

    commit()

    assert calls == ["called"]


def test_callback_runs_once(app):
    calls = []
    run_after_commit(lambda: calls.append("called"))

    commit()
    commit()

    assert calls == ["called"]


def test_rollback_discards_callbacks(app):
    calls = []
    get_current_time()
    run_after_commit(lambda: calls.append("called"))

    db.session.rollback()
    commit()

    assert calls == []


def test_failing_callback_is_logged_and_the_next_one_runs(app, clock, caplog):
    times = []
    run_after_commit(lambda: db.session.execute(text("SELECT 1 / 0")))
    run_after_commit(lambda: times.append(get_current_time()))

    commit()

    assert times == [clock.now]
    assert "division by zero" in caplog.text


def test_autocommit_ends_with_the_next_commit(app):
    use_autocommit()
    assert db.session.connection().connection.autocommit

    commit()

    assert not db.session.connection().connection.autocommit
