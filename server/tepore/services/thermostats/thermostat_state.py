"""A thermostat as its members see it, and the live event that carries it."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import contains_eager, joinedload

from tepore.clock import get_current_time
from tepore.domain.alerts import Alert, AlertState, list_alerts
from tepore.domain.command_enums import CommandStatus
from tepore.domain.device_health import Battery, SensorFault
from tepore.domain.program import DayProgram
from tepore.domain.protocol import PROTOCOL_VERSION
from tepore.domain.requests import BoostRequest, CommandRequest, FrostOnlyRequest, SetbackRequest
from tepore.domain.room_states import WarmUp, WindowPause, is_pause_in_force
from tepore.domain.temperature import correct_temperature
from tepore.domain.thermostat_config import ThermostatConfig
from tepore.domain.thermostat_status import ThermostatStatus, get_thermostat_status
from tepore.errors import ErrorCode, RequestError
from tepore.extensions import db
from tepore.models import Membership, Thermostat, UserSession
from tepore.schemas.device_messages import DeviceFault
from tepore.schemas.live_events import EventName
from tepore.services.history.alerts import load_alert_states
from tepore.services.live_events import LiveEvent, emit_to_homes
from tepore.services.thermostats.room_decisions import RoomPreview, preview_request

HAS_CONNECTED_PHONE = exists().where(
    Membership.home_id == Thermostat.home_id,
    UserSession.user_id == Membership.user_id,
    UserSession.live_socket_id.is_not(None),
)

PREVIEWED_REQUESTS: dict[str, CommandRequest] = {
    "setback": SetbackRequest(),
    "boost": BoostRequest(),
    "frost_only": FrostOnlyRequest(),
}

# Built once: a command's round trip runs it three times.
THERMOSTATS_QUERY = (
    select(Thermostat)
    .join(Thermostat.device)
    .join(Thermostat.telemetry)
    .order_by(Thermostat.created_at, Thermostat.id)
    .options(
        contains_eager(Thermostat.device),
        contains_eager(Thermostat.telemetry),
        joinedload(Thermostat.pending_commands),
    )
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True, kw_only=True)
class ThermostatState(ThermostatStatus):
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
    config_confirmed: bool
    fault: DeviceFault | None
    sensor_fault: SensorFault | None
    battery: Battery | None
    warm_up: WarmUp | None
    window_pause: WindowPause | None
    alerts: Sequence[Alert]
    config: ThermostatConfig
    previews: Mapping[str, RoomPreview]
    scenario_count: int
    days: Sequence[DayProgram]


@dataclass(frozen=True)
class SettledCommand:
    id: UUID
    status: CommandStatus


class ThermostatNotFoundError(RequestError):
    def __init__(self, thermostat_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"Thermostat {thermostat_id} not found.")


def load_thermostats(criterion: ColumnElement[bool]) -> Sequence[Thermostat]:
    """Reload thermostats, oldest first, with their device, telemetry and pending commands."""
    return db.session.scalars(THERMOSTATS_QUERY.where(criterion)).unique().all()


def list_thermostat_states(home_ids: Collection[UUID], now: datetime) -> list[ThermostatState]:
    """Read the thermostats of homes, oldest first."""
    return _read_states(Thermostat.home_id.in_(home_ids), now)


def get_thermostat_state(thermostat_id: UUID, now: datetime) -> ThermostatState:
    states = _read_states(Thermostat.id == thermostat_id, now)
    if not states:
        raise ThermostatNotFoundError(thermostat_id)
    return states[0]


def emit_thermostats_changed(
    thermostat_ids: Collection[UUID],
    settled_by_thermostat: Mapping[UUID, Sequence[SettledCommand]] | None = None,
) -> None:
    if thermostat_ids:
        states = _read_states(Thermostat.id.in_(thermostat_ids), get_current_time())
        emit_thermostat_states(states, settled_by_thermostat or {})


def emit_watched_thermostats(thermostat_ids: Collection[UUID]) -> None:
    """Emit only to homes with a connected phone. A phone that connects later fetches the state."""
    criterion = Thermostat.id.in_(thermostat_ids) & HAS_CONNECTED_PHONE
    emit_thermostat_states(_read_states(criterion, get_current_time()), {})


def emit_thermostat_states(
    states: Sequence[ThermostatState],
    settled_by_thermostat: Mapping[UUID, Sequence[SettledCommand]],
) -> None:
    home_events = []
    for state in states:
        payload = {"thermostat": state, "settled_commands": settled_by_thermostat.get(state.id, [])}
        home_events.append((state.home_id, LiveEvent(EventName.THERMOSTAT_CHANGED, payload)))
    emit_to_homes(home_events)


def build_thermostat_states(
    thermostats: Sequence[Thermostat], now: datetime
) -> list[ThermostatState]:
    alert_states = load_alert_states([thermostat.id for thermostat in thermostats])
    return [
        _build_state(thermostat, alert_states.get(thermostat.id, AlertState()), now)
        for thermostat in thermostats
    ]


def _read_states(criterion: ColumnElement[bool], now: datetime) -> list[ThermostatState]:
    return build_thermostat_states(load_thermostats(criterion), now)


def _build_state(thermostat: Thermostat, alert_state: AlertState, now: datetime) -> ThermostatState:
    config, telemetry = thermostat.config, thermostat.telemetry
    raw_c = telemetry.measured_raw_c
    is_online = telemetry.is_online(now)
    pause = telemetry.window_pause if is_online else None
    return ThermostatState(
        **vars(get_thermostat_status(config, now, telemetry.setpoint_range)),
        id=thermostat.id,
        as_of=now,
        home_id=thermostat.home_id,
        serial=thermostat.device.serial,
        name=thermostat.name,
        created_at=thermostat.created_at,
        online=is_online,
        last_seen=telemetry.last_seen,
        firmware_version=telemetry.firmware_version,
        protocol_version=telemetry.protocol_version,
        needs_update=telemetry.protocol_version < PROTOCOL_VERSION,
        measured_raw_c=raw_c,
        measured_c=None if raw_c is None else correct_temperature(raw_c, config.offset_c),
        heating_active=telemetry.heating_active,
        config_confirmed=thermostat.is_config_confirmed(now),
        fault=telemetry.fault,
        # A device of the first protocol version reports no sensor fault of its own.
        sensor_fault=telemetry.sensor_fault
        or (SensorFault.NO_READING if raw_c is None and alert_state.sensor_fault_since else None),
        battery=telemetry.battery,
        warm_up=telemetry.warm_up if is_online else None,
        window_pause=pause if pause and is_pause_in_force(pause, config, now) else None,
        alerts=list_alerts(alert_state),
        config=config,
        previews={
            name: preview_request(thermostat, config, request, now)
            for name, request in PREVIEWED_REQUESTS.items()
        },
        scenario_count=config.program.scenario_count,
        days=config.program.days,
    )
