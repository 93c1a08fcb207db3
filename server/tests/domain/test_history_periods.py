from datetime import date, datetime
from zoneinfo import ZoneInfo

import pytest

from tepore.domain.history import Totals
from tepore.domain.history_periods import (
    DateRange,
    calculate_heating_change,
    find_compared_intervals,
    get_interval,
)
from tests.support.history import ROME


def parse_range(dates):
    return DateRange(*map(date.fromisoformat, dates.split("/")))


def find_intervals(dates, local_now, time_zone=ROME):
    now = datetime.fromisoformat(local_now).replace(tzinfo=ZoneInfo(time_zone))
    return find_compared_intervals(parse_range(dates), time_zone, now)


def format_interval(interval, time_zone=ROME):
    zone = ZoneInfo(time_zone)
    instants = (interval.starts_at, interval.ends_at)
    return "/".join(f"{instant.astimezone(zone):%Y-%m-%d %H:%M}" for instant in instants)


@pytest.mark.parametrize(
    ("zone_name", "day", "expected_hours"),
    [
        ("Europe/Rome", "2027-01-08", 24),
        ("Europe/Rome", "2027-03-28", 23),
        ("Europe/Rome", "2027-10-31", 25),
        ("America/Havana", "2027-03-14", 23),
        ("Australia/Lord_Howe", "2027-04-04", 24.5),
    ],
)
def test_day_length_follows_the_time_zone(zone_name, day, expected_hours):
    interval = get_interval(parse_range(f"{day}/{day}"), zone_name)

    assert interval.seconds == expected_hours * 3600


@pytest.mark.parametrize(
    ("dates", "now", "expected"),
    [
        ("2027-01-08/2027-01-08", "2027-01-08 10:07", "2027-01-07 00:00/2027-01-07 10:05"),
        ("2027-03-28/2027-03-28", "2027-03-28 10:00", "2027-03-27 00:00/2027-03-27 10:00"),
        ("2027-11-01/2027-11-01", "2027-11-01 10:00", "2027-10-31 00:00/2027-10-31 10:00"),
        ("2027-01-04/2027-01-10", "2027-01-06 18:00", "2026-12-28 00:00/2026-12-30 18:00"),
        ("2027-03-01/2027-03-31", "2027-03-10 08:00", "2027-02-01 00:00/2027-02-10 08:00"),
        ("2027-03-01/2027-03-31", "2027-03-30 08:00", "2027-02-01 00:00/2027-03-01 00:00"),
    ],
)
def test_period_in_progress_is_compared_up_to_the_same_wall_clock_time(dates, now, expected):
    assert format_interval(find_intervals(dates, now).previous) == expected


@pytest.mark.parametrize(
    ("dates", "expected"),
    [
        ("2027-01-08/2027-01-08", "2027-01-07 00:00/2027-01-08 00:00"),
        ("2027-02-01/2027-02-07", "2027-01-25 00:00/2027-02-01 00:00"),
        ("2027-02-01/2027-02-28", "2027-01-01 00:00/2027-02-01 00:00"),
        ("2026-01-01/2026-12-31", "2025-01-01 00:00/2026-01-01 00:00"),
    ],
)
def test_finished_period_is_compared_with_the_whole_period_before(dates, expected):
    assert format_interval(find_intervals(dates, "2027-03-15 12:00").previous) == expected


def test_day_before_a_skipped_midnight_is_compared_with_one_day():
    havana = "America/Havana"

    intervals = find_intervals("2027-03-13/2027-03-13", "2027-03-15 12:00", havana)

    assert format_interval(intervals.previous, havana) == "2027-03-12 00:00/2027-03-13 00:00"


def test_year_in_progress_compares_whole_days_on_both_sides():
    intervals = find_intervals("2027-01-01/2027-12-31", "2027-02-10 15:00")

    assert format_interval(intervals.current) == "2027-01-01 00:00/2027-02-10 00:00"
    assert format_interval(intervals.previous) == "2026-01-01 00:00/2026-02-10 00:00"


def test_future_period_has_no_comparison():
    assert find_intervals("2027-01-09/2027-01-09", "2027-01-08 10:00") is None


@pytest.mark.parametrize(("previous_idle_seconds", "expected"), [(31_400, -400), (31_399, None)])
def test_comparison_needs_nine_tenths_of_the_interval_measured(previous_idle_seconds, expected):
    intervals = find_intervals("2027-01-08/2027-01-08", "2027-01-08 10:00")
    current = Totals(heating_seconds=600, idle_seconds=35_400)
    previous = Totals(heating_seconds=1000, idle_seconds=previous_idle_seconds)

    assert calculate_heating_change(intervals, current, previous) == expected


@pytest.mark.parametrize(
    ("current", "previous", "expected"),
    [
        (Totals(600, 33_600), Totals(2400, 33_600), None),
        (Totals(600, 33_601), Totals(2400, 33_600), -1800),
        (Totals(2400, 33_600), Totals(600, 33_600), None),
        (Totals(2400, 33_600), Totals(600, 33_601), 1800),
    ],
)
def test_change_must_exceed_the_unmeasured_time_of_the_lower_side(current, previous, expected):
    ten_hours = find_intervals("2027-01-08/2027-01-08", "2027-01-08 10:00")

    assert calculate_heating_change(ten_hours, current, previous) == expected
