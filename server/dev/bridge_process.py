"""Runs the real bridge program between a server stack and a simulated Zigbee2MQTT."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import requests

from dev.stack.child_process import ChildProcess
from dev.stack.server_stack import ServerStack
from dev.zigbee_simulator import ConnectedZigbee2Mqtt


@dataclass(frozen=True)
class RunningBridge:
    process: ChildProcess
    pairing_codes: list[str]


@contextmanager
def run_bridge(stack: ServerStack, zigbee: ConnectedZigbee2Mqtt) -> Iterator[RunningBridge]:
    devices = [provision_unconnected_device(stack) for _ in zigbee.valves]
    lines = [
        "[server]",
        f'url = "{stack.addresses.mqtt_url}"',
        f'topic_prefix = "{stack.settings["MQTT_TOPIC_PREFIX"]}"',
        "[zigbee2mqtt]",
        f'url = "{zigbee.mqtt_url}"',
        f'base_topic = "{zigbee.base_topic}"',
    ]
    for valve, device in zip(zigbee.valves, devices, strict=True):
        lines += [
            "[[devices]]",
            f'ieee_address = "{valve.ieee_address}"',
            f'serial = "{device["serial"]}"',
        ]
    config_path = stack.state_directory / "bridge.toml"
    config_path.write_text("\n".join(lines))
    process = stack.create_process("bridge", ["tepore.device.zigbee", "run", str(config_path)])
    process.start()
    try:
        yield RunningBridge(process, [device["pairingCode"] for device in devices])
    finally:
        process.kill()


def provision_unconnected_device(stack: ServerStack) -> dict[str, str]:
    """Have the simulator provision a device that it never connects."""
    response = requests.post(f"{stack.simulator_url}/devices", json={"online": False}, timeout=30)
    response.raise_for_status()
    return dict(response.json())
