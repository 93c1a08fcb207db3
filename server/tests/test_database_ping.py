from sqlalchemy import create_engine, func, select

from tepore import database_ping
from tepore.extensions import db


def test_pool_replaces_a_connection_that_broke_while_idle(app, monkeypatch):
    monkeypatch.setattr(database_ping, "MAX_UNCHECKED_IDLE_SECONDS", 0)
    engine = create_engine(db.engine.url)
    database_ping.ping_idle_connections(engine)
    with engine.connect() as connection:
        process_id = connection.scalar(select(func.pg_backend_pid()))
    db.session.execute(select(func.pg_terminate_backend(process_id, 5000)))

    with engine.connect() as connection:
        assert connection.scalar(select(func.pg_backend_pid())) != process_id
    engine.dispose()
