"""How routes and schemas appear in `openapi.json`, from which the app's client is generated."""

import re
from enum import StrEnum
from typing import Any

from apispec.ext.marshmallow import MarshmallowPlugin
from apispec.ext.marshmallow.openapi import OpenAPIConverter
from flask import Flask
from flask_smorest import Api
from flask_smorest.spec.plugins import FlaskPlugin
from marshmallow import Schema, fields
from werkzeug.routing import Rule

from tepore.api.published_limits import PUBLISHED_LIMITS
from tepore.api.versioning import API_VERSION
from tepore.schemas.base import convert_to_camel_case
from tepore.schemas.errors import ErrorReplySchema
from tepore.schemas.live_events import EVENT_SCHEMAS


class TeporeApi(Api):  # type: ignore[misc]  # flask-smorest has no type annotations.
    ERROR_SCHEMA = ErrorReplySchema


class CamelCasePathPlugin(FlaskPlugin):  # type: ignore[misc]
    """Documents the rule `/homes/<uuid:home_id>` as `/homes/{homeId}`."""

    def flaskpath2openapi(self, path: str) -> str:
        openapi_path = super().flaskpath2openapi(path)
        return re.sub(r"(?<={)\w+", lambda match: convert_to_camel_case(match[0]), openapi_path)

    def rule_to_params(self, rule: Rule) -> list[dict[str, Any]]:
        parameters = super().rule_to_params(rule)
        return [
            {**parameter, "name": convert_to_camel_case(parameter["name"])}
            for parameter in parameters
        ]


class SchemaConverter(OpenAPIConverter):
    def field2property(self, field: fields.Field[Any]) -> dict[str, Any]:
        """Document an enum once, under its class name, so that the client gets a named type."""
        if not isinstance(field, fields.Enum) or not issubclass(field.enum, StrEnum):
            return super().field2property(field)
        name = field.enum.__name__
        if name not in self.spec.components.schemas:
            values = [member.value for member in field.enum]
            self.spec.components.schema(name, {"type": "string", "enum": values})
        reference = {"$ref": f"#/components/schemas/{name}"}
        schema = {"anyOf": [reference, {"type": "null"}]} if field.allow_none else reference
        return {**schema, **self.field2default(field)} if field.required else schema

    def schema2jsonschema(self, schema: Schema) -> dict[str, Any]:
        """Document a schema that has `variants` as their union."""
        if variants := getattr(schema, "variants", None):
            return {"oneOf": [self.resolve_nested_schema(item) for item in variants.values()]}  # type: ignore[no-untyped-call]
        json_schema: dict[str, Any] = super().schema2jsonschema(schema)  # type: ignore[no-untyped-call]
        return json_schema


class SchemaPlugin(MarshmallowPlugin):
    Converter = SchemaConverter


def create_api(app: Flask) -> Api:
    api = TeporeApi(
        app,
        spec_kwargs={
            "title": "Tepore API",
            "version": str(API_VERSION),
            "openapi_version": "3.1.0",
            "flask_plugin": CamelCasePathPlugin(),
            "marshmallow_plugin": SchemaPlugin(),
            "security": [{"sessionToken": []}],
        },
    )
    api.spec.components.security_scheme("sessionToken", {"type": "http", "scheme": "bearer"})
    api.spec.components.schema("ApiVersion", {"type": "integer", "const": API_VERSION})
    limits = {
        name: {"type": "number", "default": value} for name, value in PUBLISHED_LIMITS.items()
    }
    api.spec.components.schema("Limits", _describe_object(limits))
    events = {}
    for event_name, schema in EVENT_SCHEMAS.items():
        schema_name = type(schema).__name__.removesuffix("Schema")
        api.spec.components.schema(schema_name, schema=schema)
        events[event_name.value] = {"$ref": f"#/components/schemas/{schema_name}"}
    api.spec.components.schema("LiveEvents", _describe_object(events))
    return api


def _describe_object(properties: dict[str, Any]) -> dict[str, Any]:
    return {"type": "object", "properties": properties, "required": list(properties)}
