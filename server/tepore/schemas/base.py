from collections.abc import Callable, Iterator
from functools import cache, cached_property
from operator import attrgetter
from typing import Any

from marshmallow import EXCLUDE, Schema, fields, post_dump
from marshmallow.exceptions import SCHEMA

# Their values need no formatting.
JSON_FIELDS = (fields.Boolean, fields.Float, fields.Integer, fields.String)

_create_getter = cache(attrgetter)


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, list[str]]]:
    """Yield marshmallow's nested `messages` by dotted path, such as `days.0.bands.1.start`."""
    if not isinstance(messages, dict):
        yield ".".join(path) or "body", messages
        return
    for key, nested_messages in messages.items():
        yield from flatten_messages(nested_messages, path if key == SCHEMA else (*path, str(key)))


class BaseSchema(Schema):
    """Maps snake_case attributes to camelCase keys, and rejects unknown keys."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        """Read an attribute, or a dotted path of them, without first trying it as a key."""
        try:
            if not isinstance(obj, dict):
                return _create_getter(attr)(obj)
        except AttributeError:
            pass
        return super().get_attribute(obj, attr, default)


class ExtensibleSchema(BaseSchema):
    """For responses and device messages, whose older readers must accept a new key."""

    class Meta:
        unknown = EXCLUDE


class RecordSchema(ExtensibleSchema):
    """Dumps what its base class would, in fewer calls, for a record that a reply repeats.

    It needs two or more fields. An object other than a dict must have an attribute of the right
    type for each of them, and runs no `pre_dump` or `post_dump` hook.
    """

    @cached_property
    def _read_values(self) -> Callable[[object], tuple[Any, ...]]:
        return attrgetter(*(field.attribute or name for name, field in self.dump_fields.items()))

    @cached_property
    def _keys(self) -> list[str | None]:
        return [field.data_key for field in self.dump_fields.values()]

    @cached_property
    def _formatted_fields(self) -> list[fields.Field[Any]]:
        return [field for field in self.dump_fields.values() if not isinstance(field, JSON_FIELDS)]

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        if self.many if many is None else many:
            return [self.dump(item, many=False) for item in obj]
        if isinstance(obj, dict):
            return super().dump(obj, many=False)
        data = dict(zip(self._keys, self._read_values(obj), strict=True))
        for field in self._formatted_fields:
            if (value := data[field.data_key]) is not None:
                data[field.data_key] = field._serialize(value, field.name, obj)
        return data


class SparseSchema(ExtensibleSchema):
    """Omits the keys whose value is None."""

    @post_dump
    def omit_nulls(self, data: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        return {key: value for key, value in data.items() if value is not None}
