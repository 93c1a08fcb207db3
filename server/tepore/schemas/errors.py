from marshmallow import fields

from tepore.errors import ErrorCode
from tepore.schemas.base import ExtensibleSchema


class ErrorReplySchema(ExtensibleSchema):
    code = fields.Enum(ErrorCode, by_value=True, required=True)
    message = fields.String(required=True)
    details = fields.Dict(keys=fields.String(), values=fields.List(fields.String()))
