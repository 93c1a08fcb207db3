"""Sends e-mail through Flask-Mail."""

import smtplib
import socket
import ssl
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import suppress
from contextvars import copy_context

from flask import current_app, render_template
from flask_mail import Connection, Message

from tepore.localization.catalogs import translate_message
from tepore.localization.languages import Language

# For a whole send, name resolution included. Well inside the app's request timeout.
SMTP_TIMEOUT_SECONDS = 8


class MailDeliveryError(Exception):
    """The message was not accepted. The error text holds no address, so it can be logged."""


class RecipientRefusedError(MailDeliveryError):
    """The SMTP server refused the address permanently, so a retry cannot succeed."""


class VerifiedConnection(Connection):
    """Adds what Flask-Mail's connection lacks: a timeout and certificate verification."""

    _is_aborted = False

    def send_with_timeout(self, message: Message) -> None:
        """Send from another thread, because a socket's timeout restarts with each reply."""
        executor = ThreadPoolExecutor(1)
        sending = executor.submit(copy_context().run, self._connect_and_send, message)
        executor.shutdown(wait=False)
        if not wait([sending], SMTP_TIMEOUT_SECONDS).done:
            self._abort()
            raise TimeoutError(f"timed out after {SMTP_TIMEOUT_SECONDS} s")
        sending.result()

    def _connect_and_send(self, message: Message) -> None:
        with self:
            if not self._is_aborted:
                self.send(message)

    def _abort(self) -> None:
        self._is_aborted = True
        if self.host and (connection := self.host.sock):
            with suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)

    def __exit__(self, *_exception_details: object) -> None:
        # The reply to QUIT is not awaited: it cannot change whether the message was accepted.
        if self.host:
            with suppress(OSError):
                self.host.putcmd("quit")
            self.host.close()

    def configure_host(self) -> smtplib.SMTP:
        address = (self.mail.server, self.mail.port)
        if self.mail.use_ssl:
            host: smtplib.SMTP = smtplib.SMTP_SSL(
                *address, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
            )
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username:
            host.login(self.mail.username, self.mail.password)
        return host


def send_mail(
    recipient: str,
    message_name: str,
    language: Language,
    *,
    link: str | None = None,
    more_highlights: Sequence[str] = (),
    **parameters: object,
) -> None:
    """Send the message `message_name` of the mail catalog, as plain text and as HTML.

    With `link`, the message has a button, and needs the texts `link_label` and `link_help`.
    `more_highlights` are listed below the highlight.
    """
    texts = translate_message("mail", message_name, language, **parameters)
    values = {"link": link, "more_highlights": more_highlights, **texts}
    message = Message(
        subject=texts["subject"],
        recipients=[recipient],
        body=render_template("mail.txt", **values),
        html=render_template("mail.html", language=language, **values),
    )
    try:
        VerifiedConnection(current_app.extensions["mail"]).send_with_timeout(message)
    except smtplib.SMTPRecipientsRefused as error:
        ((reply_code, _reply_text),) = error.recipients.values()
        error_type = RecipientRefusedError if reply_code >= 500 else MailDeliveryError
        raise error_type(f"SMTP server answered RCPT TO with {reply_code}") from None
    except smtplib.SMTPResponseException as error:
        raise MailDeliveryError(f"{type(error).__name__} with code {error.smtp_code}") from None
    except OSError as error:
        raise MailDeliveryError(f"SMTP connection failed: {error}") from error
