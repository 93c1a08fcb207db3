from marshmallow import fields, validate

from tepore.domain.accounts import PushPlatform
from tepore.schemas.base import BaseSchema

# Neither platform fixes a length; both issue tokens of under 200 characters today.
MAX_PUSH_TOKEN_LENGTH = 1024


class PushTokenRequestSchema(BaseSchema):
    token = fields.String(
        required=True,
        validate=[
            validate.Length(min=1, max=MAX_PUSH_TOKEN_LENGTH),
            # The lookahead refuses a final line break, before which Python lets `$` match.
            validate.Regexp(r"^[!-~]+$(?!\n)", error="Must be printable ASCII without spaces."),
        ],
    )
    platform = fields.Enum(PushPlatform, by_value=fields.String, required=True)
