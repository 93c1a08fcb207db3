"""Builders for thermostat configs. Times are in Rome, in the week of Monday 2027-01-11."""

from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from tepore.domain.commands import decide_changes
from tepore.domain.effective_setpoint import get_effective_setpoint
from tepore.domain.holiday import Holiday, HolidayAction
from tepore.domain.program import WEEKDAYS, Band, DayProgram, Program
from tepore.domain.thermostat_config import apply_changes, create_default_config

MONDAY = date(2027, 1, 11)


def parse_time(clock_time, day=0):
    local_date = MONDAY + timedelta(days=day)
    zone = ZoneInfo("Europe/Rome")
    return datetime.combine(local_date, time.fromisoformat(clock_time), zone).astimezone(UTC)


def build_config(**fields):
    """The default program is 00:00 17 °C, 06:30 20 °C, 08:30 18 °C and 17:00 20 °C."""
    return replace(create_default_config("Europe/Rome", parse_time("00:00", day=-7)), **fields)


def build_program(setpoints_by_start):
    bands = tuple(
        Band(time.fromisoformat(start), setpoint_c)
        for start, setpoint_c in setpoints_by_start.items()
    )
    return Program(len(bands), tuple(DayProgram(weekday, bands) for weekday in WEEKDAYS))


def build_holiday(start="00:00", end="18:00", action=HolidayAction.ANTIFREEZE):
    return Holiday(parse_time(start), parse_time(end), action, antifreeze_c=7)


def apply_request(config, request, now):
    return apply_changes(config, decide_changes(config, request, now))


def get_outcome(config, now):
    effective = get_effective_setpoint(config, now)
    return effective.mode, effective.setpoint_c
