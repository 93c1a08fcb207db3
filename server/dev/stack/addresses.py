"""Addresses of the PostgreSQL, Redis and Mosquitto servers that a local stack uses."""

import os
import random
import socket
from contextlib import suppress
from dataclasses import dataclass
from urllib.parse import urlsplit

LOOPBACK_HOST = "127.0.0.1"
# Below the ports that the system assigns, so that no connection takes one before its server starts.
FIRST_PORT, LAST_PORT = 10_000, 32_000

# Each process starts elsewhere, and has at least 2,000 ports.
_candidate_ports = iter(
    range(random.SystemRandom().randrange(FIRST_PORT, LAST_PORT - 2000), LAST_PORT)
)


class ServiceUnavailableError(Exception):
    """A server that the stack needs cannot be used. The message is one line that names it."""


@dataclass(frozen=True)
class ServiceAddresses:
    database_url: str
    redis_url: str
    mqtt_url: str


def read_addresses() -> ServiceAddresses:
    """Read DATABASE_URL, REDIS_URL and MQTT_URL, each of which defaults to localhost."""
    return ServiceAddresses(
        database_url=os.environ.get("DATABASE_URL", "postgresql:///tepore_dev"),
        redis_url=os.environ.get("REDIS_URL", "redis://localhost:6379/0"),
        mqtt_url=os.environ.get("MQTT_URL", "mqtt://localhost:1883"),
    )


def check_reachable(service_name: str, setting_name: str, url: str, default_port: int) -> None:
    parts = urlsplit(url)
    host, port = parts.hostname or "localhost", parts.port or default_port
    if not is_port_open(port, host):
        raise ServiceUnavailableError(
            f"{service_name} is unreachable at {host}:{port}. Start it or set {setting_name}."
        )


def is_port_open(port: int, host: str = LOOPBACK_HOST) -> bool:
    try:
        socket.create_connection((host, port), timeout=2).close()
    except OSError:
        return False
    return True


def find_free_port() -> int:
    """Return a port that is not in use, and that this process has not returned before."""
    for port in _candidate_ports:
        with suppress(OSError), socket.create_server((LOOPBACK_HOST, port)):
            return port
    raise ServiceUnavailableError(f"No port from {FIRST_PORT} to {LAST_PORT} is free.")
