"""Creates the demo household, unless it exists, and prints its test logins."""

from datetime import datetime, timedelta

import click
import requests
from dateutil.relativedelta import relativedelta
from sqlalchemy import exists, select

from dev.demo import household
from dev.demo.household import ROOMS, TIME_ZONE, DemoUsers
from dev.demo.room_simulation import RoomSimulation
from dev.device_simulator.simulated_thermostat import FIRMWARE_VERSION
from tepore.app import create_app
from tepore.clock import get_current_time
from tepore.device.relay_driver import MIN_RELAY_SECONDS
from tepore.domain.history import Reading
from tepore.domain.history_periods import get_day_start
from tepore.domain.local_time import get_local_date
from tepore.domain.protocol import PROTOCOL_VERSION
from tepore.extensions import db
from tepore.models import Device, DeviceTelemetry, Home, Membership, Thermostat, User
from tepore.schemas.device_messages import TelemetryMessage
from tepore.services.devices.provisioning import find_device, provision_device
from tepore.services.devices.reports import TelemetryReport
from tepore.services.devices.telemetry import record_telemetry
from tepore.services.history.recording import record_telemetry_batch
from tepore.services.thermostats.config_sync import advance_config_version, publish_after_commit


@click.command(help=__doc__)
@click.option("--simulator-url", required=True, help="The device simulator's control API.")
def seed_demo(simulator_url: str) -> None:
    with create_app().app_context():
        if not is_seeded():
            click.echo("Simulating the demo's history...")
            create_household()
        _connect_devices(simulator_url)
    click.secho(
        f"Demo login: {household.OWNER_EMAIL} (second member: {household.MEMBER_EMAIL}). "
        "Its sign-in code is printed here.",
        bold=True,
    )


def is_seeded() -> bool:
    serials = [room.serial for room in ROOMS]
    has_thermostat = exists().where(Thermostat.device_id == Device.id, Device.serial.in_(serials))
    has_home = exists().where(Home.owner_id == User.id, User.email == household.OWNER_EMAIL)
    return db.session.scalars(select(has_thermostat | has_home)).one()


def create_household() -> None:
    """Store the demo in one transaction, which `record_telemetry` commits."""
    devices = {room: find_device(room.serial) or provision_device(room.serial) for room in ROOMS}
    now = get_current_time()
    # From the start of last month, so that this month has a period to be compared with.
    first_date = get_local_date(now, TIME_ZONE) + relativedelta(months=-1, day=1)
    starts_at = get_day_start(first_date, TIME_ZONE)
    users = DemoUsers(*(_ensure_user(email, starts_at).id for email in household.DISPLAY_NAMES))
    homes = {
        name: _create_home(name, users, starts_at + timedelta(seconds=index))
        for index, name in enumerate(household.HOME_LOCATIONS)
    }
    reports = []
    for index, (room, device) in enumerate(devices.items()):
        # Distinct creation times keep the rooms in the order of ROOMS.
        paired_at = starts_at + timedelta(seconds=index)
        simulation = RoomSimulation(TIME_ZONE, paired_at, now - room.offline_duration)
        room.simulate_past(simulation, users)
        if room.home_name == household.MAIN_HOME_NAME:
            household.plan_bank_holiday(simulation, users, get_local_date(now, TIME_ZONE))
        simulation.run_to_end()
        _store_thermostat(room.name, homes[room.home_name], device, simulation)
        reports.append(_build_report(device, simulation.readings[-1]))
    record_telemetry(reports)


def _ensure_user(email: str, created_at: datetime) -> User:
    user = db.session.scalar(select(User).filter_by(email=email))
    user = user or User(email=email, created_at=created_at)
    user.display_name = household.DISPLAY_NAMES[email]
    db.session.add(user)
    db.session.flush()
    return user


def _create_home(name: str, users: DemoUsers, created_at: datetime) -> Home:
    home = Home(name=name, owner_id=users.owner_id, time_zone=TIME_ZONE, created_at=created_at)
    home.lat, home.lng = household.HOME_LOCATIONS[name]
    home.geo_enabled = True
    home.memberships = [
        Membership(user_id=user_id, created_at=created_at + timedelta(seconds=index))
        for index, user_id in enumerate((users.owner_id, users.member_id))
    ]
    db.session.add(home)
    db.session.flush()
    return home


def _store_thermostat(name: str, home: Home, device: Device, simulation: RoomSimulation) -> None:
    thermostat = Thermostat(
        id=simulation.thermostat_id,
        home_id=home.id,
        device=device,
        name=name,
        config=simulation.config,
        protocol_version=PROTOCOL_VERSION,
        next_change_at=simulation.now,
        created_at=simulation.readings[0].reported_at,
    )
    db.session.add(thermostat)
    advance_config_version(device, device.config_version, get_current_time())
    publish_after_commit(device, simulation.config)
    db.session.flush()
    db.session.add_all(simulation.activity_rows)
    record_telemetry_batch(simulation.readings)


def _build_report(device: Device, reading: Reading) -> TelemetryReport:
    message = TelemetryMessage(
        config_version=device.config_version,
        measured_raw_c=reading.measured_c,
        heating_active=reading.heating_active,
        firmware_version=FIRMWARE_VERSION,
        protocol_version=PROTOCOL_VERSION,
    )
    return TelemetryReport(device.serial, message, reading.reported_at)


def _connect_devices(simulator_url: str) -> None:
    """Have each online room continue from its last reported temperature."""
    rooms = {room.serial: room for room in ROOMS if not room.offline_duration}
    query = select(Device.serial, DeviceTelemetry.measured_raw_c).join(DeviceTelemetry)
    for serial, measured_raw_c in db.session.execute(query.where(Device.serial.in_(rooms))):
        body = {"serial": serial, "hasWindowContact": rooms[serial].has_window_contact}
        if measured_raw_c is not None:
            body["rawTemperatureC"] = measured_raw_c
        requests.post(f"{simulator_url}/devices", json=body, timeout=30).raise_for_status()
        # A device that was already running would take the step in temperature for an open window.
        device_url = f"{simulator_url}/devices/{serial}"
        requests.post(f"{device_url}/restart", timeout=30).raise_for_status()
        skip_body = {"skipSeconds": MIN_RELAY_SECONDS}
        requests.patch(device_url, json=skip_body, timeout=30).raise_for_status()


if __name__ == "__main__":
    seed_demo()
