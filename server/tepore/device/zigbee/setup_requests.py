"""The requests that the command line makes once: to Zigbee2MQTT, the server and its broker."""

import json
import queue
import re
import ssl
import threading
from collections.abc import Sequence
from http import HTTPStatus
from http.client import HTTPException
from typing import Any
from urllib.error import HTTPError
from urllib.request import Request, urlopen

from marshmallow import ValidationError
from paho.mqtt.client import MQTTMessage

from tepore.device.broker_address import BrokerAddress
from tepore.device.mqtt_connection import MqttConnection
from tepore.device.zigbee.device_list import DEVICE_LIST_TOPIC, DeviceListing, parse_device_list
from tepore.device.zigbee.network import BRIDGE_STATE_TOPIC
from tepore.schemas.bridge_connection import (
    BridgeCredentials,
    BridgeCredentialsSchema,
    ConnectBridgeRequestSchema,
    ProvisionedValve,
)
from tepore.schemas.device_messages import JsonCodec, parse_json

BRIDGE_INFO_TOPIC = "bridge/info"
# Earlier versions do not answer `request/set`, so no write would take effect.
MIN_ZIGBEE2MQTT_VERSION = (2, 15)
ZIGBEE_TIMEOUT_SECONDS = 5
SERVER_TIMEOUT_SECONDS = 15
NEW_CODE_ADVICE = "Get a new one in the app: Add, Zigbee bridge."
REFUSAL_MESSAGES = {
    "bridge_code_unknown": "The code is wrong. Check it against the one that the app shows.",
    "bridge_code_used": f"The code has already been used. {NEW_CODE_ADVICE}",
    "bridge_code_expired": f"The code has expired. {NEW_CODE_ADVICE}",
}
CREDENTIALS_CODEC = JsonCodec(BridgeCredentials, BridgeCredentialsSchema())


class SetupError(Exception):
    """The message names the cause, for the person who runs the command."""


def fetch_device_list(address: BrokerAddress, base_topic: str) -> list[DeviceListing]:
    """Raise SetupError unless a Zigbee2MQTT that the bridge can use is running."""
    messages: queue.Queue[MQTTMessage] = queue.Queue()
    has_connected = threading.Event()
    connection = MqttConnection(
        address,
        f"{base_topic}/bridge/+",
        messages.put,
        lambda is_connected: has_connected.set() if is_connected else None,
    )
    location = f"{address.host}:{address.port}"
    payloads: dict[str, bytes | bytearray] = {}
    connection.connect()
    try:
        while not {DEVICE_LIST_TOPIC, BRIDGE_STATE_TOPIC, BRIDGE_INFO_TOPIC} <= payloads.keys():
            message = messages.get(timeout=ZIGBEE_TIMEOUT_SECONDS)
            payloads[message.topic.removeprefix(f"{base_topic}/")] = message.payload
        if b"offline" in payloads[BRIDGE_STATE_TOPIC]:
            raise SetupError(f"Zigbee2MQTT is not running, though its broker at {location} is.")
        _check_compatibility(parse_json(payloads[BRIDGE_INFO_TOPIC]))
        return parse_device_list(payloads[DEVICE_LIST_TOPIC])
    except queue.Empty:
        if has_connected.is_set():
            raise SetupError(
                f"Zigbee2MQTT has published nothing under {base_topic}/ at {location}. "
                "Check that it runs, and --base-topic."
            ) from None
        raise SetupError(
            f"Cannot connect to Zigbee2MQTT's broker at {location}. Check that it runs, and its "
            "URL: mqtt[s]://[username:password@]host[:port]."
        ) from None
    except (ValidationError, KeyError, TypeError) as error:
        raise SetupError(f"Zigbee2MQTT's messages cannot be read: {error}") from error
    finally:
        connection.disconnect()


def fetch_credentials(
    server_url: str, code: str, valves: Sequence[ProvisionedValve], ca_file: str | None
) -> BridgeCredentials:
    body = json.dumps(ConnectBridgeRequestSchema().dump({"code": code, "valves": valves})).encode()
    request = Request(f"{server_url}/bridges/connect", body, {"Content-Type": "application/json"})
    # ca_file may be the broker's authority alone, with a public certificate on the API.
    context = ssl.create_default_context()
    if ca_file:
        context.load_verify_locations(ca_file)
    try:
        with urlopen(request, timeout=SERVER_TIMEOUT_SECONDS, context=context) as response:
            return CREDENTIALS_CODEC.decode_message(response.read())
    except HTTPError as error:
        raise SetupError(_describe_refusal(server_url, error)) from error
    except (OSError, HTTPException) as error:
        reason = getattr(error, "reason", error)
        raise SetupError(f"Cannot reach the server at {server_url}: {reason}") from error
    except ValidationError as error:
        raise SetupError(f"{server_url} is not a Tepore server.") from error


def can_reach_broker(address: BrokerAddress, topic: str) -> bool:
    """Retry for SERVER_TIMEOUT_SECONDS, since new credentials take seconds to reach the broker."""
    has_connected = threading.Event()
    connection = MqttConnection(
        address,
        topic,
        lambda _message: None,
        lambda is_connected: has_connected.set() if is_connected else None,
        max_reconnect_delay_seconds=1,
    )
    connection.connect()
    try:
        return has_connected.wait(SERVER_TIMEOUT_SECONDS)
    finally:
        connection.disconnect()


def _check_compatibility(info: Any) -> None:
    version = tuple(map(int, re.findall(r"\d+", info["version"])))
    if version < MIN_ZIGBEE2MQTT_VERSION:
        minimum = ".".join(map(str, MIN_ZIGBEE2MQTT_VERSION))
        raise SetupError(f"Zigbee2MQTT is {info['version']}. Update it to {minimum} or later.")
    if info["config"]["advanced"]["output"] == "attribute":
        raise SetupError("Zigbee2MQTT publishes no JSON. Set its advanced.output to json.")


def _describe_refusal(server_url: str, error: HTTPError) -> str:
    if error.code == HTTPStatus.TOO_MANY_REQUESTS:
        return "The server has had too many attempts. Wait a minute, and try again."
    try:
        return REFUSAL_MESSAGES[parse_json(error.read())["code"]]
    except (ValidationError, KeyError, TypeError):
        return f"{server_url} answered {error.code} {error.reason}. Check the URL in the app."
