"""Reads from a valve whose properties are gettable."""

import pytest

from tepore.device.zigbee.capabilities import ValveCapabilities
from tepore.device.zigbee.valve import Valve
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE

CAPABILITIES = ValveCapabilities(
    setpoint_property="setpoint",
    valve_range=FULL_SETPOINT_RANGE,
    temperature_property="temperature",
    running_state_property=None,
    gettable_properties=("setpoint", "temperature"),
    manual_modes={},
    off_modes={},
)


@pytest.fixture
def sent_requests():
    return []


@pytest.fixture
def gettable_valve(sent_requests):
    return Valve(CAPABILITIES, lambda *request: sent_requests.append(request))


def test_state_is_read_when_the_valve_becomes_reachable(gettable_valve, sent_requests):
    gettable_valve.resume_contact()

    assert sent_requests == [("get", {"setpoint": "", "temperature": ""})]


def test_confirmed_write_is_read_back(gettable_valve, sent_requests):
    gettable_valve.hold_setpoint(21, offset_c=0, now=0)
    _topic, write = sent_requests.pop()

    gettable_valve.confirm_write(write["transaction"])

    assert sent_requests == [("get", {"setpoint": ""})]
