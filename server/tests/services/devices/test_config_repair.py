from dataclasses import replace

import pytest

from tepore.domain.thermostat_config import StoredMode


def store_unknown_config(device):
    """Give the device what a restored backup leaves on it: a version that the server lacks."""
    state = device.store.state
    config = replace(state.config, mode=StoredMode.PERM_MANUAL, manual_setpoint_c=30)
    device.store.state = replace(state, config_version=state.config_version + 1000, config=config)
    device.restart_runtime()


def test_report_of_the_current_version_publishes_nothing(thermostat):
    thermostat.device.send_report()

    assert thermostat.device.inbox == []


def test_report_of_a_lower_version_publishes_the_current_one_again(thermostat):
    thermostat.send_command("setpoint", setpointC=22)
    lost_message = thermostat.device.inbox.pop()

    thermostat.device.send_report()

    assert thermostat.device.inbox == [lost_message]


def test_device_that_lost_its_storage_gets_its_config_with_no_deadline(thermostat, clock):
    thermostat.apply_command("mode", mode="permManual", setpointC=21)
    clock.advance_time(hours=1)
    thermostat.device.store.state = None
    thermostat.device.restart_runtime()

    thermostat.device.send_report()
    thermostat.device.exchange_messages()

    assert thermostat.device.get_setpoint() == 21


@pytest.mark.parametrize("is_paired", [True, False])
def test_device_with_a_higher_version_returns_to_the_stored_config(thermostat, is_paired):
    if not is_paired:
        thermostat.client.delete(thermostat.url)
    store_unknown_config(thermostat.device)

    thermostat.device.send_report()
    thermostat.device.exchange_messages()

    assert thermostat.device.get_setpoint() == 18


def test_version_is_the_time_in_milliseconds_or_else_the_last_plus_one(thermostat, clock):
    clock.advance_time(seconds=1)
    milliseconds = int(clock.now.timestamp()) * 1000

    thermostat.send_command("setpoint", setpointC=21)
    thermostat.send_command("setpoint", setpointC=22)

    versions = [message.config_version for message in thermostat.device.inbox]
    assert versions == [milliseconds, milliseconds + 1]
