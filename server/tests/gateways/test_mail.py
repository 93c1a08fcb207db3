import asyncio
import socket
import ssl
from contextlib import ExitStack
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import MISSING

from dev.stack.addresses import LOOPBACK_HOST, find_free_port
from tepore.gateways.mail import MailDeliveryError, RecipientRefusedError, send_mail
from tepore.localization.languages import Language

RECIPIENT = "you@example.com"
PARAMETERS_BY_MESSAGE = {
    "alert": {"title": "Frost risk: غرفة", "body": "<b>Den</b> {home}"},
    "sign_in_code": {"code": "123456", "minutes": "10"},
    "invite": {
        "owner": "غرفة",
        "home": "Camera dell'ospite 🔥",
        "email": RECIPIENT,
        "days": "7",
        "link": "https://heat.example.com/join",
        "server": "https://heat.example.com",
    },
}


class RecordingHandler:
    def __init__(self, recipient_reply):
        self.recipient_reply = recipient_reply
        self.messages = []

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_port(app, monkeypatch):
    port = find_free_port()
    for name, value in {"suppress": False, "server": LOOPBACK_HOST, "port": port}.items():
        monkeypatch.setattr(app.extensions["mail"], name, value)
    return port


@pytest.fixture
def start_smtp_server(smtp_port):
    with ExitStack() as cleanup:

        def start_server(recipient_reply="250 OK", **options):
            controller = Controller(
                RecordingHandler(recipient_reply),
                LOOPBACK_HOST,
                smtp_port,
                ready_timeout=30,
                **options,
            )
            controller.start()
            cleanup.callback(controller.stop)
            return controller.handler.messages

        yield start_server


@pytest.fixture(params=[("use_tls", "tls_context"), ("use_ssl", "ssl_context")])
def tls_server(request, app, start_smtp_server, monkeypatch):
    client_option, server_option = request.param
    monkeypatch.setattr(app.extensions["mail"], client_option, True)
    authority = trustme.CA()
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    return authority, start_smtp_server(**{server_option: context})


def send_code():
    send_mail(RECIPIENT, "sign_in_code", Language.ENGLISH, **PARAMETERS_BY_MESSAGE["sign_in_code"])


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize(("message_name", "parameters"), PARAMETERS_BY_MESSAGE.items())
def test_message_arrives_intact(start_smtp_server, sent_mail, language, message_name, parameters):
    messages = start_smtp_server()

    send_mail(RECIPIENT, message_name, language, **parameters)

    text = messages[0].get_body("plain").get_content()
    assert [value for value in parameters.values() if value not in text] == []
    assert messages[0]["Subject"] == sent_mail[0].subject


@pytest.mark.parametrize(
    ("reply_code", "expected_type"), [(550, RecipientRefusedError), (450, MailDeliveryError)]
)
def test_refusal_is_classified_without_quoting_the_address(
    start_smtp_server, reply_code, expected_type
):
    start_smtp_server(f"{reply_code} {RECIPIENT} refused")

    with pytest.raises(MailDeliveryError) as raised:
        send_code()

    assert raised.type is expected_type
    assert RECIPIENT not in str(raised.value)


def test_stopped_server_is_a_delivery_error(smtp_port):
    with pytest.raises(MailDeliveryError, match="refused"):
        send_code()


def test_silent_server_times_out(smtp_port, monkeypatch):
    monkeypatch.setattr("tepore.gateways.mail.SMTP_TIMEOUT_SECONDS", 0.05)

    with (
        socket.create_server((LOOPBACK_HOST, smtp_port)),
        pytest.raises(MailDeliveryError, match="timed"),
    ):
        send_code()


def test_timeout_covers_the_whole_send(start_smtp_server, monkeypatch):
    async def answer_slowly(*_arguments):
        await asyncio.sleep(0.2)
        return MISSING

    for hook_name in ("handle_MAIL", "handle_RCPT", "handle_DATA"):
        monkeypatch.setattr(RecordingHandler, hook_name, answer_slowly, raising=False)
    monkeypatch.setattr("tepore.gateways.mail.SMTP_TIMEOUT_SECONDS", 0.3)
    start_smtp_server()

    with pytest.raises(MailDeliveryError, match="timed out"):
        send_code()


def test_message_counts_as_sent_if_quit_fails(start_smtp_server, monkeypatch):
    async def drop_connection(_handler, server, _session, _envelope):
        server.transport.abort()

    monkeypatch.setattr(RecordingHandler, "handle_QUIT", drop_connection, raising=False)
    messages = start_smtp_server()

    send_code()

    assert len(messages) == 1


def test_trusted_certificate_is_accepted(tls_server, monkeypatch):
    authority, messages = tls_server

    with authority.cert_pem.tempfile() as authority_path:
        monkeypatch.setenv("SSL_CERT_FILE", authority_path)
        send_code()

    assert len(messages) == 1


def test_untrusted_certificate_is_refused(tls_server):
    with pytest.raises(MailDeliveryError, match="CERTIFICATE_VERIFY_FAILED"):
        send_code()
