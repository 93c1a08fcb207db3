"""Scheduled work for thermostats."""

from tepore.tasks.schedule import Schedule

SCHEDULE: Schedule = {}
