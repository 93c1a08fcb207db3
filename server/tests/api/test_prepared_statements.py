"""psycopg drops a connection's prepared statements on ROLLBACK, so no frequent read ends in one."""

import pytest
from sqlalchemy import event

from tepore.extensions import db


@pytest.fixture
def rolled_back_connections(app):
    connections = []

    def record_rollback(connection):
        if not connection.connection.autocommit:
            connections.append(connection)

    event.listen(db.engine, "rollback", record_rollback)
    yield connections
    event.remove(db.engine, "rollback", record_rollback)


@pytest.mark.parametrize(
    "path",
    ["/account", "/homes", "/homes/{home_id}/bridge", "/invites", "/notices"],
)
def test_read_sends_no_rollback(owner, home, rolled_back_connections, path):
    assert owner.get(path.format(home_id=home.id)).status_code == 200
    assert rolled_back_connections == []
