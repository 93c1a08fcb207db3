import threading
import time
from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from typing import Any, TypedDict

from dev.device_simulator.hardware import SensorFailure, SimulatedHardware
from dev.device_simulator.memory_store import MemoryStateStore
from dev.room_model import RoomParameters
from tepore.device.broker_address import BrokerAddress
from tepore.device.connected_thermostat import CYCLE_INTERVAL_SECONDS, ConnectedThermostat
from tepore.device.duty_cycle import DutyHistory
from tepore.device.relay_driver import RelayDriver
from tepore.device.runtime import OutgoingMessage, ThermostatRuntime
from tepore.device.state_store import StateStore
from tepore.schemas.base import convert_to_camel_case
from tepore.schemas.device_messages import NO_CONFIG_VERSION, AckMessage

FIRMWARE_VERSION = "1.1.0-simulator"
# Gains 0.1 °C in about a minute. Speeding up time instead would look like an open window.
FAST_ROOM = RoomParameters(radiator_lag_min=0.5, heating_rate_c_per_h=12)


class Controls(TypedDict, total=False):
    drop_acks: bool
    ack_delay_seconds: float
    online: bool
    raw_temperature_c: float
    hold_temperature: bool
    fast_radiator: bool
    outdoor_c: float
    window_open: bool
    has_window_contact: bool
    sensor_failure: SensorFailure | None
    sensor_noise_c: float
    sensor_glitch_c: float
    battery_percent: float | None
    clock_offset_seconds: float
    skip_seconds: float


DEFAULT_CONTROLS = Controls(
    drop_acks=False,
    ack_delay_seconds=0,
    hold_temperature=False,
    fast_radiator=False,
    outdoor_c=5,
    window_open=False,
    has_window_contact=False,
    sensor_failure=None,
    sensor_noise_c=0,
    battery_percent=None,
    clock_offset_seconds=0,
)


class SimulatedThermostat(ConnectedThermostat):
    """The production runtime and relay driver in a room, with faults that can be injected."""

    def __init__(
        self,
        serial: str,
        store: StateStore,
        address: BrokerAddress,
        topic_prefix: str,
        controls: Controls | None = None,
    ) -> None:
        self._store = store
        self._duty_store = MemoryStateStore[DutyHistory]()
        self._hardware = SimulatedHardware()
        self._controls = DEFAULT_CONTROLS.copy()
        self._skipped_seconds = 0.0
        self._is_online = False
        self._apply_hardware_controls(controls or {})
        super().__init__(serial, self._create_runtime(), address, topic_prefix, threading.Lock())

    def apply_controls(self, controls: Controls) -> None:
        with self._lock:
            self._apply_hardware_controls(controls)
        self.run_event(self.runtime.run_cycle)
        was_online, self._is_online = self._is_online, controls.get("online", self._is_online)
        if self._is_online and not was_online:
            self.connection.connect()
        if was_online and not self._is_online:
            self.connection.disconnect()

    def turn_dial(self, setpoint_c: float) -> None:
        self.run_event(lambda now: self.runtime.turn_dial(setpoint_c, now))

    def restart_runtime(self) -> None:
        with self._lock:
            self.runtime = self._create_runtime()

    def run_cycle(self) -> None:
        self.run_event(self._advance_room)

    def run_event(self, event: Callable[[datetime], list[OutgoingMessage]]) -> None:
        super().run_event(lambda now: event(self._offset_time(now)))

    def publish_message(self, message: OutgoingMessage) -> None:
        is_ack = isinstance(message, AckMessage)
        if is_ack and self._controls["drop_acks"]:
            return
        if is_ack and (delay_seconds := self._controls["ack_delay_seconds"]):
            timer = threading.Timer(delay_seconds, super().publish_message, [message])
            timer.daemon = True
            timer.start()
        else:
            super().publish_message(message)

    def describe_state(self) -> dict[str, Any]:
        with self._lock:
            effective = self.runtime.get_setpoint(self._offset_time(datetime.now(UTC)))
        controls: dict[str, object] = dict(self._controls)
        return {
            **{convert_to_camel_case(name): controls[name] for name in DEFAULT_CONTROLS},
            "serial": self.serial,
            "configVersion": self.runtime.config_version,
            "mode": effective.mode if effective else None,
            "setpointC": self.runtime.decision.setpoint_c,
            "heatingActive": self._hardware.is_relay_closed,
            "rawTemperatureC": self._hardware.room.read_room_sensor(),
            "online": self.connection.is_connected(),
        }

    def _create_runtime(self) -> ThermostatRuntime:
        driver = RelayDriver(
            self._hardware,
            FIRMWARE_VERSION,
            self._duty_store,
            lambda: time.monotonic() + self._skipped_seconds,
        )
        return ThermostatRuntime(driver, self._store)

    def _offset_time(self, now: datetime) -> datetime:
        return now + timedelta(seconds=self._controls["clock_offset_seconds"])

    def _apply_hardware_controls(self, changes: Controls) -> None:
        self._controls |= changes
        hardware, room = self._hardware, self._hardware.room
        if "raw_temperature_c" in changes:
            room.set_temperature(changes["raw_temperature_c"])
        room.parameters = FAST_ROOM if self._controls["fast_radiator"] else RoomParameters()
        room.outdoor_c = self._controls["outdoor_c"]
        room.is_window_open = self._controls["window_open"]
        hardware.has_window_contact = self._controls["has_window_contact"]
        hardware.sensor_failure = self._controls["sensor_failure"]
        hardware.sensor_noise_c = self._controls["sensor_noise_c"]
        hardware.sensor_glitch_c = changes.get("sensor_glitch_c")
        hardware.battery_percent = self._controls["battery_percent"]
        self._skipped_seconds += changes.get("skip_seconds", 0)

    def _advance_room(self, now: datetime) -> list[OutgoingMessage]:
        # Nothing heats a room before its thermostat is paired, so it would be cold by then.
        is_configured = self.runtime.config_version != NO_CONFIG_VERSION
        if is_configured and not self._controls["hold_temperature"]:
            self._hardware.room.advance_time(CYCLE_INTERVAL_SECONDS, self._hardware.is_relay_closed)
        return self.runtime.run_cycle(now)
