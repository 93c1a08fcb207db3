import pytest

from tepore.tasks import TASK_MODULES, create_celery

TASK_NAMES = [function.__name__ for module in TASK_MODULES for function in module.SCHEDULE]


def test_every_task_has_a_beat_entry_of_its_own(app):
    assert list(create_celery(app).conf.beat_schedule) == TASK_NAMES


@pytest.mark.parametrize("task_name", TASK_NAMES)
def test_task_runs_through_celery(app, task_name):
    assert create_celery(app).tasks[task_name].apply(throw=True).successful()
