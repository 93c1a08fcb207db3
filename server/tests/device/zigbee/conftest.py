"""The bridge's runtimes and drivers with a simulated Zigbee2MQTT, without a broker or a clock."""

import json
from collections import deque
from datetime import timedelta

import pytest

from dev.device_simulator.memory_store import MemoryStateStore
from dev.zigbee_simulator import SimulatedZigbee2Mqtt, create_valves
from tepore.device.runtime import ThermostatRuntime
from tepore.device.zigbee.bridge import run_valve_cycle
from tepore.device.zigbee.device_list import ValveAddress
from tepore.device.zigbee.network import ZigbeeNetwork
from tepore.schemas.device_messages import ConfigMessage
from tests.support.configs import build_config, parse_time


class BridgeHarness:
    def __init__(self, valve):
        self.now = parse_time("10:00")
        self._uptime_seconds = 0
        self._requests = deque()
        self._address = ValveAddress(valve.ieee_address, None)
        self._store = MemoryStateStore()
        # A broker clears the retain flag on a message to an existing subscription.
        self.zigbee = SimulatedZigbee2Mqtt(
            [valve], lambda topic, payload, _retain: self.network.handle_message(topic, payload)
        )
        self.restart_process()
        self.zigbee.publish_device_list()

    def restart_process(self):
        self.network = ZigbeeNetwork(
            [self._address],
            lambda *request: self._requests.append(request),
            lambda: self._uptime_seconds,
        )
        self._driver = self.network.drivers[self._address]
        self._runtime = ThermostatRuntime(self._driver, self._store)
        self.network.handle_connection_change(True)

    def deliver_retained_state(self, valve, **changes):
        payload = json.dumps(valve.state | changes).encode()
        self.network.handle_message(valve.friendly_name, payload, is_retained=True)

    def send_config(self, **fields):
        config = build_config(mode_changed_at=self.now, **fields)
        message = ConfigMessage(self._runtime.config_version + 1, config)
        replies = self._runtime.handle_config(message, self.now)
        self._deliver_requests()
        return replies

    def send_setpoint(self, setpoint_c, **fields):
        return self.send_config(mode="permManual", manual_setpoint_c=setpoint_c, **fields)

    def advance_time(self, **duration):
        end = self.now + timedelta(**duration)
        while self.now < end:
            self.now += timedelta(seconds=1)
            self._uptime_seconds += 1
            self.network.run_cycle()
            run_valve_cycle(self._runtime, self._driver, self.now)
            self._deliver_requests()

    def get_telemetry(self):
        return self._runtime.handle_connect(self.now)[0]

    def get_outcome(self):
        """Return the mode and setpoint once a turn has had time to register."""
        self.advance_time(seconds=5)
        effective = self._runtime.get_setpoint(self.now)
        return effective.mode, effective.setpoint_c

    def _deliver_requests(self):
        while self._requests:
            self.zigbee.handle_request(*self._requests.popleft())


@pytest.fixture
def valve():
    """Holds 7 to 30 °C in steps of 1, and starts at 15 °C."""
    return create_valves(1)[0]


@pytest.fixture
def new_bridge(valve):
    """A bridge that has the device list, but no config and no state of the valve."""
    return BridgeHarness(valve)


@pytest.fixture
def bridge(new_bridge, valve):
    """A bridge whose valve has held the program's 18 °C for five minutes."""
    new_bridge.send_config()
    new_bridge.advance_time(minutes=5)
    valve.received_writes.clear()
    return new_bridge
