from typing import Any

from marshmallow import EXCLUDE, Schema, fields


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class BaseSchema(Schema):
    """Maps snake_case attributes to camelCase keys, and rejects unknown keys."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class ExtensibleSchema(BaseSchema):
    """For responses and device messages, whose older readers must accept a new key."""

    class Meta:
        unknown = EXCLUDE
