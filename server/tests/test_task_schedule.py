from unittest.mock import Mock

import pytest

from tepore.tasks import create_celery
from tepore.tasks.overlap import skip_while_running

TASK_NAMES = [
    "emit_offline_thermostats",
    "emit_timed_changes",
    "evaluate_geo_away",
    "expire_pending_commands",
    "expire_presences",
    "export_broker_passwords",
    "prune_expired_account_rows",
    "prune_history",
    "prune_removed_bridges",
    "repair_geo_away",
    "send_due_alert_mail",
    "send_due_invite_mail",
    "send_notifications",
]


def test_every_task_has_a_beat_entry_of_its_own(app):
    entries = create_celery(app).conf.beat_schedule.values()

    assert sorted(entry["task"] for entry in entries) == TASK_NAMES


@pytest.mark.parametrize("task_name", TASK_NAMES)
def test_task_runs_through_celery(app, task_name):
    assert create_celery(app).tasks[task_name].apply(throw=True).successful()


@pytest.fixture
def task_function(app):
    return Mock(__name__="send_mail")


def test_run_is_skipped_while_another_is_in_progress(task_function):
    task = skip_while_running(task_function)
    task_function.side_effect = task

    task()

    assert task_function.call_count == 1


def test_failed_run_does_not_block_the_next(task_function):
    task = skip_while_running(task_function)
    task_function.side_effect = [TimeoutError, None]
    with pytest.raises(TimeoutError):
        task()

    task()

    assert task_function.call_count == 2
