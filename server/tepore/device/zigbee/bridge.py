import logging
import threading
import time
from datetime import datetime
from functools import partial

from paho.mqtt.client import MQTTMessage

from tepore.device.connected_thermostat import CYCLE_INTERVAL_SECONDS, ConnectedThermostat
from tepore.device.mqtt_connection import MqttConnection
from tepore.device.runtime import OutgoingMessage, ThermostatRuntime
from tepore.device.state_store import FileStateStore
from tepore.device.zigbee.bridge_config import BridgeConfig, BridgedDevice
from tepore.device.zigbee.device_list import DEVICE_LIST_TOPIC
from tepore.device.zigbee.network import ZigbeeNetwork
from tepore.device.zigbee.valve_driver import ValveDriver

DEVICE_LIST_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)


class Bridge:
    """Runs one thermostat for each configured valve, each with its own server connection."""

    def __init__(self, config: BridgeConfig) -> None:
        self._config = config
        self._lock = threading.Lock()
        self._has_device_list = threading.Event()
        self._zigbee_connection = MqttConnection(
            config.zigbee_broker,
            f"{config.base_topic}/#",
            self._handle_zigbee_message,
            self._handle_zigbee_connection_change,
        )
        addresses = [device.address for device in config.devices]
        self._network = ZigbeeNetwork(addresses, self._publish_to_zigbee, time.monotonic)
        self._thermostats = {
            device.address: self._create_thermostat(device) for device in config.devices
        }

    def run_forever(self) -> None:
        """Needs no shutdown step: each state file is complete at every instant."""
        self._zigbee_connection.connect()
        # Without the list, the first telemetry would call every valve unreachable.
        self._has_device_list.wait(DEVICE_LIST_TIMEOUT_SECONDS)
        for thermostat in self._thermostats.values():
            thermostat.connection.connect()
        while True:
            time.sleep(CYCLE_INTERVAL_SECONDS)
            self._run_cycle()

    def _run_cycle(self) -> None:
        with self._lock:
            self._network.run_cycle()
        for address, thermostat in self._thermostats.items():
            driver = self._network.drivers[address]
            try:
                thermostat.run_event(partial(run_valve_cycle, thermostat.runtime, driver))
            except Exception:
                # One device's failure, such as a full disk, must not stop the others.
                logger.exception("The cycle of %s failed.", thermostat.serial)

    def _create_thermostat(self, device: BridgedDevice) -> ConnectedThermostat:
        store = FileStateStore(self._config.state_directory / f"{device.serial}.json")
        runtime = ThermostatRuntime(self._network.drivers[device.address], store)
        return ConnectedThermostat(
            device.serial, runtime, device.server_broker, self._config.topic_prefix, self._lock
        )

    def _publish_to_zigbee(self, topic: str, payload: bytes) -> None:
        # QoS 0, because paho would resend an outdated write after a reconnection.
        self._zigbee_connection.publish_payload(f"{self._config.base_topic}/{topic}", payload, 0)

    def _handle_zigbee_connection_change(self, is_connected: bool) -> None:
        with self._lock:
            self._network.handle_connection_change(is_connected)

    def _handle_zigbee_message(self, message: MQTTMessage) -> None:
        topic = message.topic.removeprefix(f"{self._config.base_topic}/")
        with self._lock:
            self._network.handle_message(topic, message.payload, message.retain)
        if topic == DEVICE_LIST_TOPIC:
            self._has_device_list.set()


def run_valve_cycle(
    runtime: ThermostatRuntime, driver: ValveDriver, now: datetime
) -> list[OutgoingMessage]:
    setpoint_c = driver.take_turn()
    turn_messages = [] if setpoint_c is None else runtime.turn_dial(setpoint_c, now)
    return turn_messages + runtime.run_cycle(now)
