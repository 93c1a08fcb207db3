from marshmallow import fields

from tepore.domain.alerts import AlertKind
from tepore.schemas.base import ExtensibleSchema
from tepore.schemas.fields import Instant


class AlertSchema(ExtensibleSchema):
    kind = fields.Enum(AlertKind, by_value=True, required=True)
    since = Instant(required=True)
