from typing import Any

from marshmallow import fields, post_load, validate

from tepore.domain.device_health import MAX_DEVICE_NAME_LENGTH, Battery, clean_device_name
from tepore.schemas.base import ExtensibleSchema
from tepore.schemas.fields import StrictBoolean, StrictInteger


class BatterySchema(ExtensibleSchema):
    level_percent = StrictInteger(required=True, allow_none=True, validate=validate.Range(0, 100))
    is_low = StrictBoolean(required=True)
    device_name = fields.String(
        required=True,
        allow_none=True,
        metadata={
            "description": f"Which of a room's devices, cut to {MAX_DEVICE_NAME_LENGTH} characters."
        },
    )

    @post_load
    def build_battery(self, data: dict[str, Any], **kwargs: Any) -> Battery:
        name = data["device_name"]
        return Battery(data["level_percent"], data["is_low"], name and clean_device_name(name))
