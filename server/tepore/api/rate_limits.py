"""Rate limits, as view decorators. Each rate is a `RATE_LIMIT_*` setting."""

from collections.abc import Callable
from ipaddress import IPv6Address, IPv6Network

from flask import current_app
from flask_limiter import RouteLimit
from flask_limiter.util import get_remote_address

from tepore.api.access import get_current_session
from tepore.extensions import limiter

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def _get_user_key() -> str:
    return str(get_current_session().user_id)


def get_client_key() -> str:
    """Return the client's IPv4 address, or its IPv6 network, all of which one subscriber holds."""
    remote_address = get_remote_address()
    try:
        address = IPv6Address(remote_address)
    except ValueError:
        return remote_address
    network = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def _create_limit(setting_name: str, get_key: Callable[[], str]) -> RouteLimit:
    return limiter.shared_limit(
        lambda: current_app.config[setting_name], scope=setting_name, key_func=get_key
    )


limit_sign_in_per_client = _create_limit("RATE_LIMIT_SIGN_IN_PER_CLIENT", get_client_key)
limit_invites_per_user = _create_limit("RATE_LIMIT_INVITES_PER_USER", _get_user_key)
limit_claims_per_user = _create_limit("RATE_LIMIT_CLAIMS_PER_USER", _get_user_key)
limit_commands_per_user = _create_limit("RATE_LIMIT_COMMANDS_PER_USER", _get_user_key)
limit_requests_per_user = _create_limit("RATE_LIMIT_REQUESTS_PER_USER", _get_user_key)
