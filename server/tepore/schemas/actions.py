from marshmallow import fields

from tepore.domain.actions import ActionKind, ActionStatus
from tepore.domain.holiday import HolidayAction
from tepore.domain.previews import SetpointEffect
from tepore.domain.thermostat_config import OverrideReason
from tepore.errors import ErrorCode
from tepore.schemas.base import RecordSchema
from tepore.schemas.fields import Instant, Setpoint
from tepore.schemas.program import Weekday


class ActionSchema(RecordSchema):
    id = fields.UUID(required=True)
    kind = fields.Enum(ActionKind, by_value=True, required=True)
    status = fields.Enum(ActionStatus, by_value=True, required=True)
    start_at = Instant(required=True, allow_none=True)
    end_at = Instant(required=True, allow_none=True)
    setpoint_c = Setpoint(required=True, allow_none=True)
    reason = fields.Enum(OverrideReason, by_value=True, required=True, allow_none=True)
    local_date = fields.Date(data_key="date", required=True, allow_none=True)
    weekday = Weekday(required=True, allow_none=True)
    holiday_action = fields.Enum(HolidayAction, by_value=True, required=True, allow_none=True)


class RoomPreviewSchema(RecordSchema):
    refusal = fields.Enum(ErrorCode, by_value=True, required=True, allow_none=True)
    effect = fields.Enum(SetpointEffect, by_value=True, required=True)
    previous_setpoint_c = Setpoint(required=True, allow_none=True)
    setpoint_c = Setpoint(required=True, allow_none=True)
    ends_boost = fields.Boolean(required=True)
    replaced_holiday = fields.Nested(ActionSchema, required=True, allow_none=True)
    resumes_heating = fields.Boolean(required=True)


class DefaultPreviewsSchema(RecordSchema):
    """What each action would do if it started now, with the room's default values."""

    setback = fields.Nested(RoomPreviewSchema, required=True)
    boost = fields.Nested(RoomPreviewSchema, required=True)
    frost_only = fields.Nested(RoomPreviewSchema, required=True)
