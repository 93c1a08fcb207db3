from marshmallow import fields

from tepore.localization.languages import Language
from tepore.schemas.account import AccountSchema
from tepore.schemas.base import BaseSchema, ExtensibleSchema
from tepore.schemas.text_fields import EmailAddress, OneTimeCode


class SignInCodeRequestSchema(BaseSchema):
    email = EmailAddress(required=True)
    language = fields.Enum(Language, by_value=True, load_default=Language.ENGLISH)


class VerifyCodeRequestSchema(SignInCodeRequestSchema):
    code = OneTimeCode(required=True)


class SessionSchema(ExtensibleSchema):
    token = fields.String(required=True)
    session_id = fields.UUID(required=True)
    account = fields.Nested(AccountSchema, required=True)
