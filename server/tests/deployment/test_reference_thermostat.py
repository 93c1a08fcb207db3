"""The reference thermostat on the production broker: TLS, its own password and topic ACLs."""

import json

import pytest

from dev.device_simulator.memory_store import MemoryStateStore
from dev.device_simulator.simulated_thermostat import SimulatedThermostat
from dev.stack.addresses import LOOPBACK_HOST
from tepore.device.broker_address import BrokerAddress
from tepore.schemas.device_messages import CONFIG_CODEC, DEFAULT_TOPIC_PREFIX, ConfigMessage
from tests.support.configs import build_config

CONFIG_TOPIC = "thermostats/TP-1/config"
CONFIG_PAYLOAD = CONFIG_CODEC.encode_message(ConfigMessage(7, build_config()))


@pytest.fixture
def server(production_broker, passwords, tmp_path):
    """The server's client, once a thermostat has connected and sent its first report."""
    server = production_broker.connect_private_listener()
    server.subscribe("thermostats/+/telemetry")
    server.subscribe("thermostats/+/ack")
    address = BrokerAddress(
        LOOPBACK_HOST,
        production_broker.device_port,
        use_tls=True,
        username="TP-1",
        password=passwords["TP-1"],
        ca_file=str(tmp_path / "ca.pem"),
    )
    thermostat = SimulatedThermostat("TP-1", MemoryStateStore(), address, DEFAULT_TOPIC_PREFIX)
    thermostat.connection.connect()
    server.receive_message()
    yield server
    thermostat.connection.disconnect()


def test_thermostat_acknowledges_a_config(server):
    server.publish(CONFIG_TOPIC, CONFIG_PAYLOAD)

    message = server.receive_message()

    assert message.topic == "thermostats/TP-1/ack"
    assert json.loads(message.payload) == {"configVersion": 7}


def test_malformed_config_does_not_stop_the_thermostat(server):
    server.publish(CONFIG_TOPIC, '{"configVersion": 9, "config": 3}')
    server.publish(CONFIG_TOPIC, CONFIG_PAYLOAD)

    assert json.loads(server.receive_message().payload) == {"configVersion": 7}
