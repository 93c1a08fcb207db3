from typing import Any
from uuid import UUID

from tepore.api.access import get_current_session, load_member_home
from tepore.api.blueprint import ApiBlueprint
from tepore.schemas.geolocation import ParticipationRequestSchema, PresenceRequestSchema
from tepore.schemas.homes import HomeSchema
from tepore.services.geolocation import geo_away, presence
from tepore.services.homes.home_state import HomeState, get_home_state

blueprint = ApiBlueprint("geolocation", __name__)


@blueprint.declare_route(
    "PUT",
    "/homes/<uuid:home_id>/participation",
    body=ParticipationRequestSchema,
    response=HomeSchema,
)
def set_participation(home_id: UUID, body: dict[str, Any]) -> HomeState:
    """Turn geolocation on or off for the phone that holds this session."""
    home = load_member_home(home_id, lock=True)
    presence.set_participation(home, get_current_session(), body["participating"])
    return get_home_state(home_id)


@blueprint.declare_route(
    "POST", "/homes/<uuid:home_id>/presence", body=PresenceRequestSchema, response=HomeSchema
)
def report_presence(home_id: UUID, body: dict[str, Any]) -> HomeState:
    """Report whether the participating phone is inside the radius, or has its location off."""
    home = load_member_home(home_id, lock=True)
    presence.report_presence(home, get_current_session(), body["presence"])
    return get_home_state(home_id)


@blueprint.declare_route("POST", "/homes/<uuid:home_id>/resume-program", response=HomeSchema)
def resume_program(home_id: UUID) -> HomeState:
    """End geo-away until the next departure. Outside geo-away it changes nothing."""
    geo_away.resume_program(load_member_home(home_id, lock=True), get_current_session().user_id)
    return get_home_state(home_id)
