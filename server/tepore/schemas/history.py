from datetime import date
from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from tepore.domain.history_periods import DAY_RETENTION, DateRange, Resolution
from tepore.schemas.base import BaseSchema, ExtensibleSchema, RecordSchema
from tepore.schemas.fields import Instant

# Far enough from the limits of `date` that the period before or after cannot overflow.
SUPPORTED_DATES = (date(2000, 1, 1), date(2999, 12, 31))
MAX_DAY_COUNTS = {
    Resolution.FIVE_MINUTES: 7,
    Resolution.DAY: 366,
    Resolution.MONTH: DAY_RETENTION.days,
}


def _validate_date(value: date) -> None:
    validate.Range(*SUPPORTED_DATES, error="Must be between {min} and {max}.")(value)


class DateRangeQuerySchema(BaseSchema):
    """Loads two dates of the home's time zone, both included, as `dates`."""

    start_date = fields.Date(required=True, validate=_validate_date)
    end_date = fields.Date(required=True, validate=_validate_date)

    def get_max_day_count(self, query: dict[str, Any]) -> int:
        return DAY_RETENTION.days

    @validates_schema
    def validate_day_count(self, query: dict[str, Any], **_kwargs: Any) -> None:
        day_count = DateRange(query["start_date"], query["end_date"]).day_count
        if day_count < 1:
            raise ValidationError("Must not be before startDate.", "end_date")
        if day_count > (max_day_count := self.get_max_day_count(query)):
            message = f"The range has {day_count} days; the maximum is {max_day_count}."
            raise ValidationError(message, "end_date")

    @post_load
    def build_date_range(self, query: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
        return {"dates": DateRange(query.pop("start_date"), query.pop("end_date")), **query}


class HistoryQuerySchema(DateRangeQuerySchema):
    resolution = fields.Enum(Resolution, by_value=True, required=True)

    def get_max_day_count(self, query: dict[str, Any]) -> int:
        return MAX_DAY_COUNTS[query["resolution"]]


class HistoryTotalsSchema(RecordSchema):
    """A value is null if the device reported nothing from which to calculate it."""

    heating_seconds = fields.Integer(
        attribute="known_heating_seconds", required=True, allow_none=True
    )
    average_c = fields.Float(required=True, allow_none=True)
    min_c = fields.Float(required=True, allow_none=True)
    max_c = fields.Float(required=True, allow_none=True)


class HistorySummarySchema(RecordSchema):
    start_date = fields.Date(required=True)
    totals = fields.Nested(HistoryTotalsSchema, required=True)


class HistorySegmentSchema(ExtensibleSchema):
    starts_at = Instant(required=True)
    measured_c = fields.List(fields.Float(allow_none=True), required=True)
    setpoint_c = fields.List(fields.Float(allow_none=True), required=True)
    heating_seconds = fields.List(fields.Integer(), required=True)


class HistorySchema(ExtensibleSchema):
    as_of = Instant(required=True)
    starts_at = Instant(required=True)
    ends_at = Instant(required=True)
    first_date = fields.Date(required=True)
    totals = fields.Nested(HistoryTotalsSchema, required=True)
    heating_change_seconds = fields.Integer(required=True, allow_none=True)
    summaries = fields.List(fields.Nested(HistorySummarySchema), required=True)
    segments = fields.List(fields.Nested(HistorySegmentSchema), required=True)
