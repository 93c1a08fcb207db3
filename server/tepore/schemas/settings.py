"""The config fields that a command sets directly, and that a state shows as they are stored."""

from typing import Any

from marshmallow import fields

from tepore.domain.command_enums import CommandKind
from tepore.schemas.base import ExtensibleSchema
from tepore.schemas.fields import EcoSetpoint, Offset, StrictBoolean

SETTING_COMMANDS: dict[CommandKind, tuple[str, fields.Field[Any]]] = {
    CommandKind.POWER: ("powered", StrictBoolean(required=True)),
    CommandKind.OFFSET: ("offset_c", Offset(required=True)),
    CommandKind.ECO: ("eco_setpoint_c", EcoSetpoint(required=True)),
    CommandKind.PREHEAT: (
        "preheat_enabled",
        StrictBoolean(required=True, metadata={"default": False}),
    ),
    CommandKind.WINDOW_PAUSE: (
        "window_pause_enabled",
        StrictBoolean(required=True, metadata={"default": False}),
    ),
}
SETTING_FIELDS = dict(SETTING_COMMANDS.values())


class SettingsSchema(ExtensibleSchema):
    class Meta(ExtensibleSchema.Meta):
        include = SETTING_FIELDS


class OptionalFieldsSchema(SettingsSchema):
    """The settings and a subclass's own fields, none of which is required."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = False
