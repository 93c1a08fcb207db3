from dataclasses import dataclass
from datetime import UTC, date, datetime
from enum import StrEnum
from typing import Any, TypedDict
from uuid import UUID

from tepore.domain.holiday import Holiday
from tepore.domain.program import DEFAULT_PROGRAM, BandPeriod, Program


class StoredMode(StrEnum):
    """The mode that the user chose."""

    AUTO = "auto"
    TEMP_MANUAL = "tempManual"
    PERM_MANUAL = "permManual"


class ManualReason(StrEnum):
    """Makes a `mode` command a setback. Its values are also those of OverrideReason."""

    LEAVING_EARLY = "leavingEarly"
    HOME_LATE = "homeLate"


class OverrideKind(StrEnum):
    SETBACK = "setback"
    BOOST = "boost"
    HOLIDAY_PAUSE = "holidayPause"
    DAY_PROGRAM = "dayProgram"


class OverrideReason(StrEnum):
    """Names an override on screen. It has no effect on the setpoint."""

    LEAVING_EARLY = "leavingEarly"
    HOME_LATE = "homeLate"
    KEEP_WARM = "keepWarm"
    DIAL = "dial"


@dataclass(frozen=True)
class Override:
    """A setback and a boost have setpoint_c. A day program runs weekday's bands on local_date."""

    id: UUID
    kind: OverrideKind
    start_at: datetime
    end_at: datetime
    setpoint_c: float | None = None
    reason: OverrideReason | None = None
    local_date: date | None = None
    weekday: int | None = None

    def is_running(self, now: datetime) -> bool:
        return self.start_at <= now < self.end_at


# The overrides to add or replace, by id. None removes one.
OverrideChanges = dict[UUID, Override | None]


@dataclass(frozen=True)
class BandExtension:
    """Holds a band past its natural end. band is a copy, so program edits do not affect it."""

    band: BandPeriod
    until: datetime


@dataclass(frozen=True, kw_only=True)
class ThermostatConfig:
    """Everything that determines a thermostat's setpoint at any instant.

    Timed values stay stored after they expire, so read them through the functions that take `now`.
    mode_changed_at orders commands against dial turns. manual_change_at is compared with
    geo_away_since.

    A new field needs a default, which configs that were stored without it take.
    """

    time_zone: str
    powered: bool = True
    mode: StoredMode = StoredMode.AUTO
    mode_changed_at: datetime = datetime(1970, 1, 1, tzinfo=UTC)
    manual_change_at: datetime | None = None
    manual_setpoint_c: float | None = None
    manual_from: datetime | None = None
    manual_until: datetime | None = None
    # The id of the Frost only action that chose the mode, if one did.
    frost_only_id: UUID | None = None
    overrides: tuple[Override, ...] = ()
    extension: BandExtension | None = None
    holiday: Holiday | None = None
    geo_away_since: datetime | None = None
    offset_c: float = 0.0
    eco_setpoint_c: float = 16.0
    program: Program = DEFAULT_PROGRAM
    preheat_enabled: bool = False
    window_pause_enabled: bool = False
    # Ends a pause for an open window that began before it.
    heat_now_at: datetime | None = None
    # Changes with each pairing and unpairing, which makes the device forget its room.
    reset_at: datetime | None = None


class ConfigChanges(TypedDict, total=False):
    """Changed fields of a ThermostatConfig, as absolute values.

    Overrides change one by one, so that a pending command cannot restore one that has since ended.
    """

    time_zone: str
    powered: bool
    mode: StoredMode
    mode_changed_at: datetime
    manual_change_at: datetime | None
    manual_setpoint_c: float | None
    manual_from: datetime | None
    manual_until: datetime | None
    frost_only_id: UUID | None
    override_changes: OverrideChanges
    extension: BandExtension | None
    holiday: Holiday | None
    geo_away_since: datetime | None
    offset_c: float
    eco_setpoint_c: float
    program: Program
    preheat_enabled: bool
    window_pause_enabled: bool
    heat_now_at: datetime | None


def create_default_config(time_zone: str, now: datetime) -> ThermostatConfig:
    return ThermostatConfig(time_zone=time_zone, mode_changed_at=now)


def apply_changes(config: ThermostatConfig, changes: ConfigChanges) -> ThermostatConfig:
    values: dict[str, Any] = dict(changes)
    if override_changes := values.pop("override_changes", None):
        overrides_by_id = {override.id: override for override in config.overrides}
        overrides = filter(None, (overrides_by_id | override_changes).values())
        values["overrides"] = tuple(sorted(overrides, key=lambda item: (item.start_at, item.id)))
    # Twice as fast as dataclasses.replace, and one thermostat status calls this five times.
    return type(config)(**vars(config) | values)
