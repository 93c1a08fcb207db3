import json
import logging
from collections import defaultdict
from collections.abc import Callable
from functools import partial
from typing import Any, TypeVar

from marshmallow import ValidationError

from tepore.device.zigbee.capabilities import (
    ContactCapabilities,
    RelayCapabilities,
    SensorCapabilities,
    ValveCapabilities,
)
from tepore.device.zigbee.device import Device
from tepore.device.zigbee.device_list import DEVICE_LIST_TOPIC, DeviceListing, parse_device_list
from tepore.device.zigbee.relay import Relay
from tepore.device.zigbee.sensors import TemperatureSensor, WindowContact
from tepore.device.zigbee.valve import Valve
from tepore.schemas.device_messages import parse_json

BRIDGE_STATE_TOPIC = "bridge/state"
BRIDGE_EVENT_TOPIC = "bridge/event"
RESTART_EVENT_TYPES = ("device_announce", "device_joined")
AVAILABILITY_SUFFIX = "/availability"
RESPONSE_SUFFIX = "/response/set"
# Zigbee2MQTT announces itself before it takes requests. It then publishes its saved states,
# which are minutes old after a crash.
STARTUP_SECONDS = 5

DeviceT = TypeVar("DeviceT", bound=Device)

logger = logging.getLogger(__name__)


class ZigbeeNetwork:
    """Routes Zigbee2MQTT's messages to its devices. Topics are relative to its base topic."""

    def __init__(
        self,
        publish_payload: Callable[[str, bytes], None],
        get_monotonic_time: Callable[[], float],
    ) -> None:
        self.devices: dict[str, Device] = {}
        self.has_device_list = False
        self.get_monotonic_time = get_monotonic_time
        self._publish_payload = publish_payload
        self._devices_by_name: dict[str, list[Device]] = {}
        self._offline_topics: set[str] = set()
        # Retained messages arrive in no fixed order, so a state can precede the device list.
        self._states_awaiting_list: dict[str, bytes | bytearray] = {}
        self._is_connected = False
        self._started_at: float | None = None

    def find_device(self, device_id: str | None, device_type: type[DeviceT]) -> DeviceT | None:
        device = self.devices.get(device_id) if device_id else None
        return device if isinstance(device, device_type) else None

    def is_online(self) -> bool:
        is_broker_online = self._is_connected and self.has_device_list
        return is_broker_online and BRIDGE_STATE_TOPIC not in self._offline_topics

    def handle_connection_change(self, is_connected: bool) -> None:
        self._is_connected = is_connected
        # The broker sends again the offline states that it still retains.
        self._offline_topics.clear()
        self._update_availability()

    def handle_message(
        self, topic: str, payload: bytes | bytearray, is_retained: bool = False
    ) -> None:
        try:
            if topic == DEVICE_LIST_TOPIC:
                self._handle_device_list(payload)
            elif topic == BRIDGE_EVENT_TOPIC:
                self._handle_event(_parse_object(payload))
            elif topic in self._devices_by_name:
                self._handle_state(topic, _parse_object(payload), is_retained)
            elif topic.removesuffix(RESPONSE_SUFFIX) in self._devices_by_name:
                self._handle_response(topic.removesuffix(RESPONSE_SUFFIX), _parse_object(payload))
            elif topic == BRIDGE_STATE_TOPIC or topic.endswith(AVAILABILITY_SUFFIX):
                self._handle_availability(topic, payload, is_retained)
            elif is_retained and not topic.startswith("bridge/"):
                self._states_awaiting_list[topic] = payload
        except ValidationError as error:
            logger.warning("Ignored a malformed message on %s: %s", topic, error)

    def run_cycle(self) -> None:
        now = self.get_monotonic_time()
        if self._started_at is not None and now - self._started_at >= STARTUP_SECONDS:
            self._started_at = None
            self._update_availability()
        for device in self.devices.values():
            device.run_cycle(now)

    def _handle_device_list(self, payload: bytes | bytearray) -> None:
        self.devices = {
            listing.id: self._update_device(listing) for listing in parse_device_list(payload)
        }
        self.has_device_list = True
        self._devices_by_name = defaultdict(list)
        for device in self.devices.values():
            self._devices_by_name[device.listing.friendly_name].append(device)
        self._update_availability()
        for name in self._states_awaiting_list.keys() & self._devices_by_name.keys():
            self.handle_message(name, self._states_awaiting_list[name], is_retained=True)
        self._states_awaiting_list.clear()

    def _update_device(self, listing: DeviceListing) -> Device:
        """Return the device, keeping what is known of it unless its capabilities have changed."""
        device = self.devices.get(listing.id)
        if device and device.listing.capabilities == listing.capabilities:
            device.listing = listing
            return device
        publish_request = partial(self._publish_request, listing.ieee_address)
        now = self.get_monotonic_time()
        match listing.capabilities:
            case ValveCapabilities() as valve:
                return Valve(listing, valve, publish_request, now)
            case SensorCapabilities() as sensor:
                return TemperatureSensor(listing, sensor, publish_request, now)
            case ContactCapabilities() as contact:
                return WindowContact(listing, contact, publish_request, now)
            case RelayCapabilities() as relay:
                return Relay(listing, relay, publish_request, now)

    def _handle_event(self, event: dict[str, Any]) -> None:
        data = event.get("data")
        if event.get("type") not in RESTART_EVENT_TYPES or not isinstance(data, dict):
            return
        for device in self.devices.values():
            if device.listing.ieee_address == data.get("ieee_address"):
                device.handle_restart(self.get_monotonic_time())

    def _handle_state(self, name: str, state: dict[str, Any], is_retained: bool) -> None:
        # After a crash, a broker restores the retained states of its last save.
        is_replay = is_retained or self._started_at is not None
        for device in self._devices_by_name[name]:
            device.handle_state(state, self.get_monotonic_time(), is_replay)

    def _handle_response(self, name: str, response: dict[str, Any]) -> None:
        if response.get("status") != "ok":
            logger.warning("Zigbee2MQTT could not write to %s: %s", name, response.get("error"))
            return
        for device in self._devices_by_name[name]:
            device.confirm_write(response.get("transaction"))

    def _handle_availability(
        self, topic: str, payload: bytes | bytearray, is_retained: bool
    ) -> None:
        state = _parse_object(payload).get("state")
        if state == "offline":
            self._offline_topics.add(topic)
        if state == "online" or not payload:
            self._offline_topics.discard(topic)
        if state == "online" and topic == BRIDGE_STATE_TOPIC and not is_retained:
            self._started_at = self.get_monotonic_time()
        self._update_availability()

    def _update_availability(self) -> None:
        is_running = self.is_online() and self._started_at is None
        for device in self.devices.values():
            is_offline = device.listing.friendly_name + AVAILABILITY_SUFFIX in self._offline_topics
            device.set_available(is_running and not is_offline)

    def _publish_request(self, ieee_address: str, topic: str, request: dict[str, Any]) -> None:
        self._publish_payload(f"{ieee_address}/{topic}", json.dumps(request).encode())


def _parse_object(payload: bytes | bytearray) -> dict[str, Any]:
    # An empty payload clears the retained message of a renamed or removed device.
    value = parse_json(payload or b"{}")
    if not isinstance(value, dict):
        raise ValidationError("The payload is not a JSON object.")
    return value
