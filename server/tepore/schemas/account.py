from marshmallow import fields, validate

from tepore.domain.accounts import NotificationKind
from tepore.limits import MAX_HOMES_PER_USER
from tepore.localization.languages import Language
from tepore.schemas.base import BaseSchema, ExtensibleSchema
from tepore.schemas.fields import Instant, StrictBoolean
from tepore.schemas.text_fields import Name

NotificationSwitchesSchema = ExtensibleSchema.from_dict(
    {
        kind.value: fields.Boolean(required=True, metadata={"default": True})
        for kind in NotificationKind
    },
    name="NotificationSwitchesSchema",
)
NotificationSwitchesRequestSchema = BaseSchema.from_dict(
    {kind.value: StrictBoolean() for kind in NotificationKind},
    name="NotificationSwitchesRequestSchema",
)


class AccountSchema(ExtensibleSchema):
    id = fields.UUID(required=True)
    email = fields.String(required=True)
    display_name = fields.String(required=True, metadata={"description": "Empty if not set."})
    language = fields.Enum(Language, by_value=True, required=True)
    created_at = Instant(required=True)
    notifications = fields.Nested(NotificationSwitchesSchema, required=True)


class UpdateAccountRequestSchema(BaseSchema):
    display_name = Name(allow_blank=True)
    language = fields.Enum(Language, by_value=True)
    notifications = fields.Nested(NotificationSwitchesRequestSchema)


class OwnedHomeDecisionSchema(BaseSchema):
    home_id = fields.UUID(required=True)
    new_owner_id = fields.UUID(
        required=True, allow_none=True, metadata={"description": "null deletes the home."}
    )


class DeleteAccountRequestSchema(BaseSchema):
    owned_homes = fields.List(
        fields.Nested(OwnedHomeDecisionSchema),
        required=True,
        validate=validate.Length(max=MAX_HOMES_PER_USER),
    )
