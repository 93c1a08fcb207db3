"""Whether a turn of the dial counts, and from when."""

from dataclasses import dataclass
from datetime import datetime

from tepore.domain.mode_changes import decide_turn_changes
from tepore.domain.thermostat_config import ConfigChanges, ThermostatConfig


@dataclass(frozen=True)
class DialTurn:
    """A setpoint chosen on the device, with the device's time of the choice."""

    setpoint_c: float
    at: datetime


def decide_dial_turn_changes(
    config: ThermostatConfig, turn: DialTurn, server_time: datetime | None = None
) -> ConfigChanges:
    """Return the changes of a turn at turn.at, or none if config already supersedes the turn.

    A turn.at after server_time comes from a wrong device clock. It still orders the turn, but the
    step counts from server_time, or Temporary Manual would last as long as the clock's error.
    """
    if turn.at <= config.mode_changed_at:
        return ConfigChanges()
    turned_at = min(turn.at, server_time or turn.at)
    changes = decide_turn_changes(config, turn.setpoint_c, turned_at)
    changes["mode_changed_at"] = turn.at
    return changes
