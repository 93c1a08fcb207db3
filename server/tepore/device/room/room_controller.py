"""Preheat and the open-window pause, for every kind of driver."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from tepore.device.device_clock import Moment
from tepore.device.driver import DriverReading
from tepore.device.room.temperature_trend import Sample, TemperatureTrend
from tepore.device.room.warm_up_model import WarmUpRecord
from tepore.device.room.warm_up_tracker import WarmUpTracker
from tepore.device.room.window_monitor import WindowMonitor
from tepore.domain.effective_setpoint import find_next_change
from tepore.domain.preheat import PreheatTarget, list_preheat_targets
from tepore.domain.room_states import WINDOW_SETPOINT_C, WarmUp, WindowPause, is_pause_in_force
from tepore.domain.setpoint_range import SetpointRange
from tepore.domain.thermostat_config import ThermostatConfig

MAX_ON_TIME_DELAY = timedelta(minutes=15)
ESTIMATE_STEP_SECONDS = 300
PLAN_INTERVAL = timedelta(minutes=10)


@dataclass(frozen=True)
class RoomDecision:
    setpoint_c: float | None
    window_pause: WindowPause | None = None
    warm_up: WarmUp | None = None
    contact_open_since: datetime | None = None


@dataclass(frozen=True)
class Plan:
    """What follows setpoint_c under config, as computed at planned_at."""

    config: ThermostatConfig
    setpoint_c: float | None
    planned_at: datetime
    targets: list[PreheatTarget]
    next_fall_at: datetime | None


class RoomController:
    def __init__(self, records: list[WarmUpRecord], monotonic_time: float) -> None:
        self._trend = TemperatureTrend()
        self._window = WindowMonitor()
        self._tracker = WarmUpTracker(records, monotonic_time)
        self._plan: Plan | None = None
        self._preheat_target: PreheatTarget | None = None
        self._preheat_since = monotonic_time

    @property
    def warm_up_records(self) -> list[WarmUpRecord]:
        return self._tracker.records

    def decide_setpoint(
        self,
        config: ThermostatConfig,
        setpoint_c: float | None,
        setpoint_range: SetpointRange,
        reading: DriverReading,
        moment: Moment,
    ) -> RoomDecision:
        """Raise setpoint_c for a preheat, or cap it for an open window. Call on every cycle."""
        mean = self._record_reading(reading, config.offset_c, moment.monotonic_time)
        plan = self._update_plan(config, setpoint_c, setpoint_range, moment.time)
        target = self._select_preheat_target(plan, mean, moment.time)
        if target != self._preheat_target:
            self._preheat_target, self._preheat_since = target, moment.monotonic_time
        if self._preheat_target:
            setpoint_c = self._preheat_target.setpoint_c
        pause = self._find_pause(config, setpoint_c, setpoint_range, moment)
        if pause:
            setpoint_c = pause.setpoint_c
        is_window_open = self._window.last_open_at == moment.monotonic_time
        is_disturbed = is_window_open or not reading.is_heat_available or reading.fault is not None
        self._tracker.record_cycle(
            setpoint_c, mean, bool(reading.heating_active), is_disturbed, moment.monotonic_time
        )
        contact_open_since = self._window.contact_open_since
        return RoomDecision(
            setpoint_c,
            pause,
            None if pause else self._describe_warm_up(plan, mean, moment),
            None if contact_open_since is None else moment.convert_to_time(contact_open_since),
        )

    def _record_reading(self, reading: DriverReading, offset_c: float, now: float) -> Sample | None:
        """Return the recent mean of the corrected temperature."""
        self._trend.select_sensor(reading.is_measured_at_radiator)
        self._trend.fit_to_room(self._tracker.model.minutes_per_degree)
        raw_c = reading.measured_raw_c
        self._trend.record_reading(raw_c, reading.heating_active, now)
        measured_c = None if raw_c is None else raw_c + offset_c
        self._window.record_reading(reading, measured_c, self._trend.is_falling_fast, now)
        mean = self._trend.mean
        return mean and Sample(mean.time, mean.temperature_c + offset_c)

    def _update_plan(
        self,
        config: ThermostatConfig,
        setpoint_c: float | None,
        setpoint_range: SetpointRange,
        now: datetime,
    ) -> Plan:
        """Searching the program costs more than all the rest of a cycle."""
        plan = self._plan
        is_same = plan and (plan.config, plan.setpoint_c) == (config, setpoint_c)
        if not (plan and is_same and timedelta() <= now - plan.planned_at < PLAN_INTERVAL):
            change = find_next_change(config, now, setpoint_range)
            is_fall = change and (change.setpoint_c or 0) < (setpoint_c or 0)
            targets = list_preheat_targets(config, now, PLAN_INTERVAL, setpoint_range)
            plan = Plan(config, setpoint_c, now, targets, change.at if change and is_fall else None)
        self._plan = plan
        return plan

    def _select_preheat_target(
        self, plan: Plan, mean: Sample | None, now: datetime
    ) -> PreheatTarget | None:
        """Return the warmest target that cannot wait. A preheat that has begun goes on."""
        for target in reversed(plan.targets):
            seconds_left = (target.due_at - now).total_seconds()
            is_allowed = target.earliest_start <= now < target.due_at
            if not is_allowed or target.setpoint_c <= (plan.setpoint_c or 0):
                continue
            if target == self._preheat_target:
                return target
            if mean and (
                self._tracker.predict_seconds(target.setpoint_c, mean.temperature_c) >= seconds_left
            ):
                return target
        return None

    def _find_pause(
        self,
        config: ThermostatConfig,
        setpoint_c: float | None,
        setpoint_range: SetpointRange,
        moment: Moment,
    ) -> WindowPause | None:
        episode = self._window.episode
        paused_c = setpoint_range.fit_setpoint(WINDOW_SETPOINT_C)
        if episode is None or setpoint_c is None or setpoint_c <= paused_c:
            return None
        since, until = moment.convert_to_time(episode.since), moment.convert_to_time(episode.until)
        pause = WindowPause(episode.source, since, until, paused_c)
        now = moment.convert_to_time(moment.monotonic_time)
        return pause if is_pause_in_force(pause, config, now) else None

    def _describe_warm_up(self, plan: Plan, mean: Sample | None, moment: Moment) -> WarmUp | None:
        target = self._preheat_target
        arrival = self._tracker.estimate_arrival(mean)
        expected_at = None if arrival is None else _round_time(moment.convert_to_time(arrival))
        if target:
            is_late = bool(expected_at and expected_at > target.due_at + MAX_ON_TIME_DELAY)
            since = moment.convert_to_time(self._preheat_since)
            return WarmUp(target.setpoint_c, since, target.due_at, expected_at, is_late)
        warm_up = self._tracker.warm_up
        if warm_up is None or expected_at is None or plan.setpoint_c is None:
            return None
        since = moment.convert_to_time(warm_up.started_at)
        is_late = plan.next_fall_at is not None and expected_at > plan.next_fall_at
        return WarmUp(plan.setpoint_c, since, None, expected_at, is_late)


def _round_time(instant: datetime) -> datetime:
    """A finer estimate would claim too much, and cause a report on every cycle."""
    steps = round(instant.timestamp() / ESTIMATE_STEP_SECONDS)
    return datetime.fromtimestamp(steps * ESTIMATE_STEP_SECONDS, instant.tzinfo)
