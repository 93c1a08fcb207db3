import json
import os
import ssl
import stat
import threading
from http.server import BaseHTTPRequestHandler, HTTPServer
from uuid import uuid4

import pytest
import trustme
from click.testing import CliRunner

from dev.stack.addresses import find_free_port
from dev.zigbee.bridge_process import run_zigbee2mqtt
from dev.zigbee.devices import create_valves
from dev.zigbee.zigbee2mqtt import BRIDGE_INFO
from tepore.device.zigbee import setup_requests
from tepore.device.zigbee.bridge_config import load_bridge_config
from tepore.device.zigbee.cli import run_cli
from tests.upgrade.release import RELEASE_DIRECTORY


class ConnectHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.request_bodies.append(json.loads(body))
        self.send_response(self.server.status)
        self.end_headers()
        self.wfile.write(json.dumps(self.server.reply).encode())

    def log_message(self, *_arguments):
        pass


@pytest.fixture(scope="module")
def zigbee(tmp_path_factory):
    with run_zigbee2mqtt(create_valves(1), tmp_path_factory.mktemp("zigbee")) as (zigbee, _broker):
        yield zigbee


@pytest.fixture
def ca_path(tmp_path):
    return tmp_path / "ca.pem"


@pytest.fixture
def server(zigbee, ca_path):
    authority, context = trustme.CA(), ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.cert_pem.write_to_path(ca_path)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    with HTTPServer(("127.0.0.1", 0), ConnectHandler) as server:
        server.socket = context.wrap_socket(server.socket, server_side=True)
        server.request_bodies, server.status = [], 200
        server.reply = {
            "serial": "TB-1",
            "password": 'a "secret"',
            "brokerUrl": zigbee.mqtt_url,
            "topicPrefix": "thermostats",
            "homeName": "Lake house",
            "roomSerials": ["TP-1", "TP-2"],
        }
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture
def config_path(tmp_path):
    return tmp_path / "bridge.toml"


@pytest.fixture
def run_connect(zigbee, server, config_path, ca_path):
    def invoke_command(*arguments, url=f"https://127.0.0.1:{server.server_port}/"):
        options = [
            "--config",
            config_path,
            "--ca-file",
            ca_path,
            "--zigbee2mqtt-url",
            zigbee.mqtt_url,
        ]
        return CliRunner().invoke(run_cli, ["connect", *options, url, "7kq2", "m9xd", *arguments])

    umask = os.umask(0o022)
    yield invoke_command
    os.umask(umask)


@pytest.fixture
def short_timeout(monkeypatch):
    monkeypatch.setattr(setup_requests, "ZIGBEE_TIMEOUT_SECONDS", 0.1)


def test_connect_writes_the_credentials(run_connect, config_path):
    run_connect()

    broker = load_bridge_config(config_path).bridge_broker
    assert (broker.username, broker.password) == ("TB-1", 'a "secret"')


def test_config_file_is_private(run_connect, config_path):
    run_connect()

    assert stat.S_IMODE(config_path.stat().st_mode) == 0o600


def test_code_typed_with_spaces_is_sent_whole(run_connect, server):
    run_connect()

    assert server.request_bodies == [{"code": "7kq2m9xd", "valves": []}]


@pytest.mark.parametrize(
    ("status", "reply", "expected_error"),
    [
        (404, {"code": "bridge_code_unknown"}, "The code is wrong"),
        (410, {"code": "bridge_code_used"}, "already been used"),
        (410, {"code": "bridge_code_expired"}, "has expired"),
        (429, {}, "too many attempts"),
        (502, "<html>", "answered 502"),
        (200, "<html>", "not a Tepore server"),
    ],
)
def test_refusal_is_named(run_connect, server, config_path, status, reply, expected_error):
    server.status, server.reply = status, reply

    result = run_connect()

    assert (expected_error in result.stderr, config_path.exists()) == (True, False)


def test_plain_http_to_another_computer_is_refused(run_connect):
    assert "not an https:// URL" in run_connect(url="http://heat.test").stderr


def test_server_with_an_untrusted_certificate_gets_no_code(run_connect, server, ca_path):
    trustme.CA().cert_pem.write_to_path(ca_path)

    result = run_connect()

    assert ("certificate verify failed" in result.stderr, server.request_bodies) == (True, [])


def test_authority_of_the_broker_does_not_replace_those_of_the_system(
    run_connect, ca_path, config_path, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(ca_path.rename(ca_path.with_name("system.pem"))))
    trustme.CA().cert_pem.write_to_path(ca_path)

    run_connect()

    assert config_path.exists()


def test_unreachable_server_is_named(run_connect):
    assert "Cannot reach the server" in run_connect(url=f"127.0.0.1:{find_free_port()}").stderr


@pytest.mark.usefixtures("short_timeout")
def test_unreachable_zigbee2mqtt_is_named_and_costs_no_code(run_connect, server):
    result = run_connect("--zigbee2mqtt-url", f"mqtt://127.0.0.1:{find_free_port()}")

    assert "Cannot connect to Zigbee2MQTT's broker" in result.stderr
    assert server.request_bodies == []


@pytest.mark.parametrize(
    ("state", "info", "expected_error"),
    [
        ("offline", {}, "Zigbee2MQTT is not running"),
        ("online", {"version": "2.9.1"}, "Update it to 2.15 or later"),
        ("online", {"config": {"advanced": {"output": "attribute"}}}, "publishes no JSON"),
        ("online", {"version": None}, "cannot be read"),
    ],
)
def test_unusable_zigbee2mqtt_is_named(run_connect, zigbee, state, info, expected_error):
    topic = uuid4().hex
    zigbee.publish_json(f"{topic}/bridge/state", {"state": state}, retain=True)
    zigbee.publish_json(f"{topic}/bridge/info", BRIDGE_INFO | info, retain=True)
    zigbee.publish_json(f"{topic}/bridge/devices", [], retain=True)

    result = run_connect("--base-topic", f"{zigbee.base_topic}/{topic}")

    assert expected_error in result.stderr


def test_upgrade_keeps_only_the_entries_that_became_no_room(run_connect, config_path):
    config_path.write_text((RELEASE_DIRECTORY / "bridge.toml").read_text())

    run_connect()

    [device] = load_bridge_config(config_path).devices
    assert (device.serial, device.server_broker.password) == ("TP-3", "third password")


@pytest.mark.parametrize(
    ("arguments", "expected_error"),
    [
        (["zigbee.test"], "URL: Must be a URL"),
        (["mqtts://zigbee.test", "--ca-file", "missing.pem"], "'--ca-file': Cannot load"),
    ],
)
def test_list_names_the_wrong_argument(arguments, expected_error):
    result = CliRunner().invoke(run_cli, ["list", *arguments])

    assert expected_error in result.stderr
