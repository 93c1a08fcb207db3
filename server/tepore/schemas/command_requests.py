"""Request bodies of commands. Each loads as a `CommandSubmission`."""

from dataclasses import dataclass
from typing import Any, ClassVar
from uuid import UUID

from marshmallow import EXCLUDE, Schema, fields, post_load, pre_dump, validate

from tepore.domain import requests
from tepore.domain.band_extension import EXTENSION_CHOICES_MINUTES
from tepore.domain.command_enums import CommandKind
from tepore.domain.thermostat_config import ConfigChanges, ManualReason, StoredMode
from tepore.schemas.base import BaseSchema
from tepore.schemas.fields import (
    Instant,
    Setpoint,
    StrictInteger,
)
from tepore.schemas.holiday import HolidayFieldsSchema
from tepore.schemas.program import ProgramFieldsSchema, build_program
from tepore.schemas.settings import SETTING_COMMANDS


@dataclass(frozen=True)
class CommandSubmission:
    """`payload` is the canonical JSON form of `request`, which the command log keeps."""

    id: UUID
    kind: CommandKind
    request: requests.CommandRequest
    payload: dict[str, Any]


class PayloadSchema(BaseSchema):
    request_type: ClassVar[type[requests.CommandRequest]]

    @post_load
    def build_request(self, data: dict[str, Any], **kwargs: Any) -> requests.CommandRequest:
        return self.request_type(**data)


class SetpointPayloadSchema(PayloadSchema):
    request_type = requests.SetpointRequest
    setpoint_c = Setpoint(required=True)


class ModePayloadSchema(PayloadSchema):
    request_type = requests.ModeRequest
    mode = fields.Enum(StoredMode, by_value=fields.String, required=True)
    setpoint_c = Setpoint()
    manual_from = Instant(allow_none=True)
    manual_until = Instant()
    manual_reason = fields.Enum(ManualReason, by_value=fields.String, allow_none=True)


class ExtendPayloadSchema(PayloadSchema):
    request_type = requests.ExtendRequest
    minutes = StrictInteger(required=True, validate=validate.OneOf(EXTENSION_CHOICES_MINUTES))


class HolidayPayloadSchema(PayloadSchema, HolidayFieldsSchema):
    request_type = requests.HolidayRequest


class CancelHolidayPayloadSchema(PayloadSchema):
    request_type = requests.CancelHolidayRequest


class SettingPayloadSchema(BaseSchema):
    @post_load
    def build_request(self, data: Any, **kwargs: Any) -> requests.SettingRequest:
        return requests.SettingRequest(data)

    @pre_dump
    def get_changes(self, request: requests.SettingRequest, **kwargs: Any) -> ConfigChanges:
        return request.changes


PAYLOAD_SCHEMAS: dict[CommandKind, type[Schema]] = {
    CommandKind.SETPOINT: SetpointPayloadSchema,
    CommandKind.MODE: ModePayloadSchema,
    CommandKind.EXTEND: ExtendPayloadSchema,
    CommandKind.HOLIDAY: HolidayPayloadSchema,
    CommandKind.CANCEL_HOLIDAY: CancelHolidayPayloadSchema,
} | {
    kind: SettingPayloadSchema.from_dict(
        {name: field}, name=f"{kind[0].upper()}{kind[1:]}PayloadSchema"
    )
    for kind, (name, field) in SETTING_COMMANDS.items()
}


def _create_variant_schema(kind: CommandKind) -> Schema:
    payload_schema = PAYLOAD_SCHEMAS[kind]
    schema_type = BaseSchema.from_dict(
        {
            "id": fields.UUID(required=True),
            "kind": fields.String(required=True, validate=validate.Equal(kind.value)),
            "payload": fields.Nested(payload_schema, required=True),
        },
        name=payload_schema.__name__.replace("Payload", "CommandRequest"),
    )
    return schema_type()


class CommandRequestSchema(BaseSchema):
    """A union on `kind`. The OpenAPI document lists `variants` under `oneOf`."""

    variants: ClassVar = {kind: _create_variant_schema(kind) for kind in PAYLOAD_SCHEMAS}

    kind = fields.String(required=True, validate=validate.OneOf(PAYLOAD_SCHEMAS))

    def load(self, data: Any, **kwargs: Any) -> CommandSubmission:
        kind = CommandKind(super().load(data, unknown=EXCLUDE)["kind"])
        variant = self.variants[kind]
        body = variant.load(data)
        return CommandSubmission(body["id"], kind, body["payload"], variant.dump(body)["payload"])


class ProgramRequestSchema(ProgramFieldsSchema):
    id = fields.UUID(required=True)

    @post_load
    def build_submission(self, data: dict[str, Any], **kwargs: Any) -> CommandSubmission:
        program = build_program(data)
        request = requests.SettingRequest(ConfigChanges(program=program))
        return CommandSubmission(data["id"], CommandKind.PROGRAM, request, self.dump(program))
