from datetime import datetime

import pytest

from tests.support.clients import get_error
from tests.support.history import get_history, record_period, request_history

HOUR = 3600


@pytest.fixture
def move_clock(clock, thermostat, sign_in):
    """Return a function that moves the clock further than a session lasts, and signs in again."""

    def move_and_sign_in(instant):
        clock.move_to(datetime.fromisoformat(instant))
        thermostat.client = sign_in(thermostat.client.email)

    return move_and_sign_in


def record_heating(thermostat, start, end, **values):
    """Record a heating period, and the report that the heating has stopped."""
    record_period(thermostat, start, end, heating_active=True, **values)
    record_period(thermostat, end, end, heating_active=False, **values)


def test_totals_of_a_known_day(thermostat, move_clock):
    # In Rome: 06:30 at 16 °C, 1:47 heating at 18, 8:43 at 19, 2:28 heating at 20, 4:32 at 21.
    record_period(thermostat, "2027-01-11T22:00Z", "2027-01-12T05:30Z", measured_c=16.0)
    record_heating(thermostat, "2027-01-12T05:30Z", "2027-01-12T07:17Z", measured_c=18.0)
    record_period(thermostat, "2027-01-12T07:17Z", "2027-01-12T16:00Z", measured_c=19.0)
    record_heating(thermostat, "2027-01-12T16:00Z", "2027-01-12T18:28Z", measured_c=20.0)
    record_period(thermostat, "2027-01-12T18:28Z", "2027-01-13T01:00Z", measured_c=21.0)
    move_clock("2027-01-13T01:00Z")

    totals = get_history(thermostat, "2027-01-12")["totals"]

    degree_minutes = 390 * 16 + 107 * 18 + 523 * 19 + 148 * 20 + 272 * 21
    assert totals == {
        "heatingSeconds": (107 + 148) * 60,
        "averageC": round(degree_minutes / 1440, 6),
        "minC": 16.0,
        "maxC": 21.0,
    }


@pytest.mark.parametrize(
    ("day", "start", "clock_change", "end", "hours_before", "hours_after"),
    [
        ("2027-03-28", "2027-03-27T20:00Z", "2027-03-28T01:00Z", "2027-03-29T02:00Z", 2, 21),
        ("2027-10-31", "2027-10-30T20:00Z", "2027-10-31T01:00Z", "2027-11-01T02:00Z", 3, 22),
    ],
)
def test_totals_of_a_dst_day(
    thermostat, move_clock, day, start, clock_change, end, hours_before, hours_after
):
    record_heating(thermostat, start, clock_change, measured_c=10.0)
    record_heating(thermostat, clock_change, end, measured_c=20.0)
    move_clock(end)

    history = get_history(thermostat, day)

    hours = hours_before + hours_after
    assert history["totals"]["heatingSeconds"] == hours * HOUR
    assert history["totals"]["averageC"] == round((hours_before * 10 + hours_after * 20) / hours, 6)
    assert history["segments"][0]["heatingSeconds"] == [300] * hours * 12


def test_history_is_current_to_the_last_report(thermostat, clock):
    thermostat.device.send_report(heating_active=True)
    clock.advance_time(seconds=42)

    thermostat.device.send_report()

    assert get_history(thermostat)["totals"]["heatingSeconds"] == 42


def test_setpoint_follows_a_command(thermostat, clock):
    clock.advance_time(minutes=5)

    thermostat.apply_command("setpoint", setpointC=22)

    assert get_history(thermostat)["segments"][0]["setpointC"] == [18.0, 22.0]


def test_offline_period_separates_two_segments(thermostat, clock):
    clock.advance_time(minutes=6)

    thermostat.device.send_report()

    starts = [segment["startsAt"] for segment in get_history(thermostat)["segments"]]
    assert starts == ["2027-01-11T11:00:00+00:00", "2027-01-11T11:05:00+00:00"]


def test_changing_the_offset_does_not_rewrite_the_past(thermostat, clock):
    clock.advance_time(minutes=5)
    thermostat.apply_command("offset", offsetC=-1.5)
    clock.advance_time(minutes=1)

    thermostat.device.send_report()

    assert get_history(thermostat)["segments"][0]["measuredC"] == [20.0, 18.5]


def test_heating_time_is_null_for_a_device_without_a_heating_state(thermostat, clock):
    thermostat.device.send_report(heating_active=None)
    clock.advance_time(minutes=1)

    thermostat.device.send_report()

    assert get_history(thermostat)["totals"]["heatingSeconds"] is None


def test_range_without_readings_has_null_totals(thermostat):
    assert set(get_history(thermostat, "2027-01-10")["totals"].values()) == {None}


@pytest.mark.parametrize(
    ("resolution", "expected"),
    [
        ("day", {"2027-01-30": 1, "2027-01-31": 24, "2027-02-01": 3}),
        ("month", {"2027-01-01": 25, "2027-02-01": 3}),
    ],
)
def test_summaries_split_at_local_midnight(thermostat, move_clock, resolution, expected):
    record_heating(thermostat, "2027-01-30T23:00+01:00", "2027-02-01T03:00+01:00")
    move_clock("2027-02-02T00:00Z")

    summaries = get_history(thermostat, "2027-01-12", "2027-12-31", resolution)["summaries"]

    hours = {item["startDate"]: item["totals"]["heatingSeconds"] / HOUR for item in summaries}
    assert hours == expected


def test_week_is_compared_with_the_same_part_of_the_week_before(thermostat, move_clock):
    record_heating(thermostat, "2027-01-18T00:00+01:00", "2027-01-20T00:00+01:00")
    record_heating(thermostat, "2027-01-25T00:00+01:00", "2027-01-25T04:00+01:00")
    record_period(thermostat, "2027-01-25T04:00+01:00", "2027-01-26T10:00+01:00")
    move_clock("2027-01-26T10:00+01:00")

    history = get_history(thermostat, "2027-01-25", "2027-01-31", "day")

    assert history["heatingChangeSeconds"] == (4 - 34) * HOUR


def test_day_is_not_compared_with_a_half_measured_day(thermostat, move_clock):
    record_heating(thermostat, "2027-01-11T11:00Z", "2027-01-13T00:00Z")
    move_clock("2027-01-13T00:00Z")

    assert get_history(thermostat, "2027-01-12")["heatingChangeSeconds"] is None


@pytest.mark.parametrize(
    ("now", "expected"), [("2029-01-12T12:00Z", -24 * HOUR), ("2029-01-13T12:00Z", None)]
)
def test_period_before_must_start_within_the_retention(thermostat, move_clock, now, expected):
    record_heating(thermostat, "2027-01-12T00:00+01:00", "2027-01-13T00:00+01:00")
    record_period(thermostat, "2027-01-13T00:00+01:00", "2027-01-14T00:00+01:00")
    move_clock(now)

    assert get_history(thermostat, "2027-01-13")["heatingChangeSeconds"] == expected


def test_day_older_than_the_detail_retention_has_only_totals(thermostat, move_clock):
    record_heating(thermostat, "2027-01-11T11:00Z", "2027-01-11T12:00Z")
    move_clock("2027-04-12T00:00+02:00")

    history = get_history(thermostat, "2027-01-11")

    assert (history["segments"], history["totals"]["heatingSeconds"]) == ([], HOUR)


@pytest.mark.parametrize(
    ("now", "expected"), [("2027-06-01T12:00Z", "2027-01-11"), ("2029-06-01T12:00Z", "2027-06-01")]
)
def test_first_date_is_the_pairing_or_the_retention_limit(thermostat, move_clock, now, expected):
    move_clock(now)

    assert get_history(thermostat)["firstDate"] == expected


@pytest.mark.parametrize(
    ("start_date", "end_date", "resolution", "field", "message"),
    [
        ("2027-01-11", "2027-01-10", "day", "endDate", "Must not be before startDate."),
        ("2027-01-01", "2027-01-08", "fiveMinutes", "endDate", "8 days; the maximum is 7."),
        ("2026-01-01", "2027-01-02", "day", "endDate", "367 days; the maximum is 366."),
        ("2025-01-01", "2027-01-02", "month", "endDate", "732 days; the maximum is 731."),
        ("0001-01-01", "2027-01-02", "day", "startDate", "between 2000-01-01 and 2999-12-31."),
        ("2027-01-01", "9999-12-31", "day", "endDate", "between 2000-01-01 and 2999-12-31."),
        ("11/01/2027", "2027-01-11", "day", "startDate", "Not a valid date."),
        ("2027-01-11", "2027-01-11", "hour", "resolution", "fiveMinutes, day, month."),
    ],
)
def test_invalid_range_is_rejected(thermostat, start_date, end_date, resolution, field, message):
    response = request_history(thermostat, start_date, end_date, resolution)

    assert get_error(response) == (422, "validation_failed")
    assert response.json["details"][field][0].endswith(message)
