from dataclasses import replace
from datetime import datetime, timedelta

from tepore.domain.errors import RuleCode, RuleViolationError
from tepore.domain.overrides import get_active_extension, get_stored_mode
from tepore.domain.program import BandPeriod
from tepore.domain.schedule import find_period
from tepore.domain.thermostat_config import BandExtension, StoredMode, ThermostatConfig

EXTENSION_STEP_MINUTES = 30
MAX_EXTENSION_MINUTES = 180
EXTENSION_CHOICES_MINUTES = tuple(
    range(EXTENSION_STEP_MINUTES, MAX_EXTENSION_MINUTES + 1, EXTENSION_STEP_MINUTES)
)


def get_current_band(config: ThermostatConfig, now: datetime) -> BandPeriod:
    """Return the band that Auto follows at now, with any extension included in its end."""
    if extension := get_active_extension(config, now):
        return replace(extension.band, ends_at=extension.until)
    return find_period(config, now)


def get_extension_minutes_left(config: ThermostatConfig, now: datetime) -> int:
    extension = get_active_extension(config, now)
    used_time = extension.until - extension.band.ends_at if extension else timedelta()
    return MAX_EXTENSION_MINUTES - used_time // timedelta(minutes=1)


def extend_band(config: ThermostatConfig, minutes: int, now: datetime) -> BandExtension:
    stored_mode = get_stored_mode(config, now)
    if stored_mode != StoredMode.AUTO:
        raise RuleViolationError(
            RuleCode.AUTO_MODE_REQUIRED, f"A band cannot be extended in mode {stored_mode}."
        )
    minutes_left = get_extension_minutes_left(config, now)
    if minutes > minutes_left:
        raise RuleViolationError(
            RuleCode.EXTENSION_LIMIT_EXCEEDED,
            f"minutes is {minutes}, but the band can be extended by only {minutes_left} more.",
            "minutes",
        )
    current_band = get_current_band(config, now)
    extension = get_active_extension(config, now)
    return BandExtension(
        band=extension.band if extension else current_band,
        until=current_band.ends_at + timedelta(minutes=minutes),
    )
