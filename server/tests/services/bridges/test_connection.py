import pytest

from tepore.services.devices.broker_credentials import build_password_file, issue_broker_password
from tepore.services.devices.provisioning import find_device
from tests.support.bridges import RELAY_ID, VALVE_ID, build_boiler, request_bridge_code
from tests.support.clients import get_error, run_concurrently

pytestmark = pytest.mark.usefixtures("published_layouts")


@pytest.fixture
def code(owner, home):
    return request_bridge_code(owner, home.id)


@pytest.fixture
def connect(anonymous):
    return lambda code, **body: anonymous.post("/bridges/connect", json={"code": code, **body})


def build_valve(thermostat):
    serial = thermostat.device.serial
    password = issue_broker_password(find_device(serial))
    return {"valveId": VALVE_ID, "serial": serial, "password": password}


def list_broker_usernames():
    return [line.split(":")[0] for line in build_password_file().splitlines()]


def test_broker_is_on_the_host_of_the_public_url(app, monkeypatch, connect, code):
    monkeypatch.setitem(app.config, "PUBLIC_URL", "https://heat.example.com:8443")

    assert connect(code).json["brokerUrl"] == "mqtts://heat.example.com"


def test_code_is_accepted_as_people_type_it(connect, code):
    assert connect(f" {code[:4]}-{code[4:8]} {code[8:]}".lower()).status_code == 200


@pytest.mark.parametrize("wrong_code", ["7KQ2M9XD41TB", "7KQ2", ""])
def test_wrong_code_is_refused(connect, code, wrong_code):
    assert get_error(connect(wrong_code)) == (404, "bridge_code_unknown")


def test_used_code_is_refused(connect, code):
    connect(code)

    assert get_error(connect(code)) == (410, "bridge_code_used")


def test_code_works_once_under_concurrent_requests(app, code):
    def send_request():
        return app.test_client().post("/bridges/connect", json={"code": code}).status_code

    assert sorted(run_concurrently(send_request, send_request)) == [200, 410]


def test_code_expires_after_10_minutes(connect, code, clock):
    clock.advance_time(minutes=10)

    assert get_error(connect(code)) == (410, "bridge_code_expired")


def test_code_of_a_previous_owner_is_refused(connect, code, owner, member, home):
    owner.post(f"/homes/{home.id}/transfer", json={"newOwnerId": member.user_id})

    assert get_error(connect(code)) == (404, "bridge_code_unknown")


def test_members_hear_of_the_connection(connect, code, member):
    live = member.connect_live()

    connect(code)

    assert live.list_events("bridgeChanged")[-1]["bridge"]["online"] is False


def test_connecting_again_keeps_the_rooms(home_bridge, connect, owner, home):
    room = home_bridge.create_room().json

    response = connect(request_bridge_code(owner, home.id))

    assert response.json["roomSerials"] == [room["serial"]]


def test_provisioned_valve_becomes_a_room(connect, code, thermostat, owner, home):
    connect(code, valves=[build_valve(thermostat)])

    (room,) = owner.get(f"/homes/{home.id}/bridge").json["bridge"]["rooms"]
    assert (room["serial"], room["valveIds"]) == (thermostat.device.serial, [VALVE_ID])


def test_provisioned_valve_keeps_its_settings(connect, code, thermostat):
    thermostat.apply_command("mode", mode="permManual", setpointC=23)

    connect(code, valves=[build_valve(thermostat)])

    assert thermostat.get_state()["setpointC"] == 23


def test_valve_with_a_wrong_password_is_not_adopted(connect, code, thermostat):
    valve = build_valve(thermostat) | {"password": "wrong"}

    assert connect(code, valves=[valve]).json["roomSerials"] == []


def test_valve_of_another_home_is_not_adopted(connect, code, pair_thermostat, owner):
    other_home = owner.post("/homes", json={"name": "Villa", "timeZone": "UTC"}).json
    valve = build_valve(pair_thermostat(home_id=other_home["id"]))

    assert connect(code, valves=[valve]).json["roomSerials"] == []


def test_removal_deletes_the_rooms(home_bridge, owner):
    home_bridge.create_room()

    owner.delete(home_bridge.url)

    assert owner.get("/homes").json["thermostats"] == []


def test_removal_keeps_wall_thermostats(home_bridge, owner, thermostat):
    owner.delete(home_bridge.url)

    assert len(owner.get("/homes").json["thermostats"]) == 1


@pytest.mark.parametrize("path", ["/bridge", ""], ids=["bridge", "home"])
def test_removal_publishes_a_layout_without_the_boiler(home_bridge, owner, home, path):
    owner.put(f"{home_bridge.url}/boiler", json={"relayId": RELAY_ID})

    owner.delete(f"/homes/{home.id}{path}")

    assert home_bridge.layouts[-1].boiler_relay_id is None


def test_removed_bridge_keeps_its_own_access_while_the_boiler_runs(home_bridge, owner):
    home_bridge.create_room()
    owner.delete(home_bridge.url)

    home_bridge.send_inventory(boiler=build_boiler())

    assert list_broker_usernames() == [home_bridge.serial]


def test_removed_bridge_loses_its_access_once_the_boiler_is_off(home_bridge, owner):
    owner.delete(home_bridge.url)

    home_bridge.send_inventory(boiler=None)

    assert list_broker_usernames() == []
