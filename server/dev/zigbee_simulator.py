"""A stand-in for Zigbee2MQTT 2.15 and its valves, for the bridge's tests and benchmark."""

import json
import threading
from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any

from paho.mqtt.client import MQTTMessage

from tepore.device.broker_address import create_mqtt_client, parse_mqtt_url
from tepore.device.zigbee.device_list import DEFAULT_BASE_TOPIC

SETPOINT_PROPERTY = "current_heating_setpoint"


def build_feature(name: str, access: int, **attributes: Any) -> dict[str, Any]:
    feature_type = "enum" if "values" in attributes else "numeric"
    return {"type": feature_type, "name": name, "property": name, "access": access, **attributes}


def build_binary(name: str, value_on: Any = True, value_off: Any = False) -> dict[str, Any]:
    return build_feature(name, 3, type="binary", value_on=value_on, value_off=value_off)


# As on most battery valves, nothing can be read on demand and there is no running state.
VALVE_FEATURES = [
    build_feature(SETPOINT_PROPERTY, 3, unit="°C", value_min=7, value_max=30, value_step=1),
    build_feature("local_temperature", 1, unit="°C"),
    build_feature("system_mode", 3, values=["off", "auto", "heat"]),
]


@dataclass
class SimulatedValve:
    friendly_name: str
    ieee_address: str
    features: list[dict[str, Any]] = field(default_factory=VALVE_FEATURES.copy)
    state: dict[str, Any] = field(
        default_factory={
            SETPOINT_PROPERTY: 15,
            "local_temperature": 19.0,
            "system_mode": "heat",
        }.copy
    )
    is_asleep: bool = False
    unpublished_properties: set[str] = field(default_factory=set)
    queued_requests: list[dict[str, Any]] = field(default_factory=list)
    received_writes: list[dict[str, Any]] = field(default_factory=list)


def create_valves(count: int) -> list[SimulatedValve]:
    return [SimulatedValve(f"valves/{index}", f"0x{index:016x}") for index in range(count)]


class SimulatedZigbee2Mqtt:
    """publish takes a topic below the base topic, a payload and the retain flag."""

    def __init__(
        self, valves: list[SimulatedValve], publish: Callable[[str, bytes, bool], object]
    ) -> None:
        self.valves = valves
        self._publish = publish

    def publish_json(self, topic: str, value: Any, retain: bool = False) -> None:
        self._publish(topic, json.dumps(value).encode(), retain)

    def publish_device_list(self) -> None:
        entries = [
            {
                "ieee_address": valve.ieee_address,
                "friendly_name": valve.friendly_name,
                "definition": {
                    "vendor": "Simulated",
                    "model": "TRV",
                    "exposes": [{"type": "climate", "features": valve.features}],
                },
            }
            for valve in self.valves
        ]
        self.publish_json("bridge/devices", entries, retain=True)

    def report_state(self, valve: SimulatedValve, **changes: Any) -> None:
        valve.state |= changes
        names = valve.state.keys() - valve.unpublished_properties
        published_state = {name: valve.state[name] for name in names}
        # Retained, as with the device option `retain: true`.
        self.publish_json(valve.friendly_name, published_state, retain=True)

    def turn_valve(self, valve: SimulatedValve, setpoint_c: float) -> None:
        self.report_state(valve, **{SETPOINT_PROPERTY: setpoint_c})

    def wake_valve(self, valve: SimulatedValve) -> None:
        valve.is_asleep = False
        self.report_state(valve)
        self._deliver_requests(valve)

    def handle_request(self, topic: str, payload: bytes | bytearray) -> None:
        for valve in self.valves:
            if topic == f"{valve.ieee_address}/request/set":
                write = json.loads(payload)
                valve.queued_requests.append(dict(write))
                del write["transaction"]
                valve.received_writes.append(write)
                self._deliver_requests(valve)

    def _deliver_requests(self, valve: SimulatedValve) -> None:
        while valve.queued_requests and not valve.is_asleep:
            request = valve.queued_requests.pop(0)
            response = {"status": "ok", "data": {}, "transaction": request.pop("transaction")}
            self.report_state(valve, **request)
            self.publish_json(f"{valve.friendly_name}/response/set", response)
            self.report_state(valve)


class ConnectedZigbee2Mqtt(SimulatedZigbee2Mqtt):
    def __init__(self, valves: list[SimulatedValve], mqtt_url: str) -> None:
        super().__init__(valves, self._publish_to_broker)
        self.mqtt_url = mqtt_url
        self.write_received = threading.Event()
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
        self._client.publish(f"{DEFAULT_BASE_TOPIC}/{topic}", payload, retain=retain)

    def _handle_connect(self, *_arguments: Any) -> None:
        self.publish_json("bridge/state", {"state": "online"})
        self._client.subscribe(f"{DEFAULT_BASE_TOPIC}/+/request/set")
        self.publish_device_list()
        for valve in self.valves:
            self.report_state(valve)

    def _handle_message(self, _client: Any, _userdata: Any, message: MQTTMessage) -> None:
        self.write_received.set()
        self.handle_request(message.topic.removeprefix(f"{DEFAULT_BASE_TOPIC}/"), message.payload)
