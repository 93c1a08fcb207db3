from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from tepore.domain.commands import decide_changes
from tepore.domain.errors import InvalidFieldError, RuleViolationError
from tepore.domain.holiday import Holiday
from tepore.domain.mode_changes import decide_turn_changes
from tepore.domain.override_changes import (
    MAX_OVERRIDE_COUNT,
    decide_arrival_changes,
    decide_time_zone_changes,
)
from tepore.domain.program import DEFAULT_PROGRAM
from tepore.domain.requests import (
    BoostRequest,
    CancelHolidayRequest,
    DayProgramRequest,
    EndActionRequest,
    ExtendRequest,
    FrostOnlyRequest,
    HolidayPauseRequest,
    ModeRequest,
    SetbackRequest,
    SetpointRequest,
)
from tepore.domain.thermostat_config import apply_changes
from tepore.domain.thermostat_status import get_thermostat_status
from tests.support.configs import (
    MONDAY,
    apply_request,
    build_config,
    build_program,
    get_outcome,
    parse_time,
)

NOON = parse_time("12:00")
LONG_HOLIDAY = Holiday(parse_time("00:00"), parse_time("18:00", day=50), "antifreeze")
OUT = SetbackRequest(end_at=parse_time("23:00"))
HOME_LATE = SetbackRequest(parse_time("17:00"), parse_time("21:00"), reason="homeLate")


def apply_requests(*requests, **fields):
    """Apply each request at noon."""
    config = build_config(**fields)
    for request in requests:
        config = apply_request(config, request, NOON)
    return config


def list_setpoints(config, *clock_times, day=0):
    return [get_outcome(config, parse_time(clock_time, day))[1] for clock_time in clock_times]


def turn_dial(config, setpoint_c, is_valve=False):
    return apply_changes(config, decide_turn_changes(config, setpoint_c, NOON, is_valve))


def test_setback_does_not_end_geo_away():
    config = build_config(geo_away_since=parse_time("07:25"))

    config = apply_request(config, SetbackRequest(), parse_time("07:40"))

    assert get_outcome(config, parse_time("09:00")) == ("geoAway", 16)


def test_setback_adds_no_heat_to_a_cooler_permanent_setpoint():
    config = apply_requests(ModeRequest("permManual", 10), SetbackRequest(setpoint_c=16))

    assert list_setpoints(config, "12:00", "16:59", "17:00") == [10, 10, 10]


def test_permanent_manual_returns_after_a_setback():
    config = apply_requests(ModeRequest("permManual", 21), OUT)

    assert get_outcome(config, parse_time("22:59")) == ("tempManual", 16)
    assert get_outcome(config, parse_time("23:00")) == ("permManual", 21)


def test_home_late_after_leaving_early_holds_eco_without_a_break():
    config = apply_request(build_config(), SetbackRequest(), parse_time("11:25"))
    proposal = get_thermostat_status(config, NOON).home_late

    config = apply_request(config, SetbackRequest(proposal.manual_from, parse_time("19:00")), NOON)

    assert proposal.manual_from is None
    assert list_setpoints(config, "12:00", "17:00", "18:59", "19:00") == [16, 16, 16, 20]


@pytest.mark.parametrize(
    ("manual_request", "expected_c"), [(ExtendRequest(60), 18), (SetpointRequest(22), 22)]
)
def test_planned_setback_starts_after_a_manual_change(manual_request, expected_c):
    config = apply_request(apply_requests(HOME_LATE), manual_request, parse_time("15:30"))

    assert list_setpoints(config, "16:59", "17:00") == [expected_c, 16]


@pytest.mark.parametrize("override", [OUT, BoostRequest()])
@pytest.mark.parametrize("manual_request", [SetpointRequest(19), ModeRequest("permManual", 19)])
def test_manual_change_ends_a_running_override(override, manual_request):
    assert list_setpoints(apply_requests(override, manual_request), "12:00") == [19]


@pytest.mark.parametrize(("request_type", "expected_c"), [(SetbackRequest, 12), (BoostRequest, 24)])
def test_strongest_of_overlapping_overrides_counts(request_type, expected_c):
    requests = [request_type(setpoint_c=setpoint_c) for setpoint_c in (15, 12, 24, 21)]

    assert list_setpoints(apply_requests(*requests), "12:00") == [expected_c]


def test_setback_that_starts_now_ends_a_boost():
    assert list_setpoints(apply_requests(BoostRequest(), OUT), "12:00") == [16]


def test_lengthening_a_running_setback_keeps_a_boost():
    config = apply_requests(OUT, BoostRequest(), replace(OUT, end_at=parse_time("23:30")))

    assert list_setpoints(config, "12:00", "12:30", "23:15") == [22, 16, 16]


def test_boost_defaults_to_two_degrees_above_the_warmest_band_for_30_minutes():
    assert list_setpoints(apply_requests(BoostRequest()), "12:29", "12:30") == [22, 18]


def test_boost_in_a_holiday_defaults_to_the_warmest_band_for_two_hours():
    config = apply_requests(BoostRequest(), holiday=LONG_HOLIDAY)

    assert list_setpoints(config, "13:59", "14:00") == [20, 7]


def test_step_in_a_holiday_changes_the_running_boost():
    config = apply_requests(BoostRequest(), SetpointRequest(18), holiday=LONG_HOLIDAY)

    assert list_setpoints(config, "13:59", "14:00") == [18, 7]


def test_dial_turn_in_a_holiday_keeps_the_end_of_a_longer_boost():
    config = apply_requests(BoostRequest(end_at=parse_time("23:00")), holiday=LONG_HOLIDAY)

    assert list_setpoints(turn_dial(config, 19), "22:59", "23:00") == [19, 7]


@pytest.mark.parametrize("setpoint_c", [10, 25])
def test_valve_turn_in_permanent_manual_holds_for_two_hours(setpoint_c):
    config = turn_dial(apply_requests(ModeRequest("permManual", 21)), setpoint_c, is_valve=True)

    assert list_setpoints(config, "13:59", "14:00") == [setpoint_c, 21]


def test_dial_turn_in_permanent_manual_is_permanent():
    config = turn_dial(apply_requests(ModeRequest("permManual", 21)), 25)

    assert get_outcome(config, parse_time("14:00")) == ("permManual", 25)


def test_edit_after_midnight_keeps_the_stored_setpoint():
    setback = replace(HOME_LATE, end_at=parse_time("01:00", day=1), setpoint_c=13)
    edit = SetbackRequest(end_at=parse_time("03:00", day=1), action_id=setback.action_id)

    config = apply_request(apply_requests(setback), edit, parse_time("00:30", day=1))

    assert list_setpoints(config, "02:59", "03:00", day=1) == [13, 17]


def test_edit_without_a_start_keeps_a_planned_one():
    edit = SetbackRequest(end_at=parse_time("22:00"), action_id=HOME_LATE.action_id)

    assert list_setpoints(apply_requests(HOME_LATE, edit), "16:59", "21:30") == [18, 16]


def test_pause_suspends_the_holiday_and_geo_away():
    pause = HolidayPauseRequest(parse_time("12:00", day=6), parse_time("16:00", day=4))

    config = apply_requests(pause, holiday=LONG_HOLIDAY, geo_away_since=parse_time("08:00"))

    assert list_setpoints(config, "15:59", "16:00", "17:00", day=4) == [7, 18, 20]
    assert list_setpoints(config, "11:59", "12:00", day=6) == [18, 7]


def test_cancelling_a_holiday_removes_its_pause():
    pause = HolidayPauseRequest(parse_time("20:00"))

    assert apply_requests(pause, CancelHolidayRequest(), holiday=LONG_HOLIDAY).overrides == ()


def test_day_runs_as_another_on_that_date_only():
    sunday = build_program({"00:00": 15, "09:00": 23, "15:00": 21, "22:00": 15}).days[6]
    program = replace(DEFAULT_PROGRAM, days=(*DEFAULT_PROGRAM.days[:6], sunday))

    config = apply_requests(DayProgramRequest(MONDAY + timedelta(days=7), 6), program=program)

    assert [list_setpoints(config, "10:00", day=day) for day in (0, 7, 14)] == [[18], [23], [18]]


def test_second_day_program_for_a_date_replaces_the_first():
    config = apply_requests(DayProgramRequest(MONDAY, 6), DayProgramRequest(MONDAY, 5))

    assert [override.weekday for override in config.overrides] == [5]


def test_day_program_follows_a_change_of_time_zone():
    config = apply_requests(DayProgramRequest(MONDAY, 6))

    config = apply_changes(config, decide_time_zone_changes(config, "Europe/London"))

    assert config.overrides[0].end_at == parse_time("01:00", day=1)


def test_ending_frost_only_puts_the_room_in_auto():
    frost_only = FrostOnlyRequest()

    config = apply_requests(frost_only, EndActionRequest([frost_only.action_id]))

    assert get_outcome(config, NOON) == ("auto", 18)


def test_ending_frost_only_keeps_a_mode_chosen_since():
    frost_only = FrostOnlyRequest()
    end = EndActionRequest([frost_only.action_id])

    config = apply_requests(frost_only, ModeRequest("permManual", 21), end)

    assert get_outcome(config, NOON) == ("permManual", 21)


def test_ending_a_setback_keeps_the_mode():
    config = apply_requests(ModeRequest("permManual", 21), OUT, EndActionRequest([OUT.action_id]))

    assert get_outcome(config, NOON) == ("permManual", 21)


def test_pending_command_does_not_restore_a_setback_that_an_arrival_ended():
    config = apply_requests(OUT)
    pending_changes = decide_changes(config, HOME_LATE, NOON)
    config = apply_changes(config, decide_arrival_changes(config, NOON))

    assert list_setpoints(apply_changes(config, pending_changes), "12:00", "17:00") == [18, 16]


@pytest.mark.parametrize(
    ("override", "expected_field"),
    [
        (SetbackRequest(parse_time("18:00"), parse_time("17:00")), "endAt"),
        (SetbackRequest(end_at=NOON), "endAt"),
        (BoostRequest(end_at=NOON.replace(microsecond=500_000)), "endAt"),
        (BoostRequest(end_at=parse_time("12:15", day=31)), "endAt"),
        (HolidayPauseRequest(NOON + timedelta(days=368), NOON + timedelta(days=367)), "startAt"),
        (DayProgramRequest(MONDAY - timedelta(days=1), 6), "date"),
        (DayProgramRequest(MONDAY + timedelta(days=367), 6), "date"),
    ],
)
def test_invalid_interval_names_its_field(override, expected_field):
    with pytest.raises(InvalidFieldError) as refusal:
        apply_requests(override)

    assert refusal.value.field == expected_field


def test_override_of_31_days_is_accepted():
    config = apply_requests(SetbackRequest(end_at=parse_time("12:00", day=31)))

    assert list_setpoints(config, "11:59", "12:00", day=31) == [16, 18]


@pytest.fixture
def full_config():
    return apply_requests(*(replace(OUT, action_id=uuid4()) for _ in range(MAX_OVERRIDE_COUNT)))


def test_ninth_override_is_refused(full_config):
    with pytest.raises(RuleViolationError) as refusal:
        apply_request(full_config, HOME_LATE, NOON)

    assert (refusal.value.code, refusal.value.field) == ("override_limit_reached", "actionId")


def test_ended_overrides_do_not_count(full_config):
    config = apply_request(full_config, BoostRequest(), parse_time("23:00"))

    assert len(config.overrides) == 1
