"""Reads from a valve whose properties are gettable."""

import json

import pytest

from dev.zigbee.devices import SETPOINT_PROPERTY


@pytest.fixture
def valve(valve):
    valve.features = [feature | {"access": feature["access"] | 4} for feature in valve.features]
    return valve


def test_state_is_read_when_the_valve_becomes_reachable(new_bridge):
    new_bridge.advance_time(seconds=1)

    assert new_bridge.get_telemetry().measured_raw_c == 19


def test_confirmed_write_is_read_back(bridge, valve):
    requests = []
    bridge.zigbee.handle_request = lambda *request: requests.append(request)
    bridge.send_setpoint(21)
    response = {"status": "ok", "transaction": json.loads(requests.pop()[1])["transaction"]}

    bridge.zigbee.publish_json(f"{valve.friendly_name}/response/set", response)
    bridge.deliver_requests()

    assert requests == [(f"{valve.ieee_address}/get", json.dumps({SETPOINT_PROPERTY: ""}).encode())]


def test_quiet_valve_that_answers_a_read_stays_reachable(bridge):
    bridge.advance_time(hours=12)

    assert bridge.get_telemetry().fault is None


def test_valve_that_answers_no_read_is_unreachable(bridge, valve):
    valve.is_silent = True

    bridge.advance_time(hours=4)

    assert bridge.get_telemetry().fault == "unreachable"
