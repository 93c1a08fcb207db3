"""Fields that refuse marshmallow's coercions, such as "20" to a float or "yes" to a boolean."""

import math
from collections.abc import Hashable
from datetime import UTC, datetime
from functools import cache, lru_cache
from typing import Any
from zoneinfo import available_timezones

from marshmallow import Schema, ValidationError, fields, validate

from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE
from tepore.domain.temperature import MAX_SENSOR_TEMPERATURE_C, MIN_SENSOR_TEMPERATURE_C

MIN_ECO_SETPOINT_C = 0
MAX_OFFSET_C = 3.5
OFFSET_STEP_C = 0.1
# Far enough from datetime's own limits that date arithmetic cannot overflow.
MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(3000, 1, 1, tzinfo=UTC)
DUMP_CACHE_SIZE = 16_384


class StrictFloat(fields.Float):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> float:
        if not isinstance(value, int | float):
            raise self.make_error("invalid")
        return super()._deserialize(value, *args, **kwargs)


class StrictInteger(fields.Integer):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(strict=True, **kwargs)


class StrictBoolean(fields.Boolean):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> bool:
        if not isinstance(value, bool):
            raise self.make_error("invalid")
        return value


class Instant(fields.AwareDateTime):
    """An ISO 8601 date-time with an offset, loaded as UTC."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> datetime:
        instant = super()._deserialize(value, *args, **kwargs)
        if not MIN_INSTANT <= instant <= MAX_INSTANT:
            raise ValidationError(f"Must be between {MIN_INSTANT.date()} and {MAX_INSTANT.date()}.")
        return instant.astimezone(UTC)


class SteppedFloat(StrictFloat):
    def __init__(self, minimum: float, maximum: float, step: float, **kwargs: Any) -> None:
        super().__init__(validate=validate.Range(minimum, maximum), **kwargs)
        self.metadata = {**self.metadata, "multipleOf": step}
        self.step = step

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> float:
        number = super()._deserialize(value, *args, **kwargs)
        if not math.isclose(math.remainder(number, self.step), 0, abs_tol=1e-6):
            raise ValidationError(f"Must be a multiple of {self.step}.")
        return round(number, 2)


class Setpoint(SteppedFloat):
    def __init__(
        self,
        minimum: float = FULL_SETPOINT_RANGE.min_c,
        maximum: float = FULL_SETPOINT_RANGE.max_c,
        **kwargs: Any,
    ) -> None:
        super().__init__(minimum, maximum, FULL_SETPOINT_RANGE.step_c, **kwargs)


class EcoSetpoint(Setpoint):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(minimum=MIN_ECO_SETPOINT_C, **kwargs)


class Offset(SteppedFloat):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(-MAX_OFFSET_C, MAX_OFFSET_C, step=OFFSET_STEP_C, **kwargs)


class SensorTemperature(StrictFloat):
    def __init__(self, **kwargs: Any) -> None:
        sensor_range = validate.Range(MIN_SENSOR_TEMPERATURE_C, MAX_SENSOR_TEMPERATURE_C)
        super().__init__(validate=sensor_range, **kwargs)


class NullIfInvalid(fields.Field[Any]):
    """Loads a value that inner_field refuses as None, so that the rest of a report still counts."""

    def __init__(self, inner_field: fields.Field[Any], **kwargs: Any) -> None:
        super().__init__(allow_none=True, **kwargs)
        self.inner_field = inner_field

    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        return self.inner_field.serialize("value", {"value": value})

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        try:
            return self.inner_field.deserialize(value)
        except ValidationError:
            return None


@cache
def _list_time_zones() -> set[str]:
    # These two are files in the system's zone directory that name no place.
    return available_timezones() - {"Factory", "localtime"}


class TimeZone(fields.String):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        name = super()._deserialize(value, *args, **kwargs)
        if name not in _list_time_zones():
            raise ValidationError("Must be an IANA time zone, such as Europe/Rome.")
        return name


class CachedNested(fields.Nested):
    """Dumps each distinct immutable value once. Results share their nested values: edit none."""

    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:  # type: ignore[override]
        if value is None:
            return None
        if self.many:
            return [dump_cached(self.schema, item).copy() for item in value]
        return dump_cached(self.schema, value).copy()


@lru_cache(maxsize=DUMP_CACHE_SIZE)
def dump_cached(schema: Schema, value: Hashable) -> Any:
    return schema.dump(value, many=False)


class BoundedList(fields.List[Any]):
    """Refuses an oversized list before loading its items, so that the error stays short.

    Up to surplus_count items beyond max_length are loaded, for a schema validator that refuses
    them with a more exact error.
    """

    def __init__(
        self, item_field: fields.Field[Any], max_length: int, surplus_count: int = 0, **kwargs: Any
    ) -> None:
        super().__init__(item_field, metadata={"maxItems": max_length}, **kwargs)
        self.max_length = max_length
        self.surplus_count = surplus_count

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list) and len(value) > self.max_length + self.surplus_count:
            raise ValidationError(f"Must have at most {self.max_length} items, not {len(value)}.")
        return super()._deserialize(value, *args, **kwargs)
