from marshmallow import fields

from tepore.domain.command_enums import CommandKind, CommandStatus
from tepore.schemas.base import ExtensibleSchema
from tepore.schemas.fields import Instant
from tepore.schemas.thermostats import ThermostatSchema


class SettledCommandSchema(ExtensibleSchema):
    id = fields.UUID(required=True)
    status = fields.Enum(CommandStatus, by_value=True, required=True)


class CommandSchema(SettledCommandSchema):
    thermostat_id = fields.UUID(required=True)
    user_id = fields.UUID(required=True, allow_none=True)
    kind = fields.Enum(CommandKind, by_value=True, required=True)
    payload = fields.Dict(required=True)
    sent_at = Instant(required=True)


class CommandResultSchema(ExtensibleSchema):
    command = fields.Nested(CommandSchema, required=True)
    thermostat = fields.Nested(ThermostatSchema, required=True)
