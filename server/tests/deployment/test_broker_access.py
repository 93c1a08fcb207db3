"""The broker delivers in order, so an allowed message that arrives first proves a refusal."""

import pytest

from dev.stack.polling import wait_until
from tepore.gateways.mqtt_subscriber import build_shared_topic_filter


@pytest.fixture
def device(production_broker, passwords):
    return production_broker.connect_device("TP-1", passwords["TP-1"])


@pytest.fixture
def server(production_broker):
    return production_broker.connect_private_listener()


@pytest.fixture
def revoke(reload_passwords, run_devices_command):
    def revoke_and_reload(serial):
        run_devices_command("revoke", serial)
        reload_passwords()

    return revoke_and_reload


def test_device_receives_its_retained_config(device, server):
    server.publish("thermostats/TP-1/config", retain=True)

    device.subscribe("thermostats/TP-1/config")

    assert device.receive_message().topic == "thermostats/TP-1/config"


@pytest.mark.parametrize("topic_filter", ["thermostats/TP-2/config", "thermostats/+/config", "#"])
def test_device_cannot_read_the_config_of_another(device, server, topic_filter):
    device.subscribe(topic_filter)
    device.subscribe("thermostats/TP-1/config")

    server.publish("thermostats/TP-2/config")
    server.publish("thermostats/TP-1/config")

    assert device.receive_message().topic == "thermostats/TP-1/config"


@pytest.mark.parametrize("kind", ["ack", "telemetry"])
def test_device_cannot_report_as_another(device, server, kind):
    server.subscribe(f"thermostats/+/{kind}")

    device.publish(f"thermostats/TP-2/{kind}")
    device.publish(f"thermostats/TP-1/{kind}")

    assert server.receive_message().topic == f"thermostats/TP-1/{kind}"


def test_device_cannot_write_the_config_of_another(production_broker, passwords, device, server):
    other_device = production_broker.connect_device("TP-2", passwords["TP-2"])
    device.subscribe("thermostats/TP-1/config")

    other_device.publish("thermostats/TP-1/config", payload="from the device")
    server.publish("thermostats/TP-1/config", payload="from the server")

    assert device.receive_message().payload == b"from the server"


def test_device_cannot_divert_messages_from_the_consumers(app, device, server):
    settings = {**app.config, "MQTT_TOPIC_PREFIX": "thermostats"}
    server.subscribe(build_shared_topic_filter(settings, "ack"))
    device.subscribe("$share/consumers/thermostats/+/ack")

    for payload in ("1", "2", "3", "4"):
        device.publish("thermostats/TP-1/ack", payload=payload)

    assert [server.receive_message().payload for _ in range(2)] == [b"1", b"2"]


def test_device_cannot_take_the_client_id_of_another(production_broker, passwords, device, server):
    device.subscribe("thermostats/TP-1/config")

    production_broker.connect_device("TP-2", passwords["TP-2"], client_id="TP-1")
    server.publish("thermostats/TP-1/config")

    assert device.receive_message().topic == "thermostats/TP-1/config"


def test_password_of_another_device_is_refused(production_broker, passwords):
    assert not production_broker.connect_device("TP-1", passwords["TP-2"]).is_accepted


def test_anonymous_client_is_refused(production_broker):
    assert not production_broker.connect_device(None, None).is_accepted


def test_connection_without_tls_is_refused(production_broker, passwords):
    client = production_broker.connect_device("TP-1", passwords["TP-1"], use_tls=False)

    assert not client.is_accepted


def test_device_is_refused_on_the_private_listener(production_broker, passwords):
    assert not production_broker.connect_private_listener("TP-1", passwords["TP-1"]).is_accepted


def test_revoked_device_is_disconnected(device, revoke):
    revoke("TP-1")

    assert wait_until(lambda: not device.mqtt.is_connected(), "the device is disconnected", 30)


def test_revoked_device_cannot_connect(production_broker, passwords, revoke):
    revoke("TP-1")

    assert not production_broker.connect_device("TP-1", passwords["TP-1"]).is_accepted


def test_revocation_keeps_other_clients_connected(device, server, revoke):
    device.subscribe("thermostats/TP-1/config")

    revoke("TP-2")
    server.publish("thermostats/TP-1/config")

    assert device.receive_message().topic == "thermostats/TP-1/config"


def test_provisioned_device_can_connect(production_broker, provision, reload_passwords):
    password = provision("TP-3")["Broker password"]

    reload_passwords()

    assert production_broker.connect_device("TP-3", password).is_accepted
