import logging
import threading
from pathlib import Path

import click
from werkzeug.serving import make_server

from dev.device_simulator.control_api import create_control_api
from dev.device_simulator.fleet import Fleet
from tepore.app import create_app


@click.command()
@click.option("--port", type=int, required=True, help="Port of the control API on 127.0.0.1.")
@click.option("--state-directory", type=click.Path(file_okay=False, path_type=Path), required=True)
def run_simulator(port: int, state_directory: Path) -> None:
    """Run simulated thermostats. Takes the server's environment variables."""
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    state_directory.mkdir(parents=True, exist_ok=True)
    fleet = Fleet(create_app(), state_directory)
    fleet.restart_stored_devices()
    threading.Thread(target=fleet.run_cycles, daemon=True).start()
    make_server("127.0.0.1", port, create_control_api(fleet), threaded=True).serve_forever()


run_simulator()
