"""Whether a turn of the dial counts, and from when."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from tepore.domain.mode_changes import decide_turn_changes
from tepore.domain.thermostat_config import ConfigChanges, ThermostatConfig

ORDER_INCREMENT = timedelta(milliseconds=1)


@dataclass(frozen=True)
class DialTurn:
    """A setpoint chosen on the device.

    at is the device's time of the choice. order is a logical timestamp that is only ever compared
    with mode_changed_at, so that correcting at does not reorder the turn.
    """

    setpoint_c: float
    at: datetime
    order: datetime
    is_valve: bool = False


def get_next_turn_order(
    config: ThermostatConfig, last_turn: DialTurn | None, earliest_time: datetime
) -> datetime:
    """Outrank config, last_turn and any command sent before earliest_time, but no later command.

    earliest_time must not be ahead of the server's time.
    """
    orders = [config.mode_changed_at, last_turn.order] if last_turn else [config.mode_changed_at]
    return max(max(orders) + ORDER_INCREMENT, earliest_time)


def decide_dial_turn_changes(
    config: ThermostatConfig, turn: DialTurn, server_time: datetime | None = None
) -> ConfigChanges:
    """Return the changes of a turn at turn.at, or none if config already supersedes the turn.

    A turn.at after server_time comes from a wrong device clock. The step then counts from
    server_time, or Temporary Manual would last as long as the clock's error.
    """
    if turn.order <= config.mode_changed_at:
        return ConfigChanges()
    turned_at = min(turn.at, server_time or turn.at)
    changes = decide_turn_changes(config, turn.setpoint_c, turned_at, turn.is_valve)
    changes["mode_changed_at"] = turn.order
    return changes
