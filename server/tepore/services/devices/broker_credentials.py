"""The MQTT passwords of devices and bridges. The database holds hashes in Mosquitto's format."""

import hashlib
import hmac
import secrets
from base64 import b64decode, b64encode
from pathlib import Path

from flask import current_app
from sqlalchemy import func, literal, select, union_all
from sqlalchemy.dialects.postgresql import aggregate_order_by

from tepore.device.state_store import write_file_atomically
from tepore.extensions import db
from tepore.models import Bridge, Device
from tepore.services.transaction import commit

# The parameters of `mosquitto_passwd`. A random password of 192 bits needs no slower hash.
HASH_ITERATION_COUNT = 101
SALT_BYTES = 12
PASSWORD_BYTES = 24


def generate_broker_password() -> str:
    return secrets.token_hex(PASSWORD_BYTES)


def issue_broker_password(device: Device) -> str:
    """Replace the device's password and return the new one, which is not stored."""
    password = generate_broker_password()
    device.broker_password_hash = hash_broker_password(password)
    commit()
    return password


def revoke_broker_password(device: Device) -> None:
    device.broker_password_hash = None
    commit()


def build_password_file() -> str:
    """Return the content of Mosquitto's `password_file`, without the revoked devices."""
    clients = union_all(
        select(Device.serial, Device.broker_password_hash),
        select(Bridge.serial, Bridge.broker_password_hash),
    ).subquery()
    # A revoked device's line is NULL, which string_agg skips.
    line = clients.c.serial + ":" + clients.c.broker_password_hash + "\n"
    content = func.string_agg(line, aggregate_order_by(literal(""), clients.c.serial.collate("C")))
    return db.session.scalar(select(content)) or ""


def export_broker_passwords() -> None:
    """Bring BROKER_PASSWORD_FILE up to date. The broker reloads it when its content changes."""
    if current_app.config["BROKER_PASSWORD_FILE"] is None:
        return
    path = Path(current_app.config["BROKER_PASSWORD_FILE"])
    content = build_password_file().encode()
    if not path.exists() or path.read_bytes() != content:
        write_file_atomically(path, content)


def hash_broker_password(password: str, salt: bytes | None = None) -> str:
    salt = salt or secrets.token_bytes(SALT_BYTES)
    encoded_password = password.encode(errors="replace")
    digest = hashlib.pbkdf2_hmac("sha512", encoded_password, salt, HASH_ITERATION_COUNT)
    return f"$7${HASH_ITERATION_COUNT}${b64encode(salt).decode()}${b64encode(digest).decode()}"


def is_broker_password_valid(password: str | None, password_hash: str | None) -> bool:
    if password is None or password_hash is None:
        return False
    salt = b64decode(password_hash.split("$")[3])
    return hmac.compare_digest(hash_broker_password(password, salt), password_hash)
