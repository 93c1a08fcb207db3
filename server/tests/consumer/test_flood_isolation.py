from threading import Event, Thread
from unittest.mock import Mock

import pytest

from dev.stack.polling import wait_until
from tepore.consumer.flood_isolation import isolate_floods
from tepore.gateways.mqtt_subscriber import DeviceSubscription
from tepore.schemas.device_messages import ACK_CODEC, TopicKind

ACK_PAYLOAD = b'{"configVersion": 1}'


@pytest.fixture
def serials(pair_thermostat):
    return [pair_thermostat().device.serial for _ in range(2)]


@pytest.fixture
def detector(app, broker):
    """Replace the detector of a running subscription, which sees all that the broker forwards."""
    detector = Mock(**{"get_blocked_serials.return_value": set()})
    subscription = DeviceSubscription(app.config, TopicKind.ACK, ACK_CODEC, Mock(), Mock())
    subscription.flood_detector = detector
    stop_event = Event()
    thread = Thread(target=isolate_floods, args=[app, subscription, stop_event])
    subscription.connect()
    thread.start()
    yield detector
    stop_event.set()
    thread.join()
    subscription.disconnect()


def wait_until_forwarded(broker, detector, serials, expected_serials):
    """Publish from each of `serials` in order, until exactly `expected_serials` arrive."""

    def has_expected_result():
        forwarded_serials = [call.args[0] for call in detector.admit_message.call_args_list]
        detector.admit_message.reset_mock()
        for serial in serials:
            broker.publish_payload(serial, "ack", ACK_PAYLOAD)
        return forwarded_serials == expected_serials

    wait_until(has_expected_result, f"the broker forwards {expected_serials}", timeout_seconds=20)


def test_broker_forwards_every_device_but_the_blocked_one(broker, detector, serials):
    wait_until_forwarded(broker, detector, serials, serials)

    detector.get_blocked_serials.return_value = {serials[0]}

    wait_until_forwarded(broker, detector, serials, serials[1:])


def test_device_is_forwarded_again_after_its_block(broker, detector, serials):
    detector.get_blocked_serials.return_value = {serials[0]}
    wait_until_forwarded(broker, detector, serials, serials[1:])

    detector.get_blocked_serials.return_value = set()

    wait_until_forwarded(broker, detector, serials, serials)
