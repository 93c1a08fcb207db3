"""A stack with a database, ports, Redis keys and MQTT topics of its own, removed afterwards."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace
from pathlib import Path

import redis

from dev.stack.addresses import ServiceAddresses
from dev.stack.databases import drop_database, replace_database_name
from dev.stack.server_stack import ServerStack, StackOptions
from tepore.config import DEFAULT_SETTINGS

# Tests and benchmarks send every request from one address, faster than a person does.
RAISED_RATE_LIMITS = {
    name: "1000000 per minute" for name in DEFAULT_SETTINGS if name.startswith("RATE_LIMIT_")
}


@contextmanager
def run_temporary_stack(
    addresses: ServiceAddresses, state_directory: Path, options: StackOptions
) -> Iterator[ServerStack]:
    namespace = f"tepore_stack_{secrets.token_hex(4)}"
    database_url = replace_database_name(addresses.database_url, namespace)
    settings = {
        "SECRET_KEY": secrets.token_hex(32),
        "REDIS_KEY_PREFIX": namespace,
        "MQTT_TOPIC_PREFIX": namespace,
        "LOG_LEVEL": "WARNING",
        **RAISED_RATE_LIMITS,
        **options.settings,
    }
    stack = ServerStack(
        replace(addresses, database_url=database_url),
        state_directory,
        replace(options, settings=settings),
    )
    try:
        stack.start()
        yield stack
    finally:
        stack.stop()
        drop_database(database_url)
        _delete_redis_keys(addresses.redis_url, f"*{namespace}*")


def _delete_redis_keys(redis_url: str, pattern: str) -> None:
    with redis.Redis.from_url(redis_url) as client:
        for key in client.scan_iter(pattern):
            client.delete(key)
