"""A simulated house on a broker, with the real bridge once it has been connected."""

import subprocess
import sys
import threading
import time
from pathlib import Path

from dev.room_model import RoomModel
from dev.zigbee.devices import create_contact, create_full_valve, create_relay, create_sensor
from dev.zigbee.house import SimulatedHouse, SimulatedRoom
from dev.zigbee.zigbee2mqtt import ConnectedZigbee2Mqtt
from tepore.device.zigbee.bridge import Bridge
from tepore.device.zigbee.bridge_config import load_bridge_config

STEP_INTERVAL_SECONDS = 0.5


def create_house() -> SimulatedHouse:
    rooms = [
        SimulatedRoom(
            "living",
            RoomModel(),
            [create_full_valve("living/window-side", 1), create_full_valve("living/sofa", 2)],
            sensor=create_sensor("living/shelf", 3),
        ),
        SimulatedRoom(
            "bedroom",
            RoomModel(air_c=17.5, mass_c=17.5),
            [create_full_valve("bedroom/valve", 4)],
            contact=create_contact("bedroom/window", 5),
        ),
        SimulatedRoom("bathroom", RoomModel(), [create_full_valve("bathroom/valve", 6)]),
        SimulatedRoom("kitchen", RoomModel(), [create_full_valve("kitchen/valve", 7)]),
    ]
    return SimulatedHouse(rooms, create_relay("boiler", 8))


class RunningHouse:
    def __init__(self, directory: Path, mqtt_url: str, base_topic: str) -> None:
        self.house = create_house()
        self.zigbee = ConnectedZigbee2Mqtt(self.house.list_devices(), mqtt_url, base_topic)
        self.speed = 1.0
        """How much faster than real time the rooms and the bridge's timers run."""
        self.config_path = directory / "bridge.toml"
        self._elapsed_seconds = 0.0
        self._bridge: tuple[threading.Thread, threading.Event] | None = None
        directory.mkdir(parents=True, exist_ok=True)
        threading.Thread(target=self._run_steps, daemon=True).start()
        self.set_bridge_running(True)

    @property
    def is_bridge_running(self) -> bool:
        return self._bridge is not None

    def connect_bridge(self, server_url: str, code: str) -> subprocess.CompletedProcess[str]:
        """Run `tepore-bridge connect`, and restart the bridge if that succeeds."""
        options = [
            f"--config={self.config_path}",
            f"--zigbee2mqtt-url={self.zigbee.mqtt_url}",
            f"--base-topic={self.zigbee.base_topic}",
        ]
        result = subprocess.run(
            [
                sys.executable,
                "-m",
                "tepore.device.zigbee",
                "connect",
                *options,
                "--",
                server_url,
                code,
            ],
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
        )
        if result.returncode == 0:
            self.set_bridge_running(False)
            self.set_bridge_running(True)
        return result

    def set_bridge_running(self, is_running: bool) -> None:
        if self._bridge and not is_running:
            thread, stop_requested = self._bridge
            stop_requested.set()
            thread.join()
            self._bridge = None
        elif self._bridge is None and is_running and self.config_path.exists():
            self._start_bridge()

    def _start_bridge(self) -> None:
        config = load_bridge_config(self.config_path)
        config.state_directory.mkdir(exist_ok=True)
        bridge = Bridge(config, lambda: self._elapsed_seconds)
        stop_requested = threading.Event()
        thread = threading.Thread(target=bridge.run_until, args=[stop_requested], daemon=True)
        thread.start()
        self._bridge = (thread, stop_requested)

    def _run_steps(self) -> None:
        while True:
            time.sleep(STEP_INTERVAL_SECONDS)
            seconds = STEP_INTERVAL_SECONDS * self.speed
            with self.zigbee.lock:
                self._elapsed_seconds += seconds
                self.house.advance_time(seconds, self.zigbee)
