"""Clients of the production broker."""

from queue import Queue

from paho.mqtt.client import Client
from paho.mqtt.enums import CallbackAPIVersion

from dev.stack.addresses import LOOPBACK_HOST
from dev.stack.production_broker import SERVER_PASSWORD, ProductionBroker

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


class BrokerWithClients(ProductionBroker):
    def __init__(self, directory):
        super().__init__(directory)
        self._clients = []

    def stop(self):
        super().stop()
        for client in self._clients:
            client.mqtt.loop_stop()

    def connect_device(self, serial, password, client_id="", use_tls=True):
        ca_file = self.ca_file if use_tls else None
        self._clients.append(BrokerClient(self.device_port, serial, password, ca_file, client_id))
        return self._clients[-1]

    def connect_private_listener(self, username="server", password=SERVER_PASSWORD):
        self._clients.append(BrokerClient(self.server_port, username, password))
        return self._clients[-1]
