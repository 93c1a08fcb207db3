"""The server's processes on this machine, with an SMTP sink and the device simulator."""

import os
import shlex
import subprocess
import sys
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from pathlib import Path

import requests
import yaml

from dev.stack.addresses import (
    LOOPBACK_HOST,
    ServiceAddresses,
    ServiceUnavailableError,
    check_reachable,
    find_free_port,
    is_port_open,
)
from dev.stack.child_process import ChildProcess, stop_processes
from dev.stack.databases import create_database_if_missing
from dev.stack.polling import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
DEPLOY_DIRECTORY = SERVER_DIRECTORY.parent / "deploy"


@dataclass(frozen=True)
class StackOptions:
    settings: Mapping[str, str] = field(default_factory=dict)
    """Environment variables for every process."""
    allows_browser_preview: bool = False
    api_host: str = LOOPBACK_HOST
    api_port: int = field(default_factory=find_free_port)
    simulator_port: int = field(default_factory=find_free_port)
    api_worker_count: int = 1
    consumer_count: int = 1
    """The number of consumers of each kind."""
    checkout: Path | None = None
    """Another checkout with a `server/.venv`, whose processes run instead of this one's."""
    logs_to_console: bool = False
    """With False, each process writes to `<state_directory>/<process name>.log`."""


def read_compose_commands(checkout: Path) -> dict[str, list[str]]:
    services = yaml.safe_load((checkout / "deploy" / "compose.yaml").read_text())["services"]
    commands = {name: service.get("command") for name, service in services.items()}
    return {name: shlex.split(text) for name, text in commands.items() if isinstance(text, str)}


class ServerStack:
    def __init__(
        self, addresses: ServiceAddresses, state_directory: Path, options: StackOptions
    ) -> None:
        self.addresses = addresses
        self.state_directory = state_directory
        self.mail_directory = state_directory / "mail"
        self.api_url = f"http://{LOOPBACK_HOST}:{options.api_port}"
        self.simulator_url = f"http://{LOOPBACK_HOST}:{options.simulator_port}"
        self._options = options
        self._directory = options.checkout / "server" if options.checkout else SERVER_DIRECTORY
        self._python = str(
            self._directory / ".venv/bin/python" if options.checkout else sys.executable
        )
        self._compose_commands = read_compose_commands(self._directory.parent)
        self._smtp_port = find_free_port()
        self._services_by_consumer = {
            f"{service_name}-{number}": service_name
            for service_name in self._compose_commands
            if service_name.endswith("-consumer")
            for number in range(1, options.consumer_count + 1)
        }
        self.settings = {
            "DATABASE_URL": addresses.database_url,
            "REDIS_URL": addresses.redis_url,
            "MQTT_URL": addresses.mqtt_url,
            "MQTT_PUBLIC_URL": addresses.mqtt_url,
            "PUBLIC_URL": self.api_url,
            "SMTP_URL": f"smtp://{LOOPBACK_HOST}:{self._smtp_port}",
            "MAIL_SENDER": "Tepore <tepore@example.com>",
            **options.settings,
        }
        self.processes = {
            name: self.create_process(name, arguments)
            for name, arguments in self._build_commands().items()
        }

    def start(self) -> None:
        """Create and migrate the database, start every process, and wait until they answer."""
        ports = (self._smtp_port, self._options.api_port, self._options.simulator_port)
        for port in filter(is_port_open, ports):
            raise ServiceUnavailableError(f"Port {port} is in use. Stop the program that holds it.")
        check_reachable("Redis", "REDIS_URL", self.addresses.redis_url, default_port=6379)
        check_reachable("Mosquitto", "MQTT_URL", self.addresses.mqtt_url, default_port=1883)
        create_database_if_missing(self.addresses.database_url)
        self.run_module(self._compose_commands["migrate"])
        self._start_processes()
        wait_until(lambda: all(map(is_port_open, ports)), f"ports {ports} are open")
        requests.get(f"{self.api_url}/health", timeout=90).raise_for_status()

    def stop(self) -> None:
        stop_processes(self.processes.values())

    def run_module(self, arguments: Sequence[str]) -> None:
        """Run `python -m <arguments>` to completion with the stack's settings."""
        self.run_python(["-m", *arguments])

    def run_python(self, arguments: Sequence[str]) -> None:
        subprocess.run(
            [self._python, *arguments],
            cwd=self._directory,
            env=os.environ | self.settings,
            check=True,
        )

    def create_process(self, name: str, arguments: Sequence[str]) -> ChildProcess:
        """Return an unstarted `python -m <arguments>` with the stack's settings."""
        log_path = self.state_directory / f"{name}.log"
        return ChildProcess(
            command=[self._python, "-m", *arguments],
            working_directory=self._directory,
            environment=os.environ | self.settings,
            log_path=None if self._options.logs_to_console else log_path,
        )

    def _start_processes(self) -> None:
        ready_paths = [self._get_ready_path(name) for name in self._services_by_consumer]
        for path in ready_paths:
            path.unlink(missing_ok=True)
        for name in self.processes.keys() - {"simulator"}:
            self.processes[name].start()
        # A device reports when it connects. If no consumer hears that, the next is a minute later.
        wait_until(lambda: all(path.exists() for path in ready_paths), "the consumers subscribe")
        self.processes["simulator"].start()

    def _get_ready_path(self, consumer_name: str) -> Path:
        return self.state_directory / f"{consumer_name}.ready"

    def _build_commands(self) -> dict[str, list[str]]:
        options = self._options
        return {
            "api": [
                *self._compose_commands["api"],
                f"--bind={options.api_host}:{options.api_port}",
                f"--workers={options.api_worker_count}",
                *(["dev.app:create_dev_app()"] if options.allows_browser_preview else []),
            ],
            "worker": self._compose_commands["worker"],
            "beat": self._compose_commands["beat"],
            **{
                name: [
                    *self._compose_commands[service],
                    f"--ready-file={self._get_ready_path(name)}",
                ]
                for name, service in self._services_by_consumer.items()
            },
            "smtp-sink": [
                "dev.smtp_sink",
                f"--port={self._smtp_port}",
                f"--mail-directory={self.mail_directory}",
            ],
            "simulator": [
                "dev.device_simulator",
                f"--port={options.simulator_port}",
                f"--state-directory={self.state_directory / 'devices'}",
            ],
        }
