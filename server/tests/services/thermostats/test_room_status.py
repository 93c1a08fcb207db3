from contextlib import suppress
from datetime import timedelta
from uuid import uuid4

from hypothesis import given
from hypothesis import strategies as st

from tepore.domain.errors import RuleViolationError
from tepore.domain.protocol import PROTOCOL_VERSION
from tepore.domain.requests import BoostRequest
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE
from tepore.services.thermostats.room_decisions import Room
from tepore.services.thermostats.room_status import compute_room_status, get_room_status
from tests.domain.test_setpoint_properties import generate_scenario, seeded
from tests.support.configs import apply_request


@seeded
@given(generate_scenario(), st.permutations([0, 1, 6, 7, 14, 15, 16]), st.booleans())
def test_cached_status_equals_a_computed_one_in_any_order_of_reads(scenario, minutes, has_boost):
    config, start = scenario
    room = Room(uuid4(), True, PROTOCOL_VERSION, FULL_SETPOINT_RANGE)
    if has_boost:
        # Every other instant of a scenario is on a quarter hour.
        with suppress(RuleViolationError):
            config = apply_request(config, BoostRequest(minutes=7), start)

    for now in (start + timedelta(minutes=minute) for minute in minutes):
        expected_status = compute_room_status(room, config, now)
        assert vars(get_room_status(room, config, now)) == vars(expected_status)
