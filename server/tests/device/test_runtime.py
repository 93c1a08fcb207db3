from datetime import timedelta
from unittest.mock import patch

import pytest

from tepore.domain.requests import ModeRequest, SetpointRequest
from tepore.schemas.device_messages import AckMessage, ConfigMessage
from tests.support.configs import apply_request, build_config, build_holiday, parse_time
from tests.support.wall_thermostat import WallThermostat

NOON = parse_time("12:00")
LATER = parse_time("12:10")


@pytest.fixture
def thermostat():
    thermostat = WallThermostat(temperature_c=19.0)
    thermostat.runtime.handle_config(ConfigMessage(10, build_config()), NOON)
    return thermostat


def fail_storage(thermostat):
    return patch.object(thermostat.store, "save_state", side_effect=OSError("disk full"))


def test_device_without_a_config_reports_and_does_not_heat():
    telemetry = WallThermostat(temperature_c=3).get_telemetry()

    assert (telemetry.config_version, telemetry.heating_active) == (0, False)


def test_new_config_is_acknowledged_and_then_reported(thermostat):
    ack, telemetry = thermostat.send_config()

    assert (ack, telemetry.config_version) == (AckMessage(11), 11)


@pytest.mark.parametrize("version", [9, 10])
def test_version_that_is_not_higher_is_ignored(thermostat, version):
    message = ConfigMessage(version, build_config(powered=False))

    assert thermostat.runtime.handle_config(message, NOON) == []
    assert thermostat.get_outcome() == ("auto", 18)


def test_retained_config_is_not_acknowledged_again_after_a_restart(thermostat):
    thermostat.restart_runtime(minutes=10)

    assert thermostat.runtime.handle_config(ConfigMessage(10, build_config()), LATER) == []


@pytest.mark.parametrize(("arrival_time", "expected_version"), [("12:00", 11), ("12:00:01", 10)])
def test_config_is_discarded_after_its_deadline(thermostat, arrival_time, expected_version):
    message = ConfigMessage(11, build_config(), apply_by=NOON)

    thermostat.runtime.handle_config(message, parse_time(arrival_time))

    assert thermostat.runtime.config_version == expected_version


def test_config_that_cannot_be_stored_is_not_applied(thermostat):
    with fail_storage(thermostat), pytest.raises(OSError, match="disk full"):
        thermostat.send_config(powered=False)

    assert thermostat.runtime.config_version == 10


def test_program_runs_while_the_storage_fails(thermostat):
    with fail_storage(thermostat):
        thermostat.advance_time(step_seconds=3600, hours=5)

    assert thermostat.is_heating


@pytest.mark.parametrize(
    ("clock_time", "report_count"), [("12:00:59", 0), ("12:01:00", 1), ("11:00", 1)]
)
def test_unchanged_state_is_reported_every_minute(thermostat, clock_time, report_count):
    assert len(thermostat.runtime.run_cycle(parse_time(clock_time))) == report_count


def test_changed_temperature_is_reported_in_the_next_cycle(thermostat):
    thermostat.room.set_temperature(19.1)
    thermostat.now += timedelta(seconds=1)

    [telemetry] = thermostat.runtime.run_cycle(thermostat.now)

    assert telemetry.measured_raw_c == 19.1


def test_device_regulates_on_the_corrected_temperature_and_reports_the_raw_one(thermostat):
    _ack, telemetry = thermostat.send_config(offset_c=-1.5)

    assert thermostat.is_heating
    assert telemetry.measured_raw_c == 19.0


def test_temporary_manual_expires_during_a_power_cut(thermostat):
    thermostat.send_config(apply_request(build_config(), SetpointRequest(22), NOON))

    thermostat.restart_runtime(hours=3)

    assert thermostat.get_outcome() == ("auto", 18)


@pytest.mark.parametrize(("clock_time", "is_heating"), [("17:59:59", False), ("18:00", True)])
def test_holiday_ends_without_the_server(thermostat, clock_time, is_heating):
    thermostat.send_config(holiday=build_holiday(end="18:00"))

    thermostat.runtime.run_cycle(parse_time(clock_time))

    assert thermostat.is_heating is is_heating


def test_dial_turn_during_geo_away_heats_at_once(thermostat):
    thermostat.send_config(geo_away_since=parse_time("10:00"))

    thermostat.turn_dial(21)

    assert thermostat.is_heating


def test_reconnecting_does_not_undo_an_offline_dial_turn(thermostat):
    thermostat.turn_dial(21)
    thermostat.advance_time(minutes=10)

    turn = thermostat.get_telemetry().dial_turn
    thermostat.send_config(geo_away_since=parse_time("10:00"))

    assert (turn.setpoint_c, turn.at) == (21, NOON)
    assert thermostat.get_outcome() == ("tempManual", 21)


def test_dial_turn_survives_a_restart(thermostat):
    thermostat.turn_dial(21)

    thermostat.restart_runtime(minutes=10)

    assert thermostat.get_outcome() == ("tempManual", 21)


def test_later_command_supersedes_a_dial_turn(thermostat):
    thermostat.turn_dial(21)
    thermostat.advance_time(minutes=10)

    thermostat.send_config(apply_request(build_config(), ModeRequest("auto"), LATER))

    assert thermostat.get_outcome() == ("auto", 18)


def test_rollback_restores_a_superseded_dial_turn(thermostat):
    thermostat.turn_dial(21)
    thermostat.advance_time(minutes=10)
    thermostat.send_config(apply_request(build_config(), SetpointRequest(25), LATER))

    thermostat.send_config()

    assert thermostat.get_outcome() == ("tempManual", 21)


def test_dial_turn_counts_when_the_device_clock_is_behind_the_server(thermostat):
    thermostat.send_config(mode_changed_at=LATER)

    thermostat.turn_dial(21)

    assert thermostat.get_outcome() == ("tempManual", 21)


def test_dial_is_ignored_while_the_power_is_off(thermostat):
    thermostat.send_config(powered=False)
    thermostat.turn_dial(21)

    thermostat.send_config()

    assert thermostat.get_outcome() == ("auto", 18)
