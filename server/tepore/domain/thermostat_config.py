from dataclasses import dataclass, replace
from datetime import UTC, datetime
from enum import StrEnum
from typing import TypedDict

from tepore.domain.holiday import Holiday
from tepore.domain.program import DEFAULT_PROGRAM, BandPeriod, Program


class StoredMode(StrEnum):
    """The mode that the user chose."""

    AUTO = "auto"
    TEMP_MANUAL = "tempManual"
    PERM_MANUAL = "permManual"


class ManualReason(StrEnum):
    """Marks a Temporary Manual override as a setback."""

    LEAVING_EARLY = "leavingEarly"
    HOME_LATE = "homeLate"


@dataclass(frozen=True)
class BandExtension:
    """Holds a band past its natural end. band is a copy, so program edits do not affect it."""

    band: BandPeriod
    until: datetime


@dataclass(frozen=True, kw_only=True)
class ThermostatConfig:
    """Everything that determines a thermostat's setpoint at any instant.

    Overrides stay stored after they expire, so read them through the functions that take `now`.
    mode_changed_at orders commands against dial turns. manual_change_at is compared with
    geo_away_since; unlike mode_changed_at, a setback leaves it as it is.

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
    manual_reason: ManualReason | None = None
    extension: BandExtension | None = None
    holiday: Holiday | None = None
    geo_away_since: datetime | None = None
    offset_c: float = 0.0
    eco_setpoint_c: float = 16.0
    program: Program = DEFAULT_PROGRAM


class ConfigChanges(TypedDict, total=False):
    """Changed fields of a ThermostatConfig, as absolute values."""

    time_zone: str
    powered: bool
    mode: StoredMode
    mode_changed_at: datetime
    manual_change_at: datetime | None
    manual_setpoint_c: float | None
    manual_from: datetime | None
    manual_until: datetime | None
    manual_reason: ManualReason | None
    extension: BandExtension | None
    holiday: Holiday | None
    geo_away_since: datetime | None
    offset_c: float
    eco_setpoint_c: float
    program: Program


def create_default_config(time_zone: str, now: datetime) -> ThermostatConfig:
    return ThermostatConfig(time_zone=time_zone, mode_changed_at=now)


def apply_changes(config: ThermostatConfig, changes: ConfigChanges) -> ThermostatConfig:
    return replace(config, **changes)
