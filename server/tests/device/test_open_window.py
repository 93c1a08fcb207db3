from dataclasses import replace
from datetime import timedelta
from unittest.mock import patch

import pytest

from tests.support.wall_thermostat import WallThermostat


@pytest.fixture
def thermostat():
    """Heats a room held at 18 °C to 20 °C, with the window pause on."""
    thermostat = WallThermostat(temperature_c=18)
    thermostat.send_setpoint(20, window_pause_enabled=True)
    thermostat.advance_time(minutes=10)
    return thermostat


def open_contact(thermostat):
    thermostat.hardware.has_window_contact = thermostat.room.is_window_open = True
    thermostat.advance_time(step_seconds=1, seconds=31)


def report_values(thermostat, **values):
    get_reading = thermostat.driver.get_reading
    return patch.object(thermostat.driver, "get_reading", lambda: replace(get_reading(), **values))


def lower_temperature(thermostat, degrees_per_minute, minutes):
    for _ in range(minutes):
        thermostat.room.air_c -= degrees_per_minute
        thermostat.advance_time(step_seconds=20, minutes=1)


def get_source(thermostat):
    pause = thermostat.get_telemetry().window_pause
    return pause and pause.source


def test_contact_pauses_the_heating_after_thirty_seconds(thermostat):
    thermostat.hardware.has_window_contact = thermostat.room.is_window_open = True

    assert thermostat.advance_time(step_seconds=1, seconds=31) == [True] * 30 + [False]
    assert thermostat.runtime.decision.setpoint_c == 5


def test_closing_the_contact_resumes_the_heating_although_the_room_has_cooled(thermostat):
    open_contact(thermostat)
    lower_temperature(thermostat, 0.4, minutes=5)

    thermostat.room.is_window_open = False

    assert all(thermostat.advance_time(minutes=20))


def test_contact_pauses_for_at_most_two_hours(thermostat):
    open_contact(thermostat)

    assert thermostat.advance_time(step_seconds=3600, hours=3) == [False, True, True]


def test_pause_ends_for_good_when_the_room_falls_to_seven_degrees(thermostat):
    open_contact(thermostat)
    lower_temperature(thermostat, 1, minutes=10)
    assert not thermostat.is_heating

    lower_temperature(thermostat, 1, minutes=1)
    thermostat.room.air_c = 9

    assert all(thermostat.advance_time(minutes=5))


def test_heat_now_ends_this_pause_and_not_the_next(thermostat):
    open_contact(thermostat)
    thermostat.advance_time(minutes=1)

    thermostat.send_setpoint(20, window_pause_enabled=True, heat_now_at=thermostat.now)
    assert all(thermostat.advance_time(minutes=5))

    thermostat.room.is_window_open = False
    thermostat.advance_time(minutes=1)
    open_contact(thermostat)
    assert not thermostat.is_heating


def test_heat_now_holds_when_a_valve_then_detects_the_same_window(thermostat):
    lower_temperature(thermostat, 0.4, minutes=3)
    assert get_source(thermostat) == "temperature"
    thermostat.send_setpoint(20, window_pause_enabled=True, heat_now_at=thermostat.now)

    with report_values(thermostat, is_window_detected=True):
        assert all(thermostat.advance_time(minutes=5))


def test_window_changes_nothing_while_the_pause_is_off(thermostat):
    thermostat.send_setpoint(20)

    open_contact(thermostat)

    assert (thermostat.is_heating, get_source(thermostat)) == (True, None)


def test_room_that_is_off_reports_no_pause(thermostat):
    thermostat.send_config(powered=False, window_pause_enabled=True)

    open_contact(thermostat)

    assert get_source(thermostat) is None


def test_valve_that_detects_a_window_pauses_until_it_stops(thermostat):
    with report_values(thermostat, is_window_detected=True):
        thermostat.advance_time(minutes=30)
        assert get_source(thermostat) == "valve"

    assert get_source(thermostat) is None


def test_wide_open_window_is_detected_within_five_minutes_and_pauses_for_fifteen(thermostat):
    thermostat.is_temperature_held = False
    thermostat.room.outdoor_c, thermostat.room.is_window_open = 8, True

    relay_states = thermostat.advance_time(step_seconds=20, minutes=60)

    assert relay_states.index(False) * 20 <= 5 * 60
    assert relay_states.count(False) * 20 == 15 * 60


@pytest.mark.parametrize(("setpoint_c", "expected_source"), [(20, "temperature"), (12, None)])
def test_smaller_fall_pauses_only_a_room_that_is_being_heated(
    thermostat, setpoint_c, expected_source
):
    thermostat.send_setpoint(setpoint_c, window_pause_enabled=True)

    lower_temperature(thermostat, 0.2, minutes=4)

    assert get_source(thermostat) == expected_source


@pytest.mark.parametrize(("degrees_per_minute", "minutes"), [(0.11, 30), (1.1, 1)])
def test_bathroom_that_cools_after_a_shower_does_not_pause(thermostat, degrees_per_minute, minutes):
    lower_temperature(thermostat, degrees_per_minute, minutes)

    assert get_source(thermostat) is None


def test_short_glitch_does_not_pause(thermostat):
    thermostat.hardware.sensor_glitch_c = 15

    assert all(thermostat.advance_time(step_seconds=1, minutes=1))


def test_cooling_radiator_beside_a_valve_does_not_pause(thermostat):
    with report_values(thermostat, is_measured_at_radiator=True):
        thermostat.advance_time(minutes=1)
        thermostat.send_setpoint(12, window_pause_enabled=True)

        lower_temperature(thermostat, 0.3, minutes=8)

        assert get_source(thermostat) is None


@pytest.mark.parametrize(("is_valve", "expected_source"), [(False, "temperature"), (True, None)])
def test_fall_in_one_step_pauses_unless_a_valve_reports_it(thermostat, is_valve, expected_source):
    with report_values(thermostat, is_measured_at_radiator=is_valve):
        thermostat.advance_time(minutes=1)

        lower_temperature(thermostat, 1.5, minutes=1)

        assert get_source(thermostat) == expected_source


def test_pause_keeps_its_length_when_the_clock_is_stepped(thermostat):
    open_contact(thermostat)

    thermostat.clock_error = timedelta(hours=5)

    assert thermostat.get_telemetry().window_pause.until == thermostat.system_time + timedelta(
        hours=2
    )
