from dataclasses import replace
from unittest.mock import patch

import pytest

from dev.device_simulator.hardware import SensorFailure
from tepore.device.room.warm_up_model import WarmUpModel, WarmUpRecord
from tepore.device.state_store import STATE_CODEC
from tepore.domain.room_states import WarmUp
from tests.support.configs import build_holiday, parse_time
from tests.support.wall_thermostat import WallThermostat

IDLE_DUTIES = (0.0, 0.0, 0.0)


def start_learned_thermostat(minutes_per_degree, start):
    """A room held at 17.7 °C, 2 °C short of being warm for the 20 °C from 17:00."""
    thermostat = WallThermostat(temperature_c=17.7, start=start)
    thermostat.send_config(preheat_enabled=True)
    records = [WarmUpRecord(2, 2 * minutes_per_degree, IDLE_DUTIES)] * 3
    thermostat.store.state = replace(thermostat.store.state, warm_ups=records)
    thermostat.restart_runtime()
    return thermostat


@pytest.fixture
def thermostat():
    """A simulated room that has begun to warm from 17 °C to 20 °C."""
    thermostat = WallThermostat(temperature_c=17)
    thermostat.send_setpoint(15)
    thermostat.advance_time(step_seconds=60, hours=1)
    thermostat.is_temperature_held = False
    thermostat.send_setpoint(20)
    thermostat.advance_time(minutes=20)
    return thermostat


def finish_warm_up(thermostat):
    thermostat.advance_time(step_seconds=60, hours=3)
    return thermostat.store.state.warm_ups


def test_new_thermostat_preheats_by_thirty_minutes_a_degree():
    thermostat = WallThermostat(temperature_c=17.7, start="15:50")
    thermostat.send_config(preheat_enabled=True)

    thermostat.advance_time(minutes=9)
    assert thermostat.get_telemetry().warm_up is None

    thermostat.advance_time(minutes=2)
    assert thermostat.get_telemetry().warm_up == WarmUp(
        20, parse_time("16:00"), parse_time("17:00"), None, False
    )
    assert thermostat.runtime.decision.setpoint_c == 20


def test_preheat_goes_on_once_it_has_begun():
    thermostat = start_learned_thermostat(20, start="16:21")
    thermostat.advance_time(minutes=1)

    thermostat.room.set_temperature(19.5)
    thermostat.advance_time(minutes=20)

    assert thermostat.runtime.decision.setpoint_c == 20


def test_slow_room_leads_by_three_hours_and_says_that_it_will_be_late():
    thermostat = start_learned_thermostat(120, start="13:55")
    thermostat.advance_time(minutes=4)
    assert thermostat.get_telemetry().warm_up is None

    thermostat.advance_time(minutes=1)

    expected_warm_up = WarmUp(20, *map(parse_time, ("14:00", "17:00", "18:00")), is_late=True)
    assert thermostat.get_telemetry().warm_up == expected_warm_up


def test_raised_target_has_an_estimate():
    thermostat = start_learned_thermostat(20, start="12:00")

    thermostat.send_setpoint(20)

    assert thermostat.get_telemetry().warm_up == WarmUp(
        20, thermostat.now, None, parse_time("12:40"), False
    )


def test_cold_house_is_heated_from_twelve_hours_before_a_holiday_ends():
    thermostat = start_learned_thermostat(20, start="05:00")
    thermostat.room.set_temperature(7.2)
    thermostat.send_config(preheat_enabled=True, holiday=build_holiday(end="18:00"))

    relay_states = thermostat.advance_time(step_seconds=60, hours=2)

    assert relay_states == [False] * 59 + [True] * 61


def test_warm_up_is_learned_and_kept_across_a_restart(thermostat):
    [record] = finish_warm_up(thermostat)
    thermostat.store.state = STATE_CODEC.decode_message(
        STATE_CODEC.encode_message(thermostat.store.state)
    )

    thermostat.restart_runtime()
    thermostat.send_setpoint(20)

    assert record.rise_c == pytest.approx(2.7, abs=0.1)
    assert thermostat.store.state.warm_ups == [record]


def test_unpairing_forgets_the_room(thermostat):
    finish_warm_up(thermostat)

    thermostat.send_config(reset_at=thermostat.now)

    assert thermostat.store.state.warm_ups == []


def test_warm_up_with_an_open_window_is_not_learned(thermostat):
    thermostat.room.is_window_open = True
    thermostat.advance_time(minutes=6)
    thermostat.room.is_window_open = False

    assert finish_warm_up(thermostat) == []


def test_warm_up_with_a_failed_sensor_is_not_learned(thermostat):
    thermostat.hardware.sensor_failure = SensorFailure.DISCONNECTED
    thermostat.advance_time(minutes=5)
    thermostat.hardware.sensor_failure = None

    assert finish_warm_up(thermostat) == []


def test_warm_up_during_which_the_driver_had_no_heat_is_not_learned(thermostat):
    reading = replace(thermostat.driver.get_reading(), is_heat_available=False)
    with patch.object(thermostat.driver, "get_reading", return_value=reading):
        thermostat.advance_time(minutes=1)

    assert finish_warm_up(thermostat) == []


def test_warm_up_whose_boiler_stopped_unnoticed_is_not_learned(thermostat):
    for _ in range(120):
        thermostat.room.radiator_output = 0
        thermostat.advance_time(minutes=1)

    assert finish_warm_up(thermostat) == []


def test_warm_up_that_was_far_slower_than_the_others_does_not_count():
    records = [WarmUpRecord(2, minutes, IDLE_DUTIES) for minutes in (40, 40, 40, 150)]

    assert WarmUpModel(records).predict_minutes(2, IDLE_DUTIES) == 40


def test_model_learns_the_delay_of_a_slow_radiator():
    records = [WarmUpRecord(rise_c, 30 + 20 * rise_c, IDLE_DUTIES) for rise_c in (1.5, 3) * 4]

    assert WarmUpModel(records).predict_minutes(1, IDLE_DUTIES) == pytest.approx(50, abs=1)
