import json
import logging
from collections import defaultdict
from collections.abc import Callable, Iterable
from functools import partial
from typing import Any

from marshmallow import ValidationError

from tepore.device.zigbee.device_list import DEVICE_LIST_TOPIC, ValveAddress, parse_device_list
from tepore.device.zigbee.valve import Valve
from tepore.device.zigbee.valve_driver import ValveDriver
from tepore.schemas.device_messages import parse_json

BRIDGE_STATE_TOPIC = "bridge/state"
AVAILABILITY_SUFFIX = "/availability"
RESPONSE_SUFFIX = "/response/set"
# Zigbee2MQTT announces itself before it takes requests. It then publishes its saved states,
# which are minutes old after a crash.
STARTUP_SECONDS = 5

logger = logging.getLogger(__name__)


class ZigbeeNetwork:
    """Routes Zigbee2MQTT's messages to the drivers. Topics are relative to its base topic."""

    def __init__(
        self,
        addresses: Iterable[ValveAddress],
        publish_payload: Callable[[str, bytes], None],
        get_monotonic_time: Callable[[], float],
    ) -> None:
        self.drivers = {
            address: ValveDriver(partial(self._publish_request, address), get_monotonic_time)
            for address in addresses
        }
        self._publish_payload = publish_payload
        self._get_monotonic_time = get_monotonic_time
        self._names: dict[ValveAddress, str] = {}
        self._valves_by_name: dict[str, list[Valve]] = {}
        self._offline_topics: set[str] = set()
        # Retained messages arrive in no fixed order, so a state can precede the device list.
        self._states_awaiting_list: dict[str, bytes | bytearray] = {}
        self._is_connected = False
        self._started_at: float | None = None

    def handle_connection_change(self, is_connected: bool) -> None:
        self._is_connected = is_connected
        # The broker sends again the offline states that it still retains.
        self._offline_topics.clear()
        self._update_reachability()

    def handle_message(
        self, topic: str, payload: bytes | bytearray, is_retained: bool = False
    ) -> None:
        try:
            if topic == DEVICE_LIST_TOPIC:
                self._handle_device_list(payload)
            elif topic in self._valves_by_name:
                self._handle_state(topic, _parse_object(payload), is_retained)
            elif topic.removesuffix(RESPONSE_SUFFIX) in self._valves_by_name:
                self._handle_response(topic.removesuffix(RESPONSE_SUFFIX), _parse_object(payload))
            elif topic == BRIDGE_STATE_TOPIC or topic.endswith(AVAILABILITY_SUFFIX):
                self._handle_availability(topic, payload, is_retained)
            elif is_retained and not topic.startswith("bridge/"):
                self._states_awaiting_list[topic] = payload
        except ValidationError as error:
            logger.warning("Ignored a malformed message on %s: %s", topic, error)

    def run_cycle(self) -> None:
        now = self._get_monotonic_time()
        if self._started_at is not None and now - self._started_at >= STARTUP_SECONDS:
            self._started_at = None
            self._update_reachability()

    def _handle_device_list(self, payload: bytes | bytearray) -> None:
        devices = {device.address: device for device in parse_device_list(payload)}
        self._names = {}
        self._valves_by_name = defaultdict(list)
        for address, driver in self.drivers.items():
            if (device := devices.get(address)) is None:
                logger.warning("Zigbee2MQTT lists no climate device at %s.", address)
                continue
            self._names[address] = device.friendly_name
            valve = driver.attach_valve(device.capabilities)
            self._valves_by_name[device.friendly_name].append(valve)
        self._update_reachability()
        for name in self._states_awaiting_list.keys() & self._valves_by_name.keys():
            self.handle_message(name, self._states_awaiting_list[name], is_retained=True)
        self._states_awaiting_list.clear()

    def _handle_state(self, name: str, state: dict[str, Any], is_retained: bool) -> None:
        # After a crash, a broker restores the retained states of its last save.
        is_replay = is_retained or self._started_at is not None
        for valve in self._valves_by_name[name]:
            valve.handle_state(state, self._get_monotonic_time(), is_replay)

    def _handle_response(self, name: str, response: dict[str, Any]) -> None:
        if response.get("status") != "ok":
            logger.warning("Zigbee2MQTT could not write to %s: %s", name, response.get("error"))
            return
        for valve in self._valves_by_name[name]:
            valve.confirm_write(response.get("transaction"))

    def _handle_availability(
        self, topic: str, payload: bytes | bytearray, is_retained: bool
    ) -> None:
        state = _parse_object(payload).get("state")
        if state == "offline":
            self._offline_topics.add(topic)
        if state == "online" or not payload:
            self._offline_topics.discard(topic)
        if state == "online" and topic == BRIDGE_STATE_TOPIC and not is_retained:
            self._started_at = self._get_monotonic_time()
        self._update_reachability()

    def _update_reachability(self) -> None:
        is_online = self._is_connected and BRIDGE_STATE_TOPIC not in self._offline_topics
        is_running = is_online and self._started_at is None
        for address, driver in self.drivers.items():
            name = self._names.get(address)
            is_offline = name is None or name + AVAILABILITY_SUFFIX in self._offline_topics
            driver.set_reachable(is_running and not is_offline)

    def _publish_request(self, address: ValveAddress, topic: str, request: dict[str, Any]) -> None:
        self._publish_payload(f"{address.ieee_address}/{topic}", json.dumps(request).encode())


def _parse_object(payload: bytes | bytearray) -> dict[str, Any]:
    # An empty payload clears the retained message of a renamed or removed device.
    value = parse_json(payload or b"{}")
    if not isinstance(value, dict):
        raise ValidationError("The payload is not a JSON object.")
    return value
