"""Loopback servers that answer with the documented replies of APNs and FCM."""

import json
import socketserver
import threading
from collections import deque
from contextlib import contextmanager
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded

APNS_KEY = ec.generate_private_key(ec.SECP256R1())
FCM_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
FCM_ACCESS_TOKEN = "access-token"


@dataclass
class Reply:
    status: int = 200
    body: dict | None = None
    headers: dict = field(default_factory=dict)

    def encode_body(self):
        return b"" if self.body is None else json.dumps(self.body).encode()


@dataclass
class ReceivedRequest:
    path: str
    headers: dict
    body: dict


class PushServer(socketserver.ThreadingTCPServer):
    """Records each request and answers with the next queued reply, or with success."""

    daemon_threads = True

    def __init__(self, handler_class):
        super().__init__(("127.0.0.1", 0), handler_class)
        self.url = f"http://127.0.0.1:{self.server_address[1]}"
        self.requests = []
        self.replies = deque()
        self.drops_connections = False
        self.connections = []

    def verify_request(self, request, client_address):
        self.connections.append(request)
        return not self.drops_connections

    def answer_request(self, path, headers, body):
        self.requests.append(ReceivedRequest(path, headers, json.loads(body)))
        return self.replies.popleft() if self.replies else Reply()


class ApnsHandler(socketserver.BaseRequestHandler):
    """Speaks HTTP/2 only, as APNs does."""

    def handle(self):
        self.connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        self.connection.initiate_connection()
        while data := self.request.recv(65535):
            for event in self.connection.receive_data(data):
                self.handle_event(event)
            self.request.sendall(self.connection.data_to_send())

    def handle_event(self, event):
        if isinstance(event, RequestReceived):
            self.headers, self.body = dict(event.headers), b""
        elif isinstance(event, DataReceived):
            self.body += event.data
            self.connection.acknowledge_received_data(len(event.data), event.stream_id)
        elif isinstance(event, StreamEnded):
            reply = self.server.answer_request(self.headers[":path"], self.headers, self.body)
            self.connection.send_headers(event.stream_id, [(":status", str(reply.status))])
            self.connection.send_data(event.stream_id, reply.encode_body(), end_stream=True)


class FcmHandler(BaseHTTPRequestHandler):
    """Serves both Google's OAuth token endpoint and FCM's send endpoint."""

    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        if self.path == "/token":
            reply = Reply(body={"access_token": FCM_ACCESS_TOKEN, "expires_in": 3600})
        else:
            headers = {name.lower(): value for name, value in self.headers.items()}
            reply = self.server.answer_request(self.path, headers, body)
        self.send_response_only(reply.status)
        for name, value in reply.headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(reply.encode_body())


@contextmanager
def run_push_server(handler_class):
    with PushServer(handler_class) as server:
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        yield server
        server.shutdown()


def serialize_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def write_service_account_file(directory, server):
    path = directory / "service-account.json"
    service_account = {
        "type": "service_account",
        "project_id": "tepore-test",
        "client_email": "sender@example.com",
        "private_key": serialize_private_key(FCM_KEY),
        "token_uri": f"{server.url}/token",
    }
    path.write_text(json.dumps(service_account))
    return str(path)
