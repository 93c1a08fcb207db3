"""Liveness. The app also probes this route to tell whether it has a connection."""

from marshmallow import fields

from tepore.api.blueprint import ApiBlueprint
from tepore.schemas.base import ExtensibleSchema

blueprint = ApiBlueprint("health", __name__)


class HealthSchema(ExtensibleSchema):
    status = fields.String(required=True)


@blueprint.declare_route("GET", "/health", response=HealthSchema, public=True)
def get_health() -> dict[str, str]:
    """Report that the process serves requests, without touching any other service."""
    return {"status": "ok"}
