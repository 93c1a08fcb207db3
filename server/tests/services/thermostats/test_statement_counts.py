"""Each scenario prepares its thermostats and returns the operation whose statements are counted."""

from functools import partial
from uuid import uuid4

import pytest

from tepore.services.devices.offline_detection import emit_offline_thermostats
from tepore.services.devices.telemetry import record_telemetry
from tepore.services.thermostats.command_settlement import (
    acknowledge_configs,
    expire_pending_commands,
)
from tepore.services.thermostats.timed_changes import emit_timed_changes
from tests.support.database import record_statements
from tests.support.devices import run_service


def prepare_home_list(thermostats, clock):
    return partial(thermostats[0].client.get, "/homes")


def prepare_command(thermostats, clock):
    return partial(thermostats[0].send_command, "setpoint", setpointC=22)


def prepare_home_command(thermostats, clock):
    url = f"/homes/{thermostats[0].get_state()['homeId']}/commands"
    body = {"id": uuid4(), "kind": "setback", "payload": {}}
    return partial(thermostats[0].client.post, url, json=body)


def prepare_acks(thermostats, clock):
    versions_by_serial = {}
    for thermostat in thermostats:
        thermostat.send_command("setpoint", setpointC=22)
        versions_by_serial[thermostat.device.serial] = thermostat.device.inbox[-1].config_version
    return partial(acknowledge_configs, versions_by_serial)


def prepare_expiry(thermostats, clock):
    prepare_acks(thermostats, clock)
    clock.advance_time(seconds=15)
    return expire_pending_commands


def prepare_reports(thermostats, clock):
    return partial(record_telemetry, [item.device.build_report() for item in thermostats])


def prepare_dial_turns(thermostats, clock):
    for thermostat in thermostats:
        thermostat.device.runtime.turn_dial(22, clock.now)
    return prepare_reports(thermostats, clock)


def prepare_band_start(thermostats, clock):
    clock.advance_time(days=1)
    return emit_timed_changes


def prepare_outage(thermostats, clock):
    clock.advance_time(minutes=6)
    return emit_offline_thermostats


def prepare_time_zone_change(thermostats, clock):
    home_url = f"/homes/{thermostats[0].get_state()['homeId']}"
    return partial(thermostats[0].client.put, home_url, json={"timeZone": "Asia/Tokyo"})


def prepare_home_deletion(thermostats, clock):
    return partial(thermostats[0].client.delete, f"/homes/{thermostats[0].get_state()['homeId']}")


@pytest.mark.parametrize(
    "prepare_operation",
    [
        prepare_home_list,
        prepare_command,
        prepare_home_command,
        prepare_acks,
        prepare_expiry,
        prepare_reports,
        prepare_dial_turns,
        prepare_band_start,
        prepare_outage,
        prepare_time_zone_change,
        prepare_home_deletion,
    ],
)
def test_statement_count_does_not_grow_with_thermostats(
    owner, pair_thermostat, clock, prepare_operation
):
    def count_statements(thermostat_count):
        home_id = owner.post("/homes", json={"name": "Flat", "timeZone": "UTC"}).json["id"]
        thermostats = [pair_thermostat(home_id=home_id) for _ in range(thermostat_count)]
        operation = prepare_operation(thermostats, clock)
        with record_statements() as statements:
            run_service(operation)
        owner.delete(f"/homes/{home_id}")
        return len(statements)

    assert count_statements(4) == count_statements(1)
