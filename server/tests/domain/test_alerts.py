from itertools import pairwise

import pytest

from tepore.domain.alerts import AlertState, advance_alert_state, list_alerts
from tests.support.history import START, build_reading


def list_states(readings, state):
    states = []
    for previous, reading in pairwise([None, *readings]):
        state = advance_alert_state(state, previous, reading)
        states.append(state)
    return states


def list_episodes(readings, **initial_state):
    """Return the kind and the start minute of each episode that readings open."""
    states = list_states(readings, AlertState(**initial_state))
    alerts = dict.fromkeys(alert for state in states for alert in list_alerts(state))
    return [(alert.kind, (alert.since - START).total_seconds() / 60) for alert in alerts]


def list_open_kinds(readings, **initial_state):
    final_state = list_states(readings, AlertState(**initial_state))[-1]
    return [alert.kind for alert in list_alerts(final_state)]


def build_readings(temperatures, first_minute=0, **overrides):
    return [
        build_reading(minute, measured_c=measured_c, **overrides)
        for minute, measured_c in enumerate(temperatures, first_minute)
    ]


def build_heating_run(temperatures, first_minute=0):
    return build_readings(temperatures, first_minute, heating_active=True)


@pytest.mark.parametrize(("measured_c", "expected"), [(5.0, []), (4.9, ["frostRisk"]), (None, [])])
def test_frost_risk_opens_below_five_degrees(measured_c, expected):
    assert list_open_kinds(build_readings([measured_c])) == expected


def test_frost_risk_opens_while_the_thermostat_is_off():
    assert list_open_kinds(build_readings([4.0], setpoint_c=None)) == ["frostRisk"]


def test_reading_that_hovers_at_five_degrees_is_one_episode():
    readings = build_readings([5.1, 4.9, 5.0, 4.9, None, 5.9, 4.8])

    assert list_episodes(readings) == [("frostRisk", 1)]


def test_frost_risk_opens_again_after_the_room_has_recovered():
    assert list_episodes(build_readings([4.9, 6.0, 4.9])) == [("frostRisk", 0), ("frostRisk", 2)]


def test_not_warming_opens_once_after_two_hours():
    assert list_episodes(build_heating_run([17.0] * 400)) == [("notWarming", 120)]


@pytest.mark.parametrize(("measured_c", "expected"), [(19.0, []), (18.9, ["notWarming"])])
def test_not_warming_needs_a_shortfall_over_one_degree(measured_c, expected):
    assert list_open_kinds(build_heating_run([measured_c] * 121)) == expected


@pytest.mark.parametrize(("later_c", "expected"), [(17.3, []), (17.2, ["notWarming"])])
def test_not_warming_needs_a_room_that_has_not_warmed(later_c, expected):
    assert list_open_kinds(build_heating_run([17.0] * 60 + [later_c] * 61)) == expected


def test_not_warming_opens_two_hours_after_the_room_stopped_warming():
    assert list_episodes(build_heating_run([15.0] * 30 + [16.0] * 200)) == [("notWarming", 150)]


@pytest.mark.parametrize(("measured_c", "expected"), [(17.0, [("notWarming", 120)]), (19.5, [])])
def test_device_with_no_heating_state_counts_as_heating_while_well_short(measured_c, expected):
    assert list_episodes(build_readings([measured_c] * 200, heating_active=None)) == expected


def test_interrupted_heating_restarts_the_two_hours():
    readings = build_heating_run([17.0] * 200)
    readings[60] = build_reading(60, measured_c=17.0, heating_active=False)

    assert list_episodes(readings) == [("notWarming", 181)]


def test_offline_period_restarts_the_two_hours():
    readings = build_heating_run([17.0] * 60) + build_heating_run([17.0] * 130, first_minute=100)

    assert list_episodes(readings) == [("notWarming", 220)]


def test_time_spent_holding_a_lower_setpoint_does_not_count():
    holding = build_readings([16.8] * 180, heating_active=True, setpoint_c=17.0)
    readings = holding + build_heating_run([16.8] * 130, first_minute=180)

    assert list_episodes(readings) == [("notWarming", 300)]


def test_raising_the_setpoint_of_a_cold_room_does_not_restart_the_two_hours():
    raised = build_readings([17.0] * 70, first_minute=60, heating_active=True, setpoint_c=24.0)

    assert list_episodes(build_heating_run([17.0] * 60) + raised) == [("notWarming", 120)]


def test_shortfall_that_hovers_at_one_degree_is_one_episode():
    readings = build_heating_run(([18.9] * 150 + [19.1] * 10) * 3)

    assert list_episodes(readings) == [("notWarming", 120)]


@pytest.mark.parametrize(("final_c", "expected"), [(15.9, ["notWarming"]), (16.0, [])])
def test_not_warming_closes_one_degree_above_the_lowest_reading(final_c, expected):
    assert list_open_kinds(build_heating_run([17.0] * 121 + [15.0, final_c])) == expected


@pytest.mark.parametrize("setpoint_c", [17.5, None])
def test_not_warming_closes_when_the_room_is_no_longer_short(setpoint_c):
    readings = build_heating_run([17.0] * 121)
    readings.append(build_reading(121, measured_c=17.0, setpoint_c=setpoint_c))

    assert list_open_kinds(readings) == []


def test_back_online_opens_once_after_an_offline_episode():
    assert list_episodes(build_readings([18.0] * 30), offline_since=START) == [("backOnline", 0)]


def test_gap_without_an_offline_episode_opens_no_alert():
    assert list_episodes([build_reading(0), build_reading(30)]) == []


@pytest.mark.parametrize(("reading_count", "expected"), [(15, ["backOnline"]), (16, [])])
def test_back_online_closes_after_fifteen_minutes(reading_count, expected):
    assert list_open_kinds(build_readings([18.0] * reading_count), offline_since=START) == expected
