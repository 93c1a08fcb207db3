import json
import re
from datetime import time
from functools import lru_cache
from itertools import pairwise
from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from tepore.domain.local_time import MIDNIGHT
from tepore.domain.program import (
    BAND_STEP_MINUTES,
    SCENARIO_COUNTS,
    WEEKDAYS,
    Band,
    DayProgram,
    Program,
)
from tepore.domain.starting_weeks import RoomKind
from tepore.limits import MAX_THERMOSTATS_PER_HOME
from tepore.schemas.base import BaseSchema, ExtensibleSchema, RecordSchema
from tepore.schemas.fields import BoundedList, CachedNested, Setpoint, StrictInteger

WEEKDAY_NAMES = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")
CLOCK_TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"


class BandStart(fields.Field[time]):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(metadata={"type": "string", "pattern": CLOCK_TIME_PATTERN}, **kwargs)

    def _serialize(self, value: time | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else value.isoformat("minutes")

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> time:
        if not isinstance(value, str) or not re.fullmatch(CLOCK_TIME_PATTERN, value):
            raise ValidationError("Must be a time of day as HH:MM.")
        start = time.fromisoformat(value)
        if start.minute % BAND_STEP_MINUTES:
            raise ValidationError(f"Must be on a {BAND_STEP_MINUTES}-minute step.")
        return start


class Weekday(StrictInteger):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Range(WEEKDAYS[0], WEEKDAYS[-1]), **kwargs)


class BandSchema(ExtensibleSchema):
    start = BandStart(required=True)
    setpoint_c = Setpoint(required=True)

    @post_load
    def build_band(self, data: dict[str, Any], **kwargs: Any) -> Band:
        return Band(**data)


class DayProgramSchema(RecordSchema):
    weekday = Weekday(required=True)
    bands = BoundedList(CachedNested(BandSchema), max(SCENARIO_COUNTS), required=True)

    @validates_schema
    def validate_starts(self, data: dict[str, Any], **kwargs: Any) -> None:
        bands: list[Band] = data["bands"]
        errors = {
            index: {"start": [f"Must be after the previous start, {previous.start:%H:%M}."]}
            for index, (previous, band) in enumerate(pairwise(bands), start=1)
            if band.start <= previous.start
        }
        if bands and bands[0].start != MIDNIGHT:
            errors[0] = {"start": ["The first band must start at 00:00."]}
        if errors:
            raise ValidationError({"bands": errors})

    @post_load
    def build_day(self, data: dict[str, Any], **kwargs: Any) -> DayProgram:
        return DayProgram(data["weekday"], tuple(data["bands"]))

    def handle_error(self, error: ValidationError, data: Any, **kwargs: Any) -> None:
        """Name the day in each message, since the field path holds only a list index."""
        if isinstance(error.valid_data, dict) and "weekday" in error.valid_data:
            day_name = WEEKDAY_NAMES[error.valid_data["weekday"]]
            raise ValidationError(_prefix_messages(error.messages, f"{day_name}: ")) from error


class ProgramFieldsSchema(BaseSchema):
    """A program's fields and rules, for a schema that adds fields of its own."""

    scenario_count = StrictInteger(required=True, validate=validate.OneOf(SCENARIO_COUNTS))
    days = BoundedList(
        CachedNested(DayProgramSchema), len(WEEKDAYS), surplus_count=len(WEEKDAYS), required=True
    )

    @validates_schema
    def validate_weekdays(self, data: dict[str, Any], **kwargs: Any) -> None:
        weekdays = [day.weekday for day in data["days"]]
        errors = [
            f"{name}: weekday {weekday} is {'repeated' if weekday in weekdays else 'missing'}."
            for weekday, name in enumerate(WEEKDAY_NAMES)
            if weekdays.count(weekday) != 1
        ]
        if errors:
            raise ValidationError(errors, "days")

    @validates_schema
    def validate_band_counts(self, data: dict[str, Any], **kwargs: Any) -> None:
        count = data["scenario_count"]
        errors = {
            index: {"bands": [f"{WEEKDAY_NAMES[day.weekday]}: Must have exactly {count} bands."]}
            for index, day in enumerate(data["days"])
            if len(day.bands) != count
        }
        if errors:
            raise ValidationError({"days": errors})


class ProgramSchema(ExtensibleSchema, ProgramFieldsSchema):
    @post_load
    def build_result(self, data: dict[str, Any], **kwargs: Any) -> Program:
        return build_program(data)


class CachedProgram(fields.Nested):
    """Validates each distinct program once, since nearly every config repeats the last one's."""

    def __init__(self) -> None:
        super().__init__(ProgramSchema)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Program:
        try:
            return _load_program(json.dumps(value))
        except RecursionError as error:
            raise ValidationError("Is nested too deeply.") from error


# A bridge runs one program for each room of a home.
@lru_cache(maxsize=2 * MAX_THERMOSTATS_PER_HOME)
def _load_program(text: str) -> Program:
    program: Program = ProgramSchema().load(json.loads(text))
    return program


class StartingWeekSchema(ExtensibleSchema, ProgramFieldsSchema):
    room_kind = fields.Enum(RoomKind, by_value=True, required=True)


class StartingWeekListSchema(ExtensibleSchema):
    weeks = fields.Nested(StartingWeekSchema, many=True, required=True)


def build_program(data: dict[str, Any]) -> Program:
    """Build a Program from data that ProgramFieldsSchema has loaded."""
    days = sorted(data["days"], key=lambda day: day.weekday)
    return Program(data["scenario_count"], tuple(days))


def _prefix_messages(messages: Any, prefix: str) -> Any:
    if isinstance(messages, dict):
        return {key: _prefix_messages(nested, prefix) for key, nested in messages.items()}
    return [prefix + message for message in messages]
