from http import HTTPStatus
from typing import Any
from urllib.parse import urlsplit
from uuid import UUID

from flask import current_app, request

from tepore.api.access import load_member_home, load_member_thermostat, load_owned_home
from tepore.api.blueprint import ApiBlueprint
from tepore.api.rate_limits import limit_claims_per_user, limit_sign_in_per_client
from tepore.clock import get_current_time
from tepore.schemas.bridge_connection import (
    BridgeCredentials,
    BridgeCredentialsSchema,
    ConnectBridgeRequestSchema,
)
from tepore.schemas.bridge_messages import ChildLock
from tepore.schemas.bridges import (
    BoilerRelayRequestSchema,
    BridgeCodeSchema,
    ChildLockRequestSchema,
    CreateRoomRequestSchema,
    HomeBridgeSchema,
    RoomDevices,
    RoomDevicesRequestSchema,
)
from tepore.schemas.thermostats import ThermostatSchema
from tepore.services.bridges import connection, rooms
from tepore.services.bridges.bridge_state import HomeBridgeState, get_home_bridge_state
from tepore.services.thermostats.thermostat_state import ThermostatState, get_thermostat_state

blueprint = ApiBlueprint("bridges", __name__)


def _get_public_url() -> str:
    public_url: str = current_app.config["PUBLIC_URL"] or request.url_root.rstrip("/")
    return public_url


@blueprint.declare_route(
    "POST",
    "/homes/<uuid:home_id>/bridge/code",
    response=BridgeCodeSchema,
    status=HTTPStatus.CREATED,
)
@limit_claims_per_user
def create_bridge_code(home_id: UUID) -> connection.IssuedCode:
    """Issue the code for `tepore-bridge connect`, and void the previous one. Owner only."""
    return connection.issue_code(load_owned_home(home_id, lock=True), _get_public_url())


@blueprint.declare_route(
    "POST",
    "/bridges/connect",
    body=ConnectBridgeRequestSchema,
    response=BridgeCredentialsSchema,
    public=True,
)
@limit_sign_in_per_client
def connect_bridge(body: dict[str, Any]) -> BridgeCredentials:
    """Exchange a one-time code for a bridge's broker credentials."""
    default_broker_url = f"mqtts://{urlsplit(_get_public_url()).hostname}"
    broker_url = current_app.config["MQTT_PUBLIC_URL"] or default_broker_url
    return connection.connect_bridge(body["code"], body["valves"], broker_url)


@blueprint.declare_route(
    "GET", "/homes/<uuid:home_id>/bridge", response=HomeBridgeSchema, autocommit=True
)
def get_bridge(home_id: UUID) -> HomeBridgeState:
    """Read the home's bridge with its devices and rooms. `bridge` is null if it has none."""
    return get_home_bridge_state(load_member_home(home_id).id)


@blueprint.declare_route("DELETE", "/homes/<uuid:home_id>/bridge", response=HomeBridgeSchema)
def remove_bridge(home_id: UUID) -> HomeBridgeState:
    """Delete the bridge's rooms, and have it switch the boiler off and stop. Owner only."""
    connection.remove_bridge(load_owned_home(home_id, lock=True))
    return get_home_bridge_state(home_id)


@blueprint.declare_route(
    "POST",
    "/homes/<uuid:home_id>/bridge/rooms",
    body=CreateRoomRequestSchema,
    response=ThermostatSchema,
    status=HTTPStatus.CREATED,
)
@limit_claims_per_user
def create_room(home_id: UUID, body: dict[str, Any]) -> ThermostatState:
    """Make a thermostat of the bridge's devices. Unpairing it frees them. Owner only."""
    home = load_owned_home(home_id, lock=True)
    rooms.create_room(home, body["id"], body["name"], body["devices"], body["program"])
    return get_thermostat_state(body["id"], get_current_time())


@blueprint.declare_route(
    "PUT",
    "/thermostats/<uuid:thermostat_id>/devices",
    body=RoomDevicesRequestSchema,
    response=HomeBridgeSchema,
)
def update_room_devices(thermostat_id: UUID, body: RoomDevices) -> HomeBridgeState:
    """Replace a bridged room's devices, and keep its program and history. Owner only."""
    thermostat = load_member_thermostat(thermostat_id)
    home_id = load_owned_home(thermostat.home_id, lock=True).id
    rooms.update_room(thermostat, body)
    return get_home_bridge_state(home_id)


@blueprint.declare_route(
    "PUT",
    "/homes/<uuid:home_id>/bridge/boiler",
    body=BoilerRelayRequestSchema,
    response=HomeBridgeSchema,
)
def choose_boiler_relay(home_id: UUID, body: dict[str, Any]) -> HomeBridgeState:
    """Choose the boiler's relay, or none. The previous one is switched off. Owner only."""
    rooms.choose_boiler_relay(load_owned_home(home_id, lock=True), body["relay_id"])
    return get_home_bridge_state(home_id)


@blueprint.declare_route(
    "PUT",
    "/homes/<uuid:home_id>/bridge/child-lock",
    body=ChildLockRequestSchema,
    response=HomeBridgeSchema,
)
def set_child_lock(home_id: UUID, body: ChildLock) -> HomeBridgeState:
    """Lock or unlock a valve's dial. The device's `childLocked` shows when it has followed."""
    rooms.set_child_lock(load_member_home(home_id, lock=True), body)
    return get_home_bridge_state(home_id)
