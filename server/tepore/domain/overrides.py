"""Which of a config's timed values are in force at an instant."""

from datetime import datetime

from tepore.domain.holiday import Holiday, HolidayStatus
from tepore.domain.thermostat_config import (
    BandExtension,
    Override,
    OverrideKind,
    StoredMode,
    ThermostatConfig,
)


def get_stored_mode(config: ThermostatConfig, now: datetime) -> StoredMode:
    """Return the chosen mode, reading an expired Temporary Manual as Auto."""
    if config.manual_until is not None and config.manual_until <= now:
        return StoredMode.AUTO
    return config.mode


def is_manual_in_force(config: ThermostatConfig, now: datetime) -> bool:
    has_started = config.manual_from is None or config.manual_from <= now
    return has_started and get_stored_mode(config, now) != StoredMode.AUTO


def get_holiday_status(config: ThermostatConfig, now: datetime) -> HolidayStatus | None:
    return config.holiday.get_status(now) if config.holiday else None


def list_running_overrides(
    config: ThermostatConfig, now: datetime, *kinds: OverrideKind
) -> list[Override]:
    return [item for item in config.overrides if item.kind in kinds and item.is_running(now)]


def find_setback(config: ThermostatConfig, now: datetime) -> Override | None:
    """Return the running setback that counts: the lowest, and of those the last to end."""
    setbacks = list_running_overrides(config, now, OverrideKind.SETBACK)
    return min(setbacks, key=lambda item: (item.setpoint_c, now - item.end_at), default=None)


def find_next_setback(config: ThermostatConfig, now: datetime) -> Override | None:
    setbacks = (item for item in config.overrides if item.kind == OverrideKind.SETBACK)
    return next((setback for setback in setbacks if setback.start_at > now), None)


def find_boost(config: ThermostatConfig, now: datetime) -> Override | None:
    """Return the running boost that counts: the highest, and of those the last to end."""
    boosts = list_running_overrides(config, now, OverrideKind.BOOST)
    return max(boosts, key=lambda item: (item.setpoint_c, item.end_at), default=None)


def is_holiday_paused(config: ThermostatConfig, now: datetime) -> bool:
    return bool(list_running_overrides(config, now, OverrideKind.HOLIDAY_PAUSE))


def is_holiday_active(config: ThermostatConfig, now: datetime) -> bool:
    """Return True while a holiday has started, has not ended and is not paused."""
    is_within_dates = get_holiday_status(config, now) == HolidayStatus.ACTIVE
    return is_within_dates and not is_holiday_paused(config, now)


def find_open_holiday(config: ThermostatConfig, now: datetime) -> Holiday | None:
    """Return the holiday unless it has ended or was cancelled."""
    is_open = get_holiday_status(config, now) in (HolidayStatus.SCHEDULED, HolidayStatus.ACTIVE)
    return config.holiday if is_open else None


def get_active_extension(config: ThermostatConfig, now: datetime) -> BandExtension | None:
    return config.extension if config.extension and now < config.extension.until else None


def get_last_manual_change(config: ThermostatConfig, now: datetime) -> datetime | None:
    """Return the time of the latest change that ends geo-away, a holiday's end included."""
    if config.holiday and config.holiday.get_status(now) == HolidayStatus.ENDED:
        return max(config.holiday.end_at, config.manual_change_at or config.holiday.end_at)
    return config.manual_change_at


def is_geo_away_in_force(config: ThermostatConfig, now: datetime) -> bool:
    if config.geo_away_since is None or now < config.geo_away_since:
        return False
    last_manual_change = get_last_manual_change(config, now)
    return last_manual_change is None or last_manual_change <= config.geo_away_since


def list_override_boundaries(config: ThermostatConfig, now: datetime) -> list[datetime]:
    """List in order the instants after now at which an override starts or ends."""
    instants = [config.manual_from, config.manual_until, config.geo_away_since]
    if config.extension:
        instants.append(config.extension.until)
    if config.holiday and not config.holiday.cancelled:
        instants += [config.holiday.start_at, config.holiday.end_at]
    for override in config.overrides:
        instants += [override.start_at, override.end_at]
    return sorted({instant for instant in instants if instant and instant > now})
