from marshmallow import fields, validate

from tepore.domain.geo_away import Presence
from tepore.schemas.base import BaseSchema
from tepore.schemas.fields import StrictBoolean


class ParticipationRequestSchema(BaseSchema):
    participating = StrictBoolean(required=True)


class PresenceRequestSchema(BaseSchema):
    presence = fields.String(
        required=True, validate=validate.OneOf([Presence.HOME.value, Presence.AWAY.value])
    )
