import itertools
import json
from contextlib import contextmanager
from threading import Event, Thread
from unittest.mock import DEFAULT, Mock

import pytest
from sqlalchemy.exc import OperationalError

from dev.stack.polling import wait_until
from tepore.consumer import ack_consumer, telemetry_consumer, topic_consumer
from tepore.consumer.ack_consumer import AckConsumer
from tepore.consumer.telemetry_consumer import TelemetryConsumer
from tepore.schemas.device_messages import TELEMETRY_CODEC


@contextmanager
def run_consumer(consumer):
    connected = Event()
    thread = Thread(target=consumer.run_until_stopped, args=[connected.set])
    thread.start()
    try:
        wait_until(connected.is_set, "the consumer connects")
        yield consumer
    finally:
        consumer.request_stop()
        thread.join()


@pytest.fixture
def consumers(app, broker):
    with run_consumer(AckConsumer(app)) as first, run_consumer(TelemetryConsumer(app)) as second:
        yield first, second


def count_connected(consumers):
    return sum(consumer.is_connected() for consumer in consumers)


def assert_command_is_acknowledged(thermostat, broker):
    command = thermostat.send_command("setpoint", setpointC=22)
    broker.publish_ack(thermostat.device)
    wait_until(lambda: thermostat.get_command_status(command) == "acked", "the ack is stored")


def assert_report_is_stored(thermostat, broker):
    broker.publish_temperature(thermostat.device, 21.3)
    wait_until(lambda: thermostat.get_state()["measuredC"] == 21.3, "the report is stored")


def test_malformed_messages_stop_nothing(thermostat, broker, consumers):
    payloads = [b"", b"\xff\xfe", b"[" * 4000, b"null", b'{"configVersion": "1"}', b" " * 100_000]
    for kind, payload in itertools.product(["ack", "telemetry"], payloads):
        broker.publish_payload(thermostat.device.serial, kind, payload)

    assert_command_is_acknowledged(thermostat, broker)
    assert_report_is_stored(thermostat, broker)


@pytest.mark.parametrize("measured_raw_c", [float("nan"), 850.0])
def test_implausible_temperature_is_stored_as_no_reading(
    thermostat, broker, consumers, measured_raw_c
):
    report = json.loads(TELEMETRY_CODEC.encode_message(thermostat.device.build_report().message))
    payload = json.dumps(report | {"measuredRawC": measured_raw_c, "heatingActive": True})

    broker.publish_payload(thermostat.device.serial, "telemetry", payload)

    wait_until(lambda: thermostat.get_state()["heatingActive"], "the report is stored")
    assert thermostat.get_state()["measuredC"] is None


def test_report_retained_before_the_subscription_is_ignored(app, pair_thermostat, broker):
    silent_thermostat, reporting_thermostat = pair_thermostat(), pair_thermostat()
    broker.publish_temperature(silent_thermostat.device, 5.0, retain=True)

    with run_consumer(TelemetryConsumer(app)):
        assert_report_is_stored(reporting_thermostat, broker)

    assert silent_thermostat.get_state()["measuredC"] == 20


def test_blocked_telemetry_batch_does_not_delay_an_ack(thermostat, broker, consumers, monkeypatch):
    batch_started, batch_released = Event(), Event()

    def block_batch(_readings):
        batch_started.set()
        batch_released.wait()

    # At this point the batch holds its row locks.
    monkeypatch.setattr("tepore.services.history.recording.notify_opened_alerts", block_batch)
    broker.publish_temperature(thermostat.device, 21.0)
    wait_until(batch_started.is_set, "the batch starts")

    try:
        assert_command_is_acknowledged(thermostat, broker)
    finally:
        batch_released.set()


def test_ack_is_retried_through_a_database_outage(thermostat, broker, consumers, monkeypatch):
    outage = OperationalError("SELECT 1", None, ConnectionError())
    acknowledge = Mock(wraps=ack_consumer.acknowledge_configs, side_effect=[outage, DEFAULT])
    monkeypatch.setattr(ack_consumer, "acknowledge_configs", acknowledge)

    assert_command_is_acknowledged(thermostat, broker)


def test_batch_that_raises_does_not_stop_the_next_one(thermostat, broker, consumers, monkeypatch):
    record = Mock(wraps=telemetry_consumer.record_telemetry, side_effect=[RuntimeError, DEFAULT])
    monkeypatch.setattr(telemetry_consumer, "record_telemetry", record)
    broker.publish_temperature(thermostat.device, 21.0)
    wait_until(lambda: record.called, "the first batch fails")

    assert_report_is_stored(thermostat, broker)


def test_consumer_subscribes_again_after_a_broker_restart(thermostat, broker, consumers):
    broker.process.kill()
    wait_until(lambda: count_connected(consumers) == 0, "the consumers disconnect")
    broker.start_process()
    wait_until(lambda: count_connected(consumers) == 2, "the consumers reconnect")

    assert_command_is_acknowledged(thermostat, broker)


def test_two_consumers_handle_each_message_once(app, broker, monkeypatch):
    serials = []
    monkeypatch.setattr(ack_consumer, "acknowledge_configs", serials.extend)

    with run_consumer(AckConsumer(app)), run_consumer(AckConsumer(app)):
        for serial in "ABCD":
            broker.publish_payload(serial, "ack", json.dumps({"configVersion": 1}))
        wait_until(lambda: set(serials) == set("ABCD"), "every ack is handled")

    assert sorted(serials) == list("ABCD")


@pytest.mark.parametrize(("uptime_seconds", "expected"), [(119, False), (120, True)])
def test_offline_notifications_wait_for_two_minutes_of_uptime(
    app, broker, monkeypatch, uptime_seconds, expected
):
    monotonic, notify = Mock(return_value=1000), Mock()
    monkeypatch.setattr(topic_consumer, "monotonic", monotonic)
    monkeypatch.setattr(telemetry_consumer, "notify_offline_thermostats", notify)

    with run_consumer(TelemetryConsumer(app)) as consumer:
        monotonic.return_value += uptime_seconds
        consumer.scan_offline_thermostats()

    assert notify.called == expected
