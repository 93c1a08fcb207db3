from marshmallow import fields

from tepore.domain.notices import NoticeKind
from tepore.schemas.base import ExtensibleSchema
from tepore.schemas.fields import Instant


class NoticeParticipantSchema(ExtensibleSchema):
    id = fields.UUID(required=True)
    email = fields.String(required=True)
    display_name = fields.String(required=True)


class NoticeSchema(ExtensibleSchema):
    id = fields.UUID(required=True)
    kind = fields.Enum(NoticeKind, by_value=True, required=True)
    home_id = fields.UUID(required=True)
    home_name = fields.String(required=True)
    participant = fields.Nested(NoticeParticipantSchema, required=True, allow_none=True)
    created_at = Instant(required=True)
