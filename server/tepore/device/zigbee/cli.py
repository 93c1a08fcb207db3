import logging
import queue
import tempfile
from dataclasses import replace
from pathlib import Path

import click
from marshmallow import ValidationError
from paho.mqtt.client import MQTTMessage

from tepore.device.broker_address import BrokerAddress, parse_mqtt_url
from tepore.device.mqtt_connection import MqttConnection
from tepore.device.zigbee.bridge import DEVICE_LIST_TIMEOUT_SECONDS, Bridge
from tepore.device.zigbee.bridge_config import (
    BridgeConfigError,
    load_bridge_config,
    validate_ca_file,
)
from tepore.device.zigbee.device_list import (
    DEFAULT_BASE_TOPIC,
    DEVICE_LIST_TOPIC,
    ClimateDevice,
    parse_device_list,
)


@click.group()
def run_cli() -> None:
    """Make the thermostats and valves of Zigbee2MQTT into Tepore thermostats."""


@run_cli.command("list")
@click.argument("url", envvar="ZIGBEE2MQTT_URL")
@click.option("--base-topic", default=DEFAULT_BASE_TOPIC, show_default=True)
@click.option("--ca-file", help="A private certificate authority, for an mqtts:// URL.")
def list_devices(url: str, base_topic: str, ca_file: str | None) -> None:
    """List the climate devices, as entries for the config file.

    URL is that of Zigbee2MQTT's broker: mqtt[s]://[username:password@]host[:port].
    """
    try:
        address = parse_mqtt_url(url)
    except ValueError as error:
        raise click.BadParameter(str(error), param_hint="URL") from error
    if ca_file:
        try:
            validate_ca_file(ca_file)
        except ValidationError as error:
            raise click.BadParameter(str(error), param_hint="--ca-file") from error
    devices = _fetch_devices(replace(address, ca_file=ca_file), f"{base_topic}/{DEVICE_LIST_TOPIC}")
    if not devices:
        raise click.ClickException("Zigbee2MQTT lists no device with a heating setpoint.")
    click.echo("\n\n".join(map(_format_device, devices)))


@run_cli.command("run")
@click.argument("config_file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def run_bridge(config_file: Path) -> None:
    """Run the bridge until it is stopped."""
    try:
        config = load_bridge_config(config_file)
    except BridgeConfigError as error:
        raise click.ClickException(str(error)) from error
    try:
        config.state_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        tempfile.TemporaryFile(dir=config.state_directory).close()
    except OSError as error:
        raise click.ClickException(f"{config_file}: state_directory: {error}") from error
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(message)s")
    Bridge(config).run_forever()


def _fetch_devices(address: BrokerAddress, topic: str) -> list[ClimateDevice]:
    messages: queue.Queue[MQTTMessage] = queue.Queue()
    connection = MqttConnection(address, topic, messages.put, lambda _is_connected: None)
    connection.connect()
    try:
        return parse_device_list(messages.get(timeout=DEVICE_LIST_TIMEOUT_SECONDS).payload)
    except queue.Empty:
        raise click.ClickException(
            f"No message on {topic} from {address.host}:{address.port} within "
            f"{DEVICE_LIST_TIMEOUT_SECONDS} s. Check the URL and --base-topic."
        ) from None
    except ValidationError as error:
        raise click.ClickException(f"{topic}: {error}") from error
    finally:
        connection.disconnect()


def _format_device(device: ClimateDevice) -> str:
    limits = device.capabilities.get_setpoint_range(offset_c=0)
    lines = [
        f"# {device.friendly_name}: {device.product_name}, "
        f"{limits.min_c:g} to {limits.max_c:g} °C in steps of {limits.step_c:g}",
        "[[devices]]",
        f'ieee_address = "{device.address.ieee_address}"',
    ]
    if device.address.endpoint:
        lines.append(f'endpoint = "{device.address.endpoint}"')
    return "\n".join([*lines, 'serial = ""', 'password = ""'])
