"""Mosquitto with the files of deploy/mosquitto, on free loopback ports."""

import getpass
import os
import shutil
from contextlib import contextmanager
from queue import Queue

import trustme
from paho.mqtt.client import Client
from paho.mqtt.enums import CallbackAPIVersion

from dev.stack.addresses import LOOPBACK_HOST, find_free_port, is_port_open
from dev.stack.child_process import ChildProcess
from dev.stack.polling import wait_until
from dev.stack.server_stack import DEPLOY_DIRECTORY

DOMAIN = "heat.example.com"
SERVER_PASSWORD = "server-password"
TIMEOUT_SECONDS = 30


class BrokerClient:
    def __init__(self, port, username, password, ca_file=None, client_id=""):
        self._replies = Queue()
        self._messages = Queue()
        self.mqtt = Client(CallbackAPIVersion.VERSION2, client_id, reconnect_on_failure=False)
        self.mqtt.username_pw_set(username, password)
        if ca_file:
            self.mqtt.tls_set(ca_file)
        self.mqtt.on_connect = lambda *arguments: self._replies.put(not arguments[3].is_failure)
        self.mqtt.on_disconnect = lambda *_: self._replies.put(False)
        self.mqtt.on_subscribe = lambda *_: self._replies.put(True)
        self.mqtt.on_message = lambda _client, _userdata, message: self._messages.put(message)
        self.mqtt.connect(LOOPBACK_HOST, port)
        self.mqtt.loop_start()
        self.is_accepted = self._replies.get(timeout=TIMEOUT_SECONDS)

    def subscribe(self, topic_filter):
        self.mqtt.subscribe(topic_filter, qos=1)
        self._replies.get(timeout=TIMEOUT_SECONDS)

    def publish(self, topic, payload="{}", retain=False):
        self.mqtt.publish(topic, payload, qos=1, retain=retain).wait_for_publish(TIMEOUT_SECONDS)

    def receive_message(self):
        return self._messages.get(timeout=TIMEOUT_SECONDS)


class ProductionBroker:
    """Started as the compose file starts it, with a certificate where the proxy would store it."""

    def __init__(self, directory):
        self.device_port, self._server_port = find_free_port(), find_free_port()
        self.input_directory = directory / "input"
        self.password_path = self.input_directory / "passwords" / "device-passwords"
        self._ca_file = str(directory / "ca.pem")
        self._log_path = directory / "mosquitto.log"
        working_directory = directory / "broker"
        working_directory.mkdir()
        script_path = self.input_directory / "mosquitto" / "start.sh"
        self._process = ChildProcess(
            ["sh", str(script_path), str(self.input_directory), getpass.getuser()],
            working_directory,
            os.environ | {"DOMAIN": DOMAIN, "MQTT_SERVER_PASSWORD": SERVER_PASSWORD},
            log_path=self._log_path,
        )
        self._clients = []

    def start(self):
        self._write_config()
        self.issue_proxy_certificate()
        self._process.start()
        wait_until(lambda: is_port_open(self._server_port), "the broker listens")

    def stop(self):
        self._process.kill()
        for client in self._clients:
            client.mqtt.loop_stop()

    @contextmanager
    def wait_for_reload(self):
        def count_reloads():
            return self._log_path.read_text().count("Reloading config")

        previous_count = count_reloads()
        yield
        wait_until(lambda: count_reloads() > previous_count, "the broker reloads")

    def issue_proxy_certificate(self):
        directory = self.input_directory / "proxy" / "caddy" / "certificates" / "issuer" / DOMAIN
        self.issue_certificate(directory / f"{DOMAIN}.crt", directory / f"{DOMAIN}.key")

    def issue_certificate(self, certificate_path, private_key_path):
        """Write a certificate of a new authority, the only one that later clients trust."""
        certificate_path.parent.mkdir(parents=True, exist_ok=True)
        authority = trustme.CA()
        certificate = authority.issue_cert(LOOPBACK_HOST)
        authority.cert_pem.write_to_path(self._ca_file)
        certificate.private_key_pem.write_to_path(private_key_path)
        certificate.cert_chain_pems[0].write_to_path(certificate_path)

    def connect_device(self, serial, password, client_id="", use_tls=True):
        ca_file = self._ca_file if use_tls else None
        self._clients.append(BrokerClient(self.device_port, serial, password, ca_file, client_id))
        return self._clients[-1]

    def connect_private_listener(self, username="server", password=SERVER_PASSWORD):
        self._clients.append(BrokerClient(self._server_port, username, password))
        return self._clients[-1]

    def _write_config(self):
        shutil.copytree(DEPLOY_DIRECTORY / "mosquitto", self.input_directory / "mosquitto")
        config_path = self.input_directory / "mosquitto" / "mosquitto.conf"
        config = (
            config_path.read_text()
            .replace("listener 8883", f"listener {self.device_port} {LOOPBACK_HOST}")
            .replace("listener 1883", f"listener {self._server_port} {LOOPBACK_HOST}")
        )
        # Started as root, Mosquitto would switch to a user that cannot read the directory.
        config_path.write_text(f"{config}user {getpass.getuser()}\n")
