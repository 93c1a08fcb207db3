"""The changes by one member that the other members are notified of."""

from datetime import datetime
from uuid import UUID

from tepore.domain.holiday import HolidayAction, HolidayStatus
from tepore.domain.notification_event import NotificationEvent
from tepore.domain.overrides import find_open_holiday, get_holiday_status
from tepore.domain.thermostat_config import OverrideKind, ThermostatConfig


def list_change_events(
    before: ThermostatConfig, after: ThermostatConfig, now: datetime
) -> list[NotificationEvent]:
    has_holiday = find_open_holiday(after, now) is not None
    conditions = {
        NotificationEvent.HOLIDAY_CANCELLED: _is_holiday_cancelled(before, after, now),
        NotificationEvent.HOLIDAY_PAUSED: has_holiday
        and bool(_get_pause_ids(after) - _get_pause_ids(before)),
        NotificationEvent.FROST_PROTECTION_REMOVED: (before.powered and not after.powered)
        or (_has_holiday_off(after, now) and not _has_holiday_off(before, now)),
    }
    return [event for event, has_happened in conditions.items() if has_happened]


def _is_holiday_cancelled(before: ThermostatConfig, after: ThermostatConfig, now: datetime) -> bool:
    """A running holiday that a later one replaces is cancelled too: the heating comes back on."""
    status_before, status_after = get_holiday_status(before, now), get_holiday_status(after, now)
    if status_before == HolidayStatus.ACTIVE:
        return status_after != HolidayStatus.ACTIVE
    return (status_before, status_after) == (HolidayStatus.SCHEDULED, HolidayStatus.CANCELLED)


def _get_pause_ids(config: ThermostatConfig) -> set[UUID]:
    return {item.id for item in config.overrides if item.kind == OverrideKind.HOLIDAY_PAUSE}


def _has_holiday_off(config: ThermostatConfig, now: datetime) -> bool:
    holiday = find_open_holiday(config, now)
    return holiday is not None and holiday.action == HolidayAction.OFF
