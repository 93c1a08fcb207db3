"""The simulator as a program, with the real server and a Mosquitto of their own."""

from datetime import UTC, datetime, timedelta

import pytest
import requests

from benchmarks.harness.environment import run_environment
from benchmarks.harness.phone import Phone
from dev.stack.polling import wait_until
from tepore.schemas.program import ProgramSchema
from tests.support.configs import build_program
from tests.support.real_stack import apply_command, wait_for_state


@pytest.fixture
def environment():
    with run_environment() as environment:
        yield environment


@pytest.fixture
def phone(environment):
    return Phone(environment.stack)


def test_thermostat_ends_a_holiday_and_follows_its_program_without_the_server(environment, phone):
    [thermostat] = phone.pair_thermostats(phone.create_home(), 1)
    device_url = f"{environment.stack.simulator_url}/devices/{thermostat['serial']}"
    program = build_program(dict.fromkeys(["00:00", "06:00", "12:00", "18:00"], 28))
    apply_command(phone, thermostat, "PUT", "program", **ProgramSchema().dump(program))
    start_at = datetime.now(UTC)
    end_at = start_at + timedelta(seconds=20)
    holiday = {"startAt": start_at.isoformat(), "endAt": end_at.isoformat(), "action": "off"}
    apply_command(phone, thermostat, "POST", "commands", kind="holiday", payload=holiday)

    for name in ("ack-consumer-1", "telemetry-consumer-1", "beat", "worker", "api"):
        environment.stack.processes[name].kill()
    environment.services.processes["mosquitto"].kill()

    assert requests.get(device_url).json()["mode"] == "holiday"
    wait_until(lambda: requests.get(device_url).json()["heatingActive"], "the relay closes")
    assert datetime.now(UTC) >= end_at
    assert requests.get(device_url).json()["setpointC"] == 28


def test_holiday_cancelled_after_a_server_restart_returns_to_permanent_manual(environment, phone):
    [thermostat] = phone.pair_thermostats(phone.create_home(), 1)
    manual_mode = {"mode": "permManual", "setpointC": 21}
    apply_command(phone, thermostat, "POST", "commands", kind="mode", payload=manual_mode)
    start_at = datetime.now(UTC)
    period = {"startAt": start_at.isoformat(), "endAt": (start_at + timedelta(days=1)).isoformat()}
    holiday = {**period, "action": "antifreeze", "antifreezeC": 7}
    apply_command(phone, thermostat, "POST", "commands", kind="holiday", payload=holiday)
    environment.stack.stop()
    environment.stack.start()

    apply_command(phone, thermostat, "POST", "commands", kind="cancelHoliday", payload={})

    wait_for_state(phone, mode="permManual", setpointC=21)
