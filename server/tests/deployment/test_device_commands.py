from xml.etree import ElementTree

import pytest
import segno

from tepore.domain.pairing_code import parse_pairing_code
from tepore.services.devices.provisioning import find_device


def test_provision_prints_the_stored_pairing_code(provision):
    printed_code = provision("TP-1")["Pairing code"]

    assert parse_pairing_code(printed_code) == find_device("TP-1").pairing_code


def test_used_serial_is_refused(provision, run_devices_command):
    provision("TP-1")

    result = run_devices_command("provision", "--serial", "TP-1")

    assert "already provisioned" in result.stderr


@pytest.mark.parametrize("serial", ["TP/1", "+", "TP:1", "TP 1"])
def test_serial_that_is_unsafe_for_the_broker_is_refused(run_devices_command, serial):
    assert "serial must be" in run_devices_command("provision", "--serial", serial).stderr


@pytest.mark.parametrize("command_name", ["revoke", "reset-password", "release", "label"])
def test_unknown_serial_is_named_in_the_error(run_devices_command, command_name):
    assert "No device has the serial 'TP-9'" in run_devices_command(command_name, "TP-9").stderr


def test_password_file_holds_no_plain_password(provision, run_devices_command):
    password = provision("TP-1")["Broker password"]

    assert password not in run_devices_command("export-passwords").output


def test_password_reset_readmits_a_revoked_device(provision, run_devices_command):
    provision("TP-1")
    run_devices_command("revoke", "TP-1")

    run_devices_command("reset-password", "TP-1")

    assert run_devices_command("export-passwords").output.startswith("TP-1:$7$")


def test_label_shows_the_pairing_code_and_serial(provision, run_devices_command):
    pairing_code = provision("TP-1")["Pairing code"]

    label = ElementTree.fromstring(run_devices_command("label", "TP-1").output)

    assert {pairing_code, "TP-1"} <= set(label.itertext())


def test_label_has_the_pairing_code_as_a_qr_code(provision, run_devices_command):
    pairing_code = parse_pairing_code(provision("TP-1")["Pairing code"])

    assert segno.make_qr(pairing_code).svg_inline() in run_devices_command("label", "TP-1").output


def test_release_unpairs_the_device(thermostat, owner, run_devices_command):
    run_devices_command("release", thermostat.device.serial)

    assert owner.get("/homes").json["thermostats"] == []


def test_release_voids_the_old_pairing_code(thermostat, owner, home, run_devices_command):
    run_devices_command("release", thermostat.device.serial)

    body = {"code": thermostat.device.pairing_code, "name": "Den", "homeId": home.id}
    assert owner.post("/thermostats/claim", json=body).json["code"] == "code_unknown"


def test_release_prints_a_code_that_pairs(thermostat, owner, home, run_devices_command):
    output = run_devices_command("release", thermostat.device.serial).output

    body = {"code": output.split("Pairing code: ")[1], "name": "Den", "homeId": home.id}
    assert owner.post("/thermostats/claim", json=body).status_code == 201


def test_release_refuses_a_bridged_room(home_bridge, run_devices_command):
    serial = home_bridge.create_room().json["serial"]

    assert "is a room of a Zigbee bridge" in run_devices_command("release", serial).stderr
