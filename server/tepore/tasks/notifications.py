"""Scheduled work for notifications."""

from tepore.tasks.schedule import Schedule

SCHEDULE: Schedule = {}
