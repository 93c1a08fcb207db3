"""Claiming, renaming and unpairing thermostats."""

from collections.abc import Collection
from dataclasses import replace
from datetime import datetime
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, exists, func, select

from tepore.clock import get_current_time
from tepore.database_timeout import scale_reply_timeout
from tepore.domain.thermostat_config import (
    ConfigChanges,
    ThermostatConfig,
    apply_changes,
    create_default_config,
)
from tepore.domain.thermostat_status import find_next_status_change
from tepore.errors import ErrorCode, RequestError
from tepore.extensions import db
from tepore.limits import MAX_THERMOSTATS_PER_HOME
from tepore.models import Device, DeviceTelemetry, Home, Thermostat
from tepore.schemas.live_events import EventName
from tepore.services.bridges.layouts import remove_rooms
from tepore.services.history.activity import record_rename
from tepore.services.live_events import LiveEvent, emit_to_homes
from tepore.services.locks import lock_telemetry, lock_user
from tepore.services.thermostats.config_sync import (
    advance_config_version,
    publish_after_commit,
)
from tepore.services.thermostats.loading import lock_thermostats
from tepore.services.thermostats.thermostat_state import (
    ThermostatState,
    emit_thermostats_changed,
    get_thermostat_state,
)
from tepore.services.transaction import commit, run_after_commit

# Deleting a thermostat cascades to about 30,000 rows of history.
ROOMS_PER_TIMEOUT = 10


def find_owned_thermostat(user_id: UUID, pairing_code: str) -> ThermostatState | None:
    """Lock the user first, so that a retried claim waits for an attempt that is still running."""
    lock_user(user_id)
    thermostat_id = db.session.scalar(
        select(Thermostat.id)
        .join(Thermostat.device)
        .join(Home, Home.id == Thermostat.home_id)
        .where(Device.pairing_code == pairing_code, Home.owner_id == user_id)
    )
    return get_thermostat_state(thermostat_id, get_current_time()) if thermostat_id else None


def claim_thermostat(home: Home, pairing_code: str, name: str) -> ThermostatState:
    """Pair a device to `home`, which the caller has locked."""
    thermostat = add_thermostat(uuid4(), home, _lock_unclaimed_device(pairing_code), name, {})
    commit()
    return get_thermostat_state(thermostat.id, get_current_time())


def add_thermostat(
    thermostat_id: UUID, home: Home, device: Device, name: str, changes: ConfigChanges
) -> Thermostat:
    """Pair an online device with the default config plus `changes`, without committing."""
    now = get_current_time()
    telemetry = db.session.get(DeviceTelemetry, device.id)
    if telemetry is None or not telemetry.is_online(now):
        raise RequestError(ErrorCode.DEVICE_OFFLINE, "The device with this code is offline.")
    _check_thermostat_limit(home.id)
    default_config = _create_reset_config(home.time_zone, telemetry, now)
    config = apply_changes(default_config, changes | {"geo_away_since": home.geo_away_since})
    thermostat = Thermostat(
        id=thermostat_id,
        home_id=home.id,
        device=device,
        name=name,
        config=config,
        protocol_version=telemetry.protocol_version,
        next_change_at=find_next_status_change(config, now),
        created_at=now,
    )
    db.session.add(thermostat)
    advance_config_version(device, telemetry.config_version, now)
    publish_after_commit(device, config)
    db.session.flush()
    run_after_commit(partial(emit_thermostats_changed, [thermostat_id]))
    return thermostat


def rename_thermostat(thermostat: Thermostat, name: str, user_id: UUID) -> ThermostatState:
    if name != thermostat.name:
        record_rename(thermostat, name, user_id, get_current_time())
        thermostat.name = name
    run_after_commit(partial(emit_thermostats_changed, [thermostat.id]))
    commit()
    return get_thermostat_state(thermostat.id, get_current_time())


def unpair_thermostat(home: Home, thermostat_id: UUID) -> None:
    _unpair_thermostats(home, Thermostat.id == thermostat_id)
    commit()


def unpair_home_thermostats(home: Home) -> None:
    """Unpair every thermostat of a locked home, inside the caller's transaction."""
    _unpair_thermostats(home)


def unpair_devices(home: Home, serials: Collection[str]) -> None:
    """Unpair the given devices from a locked home, inside the caller's transaction."""
    _unpair_thermostats(home, Thermostat.device.has(Device.serial.in_(serials)))


def _lock_unclaimed_device(pairing_code: str) -> Device:
    device = db.session.scalar(
        select(Device)
        .where(Device.pairing_code == pairing_code)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if device is None:
        raise RequestError(ErrorCode.CODE_UNKNOWN, "No device has this code.")
    if db.session.scalar(select(exists().where(Thermostat.device_id == device.id))):
        raise RequestError(ErrorCode.ALREADY_CLAIMED, "The device with this code is paired.")
    return device


def _check_thermostat_limit(home_id: UUID) -> None:
    count_query = select(func.count()).where(Thermostat.home_id == home_id)
    if db.session.scalars(count_query).one() >= MAX_THERMOSTATS_PER_HOME:
        raise RequestError(
            ErrorCode.THERMOSTAT_LIMIT_REACHED,
            f"A home can have at most {MAX_THERMOSTATS_PER_HOME} thermostats.",
        )


def _create_reset_config(
    time_zone: str, telemetry: DeviceTelemetry, now: datetime
) -> ThermostatConfig:
    """Create a default config that also supersedes a dial turn stamped by a clock that is ahead."""
    config = create_default_config(time_zone, max(now, telemetry.dial_order or now))
    return replace(config, reset_at=now)


def _unpair_thermostats(home: Home, *criteria: ColumnElement[bool]) -> None:
    """Reset each device and delete its thermostat, whose commands and history cascade."""
    thermostats, now = lock_thermostats(Thermostat.home_id == home.id, *criteria)
    lock_telemetry([thermostat.device_id for thermostat in thermostats])
    serials_by_id = {thermostat.id: thermostat.device.serial for thermostat in thermostats}
    for thermostat in thermostats:
        device, telemetry = thermostat.device, thermostat.telemetry
        device.unpaired_config = _create_reset_config(thermostat.config.time_zone, telemetry, now)
        advance_config_version(device, telemetry.config_version, now)
        publish_after_commit(device, device.unpaired_config)
        db.session.delete(thermostat)
    with scale_reply_timeout(db.session.connection(), 1 + len(thermostats) // ROOMS_PER_TIMEOUT):
        db.session.flush()
    remove_rooms(home.id, serials_by_id.values())
    run_after_commit(partial(_emit_thermostats_removed, home.id, list(serials_by_id)))


def _emit_thermostats_removed(home_id: UUID, thermostat_ids: Collection[UUID]) -> None:
    now = get_current_time()
    payloads = [{"thermostat_id": each_id, "as_of": now} for each_id in thermostat_ids]
    emit_to_homes([(home_id, LiveEvent(EventName.THERMOSTAT_REMOVED, each)) for each in payloads])
