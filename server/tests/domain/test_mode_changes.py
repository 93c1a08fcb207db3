from datetime import datetime, timedelta

import pytest

from tepore.domain.errors import InvalidFieldError
from tepore.domain.override_changes import decide_arrival_changes
from tepore.domain.requests import ExtendRequest, ModeRequest, SetpointRequest
from tepore.domain.thermostat_config import apply_changes
from tests.support.configs import apply_request, build_config, get_outcome, parse_time

NOON = parse_time("12:00")
SUNDAY_NIGHT = parse_time("23:30", day=-1)


def start_temporary_manual(now, **fields):
    return apply_request(build_config(), ModeRequest("tempManual", **fields), now)


def plan_home_late():
    return start_temporary_manual(
        parse_time("07:00"),
        manual_from=parse_time("17:00"),
        manual_until=parse_time("21:00"),
        manual_reason="homeLate",
    )


def apply_arrival(config, now):
    return apply_changes(config, decide_arrival_changes(config, now))


@pytest.mark.parametrize("geo_away_since", [None, parse_time("10:00")])
def test_step_starts_temporary_manual_for_two_hours(geo_away_since):
    config = apply_request(build_config(geo_away_since=geo_away_since), SetpointRequest(22), NOON)

    assert get_outcome(config, parse_time("13:59")) == ("tempManual", 22)
    assert get_outcome(config, parse_time("14:00")) == ("auto", 18)


@pytest.mark.parametrize("mode", ["tempManual", "permManual"])
def test_step_in_a_manual_mode_keeps_the_mode_and_its_end(mode):
    before = apply_request(build_config(), ModeRequest(mode, 21), parse_time("11:00"))

    after = apply_request(before, SetpointRequest(22), NOON)

    assert get_outcome(after, NOON) == (mode, 22)
    assert after.manual_until == before.manual_until


def test_manual_mode_without_a_setpoint_keeps_the_current_one():
    assert get_outcome(start_temporary_manual(NOON), NOON) == ("tempManual", 18)


def test_default_temporary_manual_runs_over_the_end_of_the_week():
    assert start_temporary_manual(SUNDAY_NIGHT).manual_until == parse_time("01:30")


def test_default_duration_is_elapsed_time_across_a_clock_change():
    now = datetime.fromisoformat("2027-03-28T00:30Z")

    assert start_temporary_manual(now).manual_until - now == timedelta(hours=2)


def test_end_a_day_after_the_next_midnight_is_accepted():
    end = parse_time("00:00", day=1)

    assert start_temporary_manual(SUNDAY_NIGHT, manual_until=end).manual_until == end


@pytest.mark.parametrize(
    "fields",
    [
        {"manual_until": parse_time("00:15", day=1)},
        {"manual_until": SUNDAY_NIGHT},
        {"manual_from": NOON, "manual_until": NOON},
    ],
)
def test_end_outside_the_allowed_interval_is_rejected(fields):
    with pytest.raises(InvalidFieldError, match="manualUntil"):
        start_temporary_manual(SUNDAY_NIGHT, **fields)


@pytest.mark.parametrize(
    ("mode_request", "field"),
    [
        (ModeRequest("auto", setpoint_c=20), "setpointC"),
        (ModeRequest("permManual", manual_until=parse_time("14:00")), "manualUntil"),
        (ModeRequest("permManual", manual_reason="homeLate"), "manualReason"),
    ],
)
def test_field_that_the_mode_does_not_use_is_rejected(mode_request, field):
    with pytest.raises(InvalidFieldError, match=field):
        apply_request(build_config(), mode_request, NOON)


@pytest.mark.parametrize("manual_request", [ModeRequest("auto"), ExtendRequest(30)])
def test_manual_change_ends_geo_away(manual_request):
    config = apply_request(build_config(geo_away_since=parse_time("10:00")), manual_request, NOON)

    assert get_outcome(config, NOON) == ("auto", 18)


def test_leaving_early_does_not_end_geo_away():
    setback = ModeRequest("tempManual", 16, parse_time("08:30"), manual_reason="leavingEarly")
    config = build_config(geo_away_since=parse_time("07:25"))

    config = apply_request(config, setback, parse_time("07:40"))

    assert get_outcome(config, parse_time("09:00")) == ("geoAway", 16)


@pytest.mark.parametrize(
    ("clock_time", "expected"),
    [("16:59", ("auto", 18)), ("17:00", ("tempManual", 16)), ("21:00", ("auto", 20))],
)
def test_home_late_holds_eco_only_between_its_times(clock_time, expected):
    assert get_outcome(plan_home_late(), parse_time(clock_time)) == expected


def test_arrival_ends_a_setback_in_force():
    config = apply_arrival(plan_home_late(), parse_time("19:00"))

    assert get_outcome(config, parse_time("19:00")) == ("auto", 20)


def test_arrival_keeps_a_setback_that_has_not_started():
    assert decide_arrival_changes(plan_home_late(), NOON) == {}


def test_arrival_keeps_an_ordinary_temporary_manual():
    assert decide_arrival_changes(start_temporary_manual(NOON), NOON) == {}


def test_step_ends_a_running_setback():
    config = apply_request(plan_home_late(), SetpointRequest(19.5), parse_time("18:00"))

    assert get_outcome(config, parse_time("20:00")) == ("auto", 20)


def test_step_before_a_planned_setback_takes_effect_at_once():
    config = apply_request(plan_home_late(), SetpointRequest(22), NOON)

    assert get_outcome(config, NOON) == ("tempManual", 22)
