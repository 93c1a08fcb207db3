"""Adds telemetry to the history and advances the alerts, in the caller's transaction."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import groupby
from uuid import UUID

from tepore.domain.alerts import AlertState, advance_alert_state, list_opened_events
from tepore.domain.history import (
    BucketIncrement,
    Reading,
    is_stale,
    list_bucket_increments,
    merge_increments,
    sum_totals,
)
from tepore.domain.local_time import get_local_date
from tepore.models import HistoryBucket, HistoryDay, RecorderState
from tepore.services.history.activity import record_window_pauses
from tepore.services.history.alerts import notify_opened_alerts
from tepore.services.history.storage import lock_recorder_states, merge_rows

Row = dict[str, object]


@dataclass(frozen=True)
class Recording:
    """What a batch adds to one thermostat's history."""

    last_reading: Reading
    buckets: list[BucketIncrement]
    previous_alert_state: AlertState
    alert_state: AlertState


def record_telemetry_batch(readings: Sequence[Reading]) -> None:
    """Record `readings`, given in any order, with a fixed number of SQL statements."""
    if not readings:
        return
    readings_by_thermostat: dict[UUID, list[Reading]] = defaultdict(list)
    for reading in sorted(readings, key=lambda reading: reading.reported_at):
        readings_by_thermostat[reading.thermostat_id].append(reading)
    recordings = [
        recording
        for state in lock_recorder_states(readings_by_thermostat.keys())
        if (recording := _build_recording(state, readings_by_thermostat[state.thermostat_id]))
    ]
    merge_rows(RecorderState, [_build_state_row(recording) for recording in recordings])
    merge_rows(HistoryBucket, list(_build_bucket_rows(recordings)))
    merge_rows(HistoryDay, list(_build_day_rows(recordings)))
    record_window_pauses(
        {
            (reading.thermostat_id, reading.paused_since)
            for recording in recordings
            for reading in readings_by_thermostat[recording.last_reading.thermostat_id]
            if reading.paused_since
        }
    )
    notify_opened_alerts(
        [
            (recording.last_reading.thermostat_id, event)
            for recording in recordings
            for event in list_opened_events(recording.previous_alert_state, recording.alert_state)
        ]
    )


def _build_recording(state: RecorderState, readings: Sequence[Reading]) -> Recording | None:
    """Apply chronological `readings` to `state`. Return None if all of them are stale."""
    previous = state.get_last_reading(readings[0].time_zone)
    current_readings = [reading for reading in readings if not is_stale(previous, reading)]
    if not current_readings:
        return None
    alert_state = state.alert_state
    increments: list[BucketIncrement] = []
    for reading in current_readings:
        increments += list_bucket_increments(previous, reading)
        alert_state = advance_alert_state(alert_state, previous, reading)
        previous = reading
    buckets = [
        merge_increments(list(bucket_increments))
        for _, bucket_increments in groupby(increments, lambda increment: increment.starts_at)
    ]
    return Recording(current_readings[-1], buckets, state.alert_state, alert_state)


def _build_state_row(recording: Recording) -> Row:
    reading = recording.last_reading
    return {
        "thermostat_id": reading.thermostat_id,
        "reported_at": reading.reported_at,
        "measured_c": reading.measured_c,
        "setpoint_c": reading.setpoint_c,
        "heating_active": reading.heating_active,
        **vars(recording.alert_state),
    }


def _build_bucket_rows(recordings: Sequence[Recording]) -> Iterator[Row]:
    for recording in recordings:
        for bucket in recording.buckets:
            yield {
                "thermostat_id": recording.last_reading.thermostat_id,
                "starts_at": bucket.starts_at,
                "setpoint_c": bucket.setpoint_c,
                "follows_gap": bucket.follows_gap,
                **vars(bucket.totals),
            }


def _build_day_rows(recordings: Sequence[Recording]) -> Iterator[Row]:
    # Every UTC offset in use is a multiple of 5 minutes, so no bucket spans two local dates.
    for recording in recordings:
        totals_by_date = defaultdict(list)
        for bucket in recording.buckets:
            local_date = get_local_date(bucket.starts_at, recording.last_reading.time_zone)
            totals_by_date[local_date].append(bucket.totals)
        for local_date, totals in totals_by_date.items():
            yield {
                "thermostat_id": recording.last_reading.thermostat_id,
                "local_date": local_date,
                **vars(sum_totals(totals)),
            }
