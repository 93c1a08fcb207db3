"""What the heating rules derive from a room's config. A new reading changes none of it."""

from collections.abc import Hashable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from functools import lru_cache

from tepore.domain.program import DayProgram
from tepore.domain.requests import BoostRequest, CommandRequest, FrostOnlyRequest, SetbackRequest
from tepore.domain.thermostat_config import ThermostatConfig
from tepore.domain.thermostat_status import (
    ThermostatStatus,
    get_thermostat_status,
    identify_status_interval,
)
from tepore.services.thermostats.room_decisions import Room, RoomPreview, preview_request

# The rooms that the phones of one API worker show, or whose reports one consumer emits.
STATUS_CACHE_SIZE = 4096

PREVIEWED_REQUESTS: dict[str, CommandRequest] = {
    "setback": SetbackRequest(),
    "boost": BoostRequest(),
    "frost_only": FrostOnlyRequest(),
}


@dataclass(frozen=True, kw_only=True)
class RoomStatus(ThermostatStatus):
    scenario_count: int
    days: Sequence[DayProgram]
    previews: Mapping[str, RoomPreview]

    # By identity, as the key of its own dump.
    __eq__ = object.__eq__
    __hash__ = object.__hash__


@dataclass(frozen=True)
class _CacheKey:
    room: Room
    config: ThermostatConfig
    interval: Hashable
    now: datetime = field(compare=False)


def get_room_status(room: Room, config: ThermostatConfig, now: datetime) -> RoomStatus:
    """Return what `compute_room_status` would. The key holds every input, so none goes stale."""
    return _compute_once(_CacheKey(room, config, identify_status_interval(config, now), now))


def compute_room_status(room: Room, config: ThermostatConfig, now: datetime) -> RoomStatus:
    previews = {
        name: preview_request(room, config, request, now)
        for name, request in PREVIEWED_REQUESTS.items()
    }
    status = get_thermostat_status(config, now, room.setpoint_range)
    return RoomStatus(**vars(status), **vars(config.program), previews=previews)


@lru_cache(maxsize=STATUS_CACHE_SIZE)
def _compute_once(key: _CacheKey) -> RoomStatus:
    return compute_room_status(key.room, key.config, key.now)
