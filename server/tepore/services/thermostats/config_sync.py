"""Stores configs, and publishes them to devices.

Nothing here commits. A function that takes a thermostat needs it from `lock_thermostats`.
"""

from collections.abc import Callable
from datetime import datetime
from functools import partial, reduce
from uuid import UUID

from sqlalchemy.orm.attributes import flag_modified

from tepore.domain.protocol import convert_for_device, remove_unsupported_values
from tepore.domain.thermostat_config import ConfigChanges, ThermostatConfig, apply_changes
from tepore.domain.thermostat_status import find_next_status_change
from tepore.gateways import mqtt_publisher
from tepore.models import Device, Thermostat
from tepore.schemas.device_messages import ConfigMessage, TimeReply
from tepore.services.thermostats.loading import lock_thermostats
from tepore.services.thermostats.thermostat_state import emit_thermostats_changed
from tepore.services.transaction import run_after_commit


def change_home_configs(home_id: UUID, decide: Callable[[ThermostatConfig], ConfigChanges]) -> None:
    """Store and publish changes that the server makes itself, which have no deadline."""
    thermostats, now = lock_thermostats(Thermostat.home_id == home_id)
    changed_ids = []
    for thermostat in thermostats:
        config = apply_changes(thermostat.config, decide(thermostat.config))
        if config != thermostat.config:
            store_config(thermostat, config, now)
            publish_unconfirmed_version(thermostat, now)
            changed_ids.append(thermostat.id)
    run_after_commit(partial(emit_thermostats_changed, changed_ids))


def store_config(thermostat: Thermostat, config: ThermostatConfig, now: datetime) -> None:
    thermostat.config = config
    # An instant that is already due stays until the scan for timed changes has handled it.
    if thermostat.next_change_at > now:
        thermostat.next_change_at = find_next_status_change(config, now)
    # SQLAlchemy batches the UPDATEs of several rows only if they write the same columns.
    flag_modified(thermostat, "next_change_at")


def get_published_config(thermostat: Thermostat) -> ThermostatConfig:
    """Return the stored config plus the pending commands."""
    pending_changes = (command.changes for command in thermostat.pending_commands)
    return reduce(apply_changes, pending_changes, thermostat.config)


def advance_config_version(device: Device, reported_version: int, now: datetime) -> int:
    """Assign the next version. Following the clock, it repeats none after a restored backup."""
    last_version = max(device.config_version, reported_version)
    device.config_version = max(last_version + 1, int(now.timestamp() * 1000))
    return device.config_version


def publish_current_version(
    thermostat: Thermostat, now: datetime, time_reply: TimeReply | None = None
) -> None:
    apply_by = min((command.deadline for command in thermostat.pending_commands), default=None)
    config = convert_for_device(get_published_config(thermostat), thermostat.protocol_version, now)
    publish_after_commit(thermostat.device, config, apply_by, time_reply)


def publish_new_version(thermostat: Thermostat, now: datetime) -> None:
    advance_config_version(thermostat.device, thermostat.telemetry.config_version, now)
    publish_current_version(thermostat, now)


def adopt_protocol_version(thermostat: Thermostat, now: datetime) -> None:
    """Publish the config again after a firmware change, since the device kept only what it knew."""
    thermostat.protocol_version = thermostat.telemetry.protocol_version
    config = remove_unsupported_values(thermostat.config, thermostat.protocol_version)
    store_config(thermostat, config, now)
    publish_unconfirmed_version(thermostat, now)


def publish_if_conversion_changed(thermostat: Thermostat, since: datetime, now: datetime) -> None:
    """Send a device that holds one interval at a time the one that has become due."""
    config, version = get_published_config(thermostat), thermostat.protocol_version
    if convert_for_device(config, version, since) != convert_for_device(config, version, now):
        publish_unconfirmed_version(thermostat, now)


def publish_unconfirmed_version(thermostat: Thermostat, now: datetime) -> None:
    """Publish a new version, and show the config as unconfirmed until the device reports it."""
    publish_new_version(thermostat, now)
    thermostat.rollback_version = thermostat.device.config_version


def publish_after_commit(
    device: Device,
    config: ThermostatConfig,
    apply_by: datetime | None = None,
    time_reply: TimeReply | None = None,
) -> None:
    message = ConfigMessage(device.config_version, config, apply_by, time_reply)
    run_after_commit(partial(mqtt_publisher.publish_config, device.serial, message))
