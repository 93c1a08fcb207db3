"""The broker delivers in order, so an allowed message that arrives first proves a refusal."""

import pytest

from dev.stack.polling import wait_until


@pytest.fixture
def room(home_bridge, reload_passwords):
    room = home_bridge.create_room().json
    reload_passwords()
    return room


@pytest.fixture
def connect_as(production_broker, home_bridge, room):
    password = home_bridge.credentials["password"]
    return lambda serial: production_broker.connect_device(serial, password)


@pytest.fixture
def server(production_broker):
    return production_broker.connect_private_listener()


def test_bridge_reads_only_its_own_layout(home_bridge, connect_as, server):
    client = connect_as(home_bridge.serial)
    client.subscribe("#")

    for topic in ("TB-OTHER/layout", "TP-1/config", f"{home_bridge.serial}/layout"):
        server.publish(f"thermostats/{topic}")

    assert client.receive_message().topic == f"thermostats/{home_bridge.serial}/layout"


def test_bridge_writes_only_its_own_inventory(home_bridge, connect_as, server):
    server.subscribe("thermostats/#")
    client = connect_as(home_bridge.serial)

    for topic in ("TB-OTHER/inventory", "TP-1/telemetry", f"{home_bridge.serial}/inventory"):
        client.publish(f"thermostats/{topic}")

    assert server.receive_message().topic == f"thermostats/{home_bridge.serial}/inventory"


def test_bridge_password_admits_its_room(connect_as, room):
    assert connect_as(room["serial"]).is_accepted


def test_bridge_password_admits_no_other_thermostat(connect_as):
    assert not connect_as("TP-1").is_accepted


def test_removed_room_is_disconnected(connect_as, room, owner, reload_passwords):
    client = connect_as(room["serial"])

    owner.delete(f"/thermostats/{room['id']}")
    reload_passwords()

    assert wait_until(lambda: not client.mqtt.is_connected(), "the room is disconnected", 30)


def test_revoked_bridge_and_its_room_are_refused(
    home_bridge, connect_as, room, run_devices_command, reload_passwords
):
    run_devices_command("revoke", home_bridge.serial)
    reload_passwords()

    assert not connect_as(home_bridge.serial).is_accepted
    assert not connect_as(room["serial"]).is_accepted
