"""When a home enters and leaves geo-away."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from enum import Enum, StrEnum, auto
from typing import Protocol

GEO_AWAY_DELAY = timedelta(minutes=10)
# Both are measured from the latest "away" report.
AWAY_REMINDER_DELAY = timedelta(hours=24)
AWAY_LIFETIME = timedelta(hours=48)


class Presence(StrEnum):
    HOME = "home"
    AWAY = "away"
    UNKNOWN = "unknown"


class GeoAwayTransition(Enum):
    START = auto()
    END = auto()


class GeoMembership(Protocol):
    @property
    def geo_participating(self) -> bool: ...
    @property
    def presence(self) -> Presence: ...
    @property
    def presence_at(self) -> datetime | None: ...


class GeoHome(Protocol):
    @property
    def geo_enabled(self) -> bool: ...
    @property
    def geo_away_since(self) -> datetime | None: ...
    @property
    def geo_away_resumed_at(self) -> datetime | None: ...
    @property
    def memberships(self) -> Sequence[GeoMembership]: ...


def get_last_departure(home: GeoHome) -> datetime | None:
    """Return when the last participant left, or None unless every participant is away."""
    participants = [member for member in home.memberships if member.geo_participating]
    if not home.geo_enabled or any(member.presence != Presence.AWAY for member in participants):
        return None
    return max((member.presence_at for member in participants if member.presence_at), default=None)


def get_geo_away_start(home: GeoHome) -> datetime | None:
    """Return the end of the countdown to geo-away, or None if no countdown is running."""
    departed_at = get_last_departure(home)
    if departed_at is None or home.geo_away_since is not None:
        return None
    return departed_at + GEO_AWAY_DELAY if home.geo_away_resumed_at is None else None


def decide_transition(
    home: GeoHome, last_manual_change: datetime | None, now: datetime
) -> GeoAwayTransition | None:
    """Return the transition that is due; last_manual_change is the latest of all thermostats."""
    if home.geo_away_since is None:
        starts_at = get_geo_away_start(home)
        return GeoAwayTransition.START if starts_at is not None and starts_at <= now else None
    if get_last_departure(home) is None:
        return GeoAwayTransition.END
    if last_manual_change is not None and last_manual_change > home.geo_away_since:
        return GeoAwayTransition.END
    return None
