"""What a user can ask of a thermostat."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID, uuid4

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
class CancelHolidayRequest:
    pass


@dataclass(frozen=True)
class HeatNowRequest:
    """Ends the pause for an open window."""


@dataclass(frozen=True)
class SettingRequest:
    """Sets config fields to the given values, such as power, eco or the program."""

    changes: ConfigChanges


@dataclass(frozen=True)
class ActionRequest:
    """Creates the action with action_id, or edits it in a room that has it."""

    action_id: UUID = field(default_factory=uuid4, kw_only=True)


@dataclass(frozen=True)
class HolidayRequest(ActionRequest):
    start_at: datetime
    end_at: datetime
    action: HolidayAction
    antifreeze_c: float = DEFAULT_ANTIFREEZE_C


@dataclass(frozen=True)
class SetbackRequest(ActionRequest):
    start_at: datetime | None = None
    end_at: datetime | None = None
    setpoint_c: float | None = None
    reason: ManualReason | None = None


@dataclass(frozen=True)
class BoostRequest(ActionRequest):
    start_at: datetime | None = None
    end_at: datetime | None = None
    setpoint_c: float | None = None
    minutes: int | None = None
    reason: str | None = None


@dataclass(frozen=True)
class HolidayPauseRequest(ActionRequest):
    end_at: datetime
    start_at: datetime | None = None


@dataclass(frozen=True)
class DayProgramRequest(ActionRequest):
    local_date: date
    weekday: int


@dataclass(frozen=True)
class FrostOnlyRequest(ActionRequest):
    pass


@dataclass(frozen=True)
class EndActionRequest:
    action_ids: Sequence[UUID]


OverrideRequest = SetbackRequest | BoostRequest | HolidayPauseRequest | DayProgramRequest
CommandRequest = (
    SetpointRequest
    | ModeRequest
    | ExtendRequest
    | HolidayRequest
    | CancelHolidayRequest
    | HeatNowRequest
    | SettingRequest
    | OverrideRequest
    | FrostOnlyRequest
    | EndActionRequest
)
