import fcntl
import logging
import os
import signal
import sys
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace
from pathlib import Path

import click
from marshmallow import ValidationError

from tepore.device.broker_address import parse_mqtt_url
from tepore.device.zigbee.bridge import Bridge
from tepore.device.zigbee.bridge_config import (
    BridgeConfig,
    BridgeConfigError,
    load_bridge_config,
    validate_ca_file,
)
from tepore.device.zigbee.capabilities import ValveCapabilities
from tepore.device.zigbee.connect import connect_bridge, create_private_directory, parse_server_url
from tepore.device.zigbee.device_list import DEFAULT_BASE_TOPIC, DeviceListing
from tepore.device.zigbee.setup_requests import SetupError, can_reach_broker, fetch_device_list
from tepore.schemas.device_messages import TopicKind, build_topic

DEFAULT_CONFIG_PATH = Path.home() / "tepore-bridge" / "bridge.toml"


def _resolve_ca_file(
    _context: click.Context, _option: click.Option, path: str | None
) -> str | None:
    if path is None:
        return None
    try:
        validate_ca_file(path)
    except ValidationError as error:
        raise click.BadParameter(str(error)) from error
    return str(Path(path).resolve())


@contextmanager
def _report_errors() -> Iterator[None]:
    try:
        yield
    except (BridgeConfigError, SetupError) as error:
        raise click.ClickException(str(error)) from error


@click.group()
def run_cli() -> None:
    """Heat a home through the valves, sensors and relays of Zigbee2MQTT."""


@run_cli.command("connect")
@click.argument("url")
@click.argument("code", nargs=-1, required=True)
@click.option(
    "--config",
    "config_path",
    type=click.Path(dir_okay=False, path_type=Path),
    default=DEFAULT_CONFIG_PATH,
    show_default=True,
    help="The config file to write or update.",
)
@click.option("--ca-file", callback=_resolve_ca_file, help="The server's private authority.")
@click.option(
    "--zigbee2mqtt-url",
    envvar="ZIGBEE2MQTT_URL",
    help="mqtt[s]://[username:password@]host[:port], if it is not mqtt://localhost.",
)
@click.option("--zigbee2mqtt-ca-file", callback=_resolve_ca_file, help="Its private authority.")
@click.option("--base-topic", help=f"Zigbee2MQTT's, if it is not {DEFAULT_BASE_TOPIC}.")
@_report_errors()
def connect_to_server(
    url: str,
    code: tuple[str, ...],
    config_path: Path,
    ca_file: str | None,
    zigbee2mqtt_url: str | None,
    zigbee2mqtt_ca_file: str | None,
    base_topic: str | None,
) -> None:
    """Join a home, with the URL and the CODE that the app shows.

    The first time, in a terminal, the bridge then runs until Ctrl-C.
    """
    options = {"url": zigbee2mqtt_url, "ca_file": zigbee2mqtt_ca_file, "base_topic": base_topic}
    zigbee_settings = {key: value for key, value in options.items() if value}
    had_config = config_path.exists()
    # The config file holds passwords.
    os.umask(0o077)
    server_url = parse_server_url(url)
    credentials = connect_bridge(config_path, server_url, "".join(code), ca_file, zigbee_settings)
    click.echo(f"Connected to {credentials.home_name}, and saved {config_path}.")
    config = load_bridge_config(config_path)
    for device in config.devices:
        click.echo(f"{device.serial} is not paired in this home, and stays in the config file.")
    topic = build_topic(config.topic_prefix, credentials.serial, TopicKind.LAYOUT)
    if config.bridge_broker and not can_reach_broker(config.bridge_broker, topic):
        raise SetupError(
            f"Cannot connect to the server's broker at {credentials.broker_url}. Ask its operator "
            "to check that address, its port and its certificate. If the address is wrong, change "
            f"server.url in {config_path}. You need no new code to run the bridge."
        )
    if had_config or not sys.stdout.isatty():
        action = "Restart the bridge" if had_config else "Start the bridge"
        click.echo(f"{action}: tepore-bridge run {config_path}")
        click.echo("If it is a service: sudo systemctl restart tepore-bridge")
        return
    click.echo("The bridge is running: make your rooms in the app. It stops with this terminal,")
    click.echo("so set it to start at boot, as docs/first-room.md shows.")
    _run_until_signal(config)


@run_cli.command("run")
@click.argument(
    "config_file",
    type=click.Path(exists=True, dir_okay=False, path_type=Path),
    default=DEFAULT_CONFIG_PATH,
)
@_report_errors()
def run_bridge(config_file: Path) -> None:
    """Run the bridge until it is stopped."""
    _run_until_signal(load_bridge_config(config_file))


@run_cli.command("list")
@click.argument("url", envvar="ZIGBEE2MQTT_URL")
@click.option("--base-topic", default=DEFAULT_BASE_TOPIC, show_default=True)
@click.option("--ca-file", callback=_resolve_ca_file, help="A private certificate authority.")
@_report_errors()
def list_valves(url: str, base_topic: str, ca_file: str | None) -> None:
    """List the valves, as entries for a config file that is written by hand.

    URL is that of Zigbee2MQTT's broker: mqtt[s]://[username:password@]host[:port].
    """
    try:
        address = parse_mqtt_url(url)
    except ValueError as error:
        raise click.BadParameter(str(error), param_hint="URL") from error
    entries = [
        _format_valve(listing, listing.capabilities)
        for listing in fetch_device_list(replace(address, ca_file=ca_file), base_topic)
        if isinstance(listing.capabilities, ValveCapabilities)
    ]
    if not entries:
        raise click.ClickException("Zigbee2MQTT lists no device with a heating setpoint.")
    click.echo("\n\n".join(entries))


def _run_until_signal(config: BridgeConfig) -> None:
    create_private_directory(config.state_directory)
    with (config.state_directory / "bridge.lock").open("w") as lock_file:
        try:
            fcntl.flock(lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
        except BlockingIOError:
            message = f"A bridge already runs on {config.state_directory}. Stop that one first."
            raise SetupError(message) from None
        logging.basicConfig(
            level=logging.INFO, format="%(asctime)s %(levelname)s %(message)s", force=True
        )
        stop_requested = threading.Event()
        for signal_number in (signal.SIGTERM, signal.SIGINT, signal.SIGHUP):
            # `nohup` ignores SIGHUP, so that the bridge outlives its terminal.
            if signal_number != signal.SIGHUP or signal.getsignal(signal_number) != signal.SIG_IGN:
                signal.signal(signal_number, lambda *_arguments: stop_requested.set())
        Bridge(config).run_until(stop_requested)


def _format_valve(listing: DeviceListing, capabilities: ValveCapabilities) -> str:
    limits = capabilities.get_setpoint_range(offset_c=0)
    lines = [
        f"# {listing.friendly_name}: {listing.product_name}, "
        f"{limits.min_c:g} to {limits.max_c:g} °C in steps of {limits.step_c:g}",
        "[[devices]]",
        f'ieee_address = "{listing.ieee_address}"',
    ]
    if listing.endpoint:
        lines.append(f'endpoint = "{listing.endpoint}"')
    return "\n".join([*lines, 'serial = ""', 'password = ""'])
