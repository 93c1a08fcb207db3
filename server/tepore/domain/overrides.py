"""Which of a config's stored overrides are in force at an instant."""

from datetime import datetime

from tepore.domain.holiday import HolidayStatus
from tepore.domain.thermostat_config import BandExtension, StoredMode, ThermostatConfig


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


def is_holiday_active(config: ThermostatConfig, now: datetime) -> bool:
    return get_holiday_status(config, now) == HolidayStatus.ACTIVE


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
    return sorted(instant for instant in instants if instant and instant > now)
