"""Scheduled work for thermostats."""

from datetime import timedelta

from tepore.services.devices.offline_detection import emit_offline_thermostats
from tepore.services.thermostats.command_settlement import expire_pending_commands
from tepore.services.thermostats.timed_changes import emit_timed_changes
from tepore.tasks.schedule import Schedule

SCHEDULE: Schedule = {
    expire_pending_commands: timedelta(seconds=1),
    # Each run that starts while others are busy takes a share of a band change.
    emit_timed_changes: timedelta(seconds=0.25),
    emit_offline_thermostats: timedelta(seconds=2),
}
