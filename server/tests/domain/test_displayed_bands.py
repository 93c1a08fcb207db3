import pytest

from tepore.domain.displayed_bands import list_displayed_bands
from tepore.domain.requests import (
    BoostRequest,
    ExtendRequest,
    HolidayRequest,
    ModeRequest,
    SetbackRequest,
    SetpointRequest,
    SettingRequest,
)
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE
from tests.support.configs import apply_request, build_config, parse_time

NOON = parse_time("12:00")
MIDNIGHT = parse_time("00:00", day=1)


def list_bands(command, now=NOON):
    config = apply_request(build_config(), command, now)
    return list_displayed_bands(config, now, FULL_SETPOINT_RANGE)


@pytest.mark.parametrize(
    ("command", "expected_phases"),
    [
        (ModeRequest("auto"), ["current", "upcoming"]),
        (ModeRequest("permManual"), ["inactive", "inactive"]),
        (SettingRequest({"powered": False}), ["inactive", "inactive"]),
        (SetpointRequest(22), ["upcoming", "upcoming"]),
        (BoostRequest(), ["upcoming", "upcoming"]),
        (SetbackRequest(end_at=MIDNIGHT, setpoint_c=16), ["inactive", "inactive"]),
        (SetbackRequest(end_at=MIDNIGHT, setpoint_c=19), ["current", "inactive"]),
        (SetbackRequest(end_at=MIDNIGHT, setpoint_c=21), ["current", "upcoming"]),
        (HolidayRequest(parse_time("15:00"), MIDNIGHT, "off"), ["current", "inactive"]),
    ],
)
def test_band_is_shown_only_while_it_sets_the_setpoint(command, expected_phases):
    """The last two bands are 18 °C now, and 20 °C from 17:00."""
    assert [band.phase for band in list_bands(command)] == ["inactive"] * 2 + expected_phases


@pytest.mark.parametrize(
    "command", [ExtendRequest(60), SetbackRequest(parse_time("17:00"), parse_time("18:00"))]
)
def test_band_starts_when_the_thermostat_will_follow_it(command):
    assert list_bands(command)[3].starts_at == parse_time("18:00")


def test_no_band_is_current_while_one_of_yesterday_is_extended():
    config = apply_request(build_config(), ExtendRequest(120), parse_time("23:00"))

    bands = list_displayed_bands(config, parse_time("00:30", day=1), FULL_SETPOINT_RANGE)

    assert [band.phase for band in bands] == ["upcoming"] * 4
