import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from tepore.extensions import db


@pytest.fixture
def downgraded_database(app):
    flask_migrate.downgrade(revision="base")
    yield
    flask_migrate.upgrade()


def test_migrations_match_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def test_downgrade_drops_every_table(downgraded_database):
    assert inspect(db.engine).get_table_names() == ["alembic_version"]
