"""What a device reports about its sensor and its batteries."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum

SENSOR_TIMEOUT = timedelta(minutes=10)
LOW_BATTERY_PERCENT = 15
MAX_DEVICE_NAME_LENGTH = 64


class SensorFault(StrEnum):
    NO_READING = "noReading"
    # A room's own sensor is silent, and its valves' readings have taken over.
    ROOM_SENSOR_SILENT = "roomSensorSilent"


@dataclass(frozen=True)
class Battery:
    """The weakest battery of a room. device_name says where it is, if the room has several."""

    level_percent: int | None
    is_low: bool
    device_name: str | None = None


def build_battery(
    level_percent: float | None, has_low_flag: bool | None, device_name: str | None = None
) -> Battery | None:
    """Combine what a device reports. Return None if it reports no flag and no level of 0 to 100."""
    is_level_valid = level_percent is not None and 0 <= level_percent <= 100
    level = round(level_percent) if level_percent is not None and is_level_valid else None
    if level is None and has_low_flag is None:
        return None
    is_low = bool(has_low_flag) or (level is not None and level <= LOW_BATTERY_PERCENT)
    return Battery(level, is_low, device_name)


def clean_device_name(name: str) -> str:
    """Return the printable start of name. PostgreSQL refuses a NUL and an unpaired surrogate."""
    return "".join(filter(str.isprintable, name))[:MAX_DEVICE_NAME_LENGTH]
