"""The JSON form of a config, in the database and on the wire."""

from typing import Any

from marshmallow import ValidationError, fields, post_load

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
    Instant,
    Setpoint,
    StrictBoolean,
    StrictInteger,
    TimeZone,
)
from tepore.schemas.holiday import HolidayFieldsSchema
from tepore.schemas.program import ProgramSchema
from tepore.schemas.settings import OptionalFieldsSchema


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


class ConfigFieldsSchema(OptionalFieldsSchema):
    """A missing key takes ThermostatConfig's default, so a config from an older release loads."""

    time_zone = TimeZone()
    mode = fields.Enum(StoredMode, by_value=True)
    mode_changed_at = Instant()
    manual_change_at = Instant(allow_none=True)
    manual_setpoint_c = Setpoint(allow_none=True)
    manual_from = Instant(allow_none=True)
    manual_until = Instant(allow_none=True)
    manual_reason = fields.Enum(ManualReason, by_value=True, allow_none=True)
    extension = fields.Nested(BandExtensionSchema, allow_none=True)
    holiday = fields.Nested(StoredHolidaySchema, allow_none=True)
    geo_away_since = Instant(allow_none=True)
    program = fields.Nested(ProgramSchema)


class ThermostatConfigSchema(ConfigFieldsSchema):
    @post_load
    def build_config(self, data: dict[str, Any], **kwargs: Any) -> ThermostatConfig:
        if "time_zone" not in data:
            raise ValidationError("Missing data for required field.", "timeZone")
        return ThermostatConfig(**data)


_config_schema = ThermostatConfigSchema()
_changes_schema = ConfigFieldsSchema()


def dump_config(config: ThermostatConfig) -> dict[str, Any]:
    data: dict[str, Any] = _config_schema.dump(config)
    return data


def dump_changes(changes: ConfigChanges) -> dict[str, Any]:
    data: dict[str, Any] = _changes_schema.dump(changes)
    return data


def load_changes(data: dict[str, Any]) -> ConfigChanges:
    changes: ConfigChanges = _changes_schema.load(data)
    return changes
