import pytest
from sqlalchemy import select

from tepore.extensions import db
from tepore.models import ActivityEvent, CommandLog, HistoryBucket, HistoryDay
from tepore.services.history import pruning
from tepore.services.history.pruning import prune_history

MODELS = (HistoryBucket, HistoryDay, ActivityEvent, CommandLog)


def list_models_with_rows():
    return [model for model in MODELS if db.session.scalars(select(model)).first()]


@pytest.mark.parametrize(
    ("age_days", "expected"),
    [
        (90, [HistoryBucket, HistoryDay, ActivityEvent, CommandLog]),
        (92, [HistoryDay, ActivityEvent, CommandLog]),
        (731, [HistoryDay, ActivityEvent, CommandLog]),
        (733, []),
    ],
)
def test_rows_are_kept_for_their_retention(thermostat, clock, age_days, expected):
    thermostat.apply_command("setpoint", setpointC=21)
    clock.advance_time(minutes=1)
    thermostat.device.turn_dial(22)
    clock.advance_time(days=age_days)

    prune_history()

    assert list_models_with_rows() == expected


def test_pruning_covers_more_thermostats_than_one_transaction(pair_thermostat, clock, monkeypatch):
    monkeypatch.setattr(pruning, "THERMOSTATS_PER_TRANSACTION", 2)
    for _ in range(3):
        pair_thermostat()
    clock.advance_time(days=92)

    prune_history()

    assert list_models_with_rows() == [HistoryDay]
