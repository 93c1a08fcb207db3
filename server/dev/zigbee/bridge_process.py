"""Runs the real bridge between a server stack and a simulated Zigbee2MQTT on a home broker."""

from collections.abc import Iterator, Sequence
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path

import requests

from dev.stack.addresses import LOOPBACK_HOST, find_free_port, is_port_open
from dev.stack.child_process import ChildProcess
from dev.stack.polling import wait_until
from dev.stack.server_stack import ServerStack
from dev.zigbee.devices import SimulatedDevice, SimulatedValve
from dev.zigbee.zigbee2mqtt import ConnectedZigbee2Mqtt


@dataclass(frozen=True)
class RunningBridge:
    process: ChildProcess
    home_broker: ChildProcess
    zigbee: ConnectedZigbee2Mqtt
    pairing_codes: list[str]
    config_path: Path


@contextmanager
def run_bridge(
    stack: ServerStack, valves: list[SimulatedValve], directory: Path
) -> Iterator[RunningBridge]:
    devices = [provision_unconnected_device(stack) for _ in valves]
    config_path = directory / "bridge.toml"
    process = stack.create_process("bridge", ["tepore.device.zigbee", "run", str(config_path)])
    process.log_path = log_path = directory / "bridge.log"
    with ExitStack() as cleanup:
        zigbee, home_broker = cleanup.enter_context(run_zigbee2mqtt(valves, directory))
        config_path.write_text(_format_config(stack, zigbee, devices))
        process.start()
        cleanup.callback(process.kill)
        wait_until(lambda: devices[0]["serial"] in log_path.read_text(), "the bridge connects")
        # The bridge treats a retained state as stale, so each valve also reports live.
        for valve in valves:
            zigbee.report_state(valve)
        pairing_codes = [device["pairingCode"] for device in devices]
        yield RunningBridge(process, home_broker, zigbee, pairing_codes, config_path)


@contextmanager
def run_zigbee2mqtt(
    devices: Sequence[SimulatedDevice], directory: Path
) -> Iterator[tuple[ConnectedZigbee2Mqtt, ChildProcess]]:
    """Yield a simulated Zigbee2MQTT, and the Mosquitto of its own on which it runs."""
    port = find_free_port()
    home_broker = _create_home_broker(port, directory)
    with ExitStack() as cleanup:
        home_broker.start()
        cleanup.callback(home_broker.kill)
        wait_until(lambda: is_port_open(port), "the home broker accepts connections")
        zigbee = ConnectedZigbee2Mqtt(devices, f"mqtt://{LOOPBACK_HOST}:{port}")
        cleanup.callback(zigbee.close)
        yield zigbee, home_broker


def provision_unconnected_device(stack: ServerStack) -> dict[str, str]:
    response = requests.post(f"{stack.simulator_url}/devices", json={"online": False}, timeout=30)
    response.raise_for_status()
    return dict(response.json())


def _create_home_broker(port: int, directory: Path) -> ChildProcess:
    (directory / "home-broker.conf").write_text(
        f"listener {port} {LOOPBACK_HOST}\nallow_anonymous true\nset_tcp_nodelay true\n"
    )
    command = ["mosquitto", "-c", "home-broker.conf"]
    return ChildProcess(command, directory, log_path=directory / "home-broker.log")


def _format_config(
    stack: ServerStack, zigbee: ConnectedZigbee2Mqtt, devices: list[dict[str, str]]
) -> str:
    lines = [
        "[server]",
        f'url = "{stack.addresses.mqtt_url}"',
        f'topic_prefix = "{stack.settings["MQTT_TOPIC_PREFIX"]}"',
        "[zigbee2mqtt]",
        f'url = "{zigbee.mqtt_url}"',
    ]
    for valve, device in zip(zigbee.devices, devices, strict=True):
        lines += [
            "[[devices]]",
            f'ieee_address = "{valve.ieee_address}"',
            f'serial = "{device["serial"]}"',
        ]
    return "\n".join(lines)
