from collections.abc import Iterable
from datetime import datetime
from typing import Any

import orjson
from marshmallow import ValidationError, fields, validate, validates_schema

from tepore.domain.geo_away import Presence
from tepore.domain.sharing import Role
from tepore.limits import MAX_THERMOSTATS_PER_HOME
from tepore.schemas.base import BaseSchema, ExtensibleSchema, RecordSchema
from tepore.schemas.bridges import BridgeSummarySchema
from tepore.schemas.fields import (
    BoundedList,
    Instant,
    StrictBoolean,
    StrictFloat,
    StrictInteger,
    TimeZone,
)
from tepore.schemas.text_fields import Name
from tepore.schemas.thermostats import ThermostatSchema

MIN_RADIUS_M = 200
MAX_RADIUS_M = 5000


class MemberSchema(RecordSchema):
    user_id = fields.UUID(required=True)
    email = fields.String(required=True, attribute="user.email")
    display_name = fields.String(required=True, attribute="user.display_name")
    role = fields.Enum(Role, by_value=True, required=True)
    geo_participating = fields.Boolean(required=True)
    geo_session_id = fields.UUID(required=True, allow_none=True)
    presence = fields.Enum(Presence, by_value=True, required=True)
    presence_at = Instant(required=True, allow_none=True)
    presence_reported_at = Instant(required=True, allow_none=True)


class HomeSchema(RecordSchema):
    id = fields.UUID(required=True, attribute="home.id")
    as_of = Instant(required=True)
    name = fields.String(required=True, attribute="home.name")
    owner_id = fields.UUID(required=True, attribute="home.owner_id")
    time_zone = fields.String(required=True, attribute="home.time_zone")
    lat = fields.Float(required=True, allow_none=True, attribute="home.lat")
    lng = fields.Float(required=True, allow_none=True, attribute="home.lng")
    radius_m = fields.Integer(required=True, attribute="home.radius_m")
    geo_enabled = fields.Boolean(required=True, attribute="home.geo_enabled")
    geo_away_since = Instant(required=True, allow_none=True, attribute="home.geo_away_since")
    geo_away_starts_at = Instant(required=True, allow_none=True)
    created_at = Instant(required=True, attribute="home.created_at")
    room_order = fields.List(
        fields.UUID(), required=True, attribute="home.room_order", metadata={"default": []}
    )
    bridge = fields.Nested(BridgeSummarySchema, allow_none=True)
    members = fields.List(fields.Nested(MemberSchema), required=True, attribute="home.memberships")


class HomeListSchema(ExtensibleSchema):
    as_of = Instant(required=True)
    homes = fields.List(fields.Nested(HomeSchema), required=True)
    thermostats = fields.List(fields.Nested(ThermostatSchema), required=True)


_home_list_schema = HomeListSchema()
_thermostat_schema = ThermostatSchema()


def encode_home_list(
    as_of: datetime, homes: Iterable[object], thermostats: Iterable[object]
) -> bytes:
    """Encode a HomeListSchema one thermostat at a time, so that no single step takes long."""
    head = orjson.dumps(_home_list_schema.dump({"as_of": as_of, "homes": homes}))
    chunks = [head.removesuffix(b"}"), b',"thermostats":[']
    for index, state in enumerate(thermostats):
        chunks += [b"," if index else b"", orjson.dumps(_thermostat_schema.dump(state))]
    # Joined once, because no other request runs during a copy of up to 10 MB.
    return b"".join([*chunks, b"]}"])


class CreateHomeRequestSchema(BaseSchema):
    name = Name(required=True)
    time_zone = TimeZone(required=True)


class UpdateHomeRequestSchema(BaseSchema):
    name = Name()
    time_zone = TimeZone()
    lat = StrictFloat(validate=validate.Range(-90, 90))
    lng = StrictFloat(validate=validate.Range(-180, 180))
    radius_m = StrictInteger(validate=validate.Range(MIN_RADIUS_M, MAX_RADIUS_M))
    geo_enabled = StrictBoolean()

    @validates_schema
    def validate_coordinate_pair(self, data: dict[str, Any], **_kwargs: Any) -> None:
        if ("lat" in data) != ("lng" in data):
            missing_field = "lng" if "lat" in data else "lat"
            raise ValidationError("lat and lng must be sent together.", missing_field)


class RoomOrderRequestSchema(BaseSchema):
    thermostat_ids = BoundedList(fields.UUID(), MAX_THERMOSTATS_PER_HOME, required=True)


class TransferHomeRequestSchema(BaseSchema):
    new_owner_id = fields.UUID(required=True)
