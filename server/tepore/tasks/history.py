"""Scheduled work for history."""

from tepore.tasks.schedule import Schedule

SCHEDULE: Schedule = {}
