import json

import pytest
from marshmallow import ValidationError

from tepore.domain.commands import decide_changes
from tepore.domain.requests import ExtendRequest
from tepore.domain.thermostat_config import ThermostatConfig
from tepore.schemas.device_messages import CONFIG_CODEC, TELEMETRY_CODEC, build_topic, parse_topic
from tepore.schemas.thermostat_config import dump_changes, load_changes
from tests.support.configs import build_config, parse_time

MINIMAL_TELEMETRY = {
    "configVersion": 0,
    "measuredRawC": None,
    "heatingActive": None,
    "firmwareVersion": "1.0",
}


def decode_telemetry(**fields):
    return TELEMETRY_CODEC.decode_message(json.dumps(MINIMAL_TELEMETRY | fields).encode())


def test_key_from_newer_firmware_is_ignored():
    assert decode_telemetry(humidity=40) == decode_telemetry()


@pytest.mark.parametrize(
    ("key", "value"),
    [
        ("configVersion", -1),
        ("configVersion", 2**53),
        ("firmwareVersion", "1.0\0"),
        ("setpointRange", {"minC": 30, "maxC": 7, "stepC": 1}),
        ("setpointRange", {"minC": 7.5, "maxC": 30, "stepC": 1}),
        ("setpointRange", {"minC": 7, "maxC": 30, "stepC": 0}),
    ],
)
def test_implausible_telemetry_is_rejected(key, value):
    with pytest.raises(ValidationError, match=key):
        decode_telemetry(**{key: value})


@pytest.mark.parametrize(
    "payload", [b"", b"\xff", b"null", b"[]", pytest.param(b"[" * 10_000, id="deep")]
)
def test_malformed_payload_raises_a_validation_error(payload):
    with pytest.raises(ValidationError):
        TELEMETRY_CODEC.decode_message(payload)


def test_topic_prefix_can_have_several_levels():
    assert parse_topic(build_topic("eu/thermostats", "TP-1", "ack")) == ("TP-1", "ack")


def test_changes_survive_serialization():
    changes = decide_changes(build_config(), ExtendRequest(60), parse_time("12:00"))

    assert load_changes(dump_changes(changes)) == changes


def test_telemetry_without_a_protocol_version_is_version_1():
    assert decode_telemetry().protocol_version == 1


def test_every_config_field_but_the_time_zone_has_a_default():
    payload = b'{"configVersion": 1, "config": {"timeZone": "Europe/Rome"}}'

    assert CONFIG_CODEC.decode_message(payload).config == ThermostatConfig(time_zone="Europe/Rome")


@pytest.mark.parametrize(
    ("key", "value"),
    [
        ("measuredRawC", float("nan")),
        ("measuredRawC", -127),
        ("measuredRawC", 85),
        ("measuredRawC", "warm"),
        ("measuredRawC", 10**400),
        ("fault", "unknown"),
        ("sensorFault", "unknown"),
        ("battery", {"levelPercent": 255, "isLow": False, "deviceName": None}),
        ("dialTurn", {"setpointC": 21}),
        ("sentAt", "1969-12-31T23:00:00Z"),
    ],
)
def test_implausible_value_is_null_and_the_rest_of_the_report_counts(key, value):
    assert decode_telemetry(**{key: value}) == decode_telemetry()


def test_turn_without_an_order_is_ordered_by_its_time():
    turn = decode_telemetry(dialTurn={"setpointC": 21, "at": "2027-01-11T11:00:00Z"}).dial_turn

    assert turn.order == turn.at
