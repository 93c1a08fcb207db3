"""Mosquitto with the files of deploy/mosquitto, on free loopback ports."""

import getpass
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import trustme

from dev.stack.addresses import LOOPBACK_HOST, find_free_port, is_port_open
from dev.stack.child_process import ChildProcess
from dev.stack.polling import wait_until
from dev.stack.server_stack import DEPLOY_DIRECTORY

DOMAIN = "heat.example.com"
SERVER_PASSWORD = "server-password"


class ProductionBroker:
    """Started as the compose file starts it, with a certificate where the proxy would store it."""

    def __init__(self, directory: Path) -> None:
        self.device_port, self.server_port = find_free_port(), find_free_port()
        self.input_directory = directory / "input"
        self.password_path = self.input_directory / "passwords" / "device-passwords"
        self.ca_file = str(directory / "ca.pem")
        self._log_path = directory / "mosquitto.log"
        working_directory = directory / "broker"
        working_directory.mkdir()
        script_path = self.input_directory / "mosquitto" / "start.sh"
        self._process = ChildProcess(
            ["sh", str(script_path), str(self.input_directory), getpass.getuser()],
            working_directory,
            os.environ | {"DOMAIN": DOMAIN, "MQTT_SERVER_PASSWORD": SERVER_PASSWORD},
            log_path=self._log_path,
        )

    def start(self) -> None:
        self._write_config()
        self.issue_proxy_certificate()
        self._process.start()
        wait_until(lambda: is_port_open(self.server_port), "the broker listens")

    def stop(self) -> None:
        self._process.kill()

    @contextmanager
    def wait_for_reload(self) -> Iterator[None]:
        def count_reloads() -> int:
            return self._log_path.read_text().count("Reloading config")

        previous_count = count_reloads()
        yield
        wait_until(lambda: count_reloads() > previous_count, "the broker reloads")

    def issue_proxy_certificate(self) -> None:
        directory = self.input_directory / "proxy" / "caddy" / "certificates" / "issuer" / DOMAIN
        self.issue_certificate(directory / f"{DOMAIN}.crt", directory / f"{DOMAIN}.key")

    def issue_certificate(self, certificate_path: Path, private_key_path: Path) -> None:
        """Write a certificate of a new authority, the only one that later clients trust."""
        certificate_path.parent.mkdir(parents=True, exist_ok=True)
        authority = trustme.CA()
        certificate = authority.issue_cert(LOOPBACK_HOST)
        authority.cert_pem.write_to_path(self.ca_file)
        certificate.private_key_pem.write_to_path(private_key_path)
        certificate.cert_chain_pems[0].write_to_path(certificate_path)

    def _write_config(self) -> None:
        shutil.copytree(DEPLOY_DIRECTORY / "mosquitto", self.input_directory / "mosquitto")
        config_path = self.input_directory / "mosquitto" / "mosquitto.conf"
        config = (
            config_path.read_text()
            .replace("listener 8883", f"listener {self.device_port} {LOOPBACK_HOST}")
            .replace("listener 1883", f"listener {self.server_port} {LOOPBACK_HOST}")
        )
        # Started as root, Mosquitto would switch to a user that cannot read the directory.
        config_path.write_text(f"{config}user {getpass.getuser()}\n")
