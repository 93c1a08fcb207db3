"""The bridge's logic on a simulated Zigbee2MQTT and a simulated clock, with no broker."""

from collections import defaultdict, deque
from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime, timedelta

from dev.device_simulator.memory_store import MemoryStateStore
from dev.zigbee.devices import SimulatedDevice
from dev.zigbee.zigbee2mqtt import SimulatedZigbee2Mqtt
from tepore.device.runtime import OutgoingMessage, ThermostatRuntime
from tepore.device.state_store import DeviceState
from tepore.device.zigbee.heating_system import HeatingSystem
from tepore.device.zigbee.network import ZigbeeNetwork
from tepore.device.zigbee.room_driver import run_room_cycle
from tepore.device.zigbee.stored_layout import StoredLayout
from tepore.domain.thermostat_config import ThermostatConfig
from tepore.schemas.bridge_messages import LayoutMessage
from tepore.schemas.device_messages import ConfigMessage


class OfflineBridge:
    def __init__(self, devices: Sequence[SimulatedDevice], now: datetime) -> None:
        self.now = now
        self.uptime_seconds = 0.0
        self._requests: deque[tuple[str, bytes]] = deque()
        self._layout_store = MemoryStateStore[StoredLayout]()
        self._state_stores: dict[str, MemoryStateStore[DeviceState]] = defaultdict(MemoryStateStore)
        # A broker clears the retain flag on a message to an existing subscription.
        self.zigbee = SimulatedZigbee2Mqtt(
            devices, lambda topic, payload, _retain: self.network.handle_message(topic, payload)
        )
        self.restart_process()
        self.zigbee.publish_device_list()

    def restart_process(self) -> None:
        self.network = ZigbeeNetwork(
            lambda topic, payload: self._requests.append((topic, payload)), self._get_uptime
        )
        self.system = HeatingSystem(self.network, self._layout_store)
        self.runtimes: dict[str, ThermostatRuntime] = {}
        self._update_runtimes()
        self.network.handle_connection_change(True)

    def apply_layout(self, layout: LayoutMessage) -> None:
        version = self.system.layout.layout_version + 1
        self.system.apply_layout(replace(layout, layout_version=version))
        self._update_runtimes()

    def apply_config(self, serial: str, config: ThermostatConfig) -> list[OutgoingMessage]:
        runtime = self.runtimes[serial]
        replies = runtime.handle_config(ConfigMessage(runtime.config_version + 1, config), self.now)
        self.deliver_requests()
        return replies

    def run_cycle(self, seconds: float = 1) -> None:
        """Advance both clocks by seconds, and run the bridge's cycle once."""
        self.now += timedelta(seconds=seconds)
        self.uptime_seconds += seconds
        self.network.run_cycle()
        for serial, driver in self.system.drivers.items():
            run_room_cycle(self.runtimes[serial], driver, self.now)
        self.system.run_cycle()
        self.deliver_requests()

    def deliver_requests(self) -> None:
        while self._requests:
            self.zigbee.handle_request(*self._requests.popleft())

    def _get_uptime(self) -> float:
        return self.uptime_seconds

    def _update_runtimes(self) -> None:
        self.runtimes = {
            serial: self.runtimes.get(serial)
            or ThermostatRuntime(driver, self._state_stores[serial], self._get_uptime)
            for serial, driver in self.system.drivers.items()
        }
