from typing import Any

from tepore.api.access import load_session_row
from tepore.api.blueprint import ApiBlueprint
from tepore.schemas.push_tokens import PushTokenRequestSchema
from tepore.services.notifications import push_tokens

blueprint = ApiBlueprint("push_tokens", __name__)


@blueprint.declare_route("PUT", "/account/push-token", body=PushTokenRequestSchema)
def save_push_token(body: dict[str, Any]) -> None:
    """Store the APNs or FCM token of the phone that holds this session."""
    push_tokens.save_push_token(load_session_row(), body["token"], body["platform"])


@blueprint.declare_route("DELETE", "/account/push-token")
def delete_push_token() -> None:
    """Record that this session's phone shows no notifications, so that alerts go by e-mail."""
    push_tokens.clear_push_token(load_session_row())
