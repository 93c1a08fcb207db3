"""Scheduled work for geolocation."""

from tepore.tasks.schedule import Schedule

SCHEDULE: Schedule = {}
