"""What a user can ask of a thermostat."""

from dataclasses import dataclass
from datetime import datetime

from tepore.domain.holiday import DEFAULT_ANTIFREEZE_C, HolidayAction
from tepore.domain.thermostat_config import ConfigChanges, ManualReason, StoredMode


@dataclass(frozen=True)
class SetpointRequest:
    setpoint_c: float


@dataclass(frozen=True)
class ModeRequest:
    mode: StoredMode
    setpoint_c: float | None = None
    manual_until: datetime | None = None
    manual_from: datetime | None = None
    manual_reason: ManualReason | None = None


@dataclass(frozen=True)
class ExtendRequest:
    minutes: int


@dataclass(frozen=True)
class HolidayRequest:
    start_at: datetime
    end_at: datetime
    action: HolidayAction
    antifreeze_c: float = DEFAULT_ANTIFREEZE_C


@dataclass(frozen=True)
class CancelHolidayRequest:
    pass


@dataclass(frozen=True)
class SettingRequest:
    """Sets config fields to the given values: power, offset, eco or the program."""

    changes: ConfigChanges


CommandRequest = (
    SetpointRequest
    | ModeRequest
    | ExtendRequest
    | HolidayRequest
    | CancelHolidayRequest
    | SettingRequest
)
