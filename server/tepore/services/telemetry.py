"""Writes device reports in batches. The result does not depend on the order of their arrival."""

import logging
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tepore.extensions import db
from tepore.models import Device, DeviceTelemetry, Thermostat
from tepore.models.device_telemetry import OutageStage
from tepore.schemas.device_messages import TelemetryMessage
from tepore.services.config_repair import needs_repair, repair_thermostats, repair_unpaired_devices
from tepore.services.thermostat_state import emit_thermostats_changed, select_thermostats
from tepore.services.transaction import commit, run_after_commit

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class TelemetryReport:
    serial: str
    message: TelemetryMessage
    received_at: datetime


def record_telemetry(reports: Sequence[TelemetryReport]) -> None:
    """Store reports, repair the devices that differ from the server, and emit the new states."""
    reports_by_device = _group_reports_by_device(reports)
    if not reports_by_device:
        return
    _store_latest_reports(reports_by_device)
    thermostats = db.session.scalars(
        select_thermostats(Thermostat.device_id.in_(reports_by_device))
    ).all()

    if repair_ids := [thermostat.id for thermostat in thermostats if needs_repair(thermostat)]:
        run_after_commit(partial(repair_thermostats, repair_ids))
    paired_device_ids = {thermostat.device_id for thermostat in thermostats}
    if unpaired_device_ids := reports_by_device.keys() - paired_device_ids:
        run_after_commit(partial(repair_unpaired_devices, unpaired_device_ids))
    # Also when no value changed: within a minute, this replaces any event that Redis dropped.
    thermostat_ids = [thermostat.id for thermostat in thermostats]
    run_after_commit(partial(emit_thermostats_changed, thermostat_ids))
    commit()


def _group_reports_by_device(
    reports: Sequence[TelemetryReport],
) -> dict[UUID, list[TelemetryReport]]:
    """Group reports by device id, oldest first, without those of unknown serials."""
    serials = {report.serial for report in reports}
    rows = db.session.execute(select(Device.serial, Device.id).where(Device.serial.in_(serials)))
    device_ids = {row.serial: row.id for row in rows}
    reports_by_device: dict[UUID, list[TelemetryReport]] = {}
    for report in sorted(reports, key=lambda report: report.received_at):
        if report.serial in device_ids:
            reports_by_device.setdefault(device_ids[report.serial], []).append(report)
        else:
            logger.warning("Dropped telemetry from the unknown serial %.64r", report.serial)
    return reports_by_device


def _store_latest_reports(reports_by_device: Mapping[UUID, Sequence[TelemetryReport]]) -> None:
    # Sorted, so that two consumers lock the rows that their batches share in the same order.
    rows = [
        _build_telemetry_row(device_id, reports_by_device[device_id][-1])
        for device_id in sorted(reports_by_device)
    ]
    statement = insert(DeviceTelemetry).execution_options(render_nulls=True)
    upsert = statement.on_conflict_do_update(
        index_elements=[DeviceTelemetry.device_id],
        set_={column.name: column for column in statement.excluded if not column.primary_key},
        where=statement.excluded.last_seen >= DeviceTelemetry.last_seen,
    )
    db.session.execute(upsert, rows)


def _build_telemetry_row(device_id: UUID, report: TelemetryReport) -> dict[str, object]:
    message = report.message
    return {
        "device_id": device_id,
        "last_seen": report.received_at,
        "outage_stage": OutageStage.NONE,
        "config_version": message.config_version,
        "firmware_version": message.firmware_version,
        "measured_raw_c": message.measured_raw_c,
        "heating_active": message.heating_active,
        "fault": message.fault,
        "min_setpoint_c": message.setpoint_range.min_c,
        "max_setpoint_c": message.setpoint_range.max_c,
        "setpoint_step_c": message.setpoint_range.step_c,
        "dial_setpoint_c": message.dial_turn.setpoint_c if message.dial_turn else None,
        "dial_turned_at": message.dial_turn.at if message.dial_turn else None,
    }
