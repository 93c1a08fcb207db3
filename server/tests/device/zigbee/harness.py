import json
from dataclasses import replace
from datetime import timedelta

from dev.zigbee.offline_bridge import OfflineBridge
from tepore.device.zigbee.inventory import InventoryReporter
from tests.support.configs import build_config, parse_time

SERIAL = "TP-1"


class BridgeHarness(OfflineBridge):
    """Its methods for one room act on the room SERIAL."""

    def __init__(self, devices):
        super().__init__(devices, parse_time("10:00"))

    def deliver_retained_state(self, device, **changes):
        payload = json.dumps(device.state | changes).encode()
        self.network.handle_message(device.friendly_name, payload, is_retained=True)

    def send_layout(self, **changes):
        self.apply_layout(replace(self.system.layout, **changes))

    def send_config(self, **fields):
        return self.apply_config(SERIAL, build_config(mode_changed_at=self.now, **fields))

    def send_setpoint(self, setpoint_c, **fields):
        return self.send_config(mode="permManual", manual_setpoint_c=setpoint_c, **fields)

    def advance_time(self, **duration):
        """Run a cycle a second, or fewer and longer ones for hours."""
        seconds = round(timedelta(**duration).total_seconds())
        cycle_seconds = 1 if seconds < 3600 else 60
        for _ in range(seconds // cycle_seconds):
            self.run_cycle(cycle_seconds)

    def get_telemetry(self):
        return self.runtimes[SERIAL].handle_connect(self.now)[0]

    def get_reading(self):
        return self.system.drivers[SERIAL].get_reading()

    def get_inventory(self):
        return InventoryReporter(self.system).take_due_report(self.now)

    def get_outcome(self):
        """Return the mode and setpoint once a turn has had time to register."""
        self.advance_time(seconds=5)
        effective = self.runtimes[SERIAL].get_setpoint(self.now)
        return effective.mode, effective.setpoint_c
