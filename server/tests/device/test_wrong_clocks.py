from datetime import UTC, datetime, timedelta

import pytest

from tepore.domain.requests import SetpointRequest
from tepore.schemas.device_messages import ConfigMessage
from tests.support.configs import apply_request, build_config, build_holiday, parse_time
from tests.support.wall_thermostat import WallThermostat

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
YEAR = timedelta(days=365)


@pytest.fixture
def thermostat():
    thermostat = WallThermostat()
    thermostat.send_config()
    return thermostat


def send_temporary_manual(thermostat, setpoint_c):
    thermostat.send_config(
        apply_request(build_config(), SetpointRequest(setpoint_c), thermostat.now)
    )


@pytest.mark.parametrize("running_hours", [0, 1, 3])
def test_temporary_manual_that_has_ended_does_not_return_in_1970(thermostat, running_hours):
    send_temporary_manual(thermostat, 7)
    thermostat.advance_time(step_seconds=300, hours=running_hours)

    thermostat.restart_runtime(system_time=EPOCH, hours=3)

    assert thermostat.get_outcome() == ("auto", 18)


def test_temporary_manual_resumes_when_the_server_shows_that_it_has_not_ended(thermostat):
    send_temporary_manual(thermostat, 22)
    thermostat.restart_runtime(system_time=EPOCH, minutes=1)

    thermostat.send_server_time()

    assert thermostat.get_outcome() == ("tempManual", 22)


@pytest.mark.parametrize(
    ("apply_by", "expected"), [(None, ("auto", 18)), (parse_time("18:00"), ("tempManual", 7))]
)
def test_only_a_new_command_brings_temporary_manual_back_in_1970(thermostat, apply_by, expected):
    send_temporary_manual(thermostat, 7)
    message = ConfigMessage(9, thermostat.store.state.config, apply_by)
    thermostat.restart_runtime(system_time=EPOCH, hours=6)

    thermostat.runtime.handle_config(message, thermostat.system_time)

    assert thermostat.get_outcome() == expected


def test_dial_works_while_the_clock_is_in_1970(thermostat):
    thermostat.restart_runtime(system_time=EPOCH)

    thermostat.turn_dial(22)

    assert thermostat.get_outcome() == ("tempManual", 22)


@pytest.mark.parametrize("system_time", [EPOCH, parse_time("12:30")])
def test_time_continues_from_the_stored_time(thermostat, system_time):
    thermostat.send_config(holiday=build_holiday(end="13:00"))
    thermostat.advance_time(hours=1)

    thermostat.restart_runtime(system_time=system_time)
    thermostat.advance_time(step_seconds=300, hours=4)

    assert thermostat.get_outcome() == ("auto", 20)


@pytest.mark.parametrize("error", [timedelta(hours=-6), timedelta(minutes=-2), YEAR])
def test_device_without_ntp_takes_the_time_of_the_server(thermostat, error):
    thermostat.restart_runtime(system_time=parse_time("18:00") + error, hours=6)

    thermostat.send_server_time()
    thermostat.advance_time(minutes=10)

    assert thermostat.get_telemetry().sent_at == parse_time("18:10")


def test_ntp_after_the_time_of_the_server_does_not_correct_twice(thermostat):
    thermostat.restart_runtime(system_time=thermostat.now, hours=6)
    thermostat.send_server_time()

    thermostat.clock_error = timedelta()

    assert thermostat.get_telemetry().sent_at == thermostat.now


def test_delayed_time_reply_is_ignored(thermostat):
    message = thermostat.build_time_reply()
    thermostat.advance_time(minutes=1)

    thermostat.runtime.handle_config(message, thermostat.now)

    telemetry = thermostat.get_telemetry()
    assert (telemetry.sent_at, telemetry.needs_time) == (thermostat.now, True)


def test_command_is_accepted_once_a_clock_that_is_ahead_has_the_time_of_the_server(thermostat):
    thermostat.clock_error = YEAR
    thermostat.send_server_time()
    message = ConfigMessage(9, build_config(), apply_by=thermostat.now + timedelta(seconds=15))

    thermostat.runtime.handle_config(message, thermostat.system_time)

    assert thermostat.runtime.config_version == 9


@pytest.mark.parametrize("is_restarted", [False, True])
def test_turn_made_a_year_ahead_lasts_two_hours_once_the_clock_is_right(thermostat, is_restarted):
    thermostat.clock_error = YEAR
    thermostat.turn_dial(22)

    thermostat.clock_error = timedelta()
    if is_restarted:
        thermostat.restart_runtime()

    thermostat.advance_time(step_seconds=60, minutes=119)
    assert thermostat.get_outcome() == ("tempManual", 22)
    thermostat.advance_time(minutes=2)
    assert thermostat.get_outcome() == ("auto", 18)


@pytest.mark.parametrize("error", [timedelta(hours=5), YEAR])
def test_turn_that_ended_on_a_wrong_clock_does_not_return_after_a_restart(thermostat, error):
    thermostat.clock_error = error
    thermostat.turn_dial(7)
    thermostat.advance_time(step_seconds=300, hours=3)

    thermostat.restart_runtime()
    thermostat.send_server_time()

    assert thermostat.get_outcome() == ("auto", 18)


def test_turn_made_on_a_late_clock_still_lasts_when_the_clock_is_corrected(thermostat):
    thermostat.restart_runtime(system_time=thermostat.now, hours=3)
    thermostat.turn_dial(22)

    thermostat.send_server_time()

    assert thermostat.get_outcome() == ("tempManual", 22)


def test_turn_lasts_two_hours_under_a_config_whose_order_is_a_year_ahead(thermostat):
    thermostat.send_config(mode_changed_at=thermostat.now + YEAR)

    thermostat.turn_dial(22)
    assert thermostat.get_outcome() == ("tempManual", 22)

    thermostat.advance_time(step_seconds=300, hours=2)
    assert thermostat.get_outcome() == ("auto", 18)
