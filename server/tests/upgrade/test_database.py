from datetime import UTC, datetime

import flask_migrate
import pytest
from sqlalchemy import func, select, table

from tepore.domain.effective_setpoint import get_effective_setpoint
from tepore.extensions import db
from tepore.models import CommandLog, Thermostat, User, UserSession
from tepore.services.thermostats.command_settlement import acknowledge_configs
from tests.support.clients import SignedInClient
from tests.support.devices import run_service
from tests.upgrade.release import (
    DATABASE_REVISION,
    EXPECTED,
    INSTANTS,
    RELEASE_DIRECTORY,
    WRITTEN_AT,
    get_expected_values,
)

DUMP = (RELEASE_DIRECTORY / "database.sql").read_text()
DAY_QUERY = "startDate=2027-01-11&endDate=2027-01-11"


@pytest.fixture(autouse=True)
def upgraded_database(app, clock, published_configs):
    clock.move_to(WRITTEN_AT)
    flask_migrate.downgrade(revision=DATABASE_REVISION)
    with db.engine.begin() as connection:
        connection.exec_driver_sql(DUMP)
    flask_migrate.upgrade()


@pytest.fixture
def client(app):
    """The owner's phone, with the session that it had before the upgrade."""
    query = select(UserSession).join(UserSession.user).where(User.email == "owner@example.com")
    return SignedInClient(app, db.session.scalars(query).one())


def load_thermostats():
    return {thermostat.name: thermostat for thermostat in db.session.scalars(select(Thermostat))}


def select_keys(actual, expected):
    """Drop the keys that have been added since the release."""
    if isinstance(actual, dict) and isinstance(expected, dict):
        return {key: select_keys(actual[key], value) for key, value in expected.items()}
    return actual


def test_no_row_is_lost():
    names = [line.split()[2] for line in DUMP.splitlines() if line.startswith("INSERT")]
    counts = {
        name: db.session.scalar(select(func.count()).select_from(table(name.split(".")[1])))
        for name in set(names)
    }

    assert counts == {name: names.count(name) for name in names}


def test_each_thermostat_shows_the_same_state(client):
    expected = get_expected_values("state")

    states = {state["name"]: state for state in client.get("/homes").json["thermostats"]}

    assert select_keys(states, expected) == expected


def test_each_thermostat_keeps_its_next_24_hours():
    setpoints = {
        name: [get_effective_setpoint(row.config, instant).setpoint_c for instant in INSTANTS]
        for name, row in load_thermostats().items()
    }

    assert setpoints == get_expected_values("setpoints")


def test_pending_home_late_can_be_acknowledged():
    device = load_thermostats()["Pending"].device

    run_service(acknowledge_configs, {device.serial: device.config_version})

    evening = datetime(2027, 1, 11, 18, tzinfo=UTC)
    assert get_effective_setpoint(load_thermostats()["Pending"].config, evening).setpoint_c == 14


def test_every_logged_command_opens(client):
    urls = [
        f"/thermostats/{command.thermostat_id}/commands/{command.id}"
        for command in db.session.scalars(select(CommandLog))
    ]

    assert {client.get(url).status_code for url in urls} == {200}


def test_history_keeps_its_totals(client):
    url = f"/thermostats/{load_thermostats()['Auto'].id}/history?{DAY_QUERY}&resolution=day"

    assert client.get(url).json["totals"] == pytest.approx(EXPECTED["historyTotals"], abs=0.05)


def test_activity_keeps_its_entries(client):
    counts = {
        name: len(client.get(f"/thermostats/{row.id}/activity?{DAY_QUERY}").json["entries"])
        for name, row in load_thermostats().items()
    }

    assert counts == get_expected_values("activityCount")
