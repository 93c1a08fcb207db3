"""Invites, as the home's owner and as their recipient."""

from collections.abc import Sequence
from http import HTTPStatus
from typing import Any
from uuid import UUID

from tepore.api.access import (
    load_current_user,
    load_owned_home,
    lock_received_invite,
    lock_sent_invite,
)
from tepore.api.blueprint import ApiBlueprint
from tepore.api.rate_limits import limit_invites_per_user
from tepore.models import Invite
from tepore.schemas.homes import HomeSchema
from tepore.schemas.invites import CreateInviteRequestSchema, InviteSchema, ReceivedInviteSchema
from tepore.services.homes import invites
from tepore.services.homes.home_state import HomeState, get_home_state

blueprint = ApiBlueprint("invites", __name__)


@blueprint.declare_route(
    "GET", "/homes/<uuid:home_id>/invites", response=InviteSchema(many=True), autocommit=True
)
def list_home_invites(home_id: UUID) -> list[invites.InviteState]:
    """List a home's pending, expired and declined invites. Owner only."""
    return invites.list_home_invites(load_owned_home(home_id).id)


@blueprint.declare_route(
    "POST",
    "/homes/<uuid:home_id>/invites",
    body=CreateInviteRequestSchema,
    response=InviteSchema,
    status=HTTPStatus.CREATED,
)
@limit_invites_per_user
def create_invite(home_id: UUID, body: dict[str, Any]) -> invites.InviteState:
    """Invite an address by e-mail for 7 days, or renew its invite. Owner only."""
    return invites.create_invite(load_owned_home(home_id, lock=True), body["email"])


@blueprint.declare_route("DELETE", "/homes/<uuid:home_id>/invites/<uuid:invite_id>")
def revoke_invite(home_id: UUID, invite_id: UUID) -> None:
    """Revoke an invite that has not been accepted. Owner only."""
    invites.revoke_invite(lock_sent_invite(home_id, invite_id))


@blueprint.declare_route(
    "GET", "/invites", response=ReceivedInviteSchema(many=True), autocommit=True
)
def list_received_invites() -> Sequence[Invite]:
    """List the pending invites to the caller's address."""
    return invites.list_received_invites(load_current_user().email)


@blueprint.declare_route("POST", "/invites/<uuid:invite_id>/accept", response=HomeSchema)
def accept_invite(invite_id: UUID) -> HomeState:
    """Join the home of a pending invite."""
    invite = lock_received_invite(invite_id)
    invites.accept_invite(invite, load_current_user())
    return get_home_state(invite.home_id)


@blueprint.declare_route("POST", "/invites/<uuid:invite_id>/decline")
def decline_invite(invite_id: UUID) -> None:
    """Decline a pending invite."""
    invites.decline_invite(lock_received_invite(invite_id))
