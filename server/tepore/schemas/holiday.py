from marshmallow import fields

from tepore.domain.holiday import (
    DEFAULT_ANTIFREEZE_C,
    MAX_ANTIFREEZE_C,
    NIL_ID,
    HolidayAction,
    HolidayStatus,
)
from tepore.schemas.base import BaseSchema, ExtensibleSchema
from tepore.schemas.fields import Instant, Setpoint


class HolidayFieldsSchema(BaseSchema):
    """The fields of a HolidayRequest."""

    start_at = Instant(required=True)
    end_at = Instant(required=True)
    action = fields.Enum(HolidayAction, by_value=fields.String, required=True)
    antifreeze_c = Setpoint(maximum=MAX_ANTIFREEZE_C, load_default=DEFAULT_ANTIFREEZE_C)


class HolidaySchema(ExtensibleSchema, HolidayFieldsSchema):
    """Dumps a HolidayState, whose antifreezeC is raised to the device's lowest setpoint."""

    id = fields.UUID(required=True, metadata={"default": str(NIL_ID)})
    paused = fields.Boolean(required=True, metadata={"default": False})
    antifreeze_c = Setpoint(required=True)
    status = fields.Enum(HolidayStatus, by_value=fields.String, required=True)
