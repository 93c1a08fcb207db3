"""Changes to a thermostat that no command made, and whether each took effect."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from tepore.domain.actions import Action, ActionKind, describe_override
from tepore.domain.effective_setpoint import Mode, get_effective_setpoint
from tepore.domain.override_changes import decide_arrival_changes
from tepore.domain.overrides import is_holiday_active
from tepore.domain.thermostat_config import ThermostatConfig


class EventKind(StrEnum):
    DIAL_TURNED = "dialTurned"
    HOLIDAY_STARTED = "holidayStarted"
    HOLIDAY_ENDED = "holidayEnded"
    GEO_AWAY_STARTED = "geoAwayStarted"
    GEO_AWAY_ENDED = "geoAwayEnded"
    ARRIVAL = "arrival"
    RENAMED = "renamed"
    WINDOW_OPENED = "windowOpened"
    OVERRIDE_STARTED = "overrideStarted"


class ActivityOutcome(StrEnum):
    """OVERRIDDEN means that power off or a mode of higher priority kept its setpoint."""

    APPLIED = "applied"
    PENDING = "pending"
    FAILED = "failed"
    OVERRIDDEN = "overridden"


class ActivityCursor(NamedTuple):
    """The sort key of an entry. A page holds the entries that sort before its cursor."""

    occurred_at: datetime
    id: UUID


@dataclass(frozen=True)
class HolidayTransition:
    kind: EventKind
    occurred_at: datetime
    outcome: ActivityOutcome
    details: dict[str, object]


def list_holiday_transitions(
    config: ThermostatConfig, since: datetime, now: datetime
) -> list[HolidayTransition]:
    """List the start and end of config's holiday that lie between since and now, both included."""
    if config.holiday is None or config.holiday.cancelled:
        return []
    boundaries = (
        (EventKind.HOLIDAY_STARTED, config.holiday.start_at),
        (EventKind.HOLIDAY_ENDED, config.holiday.end_at),
    )
    details: dict[str, object] = {
        "action": config.holiday.action,
        "antifreezeC": config.holiday.antifreeze_c,
    }
    return [
        HolidayTransition(kind, instant, _get_outcome(config.powered), details)
        for kind, instant in boundaries
        if since <= instant <= now
    ]


def list_started_overrides(
    config: ThermostatConfig, since: datetime, now: datetime
) -> list[Action]:
    """List the overrides whose start lies between since and now, both included."""
    return [
        describe_override(override, now)
        for override in config.overrides
        if since <= override.start_at <= now
    ]


def decide_start_outcome(
    config: ThermostatConfig, action: Action, now: datetime
) -> ActivityOutcome:
    """Only a boost has an effect during a holiday that is not paused."""
    has_priority = action.kind == ActionKind.BOOST or not is_holiday_active(config, now)
    return _get_outcome(config.powered and has_priority)


def decide_home_event_outcome(
    kind: EventKind, config: ThermostatConfig, now: datetime
) -> ActivityOutcome | None:
    """Return what a geolocation event does to a room, or None if it does not concern the room.

    config is the room's config before the event.
    """
    mode = get_effective_setpoint(config, now).mode
    if kind == EventKind.GEO_AWAY_STARTED:
        return _get_outcome(config.powered and mode == Mode.AUTO)
    if kind == EventKind.GEO_AWAY_ENDED and mode == Mode.GEO_AWAY:
        return _get_outcome(config.powered)
    if kind == EventKind.ARRIVAL and decide_arrival_changes(config, now):
        return _get_outcome(config.powered and not is_holiday_active(config, now))
    return None


def _get_outcome(took_effect: bool) -> ActivityOutcome:
    return ActivityOutcome.APPLIED if took_effect else ActivityOutcome.OVERRIDDEN
