"""Writes device reports in batches. The result does not depend on the order of their arrival."""

import logging
from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from functools import cache, partial
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.dialects.postgresql import Insert, insert

from tepore.domain.device_health import SensorFault
from tepore.domain.effective_setpoint import get_effective_setpoint
from tepore.domain.history import Reading
from tepore.domain.protocol import PROTOCOL_VERSION
from tepore.domain.temperature import correct_temperature
from tepore.extensions import db
from tepore.models import Device, DeviceTelemetry, Thermostat
from tepore.models.device_telemetry import OutageStage
from tepore.schemas.device_messages import NO_CONFIG_VERSION, DeviceFault, TelemetryMessage
from tepore.services.devices.config_repair import (
    needs_repair,
    repair_thermostats,
    repair_unpaired_devices,
)
from tepore.services.devices.reports import TelemetryReport, filter_readings
from tepore.services.history.recording import record_telemetry_batch
from tepore.services.thermostats.config_sync import get_published_config
from tepore.services.thermostats.loading import load_thermostats
from tepore.services.thermostats.thermostat_state import emit_watched_thermostats
from tepore.services.transaction import commit, run_after_commit

logger = logging.getLogger(__name__)

# A report that seems older than one received this long before it comes from a clock stepped back.
MAX_REORDERING_DELAY = timedelta(seconds=30)


def record_telemetry(reports: Sequence[TelemetryReport]) -> None:
    """Store reports, repair the devices that differ from the server, and emit the new states."""
    reports_by_device = _group_reports_by_device(reports)
    if not reports_by_device:
        return
    _store_latest_reports(reports_by_device)
    thermostats = load_thermostats(Thermostat.device_id.in_(reports_by_device))
    record_telemetry_batch(
        [
            _build_reading(thermostat, report)
            for thermostat in thermostats
            for report in reports_by_device[thermostat.device_id]
        ]
    )

    now = max(report.received_at for report in reports)
    time_requests = {
        device_id: report.message.sent_at
        for device_id, (*_, report) in reports_by_device.items()
        if report.needs_time and report.message.sent_at
    }
    repair_ids = [
        thermostat.id
        for thermostat in thermostats
        if thermostat.device_id in time_requests or needs_repair(thermostat, now)
    ]
    if repair_ids:
        run_after_commit(partial(repair_thermostats, repair_ids, time_requests))
    paired_device_ids = {thermostat.device_id for thermostat in thermostats}
    if unpaired_device_ids := reports_by_device.keys() - paired_device_ids:
        run_after_commit(partial(repair_unpaired_devices, unpaired_device_ids, time_requests))
    # Building a state costs more than storing its report, and most have no phone to show them.
    thermostat_ids = [thermostat.id for thermostat in thermostats]
    run_after_commit(partial(emit_watched_thermostats, thermostat_ids))
    commit()


def store_empty_report(device: Device, now: datetime) -> None:
    """Give a bridge's new room the telemetry row that a thermostat needs, with no readings."""
    message = TelemetryMessage(
        config_version=NO_CONFIG_VERSION,
        measured_raw_c=None,
        heating_active=None,
        firmware_version="",
        protocol_version=PROTOCOL_VERSION,
    )
    _store_latest_reports({device.id: [TelemetryReport(device.serial, message, now)]})


def _group_reports_by_device(
    reports: Sequence[TelemetryReport],
) -> dict[UUID, list[TelemetryReport]]:
    """Group the plausible reports of known serials by device id, oldest first."""
    rows = db.session.execute(
        select(Device.serial, Device.id, Device.config_version, DeviceTelemetry.sample_filter)
        .outerjoin(DeviceTelemetry)
        .where(Device.serial.in_({report.serial for report in reports}))
    )
    devices = {row.serial: row for row in rows}
    reports_by_serial = defaultdict(list)
    for report in sorted(reports, key=lambda report: report.sent_at):
        if report.serial not in devices:
            logger.warning("Dropped telemetry from the unknown serial %.64r", report.serial)
        elif not report.has_plausible_version(devices[report.serial].config_version):
            version = report.message.config_version
            logger.warning(
                "Dropped telemetry from %s with configVersion %d", report.serial, version
            )
        else:
            reports_by_serial[report.serial].append(report)
    return {
        devices[serial].id: list(filter_readings(device_reports, devices[serial].sample_filter))
        for serial, device_reports in reports_by_serial.items()
    }


def _store_latest_reports(reports_by_device: Mapping[UUID, Sequence[TelemetryReport]]) -> None:
    # Sorted, so that two consumers lock the rows that their batches share in the same order.
    rows = [
        _build_telemetry_row(device_id, reports_by_device[device_id][-1])
        for device_id in sorted(reports_by_device)
    ]
    db.session.execute(_build_upsert(), rows)


@cache
def _build_upsert() -> Insert:
    statement = insert(DeviceTelemetry).execution_options(render_nulls=True)
    return statement.on_conflict_do_update(
        index_elements=[DeviceTelemetry.device_id],
        set_={column.name: column for column in statement.excluded if not column.primary_key},
        where=or_(
            statement.excluded.sent_at >= DeviceTelemetry.sent_at,
            statement.excluded.last_seen > DeviceTelemetry.last_seen + MAX_REORDERING_DELAY,
        ),
    )


def _build_telemetry_row(device_id: UUID, report: TelemetryReport) -> dict[str, object]:
    message, turn = report.message, report.dial_turn
    return {
        "device_id": device_id,
        "last_seen": report.received_at,
        "sent_at": report.sent_at,
        "outage_stage": OutageStage.NONE,
        "config_version": message.config_version,
        "firmware_version": message.firmware_version,
        "protocol_version": message.protocol_version,
        "measured_raw_c": message.measured_raw_c,
        "heating_active": message.heating_active,
        "fault": report.fault,
        "min_setpoint_c": message.setpoint_range.min_c,
        "max_setpoint_c": message.setpoint_range.max_c,
        "setpoint_step_c": message.setpoint_range.step_c,
        "dial_setpoint_c": turn.setpoint_c if turn else None,
        "dial_turned_at": turn.at if turn else None,
        "dial_order": turn.order if turn else None,
        "is_valve_turn": turn.is_valve if turn else False,
        "sensor_fault": message.sensor_fault,
        "battery": message.battery,
        "warm_up": message.warm_up,
        "window_pause": message.window_pause,
        "has_window_contact": message.has_window_contact,
        **vars(report.sample_filter),
    }


def _build_reading(thermostat: Thermostat, report: TelemetryReport) -> Reading:
    message = report.message
    # The report that follows a new config can overtake the ack, which stores that config.
    has_published_config = message.config_version == thermostat.device.config_version
    config = get_published_config(thermostat) if has_published_config else thermostat.config
    # The device's time keeps readings in order, and the bounds keep a wrong clock out of history.
    earliest_time = report.received_at - MAX_REORDERING_DELAY
    reported_at = min(max(report.sent_at, earliest_time), report.received_at)
    raw_c = message.measured_raw_c
    setpoint_c = get_effective_setpoint(config, reported_at, message.setpoint_range).setpoint_c
    held_state = message.window_pause or message.warm_up
    is_dated = report.is_clock_correct
    return Reading(
        thermostat_id=thermostat.id,
        time_zone=config.time_zone,
        reported_at=reported_at,
        measured_c=None if raw_c is None else correct_temperature(raw_c, config.offset_c),
        setpoint_c=held_state.setpoint_c if held_state else setpoint_c,
        heating_active=message.heating_active,
        has_sensor_fault=message.sensor_fault == SensorFault.NO_READING,
        is_unreachable=message.fault == DeviceFault.UNREACHABLE,
        battery=message.battery,
        configured_setpoint_c=setpoint_c,
        paused_since=message.window_pause.since if message.window_pause and is_dated else None,
        contact_open_since=message.contact_open_since if is_dated else None,
    )
