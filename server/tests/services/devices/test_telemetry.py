from dataclasses import replace
from datetime import timedelta
from functools import partial

import pytest

from tepore.schemas.device_messages import DeviceFault
from tepore.services.devices.telemetry import record_telemetry
from tests.support.clients import run_concurrently
from tests.support.devices import run_service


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
