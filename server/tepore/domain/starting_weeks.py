"""The programs offered after pairing. Each has a night setback."""

from datetime import time
from enum import StrEnum

from tepore.domain.program import WEEKDAYS, Band, DayProgram, Program

SATURDAY = 5


class RoomKind(StrEnum):
    LIVING = "living"
    KITCHEN = "kitchen"
    BEDROOM = "bedroom"
    BATHROOM = "bathroom"
    KIDS = "kids"
    OFFICE = "office"
    GUEST = "guest"


def _build_week(workday: dict[str, float], weekend: dict[str, float]) -> Program:
    days = []
    for weekday in WEEKDAYS:
        setpoints = workday if weekday < SATURDAY else weekend
        bands = (Band(time.fromisoformat(start), value) for start, value in setpoints.items())
        days.append(DayProgram(weekday, tuple(bands)))
    return Program(len(workday), tuple(days))


STARTING_WEEKS = {
    RoomKind.LIVING: _build_week(
        {"00:00": 16, "06:30": 19, "08:30": 17, "16:30": 20, "19:00": 20.5, "22:30": 16},
        {"00:00": 16, "08:00": 20, "12:00": 19.5, "16:30": 20, "19:00": 20.5, "23:00": 16},
    ),
    RoomKind.KITCHEN: _build_week(
        {"00:00": 16, "06:30": 20, "08:30": 17, "17:30": 19.5, "20:30": 18, "22:00": 16},
        {"00:00": 16, "08:00": 20, "10:00": 19, "17:30": 19.5, "20:30": 18, "22:00": 16},
    ),
    RoomKind.BEDROOM: _build_week(
        {"00:00": 16, "06:30": 18.5, "08:00": 16, "20:00": 17, "21:30": 18.5, "23:00": 16},
        {"00:00": 16, "08:00": 18.5, "09:30": 16, "20:00": 17, "22:00": 18.5, "23:30": 16},
    ),
    RoomKind.BATHROOM: _build_week(
        {"00:00": 17, "06:00": 22, "08:00": 18, "18:00": 19, "20:30": 21.5, "22:30": 17},
        {"00:00": 17, "07:30": 22, "10:00": 18, "18:00": 19, "20:30": 21.5, "23:00": 17},
    ),
    RoomKind.KIDS: _build_week(
        {"00:00": 17, "06:30": 20, "08:00": 17, "15:00": 20, "19:30": 19, "21:00": 17},
        {"00:00": 17, "07:30": 20, "12:00": 19.5, "15:00": 20, "19:30": 19, "21:30": 17},
    ),
    RoomKind.OFFICE: _build_week(
        {"00:00": 15, "08:00": 20, "18:00": 17, "21:00": 15},
        {"00:00": 15, "09:00": 17, "18:00": 16, "21:00": 15},
    ),
    RoomKind.GUEST: _build_week(
        {"00:00": 14, "08:00": 15, "17:00": 16, "22:00": 14},
        {"00:00": 14, "08:00": 15, "17:00": 16, "22:00": 14},
    ),
}
