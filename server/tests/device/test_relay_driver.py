from itertools import pairwise
from statistics import fmean
from unittest.mock import patch

import pytest

from dev.device_simulator.hardware import SensorFailure
from tepore.device.duty_cycle import DUTY_HISTORY_CODEC, DutyHistory
from tests.support.wall_thermostat import WallThermostat


def start_thermostat(temperature_c):
    thermostat = WallThermostat(temperature_c)
    thermostat.send_setpoint(20)
    return thermostat


@pytest.mark.parametrize("failure", SensorFailure)
def test_failed_sensor_in_a_warm_room_gives_no_reading_and_no_heat(failure):
    thermostat = start_thermostat(22)
    thermostat.hardware.sensor_failure = failure

    assert not any(thermostat.advance_time(minutes=10))
    assert thermostat.get_telemetry().measured_raw_c is None


@pytest.mark.parametrize("failure", SensorFailure)
def test_relay_opens_when_the_sensor_fails_while_heating(failure):
    thermostat = start_thermostat(18)
    thermostat.advance_time(minutes=5)

    thermostat.hardware.sensor_failure = failure

    assert thermostat.advance_time(seconds=90) == [True, True, False]


def test_sensor_that_raises_is_a_failed_sensor():
    thermostat = start_thermostat(18)

    with patch.object(thermostat.hardware, "read_temperature", side_effect=OSError("CRC error")):
        thermostat.advance_time(minutes=5)

    assert not thermostat.is_heating


@pytest.mark.parametrize("method_name", ["read_battery_percent", "read_window_contact"])
def test_other_input_that_raises_does_not_stop_the_regulation(method_name):
    thermostat = start_thermostat(18)
    thermostat.room.set_temperature(22)

    with patch.object(thermostat.hardware, method_name, side_effect=OSError("bus error")):
        thermostat.advance_time(minutes=5)

    assert not thermostat.is_heating


@pytest.mark.parametrize(("temperature_c", "glitch_c"), [(20, 0), (18, 40), (18, -127)])
def test_glitch_moves_no_relay(temperature_c, glitch_c):
    thermostat = start_thermostat(temperature_c)
    *_, was_heating = thermostat.advance_time(minutes=10)

    thermostat.hardware.sensor_glitch_c = glitch_c

    assert set(thermostat.advance_time(step_seconds=1, seconds=5)) == {was_heating}


def test_glitch_in_the_first_sample_is_not_reported():
    thermostat = WallThermostat(20)
    thermostat.hardware.sensor_glitch_c = 0

    thermostat.restart_runtime()

    assert thermostat.get_telemetry().measured_raw_c is None


@pytest.mark.parametrize("failure", [SensorFailure.SILENT, SensorFailure.STUCK])
def test_three_days_without_a_reading_give_a_fault_and_some_heat(failure):
    thermostat = start_thermostat(18)
    thermostat.advance_time(step_seconds=300, days=1)
    thermostat.hardware.sensor_failure = failure

    relay_states = thermostat.advance_time(step_seconds=120, days=3)

    assert thermostat.get_telemetry().sensor_fault == "noReading"
    assert 0.28 <= fmean(relay_states) <= 0.301


def test_fallback_repeats_the_duty_cycle_from_before_a_restart():
    thermostat = start_thermostat(18)
    thermostat.advance_time(step_seconds=300, hours=3)
    thermostat.room.set_temperature(22)
    thermostat.advance_time(step_seconds=300, hours=21)
    thermostat.hardware.sensor_failure = SensorFailure.SILENT

    thermostat.restart_runtime()

    assert fmean(thermostat.advance_time(step_seconds=60, days=1)) == pytest.approx(
        3 / 24, abs=0.01
    )


@pytest.mark.parametrize(("temperature_c", "expected_duty"), [(12, 0.1), (26, 0)])
def test_fallback_after_a_day_without_heat_warms_only_a_cold_room(temperature_c, expected_duty):
    thermostat = WallThermostat(temperature_c)
    thermostat.send_setpoint(7)
    thermostat.advance_time(step_seconds=600, hours=25)
    thermostat.hardware.sensor_failure = SensorFailure.SILENT
    thermostat.advance_time(minutes=10)

    thermostat.send_setpoint(20)

    relay_states = thermostat.advance_time(step_seconds=120, hours=10)
    assert fmean(relay_states) == pytest.approx(expected_duty, abs=0.01)


def test_fallback_gives_no_heat_while_the_power_is_off():
    thermostat = WallThermostat()
    thermostat.send_config(powered=False)

    thermostat.hardware.sensor_failure = SensorFailure.SILENT

    assert not any(thermostat.advance_time(hours=2))


def test_fault_clears_with_the_next_reading():
    thermostat = start_thermostat(18)
    thermostat.hardware.sensor_failure = SensorFailure.SILENT
    thermostat.advance_time(minutes=15)

    thermostat.hardware.sensor_failure = None
    thermostat.advance_time(seconds=30)

    assert thermostat.get_telemetry().sensor_fault is None


def test_noise_at_the_setpoint_starts_the_heating_at_most_six_times_an_hour():
    thermostat = start_thermostat(20)
    thermostat.hardware.sensor_noise_c = 0.2

    relay_states = thermostat.advance_time(step_seconds=1, hours=1)

    assert 1 <= list(pairwise(relay_states)).count((False, True)) <= 6


@pytest.mark.parametrize("fields", [{"manual_setpoint_c": 15}, {"powered": False}])
def test_change_of_setpoint_or_power_acts_within_the_minimum_time(fields):
    thermostat = start_thermostat(18)

    thermostat.send_config(**{"mode": "permManual", "manual_setpoint_c": 20} | fields)
    assert not thermostat.is_heating

    thermostat.send_setpoint(20)
    assert thermostat.is_heating


def test_relay_rests_for_five_minutes_after_a_restart():
    thermostat = start_thermostat(18)

    thermostat.restart_runtime()

    assert thermostat.advance_time(step_seconds=60, minutes=5) == [False] * 4 + [True]


def test_duty_history_survives_serialization():
    history = DutyHistory((0.5,) * 24)

    assert DUTY_HISTORY_CODEC.decode_message(DUTY_HISTORY_CODEC.encode_message(history)) == history
