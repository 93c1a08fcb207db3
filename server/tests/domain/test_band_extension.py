from datetime import datetime

import pytest

from tepore.domain.band_extension import get_current_band, get_extension_minutes_left
from tepore.domain.errors import RuleViolationError
from tepore.domain.requests import ExtendRequest, ModeRequest, SetpointRequest, SettingRequest
from tests.support.configs import (
    apply_request,
    build_config,
    build_program,
    get_outcome,
    parse_time,
)

NOON = parse_time("12:00")
OTHER_PROGRAM = build_program({"00:00": 16, "01:00": 15, "07:00": 21, "22:00": 19})


def extend_at_noon(*durations_minutes):
    config = build_config()
    for minutes in durations_minutes:
        config = apply_request(config, ExtendRequest(minutes), NOON)
    return config


def test_extensions_add_up_to_three_hours():
    assert get_current_band(extend_at_noon(60, 60, 60), NOON).ends_at == parse_time("20:00")


@pytest.mark.parametrize("durations_minutes", [(60, 60, 60, 30), (150, 60)])
def test_extension_past_three_hours_is_rejected(durations_minutes):
    with pytest.raises(RuleViolationError) as refusal:
        extend_at_noon(*durations_minutes)

    assert refusal.value.code == "extension_limit_exceeded"


def test_limit_counts_from_the_natural_end_after_it_has_passed():
    assert get_extension_minutes_left(extend_at_noon(120), parse_time("18:30")) == 60


def test_next_band_can_be_extended_once_the_extension_is_over():
    assert get_extension_minutes_left(extend_at_noon(180), parse_time("20:00")) == 180


@pytest.mark.parametrize(
    ("clock_time", "expected_c"), [("00:30", 19), ("01:59", 19), ("02:00", 15)]
)
def test_extension_holds_over_midnight_and_later_bands(clock_time, expected_c):
    config = build_config(program=OTHER_PROGRAM)
    config = apply_request(config, ExtendRequest(120), parse_time("23:00"))

    assert get_outcome(config, parse_time(clock_time, day=1)) == ("auto", expected_c)


def test_extension_holds_over_a_program_edit():
    config = apply_request(extend_at_noon(60), SettingRequest({"program": OTHER_PROGRAM}), NOON)

    assert get_outcome(config, parse_time("17:59")) == ("auto", 18)


def test_extension_uses_the_home_time_zone():
    noon_in_london = datetime.fromisoformat("2027-01-11T05:00-07:00")
    config = build_config(time_zone="Europe/London")

    config = apply_request(config, ExtendRequest(60), noon_in_london)

    assert config.extension.until == datetime.fromisoformat("2027-01-11T18:00Z")


@pytest.mark.parametrize("mode", ["auto", "tempManual", "permManual"])
def test_choosing_a_mode_clears_the_extension(mode):
    assert apply_request(extend_at_noon(60), ModeRequest(mode), NOON).extension is None


@pytest.mark.parametrize("mode", ["tempManual", "permManual"])
def test_extension_in_a_manual_mode_is_rejected(mode):
    config = apply_request(build_config(), ModeRequest(mode), NOON)

    with pytest.raises(RuleViolationError) as refusal:
        apply_request(config, ExtendRequest(30), NOON)

    assert refusal.value.code == "auto_mode_required"


def test_extension_works_after_temporary_manual_has_expired():
    config = apply_request(build_config(), SetpointRequest(22), parse_time("09:00"))

    assert apply_request(config, ExtendRequest(30), NOON).extension.until == parse_time("17:30")
