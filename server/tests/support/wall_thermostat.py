"""The runtime and the relay driver on simulated hardware, with clocks that the test controls."""

from datetime import timedelta

from dev.device_simulator.hardware import SimulatedHardware
from dev.device_simulator.memory_store import MemoryStateStore
from tepore.device.relay_driver import RelayDriver
from tepore.device.runtime import ThermostatRuntime
from tepore.domain.thermostat_config import StoredMode
from tepore.schemas.device_messages import ConfigMessage, TimeReply
from tests.support.configs import build_config, parse_time


class WallThermostat:
    """`now` is the real time. The system clock reads `now` plus `clock_error`."""

    def __init__(self, temperature_c=19.0, start="12:00"):
        self.now = parse_time(start)
        self.clock_error = timedelta()
        self.hardware = SimulatedHardware()
        self.hardware.random_source.seed(1)
        self.room = self.hardware.room
        self.room.set_temperature(temperature_c)
        self.is_temperature_held = True
        self.store, self.duty_store = MemoryStateStore(), MemoryStateStore()
        self.restart_runtime()

    @property
    def system_time(self):
        return self.now + self.clock_error

    @property
    def is_heating(self):
        return self.hardware.is_relay_closed

    def restart_runtime(self, system_time=None, **outage):
        self.now += timedelta(**outage)
        self.clock_error = (system_time or self.now) - self.now
        started_at = self.now

        def get_uptime():
            return (self.now - started_at).total_seconds()

        self.driver = RelayDriver(self.hardware, "1.0", self.duty_store, get_uptime)
        self.runtime = ThermostatRuntime(self.driver, self.store, get_uptime)

    def send_config(self, config=None, **fields):
        message = ConfigMessage(self.runtime.config_version + 1, config or build_config(**fields))
        return self.runtime.handle_config(message, self.system_time)

    def send_setpoint(self, setpoint_c, **fields):
        return self.send_config(mode=StoredMode.PERM_MANUAL, manual_setpoint_c=setpoint_c, **fields)

    def build_time_reply(self):
        reply = TimeReply(self.get_telemetry().sent_at, self.now)
        return ConfigMessage(self.runtime.config_version, self.store.state.config, None, reply)

    def send_server_time(self):
        return self.runtime.handle_config(self.build_time_reply(), self.system_time)

    def turn_dial(self, setpoint_c):
        return self.runtime.turn_dial(setpoint_c, self.system_time)

    def advance_time(self, step_seconds=30, **duration):
        """Run a cycle after each step, and return the relay's state after each."""
        relay_states = []
        for _ in range(timedelta(**duration) // timedelta(seconds=step_seconds)):
            self.now += timedelta(seconds=step_seconds)
            if not self.is_temperature_held:
                self.room.advance_time(step_seconds, self.is_heating)
            self.runtime.run_cycle(self.system_time)
            relay_states.append(self.is_heating)
        return relay_states

    def get_telemetry(self):
        return self.runtime.handle_connect(self.system_time)[0]

    def get_outcome(self):
        effective = self.runtime.get_setpoint(self.system_time)
        return effective.mode, effective.setpoint_c
