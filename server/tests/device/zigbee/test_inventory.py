import pytest

from dev.zigbee.devices import create_contact, create_full_valve, create_relay, create_sensor
from tepore.device.zigbee.inventory import InventoryReporter, encode_inventory
from tepore.schemas.bridge_messages import INVENTORY_CODEC, MAX_INVENTORY_BYTES
from tests.device.zigbee.harness import BridgeHarness


@pytest.mark.parametrize(
    ("device", "expected"),
    [
        (
            create_full_valve("a", 1),
            {"kind": "valve", "child_locked": False, "battery_percent": 86},
        ),
        (create_sensor("<b>#/+", 1), {"kind": "sensor", "name": "<b>#/+", "temperature_c": 19}),
        (create_contact("a", 1), {"kind": "contact", "window_open": False}),
        (create_relay("a", 1), {"kind": "relay", "switched_on": False}),
    ],
)
def test_device_is_reported_with_its_state(device, expected):
    bridge = BridgeHarness([device])
    bridge.zigbee.report_state(device)

    [reported] = bridge.get_inventory().devices

    assert expected.items() <= vars(reported).items()


@pytest.mark.parametrize(("seconds", "expected"), [(59, False), (60, True)])
def test_unchanged_inventory_is_repeated_each_minute(bridge, seconds, expected):
    reporter = InventoryReporter(bridge.system)
    reporter.take_due_report(bridge.now)

    bridge.advance_time(seconds=seconds)

    assert (reporter.take_due_report(bridge.now) is not None) is expected


def test_new_device_is_reported_at_once(bridge):
    reporter = InventoryReporter(bridge.system)
    reporter.take_due_report(bridge.now)

    bridge.zigbee.devices.append(create_sensor("new", 7))
    bridge.zigbee.publish_device_list()

    assert reporter.take_due_report(bridge.now).devices[-1].name == "new"


def test_large_network_is_cut_to_size_and_keeps_the_devices_in_use(bridge, valve):
    bridge.zigbee.devices[:0] = [create_sensor("🔥" * 64, number) for number in range(1, 300)]
    bridge.zigbee.publish_device_list()

    payload = encode_inventory(bridge.get_inventory())

    assert len(payload) <= MAX_INVENTORY_BYTES
    assert INVENTORY_CODEC.decode_message(payload).devices[0].id == valve.ieee_address


def test_large_network_keeps_a_relay_that_could_be_the_boilers(bridge):
    sensors = [create_sensor(f"sensor {number}", number) for number in range(1, 300)]
    bridge.zigbee.devices += [*sensors, create_relay("boiler", 300)]
    bridge.zigbee.publish_device_list()

    assert "boiler" in [device.name for device in bridge.get_inventory().devices]
