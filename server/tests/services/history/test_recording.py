from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tepore.extensions import db
from tepore.models import ActivityEvent, HistoryBucket, HistoryDay, RecorderState
from tepore.services.history.recording import record_telemetry_batch
from tests.support.clients import run_concurrently
from tests.support.clock import START_TIME
from tests.support.database import record_statements
from tests.support.history import build_reading, get_history


def build_heating_readings(thermostat_id, minutes):
    return [
        build_reading(minute, START_TIME, thermostat_id=thermostat_id, heating_active=True)
        for minute in minutes
    ]


def record_batches(thermostat_id, batches):
    for minutes in batches:
        record_telemetry_batch(build_heating_readings(thermostat_id, minutes))
        db.session.commit()


@pytest.mark.parametrize(
    "batches",
    [
        pytest.param([[0, 2, 4, 6]], id="in order"),
        pytest.param([[6, 0, 4, 2]], id="reordered within a batch"),
        pytest.param([[0], [4], [2], [6]], id="reordered across batches"),
        pytest.param([[0, 2, 2], [2, 4, 6], [0, 2, 4, 6]], id="repeated"),
    ],
)
def test_each_interval_counts_once(thermostat, batches):
    record_batches(thermostat.id, batches)

    history = get_history(thermostat)
    assert history["totals"]["heatingSeconds"] == 360
    assert history["segments"][0]["heatingSeconds"] == [300, 60]


def test_two_consumers_count_each_interval_once(thermostat):
    consume = partial(record_batches, thermostat.id, [[minute] for minute in range(31)])

    run_concurrently(consume, consume)

    assert get_history(thermostat)["totals"]["heatingSeconds"] == 1800


def test_statement_count_does_not_grow_with_the_batch(pair_thermostat):
    thermostat_ids = [pair_thermostat().id for _ in range(5)]
    readings = [
        reading
        for thermostat_id in thermostat_ids
        for reading in build_heating_readings(thermostat_id, range(20))
    ]

    with record_statements() as small_batch_statements:
        record_telemetry_batch(readings[:1])
    with record_statements() as large_batch_statements:
        record_telemetry_batch(readings)

    assert len(large_batch_statements) == len(small_batch_statements)


def test_reading_of_an_unpaired_thermostat_does_not_disturb_its_batch(thermostat):
    record_telemetry_batch(
        build_heating_readings(uuid4(), [0, 1]) + build_heating_readings(thermostat.id, [0, 1])
    )

    assert get_history(thermostat)["totals"]["heatingSeconds"] == 60


@pytest.mark.parametrize("model", [HistoryBucket, HistoryDay, RecorderState, ActivityEvent])
def test_unpairing_deletes_the_history(thermostat, owner, model):
    thermostat.device.clock.advance_time(minutes=1)
    thermostat.device.turn_dial(21)
    count_query = select(func.count()).select_from(model)
    assert db.session.scalar(count_query) == 1

    owner.delete(thermostat.url)

    assert db.session.scalar(count_query) == 0
