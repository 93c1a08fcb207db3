import socket
import ssl
from dataclasses import dataclass, field
from functools import cache
from typing import Any
from urllib.parse import unquote, urlsplit

from paho.mqtt.client import Client
from paho.mqtt.enums import CallbackAPIVersion

DEFAULT_PORTS = {"mqtt": 1883, "mqtts": 8883}


@dataclass(frozen=True)
class BrokerAddress:
    """With use_tls, ca_file replaces the system's certificate authorities."""

    host: str
    port: int
    use_tls: bool = False
    username: str | None = None
    password: str | None = field(default=None, repr=False)
    ca_file: str | None = None


def parse_mqtt_url(url: str) -> BrokerAddress:
    """Parse mqtt[s]://[username:password@]host[:port]. The error never repeats the password."""
    error = ValueError("Must be a URL of the form mqtt[s]://[username:password@]host[:port].")
    try:
        parts = urlsplit(url)
        port = parts.port
    except ValueError:
        raise error from None
    if parts.scheme not in DEFAULT_PORTS or not parts.hostname:
        raise error
    return BrokerAddress(
        host=parts.hostname,
        port=port or DEFAULT_PORTS[parts.scheme],
        use_tls=parts.scheme == "mqtts",
        username=unquote(parts.username) if parts.username else None,
        password=unquote(parts.password) if parts.password else None,
    )


def create_mqtt_client(address: BrokerAddress) -> Client:
    """Create an unconnected clean-session client with the address's credentials and TLS."""
    client = Client(CallbackAPIVersion.VERSION2)
    client.username_pw_set(address.username, address.password)
    client.on_socket_open = _disable_nagle_algorithm
    if address.use_tls:
        client.tls_set_context(load_tls_context(address.ca_file))
    return client


@cache
def load_tls_context(ca_file: str | None) -> ssl.SSLContext:
    """Shared between clients, because each context holds its own copy of the CA certificates."""
    return ssl.create_default_context(cafile=ca_file)


def _disable_nagle_algorithm(_client: Client, _userdata: Any, client_socket: Any) -> None:
    client_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
