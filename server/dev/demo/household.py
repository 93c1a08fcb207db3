"""The demo's people and rooms, and what happened in each room."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, timedelta
from functools import partial
from uuid import NAMESPACE_OID, UUID, uuid5
from zoneinfo import ZoneInfo

from dev.demo.room_simulation import RoomSimulation
from dev.room_model import RoomParameters
from tepore.domain.program import WEEKDAYS
from tepore.domain.starting_weeks import SATURDAY, STARTING_WEEKS, RoomKind
from tepore.schemas.program import ProgramSchema

OWNER_EMAIL = "giulia@example.com"
MEMBER_EMAIL = "marco@example.com"
DISPLAY_NAMES = {OWNER_EMAIL: "Giulia", MEMBER_EMAIL: "Marco"}
TIME_ZONE = "Europe/Rome"
MAIN_HOME_NAME = "City house"
HOME_LOCATIONS = {MAIN_HOME_NAME: (45.4642, 9.19), "Lake house": (45.9876, 9.2618)}
SUNDAY = 6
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


def simulate_starting_week(kind: RoomKind, simulation: RoomSimulation, users: DemoUsers) -> None:
    simulation.send_command(users.owner_id, "program", **ProgramSchema().dump(STARTING_WEEKS[kind]))
    for day in simulation.list_remaining_dates():
        _simulate_commute(simulation, day)
        if day.weekday() == SATURDAY and simulation.run_until(day, "10:05"):
            end_at = simulation.get_instant(day, "13:00").isoformat()
            simulation.send_command(
                users.member_id, "setback", actionId=_get_action_id("out", day), endAt=end_at
            )
        if kind == RoomKind.KIDS and day.day % 3 == 0 and simulation.run_until(day, "18:20"):
            simulation.send_command(users.owner_id, "boost")


def plan_bank_holiday(simulation: RoomSimulation, users: DemoUsers, today: date) -> None:
    """Run the next Monday as a Sunday."""
    monday = today + timedelta(days=len(WEEKDAYS) - today.weekday())
    simulation.send_command(
        users.owner_id,
        "dayProgram",
        actionId=_get_action_id("bank holiday", monday),
        date=monday.isoformat(),
        weekday=SUNDAY,
    )


def simulate_kitchen(simulation: RoomSimulation, users: DemoUsers) -> None:
    """Ends while the room preheats for a band that starts in about an hour."""
    local_end = simulation.ends_at.astimezone(ZoneInfo(TIME_ZONE))
    warm_minute = (local_end.hour * 60 + local_end.minute) // 15 * 15 + 75
    candidate_minutes = (0, *((warm_minute + hours * 60) % 1440 for hours in (0, 3, 9, 15)))
    bands = [
        {
            "start": f"{minute // 60:02}:{minute % 60:02}",
            "setpointC": 21 if (minute - warm_minute) % 1440 < 180 else 17,
        }
        for minute in sorted(list(dict.fromkeys(candidate_minutes))[:4])
    ]
    days = [{"weekday": weekday, "bands": bands} for weekday in WEEKDAYS]
    simulation.send_command(users.owner_id, "program", scenarioCount=len(bands), days=days)
    simulate_room_in_auto(simulation, users)
    simulation.run_until(local_end.date(), f"{local_end:%H:%M}")
    simulation.send_command(users.owner_id, "preheat", preheatEnabled=True)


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


def _get_action_id(name: str, day: date) -> UUID:
    """Return the same id for every room, as one request to the home would."""
    return uuid5(NAMESPACE_OID, f"{name} {day}")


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
    has_window_contact: bool = False


ROOMS = (
    DemoRoom("TP-000101", MAIN_HOME_NAME, "Living", simulate_living_room),
    DemoRoom("TP-000102", MAIN_HOME_NAME, "Bedroom", simulate_room_in_auto),
    DemoRoom("TP-000103", MAIN_HOME_NAME, "Bathroom", simulate_bathroom),
    DemoRoom("TP-000107", MAIN_HOME_NAME, "Kitchen", simulate_kitchen, has_window_contact=True),
    DemoRoom("TP-000108", MAIN_HOME_NAME, "Kids", partial(simulate_starting_week, RoomKind.KIDS)),
    DemoRoom(
        "TP-000109", MAIN_HOME_NAME, "Office", partial(simulate_starting_week, RoomKind.OFFICE)
    ),
    DemoRoom("TP-000104", MAIN_HOME_NAME, "Spare room", simulate_room_in_auto, timedelta(hours=3)),
    DemoRoom("TP-000105", "Lake house", "Guest room", simulate_guest_room),
    DemoRoom("TP-000106", "Lake house", "Boathouse", simulate_boathouse),
)
