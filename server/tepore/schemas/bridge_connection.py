"""The bodies of `POST /bridges/connect`, which `tepore-bridge connect` calls."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any

from marshmallow import fields, post_load

from tepore.limits import MAX_THERMOSTATS_PER_HOME
from tepore.schemas.base import BaseSchema, ExtensibleSchema
from tepore.schemas.bridge_messages import Serial, ZigbeeId
from tepore.schemas.fields import BoundedList


@dataclass(frozen=True)
class ProvisionedValve:
    """A `[[devices]]` entry of bridge.toml."""

    valve_id: str
    serial: str
    password: str | None = field(repr=False)


@dataclass(frozen=True, kw_only=True)
class BridgeCredentials:
    serial: str
    password: str = field(repr=False)
    broker_url: str
    topic_prefix: str
    home_name: str
    room_serials: Sequence[str]


class ProvisionedValveSchema(BaseSchema):
    valve_id = ZigbeeId(required=True)
    serial = Serial(required=True)
    password = fields.String(required=True, allow_none=True)

    @post_load
    def build_valve(self, data: dict[str, Any], **kwargs: Any) -> ProvisionedValve:
        return ProvisionedValve(**data)


class ConnectBridgeRequestSchema(BaseSchema):
    # Parsed by the service, so that a mistyped code and an unknown one get the same error code.
    code = fields.String(required=True)
    valves = BoundedList(
        fields.Nested(ProvisionedValveSchema), MAX_THERMOSTATS_PER_HOME, load_default=list
    )


class BridgeCredentialsSchema(ExtensibleSchema):
    serial = Serial(required=True)
    password = fields.String(required=True)
    broker_url = fields.String(required=True)
    topic_prefix = fields.String(required=True)
    home_name = fields.String(required=True)
    room_serials = fields.List(Serial(), required=True)
