from datetime import timedelta

import pytest

from tepore.domain.preheat import list_preheat_targets
from tepore.domain.requests import BoostRequest, SetbackRequest, SetpointRequest
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE
from tests.support.configs import apply_request, build_config, build_holiday, parse_time

CONFIG = build_config(preheat_enabled=True)


def list_targets(config, clock_time):
    targets = list_preheat_targets(config, parse_time(clock_time), timedelta(), FULL_SETPOINT_RANGE)
    return [(target.setpoint_c, target.due_at) for target in targets]


def test_warmer_band_is_a_target_from_three_hours_before():
    assert list_targets(CONFIG, "13:59") == []
    assert list_targets(CONFIG, "14:00") == [(20, parse_time("17:00"))]


def test_cooler_band_is_no_target():
    assert list_targets(CONFIG, "07:00") == []


@pytest.mark.parametrize("action", ["antifreeze", "off"])
def test_end_of_a_holiday_is_a_target_from_twelve_hours_before(action):
    config = build_config(preheat_enabled=True, holiday=build_holiday(end="18:00", action=action))

    assert list_targets(config, "05:59") == []
    assert list_targets(config, "06:00") == [(20, parse_time("18:00"))]


def test_end_of_a_holiday_is_a_target_while_everyone_is_still_away():
    config = build_config(
        preheat_enabled=True, holiday=build_holiday(), geo_away_since=parse_time("01:00")
    )

    assert list_targets(config, "12:00") == [(20, parse_time("18:00"))]


def test_end_of_a_holiday_is_a_target_in_a_room_that_returns_to_permanent_manual():
    config = build_config(
        preheat_enabled=True, holiday=build_holiday(), mode="permManual", manual_setpoint_c=21
    )

    assert list_targets(config, "12:00") == [(21, parse_time("18:00"))]


def test_end_of_a_setback_is_a_target_and_a_band_within_it_is_not():
    request = SetbackRequest(end_at=parse_time("18:30"), setpoint_c=15)

    config = apply_request(CONFIG, request, parse_time("16:00"))

    assert list_targets(config, "16:00") == [(20, parse_time("18:30"))]


def test_planned_boost_is_no_target():
    request = BoostRequest(start_at=parse_time("13:00"), minutes=30, setpoint_c=24)

    assert list_targets(apply_request(CONFIG, request, parse_time("12:00")), "12:00") == []


@pytest.mark.parametrize(
    "config",
    [
        build_config(),
        build_config(preheat_enabled=True, powered=False),
        build_config(preheat_enabled=True, geo_away_since=parse_time("10:00")),
        apply_request(CONFIG, SetpointRequest(15), parse_time("15:30")),
    ],
    ids=["disabled", "off", "geo-away", "manual"],
)
def test_preheat_does_not_run(config):
    assert list_targets(config, "16:00") == []
