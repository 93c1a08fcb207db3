from marshmallow import fields

from tepore.errors import ErrorCode
from tepore.schemas.base import SparseSchema


class ErrorReplySchema(SparseSchema):
    code = fields.Enum(ErrorCode, by_value=True, required=True)
    message = fields.String(required=True)
    details = fields.Dict(keys=fields.String(), values=fields.List(fields.String()))
