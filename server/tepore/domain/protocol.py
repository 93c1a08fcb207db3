"""What a device can run, by the protocol version that it reports.

A device ignores config keys that it does not know and still acknowledges, so an acknowledgement
alone does not show that a change took effect.
"""

from dataclasses import replace
from datetime import datetime
from typing import Any

from tepore.domain.errors import RuleCode, RuleViolationError
from tepore.domain.requests import (
    BoostRequest,
    CommandRequest,
    DayProgramRequest,
    HolidayPauseRequest,
)
from tepore.domain.thermostat_config import ConfigChanges, OverrideKind, ThermostatConfig
from tepore.domain.version_1_config import convert_to_version_1

# The version of a device whose telemetry names none.
FIRST_PROTOCOL_VERSION = 1
PROTOCOL_VERSION = 2
OVERRIDES_PROTOCOL_VERSION = 2

# The config fields that were added after FIRST_PROTOCOL_VERSION. Each is off while it is falsy.
FIELD_PROTOCOL_VERSIONS: dict[str, int] = {
    "preheat_enabled": 2,
    "window_pause_enabled": 2,
    "heat_now_at": 2,
}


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


def require_supported_request(request: CommandRequest, device_version: int) -> None:
    """Refuse an override that the device cannot run. Every device runs a setback."""
    if isinstance(request, BoostRequest | HolidayPauseRequest | DayProgramRequest):
        require_protocol_version(OVERRIDES_PROTOCOL_VERSION, device_version, "This override")


def convert_for_device(
    config: ThermostatConfig, device_version: int, now: datetime
) -> ThermostatConfig:
    """Return the config to publish at now."""
    if device_version < OVERRIDES_PROTOCOL_VERSION:
        return convert_to_version_1(config, now)
    return config


def remove_unsupported_values(config: ThermostatConfig, device_version: int) -> ThermostatConfig:
    """Remove what a device stopped running when its firmware went back to an older version."""
    default_config = ThermostatConfig(time_zone=config.time_zone)
    values: dict[str, Any] = {
        field: getattr(default_config, field)
        for field, required_version in FIELD_PROTOCOL_VERSIONS.items()
        if device_version < required_version
    }
    if device_version < OVERRIDES_PROTOCOL_VERSION:
        setbacks = (item for item in config.overrides if item.kind == OverrideKind.SETBACK)
        values["overrides"] = tuple(setbacks)
    return replace(config, **values)
