"""Entry point of `celery -A tepore.worker worker` and `celery -A tepore.worker beat`."""

from tepore.app import create_app
from tepore.garbage_collection import tune_garbage_collector
from tepore.tasks import create_celery

celery = create_celery(create_app())
tune_garbage_collector()
