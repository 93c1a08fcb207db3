from http import HTTPStatus
from typing import Any
from uuid import UUID

from tepore.api.access import get_current_session, load_member_thermostat, load_owned_home
from tepore.api.blueprint import ApiBlueprint
from tepore.api.rate_limits import limit_claims_per_user
from tepore.domain.starting_weeks import STARTING_WEEKS
from tepore.schemas.pairing import ClaimRequestSchema
from tepore.schemas.program import StartingWeekListSchema
from tepore.schemas.thermostats import RenameRequestSchema, ThermostatSchema
from tepore.services.homes import homes
from tepore.services.thermostats import pairing
from tepore.services.thermostats.thermostat_state import ThermostatState

blueprint = ApiBlueprint("thermostats", __name__)


@blueprint.declare_route(
    "POST",
    "/thermostats/claim",
    body=ClaimRequestSchema,
    response=ThermostatSchema,
    status=HTTPStatus.CREATED,
)
@limit_claims_per_user
def claim_thermostat(body: dict[str, Any]) -> ThermostatState:
    """Pair a device to a home that the caller owns, or to a new one. A refusal creates no home."""
    user_id = get_current_session().user_id
    if body.get("allow_existing") and (
        thermostat := pairing.find_owned_thermostat(user_id, body["code"])
    ):
        return thermostat
    if "new_home" in body:
        home = homes.add_home_rows(user_id, **body["new_home"])
    else:
        home = load_owned_home(body["home_id"], lock=True)
    return pairing.claim_thermostat(home, body["code"], body["name"])


@blueprint.declare_route(
    "PATCH",
    "/thermostats/<uuid:thermostat_id>",
    body=RenameRequestSchema,
    response=ThermostatSchema,
)
def rename_thermostat(thermostat_id: UUID, body: dict[str, Any]) -> ThermostatState:
    """Rename a thermostat, also while it is off or offline."""
    thermostat = load_member_thermostat(thermostat_id)
    return pairing.rename_thermostat(thermostat, body["name"], get_current_session().user_id)


@blueprint.declare_route("DELETE", "/thermostats/<uuid:thermostat_id>")
def unpair_thermostat(thermostat_id: UUID) -> None:
    """Delete a thermostat's data, reset its device and free its pairing code. Owner only."""
    home = load_owned_home(load_member_thermostat(thermostat_id).home_id, lock=True)
    pairing.unpair_thermostat(home, thermostat_id)


@blueprint.declare_route("GET", "/starting-weeks", response=StartingWeekListSchema, autocommit=True)
def list_starting_weeks() -> dict[str, object]:
    """Get a program for each kind of room, to offer after pairing."""
    return {"weeks": [{"room_kind": kind, **vars(week)} for kind, week in STARTING_WEEKS.items()]}
