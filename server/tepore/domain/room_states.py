"""What a device reports of a warm-up and of a pause for an open window."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from tepore.domain.preheat import can_preheat
from tepore.domain.thermostat_config import ThermostatConfig

WINDOW_SETPOINT_C = 5.0


class WindowSource(StrEnum):
    CONTACT = "contact"
    VALVE = "valve"
    TEMPERATURE = "temperature"


@dataclass(frozen=True)
class WindowPause:
    """The device holds setpoint_c, until `until` at the latest."""

    source: WindowSource
    since: datetime
    until: datetime
    setpoint_c: float


@dataclass(frozen=True)
class WarmUp:
    """The room is on its way to setpoint_c.

    due_at is the time that a preheat aims for, and None for a setpoint that is already in force.
    expected_at is None until the device has learned enough, and while it cannot tell.
    """

    setpoint_c: float
    since: datetime
    due_at: datetime | None
    expected_at: datetime | None
    is_late: bool


def is_pause_in_force(pause: WindowPause, config: ThermostatConfig, now: datetime) -> bool:
    is_ended_by_user = config.heat_now_at is not None and config.heat_now_at >= pause.since
    return config.window_pause_enabled and not is_ended_by_user and now < pause.until


def is_warm_up_in_force(warm_up: WarmUp, config: ThermostatConfig, now: datetime) -> bool:
    """Return False for a preheat that config has ended, which the device reports after its ack."""
    return warm_up.due_at is None or can_preheat(config, now)
