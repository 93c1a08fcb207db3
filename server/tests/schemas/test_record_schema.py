from unittest.mock import patch
from uuid import uuid4

from hypothesis import given
from marshmallow import Schema

from tepore.domain.protocol import PROTOCOL_VERSION
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE
from tepore.schemas.base import JSON_FIELDS, RecordSchema
from tepore.schemas.thermostats import RoomStatusSchema
from tepore.services.thermostats.room_decisions import Room
from tepore.services.thermostats.room_status import compute_room_status
from tests.domain.test_setpoint_properties import generate_scenario, seeded


def use_marshmallow_dump():
    return patch.object(RecordSchema, "dump", Schema.dump)


@seeded
@given(generate_scenario())
def test_dump_of_a_status_equals_that_of_marshmallow(scenario):
    room = Room(uuid4(), True, PROTOCOL_VERSION, FULL_SETPOINT_RANGE)
    status = compute_room_status(room, *scenario)
    with use_marshmallow_dump():
        expected_dump = RoomStatusSchema().dump(status)

    assert RoomStatusSchema().dump(status) == expected_dump


def list_subclasses(base):
    return [item for child in base.__subclasses__() for item in (child, *list_subclasses(child))]


def test_no_record_schema_has_a_field_whose_formatting_it_would_skip(app):
    skipped_fields = [
        f"{schema.__name__}.{name}"
        for schema in list_subclasses(RecordSchema)
        for name, field in schema().dump_fields.items()
        if isinstance(field, JSON_FIELDS)
        and not type(field)._serialize.__module__.startswith("marshmallow")
    ]

    assert skipped_fields == []


def test_dump_of_a_home_list_equals_that_of_marshmallow(owner, member, thermostat, home_bridge):
    with use_marshmallow_dump():
        expected_reply = owner.get("/homes").json

    assert owner.get("/homes").json == expected_reply
