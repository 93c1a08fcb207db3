from collections.abc import Iterator
from typing import Any

from marshmallow import EXCLUDE, Schema, fields, missing, post_dump
from marshmallow.exceptions import SCHEMA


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
        """Read a plain attribute directly, since a thermostat's state has over 150 of them."""
        if not isinstance(obj, dict) and (value := getattr(obj, attr, missing)) is not missing:
            return value
        return super().get_attribute(obj, attr, default)


class ExtensibleSchema(BaseSchema):
    """For responses and device messages, whose older readers must accept a new key."""

    class Meta:
        unknown = EXCLUDE


class SparseSchema(ExtensibleSchema):
    """Omits the keys whose value is None."""

    @post_dump
    def omit_nulls(self, data: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        return {key: value for key, value in data.items() if value is not None}
