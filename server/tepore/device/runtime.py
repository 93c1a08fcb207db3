import logging
import time
from collections.abc import Callable
from dataclasses import replace
from datetime import datetime, timedelta

from tepore.device.device_clock import Moment
from tepore.device.driver import HeatingDriver
from tepore.device.room.room_controller import RoomController, RoomDecision
from tepore.device.state_keeper import StateKeeper
from tepore.device.state_store import DeviceState, StateStore
from tepore.domain.effective_setpoint import EffectiveSetpoint, get_effective_setpoint
from tepore.domain.protocol import PROTOCOL_VERSION
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, SetpointRange
from tepore.domain.thermostat_config import ThermostatConfig
from tepore.schemas.device_messages import (
    NO_CONFIG_VERSION,
    AckMessage,
    ConfigMessage,
    TelemetryMessage,
)

TELEMETRY_INTERVAL = timedelta(seconds=60)

OutgoingMessage = AckMessage | TelemetryMessage

logger = logging.getLogger(__name__)


class ThermostatRuntime:
    """The thermostat's side of the protocol, with no network.

    Each event method takes the system clock's time, which may be wrong, and returns the messages
    to publish. Until the first config arrives, the runtime reports readings and leaves the heating
    alone.
    """

    def __init__(
        self,
        driver: HeatingDriver,
        store: StateStore,
        get_monotonic_time: Callable[[], float] = time.monotonic,
    ) -> None:
        self._driver = driver
        self._get_monotonic_time = get_monotonic_time
        self._keeper = StateKeeper(store, get_monotonic_time)
        self._clock = self._keeper.clock
        warm_ups = self._state.warm_ups if self._state else []
        self._room = RoomController(warm_ups, get_monotonic_time())
        self.decision = RoomDecision(setpoint_c=None)
        self._last_report: tuple[TelemetryMessage, datetime] | None = None

    @property
    def config_version(self) -> int:
        return self._state.config_version if self._state else NO_CONFIG_VERSION

    @property
    def _state(self) -> DeviceState | None:
        return self._keeper.state

    def get_setpoint(self, system_time: datetime) -> EffectiveSetpoint | None:
        """Return the config's setpoint. `decision` holds it after preheat and an open window."""
        now = self._keeper.update_time(system_time).time
        config = self._keeper.get_running_config(now)
        if config is None:
            return None
        return get_effective_setpoint(config, now, self._get_setpoint_range(config.offset_c))

    def handle_connect(self, system_time: datetime) -> list[OutgoingMessage]:
        self._last_report = None
        return self.run_cycle(system_time)

    def handle_config(self, message: ConfigMessage, system_time: datetime) -> list[OutgoingMessage]:
        if message.time_reply:
            self._clock.apply_reply(message.time_reply, self._get_monotonic_time())
        now = self._keeper.update_time(system_time).time
        if message.config_version <= self.config_version:
            return self.run_cycle(system_time) if message.time_reply else []
        if message.apply_by is not None and now > message.apply_by:
            logger.warning("Discarded a config at %s: its applyBy is %s.", now, message.apply_by)
            return []
        self._store_config(message)
        return [AckMessage(message.config_version), *self.run_cycle(system_time)]

    def turn_dial(
        self, setpoint_c: float, system_time: datetime, is_valve: bool = False
    ) -> list[OutgoingMessage]:
        """is_valve marks a turn that was inferred from a valve's reports, and may be false."""
        now = self._keeper.update_time(system_time).time
        if self._state is None or not self._state.config.powered:
            return []
        setpoint_c = self._get_setpoint_range(self._get_offset()).fit_setpoint(setpoint_c)
        self._keeper.record_dial_turn(setpoint_c, now, is_valve)
        return self.run_cycle(system_time)

    def run_cycle(self, system_time: datetime) -> list[OutgoingMessage]:
        """Regulate, and report if anything has changed or TELEMETRY_INTERVAL has passed."""
        moment = self._keeper.update_time(system_time)
        now = moment.time
        if config := self._keeper.get_running_config(now):
            self._regulate(config, moment)
        telemetry = self._build_telemetry()
        if not self._is_report_due(telemetry, now):
            return []
        self._last_report = (telemetry, now)
        self._clock.record_report(now, self._get_monotonic_time())
        return [replace(telemetry, sent_at=now)]

    def _store_config(self, message: ConfigMessage) -> None:
        previous = self._state
        is_same_room = previous is not None and previous.config.reset_at == message.config.reset_at
        warm_ups = self._room.warm_up_records if is_same_room else []
        setpoint_range = self._get_setpoint_range(message.config.offset_c)
        self._keeper.save_config(message, setpoint_range, warm_ups)
        if not is_same_room:
            self._room = RoomController([], self._get_monotonic_time())

    def _regulate(self, config: ThermostatConfig, moment: Moment) -> None:
        setpoint_range = self._get_setpoint_range(config.offset_c)
        effective = get_effective_setpoint(config, moment.time, setpoint_range)
        self.decision = self._room.decide_setpoint(
            config, effective.setpoint_c, setpoint_range, self._driver.get_reading(), moment
        )
        self._driver.hold_setpoint(self.decision.setpoint_c, config.offset_c)
        self._keeper.save_checkpoint(effective, self._room.warm_up_records)

    def _get_offset(self) -> float:
        return self._state.config.offset_c if self._state else 0.0

    def _get_setpoint_range(self, offset_c: float) -> SetpointRange:
        stored_range = self._state.setpoint_range if self._state else FULL_SETPOINT_RANGE
        return self._driver.get_setpoint_range(offset_c) or stored_range

    def _build_telemetry(self) -> TelemetryMessage:
        reading = self._driver.get_reading()
        return TelemetryMessage(
            config_version=self.config_version,
            measured_raw_c=reading.measured_raw_c,
            heating_active=reading.heating_active,
            firmware_version=self._driver.firmware_version,
            protocol_version=PROTOCOL_VERSION,
            dial_turn=self._state.dial_turn if self._state else None,
            setpoint_range=self._get_setpoint_range(self._get_offset()),
            fault=reading.fault,
            sensor_fault=reading.sensor_fault,
            battery=reading.battery,
            warm_up=self.decision.warm_up,
            window_pause=self.decision.window_pause,
            has_window_contact=reading.is_contact_open is not None,
            contact_open_since=self.decision.contact_open_since,
            needs_time=self._clock.needs_server_time,
        )

    def _is_report_due(self, telemetry: TelemetryMessage, now: datetime) -> bool:
        if self._last_report is None:
            return True
        last_telemetry, reported_at = self._last_report
        # abs() keeps the reports going after the clock is stepped back.
        return telemetry != last_telemetry or abs(now - reported_at) >= TELEMETRY_INTERVAL
