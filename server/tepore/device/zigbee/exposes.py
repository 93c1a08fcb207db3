"""Zigbee2MQTT's description of what a device publishes and accepts."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import IntFlag
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, post_load

from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE


class Access(IntFlag):
    PUBLISHED = 1
    SETTABLE = 2
    GETTABLE = 4


@dataclass(frozen=True)
class Expose:
    """Found by its name, but read and written by its property, which includes the endpoint."""

    type: str
    name: str = ""
    property: str = ""
    description: str = ""
    endpoint: str | None = None
    access: int = 0
    unit: str = "°C"
    value_min: float = FULL_SETPOINT_RANGE.min_c
    value_max: float = FULL_SETPOINT_RANGE.max_c
    value_step: float = FULL_SETPOINT_RANGE.step_c
    values: Sequence[Any] = ()
    value_on: Any = None
    value_off: Any = None
    features: Sequence["Expose"] = ()

    def find_value(self, *candidates: str) -> str | None:
        """Return this feature's spelling of the first candidate that it offers."""
        values = [*self.values, self.value_on, self.value_off]
        spellings = {value.lower(): value for value in values if isinstance(value, str)}
        return next((spellings[name] for name in candidates if name in spellings), None)


def _validate_scalar(value: object) -> None:
    if isinstance(value, list | dict):
        raise ValidationError("Must be a string, a number or a boolean.")


class ExposeSchema(Schema):
    class Meta:
        unknown = EXCLUDE

    type = fields.String(required=True)
    name = fields.String()
    property = fields.String()
    description = fields.String()
    endpoint = fields.String(allow_none=True)
    access = fields.Integer()
    unit = fields.String()
    value_min = fields.Float()
    value_max = fields.Float()
    value_step = fields.Float()
    values = fields.List(fields.Raw(allow_none=True))
    value_on = fields.Raw(allow_none=True, validate=_validate_scalar)
    value_off = fields.Raw(allow_none=True, validate=_validate_scalar)
    features = fields.List(fields.Nested(lambda: ExposeSchema()))

    @post_load
    def build_expose(self, data: dict[str, Any], **kwargs: Any) -> Expose:
        return Expose(**data)


def find_feature(features: Sequence[Expose], names: Sequence[str], access: Access) -> Expose | None:
    matches = (feature for feature in features if feature.name in names and feature.access & access)
    return next(matches, None)


def list_setting_switches(exposes: Sequence[Expose]) -> list[Expose]:
    """Return each switch that controls a setting, such as window_detection, as a named binary."""
    return [
        replace(feature, name=feature.property)
        for expose in exposes
        if expose.type == "switch"
        for feature in expose.features
        if not feature.property.startswith("state")
    ]
