"""Settles pending commands: as acked when the device confirms them, as failed at the deadline."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import select

from tepore.clock import get_current_time
from tepore.domain.change_events import list_change_events
from tepore.domain.command_enums import CommandStatus
from tepore.domain.thermostat_config import apply_changes
from tepore.models import CommandLog, Device, Thermostat
from tepore.models.command_log import COMMAND_TIMEOUT
from tepore.services.thermostats.config_sync import publish_unconfirmed_version
from tepore.services.thermostats.loading import (
    build_lock_query,
    lock_and_reload,
    lock_thermostats,
    match_any,
)
from tepore.services.thermostats.manual_changes import store_dial_turns, store_manual_change
from tepore.services.thermostats.member_notifications import MemberNotification, notify_members
from tepore.services.thermostats.thermostat_state import SettledCommand, emit_thermostats_changed
from tepore.services.transaction import commit, run_after_commit

EXPIRY_BATCH_SIZE = 100

ACK_LOCK_QUERY = build_lock_query(
    Thermostat.device_id.in_(select(Device.id).where(match_any(Device.serial, "serials"))),
    Thermostat.pending_commands.any(),
)


def acknowledge_configs(versions_by_serial: Mapping[str, int]) -> None:
    """Store and acknowledge each device's pending commands up to the version that it applied."""
    thermostats, now = lock_and_reload(ACK_LOCK_QUERY, serials=list(versions_by_serial))
    fail_overdue_commands(thermostats, now)
    settled_by_thermostat = {}
    notifications: dict[MemberNotification, CommandLog] = {}
    for thermostat in thermostats:
        commands = _list_applied_commands(thermostat, versions_by_serial[thermostat.device.serial])
        if commands:
            notifications |= _store_commands(thermostat, commands, now)
            settled = _settle_commands(thermostat, commands, CommandStatus.ACKED)
            settled_by_thermostat[thermostat.id] = settled
    notify_members(notifications)
    changed_ids = {*settled_by_thermostat, *store_dial_turns(thermostats, now)}
    run_after_commit(partial(emit_thermostats_changed, changed_ids, settled_by_thermostat))
    commit()


def expire_pending_commands() -> None:
    """Roll back every thermostat that has a command at or past its deadline."""
    is_overdue = CommandLog.sent_at <= get_current_time() - COMMAND_TIMEOUT
    while True:
        thermostats, now = lock_thermostats(
            Thermostat.pending_commands.any(is_overdue), limit=EXPIRY_BATCH_SIZE, skip_locked=True
        )
        fail_overdue_commands(thermostats, now)
        commit()
        if len(thermostats) < EXPIRY_BATCH_SIZE:
            return


def fail_overdue_commands(thermostats: Sequence[Thermostat], now: datetime) -> list[UUID]:
    """Roll back the locked thermostats that have an overdue command, and return their ids.

    All their pending commands fail, since each was decided on top of the earlier ones.
    """
    overdue_thermostats = [
        thermostat for thermostat in thermostats if thermostat.has_overdue_command(now)
    ]
    if not overdue_thermostats:
        return []
    settled_by_thermostat = {}
    for thermostat in overdue_thermostats:
        settled = _settle_commands(thermostat, thermostat.pending_commands, CommandStatus.FAILED)
        settled_by_thermostat[thermostat.id] = settled
        publish_unconfirmed_version(thermostat, now)
    changed_ids = {*settled_by_thermostat, *store_dial_turns(overdue_thermostats, now)}
    run_after_commit(partial(emit_thermostats_changed, changed_ids, settled_by_thermostat))
    return list(settled_by_thermostat)


def _list_applied_commands(thermostat: Thermostat, acked_version: int) -> list[CommandLog]:
    # A version that this database never issued contains none of its commands.
    if acked_version > thermostat.device.config_version:
        return []
    pending_commands = thermostat.pending_commands
    return [command for command in pending_commands if command.config_version <= acked_version]


def _store_commands(
    thermostat: Thermostat, commands: Sequence[CommandLog], now: datetime
) -> dict[MemberNotification, CommandLog]:
    notifications: dict[MemberNotification, CommandLog] = {}
    config = thermostat.config
    for command in commands:
        before, config = config, apply_changes(config, command.changes)
        for event in list_change_events(before, config, now):
            key = MemberNotification(thermostat.home_id, event, command.user_id, command.id)
            notifications[key] = command
    store_manual_change(thermostat, config, now)
    return notifications


def _settle_commands(
    thermostat: Thermostat, commands: Sequence[CommandLog], status: CommandStatus
) -> list[SettledCommand]:
    for command in commands:
        command.status = status
    settled = [SettledCommand(command.id, status) for command in commands]
    thermostat.pending_commands = [
        command for command in thermostat.pending_commands if command not in commands
    ]
    return settled
