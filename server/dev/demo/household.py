"""The demo's people and rooms, and what happened in each room."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from dev.demo.room_simulation import RoomSimulation
from dev.room_model import RoomParameters
from tepore.domain.program import WEEKDAYS

OWNER_EMAIL = "giulia@example.com"
MEMBER_EMAIL = "marco@example.com"
DISPLAY_NAMES = {OWNER_EMAIL: "Giulia", MEMBER_EMAIL: "Marco"}
TIME_ZONE = "Europe/Rome"
HOME_LOCATIONS = {"City flat": (45.4642, 9.19), "Lake house": (45.9876, 9.2618)}
SATURDAY = 5
UNINSULATED_ROOM = RoomParameters(heating_rate_c_per_h=6, mass_air_tau_h=3, air_outdoor_tau_h=5)
LIVING_BANDS = {"00:00": 17, "06:00": 20.5, "08:30": 19, "12:00": 20, "16:30": 21, "22:30": 17}


@dataclass(frozen=True)
class DemoUsers:
    owner_id: UUID
    member_id: UUID


def simulate_living_room(simulation: RoomSimulation, users: DemoUsers) -> None:
    bands = [{"start": start, "setpointC": value} for start, value in LIVING_BANDS.items()]
    days = [{"weekday": weekday, "bands": bands} for weekday in WEEKDAYS]
    simulation.send_command(users.member_id, "program", scenarioCount=len(bands), days=days)
    for day in simulation.list_remaining_dates():
        if day.day % 4 == 0 and simulation.run_until(day, "02:10"):
            simulation.run_offline(timedelta(minutes=35))
        _simulate_commute(simulation, day)
        if day.day % 2 == 0 and simulation.run_until(day, "19:40"):
            simulation.send_command(users.member_id, "setpoint", setpointC=22, is_acked=False)
        if day.day % 2 == 0 and simulation.run_until(day, "19:45"):
            simulation.turn_dial(21.5)
        if day.day % 2 == 1 and simulation.run_until(day, "18:10"):
            simulation.send_command(users.member_id, "setpoint", setpointC=21.5)
        if day.day % 3 != 0 and simulation.run_until(day, "22:10"):
            simulation.send_command(users.owner_id, "extend", minutes=60)


def simulate_room_in_auto(simulation: RoomSimulation, _users: DemoUsers) -> None:
    for day in simulation.list_remaining_dates():
        _simulate_commute(simulation, day)


def simulate_bathroom(simulation: RoomSimulation, users: DemoUsers) -> None:
    simulation.send_command(users.owner_id, "mode", mode="permManual", setpointC=22)
    simulate_room_in_auto(simulation, users)


def simulate_guest_room(simulation: RoomSimulation, users: DemoUsers) -> None:
    departure_date = simulation.list_remaining_dates()[-3]
    simulation.run_until(departure_date, "08:15")
    simulation.send_command(
        users.owner_id,
        "holiday",
        startAt=simulation.get_instant(departure_date, "09:00").isoformat(),
        endAt=simulation.get_instant(departure_date + timedelta(days=10), "18:00").isoformat(),
        action="antifreeze",
        antifreezeC=7,
    )


def simulate_boathouse(simulation: RoomSimulation, users: DemoUsers) -> None:
    simulation.room.parameters = UNINSULATED_ROOM
    simulation.run_until(simulation.list_remaining_dates()[-7], "17:20")
    simulation.send_command(users.member_id, "power", powered=False)


def _simulate_commute(simulation: RoomSimulation, day: date) -> None:
    # Only a whole absence is simulated, because no real phone would end one still in progress.
    if day.weekday() < SATURDAY and simulation.get_instant(day, "15:50") <= simulation.ends_at:
        simulation.run_until(day, "08:35")
        simulation.set_geo_away(True)
        simulation.run_until(day, "15:50")
        simulation.set_geo_away(False)


@dataclass(frozen=True)
class DemoRoom:
    serial: str
    home_name: str
    name: str
    simulate_past: Callable[[RoomSimulation, DemoUsers], None]
    offline_duration: timedelta = timedelta()


ROOMS = (
    DemoRoom("TP-000101", "City flat", "Living", simulate_living_room),
    DemoRoom("TP-000102", "City flat", "Bedroom", simulate_room_in_auto),
    DemoRoom("TP-000103", "City flat", "Bathroom", simulate_bathroom),
    DemoRoom("TP-000104", "City flat", "Study", simulate_room_in_auto, timedelta(hours=3)),
    DemoRoom("TP-000105", "Lake house", "Guest room", simulate_guest_room),
    DemoRoom("TP-000106", "Lake house", "Boathouse", simulate_boathouse),
)
