import logging
import time
from collections.abc import Callable
from dataclasses import replace
from datetime import datetime, timedelta

from tepore.device.driver import HeatingDriver
from tepore.device.state_store import DeviceState, StateStore
from tepore.domain.dial_turns import DialTurn, decide_dial_turn_changes
from tepore.domain.effective_setpoint import EffectiveSetpoint, get_effective_setpoint
from tepore.domain.protocol import PROTOCOL_VERSION
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, SetpointRange
from tepore.domain.thermostat_config import apply_changes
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
    """The thermostat's side of the protocol, with no network and no clock.

    Each event method takes the current time and returns the messages to publish. Until the
    first config arrives, the runtime reports readings and leaves the heating alone.
    """

    def __init__(
        self,
        driver: HeatingDriver,
        store: StateStore,
        get_monotonic_time: Callable[[], float] = time.monotonic,
    ) -> None:
        self._get_monotonic_time = get_monotonic_time
        self._driver = driver
        self._store = store
        self._state = store.load_state()
        self._last_report: tuple[TelemetryMessage, datetime] | None = None

    @property
    def config_version(self) -> int:
        return self._state.config_version if self._state else NO_CONFIG_VERSION

    def get_setpoint(self, now: datetime) -> EffectiveSetpoint | None:
        if self._state is None:
            return None
        config = self._state.config
        if self._state.dial_turn:
            config = apply_changes(config, decide_dial_turn_changes(config, self._state.dial_turn))
        return get_effective_setpoint(config, now, self._get_setpoint_range(config.offset_c))

    def handle_connect(self, now: datetime) -> list[OutgoingMessage]:
        self._last_report = None
        return self.run_cycle(now)

    def handle_config(self, message: ConfigMessage, now: datetime) -> list[OutgoingMessage]:
        if message.config_version <= self.config_version:
            return []
        if message.apply_by is not None and now > message.apply_by:
            logger.warning("Discarded a config at %s: its applyBy is %s.", now, message.apply_by)
            return []
        # A superseded turn is kept, because it counts again if this config is rolled back.
        dial_turn = self._state.dial_turn if self._state else None
        setpoint_range = self._get_setpoint_range(message.config.offset_c)
        state = DeviceState(message.config_version, message.config, dial_turn, setpoint_range)
        self._store.save_state(state)
        self._state = state
        return [AckMessage(message.config_version), *self.run_cycle(now)]

    def turn_dial(self, setpoint_c: float, now: datetime) -> list[OutgoingMessage]:
        if self._state is None or not self._state.config.powered:
            return []
        # The turn must outrank the config even if this clock is behind the server's.
        turned_at = max(now, self._state.config.mode_changed_at + timedelta(milliseconds=1))
        setpoint_range = self._get_setpoint_range(self._get_offset())
        dial_turn = DialTurn(setpoint_range.fit_setpoint(setpoint_c), turned_at)
        self._state = replace(self._state, dial_turn=dial_turn)
        self._store.save_state(self._state)
        return self.run_cycle(now)

    def run_cycle(self, now: datetime) -> list[OutgoingMessage]:
        """Regulate, and report if anything has changed or TELEMETRY_INTERVAL has passed."""
        if effective := self.get_setpoint(now):
            self._driver.hold_setpoint(effective.setpoint_c, self._get_offset())
        telemetry = self._build_telemetry()
        if not self._is_report_due(telemetry, now):
            return []
        self._last_report = (telemetry, now)
        return [replace(telemetry, sent_at=now)]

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
        )

    def _is_report_due(self, telemetry: TelemetryMessage, now: datetime) -> bool:
        if self._last_report is None:
            return True
        last_telemetry, reported_at = self._last_report
        # abs() keeps the reports going after the clock is stepped back.
        return telemetry != last_telemetry or abs(now - reported_at) >= TELEMETRY_INTERVAL
