from dataclasses import replace
from datetime import timedelta

import pytest

from tepore.domain.dial_turns import DialTurn
from tepore.domain.thermostat_config import ConfigChanges
from tepore.schemas.fields import MAX_INSTANT
from tepore.services.thermostats.command_settlement import expire_pending_commands
from tepore.services.thermostats.config_sync import change_home_configs
from tepore.services.transaction import commit
from tests.support.clock import START_TIME
from tests.support.devices import run_service


def get_agreed_setpoint(thermostat):
    thermostat.device.exchange_messages()
    setpoint_c = thermostat.get_state()["setpointC"]
    assert thermostat.device.get_setpoint() == setpoint_c
    return setpoint_c


def test_dial_turn_reaches_members_as_temporary_manual(thermostat, member):
    live = member.connect_live()

    thermostat.device.turn_dial(21)

    state = live.list_events("thermostatChanged")[-1]["thermostat"]
    assert (state["mode"], state["setpointC"]) == ("tempManual", 21)


def test_dial_turn_reported_late_ends_two_hours_after_the_turn(thermostat, clock):
    clock.advance_time(minutes=1)
    thermostat.device.runtime.turn_dial(21, clock.now)
    expected_end = clock.now + timedelta(hours=2)

    clock.advance_time(minutes=30)
    thermostat.device.send_report()

    assert thermostat.get_state()["manualUntil"] == expected_end.isoformat()


def test_dial_turned_offline_during_geo_away_survives_reconnecting(thermostat, home, clock):
    home.geo_away_since = clock.now
    change_home_configs(home.id, lambda _config: ConfigChanges(geo_away_since=clock.now))
    commit()
    assert get_agreed_setpoint(thermostat) == 16
    clock.advance_time(minutes=20)
    thermostat.device.runtime.turn_dial(21, clock.now)

    clock.advance_time(minutes=20)
    thermostat.device.send_report()

    assert get_agreed_setpoint(thermostat) == 21
    assert home.geo_away_since is None


def test_repeated_report_of_a_dial_turn_publishes_nothing(thermostat):
    thermostat.device.turn_dial(21)
    thermostat.device.exchange_messages()

    thermostat.device.send_report()

    assert thermostat.device.inbox == []


def test_command_supersedes_a_turn_stamped_by_a_clock_that_is_ahead(thermostat, clock):
    device = thermostat.device
    device.send_messages(device.runtime.turn_dial(21, clock.now + timedelta(seconds=10)))

    thermostat.apply_command("mode", mode="auto")

    assert get_agreed_setpoint(thermostat) == 18


def report_first_protocol_turn(device, setpoint_c, device_time):
    turn = DialTurn(setpoint_c, at=device_time, order=device_time)
    message = replace(device.build_report().message, protocol_version=1, sent_at=device_time)
    device.send_messages([replace(message, dial_turn=turn)])


@pytest.mark.parametrize("device_time", [START_TIME + timedelta(days=30), MAX_INSTANT])
def test_first_protocol_turn_stamped_in_the_future_ends_two_hours_after_its_report(
    thermostat, clock, device_time
):
    report_first_protocol_turn(thermostat.device, 21, device_time)
    assert get_agreed_setpoint(thermostat) == 21

    clock.advance_time(hours=2)

    assert get_agreed_setpoint(thermostat) == 18


def test_turn_made_a_year_ahead_is_stored_with_the_time_of_the_server(thermostat, clock):
    device = thermostat.device
    device.send_messages(device.runtime.turn_dial(21, clock.now + timedelta(days=365)))

    device.exchange_messages()

    state = thermostat.get_state()
    assert (state["manualUntil"], state["fault"]) == (
        (clock.now + timedelta(hours=2)).isoformat(),
        None,
    )


def test_offline_turn_lasts_two_hours_after_a_turn_a_year_ahead_and_a_new_pairing(
    thermostat, home, clock
):
    device = thermostat.device
    report_first_protocol_turn(device, 21, clock.now + timedelta(days=365))
    thermostat.client.delete(thermostat.url)
    body = {"code": device.pairing_code, "name": "Den", "homeId": str(home.id)}
    assert thermostat.client.post("/thermostats/claim", json=body).status_code == 201
    device.exchange_messages()

    device.runtime.turn_dial(23, clock.now)
    assert device.get_setpoint() == 23

    clock.advance_time(hours=2)
    assert device.get_setpoint() == 18


def test_dial_turn_is_stored_once_the_pending_command_is_acknowledged(thermostat):
    thermostat.send_command("offset", offsetC=1)
    ack, _report = thermostat.device.receive_configs()
    thermostat.device.turn_dial(21)
    assert thermostat.get_state()["setpointC"] == 18

    thermostat.device.send_messages([ack])

    assert thermostat.get_state()["setpointC"] == 21


def test_dial_turn_counts_again_when_the_command_that_superseded_it_fails(thermostat, clock):
    thermostat.device.runtime.turn_dial(21, clock.now)
    clock.advance_time(seconds=1)
    thermostat.send_command("setpoint", setpointC=25)
    _lost_ack, report = thermostat.device.receive_configs()
    thermostat.device.send_messages([report])

    clock.advance_time(seconds=15)
    run_service(expire_pending_commands)

    assert get_agreed_setpoint(thermostat) == 21
