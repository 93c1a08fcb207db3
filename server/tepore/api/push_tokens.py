from typing import Any

from tepore.api.access import get_current_session
from tepore.api.blueprint import ApiBlueprint
from tepore.schemas.push_tokens import PushTokenRequestSchema
from tepore.services.notifications import push_tokens

blueprint = ApiBlueprint("push_tokens", __name__)


@blueprint.declare_route("PUT", "/account/push-token", body=PushTokenRequestSchema)
def save_push_token(body: dict[str, Any]) -> None:
    """Store the APNs or FCM token of the phone that holds this session."""
    push_tokens.save_push_token(get_current_session(), body["token"], body["platform"])
