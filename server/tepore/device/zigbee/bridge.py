import logging
import threading
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import replace
from datetime import UTC, datetime
from functools import partial
from pathlib import Path

from marshmallow import ValidationError
from paho.mqtt.client import MQTTMessage

from tepore.device.broker_address import BrokerAddress
from tepore.device.connected_thermostat import CYCLE_INTERVAL_SECONDS, ConnectedThermostat
from tepore.device.mqtt_connection import MqttConnection
from tepore.device.runtime import ThermostatRuntime
from tepore.device.state_store import FileStateStore, FileStore
from tepore.device.zigbee.bridge_config import BridgeConfig
from tepore.device.zigbee.device_list import DEVICE_LIST_TOPIC
from tepore.device.zigbee.heating_system import HeatingSystem
from tepore.device.zigbee.inventory import InventoryReporter, encode_inventory
from tepore.device.zigbee.network import ZigbeeNetwork
from tepore.device.zigbee.room_driver import RoomDriver, run_room_cycle
from tepore.device.zigbee.stored_layout import STORED_LAYOUT_CODEC
from tepore.schemas.bridge_messages import LAYOUT_CODEC, RoomLayout
from tepore.schemas.device_messages import TopicKind, build_topic

DEVICE_LIST_TIMEOUT_SECONDS = 5
STOP_TIMEOUT_SECONDS = 4
STOP_POLL_SECONDS = 0.1

logger = logging.getLogger(__name__)


class Bridge:
    """Joins a HeatingSystem to both brokers. Each room has its own connection to the server."""

    def __init__(
        self, config: BridgeConfig, get_monotonic_time: Callable[[], float] = time.monotonic
    ) -> None:
        self._config = config
        self._lock = threading.Lock()
        self._has_device_list = threading.Event()
        self._zigbee_connection = MqttConnection(
            config.zigbee_broker,
            f"{config.base_topic}/#",
            self._handle_zigbee_message,
            self._handle_zigbee_connection_change,
        )
        self._serial = ""
        self._server_connection: MqttConnection | None = None
        if config.bridge_broker and config.bridge_broker.username:
            self._serial = config.bridge_broker.username
            self._server_connection = MqttConnection(
                config.bridge_broker,
                build_topic(config.topic_prefix, self._serial, TopicKind.LAYOUT),
                self._handle_layout,
                self._handle_server_connection_change,
            )
        self._system = HeatingSystem(
            ZigbeeNetwork(self._publish_to_zigbee, get_monotonic_time),
            FileStore(self._get_state_path(f"layout.{self._serial}"), STORED_LAYOUT_CODEC),
            [RoomLayout(device.serial, [device.valve_id]) for device in config.devices],
        )
        self._reporter = InventoryReporter(self._system)
        self._thermostats: dict[str, ConnectedThermostat] = {}

    def run_until(self, stop_requested: threading.Event) -> None:
        self._zigbee_connection.connect()
        try:
            # Without the list, the first telemetry would call every valve unreachable.
            self._has_device_list.wait(DEVICE_LIST_TIMEOUT_SECONDS)
            if self._server_connection:
                self._server_connection.connect()
            self._run_cycle()
            while not stop_requested.wait(CYCLE_INTERVAL_SECONDS):
                self._run_cycle()
        finally:
            self._switch_boiler_off()
            for thermostat in self._thermostats.values():
                _disconnect_in_background(thermostat.connection)
            if self._server_connection:
                self._publish_inventory()
                _disconnect_in_background(self._server_connection)
            self._zigbee_connection.disconnect()

    def _run_cycle(self) -> None:
        with self._lock:
            self._system.network.run_cycle()
            drivers = dict(self._system.drivers)
        for serial in self._thermostats.keys() - drivers.keys():
            with _log_failure(f"The removal of {serial}"):
                self._remove_thermostat(serial)
        for serial, driver in drivers.items():
            with _log_failure(f"The cycle of {serial}"):
                if serial not in self._thermostats:
                    self._add_thermostat(driver)
                thermostat = self._thermostats[serial]
                thermostat.run_event(partial(run_room_cycle, thermostat.runtime, driver))
        with _log_failure("The boiler's cycle"), self._lock:
            self._system.run_cycle()
        with _log_failure("The inventory"):
            self._publish_inventory()

    def _add_thermostat(self, driver: RoomDriver) -> None:
        serial = driver.layout.serial
        runtime = ThermostatRuntime(driver, FileStateStore(self._get_state_path(serial)))
        self._thermostats[serial] = thermostat = ConnectedThermostat(
            serial, runtime, self._get_room_broker(serial), self._config.topic_prefix, self._lock
        )
        thermostat.connection.connect()

    def _remove_thermostat(self, serial: str) -> None:
        _disconnect_in_background(self._thermostats.pop(serial).connection)
        self._get_state_path(serial).unlink(missing_ok=True)

    def _get_room_broker(self, serial: str) -> BrokerAddress:
        brokers = {device.serial: device.server_broker for device in self._config.devices}
        if serial in brokers or self._config.bridge_broker is None:
            return brokers[serial]
        return replace(self._config.bridge_broker, username=serial)

    def _get_state_path(self, name: str) -> Path:
        return self._config.state_directory / f"{name}.json"

    def _switch_boiler_off(self) -> None:
        deadline = time.monotonic() + STOP_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            with self._lock:
                if self._system.switch_boiler_off():
                    return
            time.sleep(STOP_POLL_SECONDS)
        logger.error("The boiler's relay has not confirmed that it is off.")

    def _publish_inventory(self) -> None:
        if self._server_connection is None:
            return
        with self._lock:
            inventory = self._reporter.take_due_report(datetime.now(UTC))
        if inventory:
            topic = build_topic(self._config.topic_prefix, self._serial, TopicKind.INVENTORY)
            self._server_connection.publish_payload(topic, encode_inventory(inventory), 0)

    def _handle_server_connection_change(self, _is_connected: bool) -> None:
        with self._lock:
            self._reporter.request_report()

    def _handle_layout(self, message: MQTTMessage) -> None:
        try:
            layout = LAYOUT_CODEC.decode_message(message.payload)
        except ValidationError as error:
            logger.warning("Ignored a malformed layout: %s", error)
            return
        with self._lock:
            self._system.apply_layout(layout)

    def _publish_to_zigbee(self, topic: str, payload: bytes) -> None:
        # QoS 0, because paho would resend an outdated write after a reconnection.
        self._zigbee_connection.publish_payload(f"{self._config.base_topic}/{topic}", payload, 0)

    def _handle_zigbee_connection_change(self, is_connected: bool) -> None:
        with self._lock:
            self._system.network.handle_connection_change(is_connected)

    def _handle_zigbee_message(self, message: MQTTMessage) -> None:
        topic = message.topic.removeprefix(f"{self._config.base_topic}/")
        with self._lock:
            self._system.network.handle_message(topic, message.payload, message.retain)
        if topic == DEVICE_LIST_TOPIC:
            self._has_device_list.set()


@contextmanager
def _log_failure(subject: str) -> Iterator[None]:
    """One room's failure, such as an unreadable file, must stop no other room, nor the boiler."""
    try:
        yield
    except Exception:
        logger.exception("%s failed.", subject)


def _disconnect_in_background(connection: MqttConnection) -> None:
    # Disconnecting waits for an attempt to connect, which takes seconds during an outage.
    threading.Thread(target=connection.disconnect, daemon=True).start()
