"""Registers hardware with the server."""

import secrets

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tepore.clock import get_current_time
from tepore.domain.pairing_code import generate_pairing_code, parse_pairing_code
from tepore.domain.thermostat_config import create_default_config
from tepore.extensions import db
from tepore.models import Device
from tepore.schemas.device_messages import NO_CONFIG_VERSION, SERIAL_PATTERN
from tepore.services.transaction import commit


def find_device(serial: str) -> Device | None:
    return db.session.scalar(select(Device).where(Device.serial == serial))


def provision_device(serial: str | None = None, pairing_code: str | None = None) -> Device:
    device = add_device(serial, pairing_code)
    commit()
    return device


def add_device(serial: str | None = None, pairing_code: str | None = None) -> Device:
    """Insert a device, generating what is not given. Raise ValueError for a bad or used value."""
    serial = f"TP-{secrets.token_hex(6).upper()}" if serial is None else serial
    if not SERIAL_PATTERN.fullmatch(serial):
        raise ValueError(f"serial must be 1 to 64 letters, digits, '-' or '_', got {serial!r}.")
    code = generate_pairing_code() if pairing_code is None else parse_pairing_code(pairing_code)
    now = get_current_time()
    device = db.session.scalar(
        insert(Device)
        .values(
            serial=serial,
            pairing_code=code,
            config_version=NO_CONFIG_VERSION,
            unpaired_config=create_default_config("UTC", now),
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(Device)
    )
    if device is None:
        raise ValueError(f"serial {serial!r} or its pairing_code is already provisioned.")
    return device
