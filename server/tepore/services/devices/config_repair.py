"""Brings a device and the server back into agreement after a report that shows a difference."""

from collections.abc import Collection, Mapping
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import undefer

from tepore.clock import get_current_time
from tepore.extensions import db
from tepore.models import Device, DeviceTelemetry, Thermostat
from tepore.schemas.device_messages import TimeReply
from tepore.services.thermostats.command_settlement import fail_overdue_commands
from tepore.services.thermostats.config_sync import (
    adopt_protocol_version,
    advance_config_version,
    publish_after_commit,
    publish_current_version,
    publish_new_version,
    publish_unconfirmed_version,
    store_config,
)
from tepore.services.thermostats.loading import lock_thermostats
from tepore.services.thermostats.manual_changes import find_unstored_dial_turn, store_dial_turns
from tepore.services.transaction import commit

# By device id, the sent_at of each report that is answered with the server's time.
TimeRequests = Mapping[UUID, datetime]


def needs_repair(thermostat: Thermostat, now: datetime) -> bool:
    return (
        thermostat.telemetry.config_version != thermostat.device.config_version
        or thermostat.telemetry.protocol_version != thermostat.protocol_version
        or thermostat.has_overdue_command(now)
        or find_unstored_dial_turn(thermostat) is not None
        or _has_first_window_contact(thermostat)
    )


def repair_thermostats(thermostat_ids: Collection[UUID], time_requests: TimeRequests) -> None:
    thermostats, now = lock_thermostats(Thermostat.id.in_(thermostat_ids))
    rolled_back_ids = fail_overdue_commands(thermostats, now)
    republished_ids = {*rolled_back_ids, *store_dial_turns(thermostats, now)}
    for thermostat in thermostats:
        reported_version = thermostat.telemetry.config_version
        current_version = thermostat.device.config_version
        if thermostat.telemetry.protocol_version != thermostat.protocol_version:
            adopt_protocol_version(thermostat, now)
        elif reported_version > current_version:
            # The database was restored from a backup that is older than the device's config.
            publish_unconfirmed_version(thermostat, now)
        elif _has_first_window_contact(thermostat):
            _enable_window_pause(thermostat, now)
        is_behind = reported_version < current_version and thermostat.id not in republished_ids
        time_reply = _build_time_reply(time_requests, thermostat.device_id, now)
        if is_behind or time_reply:
            publish_current_version(thermostat, now, time_reply)
    commit()


def repair_unpaired_devices(device_ids: Collection[UUID], time_requests: TimeRequests) -> None:
    query = (
        select(Device, DeviceTelemetry.config_version)
        .join(DeviceTelemetry)
        .where(
            Device.id.in_(device_ids),
            (Device.config_version != DeviceTelemetry.config_version)
            | Device.id.in_(time_requests),
            ~exists().where(Thermostat.device_id == Device.id),
        )
        .order_by(Device.id)
        .with_for_update(of=Device, key_share=True)
        .execution_options(populate_existing=True)
    )
    if not db.session.execute(query).all():
        return
    now = get_current_time()
    # Only a second run sees a claim that committed while the first one waited for its locks.
    rows = db.session.execute(query.options(undefer(Device.unpaired_config))).all()
    for device, reported_version in rows:
        if reported_version > device.config_version:
            advance_config_version(device, reported_version, now)
        time_reply = _build_time_reply(time_requests, device.id, now)
        publish_after_commit(device, device.unpaired_config, time_reply=time_reply)
    commit()


def _build_time_reply(requests: TimeRequests, device_id: UUID, now: datetime) -> TimeReply | None:
    return TimeReply(requests[device_id], now) if device_id in requests else None


def _has_first_window_contact(thermostat: Thermostat) -> bool:
    return thermostat.telemetry.has_window_contact and not thermostat.has_had_window_contact


def _enable_window_pause(thermostat: Thermostat, now: datetime) -> None:
    thermostat.has_had_window_contact = True
    store_config(thermostat, replace(thermostat.config, window_pause_enabled=True), now)
    publish_new_version(thermostat, now)
