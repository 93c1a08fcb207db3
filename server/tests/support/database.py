import os
from contextlib import contextmanager

from sqlalchemy import NullPool, create_engine, event, make_url

from tepore.extensions import db


@contextmanager
def create_temporary_database(database_name):
    """Yield the URL of a new database on the server that DATABASE_URL names."""
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost"))
    engine = create_engine(
        server_url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.exec_driver_sql(
            f"CREATE DATABASE {database_name} ENCODING 'UTF8' TEMPLATE template0"
        )
        connection.exec_driver_sql(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
    try:
        yield server_url.set(database=database_name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.exec_driver_sql(f"DROP DATABASE {database_name} WITH (FORCE)")


def delete_all_rows():
    for table in reversed(db.metadata.sorted_tables):
        db.session.execute(table.delete())
    db.session.commit()


@contextmanager
def record_statements():
    """Yield a list that collects the SQL statements run inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_details):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
