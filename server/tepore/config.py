"""Settings from the environment, and the Flask configuration derived from them."""

import os
from collections.abc import Mapping
from typing import Any
from urllib.parse import unquote, urlsplit

from jwt import Key
from limits import parse_many

from tepore.device.broker_address import parse_mqtt_url
from tepore.limits import MAX_BODY_BYTES

REQUIRED_SETTINGS = (
    "DATABASE_URL",
    "REDIS_URL",
    "MQTT_URL",
    "SMTP_URL",
    "MAIL_SENDER",
    "SECRET_KEY",
)
DEFAULT_SETTINGS: dict[str, str | None] = {
    "PUBLIC_URL": None,
    "MQTT_PUBLIC_URL": None,
    "BROKER_PASSWORD_FILE": None,
    "MQTT_TOPIC_PREFIX": "thermostats",
    "REDIS_KEY_PREFIX": "tepore",
    "TRUSTED_PROXY_COUNT": "0",
    "LOG_LEVEL": "INFO",
    "RATE_LIMIT_CODES_PER_ADDRESS": "40 per day",
    "RATE_LIMIT_CODES_PER_ADDRESS_AND_CLIENT": "5 per 15 minutes; 10 per day",
    "RATE_LIMIT_SIGN_IN_PER_CLIENT": "30 per minute; 300 per hour",
    "RATE_LIMIT_INVITES_PER_USER": "50 per day",
    "RATE_LIMIT_CLAIMS_PER_USER": "20 per minute; 200 per day",
    "RATE_LIMIT_COMMANDS_PER_USER": "300 per minute",
    "RATE_LIMIT_REQUESTS_PER_USER": "1200 per minute",
    "APNS_KEY_FILE": None,
    "APNS_KEY_ID": None,
    "APNS_TEAM_ID": None,
    "APNS_TOPIC": None,
    "APNS_URL": "https://api.push.apple.com",
    "FCM_SERVICE_ACCOUNT_FILE": None,
    "FCM_URL": "https://fcm.googleapis.com",
}

# RFC 7518, section 3.2: an HS256 key is at least as long as the hash.
MIN_SECRET_KEY_LENGTH = 32
DEFAULT_SMTP_PORTS = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}
DATABASE_POOL_SIZE = 15
# A request can wait for all three in turn, and their sum is below the app's request timeout.
DATABASE_POOL_TIMEOUT_SECONDS = 5
DATABASE_CONNECT_TIMEOUT_SECONDS = 3
DATABASE_REPLY_TIMEOUT_SECONDS = 5
REDIS_TIMEOUT_OPTIONS: dict[str, Any] = {"socket_connect_timeout": 1, "socket_timeout": 1}


class ConfigError(Exception):
    """A setting is missing or invalid."""


def load_config(overrides: Mapping[str, Any]) -> dict[str, Any]:
    """Return the Flask configuration. `overrides` replaces settings and derived keys alike."""
    setting_names = (*REQUIRED_SETTINGS, *DEFAULT_SETTINGS)
    environment = {name: os.environ[name] for name in setting_names if os.environ.get(name)}
    settings = {**DEFAULT_SETTINGS, **environment, **overrides}
    _validate_settings(settings)
    if settings["PUBLIC_URL"]:
        settings["PUBLIC_URL"] = _normalize_public_url(settings["PUBLIC_URL"])
    return {**_build_extension_config(settings), **_build_mail_config(settings), **settings}


def _validate_settings(settings: Mapping[str, Any]) -> None:
    missing_names = [name for name in REQUIRED_SETTINGS if not settings.get(name)]
    if missing_names:
        raise ConfigError(f"Missing environment variables: {', '.join(missing_names)}.")
    if len(settings["SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        raise ConfigError(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters.")
    proxy_count = str(settings["TRUSTED_PROXY_COUNT"])
    if not proxy_count.isdecimal():
        raise ConfigError(f"TRUSTED_PROXY_COUNT must be an integer >= 0, got {proxy_count!r}.")
    for name in ("MQTT_URL", "MQTT_PUBLIC_URL"):
        if settings[name]:
            _validate_mqtt_url(name, settings[name])
    for name, value in settings.items():
        if name.startswith("RATE_LIMIT_"):
            _validate_rate_limit(name, value)


def _normalize_public_url(value: str) -> str:
    """Return the URL with a lowercase host and no trailing slash, so that a path can follow."""
    url = urlsplit(value.strip())
    has_extra_parts = url.username or url.query or url.fragment
    if url.scheme not in ("https", "http") or not url.hostname or has_extra_parts:
        raise ConfigError("PUBLIC_URL must be a URL like https://heat.example.com.")
    return f"{url.scheme}://{url.netloc.lower()}{url.path.rstrip('/')}"


def _validate_mqtt_url(name: str, url: str) -> None:
    # The API connects on first use, and would accept commands that it can never publish.
    try:
        parse_mqtt_url(url)
    except ValueError as error:
        raise ConfigError(f"{name} is invalid. {error}") from error


def _validate_rate_limit(name: str, value: str) -> None:
    # Flask-Limiter would log the malformed rate on each request and apply no limit.
    try:
        parse_many(value)
    except ValueError as error:
        raise ConfigError(f"{name} must be a rate like '5 per minute', got {value!r}.") from error


def _build_extension_config(settings: Mapping[str, Any]) -> dict[str, Any]:
    return {
        "MAX_CONTENT_LENGTH": MAX_BODY_BYTES,
        "SQLALCHEMY_DATABASE_URI": settings["DATABASE_URL"],
        "SQLALCHEMY_ENGINE_OPTIONS": {
            # Reuses the connection that has the most recently prepared statements.
            "pool_use_lifo": True,
            # An overflow connection would be opened, and its statements prepared, for one request.
            "pool_size": DATABASE_POOL_SIZE,
            "max_overflow": 0,
            "pool_timeout": DATABASE_POOL_TIMEOUT_SECONDS,
            # Keeps addresses, tokens and coordinates out of logged exceptions.
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS,
                "options": "-c timezone=UTC",
            },
        },
        "DATABASE_REPLY_TIMEOUT_SECONDS": DATABASE_REPLY_TIMEOUT_SECONDS,
        "TOKEN_KEY": Key.load(settings["SECRET_KEY"], "HS256"),
        "RATELIMIT_STORAGE_URI": settings["REDIS_URL"],
        "RATELIMIT_STORAGE_OPTIONS": {
            "key_prefix": f"{settings['REDIS_KEY_PREFIX']}:limits",
            **REDIS_TIMEOUT_OPTIONS,
        },
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        # Only the first request that meets an outage falls back. Those concurrent with it raise.
        "RATELIMIT_SWALLOW_ERRORS": True,
        "SOCKETIO_MESSAGE_QUEUE": settings["REDIS_URL"],
        "SOCKETIO_CHANNEL": f"{settings['REDIS_KEY_PREFIX']}:live",
        # None admits only the API's own origin, which is the one that phones send.
        "SOCKETIO_ALLOWED_ORIGINS": None,
    }


def _build_mail_config(settings: Mapping[str, Any]) -> dict[str, Any]:
    url = urlsplit(settings["SMTP_URL"])
    if url.scheme not in DEFAULT_SMTP_PORTS or not url.hostname:
        schemes = ", ".join(DEFAULT_SMTP_PORTS)
        raise ConfigError(f"SMTP_URL must have a host and one of the schemes {schemes}.")
    return {
        "MAIL_SERVER": url.hostname,
        "MAIL_PORT": url.port or DEFAULT_SMTP_PORTS[url.scheme],
        "MAIL_USE_TLS": url.scheme == "smtp+starttls",
        "MAIL_USE_SSL": url.scheme == "smtps",
        "MAIL_USERNAME": unquote(url.username or ""),
        "MAIL_PASSWORD": unquote(url.password or ""),
        "MAIL_DEFAULT_SENDER": settings["MAIL_SENDER"],
    }
