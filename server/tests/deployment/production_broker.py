"""Mosquitto with the files of deploy/mosquitto, on free loopback ports."""

import getpass
import shutil
import signal
from queue import Queue

import trustme
from paho.mqtt.client import Client
from paho.mqtt.enums import CallbackAPIVersion

from dev.stack.addresses import LOOPBACK_HOST, find_free_port, is_port_open
from dev.stack.child_process import ChildProcess
from dev.stack.polling import wait_until
from dev.stack.server_stack import DEPLOY_DIRECTORY
from tepore.services.devices.broker_credentials import hash_broker_password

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
    def __init__(self, directory):
        self.device_port, self._server_port = find_free_port(), find_free_port()
        self._directory = directory
        self._secrets_directory = directory / "secrets"
        self._ca_file = str(directory / "ca.pem")
        self._log_path = directory / "mosquitto.log"
        self._process = ChildProcess(
            ["mosquitto", "-c", "mosquitto.conf"], directory, log_path=self._log_path
        )
        self._clients = []

    def start(self):
        self._write_config()
        self._write_secrets()
        self._process.start()
        wait_until(lambda: is_port_open(self._server_port), "the broker listens")

    def stop(self):
        self._process.kill()
        for client in self._clients:
            client.mqtt.loop_stop()

    def load_device_passwords(self, content):
        def count_reloads():
            return self._log_path.read_text().count("Reloading config")

        previous_count = count_reloads()
        (self._secrets_directory / "device-passwords").write_text(content)
        self._process.list_process_tree()[0].send_signal(signal.SIGHUP)
        wait_until(lambda: count_reloads() > previous_count, "the broker reloads")

    def connect_device(self, serial, password, client_id="", use_tls=True):
        ca_file = self._ca_file if use_tls else None
        self._clients.append(BrokerClient(self.device_port, serial, password, ca_file, client_id))
        return self._clients[-1]

    def connect_private_listener(self, username="server", password=SERVER_PASSWORD):
        self._clients.append(BrokerClient(self._server_port, username, password))
        return self._clients[-1]

    def _write_config(self):
        shutil.copytree(DEPLOY_DIRECTORY / "mosquitto", self._directory, dirs_exist_ok=True)
        config_path = self._directory / "mosquitto.conf"
        config = (
            config_path.read_text()
            .replace("listener 8883", f"listener {self.device_port} {LOOPBACK_HOST}")
            .replace("listener 1883", f"listener {self._server_port} {LOOPBACK_HOST}")
        )
        # Started as root, Mosquitto would switch to a user that cannot read the directory.
        config_path.write_text(f"{config}user {getpass.getuser()}\n")

    def _write_secrets(self):
        self._secrets_directory.mkdir(exist_ok=True)
        authority = trustme.CA()
        certificate = authority.issue_cert(LOOPBACK_HOST)
        authority.cert_pem.write_to_path(self._ca_file)
        certificate.cert_chain_pems[0].write_to_path(self._secrets_directory / "certificate.pem")
        certificate.private_key_pem.write_to_path(self._secrets_directory / "private-key.pem")
        server_entry = f"server:{hash_broker_password(SERVER_PASSWORD)}\n"
        (self._secrets_directory / "server-passwords").write_text(server_entry)
        (self._secrets_directory / "device-passwords").touch()
