from uuid import uuid4

import pytest

from tepore.domain.effective_setpoint import NextChange, find_next_change
from tepore.domain.holiday import HolidayAction
from tepore.domain.thermostat_config import Override
from tests.support.configs import (
    build_config,
    build_holiday,
    build_program,
    get_outcome,
    parse_time,
)

NOON = parse_time("12:00")
GEO_AWAY = {"geo_away_since": parse_time("10:00")}
TEMPORARY = {"mode": "tempManual", "manual_setpoint_c": 22, "manual_until": parse_time("14:00")}
PERMANENT = {"mode": "permManual", "manual_setpoint_c": 21}
HOLIDAY = {"holiday": build_holiday()}
FLAT_PROGRAM = build_program({"00:00": 8, "06:00": 8, "12:00": 8, "18:00": 8})
ACROSS_COOL_BAND = {
    "program": build_program({"00:00": 17, "06:00": 20, "13:00": 14, "15:00": 20}),
    "mode": "tempManual",
    "manual_setpoint_c": 16,
    "manual_until": parse_time("18:00"),
}
SETBACK = {
    "program": ACROSS_COOL_BAND["program"],
    "overrides": (Override(uuid4(), "setback", parse_time("08:00"), parse_time("18:00"), 16),),
}


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, ("auto", 18)),
        (GEO_AWAY, ("geoAway", 16)),
        (GEO_AWAY | TEMPORARY, ("tempManual", 22)),
        (GEO_AWAY | PERMANENT, ("permManual", 21)),
        (GEO_AWAY | PERMANENT | HOLIDAY, ("holiday", 7)),
        (HOLIDAY | {"powered": False}, ("holiday", None)),
    ],
)
def test_highest_priority_override_decides(fields, expected):
    assert get_outcome(build_config(**fields), NOON) == expected


def test_holiday_with_off_has_no_frost_protection():
    config = build_config(holiday=build_holiday(action=HolidayAction.OFF))

    assert get_outcome(config, NOON) == ("holiday", None)


@pytest.mark.parametrize(
    ("clock_time", "expected"), [("13:59:59", ("tempManual", 22)), ("14:00", ("auto", 18))]
)
def test_temporary_manual_returns_to_auto_at_its_end(clock_time, expected):
    assert get_outcome(build_config(**TEMPORARY), parse_time(clock_time)) == expected


def test_geo_away_keeps_a_band_that_is_below_eco():
    assert get_outcome(build_config(program=FLAT_PROGRAM, **GEO_AWAY), NOON) == ("geoAway", 8)


@pytest.mark.parametrize(("clock_time", "expected"), [("12:59", 16), ("13:00", 14), ("15:00", 16)])
def test_setback_never_exceeds_the_band(clock_time, expected):
    assert get_outcome(build_config(**SETBACK), parse_time(clock_time)) == ("tempManual", expected)


def test_ordinary_temporary_manual_holds_over_a_cooler_band():
    assert get_outcome(build_config(**ACROSS_COOL_BAND), parse_time("13:00")) == ("tempManual", 16)


def test_eco_below_five_acts_as_five():
    assert get_outcome(build_config(eco_setpoint_c=0, **GEO_AWAY), NOON) == ("geoAway", 5)


def test_end_of_a_holiday_ends_geo_away():
    assert get_outcome(build_config(**HOLIDAY, **GEO_AWAY), parse_time("18:00")) == ("auto", 20)


def test_holiday_that_ended_before_the_departure_does_not_end_geo_away():
    config = build_config(holiday=build_holiday(end="09:00"), **GEO_AWAY)

    assert get_outcome(config, NOON) == ("geoAway", 16)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, NextChange(parse_time("17:00"), "auto", 20)),
        (TEMPORARY, NextChange(parse_time("14:00"), "auto", 18)),
        (SETBACK, NextChange(parse_time("13:00"), "tempManual", 14)),
        (PERMANENT | HOLIDAY, NextChange(parse_time("18:00"), "permManual", 21)),
        ({"holiday": build_holiday("13:00")}, NextChange(parse_time("13:00"), "holiday", 7)),
    ],
)
def test_next_change_names_what_follows(fields, expected):
    assert find_next_change(build_config(**fields), NOON) == expected


@pytest.mark.parametrize(
    "fields", [PERMANENT, GEO_AWAY, {"powered": False}, {"program": FLAT_PROGRAM}]
)
def test_constant_setpoint_has_no_next_change(fields):
    assert find_next_change(build_config(**fields), NOON) is None
