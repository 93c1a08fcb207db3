"""A device's stored state and its time, across power cuts and steps of the system clock."""

import logging
from collections.abc import Callable
from dataclasses import replace
from datetime import datetime, timedelta

from tepore.device.device_clock import CLOCK_TOLERANCE, DeviceClock, Moment, StoredTime, TimeSource
from tepore.device.room.warm_up_model import WarmUpRecord
from tepore.device.state_store import DeviceState, StateStore
from tepore.domain.dial_turns import DialTurn, decide_dial_turn_changes, get_next_turn_order
from tepore.domain.effective_setpoint import EffectiveSetpoint
from tepore.domain.mode_changes import AUTO_MODE_CHANGES
from tepore.domain.override_changes import decide_arrival_changes
from tepore.domain.setpoint_range import SetpointRange
from tepore.domain.thermostat_config import StoredMode, ThermostatConfig, apply_changes
from tepore.schemas.device_messages import ConfigMessage

CHECKPOINT_INTERVAL_SECONDS = 600
# A turn of this age is over. A larger age may come from a clock that was decades ahead.
MAX_TURN_AGE = timedelta(days=1)

logger = logging.getLogger(__name__)


class StateKeeper:
    """`state` is None until the first config. Without it, only the time is kept."""

    def __init__(self, store: StateStore, get_monotonic_time: Callable[[], float]) -> None:
        self.state = store.load_state()
        stored_time = self.state.stored_time if self.state else StoredTime()
        self.clock = DeviceClock(stored_time, get_monotonic_time())
        self._store = store
        self._get_monotonic_time = get_monotonic_time
        self._has_input_since_start = False
        self._is_turn_restored = True
        self._turn_monotonic_time = get_monotonic_time() - _get_stored_turn_age(self.state)
        self._last_checkpoint: tuple[EffectiveSetpoint, float] | None = None

    def update_time(self, system_time: datetime) -> Moment:
        """Read the clocks, and date the dial turn again if the device's time has been stepped."""
        moment = self.clock.update_time(system_time, self._get_monotonic_time())
        if self.state and (turn := self.state.dial_turn):
            turned_at = moment.convert_to_time(self._turn_monotonic_time)
            if self._is_turn_restored:
                # The turn is older by the length of the power cut, which is unknown.
                turned_at = min(turned_at, turn.at)
            if abs(turned_at - turn.at) > CLOCK_TOLERANCE:
                self.state = replace(self.state, dial_turn=replace(turn, at=turned_at))
                self._last_checkpoint = None
        return moment

    def get_running_config(self, now: datetime) -> ThermostatConfig | None:
        """Return the stored config after the dial turn, less what a power cut may have ended."""
        if self.state is None:
            return None
        config = self.state.config
        if self.state.dial_turn:
            config = apply_changes(config, decide_dial_turn_changes(config, self.state.dial_turn))
        if self.clock.source != TimeSource.STORAGE or self._has_input_since_start:
            return config
        # After a power cut of unknown length, Temporary Manual or a setback may be long over.
        if config.mode == StoredMode.TEMP_MANUAL:
            config = apply_changes(config, AUTO_MODE_CHANGES)
        return apply_changes(config, decide_arrival_changes(config, now))

    def save_config(
        self, message: ConfigMessage, setpoint_range: SetpointRange, warm_ups: list[WarmUpRecord]
    ) -> None:
        """Raise OSError, and keep the previous config, if the store fails."""
        # A superseded turn is kept, because it counts again if this config is rolled back.
        turn = self.state.dial_turn if self.state else None
        self._save_state(
            DeviceState(
                message.config_version, message.config, turn, setpoint_range, warm_ups=warm_ups
            )
        )
        # A config with no deadline carries no new command, and may have been retained for hours.
        self._has_input_since_start |= message.apply_by is not None

    def record_dial_turn(self, setpoint_c: float, now: datetime, is_valve: bool) -> None:
        """The next checkpoint stores the turn."""
        if self.state is None:
            return
        self._is_turn_restored = False
        self._turn_monotonic_time = self._get_monotonic_time()
        self._has_input_since_start = True
        earliest_time = self.clock.get_stored_time(self._turn_monotonic_time).earliest_time
        order = get_next_turn_order(self.state.config, self.state.dial_turn, earliest_time)
        self.state = replace(self.state, dial_turn=DialTurn(setpoint_c, now, order, is_valve))
        self._last_checkpoint = None

    def save_checkpoint(self, effective: EffectiveSetpoint, warm_ups: list[WarmUpRecord]) -> None:
        """Store the time whenever the setpoint changes, so that no restart repeats an old one."""
        if self.state is None:
            return
        monotonic_time = self._get_monotonic_time()
        if warm_ups != self.state.warm_ups:
            self.state = replace(self.state, warm_ups=warm_ups)
        elif self._last_checkpoint:
            saved_setpoint, saved_at = self._last_checkpoint
            is_recent = monotonic_time - saved_at < CHECKPOINT_INTERVAL_SECONDS
            if is_recent and saved_setpoint == effective:
                return
        self._last_checkpoint = (effective, monotonic_time)
        try:
            self._save_state(self.state)
        except OSError:
            logger.exception("The state could not be stored.")

    def _save_state(self, state: DeviceState) -> None:
        state = replace(state, stored_time=self.clock.get_stored_time(self._get_monotonic_time()))
        self._store.save_state(state)
        self.state = state


def _get_stored_turn_age(state: DeviceState | None) -> float:
    """Return the seconds from the dial turn to the last checkpoint."""
    if state is None or state.dial_turn is None:
        return 0
    age = state.stored_time.device_time - state.dial_turn.at
    return min(max(age, timedelta()), MAX_TURN_AGE).total_seconds()
