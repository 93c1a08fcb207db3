"""A thermostat as its members see it, and the live event that carries it."""

from collections.abc import Collection, Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Executable, bindparam, exists, func, select

from tepore.clock import TRANSACTION_TIME
from tepore.domain.alerts import Alert, AlertState, list_alerts
from tepore.domain.command_enums import CommandStatus
from tepore.domain.device_health import Battery, SensorFault
from tepore.domain.protocol import PROTOCOL_VERSION
from tepore.domain.room_states import WarmUp, WindowPause, is_pause_in_force, is_warm_up_in_force
from tepore.domain.setpoint_range import SetpointRange
from tepore.domain.temperature import correct_temperature
from tepore.domain.thermostat_config import ThermostatConfig
from tepore.errors import ErrorCode, RequestError
from tepore.extensions import db
from tepore.models import CommandLog, Membership, RecorderState, Thermostat, UserSession
from tepore.models.command_log import IS_PENDING, is_past_deadline
from tepore.schemas.device_messages import DeviceFault
from tepore.schemas.live_events import EventName
from tepore.services.homes.home_state import USER_HOME_IDS
from tepore.services.live_events import LiveEvent, emit_to_sessions, select_recipient_ids
from tepore.services.thermostats.loading import HAS_GIVEN_ID, THERMOSTATS_QUERY
from tepore.services.thermostats.room_decisions import describe_room
from tepore.services.thermostats.room_status import RoomStatus, get_room_status
from tepore.services.transaction import use_autocommit

HAS_CONNECTED_PHONE = exists().where(
    Membership.home_id == Thermostat.home_id,
    UserSession.user_id == Membership.user_id,
    UserSession.live_socket_id.is_not(None),
)

OLDEST_PENDING_COMMAND_TIME = (
    select(func.min(CommandLog.sent_at))
    .where(CommandLog.thermostat_id == Thermostat.id, IS_PENDING)
    .scalar_subquery()
)
STATES_QUERY = THERMOSTATS_QUERY.outerjoin(
    RecorderState, RecorderState.thermostat_id == Thermostat.id
).add_columns(RecorderState.alert_state, OLDEST_PENDING_COMMAND_TIME)
STATE_QUERY = STATES_QUERY.where(Thermostat.id == bindparam("thermostat_id"))
USER_STATES_QUERY = STATES_QUERY.where(Thermostat.home_id.in_(USER_HOME_IDS))
EVENTS_QUERY = STATES_QUERY.add_columns(
    TRANSACTION_TIME, select_recipient_ids(Thermostat.home_id)
).where(HAS_GIVEN_ID)
WATCHED_EVENTS_QUERY = EVENTS_QUERY.where(HAS_CONNECTED_PHONE)

# Rows become objects in groups, so that a large account does not block its API worker.
ROW_GROUP_SIZE = 10


@dataclass(frozen=True, kw_only=True)
class ThermostatState:
    id: UUID
    as_of: datetime
    home_id: UUID
    serial: str
    name: str
    created_at: datetime
    online: bool
    last_seen: datetime
    firmware_version: str
    protocol_version: int
    needs_update: bool
    measured_raw_c: float | None
    measured_c: float | None
    heating_active: bool | None
    setpoint_range: SetpointRange
    config_confirmed: bool
    fault: DeviceFault | None
    sensor_fault: SensorFault | None
    battery: Battery | None
    warm_up: WarmUp | None
    window_pause: WindowPause | None
    alerts: Sequence[Alert]
    config: ThermostatConfig
    status: RoomStatus


@dataclass(frozen=True)
class SettledCommand:
    id: UUID
    status: CommandStatus


class ThermostatNotFoundError(RequestError):
    def __init__(self, thermostat_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"Thermostat {thermostat_id} not found.")


def iterate_thermostat_states(user_id: UUID, now: datetime) -> Iterator[ThermostatState]:
    """Read the thermostats of a user's homes, oldest first, and build each state on demand."""
    rows = db.session.execute(USER_STATES_QUERY, {"user_id": user_id}).yield_per(ROW_GROUP_SIZE)
    return (
        _build_state(thermostat, alerts, pending_since, now)
        for thermostat, alerts, pending_since in rows
    )


def get_thermostat_state(thermostat_id: UUID, now: datetime) -> ThermostatState:
    row = db.session.execute(STATE_QUERY, {"thermostat_id": thermostat_id}).one_or_none()
    if row is None:
        raise ThermostatNotFoundError(thermostat_id)
    thermostat, alerts, pending_since = row
    return _build_state(thermostat, alerts, pending_since, now)


def emit_thermostats_changed(
    thermostat_ids: Collection[UUID],
    settled_by_thermostat: Mapping[UUID, Sequence[SettledCommand]] | None = None,
) -> None:
    _emit_states(EVENTS_QUERY, thermostat_ids, settled_by_thermostat or {})


def emit_watched_thermostats(thermostat_ids: Collection[UUID]) -> None:
    """Emit only to homes with a connected phone. A phone that connects later fetches the state."""
    _emit_states(WATCHED_EVENTS_QUERY, thermostat_ids, {})


def _emit_states(
    query: Executable,
    thermostat_ids: Collection[UUID],
    settled_by_thermostat: Mapping[UUID, Sequence[SettledCommand]],
) -> None:
    """Read the rows again after the commit.

    A state built from the locked rows would have an `asOf` from before the commit, and lose to the
    outdated state that another process has read in between.
    """
    if not thermostat_ids:
        return
    use_autocommit()
    rows = db.session.execute(query, {"thermostat_ids": list(thermostat_ids)})
    for thermostat, alerts, pending_since, now, session_ids in rows.all():
        state = _build_state(thermostat, alerts, pending_since, now)
        payload = {"thermostat": state, "settled_commands": settled_by_thermostat.get(state.id, [])}
        emit_to_sessions(session_ids, LiveEvent(EventName.THERMOSTAT_CHANGED, payload))


def _build_state(
    thermostat: Thermostat, alert_state: AlertState, pending_since: datetime | None, now: datetime
) -> ThermostatState:
    has_overdue_command = pending_since is not None and is_past_deadline(pending_since, now)
    config, telemetry = thermostat.config, thermostat.telemetry
    raw_c = telemetry.measured_raw_c
    room = describe_room(thermostat, now)
    pause = telemetry.window_pause if room.is_online else None
    warm_up = telemetry.warm_up if room.is_online else None
    return ThermostatState(
        id=thermostat.id,
        as_of=now,
        home_id=thermostat.home_id,
        serial=thermostat.device.serial,
        name=thermostat.name,
        created_at=thermostat.created_at,
        online=room.is_online,
        last_seen=telemetry.last_seen,
        firmware_version=telemetry.firmware_version,
        protocol_version=telemetry.protocol_version,
        needs_update=telemetry.protocol_version < PROTOCOL_VERSION,
        measured_raw_c=raw_c,
        measured_c=None if raw_c is None else correct_temperature(raw_c, config.offset_c),
        heating_active=telemetry.heating_active,
        setpoint_range=room.setpoint_range,
        config_confirmed=thermostat.has_reported_config(now) and not has_overdue_command,
        fault=telemetry.fault,
        # A device of the first protocol version reports no sensor fault of its own.
        sensor_fault=telemetry.sensor_fault
        or (SensorFault.NO_READING if raw_c is None and alert_state.sensor_fault_since else None),
        battery=telemetry.battery,
        warm_up=warm_up if warm_up and is_warm_up_in_force(warm_up, config, now) else None,
        window_pause=pause if pause and is_pause_in_force(pause, config, now) else None,
        alerts=list_alerts(alert_state),
        config=config,
        status=get_room_status(room, config, now),
    )
