"""Alert episodes. Each ends well past the threshold that opened it, so noise opens only one."""

import math
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from enum import StrEnum

from tepore.domain.device_health import SENSOR_TIMEOUT
from tepore.domain.history import Reading, is_continuous
from tepore.domain.notification_event import NotificationEvent

FROST_RISK_BELOW_C = 5.0
FROST_RISK_CLEARED_C = 6.0

NOT_WARMING_DURATION = timedelta(hours=2)
NOT_WARMING_SHORTFALL_C = 1.0
NOT_WARMING_CLEARED_SHORTFALL_C = 0.5
NOT_WARMING_CLEARED_RISE_C = 1.0
# A smaller rise is within the noise of a room sensor.
MIN_WARMING_RISE_C = 0.3

BACK_ONLINE_DURATION = timedelta(minutes=15)

SENSOR_FAULT_CLEARED_DURATION = timedelta(hours=1)
LOW_BATTERY_CLEARED_PERCENT = 30
# A weak battery's level and flag come and go with the motor's load.
LOW_BATTERY_CLEARED_DURATION = timedelta(days=1)
WINDOW_LEFT_OPEN_DURATION = timedelta(minutes=30)


class AlertKind(StrEnum):
    """Closed for a 1.0.0 app. A state shows the other episodes through fields of their own."""

    FROST_RISK = "frostRisk"
    NOT_WARMING = "notWarming"
    BACK_ONLINE = "backOnline"


@dataclass(frozen=True)
class Alert:
    kind: AlertKind
    since: datetime


@dataclass(frozen=True)
class AlertState:
    """The open episodes of one thermostat.

    baseline_c is the temperature from which warming is measured. The heating has run since
    baseline_at without raising it.
    """

    frost_risk_since: datetime | None = None
    not_warming_since: datetime | None = None
    offline_since: datetime | None = None
    back_online_since: datetime | None = None
    baseline_at: datetime | None = None
    baseline_c: float | None = None
    no_reading_since: datetime | None = None
    sensor_fault_since: datetime | None = None
    last_no_reading_at: datetime | None = None
    low_battery_since: datetime | None = None
    last_low_battery_at: datetime | None = None
    window_left_open_since: datetime | None = None


def list_alerts(state: AlertState) -> list[Alert]:
    """Return the open alerts, most urgent first."""
    episodes = (
        (AlertKind.FROST_RISK, state.frost_risk_since),
        (AlertKind.NOT_WARMING, state.not_warming_since),
        (AlertKind.BACK_ONLINE, state.back_online_since),
    )
    return [Alert(kind, since) for kind, since in episodes if since is not None]


def list_opened_events(previous: AlertState, state: AlertState) -> list[NotificationEvent]:
    """Return the events of the episodes that have opened since previous."""
    previous_starts = _get_episode_starts(previous)
    return [
        event
        for event, since in _get_episode_starts(state).items()
        if since not in (None, previous_starts[event])
    ]


def _get_episode_starts(state: AlertState) -> dict[NotificationEvent, datetime | None]:
    return {
        NotificationEvent.FROST_RISK: state.frost_risk_since,
        NotificationEvent.NOT_WARMING: state.not_warming_since,
        NotificationEvent.BACK_ONLINE: state.back_online_since,
        NotificationEvent.SENSOR_FAULT: state.sensor_fault_since,
        NotificationEvent.LOW_BATTERY: state.low_battery_since,
        NotificationEvent.WINDOW_OPEN: state.window_left_open_since,
    }


def advance_alert_state(
    state: AlertState, previous: Reading | None, reading: Reading
) -> AlertState:
    state = _advance_back_online(state, reading.reported_at)
    state = _advance_sensor_fault(state, previous, reading)
    state = _advance_low_battery(state, reading)
    state = _advance_window_left_open(state, reading)
    if state.not_warming_since is None and not _continues_heating_run(previous, reading):
        state = replace(state, baseline_at=None, baseline_c=None)
    if reading.measured_c is None:
        return state
    state = _advance_frost_risk(state, reading, reading.measured_c)
    if state.not_warming_since is None:
        return _detect_not_warming(state, reading, reading.measured_c)
    return _detect_warming(state, reading, reading.measured_c)


def _advance_back_online(state: AlertState, reported_at: datetime) -> AlertState:
    if state.offline_since is not None:
        return replace(state, offline_since=None, back_online_since=reported_at)
    if state.back_online_since and reported_at - state.back_online_since >= BACK_ONLINE_DURATION:
        return replace(state, back_online_since=None)
    return state


def _advance_sensor_fault(
    state: AlertState, previous: Reading | None, reading: Reading
) -> AlertState:
    now = reading.reported_at
    if reading.measured_c is not None:
        is_cleared = now - (state.last_no_reading_at or now) >= SENSOR_FAULT_CLEARED_DURATION
        fault_since = None if is_cleared else state.sensor_fault_since
        return replace(state, no_reading_since=None, sensor_fault_since=fault_since)
    # Some valves have no temperature to report, which is no fault.
    is_lost = reading.is_unreachable or (previous is not None and previous.measured_c is not None)
    no_reading_since = state.no_reading_since or (now if is_lost else None)
    has_fault = reading.has_sensor_fault or now - (no_reading_since or now) >= SENSOR_TIMEOUT
    return replace(
        state,
        no_reading_since=no_reading_since,
        sensor_fault_since=state.sensor_fault_since or (now if has_fault else None),
        last_no_reading_at=now,
    )


def _advance_low_battery(state: AlertState, reading: Reading) -> AlertState:
    battery, now = reading.battery, reading.reported_at
    if battery is None:
        return state
    if battery.is_low:
        since = state.low_battery_since or now
        return replace(state, low_battery_since=since, last_low_battery_at=now)
    is_charged = (
        battery.level_percent is None or battery.level_percent >= LOW_BATTERY_CLEARED_PERCENT
    )
    has_lasted = now - (state.last_low_battery_at or now) >= LOW_BATTERY_CLEARED_DURATION
    return replace(state, low_battery_since=None) if is_charged and has_lasted else state


def _advance_window_left_open(state: AlertState, reading: Reading) -> AlertState:
    if reading.contact_open_since is None:
        return replace(state, window_left_open_since=None)
    if state.window_left_open_since or reading.measured_c is None:
        return state
    is_left_open = reading.reported_at - reading.contact_open_since >= WINDOW_LEFT_OPEN_DURATION
    needs_heat = (reading.configured_setpoint_c or -math.inf) > reading.measured_c
    since = reading.reported_at if is_left_open and needs_heat else None
    return replace(state, window_left_open_since=since)


def _advance_frost_risk(state: AlertState, reading: Reading, measured_c: float) -> AlertState:
    if state.frost_risk_since is None and measured_c < FROST_RISK_BELOW_C:
        return replace(state, frost_risk_since=reading.reported_at)
    if state.frost_risk_since is not None and measured_c >= FROST_RISK_CLEARED_C:
        return replace(state, frost_risk_since=None)
    return state


def _is_heating(reading: Reading) -> bool:
    """A device that reports no heating state is taken to heat while its room is well short."""
    if reading.heating_active is None and reading.measured_c is not None:
        return _get_shortfall_c(reading, reading.measured_c) > NOT_WARMING_SHORTFALL_C
    return bool(reading.heating_active)


def _continues_heating_run(previous: Reading | None, reading: Reading) -> bool:
    if previous is None or not is_continuous(previous, reading):
        return False
    if not _is_heating(reading) or reading.paused_since:
        return False
    # A valve heats for hours to hold its setpoint. That time does not count towards a new one.
    was_holding = (
        previous.measured_c is not None
        and _get_shortfall_c(previous, previous.measured_c) <= NOT_WARMING_SHORTFALL_C
    )
    return reading.setpoint_c == previous.setpoint_c or not was_holding


def _detect_not_warming(state: AlertState, reading: Reading, measured_c: float) -> AlertState:
    if not _is_heating(reading):
        return state
    if state.baseline_at is None or _get_rise_c(state, measured_c) >= MIN_WARMING_RISE_C:
        return replace(state, baseline_at=reading.reported_at, baseline_c=measured_c)
    has_run_long = reading.reported_at - state.baseline_at >= NOT_WARMING_DURATION
    if has_run_long and _get_shortfall_c(reading, measured_c) > NOT_WARMING_SHORTFALL_C:
        return replace(state, not_warming_since=reading.reported_at, baseline_c=measured_c)
    return state


def _detect_warming(state: AlertState, reading: Reading, measured_c: float) -> AlertState:
    """Close the episode near the setpoint, or once the room has risen from its lowest reading."""
    rise_c = _get_rise_c(state, measured_c)
    is_near_setpoint = _get_shortfall_c(reading, measured_c) <= NOT_WARMING_CLEARED_SHORTFALL_C
    if is_near_setpoint or rise_c >= NOT_WARMING_CLEARED_RISE_C:
        return replace(state, not_warming_since=None, baseline_at=None, baseline_c=None)
    return replace(state, baseline_c=measured_c) if rise_c < 0 else state


def _get_rise_c(state: AlertState, measured_c: float) -> float:
    return 0 if state.baseline_c is None else round(measured_c - state.baseline_c, 1)


def _get_shortfall_c(reading: Reading, measured_c: float) -> float:
    return 0 if reading.setpoint_c is None else round(reading.setpoint_c - measured_c, 1)
