"""Writes what the rules make of each command in each state, for the app's overlay test."""

import json
from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from typing import Any, TextIO
from uuid import UUID

import click

from tepore.domain.commands import decide_changes
from tepore.domain.errors import RuleViolationError
from tepore.domain.previews import preview_changes
from tepore.domain.requests import CommandRequest
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE
from tepore.domain.thermostat_config import ThermostatConfig, apply_changes
from tepore.domain.thermostat_status import get_thermostat_status
from tepore.schemas.command_requests import CommandRequestSchema
from tepore.schemas.thermostats import RoomStatusSchema, ThermostatDetailsSchema
from tepore.services.thermostats.room_status import PREVIEWED_REQUESTS

# Monday, 17:30 in Rome. The setup commands are sent an hour earlier, in the previous band.
NOW = datetime(2027, 1, 11, 16, 30, tzinfo=UTC)
SETUP_TIME = NOW - timedelta(hours=1)
EVENING = "2027-01-11T22:00:00Z"
NEXT_WEEK = "2027-01-18T17:00:00Z"

Command = tuple[str, dict[str, Any]]

PERMANENT: Command = ("mode", {"mode": "permManual", "setpointC": 21})
TEMPORARY: Command = ("setpoint", {"setpointC": 21})
SETBACK: Command = ("setback", {"endAt": EVENING})
BOOST: Command = ("boost", {"endAt": EVENING})
HOLIDAY: Command = (
    "holiday",
    {"startAt": SETUP_TIME.isoformat(), "endAt": NEXT_WEEK, "action": "antifreeze"},
)
GEO_AWAY_SETUPS: dict[str, list[Command]] = {"geo-away": [], "geo-away with a boost": [BOOST]}
SETUPS: dict[str, list[Command]] = {
    "Auto": [],
    "an extension": [("extend", {"minutes": 60})],
    "Temporary Manual": [TEMPORARY],
    "Permanent Manual": [PERMANENT],
    "Frost only": [("frostOnly", {})],
    "a setback": [SETBACK],
    "a planned setback": [("setback", {"startAt": "2027-01-11T20:00:00Z", "endAt": EVENING})],
    "a setback over Temporary Manual": [TEMPORARY, SETBACK],
    "a setback over Permanent Manual": [PERMANENT, SETBACK],
    "a boost": [BOOST],
    "a holiday": [HOLIDAY],
    "a holiday with a boost": [HOLIDAY, BOOST],
    "a paused holiday": [HOLIDAY, ("holidayPause", {"endAt": EVENING})],
    "power off": [("power", {"powered": False})],
    **GEO_AWAY_SETUPS,
}
COMMANDS: list[Command] = [
    ("setpoint", {"setpointC": 5}),
    ("setpoint", {"setpointC": 23}),
    ("mode", {"mode": "auto"}),
    ("mode", {"mode": "permManual"}),
    ("mode", {"mode": "tempManual", "setpointC": 19, "manualUntil": EVENING}),
    ("extend", {"minutes": 30}),
    ("power", {"powered": False}),
    ("power", {"powered": True}),
    ("eco", {"ecoSetpointC": 12}),
    ("setback", {"endAt": EVENING}),
    ("setback", {"endAt": EVENING, "setpointC": 12}),
    ("boost", {}),
    ("frostOnly", {}),
    ("endAction", {"actionIds": [str(UUID(int=0, version=4))]}),
]


def _load_request(command: Command, index: int) -> CommandRequest:
    body = {"id": UUID(int=index, version=4), "kind": command[0], "payload": command[1]}
    return CommandRequestSchema().load(body).request


def _dump_state(config: ThermostatConfig) -> dict[str, Any]:
    """Dump the fields that the rules decide, but for the long one that no overlay reads or sets."""
    status = get_thermostat_status(config, NOW)
    values = {**vars(status), "config": config, "as_of": NOW}
    state = ThermostatDetailsSchema().dump(values) | RoomStatusSchema().dump(values)
    return {key: value for key, value in state.items() if key != "displayedBands"}


def _dump_previews(config: ThermostatConfig) -> dict[str, Any]:
    previews = {}
    for name in ("setback", "boost"):
        request = PREVIEWED_REQUESTS[name]
        changes = decide_changes(config, request, NOW) if config.powered else {}
        preview = preview_changes(config, request, changes, NOW, FULL_SETPOINT_RANGE)
        previews[name] = {"setpointC": preview.setpoint_c}
    return previews


def _iterate_cases(config: ThermostatConfig) -> Iterator[dict[str, Any]]:
    before = _dump_state(config)
    for command in COMMANDS:
        try:
            changes = decide_changes(config, _load_request(command, index=99), NOW)
        except RuleViolationError:
            continue
        after = _dump_state(apply_changes(config, changes))
        changed = {key: value for key, value in after.items() if value != before[key]}
        yield {"input": {"kind": command[0], "payload": command[1]}, "changed": changed}


@click.command(help=__doc__)
@click.argument("output_file", type=click.File("w", encoding="utf-8"))
def write_overlay_cases(output_file: TextIO) -> None:
    lines = []
    for name, commands in SETUPS.items():
        geo_away_since = SETUP_TIME if name in GEO_AWAY_SETUPS else None
        config = ThermostatConfig(time_zone="Europe/Rome", geo_away_since=geo_away_since)
        for index, command in enumerate(commands):
            request = _load_request(command, index)
            config = apply_changes(config, decide_changes(config, request, SETUP_TIME))
        state = _dump_state(config) | {"previews": _dump_previews(config)}
        setup = {"name": name, "state": state, "cases": list(_iterate_cases(config))}
        lines.append(json.dumps(setup, separators=(",", ":")))
    click.echo("[\n" + ",\n".join(lines) + "\n]", file=output_file)


if __name__ == "__main__":
    write_overlay_cases()
