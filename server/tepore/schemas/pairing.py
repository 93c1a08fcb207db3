from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from tepore.domain.pairing_code import parse_pairing_code
from tepore.schemas.base import BaseSchema
from tepore.schemas.fields import StrictBoolean
from tepore.schemas.homes import CreateHomeRequestSchema
from tepore.schemas.text_fields import Name


class PairingCode(fields.String):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        try:
            return parse_pairing_code(super()._deserialize(value, *args, **kwargs))
        except ValueError as error:
            raise ValidationError(str(error)) from error


class ClaimRequestSchema(BaseSchema):
    code = PairingCode(required=True)
    name = Name(required=True)
    home_id = fields.UUID()
    new_home = fields.Nested(CreateHomeRequestSchema)
    allow_existing = StrictBoolean(
        metadata={
            "description": "If the device is paired to a home that the caller owns, answer with "
            "that thermostat, unchanged, instead of already_claimed."
        }
    )

    @validates_schema
    def validate_home_choice(self, data: dict[str, Any], **_kwargs: Any) -> None:
        if ("home_id" in data) == ("new_home" in data):
            raise ValidationError("Exactly one of homeId and newHome is required.", "homeId")
