from typing import Any

from marshmallow import Schema
from sqlalchemy import Dialect, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB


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
