"""Request bodies of commands. Each loads as a `CommandSubmission`."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import timedelta
from typing import Any, ClassVar
from uuid import UUID

from marshmallow import (
    EXCLUDE,
    Schema,
    ValidationError,
    fields,
    post_load,
    pre_dump,
    pre_load,
    validate,
    validates_schema,
)

from tepore.domain import requests
from tepore.domain.band_extension import EXTENSION_CHOICES_MINUTES
from tepore.domain.command_enums import CommandKind
from tepore.domain.override_changes import MAX_OVERRIDE_DURATION
from tepore.domain.program import Program
from tepore.domain.thermostat_config import ConfigChanges, ManualReason, OverrideReason, StoredMode
from tepore.limits import MAX_THERMOSTATS_PER_HOME
from tepore.schemas.base import BaseSchema
from tepore.schemas.fields import (
    MIN_INSTANT,
    BoundedList,
    Instant,
    Setpoint,
    StrictInteger,
)
from tepore.schemas.holiday import HolidayFieldsSchema
from tepore.schemas.program import ProgramFieldsSchema, Weekday, build_program
from tepore.schemas.settings import SETTING_COMMANDS


@dataclass(frozen=True)
class CommandSubmission:
    """`payload` is the canonical JSON form of `request`, which the command log keeps."""

    id: UUID
    kind: CommandKind
    request: requests.CommandRequest
    payload: dict[str, Any]
    # The rooms that a request to a home names, if it names any.
    thermostat_ids: Sequence[UUID] | None = None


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


class ActionPayloadSchema(PayloadSchema):
    action_id = fields.UUID(metadata={"description": "Defaults to the command's id."})


class IntervalPayloadSchema(ActionPayloadSchema):
    start_at = Instant(
        allow_none=True,
        metadata={"description": "Null or past is now. If omitted, an edit keeps the start."},
    )

    @pre_load
    def replace_null_start(self, data: Any, **kwargs: Any) -> Any:
        is_null = isinstance(data, dict) and "startAt" in data and data["startAt"] is None
        return data | {"startAt": MIN_INSTANT.isoformat()} if is_null else data


class SetbackPayloadSchema(IntervalPayloadSchema):
    request_type = requests.SetbackRequest
    end_at = Instant()
    setpoint_c = Setpoint()
    reason = fields.Enum(ManualReason, by_value=fields.String, allow_none=True)


class BoostPayloadSchema(IntervalPayloadSchema):
    request_type = requests.BoostRequest
    end_at = Instant()
    minutes = StrictInteger(
        validate=validate.Range(1, MAX_OVERRIDE_DURATION // timedelta(minutes=1))
    )
    setpoint_c = Setpoint()
    reason = fields.String(validate=validate.Equal(OverrideReason.KEEP_WARM.value))

    @validates_schema
    def validate_single_end(self, data: dict[str, Any], **kwargs: Any) -> None:
        if "end_at" in data and "minutes" in data:
            raise ValidationError("Must be omitted when endAt is given.", "minutes")


class HolidayPausePayloadSchema(IntervalPayloadSchema):
    request_type = requests.HolidayPauseRequest
    end_at = Instant(required=True)


class DayProgramPayloadSchema(ActionPayloadSchema):
    request_type = requests.DayProgramRequest
    local_date = fields.Date(data_key="date", required=True)
    weekday = Weekday(required=True)


class FrostOnlyPayloadSchema(ActionPayloadSchema):
    request_type = requests.FrostOnlyRequest


class EndActionPayloadSchema(PayloadSchema):
    request_type = requests.EndActionRequest
    action_ids = BoundedList(
        fields.UUID(), MAX_THERMOSTATS_PER_HOME, required=True, validate=validate.Length(min=1)
    )


class HolidayPayloadSchema(ActionPayloadSchema, HolidayFieldsSchema):
    request_type = requests.HolidayRequest


class CancelHolidayPayloadSchema(PayloadSchema):
    request_type = requests.CancelHolidayRequest


class HeatNowPayloadSchema(PayloadSchema):
    request_type = requests.HeatNowRequest


class SettingPayloadSchema(BaseSchema):
    @post_load
    def build_request(self, data: Any, **kwargs: Any) -> requests.SettingRequest:
        return requests.SettingRequest(data)

    @pre_dump
    def get_changes(self, request: requests.SettingRequest, **kwargs: Any) -> ConfigChanges:
        return request.changes


class ProgramPayloadSchema(ProgramFieldsSchema):
    @post_load
    def build_request(self, data: dict[str, Any], **kwargs: Any) -> requests.SettingRequest:
        return requests.SettingRequest(ConfigChanges(program=build_program(data)))

    @pre_dump
    def get_program(self, request: requests.SettingRequest, **kwargs: Any) -> Program:
        return request.changes["program"]


PAYLOAD_SCHEMAS: dict[CommandKind, type[Schema]] = {
    CommandKind.SETPOINT: SetpointPayloadSchema,
    CommandKind.MODE: ModePayloadSchema,
    CommandKind.EXTEND: ExtendPayloadSchema,
    CommandKind.HOLIDAY: HolidayPayloadSchema,
    CommandKind.CANCEL_HOLIDAY: CancelHolidayPayloadSchema,
    CommandKind.PROGRAM: ProgramPayloadSchema,
    CommandKind.SETBACK: SetbackPayloadSchema,
    CommandKind.BOOST: BoostPayloadSchema,
    CommandKind.HOLIDAY_PAUSE: HolidayPausePayloadSchema,
    CommandKind.DAY_PROGRAM: DayProgramPayloadSchema,
    CommandKind.FROST_ONLY: FrostOnlyPayloadSchema,
    CommandKind.END_ACTION: EndActionPayloadSchema,
    CommandKind.HEAT_NOW: HeatNowPayloadSchema,
} | {
    kind: SettingPayloadSchema.from_dict(
        {name: field}, name=f"{kind[0].upper()}{kind[1:]}PayloadSchema"
    )
    for kind, (name, field) in SETTING_COMMANDS.items()
}


def _create_variants(name: str, **extra_fields: fields.Field[Any]) -> dict[CommandKind, Schema]:
    return {
        kind: BaseSchema.from_dict(
            {
                "id": fields.UUID(required=True),
                "kind": fields.String(required=True, validate=validate.Equal(kind.value)),
                "payload": fields.Nested(payload_schema, required=True),
                **extra_fields,
            },
            name=payload_schema.__name__.replace("Payload", name),
        )()
        for kind, payload_schema in PAYLOAD_SCHEMAS.items()
    }


class CommandRequestSchema(BaseSchema):
    """A union on `kind`. The OpenAPI document lists `variants` under `oneOf`."""

    variants: ClassVar = _create_variants("CommandRequest")

    kind = fields.String(required=True, validate=validate.OneOf(PAYLOAD_SCHEMAS))

    def load(self, data: Any, **kwargs: Any) -> CommandSubmission:
        kind = CommandKind(super().load(data, unknown=EXCLUDE)["kind"])
        variant = self.variants[kind]
        body = variant.load(data)
        request = body["payload"]
        if isinstance(request, requests.ActionRequest) and "actionId" not in data["payload"]:
            body["payload"] = replace(request, action_id=body["id"])
        payload = variant.dump(body)["payload"]
        thermostat_ids = body.get("thermostat_ids")
        return CommandSubmission(body["id"], kind, body["payload"], payload, thermostat_ids)


class HomeCommandRequestSchema(CommandRequestSchema):
    variants: ClassVar = _create_variants(
        "HomeCommandRequest",
        thermostat_ids=BoundedList(
            fields.UUID(), MAX_THERMOSTATS_PER_HOME, validate=validate.Length(min=1)
        ),
    )


class ProgramRequestSchema(ProgramFieldsSchema):
    id = fields.UUID(required=True)

    @post_load
    def build_submission(self, data: dict[str, Any], **kwargs: Any) -> CommandSubmission:
        program = build_program(data)
        request = requests.SettingRequest(ConfigChanges(program=program))
        return CommandSubmission(data["id"], CommandKind.PROGRAM, request, self.dump(program))
