from dataclasses import replace
from datetime import date, datetime

import pytest

from tepore.domain.program import DEFAULT_PROGRAM
from tepore.domain.schedule import find_period, list_day_periods
from tests.support.configs import build_config, build_program, parse_time

NIGHT_PROGRAM = build_program({"00:00": 16, "02:30": 21, "08:00": 18, "17:00": 20})


def find_setpoint(program, instant):
    return find_period(build_config(program=program), instant).setpoint_c


@pytest.mark.parametrize(
    ("clock_time", "expected_c"), [("00:00", 17), ("06:29:59", 17), ("06:30", 20), ("23:59:59", 20)]
)
def test_band_runs_from_its_start_to_the_next(clock_time, expected_c):
    assert find_setpoint(DEFAULT_PROGRAM, parse_time(clock_time)) == expected_c


def test_weekday_zero_is_monday_in_the_home_time_zone():
    program = replace(DEFAULT_PROGRAM, days=(NIGHT_PROGRAM.days[0], *DEFAULT_PROGRAM.days[1:]))

    assert find_setpoint(program, datetime.fromisoformat("2027-01-10T23:30Z")) == 16


def test_last_band_ends_at_midnight():
    period = find_period(build_config(), parse_time("18:00"))

    assert period.ends_at == parse_time("00:00", day=1)


@pytest.mark.parametrize(("utc_time", "expected_c"), [("00:59", 16), ("01:00", 21)])
def test_band_in_a_skipped_hour_starts_when_the_clock_jumps(utc_time, expected_c):
    instant = datetime.fromisoformat(f"2027-03-28T{utc_time}Z")

    assert find_setpoint(NIGHT_PROGRAM, instant) == expected_c


@pytest.mark.parametrize(("utc_time", "expected_c"), [("00:29", 16), ("00:30", 21), ("01:10", 21)])
def test_band_in_a_repeated_hour_starts_once(utc_time, expected_c):
    instant = datetime.fromisoformat(f"2027-10-31T{utc_time}Z")

    assert find_setpoint(NIGHT_PROGRAM, instant) == expected_c


def test_band_wholly_inside_a_skipped_hour_never_runs():
    program = build_program({"00:00": 16, "02:15": 25, "02:45": 18, "17:00": 20})

    periods = list_day_periods(build_config(program=program), date(2027, 3, 28))

    assert [(period.index, period.setpoint_c) for period in periods] == [(0, 16), (1, 18), (2, 20)]
