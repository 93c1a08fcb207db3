"""The simulator and the bridge as programs, with the real server and a Mosquitto of their own."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import requests
from click.testing import CliRunner

from benchmarks.harness.environment import run_environment
from benchmarks.harness.phone import Phone
from dev.stack.polling import wait_until
from dev.zigbee.bridge_process import run_bridge
from dev.zigbee.devices import SETPOINT_PROPERTY, create_valves
from tepore.device.zigbee.cli import run_cli
from tepore.schemas.program import ProgramSchema
from tests.support.configs import build_program


@pytest.fixture(scope="class")
def environment():
    with run_environment() as environment:
        yield environment


@pytest.fixture
def phone(environment):
    return Phone(environment.stack)


def wait_for_state(phone, **expected):
    def has_expected_state():
        [thermostat] = phone.call_api("GET", "/homes")["thermostats"]
        return expected.items() <= thermostat.items()

    wait_until(has_expected_state, f"the thermostat has {expected}")


def apply_command(phone, thermostat, method, route, **body):
    path = f"/thermostats/{thermostat['id']}"
    command = phone.call_api(method, f"{path}/{route}", {"id": str(uuid4()), **body})
    command_path = f"{path}/commands/{command['id']}"
    wait_until(
        lambda: phone.call_api("GET", command_path)["command"]["status"] == "acked",
        "the command is acknowledged",
    )


def apply_setpoint(phone, thermostat, setpoint_c):
    payload = {"setpointC": setpoint_c}
    apply_command(phone, thermostat, "POST", "commands", kind="setpoint", payload=payload)


def wait_for_valve(valve, setpoint_c):
    wait_until(lambda: valve.state[SETPOINT_PROPERTY] == setpoint_c, f"the valve has {setpoint_c}")


def test_thermostat_ends_a_holiday_and_follows_its_program_without_the_server(environment, phone):
    [thermostat] = phone.pair_thermostats(phone.create_home(), 1)
    device_url = f"{environment.stack.simulator_url}/devices/{thermostat['serial']}"
    program = build_program(dict.fromkeys(["00:00", "06:00", "12:00", "18:00"], 28))
    apply_command(phone, thermostat, "PUT", "program", **ProgramSchema().dump(program))
    start_at = datetime.now(UTC)
    end_at = start_at + timedelta(seconds=12)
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


class TestBridge:
    @pytest.fixture
    def valve(self):
        return create_valves(1)[0]

    @pytest.fixture
    def bridge(self, environment, valve, tmp_path):
        with run_bridge(environment.stack, [valve], tmp_path) as bridge:
            yield bridge

    @pytest.fixture
    def thermostat(self, phone, bridge, valve):
        thermostat = phone.claim_thermostat(bridge.pairing_codes[0], phone.create_home())
        wait_for_valve(valve, thermostat["setpointC"])
        return thermostat

    def test_list_prints_a_config_entry_for_each_valve(self, bridge, valve):
        result = CliRunner().invoke(run_cli, ["list", bridge.zigbee.mqtt_url])

        assert result.stdout.splitlines()[:3] == [
            "# valves/0: Simulated TRV, 7 to 30 °C in steps of 1",
            "[[devices]]",
            f'ieee_address = "{valve.ieee_address}"',
        ]

    @pytest.mark.usefixtures("thermostat")
    def test_app_gets_the_range_and_the_readings_of_the_valve(self, phone):
        setpoint_range = {"minC": 7, "maxC": 30, "stepC": 1}

        wait_for_state(phone, setpointRange=setpoint_range, measuredC=19, heatingActive=None)

    def test_change_reaches_a_sleeping_valve(self, phone, thermostat, bridge, valve):
        valve.is_asleep = True

        apply_setpoint(phone, thermostat, 24)
        bridge.zigbee.wake_device(valve)

        wait_for_valve(valve, 24)

    @pytest.mark.usefixtures("thermostat")
    def test_turn_of_the_valve_reaches_the_app(self, phone, bridge, valve):
        bridge.zigbee.turn_valve(valve, 26)

        wait_for_state(phone, mode="tempManual", setpointC=26)

    def test_change_during_a_broker_outage_reaches_the_valve_afterwards(
        self, phone, thermostat, bridge, valve
    ):
        bridge.home_broker.kill()
        wait_for_state(phone, fault="unreachable")
        apply_setpoint(phone, thermostat, 24)

        bridge.home_broker.start()

        wait_for_valve(valve, 24)

    def test_bridge_restarted_without_the_server_restores_the_setpoint(
        self, environment, phone, thermostat, bridge, valve
    ):
        server_broker = environment.services.processes["mosquitto"]
        apply_setpoint(phone, thermostat, 24)
        bridge.process.kill()
        server_broker.kill()
        bridge.zigbee.turn_valve(valve, 9)

        bridge.process.start()

        try:
            wait_for_valve(valve, 24)
        finally:
            server_broker.start()
