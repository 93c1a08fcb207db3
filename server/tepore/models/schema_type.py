from collections.abc import Callable
from functools import lru_cache
from typing import Any

from marshmallow import Schema
from sqlalchemy import ColumnElement, Dialect, Text, TypeDecorator, cast, type_coerce
from sqlalchemy.dialects.postgresql import JSONB

# Each entry can be a bridge's whole inventory.
SCHEMA_CACHE_SIZE = 128


class ParsedText(TypeDecorator[Any]):
    impl = Text
    cache_ok = True

    def __init__(self, parse_text: Callable[[str], object]) -> None:
        super().__init__()
        self.parse_text = parse_text

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self.parse_text(value)


def select_as_text(
    column: ColumnElement[Any], parse_text: Callable[[str], object]
) -> ColumnElement[Any]:
    """Read a JSONB column as text, by which `parse_text` can cache its immutable results."""
    return type_coerce(cast(column, Text), ParsedText(parse_text))


class SchemaType(TypeDecorator[Any]):
    """A JSONB column that is read and written through a marshmallow schema."""

    impl = JSONB
    cache_ok = True

    def __init__(self, schema_class: type[Schema]) -> None:
        super().__init__(none_as_null=True)
        self.schema_class = schema_class
        self._schema = schema_class()

    def process_bind_param(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self._schema.dump(value)

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self._schema.load(value)


class CachedSchemaType(SchemaType):
    """For a large value that one request reads several times. Never modify what it loads."""

    cache_ok = True

    def __init__(self, schema_class: type[Schema]) -> None:
        super().__init__(schema_class)
        self._parse_text = lru_cache(SCHEMA_CACHE_SIZE)(self._schema.loads)

    def column_expression(self, column: ColumnElement[Any]) -> ColumnElement[Any]:
        return select_as_text(column, self._parse_text)
