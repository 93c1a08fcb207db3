"""Readiness, for a load balancer or an orchestrator."""

from tepore.api.blueprint import ApiBlueprint
from tepore.api.health import HealthSchema
from tepore.errors import ErrorCode, RequestError
from tepore.services.readiness import list_unavailable_services

blueprint = ApiBlueprint("readiness", __name__)


@blueprint.declare_route("GET", "/ready", response=HealthSchema, public=True)
def get_readiness() -> dict[str, str]:
    """Report whether this process reaches PostgreSQL, Redis and the MQTT broker."""
    if service_names := list_unavailable_services():
        message = f"Unavailable: {', '.join(service_names)}."
        raise RequestError(ErrorCode.SERVICE_UNAVAILABLE, message)
    return {"status": "ok"}
