from uuid import uuid4

import pytest

from tepore.schemas.bridge_messages import ChildLock, RoomLayout
from tests.support.bridges import (
    CONTACT_ID,
    RELAY_ID,
    ROOM_DEVICES,
    SECOND_VALVE_ID,
    SENSOR_ID,
    VALVE_ID,
)
from tests.support.clients import get_error

BANDS = [{"start": f"{hour:02}:00", "setpointC": 23} for hour in range(4)]
PROGRAM = {"scenarioCount": 4, "days": [{"weekday": day, "bands": BANDS} for day in range(7)]}


def update_room(client, room, **devices):
    return client.put(f"/thermostats/{room['id']}/devices", json=ROOM_DEVICES | devices)


def test_new_room_is_published_to_the_bridge(home_bridge):
    valve_ids = [VALVE_ID, SECOND_VALVE_ID]

    room = home_bridge.create_room(valveIds=valve_ids, sensorId=SENSOR_ID, contactIds=[CONTACT_ID])

    expected = RoomLayout(room.json["serial"], valve_ids, SENSOR_ID, [CONTACT_ID])
    assert home_bridge.layouts[-1].rooms == [expected]


def test_new_room_starts_on_the_chosen_week(home_bridge):
    assert home_bridge.create_room(program=PROGRAM).json["setpointC"] == 23


def test_repeated_request_makes_one_room(home_bridge):
    thermostat_id = uuid4()
    home_bridge.create_room(thermostat_id)

    response = home_bridge.create_room(thermostat_id)

    assert (response.status_code, len(home_bridge.get_state()["rooms"])) == (201, 1)


def test_valve_of_another_room_is_refused(home_bridge):
    home_bridge.create_room()

    assert get_error(home_bridge.create_room()) == (409, "valve_in_use")


@pytest.mark.parametrize(
    "devices",
    [
        {"valveIds": []},
        {"valveIds": [VALVE_ID, VALVE_ID]},
        {"valveIds": [RELAY_ID]},
        {"valveIds": ["living/#"]},
        {"sensorId": CONTACT_ID},
        {"contactIds": [SENSOR_ID]},
    ],
)
def test_wrong_device_is_refused_by_its_field(home_bridge, devices):
    (field,) = devices

    assert field in str(list(home_bridge.create_room(**devices).json["details"]))


def test_room_is_refused_while_the_bridge_is_offline(home_bridge, clock):
    clock.advance_time(minutes=6)

    assert get_error(home_bridge.create_room()) == (409, "bridge_offline")


def test_layout_is_unconfirmed_until_the_bridge_reports_it(home_bridge):
    home_bridge.create_room()
    was_confirmed = home_bridge.get_state()["layoutConfirmed"]

    home_bridge.send_inventory()

    assert (was_confirmed, home_bridge.get_state()["layoutConfirmed"]) == (False, True)


def test_replacing_a_valve_keeps_the_thermostat(home_bridge, owner):
    room = home_bridge.create_room(program=PROGRAM).json

    update_room(owner, room, valveIds=[SECOND_VALVE_ID])

    (thermostat,) = owner.get("/homes").json["thermostats"]
    assert (thermostat["id"], thermostat["days"]) == (room["id"], room["days"])


def test_room_can_keep_a_valve_that_is_no_longer_listed(home_bridge, owner):
    room = home_bridge.create_room().json
    home_bridge.send_inventory(devices=[])

    assert update_room(owner, room).status_code == 200


def test_wall_thermostat_takes_no_devices(home_bridge, owner, thermostat):
    assert update_room(owner, {"id": thermostat.id}).status_code == 404


def test_unpairing_takes_the_room_out_of_the_layout(home_bridge, owner):
    room = home_bridge.create_room().json

    owner.delete(f"/thermostats/{room['id']}")

    assert home_bridge.layouts[-1].rooms == []


def test_only_a_relay_can_be_the_boiler(home_bridge, owner):
    response = owner.put(f"{home_bridge.url}/boiler", json={"relayId": VALVE_ID})

    assert list(response.json["details"]) == ["relayId"]


def test_child_lock_is_published(home_bridge, member):
    home_bridge.create_room()

    member.put(f"{home_bridge.url}/child-lock", json={"valveId": VALVE_ID, "locked": True})

    assert home_bridge.layouts[-1].child_locks == [ChildLock(VALVE_ID, True)]


def test_valve_without_a_child_lock_is_refused(home_bridge, owner):
    home_bridge.create_room(valveIds=[SECOND_VALVE_ID])
    body = {"valveId": SECOND_VALVE_ID, "locked": True}

    assert owner.put(f"{home_bridge.url}/child-lock", json=body).status_code == 422
