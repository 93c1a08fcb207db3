import json
import threading
import time
from pathlib import Path
from typing import Any

from flask import Flask
from sqlalchemy import or_, select

from dev.device_simulator.simulated_thermostat import Controls, SimulatedThermostat
from tepore.device.broker_address import parse_mqtt_url
from tepore.device.connected_thermostat import CYCLE_INTERVAL_SECONDS
from tepore.device.state_store import FileStateStore, write_file_atomically
from tepore.domain.pairing_code import parse_pairing_code
from tepore.extensions import db
from tepore.models.device import Device
from tepore.services.devices.provisioning import provision_device


class Fleet:
    """The simulator's thermostats, provisioned in the server's database as a factory would."""

    def __init__(self, server_app: Flask, state_directory: Path) -> None:
        self.thermostats: dict[str, SimulatedThermostat] = {}
        self._server_app = server_app
        self._state_directory = state_directory
        self._index_path = state_directory / "pairing-codes.json"
        self._pairing_codes: dict[str, str] = {}
        self._lock = threading.Lock()

    def restart_stored_devices(self) -> None:
        if self._index_path.exists():
            for serial, pairing_code in json.loads(self._index_path.read_text()).items():
                self.add_device(serial, pairing_code, Controls())

    def add_device(self, serial: str | None, pairing_code: str | None, controls: Controls) -> str:
        """Provision and connect the device unless that is done, and return its serial."""
        with self._lock:
            serial, pairing_code = self._provision_if_new(serial, pairing_code)
            self._pairing_codes[serial] = pairing_code
            write_file_atomically(self._index_path, json.dumps(self._pairing_codes).encode())
            if serial not in self.thermostats:
                self.thermostats[serial] = self._create_thermostat(serial, controls)
            self.thermostats[serial].apply_controls(Controls(online=True) | controls)
        return serial

    def describe_device(self, serial: str) -> dict[str, Any]:
        state = self.thermostats[serial].describe_state()
        return {**state, "pairingCode": self._pairing_codes[serial]}

    def run_cycles(self) -> None:
        while True:
            time.sleep(CYCLE_INTERVAL_SECONDS)
            for thermostat in list(self.thermostats.values()):
                thermostat.run_cycle()

    def _provision_if_new(self, serial: str | None, pairing_code: str | None) -> tuple[str, str]:
        pairing_code = parse_pairing_code(pairing_code) if pairing_code else None
        is_match = or_(Device.serial == serial, Device.pairing_code == pairing_code)
        with self._server_app.app_context():
            device = db.session.scalar(select(Device).where(is_match))
            device = device or provision_device(serial, pairing_code)
            return device.serial, device.pairing_code

    def _create_thermostat(self, serial: str, controls: Controls) -> SimulatedThermostat:
        settings = self._server_app.config
        return SimulatedThermostat(
            serial,
            FileStateStore(self._state_directory / f"{serial}.json"),
            parse_mqtt_url(settings["MQTT_URL"]),
            settings["MQTT_TOPIC_PREFIX"],
            controls,
        )
