"""PostgreSQL, Redis and Mosquitto instances that a run starts itself, and may load or kill."""

import os
import shutil
import subprocess
from pathlib import Path

import psycopg

from dev.stack.addresses import LOOPBACK_HOST, ServiceAddresses, find_free_port, is_port_open
from dev.stack.child_process import ChildProcess, stop_processes
from dev.stack.polling import wait_until
from dev.stack.server_stack import DEPLOY_DIRECTORY

# PostgreSQL refuses to run as root.
POSTGRES_USER = "postgres" if os.geteuid() == 0 else None


def get_postgres_program(name: str) -> str:
    binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    return str(Path(binary_directory) / name)


class PrivateServices:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self._data_directory = directory / "postgres"
        self._postgres_port = find_free_port()
        self._redis_port = find_free_port()
        self._mqtt_port = find_free_port()
        self.addresses = ServiceAddresses(
            database_url=f"postgresql://tepore@{LOOPBACK_HOST}:{self._postgres_port}/postgres",
            redis_url=f"redis://{LOOPBACK_HOST}:{self._redis_port}/0",
            mqtt_url=f"mqtt://{LOOPBACK_HOST}:{self._mqtt_port}",
        )
        self.processes = {
            name: ChildProcess(
                command,
                working_directory=directory,
                log_path=directory / f"{name}.log",
                user=POSTGRES_USER if name == "postgres" else None,
            )
            for name, command in self._build_commands().items()
        }

    def start(self) -> None:
        self._create_cluster()
        (self._directory / "mosquitto.conf").write_text(
            (DEPLOY_DIRECTORY / "mosquitto" / "conf.d" / "limits.conf").read_text()
            + f"listener {self._mqtt_port} {LOOPBACK_HOST}\nallow_anonymous true\n"
        )
        for process in self.processes.values():
            process.start()
        wait_until(self.is_ready, "PostgreSQL, Redis and Mosquitto accept connections")

    def stop(self) -> None:
        stop_processes(self.processes.values())

    def is_ready(self) -> bool:
        try:
            psycopg.connect(self.addresses.database_url).close()
        except psycopg.OperationalError:
            return False
        return is_port_open(self._redis_port) and is_port_open(self._mqtt_port)

    def _build_commands(self) -> dict[str, list[str]]:
        return {
            "postgres": [
                get_postgres_program("postgres"),
                f"-D{self._data_directory}",
                f"--port={self._postgres_port}",
                f"--listen_addresses={LOOPBACK_HOST}",
                "--unix_socket_directories=",
            ],
            "redis": [
                "redis-server",
                *("--bind", LOOPBACK_HOST),
                *("--port", str(self._redis_port)),
                *("--save", ""),
            ],
            "mosquitto": ["mosquitto", "-c", "mosquitto.conf"],
        }

    def _create_cluster(self) -> None:
        self._data_directory.mkdir()
        if POSTGRES_USER:
            self._directory.chmod(0o755)
            shutil.chown(self._data_directory, POSTGRES_USER)
        options = ["--username=tepore", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        subprocess.run(
            [get_postgres_program("initdb"), *options, self._data_directory],
            cwd=self._directory,
            user=POSTGRES_USER,
            stdout=subprocess.DEVNULL,
            check=True,
        )
