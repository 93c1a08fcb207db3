from typing import Any

from marshmallow import ValidationError, fields, pre_dump, validate

from tepore.domain.actions import Action, ActionKind
from tepore.domain.activity import ActivityCursor, ActivityOutcome, EventKind
from tepore.domain.command_enums import CommandKind
from tepore.domain.holiday import HolidayAction
from tepore.domain.thermostat_config import ManualReason, OverrideReason, StoredMode
from tepore.schemas.actions import ActionSchema
from tepore.schemas.base import ExtensibleSchema, RecordSchema
from tepore.schemas.fields import Instant
from tepore.schemas.history import DateRangeQuerySchema
from tepore.schemas.settings import OptionalFieldsSchema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
ACTIVITY_KINDS = [kind.value for kind in (*CommandKind, *EventKind)]
# Never extend this list: a client that sends no `kinds` may reject a page with any other.
DEFAULT_KINDS = (
    "setpoint",
    "mode",
    "power",
    "extend",
    "holiday",
    "cancelHoliday",
    "offset",
    "eco",
    "program",
    "dialTurned",
    "holidayStarted",
    "holidayEnded",
    "geoAwayStarted",
    "geoAwayEnded",
    "arrival",
)


class Cursor(fields.Field[ActivityCursor]):
    """An ActivityCursor as a string that needs no escaping in a URL."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(metadata={"type": "string"}, **kwargs)

    def _serialize(self, value: ActivityCursor | None, *_args: Any, **_kwargs: Any) -> str | None:
        return None if value is None else f"{value.occurred_at:%Y%m%dT%H%M%S.%fZ}_{value.id}"

    def _deserialize(self, value: str, *_args: Any, **_kwargs: Any) -> ActivityCursor:
        instant, _, entry_id = value.partition("_")
        try:
            return ActivityCursor(
                Instant().deserialize(instant), fields.UUID().deserialize(entry_id)
            )
        except ValidationError as error:
            raise ValidationError("Must be the nextCursor of an earlier page.") from error


class ActivityQuerySchema(DateRangeQuerySchema):
    kinds = fields.List(
        fields.String(),
        load_default=list(DEFAULT_KINDS),
        metadata={"description": "A kind that this server does not know matches nothing."},
    )
    cursor = Cursor()
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE)
    )


class ActivityAuthorSchema(RecordSchema):
    id = fields.UUID(required=True)
    email = fields.String(required=True)
    display_name = fields.String(required=True)


class ActivityDetailsSchema(OptionalFieldsSchema):
    """The payload values that describe a change. Which are present depends on the kind."""

    setpoint_c = fields.Float(allow_none=True)
    mode = fields.Enum(StoredMode, by_value=True)
    manual_until = Instant(allow_none=True)
    manual_reason = fields.Enum(ManualReason, by_value=True, allow_none=True)
    minutes = fields.Integer()
    start_at = Instant()
    end_at = Instant()
    action = fields.Enum(HolidayAction, by_value=True)
    antifreeze_c = fields.Float()
    action_kind = fields.Enum(ActionKind, by_value=True)
    reason = fields.Enum(OverrideReason, by_value=True)
    date = fields.Date()
    weekday = fields.Integer()
    name = fields.String()
    previous_name = fields.String()

    @pre_dump
    def load_stored_json(self, details: dict[str, object], **_kwargs: Any) -> Any:
        return self.load(details)


class ActivityEntrySchema(RecordSchema):
    id = fields.UUID(required=True)
    kind = fields.String(required=True, validate=validate.OneOf(ACTIVITY_KINDS))
    occurred_at = Instant(required=True)
    outcome = fields.Enum(ActivityOutcome, by_value=True, required=True)
    author = fields.Nested(ActivityAuthorSchema, required=True, allow_none=True)
    details = fields.Nested(ActivityDetailsSchema, required=True)


class ActivityPageSchema(ExtensibleSchema):
    entries = fields.List(fields.Nested(ActivityEntrySchema), required=True)
    next_cursor = Cursor(required=True, allow_none=True)


_action_details_schema = ActionSchema(exclude=("id", "status", "holiday_action"))


def dump_action_details(action: Action) -> dict[str, Any]:
    """Return an action in the JSON form that ActivityDetailsSchema reads."""
    details = _action_details_schema.dump(action)
    details["actionKind"] = details.pop("kind")
    return {key: value for key, value in details.items() if value is not None}
