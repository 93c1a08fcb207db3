import pytest

from dev.zigbee.devices import SETPOINT_PROPERTY, SimulatedValve
from tepore.domain.setpoint_range import SetpointRange

AVAILABILITY_TOPICS = ["valves/0/availability", "bridge/state"]


@pytest.mark.parametrize("topic", AVAILABILITY_TOPICS)
def test_unavailable_valve_is_a_fault_with_no_reading(bridge, topic):
    bridge.zigbee.publish_json(topic, {"state": "offline"})

    telemetry = bridge.get_telemetry()

    assert (telemetry.fault, telemetry.measured_raw_c) == ("unreachable", None)


@pytest.mark.parametrize("topic", AVAILABILITY_TOPICS)
def test_setpoint_is_written_when_the_valve_is_available_again(bridge, valve, topic):
    bridge.zigbee.publish_json(topic, {"state": "offline"})
    bridge.send_setpoint(22)
    bridge.advance_time(minutes=5)

    bridge.zigbee.publish_json(topic, {"state": "online"})
    bridge.advance_time(seconds=5)

    assert valve.received_writes == [{SETPOINT_PROPERTY: 22}]


def test_write_lost_in_a_broker_restart_is_repeated_at_once(bridge, valve):
    valve.is_asleep = True
    bridge.send_setpoint(22)

    bridge.network.handle_connection_change(False)
    bridge.network.handle_connection_change(True)
    bridge.advance_time(seconds=1)

    assert len(valve.received_writes) == 2


def test_renamed_valve_is_heard_under_its_new_name(bridge, valve):
    valve.friendly_name = "upstairs/Camera dell'ospite"
    bridge.zigbee.publish_device_list()

    bridge.zigbee.turn_valve(valve, 23)

    assert bridge.get_outcome() == ("tempManual", 23)


def test_device_that_takes_over_the_old_name_is_ignored(bridge, valve):
    other_valve = SimulatedValve(valve.friendly_name, "0x00000000000000ff")
    valve.friendly_name = "study"
    bridge.zigbee.devices.append(other_valve)
    bridge.zigbee.publish_device_list()

    bridge.zigbee.turn_valve(other_valve, 23)

    assert bridge.get_outcome() == ("auto", 18)


def test_removed_valve_is_unreachable(bridge):
    bridge.zigbee.publish_json("bridge/devices", [])

    assert bridge.get_telemetry().fault == "unreachable"


def test_range_survives_a_restart_without_the_device_list(bridge):
    bridge.restart_process()

    assert bridge.get_telemetry().setpoint_range == SetpointRange(7, 30, 1)


def test_valve_that_joins_again_gets_the_current_setpoint(bridge, valve):
    bridge.zigbee.publish_json("bridge/devices", [])
    bridge.send_setpoint(22)

    bridge.zigbee.publish_device_list()
    bridge.advance_time(seconds=1)

    assert valve.state[SETPOINT_PROPERTY] == 22


@pytest.mark.parametrize("payload", [b"", b"{", b"\xff", b"7", b'{"current_heating_setpoint": []}'])
@pytest.mark.parametrize(
    "topic", ["bridge/devices", "valves/0", "valves/0/response/set", *AVAILABILITY_TOPICS]
)
def test_malformed_message_changes_nothing(bridge, topic, payload):
    telemetry_before = bridge.get_telemetry()

    bridge.network.handle_message(topic, payload)

    assert bridge.get_telemetry() == telemetry_before


def test_malformed_device_entry_affects_no_other_device(bridge):
    bridge.zigbee.devices.insert(0, SimulatedValve("broken", "0x00000000000000ff", features=[7]))

    bridge.zigbee.publish_device_list()

    assert bridge.get_telemetry().fault is None


def test_retained_state_that_precedes_the_device_list_is_used(new_bridge, valve):
    valve.friendly_name = "attic"
    new_bridge.deliver_retained_state(valve, local_temperature=12)

    new_bridge.zigbee.publish_device_list()

    assert new_bridge.get_telemetry().measured_raw_c == 12
