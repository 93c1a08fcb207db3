import pytest

from tepore.domain.proposals import SetbackProposal
from tepore.domain.requests import ExtendRequest, SetpointRequest
from tepore.domain.setpoint_range import SetpointRange
from tepore.domain.temperature import correct_temperature
from tepore.domain.thermostat_status import find_next_status_change, get_thermostat_status
from tests.support.configs import (
    apply_request,
    build_config,
    build_holiday,
    build_program,
    parse_time,
)

NOON = parse_time("12:00")


@pytest.mark.parametrize(
    ("raw_c", "offset_c", "expected_c"), [(20.0, -1.5, 18.5), (20.1, 0.2, 20.3), (19.25, 0, 19.3)]
)
def test_corrected_temperature_is_rounded_to_a_tenth(raw_c, offset_c, expected_c):
    assert correct_temperature(raw_c, offset_c) == expected_c


def test_expired_temporary_manual_reads_as_auto():
    config = apply_request(build_config(), SetpointRequest(22), parse_time("10:00"))

    assert get_thermostat_status(config, NOON) == get_thermostat_status(build_config(), NOON)


def test_expired_extension_reads_as_none():
    config = apply_request(build_config(), ExtendRequest(60), parse_time("07:00"))

    assert get_thermostat_status(config, NOON).extend_until is None


def test_every_setpoint_is_one_that_the_device_can_hold():
    program = build_program({"00:00": 5, "06:00": 20.5, "13:00": 35, "22:00": 18})
    config = build_config(program=program, eco_setpoint_c=5, holiday=build_holiday("15:00"))

    status = get_thermostat_status(config, NOON, SetpointRange(8, 30, 1))

    assert [band.setpoint_c for band in status.today_bands] == [8, 21, 30, 18]
    assert (status.setpoint_c, status.next_change.setpoint_c) == (21, 30)
    assert (status.leaving_early.setpoint_c, status.holiday.antifreeze_c) == (8, 8)


@pytest.mark.parametrize(
    ("fields", "expected_time"),
    [({}, "17:00"), ({"powered": False}, "17:00"), ({"holiday": build_holiday("13:00")}, "13:00")],
)
def test_status_changes_at_the_next_boundary(fields, expected_time):
    changes_at = find_next_status_change(build_config(**fields), NOON)

    assert changes_at == parse_time(expected_time)


def test_status_changes_at_midnight_during_an_extension():
    config = apply_request(build_config(), ExtendRequest(60), parse_time("23:00"))

    changes_at = find_next_status_change(config, parse_time("23:00"))

    assert changes_at == parse_time("00:00", day=1)


def test_leaving_early_proposes_eco_until_the_band_ends():
    status = get_thermostat_status(build_config(), parse_time("07:40"))

    assert status.leaving_early == SetbackProposal(16, 20, None, parse_time("08:30"))


def test_home_late_proposes_eco_from_the_warm_evening_band():
    program = build_program({"00:00": 16, "06:30": 22, "17:30": 21, "22:30": 16})

    status = get_thermostat_status(build_config(program=program), parse_time("07:00"))

    assert status.home_late == SetbackProposal(16, 21, parse_time("17:30"), parse_time("19:30"))


def test_home_late_starts_now_once_the_warm_band_has_begun():
    status = get_thermostat_status(build_config(), parse_time("18:05"))

    assert status.home_late == SetbackProposal(16, 20, None, parse_time("20:15"))


def test_setback_never_proposes_more_than_the_program():
    status = get_thermostat_status(build_config(eco_setpoint_c=25), NOON)

    assert (status.leaving_early.setpoint_c, status.home_late.setpoint_c) == (18, 20)


@pytest.mark.parametrize("fields", [{"powered": False}, {"holiday": build_holiday()}])
def test_no_setback_is_proposed_while_it_would_be_refused(fields):
    status = get_thermostat_status(build_config(**fields), NOON)

    assert (status.leaving_early, status.home_late) == (None, None)
