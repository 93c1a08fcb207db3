from unittest.mock import patch

import pytest

from dev.device_simulator.memory_store import MemoryStateStore
from dev.device_simulator.room import Room
from tepore.device.relay_driver import RelayDriver
from tepore.device.runtime import ThermostatRuntime
from tepore.domain.dial_turns import DialTurn
from tepore.domain.effective_setpoint import EffectiveSetpoint
from tepore.domain.requests import ModeRequest, SetpointRequest
from tepore.schemas.device_messages import AckMessage, ConfigMessage
from tests.support.configs import apply_request, build_config, build_holiday, parse_time

NOON = parse_time("12:00")
LATER = parse_time("12:10")


@pytest.fixture
def room():
    return Room(temperature_c=19.0)


@pytest.fixture
def store():
    return MemoryStateStore()


@pytest.fixture
def start_runtime(room, store):
    return lambda: ThermostatRuntime(RelayDriver(room, "1.0"), store)


@pytest.fixture
def runtime(start_runtime):
    runtime = start_runtime()
    runtime.handle_config(ConfigMessage(10, build_config()), NOON)
    return runtime


def send_config(runtime, config, now=NOON):
    return runtime.handle_config(ConfigMessage(runtime.config_version + 1, config), now)


def test_device_without_a_config_reports_and_does_not_heat(start_runtime, room):
    room.temperature_c = 3

    [telemetry] = start_runtime().handle_connect(NOON)

    assert (telemetry.config_version, telemetry.heating_active) == (0, False)


def test_new_config_is_acknowledged_and_then_reported(runtime):
    ack, telemetry = send_config(runtime, build_config())

    assert (ack, telemetry.config_version) == (AckMessage(11), 11)


@pytest.mark.parametrize("version", [9, 10])
def test_version_that_is_not_higher_is_ignored(runtime, version):
    assert runtime.handle_config(ConfigMessage(version, build_config(powered=False)), NOON) == []
    assert runtime.get_setpoint(NOON).setpoint_c == 18


@pytest.mark.usefixtures("runtime")
def test_retained_config_is_not_acknowledged_again_after_a_restart(start_runtime):
    assert start_runtime().handle_config(ConfigMessage(10, build_config()), LATER) == []


@pytest.mark.parametrize(("arrival_time", "expected_version"), [("12:00", 11), ("12:00:01", 10)])
def test_config_is_discarded_after_its_deadline(runtime, arrival_time, expected_version):
    message = ConfigMessage(11, build_config(), apply_by=NOON)

    runtime.handle_config(message, parse_time(arrival_time))

    assert runtime.config_version == expected_version


def test_config_that_cannot_be_stored_is_not_applied(runtime, store):
    failing_store = patch.object(store, "save_state", side_effect=OSError("disk full"))
    with failing_store, pytest.raises(OSError, match="disk full"):
        send_config(runtime, build_config(powered=False))

    assert runtime.config_version == 10


@pytest.mark.parametrize(
    ("clock_time", "report_count"), [("12:00:59", 0), ("12:01:00", 1), ("11:00", 1)]
)
def test_unchanged_state_is_reported_every_minute(runtime, clock_time, report_count):
    assert len(runtime.run_cycle(parse_time(clock_time))) == report_count


def test_changed_temperature_is_reported_at_once(runtime, room):
    room.temperature_c = 19.1

    [telemetry] = runtime.run_cycle(NOON)

    assert telemetry.measured_raw_c == 19.1


def test_device_regulates_on_the_corrected_temperature_and_reports_the_raw_one(runtime, room):
    _ack, telemetry = send_config(runtime, build_config(offset_c=-1.5))

    assert room.is_relay_closed
    assert telemetry.measured_raw_c == 19.0


def test_temporary_manual_expires_during_a_power_cut(runtime, start_runtime):
    send_config(runtime, apply_request(build_config(), SetpointRequest(22), NOON))

    assert start_runtime().get_setpoint(parse_time("15:00")) == EffectiveSetpoint("auto", 18)


@pytest.mark.parametrize(("clock_time", "is_heating"), [("17:59:59", False), ("18:00", True)])
def test_holiday_ends_without_the_server(runtime, room, clock_time, is_heating):
    send_config(runtime, build_config(holiday=build_holiday(end="18:00")))

    runtime.run_cycle(parse_time(clock_time))

    assert room.is_relay_closed is is_heating


def test_dial_turn_during_geo_away_heats_at_once(runtime, room):
    send_config(runtime, build_config(geo_away_since=parse_time("10:00")))

    runtime.turn_dial(21, NOON)

    assert room.is_relay_closed


def test_reconnecting_does_not_undo_an_offline_dial_turn(runtime):
    runtime.turn_dial(21, NOON)

    [telemetry] = runtime.handle_connect(LATER)
    send_config(runtime, build_config(geo_away_since=parse_time("10:00")), LATER)

    assert telemetry.dial_turn == DialTurn(21, NOON)
    assert runtime.get_setpoint(LATER) == EffectiveSetpoint("tempManual", 21)


def test_dial_turn_survives_a_restart(runtime, start_runtime):
    runtime.turn_dial(21, NOON)

    assert start_runtime().get_setpoint(LATER) == EffectiveSetpoint("tempManual", 21)


def test_later_command_supersedes_a_dial_turn(runtime):
    runtime.turn_dial(21, NOON)

    send_config(runtime, apply_request(build_config(), ModeRequest("auto"), LATER), LATER)

    assert runtime.get_setpoint(LATER) == EffectiveSetpoint("auto", 18)


def test_rollback_restores_a_superseded_dial_turn(runtime):
    runtime.turn_dial(21, NOON)
    send_config(runtime, apply_request(build_config(), SetpointRequest(25), LATER), LATER)

    send_config(runtime, build_config(), LATER)

    assert runtime.get_setpoint(LATER).setpoint_c == 21


def test_dial_turn_counts_when_the_device_clock_is_behind_the_server(runtime):
    send_config(runtime, build_config(mode_changed_at=LATER))

    runtime.turn_dial(21, NOON)

    assert runtime.get_setpoint(NOON).setpoint_c == 21


def test_dial_is_ignored_while_the_power_is_off(runtime):
    send_config(runtime, build_config(powered=False))
    runtime.turn_dial(21, NOON)

    send_config(runtime, build_config(), LATER)

    assert runtime.get_setpoint(LATER) == EffectiveSetpoint("auto", 18)
