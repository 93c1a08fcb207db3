"""Runs the development server until Ctrl-C. Its data is kept between runs."""

import contextlib
import os
import secrets
import signal

import click
import requests

from dev.stack.addresses import ServiceUnavailableError, read_addresses
from dev.stack.server_stack import SERVER_DIRECTORY, ServerStack, StackOptions

STATE_DIRECTORY = SERVER_DIRECTORY.parent / ".dev-state"
PAIRING_CODES_BY_SERIAL = {
    "TP-000141": "7KQ2-M9XD-41TB",
    "TP-000142": "3HV8-R2NC-60WE",
    "TP-000143": "9PD4-A7GS-25YF",
}


@click.command(help=__doc__)
def run_dev_stack() -> None:
    stack = ServerStack(read_addresses(), STATE_DIRECTORY, _build_options())
    # Makes SIGTERM raise KeyboardInterrupt too, so that the child processes are stopped.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        with contextlib.suppress(KeyboardInterrupt):
            stack.start()
            click.echo(f"API: {stack.api_url}\nThermostat simulator: {stack.simulator_url}/devices")
            _connect_thermostats(stack)
            _start_zigbee_house(stack)
            stack.run_module(["dev.seed_data", f"--simulator-url={stack.simulator_url}"])
            signal.pause()
    except ServiceUnavailableError as error:
        raise click.ClickException(str(error)) from error
    finally:
        # Ctrl-C arrives twice under `npm run dev`: from the terminal, then from `concurrently`.
        signal.signal(signal.SIGINT, signal.SIG_IGN)
        signal.signal(signal.SIGTERM, signal.SIG_IGN)
        stack.stop()


def _build_options() -> StackOptions:
    return StackOptions(
        settings={
            "SECRET_KEY": _load_secret_key(),
            "LOG_LEVEL": os.environ.get("LOG_LEVEL", "WARNING"),
        },
        allows_browser_preview=True,
        # Every interface, so that a phone on the same network reaches the API.
        api_host="0.0.0.0",
        api_port=8000,
        simulator_port=8001,
        logs_to_console=True,
    )


def _load_secret_key() -> str:
    """Return this checkout's random key, which keeps sessions valid across restarts."""
    key_path = STATE_DIRECTORY / "secret-key"
    if not key_path.exists():
        STATE_DIRECTORY.mkdir(exist_ok=True)
        key_path.write_text(secrets.token_hex(32))
    return key_path.read_text()


def _connect_thermostats(stack: ServerStack) -> None:
    for serial, pairing_code in PAIRING_CODES_BY_SERIAL.items():
        body = {
            "serial": serial,
            "pairingCode": pairing_code.replace("-", ""),
            "fastRadiator": True,
        }
        requests.post(f"{stack.simulator_url}/devices", json=body, timeout=30).raise_for_status()
        click.secho(f"Pairing code of {serial}: {pairing_code}", bold=True)


def _start_zigbee_house(stack: ServerStack) -> None:
    houses_url = f"{stack.simulator_url}/houses"
    requests.post(houses_url, json={"name": "demo"}, timeout=30).raise_for_status()
    click.echo("To connect the simulated Zigbee house, use the code of Add, Zigbee bridge:")
    click.secho(f"""  curl {houses_url}/demo/connect -d '{{"code": "CODE"}}'""", bold=True)


run_dev_stack()
