import threading
from datetime import UTC, datetime, timedelta
from typing import Any, TypedDict

from dev.device_simulator.room import Room
from tepore.device.broker_address import BrokerAddress
from tepore.device.connected_thermostat import CYCLE_INTERVAL_SECONDS, ConnectedThermostat
from tepore.device.relay_driver import RelayDriver
from tepore.device.runtime import OutgoingMessage, ThermostatRuntime
from tepore.device.state_store import StateStore
from tepore.schemas.device_messages import NO_CONFIG_VERSION, AckMessage

FIRMWARE_VERSION = "1.0.0-simulator"
# Rooms run faster than the clock, so that one warms by 0.5 °C in a minute.
ROOM_TIME_PER_CYCLE = timedelta(seconds=20 * CYCLE_INTERVAL_SECONDS)


class Controls(TypedDict, total=False):
    drop_acks: bool
    ack_delay_seconds: float
    online: bool
    raw_temperature_c: float
    hold_temperature: bool


class SimulatedThermostat(ConnectedThermostat):
    """The production runtime and relay driver in a Room, with faults that can be injected."""

    def __init__(
        self, serial: str, store: StateStore, address: BrokerAddress, topic_prefix: str
    ) -> None:
        self._room = Room()
        self._controls = Controls(drop_acks=False, ack_delay_seconds=0, hold_temperature=False)
        runtime = ThermostatRuntime(RelayDriver(self._room, FIRMWARE_VERSION), store)
        super().__init__(serial, runtime, address, topic_prefix, threading.Lock())

    def apply_controls(self, controls: Controls) -> None:
        was_online = self._controls.get("online", False)
        self._controls |= controls
        if "raw_temperature_c" in controls:
            self.run_event(lambda now: self._set_temperature(controls["raw_temperature_c"], now))
        if controls.get("online") is True and not was_online:
            self.connection.connect()
        if controls.get("online") is False and was_online:
            self.connection.disconnect()

    def turn_dial(self, setpoint_c: float) -> None:
        self.run_event(lambda now: self.runtime.turn_dial(setpoint_c, now))

    def run_cycle(self) -> None:
        self.run_event(self._advance_room)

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
        effective = self.runtime.get_setpoint(datetime.now(UTC))
        return {
            "serial": self.serial,
            "configVersion": self.runtime.config_version,
            "mode": effective.mode if effective else None,
            "setpointC": effective.setpoint_c if effective else None,
            "heatingActive": self._room.is_relay_closed,
            "rawTemperatureC": self._room.read_temperature(),
            "online": self.connection.is_connected(),
            "dropAcks": self._controls["drop_acks"],
            "ackDelaySeconds": self._controls["ack_delay_seconds"],
            "holdTemperature": self._controls["hold_temperature"],
        }

    def _set_temperature(self, temperature_c: float, now: datetime) -> list[OutgoingMessage]:
        self._room.temperature_c = temperature_c
        return self.runtime.run_cycle(now)

    def _advance_room(self, now: datetime) -> list[OutgoingMessage]:
        # Nothing heats a room before its thermostat is paired, so it would be cold by then.
        is_configured = self.runtime.config_version != NO_CONFIG_VERSION
        if is_configured and not self._controls["hold_temperature"]:
            self._room.advance_time(ROOM_TIME_PER_CYCLE, self._room.is_relay_closed)
        return self.runtime.run_cycle(now)
