"""Alembic's entry point, which `flask db` runs inside the application context."""

from alembic import context

from tepore.extensions import db

with db.engine.connect() as connection:
    # A migration may rewrite a large table. Detached, the connection does not return to the pool.
    connection.connection.driver_connection.reply_timeout_seconds = None
    connection.detach()
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        context.run_migrations()
