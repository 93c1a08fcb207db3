from contextlib import contextmanager

import psycopg
from sqlalchemy import event

from dev.stack.addresses import read_addresses
from dev.stack.databases import create_database_if_missing, drop_database, replace_database_name
from tepore.extensions import db


@contextmanager
def create_temporary_database(database_name):
    """Yield the URL of a new database on the server that DATABASE_URL names."""
    database_url = replace_database_name(read_addresses().database_url, database_name)
    create_database_if_missing(database_url)
    try:
        with psycopg.connect(database_url) as connection:
            connection.execute(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
        yield database_url
    finally:
        drop_database(database_url)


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
