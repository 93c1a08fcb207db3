"""Scheduled work for devices and bridges."""

from datetime import timedelta

from tepore.services.bridges.inventory import prune_removed_bridges
from tepore.services.devices.broker_credentials import export_broker_passwords
from tepore.tasks.overlap import skip_while_running
from tepore.tasks.schedule import Schedule

SCHEDULE: Schedule = {
    skip_while_running(export_broker_passwords): timedelta(seconds=1),
    prune_removed_bridges: timedelta(hours=1),
}
