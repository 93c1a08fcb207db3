"""What a device can run, by the protocol version that it reports.

A device ignores config keys that it does not know and still acknowledges, so an acknowledgement
alone does not show that a change took effect.
"""

from tepore.domain.errors import RuleCode, RuleViolationError
from tepore.domain.thermostat_config import ConfigChanges

# The version of a device whose telemetry names none.
FIRST_PROTOCOL_VERSION = 1
PROTOCOL_VERSION = 2

# The config fields that were added after FIRST_PROTOCOL_VERSION. Each is off while it is falsy.
FIELD_PROTOCOL_VERSIONS: dict[str, int] = {}


def require_protocol_version(required_version: int, device_version: int, feature: str) -> None:
    if device_version < required_version:
        raise RuleViolationError(
            RuleCode.DEVICE_UPDATE_REQUIRED,
            f"{feature} needs protocol version {required_version};"
            f" the device reports {device_version}.",
        )


def require_supported_fields(changes: ConfigChanges, device_version: int) -> None:
    """Refuse changes that turn on a field that the device would ignore."""
    for field, required_version in FIELD_PROTOCOL_VERSIONS.items():
        if changes.get(field):
            require_protocol_version(required_version, device_version, field)
