"""The steps of `tepore-bridge connect`."""

import tempfile
from dataclasses import replace
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

from marshmallow import ValidationError

from tepore.device.state_store import write_file_atomically
from tepore.device.zigbee.bridge_config import (
    BridgedDevice,
    ZigbeeSchema,
    format_config_document,
    load_bridge_config,
    read_config_document,
)
from tepore.device.zigbee.setup_requests import SetupError, fetch_credentials, fetch_device_list
from tepore.schemas.base import flatten_messages
from tepore.schemas.bridge_connection import BridgeCredentials, ProvisionedValve

DEFAULT_ZIGBEE_URL = "mqtt://localhost"
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")


def parse_server_url(text: str) -> str:
    text = text.strip().rstrip("/")
    url = text if "://" in text else f"https://{text}"
    try:
        parts = urlsplit(url)
        _ = parts.port
    except ValueError as error:
        raise SetupError(f"{text} is not a URL: {error}") from error
    is_local = parts.scheme == "http" and parts.hostname in LOOPBACK_HOSTS
    if not parts.hostname or not (parts.scheme == "https" or is_local):
        raise SetupError(f"{text} is not an https:// URL. The reply holds the bridge's password.")
    return url


def connect_bridge(
    config_path: Path,
    server_url: str,
    code: str,
    ca_file: str | None,
    zigbee_settings: dict[str, str],
) -> BridgeCredentials:
    """Write config_path, keeping what it holds except where an argument or the server replaces it.

    The code works once, so everything that can fail is checked before it is sent.
    """
    has_config = config_path.exists()
    devices = load_bridge_config(config_path).devices if has_config else []
    document = read_config_document(config_path) if has_config else {}
    zigbee_table = {"url": DEFAULT_ZIGBEE_URL, **document.get("zigbee2mqtt", {}), **zigbee_settings}
    ca_file = ca_file or document.get("server", {}).get("ca_file")
    _check_zigbee2mqtt(zigbee_table)
    create_private_directory(config_path.parent)
    credentials = fetch_credentials(server_url, code, list(map(_describe_valve, devices)), ca_file)
    uses_tls = credentials.broker_url.startswith("mqtts://")
    document |= {
        "server": {
            "url": credentials.broker_url,
            "topic_prefix": credentials.topic_prefix,
            "ca_file": ca_file if uses_tls else None,
        },
        "zigbee2mqtt": zigbee_table,
        "bridge": {"serial": credentials.serial, "password": credentials.password},
        "devices": [
            entry
            for entry in document.get("devices", [])
            if entry["serial"] not in credentials.room_serials
        ],
    }
    write_file_atomically(config_path, format_config_document(document).encode())
    return credentials


def create_private_directory(path: Path) -> None:
    try:
        path.mkdir(mode=0o700, parents=True, exist_ok=True)
        tempfile.TemporaryFile(dir=path).close()
    except OSError as error:
        raise SetupError(f"Cannot write to {path}: {error.strerror}.") from error


def _check_zigbee2mqtt(table: dict[str, Any]) -> None:
    try:
        settings = ZigbeeSchema().load(table)
    except ValidationError as error:
        key, messages = next(flatten_messages(error.messages))
        raise SetupError(f"Zigbee2MQTT's {key}: {' '.join(messages)}") from error
    fetch_device_list(replace(settings["url"], ca_file=settings["ca_file"]), settings["base_topic"])


def _describe_valve(device: BridgedDevice) -> ProvisionedValve:
    return ProvisionedValve(device.valve_id, device.serial, device.server_broker.password)
