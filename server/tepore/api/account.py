"""The caller's account."""

from typing import Any

from tepore.api.access import get_current_session, load_current_user
from tepore.api.blueprint import ApiBlueprint
from tepore.models import User
from tepore.schemas.account import (
    AccountSchema,
    DeleteAccountRequestSchema,
    UpdateAccountRequestSchema,
)
from tepore.services.accounts import account

blueprint = ApiBlueprint("account", __name__)


@blueprint.declare_route("GET", "/account", response=AccountSchema, autocommit=True)
def get_account() -> User:
    """Get the caller's account."""
    return load_current_user()


@blueprint.declare_route(
    "PATCH", "/account", body=UpdateAccountRequestSchema, response=AccountSchema
)
def update_account(body: dict[str, Any]) -> User:
    """Change the display name, the language or notification switches."""
    return account.update_account(get_current_session().user_id, **body)


@blueprint.declare_route("DELETE", "/account", body=DeleteAccountRequestSchema)
def delete_account(body: dict[str, Any]) -> None:
    """Delete the account. `ownedHomes` must list each owned home that has other members."""
    new_owner_ids = {home["home_id"]: home["new_owner_id"] for home in body["owned_homes"]}
    account.delete_account(get_current_session().user_id, new_owner_ids)
