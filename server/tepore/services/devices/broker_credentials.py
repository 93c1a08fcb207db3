"""Each device's MQTT password. The database holds its hash, in Mosquitto's own format."""

import hashlib
import secrets
from base64 import b64encode

from sqlalchemy import select

from tepore.extensions import db
from tepore.models import Device
from tepore.services.transaction import commit

# The parameters of `mosquitto_passwd`. A random password of 192 bits needs no slower hash.
HASH_ITERATION_COUNT = 101
SALT_BYTES = 12
PASSWORD_BYTES = 24


def issue_broker_password(device: Device) -> str:
    """Replace the device's password and return the new one, which is not stored."""
    password = secrets.token_hex(PASSWORD_BYTES)
    device.broker_password_hash = hash_broker_password(password)
    commit()
    return password


def revoke_broker_password(device: Device) -> None:
    device.broker_password_hash = None
    commit()


def build_password_file() -> str:
    """Return the content of Mosquitto's `password_file` for all devices that are not revoked."""
    rows = db.session.execute(
        select(Device.serial, Device.broker_password_hash)
        .where(Device.broker_password_hash.is_not(None))
        .order_by(Device.serial)
    )
    return "".join(f"{serial}:{password_hash}\n" for serial, password_hash in rows)


def hash_broker_password(password: str) -> str:
    salt = secrets.token_bytes(SALT_BYTES)
    digest = hashlib.pbkdf2_hmac("sha512", password.encode(), salt, HASH_ITERATION_COUNT)
    return f"$7${HASH_ITERATION_COUNT}${b64encode(salt).decode()}${b64encode(digest).decode()}"
