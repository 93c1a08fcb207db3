from datetime import timedelta
from uuid import uuid4

import pytest

from tepore.api.deadline import DEADLINE_HEADER


@pytest.fixture(params=["room", "home"])
def send_power_off(request, thermostat, owner, home):
    base_url = thermostat.url if request.param == "room" else f"/homes/{home.id}"

    def send_with_deadline(deadline):
        body = {"id": str(uuid4()), "kind": "power", "payload": {"powered": False}}
        return owner.post(f"{base_url}/commands", json=body, headers={DEADLINE_HEADER: deadline})

    return send_with_deadline


def test_command_before_its_deadline_is_accepted(send_power_off, clock):
    assert send_power_off((clock.now + timedelta(milliseconds=1)).isoformat()).status_code == 202


def test_command_at_its_deadline_is_refused_and_not_published(send_power_off, thermostat, clock):
    response = send_power_off(clock.now.isoformat())

    assert (response.status_code, response.json["code"]) == (409, "deadline_exceeded")
    assert thermostat.device.inbox == []


@pytest.mark.parametrize("deadline", ["soon", "2027-01-11T11:00:00"])
def test_unreadable_deadline_is_named(send_power_off, deadline):
    assert list(send_power_off(deadline).json["details"]) == [DEADLINE_HEADER]
