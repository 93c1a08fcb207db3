"""Checks the services without which a command cannot make its round trip."""

from flask import current_app
from sqlalchemy.exc import OperationalError

from tepore.clock import get_current_time
from tepore.gateways.mqtt_publisher import is_broker_responding
from tepore.gateways.redis_monitor import create_redis_client, ping_redis


def list_unavailable_services() -> list[str]:
    availability = {
        "PostgreSQL": _is_database_available(),
        "Redis": _is_redis_available(),
        "Mosquitto": is_broker_responding(),
    }
    return [name for name, is_available in availability.items() if not is_available]


def _is_database_available() -> bool:
    try:
        get_current_time()
    except OperationalError:
        return False
    return True


def _is_redis_available() -> bool:
    with create_redis_client(current_app.config["REDIS_URL"]) as client:
        return ping_redis(client)
