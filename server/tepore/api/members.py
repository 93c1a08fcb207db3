"""A home's members and its ownership."""

from typing import Any
from uuid import UUID

from tepore.api.access import get_current_session, load_member_home, load_owned_home
from tepore.api.blueprint import ApiBlueprint
from tepore.schemas.homes import HomeSchema, TransferHomeRequestSchema
from tepore.services.homes import members
from tepore.services.homes.home_state import HomeState, get_home_state

blueprint = ApiBlueprint("members", __name__)


@blueprint.declare_route(
    "POST", "/homes/<uuid:home_id>/transfer", body=TransferHomeRequestSchema, response=HomeSchema
)
def transfer_home(home_id: UUID, body: dict[str, Any]) -> HomeState:
    """Make another member the owner; the caller stays a member. Owner only."""
    members.transfer_home(load_owned_home(home_id, lock=True), body["new_owner_id"])
    return get_home_state(home_id)


@blueprint.declare_route("POST", "/homes/<uuid:home_id>/leave")
def leave_home(home_id: UUID) -> None:
    """Leave a home that the caller does not own."""
    members.leave_home(load_member_home(home_id, lock=True), get_current_session().user_id)


@blueprint.declare_route(
    "DELETE", "/homes/<uuid:home_id>/members/<uuid:user_id>", response=HomeSchema
)
def remove_member(home_id: UUID, user_id: UUID) -> HomeState:
    """Remove a member from a home. Owner only."""
    members.remove_member(load_owned_home(home_id, lock=True), user_id)
    return get_home_state(home_id)
