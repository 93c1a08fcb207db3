from typing import Any

from marshmallow import fields, post_load

from tepore.domain.room_states import WarmUp, WindowPause, WindowSource
from tepore.schemas.base import ExtensibleSchema
from tepore.schemas.fields import Instant, Setpoint, StrictBoolean


class WindowPauseSchema(ExtensibleSchema):
    source = fields.Enum(WindowSource, by_value=True, required=True)
    since = Instant(required=True)
    until = Instant(required=True)
    setpoint_c = Setpoint(required=True)

    @post_load
    def build_pause(self, data: dict[str, Any], **kwargs: Any) -> WindowPause:
        return WindowPause(**data)


class WarmUpSchema(ExtensibleSchema):
    setpoint_c = Setpoint(required=True)
    since = Instant(required=True)
    due_at = Instant(required=True, allow_none=True)
    expected_at = Instant(required=True, allow_none=True)
    is_late = StrictBoolean(required=True)

    @post_load
    def build_warm_up(self, data: dict[str, Any], **kwargs: Any) -> WarmUp:
        return WarmUp(**data)
