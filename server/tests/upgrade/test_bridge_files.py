import shutil

import pytest

from tepore.device.runtime import ThermostatRuntime
from tepore.device.state_store import FileStateStore
from tepore.device.zigbee.bridge_config import load_bridge_config
from tests.support.devices import FakeDriver
from tests.upgrade.release import INSTANTS, RELEASE_DIRECTORY, get_expected_values


def test_config_file_keeps_its_devices():
    config = load_bridge_config(RELEASE_DIRECTORY / "bridge.toml")

    assert [(device.serial, device.server_broker.password) for device in config.devices] == [
        ("TP-1", "first password"),
        ("TP-2", "second password"),
        ("TP-3", "third password"),
    ]


@pytest.mark.parametrize(
    ("serial", "name"), [("TP-1", "Home late"), ("TP-2", "Holiday"), ("TP-3", "Dial")]
)
def test_state_file_keeps_its_next_24_hours(tmp_path, serial, name):
    path = tmp_path / "state.json"
    shutil.copy(RELEASE_DIRECTORY / "state" / f"{serial}.json", path)

    runtime = ThermostatRuntime(FakeDriver(), FileStateStore(path))

    setpoints = [runtime.get_setpoint(instant).setpoint_c for instant in INSTANTS]
    assert setpoints == get_expected_values("setpoints")[name]
