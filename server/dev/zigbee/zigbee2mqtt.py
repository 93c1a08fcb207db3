"""A stand-in for Zigbee2MQTT 2.15."""

import json
import threading
from collections.abc import Callable, Sequence
from typing import Any

from paho.mqtt.client import MQTTMessage

from dev.zigbee.devices import (
    DEFAULT_SETPOINT_C,
    SETPOINT_PROPERTY,
    SimulatedDevice,
    SimulatedValve,
)
from tepore.device.broker_address import create_mqtt_client, parse_mqtt_url
from tepore.device.zigbee.device_list import DEFAULT_BASE_TOPIC

BRIDGE_INFO = {"version": "2.15.0", "config": {"advanced": {"output": "json"}}}


class SimulatedZigbee2Mqtt:
    """publish takes a topic below the base topic, a payload and the retain flag."""

    def __init__(
        self, devices: Sequence[SimulatedDevice], publish: Callable[[str, bytes, bool], object]
    ) -> None:
        self.devices = list(devices)
        self._publish = publish

    def publish_json(self, topic: str, value: Any, retain: bool = False) -> None:
        self._publish(topic, json.dumps(value).encode(), retain)

    def publish_device_list(self) -> None:
        entries = [
            {
                "ieee_address": device.ieee_address,
                "friendly_name": device.friendly_name,
                "definition": {
                    "vendor": "Simulated",
                    "model": device.model,
                    "exposes": device.list_exposes(),
                },
            }
            for device in self.devices
        ]
        self.publish_json("bridge/devices", entries, retain=True)

    def report_state(self, device: SimulatedDevice, **changes: Any) -> None:
        device.state |= changes
        self._publish_state(device, device.state)

    def turn_valve(self, valve: SimulatedValve, setpoint_c: float) -> None:
        self.report_state(valve, **{SETPOINT_PROPERTY: setpoint_c})

    def wake_device(self, device: SimulatedDevice) -> None:
        device.is_asleep = False
        self.report_state(device)
        self._deliver_requests(device)

    def announce_device(self, device: SimulatedDevice) -> None:
        data = {"friendly_name": device.friendly_name, "ieee_address": device.ieee_address}
        self.publish_json("bridge/event", {"type": "device_announce", "data": data})

    def restart_device(self, device: SimulatedDevice) -> None:
        """As after a battery change."""
        self.announce_device(device)
        if isinstance(device, SimulatedValve):
            device.state[SETPOINT_PROPERTY] = DEFAULT_SETPOINT_C
        self.report_state(device)

    def handle_request(self, topic: str, payload: bytes | bytearray) -> None:
        ieee_address, _, action = topic.partition("/")
        for device in self.devices:
            if device.ieee_address != ieee_address or device.is_silent:
                continue
            if action == "get" and not device.is_asleep:
                self.report_state(device)
            if action in ("set", "request/set"):
                write = json.loads(payload)
                device.queued_requests.append(dict(write))
                write.pop("transaction", None)
                device.received_writes.append(write)
                self._deliver_requests(device)

    def _deliver_requests(self, device: SimulatedDevice) -> None:
        while device.queued_requests and not device.is_asleep:
            request = device.queued_requests.pop(0)
            transaction = request.pop("transaction", None)
            # Zigbee2MQTT echoes the request, responds, and then passes on the device's own report.
            self._publish_state(device, device.state | request)
            if transaction:
                response = {"status": "ok", "data": {}, "transaction": transaction}
                self.publish_json(f"{device.friendly_name}/response/set", response)
            if not device.ignores_writes:
                device.store_write(request)
            self.report_state(device)

    def _publish_state(self, device: SimulatedDevice, state: dict[str, Any]) -> None:
        if device.is_silent:
            return
        published_state = {
            name: f"{value:.1f}"
            if device.publishes_strings and type(value) in (int, float)
            else value
            for name, value in state.items()
            if name not in device.unpublished_properties
        }
        # Retained, as with the device option `retain: true`.
        self.publish_json(device.friendly_name, published_state, retain=True)


class ConnectedZigbee2Mqtt(SimulatedZigbee2Mqtt):
    def __init__(
        self,
        devices: Sequence[SimulatedDevice],
        mqtt_url: str,
        base_topic: str = DEFAULT_BASE_TOPIC,
    ) -> None:
        super().__init__(devices, self._publish_to_broker)
        self.mqtt_url = mqtt_url
        self.base_topic = base_topic
        self.write_received = threading.Event()
        self.lock = threading.Lock()
        """Held while a request changes the devices."""
        address = parse_mqtt_url(mqtt_url)
        self._client = create_mqtt_client(address)
        self._client.on_connect = self._handle_connect
        self._client.on_message = self._handle_message
        self._client.connect(address.host, address.port)
        self._client.loop_start()

    def close(self) -> None:
        self._client.disconnect()
        self._client.loop_stop()

    def _publish_to_broker(self, topic: str, payload: bytes, retain: bool) -> None:
        self._client.publish(f"{self.base_topic}/{topic}", payload, retain=retain)

    def _handle_connect(self, *_arguments: Any) -> None:
        for action in ("request/set", "set", "get"):
            self._client.subscribe(f"{self.base_topic}/+/{action}")
        with self.lock:
            self.publish_json("bridge/state", {"state": "online"}, retain=True)
            self.publish_json("bridge/info", BRIDGE_INFO, retain=True)
            self.publish_device_list()
            for device in self.devices:
                self.report_state(device)

    def _handle_message(self, _client: Any, _userdata: Any, message: MQTTMessage) -> None:
        self.write_received.set()
        with self.lock:
            self.handle_request(message.topic.removeprefix(f"{self.base_topic}/"), message.payload)
