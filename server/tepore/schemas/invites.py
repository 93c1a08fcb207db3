from marshmallow import fields

from tepore.domain.sharing import InviteMailStatus, InviteStatus
from tepore.schemas.base import BaseSchema, ExtensibleSchema
from tepore.schemas.fields import Instant
from tepore.schemas.text_fields import EmailAddress


class InviteSchema(ExtensibleSchema):
    """An invite as the home's owner sees it."""

    id = fields.UUID(required=True, attribute="invite.id")
    home_id = fields.UUID(required=True, attribute="invite.home_id")
    email = fields.String(required=True, attribute="invite.email")
    status = fields.Enum(InviteStatus, by_value=True, required=True)
    mail_status = fields.Enum(
        InviteMailStatus,
        by_value=True,
        required=True,
        attribute="invite.mail_status",
        metadata={"default": InviteMailStatus.SENT.value},
    )
    expires_at = Instant(required=True, attribute="invite.expires_at")


class ReceivedInviteSchema(ExtensibleSchema):
    """A pending invite as its recipient sees it."""

    id = fields.UUID(required=True)
    home_id = fields.UUID(required=True)
    home_name = fields.String(required=True, attribute="home.name")
    owner_display_name = fields.String(required=True, attribute="home.owner.display_name")
    owner_email = fields.String(required=True, attribute="home.owner.email")
    expires_at = Instant(required=True)


class CreateInviteRequestSchema(BaseSchema):
    email = EmailAddress(required=True)
