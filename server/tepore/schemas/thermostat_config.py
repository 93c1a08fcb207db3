"""The JSON form of a config, in the database and on the wire."""

from typing import Any

from marshmallow import fields, post_load

from tepore.domain.holiday import Holiday
from tepore.domain.program import BandPeriod
from tepore.domain.thermostat_config import (
    BandExtension,
    ConfigChanges,
    ManualReason,
    StoredMode,
    ThermostatConfig,
)
from tepore.schemas.base import ExtensibleSchema
from tepore.schemas.fields import (
    EcoSetpoint,
    Instant,
    Offset,
    Setpoint,
    StrictBoolean,
    StrictInteger,
    TimeZone,
)
from tepore.schemas.holiday import HolidayFieldsSchema
from tepore.schemas.program import ProgramSchema


class BandPeriodSchema(ExtensibleSchema):
    index = StrictInteger(required=True)
    setpoint_c = Setpoint(required=True)
    starts_at = Instant(required=True)
    ends_at = Instant(required=True)

    @post_load
    def build_period(self, data: dict[str, Any], **kwargs: Any) -> BandPeriod:
        return BandPeriod(**data)


class BandExtensionSchema(ExtensibleSchema):
    band = fields.Nested(BandPeriodSchema, required=True)
    until = Instant(required=True)

    @post_load
    def build_extension(self, data: dict[str, Any], **kwargs: Any) -> BandExtension:
        return BandExtension(**data)


class StoredHolidaySchema(ExtensibleSchema, HolidayFieldsSchema):
    cancelled = StrictBoolean(required=True)

    @post_load
    def build_holiday(self, data: dict[str, Any], **kwargs: Any) -> Holiday:
        return Holiday(**data)


class ConfigFieldsSchema(ExtensibleSchema):
    time_zone = TimeZone(required=True)
    powered = StrictBoolean(required=True)
    mode = fields.Enum(StoredMode, by_value=True, required=True)
    mode_changed_at = Instant(required=True)
    manual_change_at = Instant(required=True, allow_none=True)
    manual_setpoint_c = Setpoint(required=True, allow_none=True)
    manual_from = Instant(required=True, allow_none=True)
    manual_until = Instant(required=True, allow_none=True)
    manual_reason = fields.Enum(ManualReason, by_value=True, required=True, allow_none=True)
    extension = fields.Nested(BandExtensionSchema, required=True, allow_none=True)
    holiday = fields.Nested(StoredHolidaySchema, required=True, allow_none=True)
    geo_away_since = Instant(required=True, allow_none=True)
    offset_c = Offset(required=True)
    eco_setpoint_c = EcoSetpoint(required=True)
    program = fields.Nested(ProgramSchema, required=True)


class ThermostatConfigSchema(ConfigFieldsSchema):
    @post_load
    def build_config(self, data: dict[str, Any], **kwargs: Any) -> ThermostatConfig:
        return ThermostatConfig(**data)


_config_schema = ThermostatConfigSchema()
_changes_schema = ConfigFieldsSchema(partial=True)


def dump_config(config: ThermostatConfig) -> dict[str, Any]:
    data: dict[str, Any] = _config_schema.dump(config)
    return data


def dump_changes(changes: ConfigChanges) -> dict[str, Any]:
    data: dict[str, Any] = _changes_schema.dump(changes)
    return data


def load_changes(data: dict[str, Any]) -> ConfigChanges:
    changes: ConfigChanges = _changes_schema.load(data)
    return changes
