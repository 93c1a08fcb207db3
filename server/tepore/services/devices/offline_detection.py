"""Announces the thermostats that have stopped reporting. `online` itself is derived on read."""

from collections.abc import Callable, Sequence
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import select

from tepore.clock import get_current_time
from tepore.extensions import db
from tepore.models import DeviceTelemetry, Thermostat
from tepore.models.device_telemetry import OFFLINE_TIMEOUT, OutageStage
from tepore.services.history.alerts import open_offline_alerts
from tepore.services.thermostats.thermostat_state import emit_thermostats_changed
from tepore.services.transaction import commit, run_after_commit

OUTAGE_BATCH_SIZE = 200


def emit_offline_thermostats() -> None:
    def emit_states(thermostat_ids: Sequence[UUID], _now: datetime) -> None:
        run_after_commit(partial(emit_thermostats_changed, thermostat_ids))

    _advance_outages(OutageStage.NONE, OutageStage.STATE_EMITTED, emit_states)


def notify_offline_thermostats() -> None:
    """Notify members once per outage. Only a consumer knows that it would have heard a report."""
    _advance_outages(OutageStage.STATE_EMITTED, OutageStage.NOTIFIED, open_offline_alerts)


def _advance_outages(
    stage: OutageStage,
    next_stage: OutageStage,
    announce_outages: Callable[[Sequence[UUID], datetime], object],
) -> None:
    while True:
        now = get_current_time()
        rows = db.session.execute(
            select(DeviceTelemetry, Thermostat.id)
            .outerjoin(Thermostat, Thermostat.device_id == DeviceTelemetry.device_id)
            .where(
                DeviceTelemetry.outage_stage == stage,
                DeviceTelemetry.last_seen < now - OFFLINE_TIMEOUT,
            )
            .limit(OUTAGE_BATCH_SIZE)
            .with_for_update(of=DeviceTelemetry, skip_locked=True)
        ).all()
        if not rows:
            return
        for telemetry, _ in rows:
            telemetry.outage_stage = next_stage
        announce_outages([thermostat_id for _, thermostat_id in rows if thermostat_id], now)
        commit()
