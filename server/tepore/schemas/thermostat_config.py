"""The JSON form of a config, in the database and on the wire."""

from typing import Any
from uuid import uuid4

from marshmallow import ValidationError, fields, post_load, validates_schema

from tepore.domain.holiday import Holiday
from tepore.domain.program import BandPeriod
from tepore.domain.thermostat_config import (
    BandExtension,
    ConfigChanges,
    ManualReason,
    Override,
    OverrideKind,
    OverrideReason,
    StoredMode,
    ThermostatConfig,
)
from tepore.domain.version_1_config import convert_version_1_setback
from tepore.schemas.base import ExtensibleSchema, RecordSchema, SparseSchema
from tepore.schemas.fields import (
    Instant,
    Setpoint,
    StrictBoolean,
    StrictInteger,
    TimeZone,
)
from tepore.schemas.holiday import HolidayFieldsSchema
from tepore.schemas.program import CachedProgram, Weekday
from tepore.schemas.settings import OptionalFieldsSchema


class BandPeriodSchema(RecordSchema):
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
    id = fields.UUID()
    cancelled = StrictBoolean(required=True)

    @post_load
    def build_holiday(self, data: dict[str, Any], **kwargs: Any) -> Holiday:
        return Holiday(**data)


class OverrideSchema(SparseSchema):
    id = fields.UUID(required=True)
    kind = fields.Enum(OverrideKind, by_value=True, required=True)
    start_at = Instant(required=True)
    end_at = Instant(required=True)
    setpoint_c = Setpoint()
    reason = fields.Enum(OverrideReason, by_value=True)
    local_date = fields.Date(data_key="date")
    weekday = Weekday()

    @validates_schema
    def validate_setpoint(self, data: dict[str, Any], **kwargs: Any) -> None:
        if data["kind"] in (OverrideKind.SETBACK, OverrideKind.BOOST) and "setpoint_c" not in data:
            raise ValidationError(f"Required when kind is {data['kind']}.", "setpointC")

    @post_load
    def build_override(self, data: dict[str, Any], **kwargs: Any) -> Override:
        return Override(**data)


class ConfigFieldsSchema(OptionalFieldsSchema):
    """A missing key takes ThermostatConfig's default, so a config from an older release loads."""

    time_zone = TimeZone()
    mode = fields.Enum(StoredMode, by_value=True)
    mode_changed_at = Instant()
    manual_change_at = Instant(allow_none=True)
    manual_setpoint_c = Setpoint(allow_none=True)
    manual_from = Instant(allow_none=True)
    manual_until = Instant(allow_none=True)
    frost_only_id = fields.UUID(allow_none=True)
    extension = fields.Nested(BandExtensionSchema, allow_none=True)
    holiday = fields.Nested(StoredHolidaySchema, allow_none=True)
    geo_away_since = Instant(allow_none=True)
    program = CachedProgram()
    heat_now_at = Instant(allow_none=True)
    reset_at = Instant(allow_none=True)


class ConfigChangesSchema(ConfigFieldsSchema):
    override_changes = fields.Dict(fields.UUID(), fields.Nested(OverrideSchema, allow_none=True))


class ThermostatConfigSchema(ConfigFieldsSchema):
    overrides = fields.List(fields.Nested(OverrideSchema))
    # Only a Version1Config has a value, but a version 1 device requires the key.
    manual_reason = fields.Enum(ManualReason, by_value=True, allow_none=True, dump_default=None)

    @post_load
    def build_config(self, data: dict[str, Any], **kwargs: Any) -> ThermostatConfig:
        if "time_zone" not in data:
            raise ValidationError("Missing data for required field.", "timeZone")
        manual_reason = data.pop("manual_reason", None)
        config = ThermostatConfig(overrides=tuple(data.pop("overrides", ())), **data)
        return convert_version_1_setback(config, manual_reason) if manual_reason else config


class DeviceOverrideSchema(OverrideSchema):
    id = fields.UUID(load_only=True, load_default=uuid4)
    reason = fields.Enum(OverrideReason, by_value=True, load_only=True)


class DeviceConfigSchema(ThermostatConfigSchema):
    """Omits what names an action, which a device does not need, so that the config fits 4 KB."""

    frost_only_id = fields.UUID(allow_none=True, load_only=True)
    overrides = fields.List(fields.Nested(DeviceOverrideSchema))


_config_schema = ThermostatConfigSchema()
_changes_schema = ConfigChangesSchema()


def dump_config(config: ThermostatConfig) -> dict[str, Any]:
    data: dict[str, Any] = _config_schema.dump(config)
    return data


def load_config(data: dict[str, Any]) -> ThermostatConfig:
    config: ThermostatConfig = _config_schema.load(data)
    return config


def dump_changes(changes: ConfigChanges) -> dict[str, Any]:
    data: dict[str, Any] = _changes_schema.dump(changes)
    return data


def load_changes(data: dict[str, Any]) -> ConfigChanges:
    changes: ConfigChanges = _changes_schema.load(data)
    return changes
