"""Sign-in and sign-out."""

from typing import Any

from tepore.api.access import get_current_session
from tepore.api.blueprint import ApiBlueprint
from tepore.api.rate_limits import get_client_key, limit_sign_in_per_client
from tepore.schemas.auth import SessionSchema, SignInCodeRequestSchema, VerifyCodeRequestSchema
from tepore.services.accounts import sign_in
from tepore.services.accounts.sign_out import end_sessions
from tepore.services.accounts.tokens import create_token

blueprint = ApiBlueprint("auth", __name__)


@blueprint.declare_route("POST", "/auth/request-code", body=SignInCodeRequestSchema, public=True)
@limit_sign_in_per_client
def request_sign_in_code(body: dict[str, Any]) -> None:
    """Mail a one-time code. The reply is the same whether or not the address has an account."""
    sign_in.send_code(body["email"], body["language"], get_client_key())


@blueprint.declare_route(
    "POST", "/auth/verify", body=VerifyCodeRequestSchema, response=SessionSchema, public=True
)
@limit_sign_in_per_client
def verify_sign_in_code(body: dict[str, Any]) -> dict[str, object]:
    """Exchange a one-time code for a session token."""
    session = sign_in.verify_code(body["email"], body["code"], body["language"], get_client_key())
    token = create_token(session.id)
    return {"token": token, "session_id": session.id, "account": session.user}


@blueprint.declare_route("POST", "/auth/sign-out")
def sign_out() -> None:
    """Revoke the caller's session."""
    end_sessions([get_current_session().id])
