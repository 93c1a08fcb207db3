"""A Mosquitto instance that a test starts itself, and may kill."""

from unittest.mock import Mock

from paho.mqtt import publish

from dev.stack.addresses import LOOPBACK_HOST, find_free_port, is_port_open
from dev.stack.child_process import ChildProcess
from dev.stack.polling import wait_until
from tepore.device.broker_address import BrokerAddress
from tepore.device.mqtt_connection import MqttConnection
from tepore.schemas.device_messages import (
    ACK_CODEC,
    TELEMETRY_CODEC,
    build_topic,
)


class Broker:
    def __init__(self, directory, topic_prefix):
        self.port = find_free_port()
        self.url = f"mqtt://{LOOPBACK_HOST}:{self.port}"
        self.topic_prefix = topic_prefix
        self.process = ChildProcess(["mosquitto", "-p", str(self.port)], directory)

    def start_process(self):
        self.process.start()
        wait_until(lambda: is_port_open(self.port), "the broker listens")

    def publish_payload(self, serial, kind, payload, **options):
        topic = build_topic(self.topic_prefix, serial, kind)
        publish.single(topic, payload, qos=1, hostname=LOOPBACK_HOST, port=self.port, **options)

    def publish_ack(self, device):
        ack, _report = device.receive_configs()
        self.publish_payload(device.serial, "ack", ACK_CODEC.encode_message(ack))

    def publish_temperature(self, device, measured_raw_c, **options):
        message = device.build_report(measured_raw_c=measured_raw_c).message
        payload = TELEMETRY_CODEC.encode_message(message)
        self.publish_payload(device.serial, "telemetry", payload, **options)

    def receive_config_packet(self, serial):
        packets = []
        topic = build_topic(self.topic_prefix, serial, "config")
        address = BrokerAddress(LOOPBACK_HOST, self.port)
        connection = MqttConnection(address, topic, packets.append, Mock())
        connection.connect()
        try:
            return wait_until(lambda: packets, "a config arrives")[0]
        finally:
            connection.disconnect()
