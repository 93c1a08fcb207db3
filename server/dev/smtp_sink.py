"""An SMTP server that delivers nothing: it prints each sign-in code and stores each message.

The latest message to a recipient is stored as JSON in `<mail_directory>/<recipient>.json`, and
the latest sign-in mail in `<recipient>.code.json`.
"""

import json
import re
import signal
from email import message_from_bytes, policy
from pathlib import Path
from urllib.parse import quote

import click
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.stack.addresses import LOOPBACK_HOST

SIGN_IN_CODE_PATTERN = re.compile(r"(?<!\d)\d{6}(?!\d)")


def get_message_path(mail_directory: Path, recipient: str) -> Path:
    return mail_directory / f"{quote(recipient, safe='')}.json"


def get_code_path(mail_directory: Path, recipient: str) -> Path:
    """Sign-in mail has a file of its own, so that an alert cannot replace an unread code."""
    return get_message_path(mail_directory, recipient).with_suffix(".code.json")


class StoringHandler:
    def __init__(self, mail_directory: Path) -> None:
        self._mail_directory = mail_directory

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(preferencelist=["plain"])
        subject, text = str(message["Subject"]), body.get_content() if body else ""
        code_match = SIGN_IN_CODE_PATTERN.search(text)
        code = code_match.group() if code_match else None
        for recipient in envelope.rcpt_tos:
            self._store_message(recipient, {"subject": subject, "text": text, "signInCode": code})
            summary = f"sign-in code {code}" if code else subject
            click.secho(f"Mail to {recipient}: {summary}", fg="green", bold=True)
        return "250 OK"

    def _store_message(self, recipient: str, content: dict[str, str | None]) -> None:
        get_path = get_code_path if content["signInCode"] else get_message_path
        path = get_path(self._mail_directory, recipient)
        temporary_path = path.with_suffix(".tmp")
        temporary_path.write_text(json.dumps(content))
        temporary_path.replace(path)


@click.command(help=__doc__)
@click.option("--port", type=int, required=True)
@click.option("--mail-directory", type=click.Path(file_okay=False, path_type=Path), required=True)
def run_sink(port: int, mail_directory: Path) -> None:
    mail_directory.mkdir(parents=True, exist_ok=True)
    handler = StoringHandler(mail_directory)
    Controller(handler, hostname=LOOPBACK_HOST, port=port, ready_timeout=30).start()
    signal.pause()


if __name__ == "__main__":
    run_sink()
