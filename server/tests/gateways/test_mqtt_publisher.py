import os
import resource
from contextlib import ExitStack
from pathlib import Path

import pytest

from tepore.domain.thermostat_config import create_default_config
from tepore.gateways import mqtt_publisher
from tepore.schemas.device_messages import (
    CONFIG_CODEC,
    ConfigMessage,
)


@pytest.fixture
def config_message(broker, clock):
    yield ConfigMessage(7, create_default_config("Europe/Rome", clock.now))
    mqtt_publisher._get_client(broker.url).disconnect()


def test_published_config_is_retained(broker, config_message):
    mqtt_publisher.publish_config("A", config_message)
    broker.receive_config_packet("A")

    packet = broker.receive_config_packet("A")

    assert CONFIG_CODEC.decode_message(packet.payload) == config_message


def test_config_published_during_a_broker_outage_is_sent_afterwards(broker, config_message):
    broker.process.kill()

    mqtt_publisher.publish_config("A", config_message)
    broker.start_process()

    assert CONFIG_CODEC.decode_message(broker.receive_config_packet("A").payload) == config_message


def test_publisher_works_with_a_descriptor_above_1023(broker, config_message):
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, 2048), hard_limit))

    with ExitStack() as open_files:
        for _ in range(1024):
            open_files.enter_context(Path(os.devnull).open())
        mqtt_publisher.publish_config("A", config_message)
        packet = broker.receive_config_packet("A")

    assert CONFIG_CODEC.decode_message(packet.payload) == config_message
