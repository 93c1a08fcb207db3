import pytest

from tepore.device.broker_address import BrokerAddress
from tepore.device.zigbee.bridge_config import BridgeConfigError, load_bridge_config

DEVICE = """
[[devices]]
ieee_address = "0x00158D0001A2B3C4"
serial = "TP-1"
password = "secret"
"""
VALID_CONFIG = f"""
[server]
url = "mqtts://server.test"
[zigbee2mqtt]
url = "mqtt://zigbee.test"
{DEVICE}"""


@pytest.fixture
def load_text(tmp_path):
    def write_and_load(text):
        (tmp_path / "bridge.toml").write_text(text)
        return load_bridge_config(tmp_path / "bridge.toml")

    return write_and_load


def test_device_signs_in_with_its_own_serial_and_password(load_text):
    [device] = load_text(VALID_CONFIG).devices

    assert device.server_broker == BrokerAddress("server.test", 8883, True, "TP-1", "secret")


def test_ieee_address_is_case_insensitive(load_text):
    assert load_text(VALID_CONFIG).devices[0].valve_id == "0x00158d0001a2b3c4"


def test_state_is_kept_beside_the_config_file_by_default(load_text, tmp_path):
    assert load_text(VALID_CONFIG).state_directory == tmp_path / "state"


@pytest.mark.parametrize(
    ("original", "replacement", "expected_error"),
    [
        ("mqtts://", "https://", "server.url: Must be a URL"),
        ("[server]", '[server]\nca_file = "missing.pem"', "server.ca_file: Cannot load"),
        ("[zigbee2mqtt]", "[zigbee]", "zigbee2mqtt: Missing"),
        ("[zigbee2mqtt]", '[zigbee2mqtt]\nbase_topic = "z/#"', "zigbee2mqtt.base_topic: Must"),
        ("password", "pasword", "devices.0.pasword: Unknown"),
        ("secret", "", "devices.0.password: Must"),
        ("0x00158D", "", "devices.0.ieee_address: Must"),
        ("TP-1", "", "devices.0.serial: Must"),
        ("TP-1", "../TP-1", "devices.0.serial: Must"),
        (DEVICE, DEVICE + DEVICE, "devices.1.serial: Repeats devices.0"),
        (DEVICE, DEVICE + DEVICE.replace("TP-1", "TP-2"), "devices.1.ieee_address: Repeats"),
        ('"TP-1"', "TP-1", "not valid TOML.*line 9"),
    ],
)
def test_error_names_the_wrong_key(load_text, original, replacement, expected_error):
    with pytest.raises(BridgeConfigError, match=expected_error):
        load_text(VALID_CONFIG.replace(original, replacement))
