from marshmallow import fields

from tepore.domain.command_enums import CommandKind, CommandStatus
from tepore.schemas.actions import RoomPreviewSchema
from tepore.schemas.base import ExtensibleSchema, RecordSchema
from tepore.schemas.errors import ErrorReplySchema
from tepore.schemas.fields import Instant
from tepore.schemas.thermostats import ThermostatSchema


class SettledCommandSchema(RecordSchema):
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


class RoomResultSchema(ExtensibleSchema):
    """Holds the room's command, or the reason why it was refused."""

    thermostat_id = fields.UUID(required=True)
    command = fields.Nested(CommandSchema, required=True, allow_none=True)
    error = fields.Nested(ErrorReplySchema, required=True, allow_none=True)


class HomeCommandResultSchema(ExtensibleSchema):
    results = fields.Nested(RoomResultSchema, many=True, required=True)


class HomeRoomPreviewSchema(RoomPreviewSchema):
    thermostat_id = fields.UUID(required=True)


class HomeCommandPreviewSchema(ExtensibleSchema):
    previews = fields.Nested(HomeRoomPreviewSchema, many=True, required=True)
