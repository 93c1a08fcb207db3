"""Scheduled work for accounts."""

from tepore.tasks.schedule import Schedule

SCHEDULE: Schedule = {}
