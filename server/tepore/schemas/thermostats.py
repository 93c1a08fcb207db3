from typing import Any
from weakref import WeakKeyDictionary

from marshmallow import fields, validate

from tepore.domain.device_health import SensorFault
from tepore.domain.displayed_bands import BandPhase
from tepore.domain.effective_setpoint import Mode
from tepore.domain.program import SCENARIO_COUNTS
from tepore.domain.thermostat_config import ManualReason, StoredMode
from tepore.schemas.actions import ActionSchema, DefaultPreviewsSchema
from tepore.schemas.alerts import AlertSchema
from tepore.schemas.base import BaseSchema, RecordSchema
from tepore.schemas.device_health import BatterySchema
from tepore.schemas.device_messages import DeviceFault, SetpointRangeSchema
from tepore.schemas.fields import CachedNested, Instant, Setpoint
from tepore.schemas.holiday import HolidaySchema
from tepore.schemas.program import DayProgramSchema
from tepore.schemas.room_states import WarmUpSchema, WindowPauseSchema
from tepore.schemas.settings import SETTING_FIELDS, SettingsSchema
from tepore.schemas.text_fields import Name
from tepore.schemas.thermostat_config import BandPeriodSchema


class RenameRequestSchema(BaseSchema):
    name = Name(required=True)


class NextChangeSchema(RecordSchema):
    at = Instant(required=True)
    mode = fields.Enum(Mode, by_value=True, required=True)
    setpoint_c = Setpoint(required=True, allow_none=True)


class SetbackProposalSchema(RecordSchema):
    setpoint_c = Setpoint(required=True)
    max_setpoint_c = Setpoint(required=True)
    manual_from = Instant(required=True, allow_none=True)
    manual_until = Instant(required=True)


class BoostProposalSchema(RecordSchema):
    setpoint_c = Setpoint(required=True)
    minutes = fields.Integer(required=True)
    keep_warm_setpoint_c = Setpoint(required=True)


class DisplayedBandSchema(BandPeriodSchema):
    phase = fields.Enum(BandPhase, by_value=True, required=True)


class ThermostatDetailsSchema(RecordSchema, SettingsSchema):
    id = fields.UUID(required=True)
    as_of = Instant(required=True)
    home_id = fields.UUID(required=True)
    serial = fields.String(required=True)
    name = fields.String(required=True)
    created_at = Instant(required=True)

    online = fields.Boolean(required=True)
    last_seen = Instant(required=True)
    firmware_version = fields.String(required=True)
    protocol_version = fields.Integer(required=True, metadata={"default": 1})
    needs_update = fields.Boolean(required=True, metadata={"default": False})
    measured_raw_c = fields.Float(required=True, allow_none=True)
    measured_c = fields.Float(required=True, allow_none=True)
    heating_active = fields.Boolean(required=True, allow_none=True)
    setpoint_range = fields.Nested(SetpointRangeSchema, required=True)
    config_confirmed = fields.Boolean(required=True)
    fault = fields.Enum(DeviceFault, by_value=True, required=True, allow_none=True)
    sensor_fault = fields.Enum(
        SensorFault, by_value=True, required=True, allow_none=True, metadata={"default": None}
    )
    battery = fields.Nested(
        BatterySchema, required=True, allow_none=True, metadata={"default": None}
    )
    warm_up = fields.Nested(
        WarmUpSchema, required=True, allow_none=True, metadata={"default": None}
    )
    window_pause = fields.Nested(
        WindowPauseSchema, required=True, allow_none=True, metadata={"default": None}
    )
    alerts = fields.Nested(AlertSchema, many=True, required=True)

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        if field_name in SETTING_FIELDS:
            field_obj.attribute = f"config.{field_name}"


class RoomStatusSchema(RecordSchema):
    scenario_count = fields.Integer(required=True, validate=validate.OneOf(SCENARIO_COUNTS))
    days = CachedNested(DayProgramSchema, many=True, required=True)

    mode = fields.Enum(Mode, by_value=True, required=True)
    stored_mode = fields.Enum(StoredMode, by_value=True, required=True)
    setpoint_c = Setpoint(required=True, allow_none=True)
    manual_setpoint_c = Setpoint(required=True, allow_none=True)
    manual_from = Instant(required=True, allow_none=True)
    manual_until = Instant(required=True, allow_none=True)
    manual_reason = fields.Enum(ManualReason, by_value=True, required=True, allow_none=True)
    actions = fields.Nested(ActionSchema, many=True, required=True, metadata={"default": []})
    active_action = fields.Nested(
        ActionSchema, required=True, allow_none=True, metadata={"default": None}
    )
    extend_until = Instant(required=True, allow_none=True)
    holiday = fields.Nested(HolidaySchema, required=True, allow_none=True)
    current_band = fields.Nested(BandPeriodSchema, required=True)
    today_bands = fields.Nested(BandPeriodSchema, many=True, required=True)
    displayed_bands = fields.Nested(
        DisplayedBandSchema, many=True, required=True, metadata={"default": []}
    )
    next_change = fields.Nested(NextChangeSchema, required=True, allow_none=True)
    extension_minutes_left = fields.Integer(required=True)
    latest_manual_until = Instant(required=True)
    leaving_early = fields.Nested(SetbackProposalSchema, required=True, allow_none=True)
    home_late = fields.Nested(SetbackProposalSchema, required=True, allow_none=True)
    boost = fields.Nested(
        BoostProposalSchema, required=True, allow_none=True, metadata={"default": None}
    )
    previews = fields.Nested(
        DefaultPreviewsSchema, required=True, allow_none=True, metadata={"default": None}
    )


_details_schema = ThermostatDetailsSchema()
_status_schema = RoomStatusSchema()
# An entry lives as long as the cache of statuses holds its key.
_dumps_by_status: WeakKeyDictionary[object, dict[str, Any]] = WeakKeyDictionary()


class ThermostatSchema(RoomStatusSchema, ThermostatDetailsSchema):
    def dump(self, obj: Any, *, many: bool | None = None) -> dict[str, Any]:
        """Dump one ThermostatState. Its `status`, which no reading changes, is dumped once."""
        if obj.status not in _dumps_by_status:
            _dumps_by_status[obj.status] = _status_schema.dump(obj.status)
        return {**_details_schema.dump(obj), **_dumps_by_status[obj.status]}
