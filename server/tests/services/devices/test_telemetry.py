from dataclasses import replace
from datetime import timedelta
from functools import partial

import pytest

from tepore.schemas.device_messages import DeviceFault
from tepore.services.devices.telemetry import record_telemetry
from tests.support.clients import run_concurrently
from tests.support.devices import run_service
from tests.support.history import get_history


def test_report_reaches_members_live(thermostat, member):
    live = member.connect_live()

    thermostat.device.send_report(measured_raw_c=20.7, heating_active=True)

    state = live.list_events("thermostatChanged")[0]["thermostat"]
    assert (state["measuredC"], state["heatingActive"]) == (20.7, True)


def test_report_without_readings_clears_them(thermostat):
    thermostat.device.send_report(
        measured_raw_c=None, heating_active=None, fault=DeviceFault.UNREACHABLE
    )

    state = thermostat.get_state()
    assert (state["measuredC"], state["heatingActive"]) == (None, None)
    assert state["fault"] == "unreachable"


@pytest.mark.parametrize("batches", [[[0, 1]], [[1, 0]], [[0], [1]], [[1], [0]]])
def test_report_sent_last_wins_in_any_order_of_arrival(thermostat, clock, batches):
    reports = []
    for measured_raw_c in (21.0, 22.0):
        clock.advance_time(milliseconds=1)
        reports.append(thermostat.device.build_report(measured_raw_c=measured_raw_c))

    for batch in batches:
        clock.advance_time(seconds=1)
        received_reports = [replace(reports[index], received_at=clock.now) for index in batch]
        run_service(record_telemetry, received_reports)

    assert thermostat.get_state()["measuredC"] == 22


def test_reports_still_count_after_the_device_clock_is_stepped_back(thermostat, clock):
    clock.advance_time(minutes=1)
    message = thermostat.device.build_report(measured_raw_c=22.0).message

    thermostat.device.send_messages([replace(message, sent_at=clock.now - timedelta(days=1))])

    assert thermostat.get_state()["measuredC"] == 22


@pytest.mark.parametrize(
    ("skew_seconds", "expected_fault"),
    [(-301, "wrongClock"), (-300, None), (14, None), (15, "wrongClock")],
)
def test_device_clock_skew_is_a_fault(thermostat, clock, skew_seconds, expected_fault):
    clock.advance_time(minutes=1)
    sent_at = clock.now + timedelta(seconds=skew_seconds)
    message = replace(thermostat.device.build_report().message, sent_at=sent_at)

    thermostat.device.send_messages([message])

    assert thermostat.get_state()["fault"] == expected_fault


def test_unknown_serial_is_logged_and_dropped_alone(thermostat, caplog):
    report = thermostat.device.build_report(measured_raw_c=22.0)

    run_service(record_telemetry, [replace(report, serial="unknown"), report])

    assert thermostat.get_state()["measuredC"] == 22
    assert "unknown serial 'unknown'" in caplog.text


def test_concurrent_batches_in_opposite_orders_do_not_deadlock(pair_thermostat):
    thermostats = [pair_thermostat() for _ in range(8)]
    reports = [thermostat.device.build_report(measured_raw_c=22.0) for thermostat in thermostats]

    run_concurrently(partial(record_telemetry, reports), partial(record_telemetry, reports[::-1]))

    assert {thermostat.get_state()["measuredC"] for thermostat in thermostats} == {22}


def send_first_protocol_report(thermostat, measured_raw_c):
    thermostat.device.clock.advance_time(minutes=1)
    message = thermostat.device.build_report(measured_raw_c=measured_raw_c).message
    thermostat.device.send_messages([replace(message, protocol_version=1)])
    return thermostat.get_state()


def test_glitch_from_a_first_protocol_device_opens_no_alert_and_enters_no_history(thermostat):
    states = [send_first_protocol_report(thermostat, value) for value in (20, 20, 0, 20, 20)]

    assert [state["measuredC"] for state in states] == [20, 20, None, 20, 20]
    assert not any(state["alerts"] for state in states)
    assert get_history(thermostat)["totals"]["minC"] == 20


def test_confirmed_jump_from_a_first_protocol_device_counts(thermostat):
    states = [send_first_protocol_report(thermostat, value) for value in (20, 12, 12)]

    assert [state["measuredC"] for state in states] == [20, None, 12]


def test_report_with_an_absurd_version_is_ignored(thermostat):
    message = thermostat.device.build_report().message

    thermostat.device.send_messages([replace(message, config_version=2**53 - 1)])

    assert thermostat.device.inbox == []
    thermostat.send_command("setpoint", setpointC=22)
    assert thermostat.device.inbox[0].config_version <= message.config_version + 1


@pytest.mark.parametrize("is_paired", [True, False])
def test_device_that_boots_late_is_sent_the_time(thermostat, clock, is_paired):
    device, stopped_at = thermostat.device, clock.now
    if not is_paired:
        thermostat.client.delete(thermostat.url)
        device.exchange_messages()
    clock.advance_time(hours=6)
    device.restart_runtime()

    device.send_messages(device.runtime.handle_connect(stopped_at))
    [telemetry] = device.runtime.handle_config(device.inbox.pop(), stopped_at)

    assert telemetry.sent_at == clock.now


@pytest.mark.parametrize(("lead_seconds", "expected_count"), [(4, 0), (5, 1)])
def test_clock_that_drifts_ahead_is_sent_the_time(thermostat, clock, lead_seconds, expected_count):
    sent_at = clock.now + timedelta(seconds=lead_seconds)
    message = replace(thermostat.device.build_report().message, sent_at=sent_at, needs_time=False)

    thermostat.device.send_messages([message])

    assert len([item for item in thermostat.device.inbox if item.time_reply]) == expected_count
