from enum import StrEnum


class CommandKind(StrEnum):
    SETPOINT = "setpoint"
    MODE = "mode"
    POWER = "power"
    EXTEND = "extend"
    HOLIDAY = "holiday"
    CANCEL_HOLIDAY = "cancelHoliday"
    OFFSET = "offset"
    ECO = "eco"
    PROGRAM = "program"
    SETBACK = "setback"
    BOOST = "boost"
    HOLIDAY_PAUSE = "holidayPause"
    DAY_PROGRAM = "dayProgram"
    FROST_ONLY = "frostOnly"
    END_ACTION = "endAction"
    PREHEAT = "preheat"
    WINDOW_PAUSE = "windowPause"
    HEAT_NOW = "heatNow"


class CommandStatus(StrEnum):
    PENDING = "pending"
    ACKED = "acked"
    FAILED = "failed"
