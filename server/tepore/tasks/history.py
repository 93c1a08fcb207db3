"""Scheduled work for history."""

from datetime import timedelta

from tepore.services.history.pruning import prune_history
from tepore.tasks.schedule import Schedule

SCHEDULE: Schedule = {prune_history: timedelta(hours=1)}
