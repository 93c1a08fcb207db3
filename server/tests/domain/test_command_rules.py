import pytest

from tepore.domain.commands import decide_changes
from tepore.domain.dial_turns import DialTurn, decide_dial_turn_changes
from tepore.domain.errors import InvalidFieldError, RuleViolationError
from tepore.domain.program import DEFAULT_PROGRAM
from tepore.domain.requests import (
    CancelHolidayRequest,
    ExtendRequest,
    HolidayRequest,
    ModeRequest,
    SetpointRequest,
    SettingRequest,
)
from tepore.domain.thermostat_config import apply_changes
from tests.support.configs import (
    apply_request,
    build_config,
    build_holiday,
    get_outcome,
    parse_time,
)

NOON = parse_time("12:00")
HEATING_REQUESTS = [SetpointRequest(20), ModeRequest("auto"), ExtendRequest(30)]
NEXT_WEEK_HOLIDAY = HolidayRequest(parse_time("08:00", day=7), parse_time("08:00", day=9), "off")


def get_refusal_code(config, refused_request):
    with pytest.raises(RuleViolationError) as refusal:
        decide_changes(config, refused_request, NOON)
    return refusal.value.code


def apply_dial_turn(config, setpoint_c, turned_at):
    return apply_changes(
        config, decide_dial_turn_changes(config, DialTurn(setpoint_c, turned_at, turned_at))
    )


@pytest.mark.parametrize(
    "refused_request",
    [
        *HEATING_REQUESTS,
        NEXT_WEEK_HOLIDAY,
        CancelHolidayRequest(),
        SettingRequest({"offset_c": 1}),
        SettingRequest({"eco_setpoint_c": 15}),
        SettingRequest({"program": DEFAULT_PROGRAM}),
    ],
)
def test_every_command_but_power_is_refused_while_off(refused_request):
    assert get_refusal_code(build_config(powered=False), refused_request) == "powered_off"


def test_power_on_resumes_the_stored_mode():
    config = build_config(powered=False, mode="permManual", manual_setpoint_c=21)

    assert get_outcome(apply_request(config, SettingRequest({"powered": True}), NOON), NOON) == (
        "permManual",
        21,
    )


@pytest.mark.parametrize("refused_request", HEATING_REQUESTS)
def test_heating_commands_are_refused_during_a_holiday(refused_request):
    config = build_config(holiday=build_holiday())

    assert get_refusal_code(config, refused_request) == "holiday_active"


def test_holiday_with_a_past_start_takes_effect_now():
    holiday = HolidayRequest(parse_time("08:00"), parse_time("18:00"), "antifreeze", 8)

    assert get_outcome(apply_request(build_config(), holiday, NOON), NOON) == ("holiday", 8)


@pytest.mark.parametrize(
    ("start", "end"), [("15:00", "15:00"), ("15:00", "14:00"), ("08:00", "12:00")]
)
def test_holiday_must_end_after_its_start_and_after_now(start, end):
    holiday = HolidayRequest(parse_time(start), parse_time(end), "off")

    with pytest.raises(InvalidFieldError, match="endAt"):
        decide_changes(build_config(), holiday, NOON)


def test_saving_a_holiday_replaces_the_active_one():
    config = apply_request(build_config(holiday=build_holiday()), NEXT_WEEK_HOLIDAY, NOON)

    assert get_outcome(config, NOON) == ("auto", 18)


def test_replacing_an_ended_holiday_does_not_resume_geo_away():
    config = build_config(holiday=build_holiday(end="11:00"), geo_away_since=parse_time("10:00"))

    assert get_outcome(apply_request(config, NEXT_WEEK_HOLIDAY, NOON), NOON) == ("auto", 18)


def test_cancelling_a_holiday_restores_the_previous_mode():
    config = build_config(mode="permManual", manual_setpoint_c=21, holiday=build_holiday())

    config = apply_request(config, CancelHolidayRequest(), NOON)

    assert get_outcome(config, NOON) == ("permManual", 21)


def test_cancelling_a_holiday_ends_geo_away():
    config = build_config(holiday=build_holiday(), geo_away_since=parse_time("10:00"))

    assert get_outcome(apply_request(config, CancelHolidayRequest(), NOON), NOON) == ("auto", 18)


@pytest.mark.parametrize("holiday", [None, build_holiday(end="11:00")])
def test_cancelling_without_a_current_holiday_changes_nothing(holiday):
    assert decide_changes(build_config(holiday=holiday), CancelHolidayRequest(), NOON) == {}


def test_offset_is_absolute():
    assert (
        apply_request(
            build_config(offset_c=-1.5), SettingRequest({"offset_c": -1.5}), NOON
        ).offset_c
        == -1.5
    )


def test_dial_turn_acts_like_a_step_in_the_app():
    stepped_config = apply_request(build_config(), SetpointRequest(21), NOON)

    assert apply_dial_turn(build_config(), 21, NOON) == stepped_config


@pytest.mark.parametrize("turned_at", [parse_time("11:59"), NOON])
def test_dial_turn_not_later_than_the_mode_change_is_ignored(turned_at):
    config = build_config(mode_changed_at=NOON)

    assert apply_dial_turn(config, 21, turned_at) == config


def test_command_supersedes_a_dial_turn_from_a_fast_clock():
    turned_at = parse_time("12:00:30")
    config = apply_request(
        apply_dial_turn(build_config(), 21, turned_at), ModeRequest("auto"), NOON
    )

    assert apply_dial_turn(config, 21, turned_at) == config


@pytest.mark.parametrize(
    ("clock_time", "expected"),
    [("13:59", ("holiday", 21)), ("14:00", ("holiday", 7)), ("18:00", ("auto", 20))],
)
def test_dial_turn_in_a_holiday_is_a_boost_of_two_hours(clock_time, expected):
    config = apply_dial_turn(build_config(holiday=build_holiday()), 21, NOON)

    assert get_outcome(config, parse_time(clock_time)) == expected


def test_dial_turn_keeps_the_dates_of_a_holiday():
    config = apply_dial_turn(build_config(holiday=build_holiday()), 21, parse_time("16:00"))

    assert config.holiday == build_holiday()
