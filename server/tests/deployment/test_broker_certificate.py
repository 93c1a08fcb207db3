from contextlib import suppress
from ssl import SSLError

from dev.stack.polling import wait_until


def is_accepted_after_reloads(broker, password):
    """The broker can reload between the writes of key and certificate, and then reloads again."""

    def connect_device():
        with suppress(SSLError, ConnectionError):
            return broker.connect_device("TP-1", password)

    return wait_until(connect_device, "the new certificate is served").is_accepted


def test_renewed_proxy_certificate_is_served(production_broker, passwords):
    with production_broker.wait_for_reload():
        production_broker.issue_proxy_certificate()

    assert is_accepted_after_reloads(production_broker, passwords["TP-1"])


def test_certificate_of_the_operator_outranks_that_of_the_proxy(production_broker, passwords):
    directory = production_broker.input_directory / "secrets"

    with production_broker.wait_for_reload():
        production_broker.issue_certificate(
            directory / "certificate.pem", directory / "private-key.pem"
        )

    assert is_accepted_after_reloads(production_broker, passwords["TP-1"])
