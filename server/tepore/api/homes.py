"""The caller's homes."""

from http import HTTPStatus
from typing import Any
from uuid import UUID

from flask import Response

from tepore.api.access import (
    get_current_session,
    load_member_home,
    load_owned_home,
)
from tepore.api.blueprint import ApiBlueprint
from tepore.api.fairness import lock_user_reads, share_worker
from tepore.schemas.homes import (
    CreateHomeRequestSchema,
    HomeListSchema,
    HomeSchema,
    RoomOrderRequestSchema,
    UpdateHomeRequestSchema,
    encode_home_list,
)
from tepore.services.homes import homes
from tepore.services.homes.home_state import (
    HomeState,
    get_home_state,
    list_user_home_states,
)
from tepore.services.thermostats.thermostat_state import iterate_thermostat_states

blueprint = ApiBlueprint("homes", __name__)


@blueprint.declare_route("GET", "/homes", response=HomeListSchema, autocommit=True)
def list_homes() -> Response:
    """Get the caller's homes and all their thermostats."""
    user_id = get_current_session().user_id
    with lock_user_reads(user_id) as now:
        states = list_user_home_states(user_id, now)
        body = encode_home_list(now, states, share_worker(iterate_thermostat_states(user_id, now)))
    return Response(body, mimetype="application/json")


@blueprint.declare_route(
    "POST", "/homes", body=CreateHomeRequestSchema, response=HomeSchema, status=HTTPStatus.CREATED
)
def create_home(body: dict[str, Any]) -> HomeState:
    """Create a home that the caller owns."""
    home = homes.create_home(get_current_session().user_id, body["name"], body["time_zone"])
    return get_home_state(home.id)


@blueprint.declare_route(
    "PUT", "/homes/<uuid:home_id>", body=UpdateHomeRequestSchema, response=HomeSchema
)
def update_home(home_id: UUID, body: dict[str, Any]) -> HomeState:
    """Change the given fields of a home. Owner only."""
    homes.update_home(load_owned_home(home_id, lock=True), body)
    return get_home_state(home_id)


@blueprint.declare_route(
    "PUT", "/homes/<uuid:home_id>/room-order", body=RoomOrderRequestSchema, response=HomeSchema
)
def save_room_order(home_id: UUID, body: dict[str, Any]) -> HomeState:
    """Set the order in which every member sees the rooms."""
    homes.save_room_order(load_member_home(home_id, lock=True), body["thermostat_ids"])
    return get_home_state(home_id)


@blueprint.declare_route("DELETE", "/homes/<uuid:home_id>")
def delete_home(home_id: UUID) -> None:
    """Delete a home and unpair its thermostats. Owner only."""
    homes.delete_home(load_owned_home(home_id, lock=True))
