from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

DEFAULT_ANTIFREEZE_C = 7.0
MAX_ANTIFREEZE_C = 10.0
NIL_ID = UUID(int=0)


class HolidayAction(StrEnum):
    OFF = "off"
    ANTIFREEZE = "antifreeze"


class HolidayStatus(StrEnum):
    SCHEDULED = "scheduled"
    ACTIVE = "active"
    ENDED = "ended"
    CANCELLED = "cancelled"


@dataclass(frozen=True)
class Holiday:
    start_at: datetime
    end_at: datetime
    action: HolidayAction
    antifreeze_c: float = DEFAULT_ANTIFREEZE_C
    cancelled: bool = False
    # Shared by the rooms of one request. The default is for a protocol version 1 config.
    id: UUID = NIL_ID

    @property
    def setpoint_c(self) -> float | None:
        return self.antifreeze_c if self.action == HolidayAction.ANTIFREEZE else None

    def get_status(self, now: datetime) -> HolidayStatus:
        if self.cancelled:
            return HolidayStatus.CANCELLED
        if now < self.start_at:
            return HolidayStatus.SCHEDULED
        return HolidayStatus.ACTIVE if now < self.end_at else HolidayStatus.ENDED
