"""Stores the changes that people make, in the app or on the device's dial."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from tepore.domain.commands import DialTurn, decide_dial_turn_changes
from tepore.domain.thermostat_config import ThermostatConfig, apply_changes
from tepore.models import Thermostat
from tepore.services.config_sync import publish_new_version, store_config


def store_manual_change(thermostat: Thermostat, config: ThermostatConfig, now: datetime) -> None:
    store_config(thermostat, config, now)


def find_unstored_dial_turn(thermostat: Thermostat) -> DialTurn | None:
    turn = thermostat.telemetry.dial_turn
    return turn if turn and decide_dial_turn_changes(thermostat.config, turn) else None


def store_dial_turns(thermostats: Sequence[Thermostat], now: datetime) -> list[UUID]:
    """Store each reported dial turn that still counts, and return the ids of its thermostats.

    A turn waits while commands are pending, since their outcome decides whether it counts.
    """
    changed_ids = []
    for thermostat in thermostats:
        turn = find_unstored_dial_turn(thermostat)
        if turn and not thermostat.pending_commands:
            changes = decide_dial_turn_changes(thermostat.config, turn)
            store_manual_change(thermostat, apply_changes(thermostat.config, changes), now)
            publish_new_version(thermostat, now)
            changed_ids.append(thermostat.id)
    return changed_ids
