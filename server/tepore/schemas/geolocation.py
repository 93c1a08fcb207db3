from marshmallow import fields

from tepore.domain.geo_away import Presence
from tepore.schemas.base import BaseSchema
from tepore.schemas.fields import StrictBoolean


class ParticipationRequestSchema(BaseSchema):
    participating = StrictBoolean(required=True)


class PresenceRequestSchema(BaseSchema):
    presence = fields.Enum(Presence, by_value=True, required=True)
