"""The bridge's TOML config file."""

import json
import tomllib
from dataclasses import dataclass, replace
from pathlib import Path
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate, validates_schema

from tepore.device.broker_address import BrokerAddress, load_tls_context, parse_mqtt_url
from tepore.device.zigbee.device_list import DEFAULT_BASE_TOPIC, build_device_id
from tepore.schemas.base import flatten_messages
from tepore.schemas.device_messages import DEFAULT_TOPIC_PREFIX, SERIAL_PATTERN

validate_topic = validate.Regexp(
    r"[^#+\0]*[^#+\0/]\Z", error="Must be a topic with no wildcard and no final slash."
)


class BridgeConfigError(Exception):
    """The message has one line for each wrong key."""


@dataclass(frozen=True)
class BridgedDevice:
    """A valve that the operator has provisioned as a thermostat."""

    valve_id: str
    serial: str
    server_broker: BrokerAddress


@dataclass(frozen=True)
class BridgeConfig:
    state_directory: Path
    topic_prefix: str
    zigbee_broker: BrokerAddress
    base_topic: str
    devices: list[BridgedDevice]
    bridge_broker: BrokerAddress | None
    """The server's broker with the bridge's own credentials. None until `connect` has run."""


class BrokerUrl(fields.Field[BrokerAddress]):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> BrokerAddress:
        try:
            return parse_mqtt_url(str(value))
        except ValueError as error:
            raise ValidationError(str(error)) from error


class IeeeAddress(fields.String):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        check_format = validate.Regexp(r"0x[0-9a-f]{16}\Z", error="Must be 0x and 16 hex digits.")
        return check_format(super()._deserialize(value, *args, **kwargs).strip().lower())


def validate_ca_file(path: str) -> None:
    try:
        load_tls_context(path)
    except OSError as error:
        raise ValidationError(f"Cannot load certificates from {path}: {error}") from error


class BrokerSchema(Schema):
    url = BrokerUrl(required=True)
    ca_file = fields.String(load_default=None, validate=validate_ca_file)

    @validates_schema
    def validate_tls(self, data: dict[str, Any], **kwargs: Any) -> None:
        if data["ca_file"] and not data["url"].use_tls:
            raise ValidationError("Must start with mqtts:// when ca_file is set.", "url")


class ServerSchema(BrokerSchema):
    topic_prefix = fields.String(load_default=DEFAULT_TOPIC_PREFIX, validate=validate_topic)


class ZigbeeSchema(BrokerSchema):
    base_topic = fields.String(load_default=DEFAULT_BASE_TOPIC, validate=validate_topic)


class CredentialsSchema(Schema):
    serial = fields.String(
        required=True,
        validate=validate.Regexp(
            SERIAL_PATTERN, error="Must be the serial that provisioning printed."
        ),
    )
    password = fields.String(
        load_default=None,
        validate=validate.Length(1, error="Must be the broker password that provisioning printed."),
    )


class DeviceSchema(CredentialsSchema):
    ieee_address = IeeeAddress(required=True)
    endpoint = fields.String(load_default=None)


class BridgeConfigSchema(Schema):
    state_directory = fields.String(load_default="state")
    server = fields.Nested(ServerSchema, required=True)
    zigbee2mqtt = fields.Nested(ZigbeeSchema, required=True)
    bridge = fields.Nested(CredentialsSchema, load_default=None)
    devices = fields.List(fields.Nested(DeviceSchema), load_default=list)

    @validates_schema
    def validate_credentials(self, data: dict[str, Any], **kwargs: Any) -> None:
        if not data["bridge"] and not data["devices"]:
            raise ValidationError("Missing. Run `tepore-bridge connect`.", "bridge")

    @validates_schema
    def validate_unique_devices(self, data: dict[str, Any], **kwargs: Any) -> None:
        for keys in (["serial"], ["ieee_address", "endpoint"]):
            identities = [[device[key] for key in keys] for device in data["devices"]]
            for index, identity in enumerate(identities):
                if (first_index := identities.index(identity)) != index:
                    message = f"Repeats devices.{first_index}."
                    raise ValidationError(message, f"devices.{index}.{keys[0]}")


def read_config_document(path: Path) -> dict[str, Any]:
    try:
        return tomllib.loads(path.read_text(encoding="utf-8-sig"))
    except ValueError as error:
        raise BridgeConfigError(f"{path} is not valid TOML: {error}") from error


def format_config_document(document: dict[str, Any]) -> str:
    """Format as TOML a document that BridgeConfigSchema accepts, whose values are all strings."""

    def format_table(header: str, table: dict[str, Any]) -> str:
        # A JSON string is also a TOML string.
        lines = [
            f"{key} = {json.dumps(value, ensure_ascii=False)}"
            for key, value in table.items()
            if isinstance(value, str)
        ]
        return "\n".join([header, *lines])

    tables = [format_table("# Holds passwords: keep this file private.", document)]
    tables += [
        format_table(f"[{key}]", document[key]) for key in ("server", "zigbee2mqtt", "bridge")
    ]
    tables += [format_table("[[devices]]", device) for device in document.get("devices", [])]
    return "\n\n".join(tables) + "\n"


def load_bridge_config(path: Path) -> BridgeConfig:
    try:
        data = BridgeConfigSchema().load(read_config_document(path))
    except ValidationError as error:
        lines = (
            f"{path}: {key}: {' '.join(messages)}"
            for key, messages in flatten_messages(error.messages)
        )
        raise BridgeConfigError("\n".join(lines)) from error
    server, zigbee = data["server"], data["zigbee2mqtt"]

    def build_server_broker(credentials: dict[str, Any]) -> BrokerAddress:
        address: BrokerAddress = replace(server["url"], ca_file=server["ca_file"])
        return replace(address, username=credentials["serial"], password=credentials["password"])

    return BridgeConfig(
        state_directory=path.parent / Path(data["state_directory"]).expanduser(),
        topic_prefix=server["topic_prefix"],
        zigbee_broker=replace(zigbee["url"], ca_file=zigbee["ca_file"]),
        base_topic=zigbee["base_topic"],
        devices=[
            BridgedDevice(
                build_device_id(device["ieee_address"], device["endpoint"]),
                device["serial"],
                build_server_broker(device),
            )
            for device in data["devices"]
        ],
        bridge_broker=build_server_broker(data["bridge"]) if data["bridge"] else None,
    )
