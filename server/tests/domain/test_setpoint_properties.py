"""Properties of any config that commands can produce, in any zone and around clock changes."""

from contextlib import suppress
from dataclasses import replace
from datetime import UTC, datetime, time, timedelta
from operator import le
from zoneinfo import available_timezones

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tepore.domain import requests
from tepore.domain.band_extension import EXTENSION_CHOICES_MINUTES
from tepore.domain.effective_setpoint import find_next_change, get_effective_setpoint
from tepore.domain.errors import RuleViolationError
from tepore.domain.holiday import HolidayAction
from tepore.domain.program import SCENARIO_COUNTS, WEEKDAYS, Band, DayProgram, Program
from tepore.domain.protocol import convert_for_device, remove_unsupported_values
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, SetpointRange
from tepore.domain.thermostat_config import ManualReason, StoredMode
from tepore.domain.thermostat_status import find_next_status_change, get_thermostat_status
from tepore.schemas.thermostat_config import ThermostatConfigSchema, dump_config
from tests.support.configs import apply_request, build_config

# Santiago and Havana change at midnight, Nuuk skips the day's last hour, Lord Howe moves by
# 30 minutes, and Kathmandu is at +05:45 all year.
CLOCK_CHANGES = [
    ("Europe/Rome", "2027-03-28T01:00Z"),
    ("Europe/Rome", "2027-10-31T01:00Z"),
    ("America/Santiago", "2027-04-04T03:00Z"),
    ("America/Santiago", "2027-09-05T04:00Z"),
    ("America/Havana", "2027-11-07T05:00Z"),
    ("America/Nuuk", "2027-03-28T01:00Z"),
    ("Australia/Lord_Howe", "2027-10-02T15:30Z"),
    ("Asia/Kathmandu", "2027-12-31T18:15Z"),
]
TIME_ZONES = sorted(name for name in available_timezones() if "/" in name)
# Every generated instant and band start lies on this grid, so a scan of it misses no change.
GRID_STEP = timedelta(minutes=15)

seeded = settings(
    derandomize=True,
    database=None,
    max_examples=150,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow],
)
setpoints = st.integers(10, 70).map(lambda half_degrees: half_degrees / 2)
setpoint_ranges = st.sampled_from([FULL_SETPOINT_RANGE, SetpointRange(16, 30, 1)])


@st.composite
def generate_program(draw):
    random = draw(st.randoms(use_true_random=True))
    band_count = draw(st.sampled_from(SCENARIO_COUNTS))
    levels = draw(st.lists(setpoints, min_size=1, max_size=6))
    days = []
    for weekday in WEEKDAYS:
        start_minutes = [0, *sorted(random.sample(range(15, 1440, 15), band_count - 1))]
        bands = [Band(time(*divmod(start, 60)), random.choice(levels)) for start in start_minutes]
        days.append(DayProgram(weekday, tuple(bands)))
    return Program(band_count, tuple(days))


def generate_instant(origin, min_steps, max_steps):
    return st.integers(min_steps, max_steps).map(lambda steps: origin + steps * GRID_STEP)


def generate_setback(now):
    instants = generate_instant(now, -8, 96)
    return st.builds(requests.SetbackRequest, st.none() | instants, instants, st.none() | setpoints)


def generate_boost(now):
    instants = generate_instant(now, -8, 96)
    return st.builds(requests.BoostRequest, st.none() | instants, instants, st.none() | setpoints)


def generate_override(now):
    instants = generate_instant(now, -8, 96)
    dates = st.dates(now.date(), now.date() + timedelta(days=2))
    return st.one_of(
        generate_setback(now),
        generate_boost(now),
        st.builds(requests.HolidayPauseRequest, instants, instants),
        st.builds(requests.DayProgramRequest, dates, st.sampled_from(WEEKDAYS)),
    )


def generate_request(now):
    instants = generate_instant(now, -8, 96)
    return st.one_of(
        generate_override(now),
        st.builds(requests.ExtendRequest, st.sampled_from(EXTENSION_CHOICES_MINUTES)),
        st.builds(requests.SetpointRequest, setpoints),
        st.builds(requests.ModeRequest, st.sampled_from(StoredMode)),
        st.builds(
            requests.ModeRequest,
            mode=st.just(StoredMode.TEMP_MANUAL),
            manual_from=instants,
            manual_reason=st.sampled_from(ManualReason),
        ),
        st.builds(requests.HolidayRequest, instants, instants, st.sampled_from(HolidayAction)),
        st.builds(requests.SettingRequest, st.fixed_dictionaries({"powered": st.booleans()})),
    )


@st.composite
def generate_time_near_clock_change(draw):
    time_zone, clock_change = draw(st.sampled_from(CLOCK_CHANGES))
    return time_zone, draw(generate_instant(datetime.fromisoformat(clock_change), -100, 8))


def generate_time_in_any_zone():
    step_count = timedelta(days=365) // GRID_STEP
    instants = generate_instant(datetime(2027, 1, 1, tzinfo=UTC), 0, step_count)
    return st.tuples(st.sampled_from(TIME_ZONES), instants)


@st.composite
def generate_scenario(draw):
    time_zone, now = draw(generate_time_near_clock_change() | generate_time_in_any_zone())
    config = build_config(
        time_zone=time_zone,
        program=draw(generate_program()),
        eco_setpoint_c=draw(st.just(0) | setpoints),
        geo_away_since=draw(st.sampled_from([None, now])),
    )
    for _ in range(draw(st.integers(0, 4))):
        with suppress(RuleViolationError):
            config = apply_request(config, draw(generate_request(now)), now)
        now = draw(generate_instant(now, 0, 12))
    return config, now


@seeded
@given(generate_scenario(), setpoint_ranges)
def test_setpoint_is_off_or_within_the_range(scenario, limits):
    setpoint_c = get_effective_setpoint(*scenario, limits).setpoint_c

    assert setpoint_c is None or limits.min_c <= setpoint_c <= limits.max_c
    assert setpoint_c is None or setpoint_c % limits.step_c == 0


@seeded
@given(generate_scenario(), setpoint_ranges)
def test_setpoint_does_not_change_before_the_announced_change(scenario, limits):
    config, now = scenario
    change = find_next_change(config, now, limits)
    duration = change.at - now if change else timedelta(days=16)

    outcomes = {
        get_effective_setpoint(config, now + step * GRID_STEP, limits)
        for step in range(duration // GRID_STEP)
    }

    assert len(outcomes) == 1


@seeded
@given(generate_scenario())
def test_announced_change_happens(scenario):
    config, now = scenario
    if change := find_next_change(config, now):
        outcome = get_effective_setpoint(config, change.at)

        assert (outcome.mode, outcome.setpoint_c) == (change.mode, change.setpoint_c)
        assert outcome != get_effective_setpoint(config, now)


@seeded
@given(generate_scenario())
def test_proposed_setbacks_lie_within_the_allowed_interval(scenario):
    config, now = scenario
    status = get_thermostat_status(config, now)

    for proposal in filter(None, [status.leaving_early, status.home_late]):
        assert (proposal.manual_from or now) < proposal.manual_until <= status.latest_manual_until


def apply_drawn_request(scenario, data, generate):
    config, now = scenario
    with suppress(RuleViolationError):
        return apply_request(config, data.draw(generate(now)), now)
    return config


def list_setpoints(config, now):
    """List the setpoints of the next 25 hours, with 0 for off."""
    instants = (now + step * GRID_STEP for step in range(100))
    return [get_effective_setpoint(config, instant).setpoint_c or 0 for instant in instants]


@seeded
@given(generate_scenario(), st.data())
def test_override_changes_nothing_but_the_overrides(scenario, data):
    changed_config = apply_drawn_request(scenario, data, generate_override)

    assert replace(changed_config, overrides=()) == replace(scenario[0], overrides=())


@seeded
@given(generate_scenario(), st.data())
def test_setback_never_adds_heat(scenario, data):
    changed_config = apply_drawn_request(scenario, data, generate_setback)

    assert all(map(le, list_setpoints(changed_config, scenario[1]), list_setpoints(*scenario)))


@seeded
@given(generate_scenario(), st.data())
def test_boost_never_removes_heat(scenario, data):
    changed_config = apply_drawn_request(scenario, data, generate_boost)

    assert all(map(le, list_setpoints(*scenario), list_setpoints(changed_config, scenario[1])))


@seeded
@given(generate_scenario())
def test_version_1_config_gives_the_same_setpoints_until_the_next_boundary(scenario):
    config, now = remove_unsupported_values(scenario[0], 1), scenario[1]
    step_count = (find_next_status_change(config, now) - now) // GRID_STEP

    converted = ThermostatConfigSchema().load(dump_config(convert_for_device(config, 1, now)))

    assert list_setpoints(converted, now)[:step_count] == list_setpoints(config, now)[:step_count]


@seeded
@given(generate_scenario())
def test_config_survives_serialization(scenario):
    config, _now = scenario

    assert ThermostatConfigSchema().load(dump_config(config)) == config
