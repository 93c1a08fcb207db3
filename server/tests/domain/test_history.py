from datetime import timedelta
from itertools import pairwise

import pytest

from tepore.domain.history import (
    Totals,
    is_stale,
    list_bucket_increments,
    merge_increments,
    sum_totals,
)
from tests.support.history import START, build_reading


def list_increments(*readings):
    return [
        increment
        for previous, reading in pairwise([None, *readings])
        for increment in list_bucket_increments(previous, reading)
    ]


def sum_readings(*readings):
    return sum_totals(increment.totals for increment in list_increments(*readings))


def test_heating_state_holds_until_the_next_reading():
    totals = sum_readings(
        build_reading(0, heating_active=True), build_reading(1.5), build_reading(2)
    )

    assert (totals.heating_seconds, totals.idle_seconds) == (90, 30)


def test_interval_is_split_at_the_bucket_boundary():
    first, second, _ = list_bucket_increments(
        build_reading(4.75, heating_active=True), build_reading(5.75)
    )

    assert (first.starts_at, first.totals.heating_seconds) == (START, 15)
    assert (second.starts_at, second.totals.heating_seconds) == (START + timedelta(minutes=5), 45)


def test_fractions_of_a_second_do_not_accumulate_an_error():
    readings = [build_reading(index * 1.5 / 60, heating_active=True) for index in range(401)]

    assert sum_readings(*readings).heating_seconds == 600


def test_repeated_reading_adds_no_time():
    first, second = build_reading(0, heating_active=True), build_reading(1, heating_active=True)

    assert sum_readings(first, first, second, second) == sum_readings(first, second)


@pytest.mark.parametrize(("minute", "expected"), [(0.99, True), (1, False), (1.01, False)])
def test_only_a_reading_older_than_the_previous_one_is_stale(minute, expected):
    assert is_stale(build_reading(1), build_reading(minute)) is expected


@pytest.mark.parametrize(("seconds", "expected_seconds"), [(300, 300), (301, 0)])
def test_offline_period_counts_no_time(seconds, expected_seconds):
    totals = sum_readings(build_reading(0, heating_active=True), build_reading(seconds / 60))

    assert totals.heating_seconds == expected_seconds


def test_gap_between_adjacent_buckets_is_marked():
    [increment] = list_bucket_increments(build_reading(1), build_reading(7))

    assert increment.follows_gap


def test_null_heating_state_counts_as_neither_heating_nor_idle():
    totals = sum_readings(build_reading(0, heating_active=None), build_reading(1))

    assert (totals.heating_seconds, totals.reported_seconds, totals.measured_seconds) == (0, 0, 60)


def test_average_is_weighted_by_time():
    totals = sum_readings(
        build_reading(0, measured_c=18.0), build_reading(3, measured_c=22.0), build_reading(4)
    )

    assert totals.average_c == 19.0


def test_null_temperature_is_left_out_of_the_average():
    totals = sum_readings(build_reading(0, measured_c=None), build_reading(3), build_reading(4))

    assert (totals.average_c, totals.min_c) == (18.0, 18.0)


def test_first_reading_has_an_average_at_once():
    assert sum_readings(build_reading(0, measured_c=0.0)).average_c == 0.0


def test_bucket_keeps_its_latest_setpoint():
    increments = list_increments(build_reading(0), build_reading(2, setpoint_c=None))

    assert merge_increments(increments).setpoint_c is None


def test_average_is_not_rounded_ahead_of_the_display():
    assert Totals(measured_seconds=1000, degree_seconds=19_845.1).average_c == 19.8451
