"""Runs the simulator's room model and the production rules through past weeks."""

import math
from datetime import date, datetime, time, timedelta
from uuid import UUID, uuid4

from dev.room_model import RoomModel
from tepore.device.hysteresis import decide_heating
from tepore.domain.activity import (
    ActivityOutcome,
    EventKind,
    decide_home_event_outcome,
    list_holiday_transitions,
)
from tepore.domain.command_enums import CommandStatus
from tepore.domain.commands import decide_changes
from tepore.domain.dial_turns import DialTurn, decide_dial_turn_changes
from tepore.domain.effective_setpoint import get_effective_setpoint
from tepore.domain.history import MAX_READING_INTERVAL, Reading
from tepore.domain.local_time import get_local_date, resolve_local_time
from tepore.domain.thermostat_config import apply_changes, create_default_config
from tepore.models import ActivityEvent, CommandLog
from tepore.schemas.command_requests import CommandRequestSchema
from tepore.schemas.device_messages import NO_CONFIG_VERSION
from tepore.services.thermostats.commands import describe_action

SECONDS_PER_DAY = 86_400
COLD_SPELL_INTERVAL = timedelta(days=11)


def calculate_outdoor_c(instant: datetime, coldest_at: datetime) -> float:
    """Return a winter temperature that peaks each afternoon, with a cold spell at `coldest_at`."""
    day_phase = instant.timestamp() / SECONDS_PER_DAY - 0.6
    weather_phase = (instant - coldest_at) / COLD_SPELL_INTERVAL
    return 6 + 4 * math.cos(math.tau * day_phase) - 4 * math.cos(math.tau * weather_phase)


class RoomSimulation:
    """Collects the readings and activity rows of one thermostat from `starts_at` to `ends_at`."""

    def __init__(self, time_zone: str, starts_at: datetime, ends_at: datetime) -> None:
        self.thermostat_id = uuid4()
        self.config = create_default_config(time_zone, starts_at)
        self.room = RoomModel()
        self.is_heating = False
        self.now = starts_at
        self.ends_at = ends_at
        self.readings: list[Reading] = []
        self.activity_rows: list[CommandLog | ActivityEvent] = []

    def list_remaining_dates(self) -> list[date]:
        first_date = get_local_date(self.now, self.config.time_zone)
        day_count = (get_local_date(self.ends_at, self.config.time_zone) - first_date).days + 1
        return [first_date + timedelta(days=offset) for offset in range(day_count)]

    def get_instant(self, day: date, clock_time: str) -> datetime:
        return resolve_local_time(day, time.fromisoformat(clock_time), self.config.time_zone)

    def run_until(self, day: date, clock_time: str) -> bool:
        """Advance to a local time. Return False if the simulation ends before it."""
        instant = self.get_instant(day, clock_time)
        self._run_steps(min(instant, self.ends_at))
        return instant <= self.ends_at

    def run_offline(self, duration: timedelta) -> None:
        """Advance while the thermostat regulates the room and reports nothing."""
        reading_count = len(self.readings)
        self._run_steps(min(self.now + duration, self.ends_at))
        del self.readings[reading_count:]

    def run_to_end(self) -> None:
        self._run_steps(self.ends_at)
        self._record_reading()
        starts_at = self.readings[0].reported_at
        for transition in list_holiday_transitions(self.config, starts_at, self.now):
            self._add_event(**vars(transition))

    def send_command(
        self, user_id: UUID, kind: str, *, is_acked: bool = True, **payload: object
    ) -> None:
        submission = CommandRequestSchema().load({"id": uuid4(), "kind": kind, "payload": payload})
        changes = decide_changes(self.config, submission.request, self.now)
        command = CommandLog(
            thermostat_id=self.thermostat_id,
            id=submission.id,
            user_id=user_id,
            kind=submission.kind,
            payload=submission.payload,
            details=describe_action(self.config, submission.request, changes, self.now),
            changes=changes,
            config_version=NO_CONFIG_VERSION,
            status=CommandStatus.ACKED if is_acked else CommandStatus.FAILED,
            sent_at=self.now,
        )
        self.activity_rows.append(command)
        if is_acked:
            self.config = apply_changes(self.config, command.changes)

    def turn_dial(self, setpoint_c: float) -> None:
        turn = DialTurn(setpoint_c, at=self.now, order=self.now)
        changes = decide_dial_turn_changes(self.config, turn)
        self.config = apply_changes(self.config, changes)
        self._add_event(
            EventKind.DIAL_TURNED, self.now, ActivityOutcome.APPLIED, {"setpointC": setpoint_c}
        )

    def set_geo_away(self, is_away: bool) -> None:
        kind = EventKind.GEO_AWAY_STARTED if is_away else EventKind.GEO_AWAY_ENDED
        if outcome := decide_home_event_outcome(kind, self.config, self.now):
            self._add_event(kind, self.now, outcome)
        self.config = apply_changes(self.config, {"geo_away_since": self.now if is_away else None})

    def _add_event(
        self,
        kind: EventKind,
        occurred_at: datetime,
        outcome: ActivityOutcome,
        details: dict[str, object] | None = None,
    ) -> None:
        event = ActivityEvent(
            thermostat_id=self.thermostat_id,
            kind=kind,
            occurred_at=occurred_at,
            outcome=outcome,
            details=details or {},
        )
        self.activity_rows.append(event)

    def _run_steps(self, ends_at: datetime) -> None:
        while self.now < ends_at:
            self._record_reading()
            step = min(MAX_READING_INTERVAL, ends_at - self.now)
            # Ending in a cold spell leaves an unheated room with a frost risk.
            self.room.outdoor_c = calculate_outdoor_c(self.now, coldest_at=self.ends_at)
            self.room.advance_time(step.total_seconds(), self.is_heating)
            self.now += step

    def _record_reading(self) -> None:
        measured_c = self.room.read_room_sensor()
        setpoint_c = get_effective_setpoint(self.config, self.now).setpoint_c
        self.is_heating = decide_heating(measured_c, setpoint_c, self.is_heating)
        reading = Reading(
            thermostat_id=self.thermostat_id,
            time_zone=self.config.time_zone,
            reported_at=self.now,
            measured_c=measured_c,
            setpoint_c=setpoint_c,
            heating_active=self.is_heating,
        )
        self.readings.append(reading)
