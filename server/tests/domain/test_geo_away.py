from datetime import UTC, datetime, time
from types import SimpleNamespace

import pytest

from tepore.domain.geo_away import (
    GeoAwayTransition,
    Presence,
    decide_transition,
    get_geo_away_start,
)


def parse_time(clock_time):
    return datetime.combine(datetime(2027, 1, 11, tzinfo=UTC), time.fromisoformat(clock_time), UTC)


def build_member(presence, since="10:00", participating=True):
    return SimpleNamespace(
        geo_participating=participating, presence=presence, presence_at=parse_time(since)
    )


def build_home(*memberships, enabled=True, away_since=None, resumed_at=None):
    return SimpleNamespace(
        memberships=memberships,
        geo_enabled=enabled,
        geo_away_since=away_since and parse_time(away_since),
        geo_away_resumed_at=resumed_at and parse_time(resumed_at),
    )


AWAY_MEMBER = build_member(Presence.AWAY)

parametrize_unmet_conditions = pytest.mark.parametrize(
    ("memberships", "enabled"),
    [
        pytest.param([AWAY_MEMBER, build_member(Presence.HOME)], True, id="one-is-home"),
        pytest.param([AWAY_MEMBER, build_member(Presence.UNKNOWN)], True, id="one-is-unknown"),
        pytest.param([build_member(Presence.AWAY, participating=False)], True, id="no-participant"),
        pytest.param([AWAY_MEMBER], False, id="geolocation-disabled"),
    ],
)


def test_countdown_runs_from_the_last_departure():
    home = build_home(AWAY_MEMBER, build_member(Presence.AWAY, since="10:30"))

    assert get_geo_away_start(home) == parse_time("10:40")


def test_non_participant_at_home_is_not_counted():
    home = build_home(AWAY_MEMBER, build_member(Presence.HOME, participating=False))

    assert get_geo_away_start(home) == parse_time("10:10")


@parametrize_unmet_conditions
def test_no_countdown_runs_while_a_condition_is_unmet(memberships, enabled):
    assert get_geo_away_start(build_home(*memberships, enabled=enabled)) is None


def test_no_countdown_runs_during_geo_away():
    assert get_geo_away_start(build_home(AWAY_MEMBER, away_since="10:10")) is None


def test_no_countdown_runs_after_the_program_was_resumed():
    assert get_geo_away_start(build_home(AWAY_MEMBER, resumed_at="10:20")) is None


@pytest.mark.parametrize(
    ("now", "expected"), [("10:09:59", None), ("10:10:00", GeoAwayTransition.START)]
)
def test_geo_away_starts_after_ten_minutes(now, expected):
    assert decide_transition(build_home(AWAY_MEMBER), None, parse_time(now)) == expected


@parametrize_unmet_conditions
def test_geo_away_ends_when_a_condition_is_unmet(memberships, enabled):
    home = build_home(*memberships, enabled=enabled, away_since="10:10")

    assert decide_transition(home, None, parse_time("11:00")) == GeoAwayTransition.END


@pytest.mark.parametrize(
    ("changed_at", "expected"), [("10:09:59", None), ("10:10:01", GeoAwayTransition.END)]
)
def test_only_a_manual_change_after_the_start_resumes_the_program(changed_at, expected):
    home = build_home(AWAY_MEMBER, away_since="10:10")

    assert decide_transition(home, parse_time(changed_at), parse_time("11:00")) == expected
