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


class CommandStatus(StrEnum):
    PENDING = "pending"
    ACKED = "acked"
    FAILED = "failed"
