"""A device that reports protocol version 1. The program is 18 °C until 17:00, then 20 °C."""

import pytest

from tepore.device import runtime
from tepore.gateways import mqtt_publisher
from tepore.schemas.thermostat_config import dump_config
from tepore.services.thermostats.timed_changes import emit_timed_changes
from tests.support.configs import parse_time
from tests.support.devices import run_service

EVENING = parse_time("21:00").isoformat()
HOME_LATE = {"startAt": parse_time("17:00").isoformat(), "endAt": EVENING, "reason": "homeLate"}


@pytest.fixture
def set_protocol_version(monkeypatch):
    return lambda version: monkeypatch.setattr(runtime, "PROTOCOL_VERSION", version)


@pytest.fixture
def old_thermostat(pair_thermostat, set_protocol_version):
    set_protocol_version(1)
    return pair_thermostat()


def list_setpoints(thermostat, clock, *clock_times):
    """Run the server up to each time, and list the setpoints on which it and the device agree."""
    setpoints = []
    for clock_time in clock_times:
        clock.move_to(parse_time(clock_time))
        run_service(emit_timed_changes)
        thermostat.device.exchange_messages()
        setpoints.append(thermostat.device.get_setpoint())
        assert thermostat.get_state()["setpointC"] == setpoints[-1]
    return setpoints


def test_state_says_that_the_device_needs_an_update(old_thermostat):
    assert old_thermostat.get_state()["needsUpdate"] is True


@pytest.mark.parametrize(
    ("kind", "payload"),
    [
        ("boost", {}),
        ("holidayPause", {"endAt": EVENING}),
        ("dayProgram", {"date": "2027-01-12", "weekday": 6}),
    ],
)
def test_override_that_it_cannot_run_is_refused(old_thermostat, kind, payload):
    response = old_thermostat.send_command(kind, **payload)

    assert (response.status_code, response.json["code"]) == (409, "device_update_required")


def test_setback_is_published_in_the_manual_interval(old_thermostat, monkeypatch):
    messages = []
    monkeypatch.setattr(mqtt_publisher, "publish_config", lambda _, item: messages.append(item))

    old_thermostat.send_command("setback", **HOME_LATE)

    config = dump_config(messages[0].config)
    assert (config["mode"], config["manualUntil"]) == ("tempManual", EVENING)
    assert (config["manualReason"], config["overrides"]) == ("homeLate", [])


def test_home_late_runs_with_no_server(old_thermostat, clock):
    old_thermostat.apply_command("setback", **HOME_LATE)

    clock.move_to(parse_time("17:00"))

    assert old_thermostat.device.get_setpoint() == 16


def test_home_late_still_starts_after_a_step(old_thermostat, clock):
    old_thermostat.apply_command("setback", **HOME_LATE)
    old_thermostat.apply_command("setpoint", setpointC=22)

    setpoints = list_setpoints(old_thermostat, clock, "13:00", "16:00", "17:00", "21:00")

    assert setpoints == [22, 18, 16, 20]


@pytest.mark.parametrize(("permanent_c", "expected"), [(10, [10, 10]), (21, [16, 21])])
def test_permanent_manual_returns_after_a_setback(old_thermostat, clock, permanent_c, expected):
    old_thermostat.apply_command("mode", mode="permManual", setpointC=permanent_c)
    old_thermostat.apply_command("setback")

    assert list_setpoints(old_thermostat, clock, "16:59", "17:00") == expected


def test_config_is_unconfirmed_until_the_device_has_the_next_interval(old_thermostat, clock):
    old_thermostat.apply_command("mode", mode="permManual", setpointC=21)
    old_thermostat.apply_command("setback")
    clock.move_to(parse_time("17:00"))
    old_thermostat.device.send_report()

    run_service(emit_timed_changes)

    state = old_thermostat.get_state()
    assert (state["online"], state["configConfirmed"]) == (True, False)


def test_dial_turn_in_a_holiday_holds_for_two_hours(old_thermostat, clock):
    start_at = clock.now.isoformat()
    old_thermostat.apply_command("holiday", startAt=start_at, endAt=EVENING, action="antifreeze")

    old_thermostat.device.turn_dial(21)

    assert list_setpoints(old_thermostat, clock, "13:59", "14:00") == [21, 7]


def test_updated_device_is_sent_its_whole_config(old_thermostat, set_protocol_version, clock):
    old_thermostat.apply_command("mode", mode="permManual", setpointC=21)
    old_thermostat.apply_command("setback")
    set_protocol_version(2)

    old_thermostat.device.send_report()
    old_thermostat.device.exchange_messages()

    clock.move_to(parse_time("17:00"))
    assert old_thermostat.device.get_setpoint() == 21


def test_downgraded_device_loses_what_it_cannot_run(thermostat, set_protocol_version):
    thermostat.apply_command("dayProgram", date="2027-01-12", weekday=6)
    set_protocol_version(1)

    thermostat.device.send_report()

    assert thermostat.get_state()["actions"] == []
