"""Seeded random sequences of readings, clock jumps and restarts."""

import math
import random
from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import pytest

from tepore.device.connected_thermostat import encode_outgoing_message
from tepore.device.state_store import STATE_CODEC
from tepore.schemas.device_messages import TELEMETRY_CODEC
from tests.support.configs import build_holiday
from tests.support.wall_thermostat import WallThermostat

STEP_COUNT = 600
BAD_SAMPLES_C = [None, math.nan, math.inf, -127, 0, 85, 1e308]
CLOCK_ERRORS = [timedelta(hours=hours) for hours in (0, 0, -1, 1, -30, 8760, -8760)]
ABSURD_TIMES = [datetime(year, 1, 2, tzinfo=UTC) for year in (1970, 2106, 9000)]


class RandomRun:
    def __init__(self, seed):
        self.random = random.Random(seed)
        self.thermostat = WallThermostat()
        self.sample_c = 19.0
        self.thermostat.hardware.read_temperature = lambda: self.sample_c
        self.thermostat.send_config(
            holiday=build_holiday(start="14:00", end="16:00"),
            preheat_enabled=True,
            window_pause_enabled=True,
        )
        self.switched_at = self.thermostat.now - timedelta(days=1)
        self.held_setpoint_c = self.thermostat.get_outcome()[1]

    def run_step(self):
        weights_by_step = {
            self.change_reading: 10,
            self.fail_sensor: 2,
            self.jump_clock: 0.5,
            self.restart_runtime: 0.3,
            self.turn_dial: 0.2,
            self.send_server_time: 0.2,
        }
        [step] = self.random.choices(list(weights_by_step), list(weights_by_step.values()))
        step()
        seconds = self.random.choice([1, 20, 90, 400])
        self.run_checked(lambda: self.thermostat.advance_time(seconds, seconds=seconds))

    def run_checked(self, event):
        """Run one cycle. The relay may switch early only because the setpoint has changed."""
        thermostat, was_heating = self.thermostat, self.thermostat.is_heating
        driver = thermostat.driver
        with patch.object(driver, "hold_setpoint", wraps=driver.hold_setpoint) as hold_setpoint:
            event()
        setpoint_c = hold_setpoint.call_args.args[0]
        if thermostat.is_heating != was_heating:
            has_rested = thermostat.now - self.switched_at >= timedelta(minutes=5)
            assert has_rested or setpoint_c != self.held_setpoint_c
            self.switched_at = thermostat.now
        self.held_setpoint_c = setpoint_c

    def change_reading(self):
        self.sample_c = round(self.random.uniform(16, 21), 1)

    def fail_sensor(self):
        self.sample_c = self.random.choice(BAD_SAMPLES_C)

    def jump_clock(self):
        self.thermostat.clock_error = self.choose_system_time() - self.thermostat.now

    def restart_runtime(self):
        if self.thermostat.is_heating:
            self.switched_at = self.thermostat.now
        self.thermostat.store.state = STATE_CODEC.decode_message(
            STATE_CODEC.encode_message(self.thermostat.store.state)
        )
        self.thermostat.restart_runtime(self.choose_system_time())

    def turn_dial(self):
        self.run_checked(lambda: self.thermostat.turn_dial(self.random.randint(5, 25)))

    def send_server_time(self):
        self.run_checked(self.thermostat.get_telemetry)
        self.run_checked(self.thermostat.send_server_time)

    def choose_system_time(self):
        errors = [self.thermostat.now + error for error in CLOCK_ERRORS]
        return self.random.choice(errors + ABSURD_TIMES)


@pytest.mark.parametrize("seed", range(8))
def test_runtime_never_raises_and_the_relay_keeps_its_minimum_times(seed):
    run = RandomRun(seed)

    for _ in range(STEP_COUNT):
        run.run_step()

    telemetry = run.thermostat.get_telemetry()
    assert TELEMETRY_CODEC.decode_message(encode_outgoing_message(telemetry)[1]) == telemetry
