"""What an app needs to know about a server before it signs in."""

from flask import current_app
from marshmallow import fields

from tepore.api.blueprint import ApiBlueprint
from tepore.gateways.push_senders import read_push_app_ids
from tepore.schemas.base import ExtensibleSchema

blueprint = ApiBlueprint("server_info", __name__)


class PushAppIdsSchema(ExtensibleSchema):
    """The iOS bundle id and the Firebase project id of the builds that the server can push to."""

    ios = fields.String(required=True, allow_none=True)
    android = fields.String(required=True, allow_none=True)


class ServerInfoSchema(ExtensibleSchema):
    push_app_ids = fields.Nested(PushAppIdsSchema, required=True)


@blueprint.declare_route("GET", "/server", response=ServerInfoSchema, public=True)
def get_server_info() -> dict[str, object]:
    """Describe this server. The app also calls this to check an address that a user typed."""
    return {"push_app_ids": read_push_app_ids(current_app.config)}
