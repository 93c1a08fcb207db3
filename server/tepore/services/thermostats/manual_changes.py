"""Stores the changes that people make, in the app or on the device's dial."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from functools import partial
from uuid import UUID

from tepore.domain.dial_turns import DialTurn, decide_dial_turn_changes
from tepore.domain.overrides import is_geo_away_in_force
from tepore.domain.thermostat_config import ThermostatConfig, apply_changes
from tepore.models import Thermostat
from tepore.services.geolocation.geo_away import evaluate_home
from tepore.services.history.activity import record_dial_turns
from tepore.services.thermostats.config_sync import publish_new_version, store_config
from tepore.services.transaction import run_after_commit


def store_manual_change(thermostat: Thermostat, config: ThermostatConfig, now: datetime) -> None:
    store_config(thermostat, config, now)
    propagate_geo_away_end(thermostat, now)


def propagate_geo_away_end(thermostat: Thermostat, now: datetime) -> None:
    """End geo-away for the whole home if a manual change has ended it for `thermostat`."""
    if thermostat.config.geo_away_since and not is_geo_away_in_force(thermostat.config, now):
        # After the commit, because a home is locked before its thermostats.
        run_after_commit(partial(evaluate_home, thermostat.home_id))


def find_unstored_dial_turn(thermostat: Thermostat) -> DialTurn | None:
    turn = thermostat.telemetry.dial_turn
    return turn if turn and decide_dial_turn_changes(thermostat.config, turn) else None


def store_dial_turns(thermostats: Sequence[Thermostat], now: datetime) -> list[UUID]:
    """Store each reported dial turn that still counts, and return the ids of its thermostats.

    A turn waits while commands are pending, since their outcome decides whether it counts.
    """
    stored_turns = {}
    for thermostat in thermostats:
        turn = find_unstored_dial_turn(thermostat)
        if turn and not thermostat.pending_commands:
            changes = decide_dial_turn_changes(thermostat.config, turn, server_time=now)
            store_manual_change(thermostat, apply_changes(thermostat.config, changes), now)
            publish_new_version(thermostat, now)
            stored_turns[thermostat.id] = replace(turn, at=min(turn.at, now))
    record_dial_turns(stored_turns)
    return list(stored_turns)
