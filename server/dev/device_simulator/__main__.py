import logging
import threading
from pathlib import Path

import click
from werkzeug.serving import make_server

from dev.device_simulator.control_api import create_control_api
from dev.device_simulator.fleet import Fleet
from dev.zigbee.control_api import create_house_api
from tepore.app import create_app


@click.command()
@click.option("--port", type=int, required=True, help="Port of the control API on 127.0.0.1.")
@click.option("--state-directory", type=click.Path(file_okay=False, path_type=Path), required=True)
def run_simulator(port: int, state_directory: Path) -> None:
    """Run simulated thermostats and Zigbee houses. Takes the server's environment variables."""
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    state_directory.mkdir(parents=True, exist_ok=True)
    app = create_app()
    fleet = Fleet(app, state_directory)
    fleet.restart_stored_devices()
    threading.Thread(target=fleet.run_cycles, daemon=True).start()
    control_api = create_control_api(fleet)
    control_api.register_blueprint(create_house_api(state_directory / "houses", app.config))
    make_server("127.0.0.1", port, control_api, threaded=True).serve_forever()


run_simulator()
