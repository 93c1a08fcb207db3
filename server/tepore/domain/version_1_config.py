"""The config of protocol version 1, which has one manual interval and no overrides."""

from dataclasses import dataclass, replace
from datetime import datetime

from tepore.domain.effective_setpoint import get_eco_setpoint, get_effective_setpoint
from tepore.domain.holiday import NIL_ID
from tepore.domain.mode_changes import AUTO_MODE_CHANGES
from tepore.domain.override_changes import MAX_OVERRIDE_DURATION
from tepore.domain.overrides import (
    find_boost,
    find_next_setback,
    find_open_holiday,
    find_setback,
    get_stored_mode,
    is_geo_away_in_force,
    is_holiday_active,
    is_manual_in_force,
)
from tepore.domain.thermostat_config import (
    ManualReason,
    Override,
    OverrideKind,
    OverrideReason,
    StoredMode,
    ThermostatConfig,
    apply_changes,
)


@dataclass(frozen=True, kw_only=True)
class Version1Config(ThermostatConfig):
    """With a manual_reason, Temporary Manual is capped at the band's setpoint."""

    manual_reason: ManualReason | None = None


def convert_to_version_1(config: ThermostatConfig, now: datetime) -> Version1Config:
    """Put what is in force at now, or else the next setback, into the manual interval.

    The result gives config's setpoints until the next override boundary at least. The server
    converts again at each boundary.
    """
    converted = replace(Version1Config(**vars(config)), overrides=())
    setback = find_setback(config, now)
    if boost := find_boost(config, now):
        return _hold_setpoint(converted, config, boost, now)
    if setback and is_manual_in_force(config, now):
        is_lower = (setback.setpoint_c or 0) < (config.manual_setpoint_c or 0)
        is_needed = is_lower and not is_holiday_active(config, now)
        return _hold_setpoint(converted, config, setback, now) if is_needed else converted
    if setback is None and get_stored_mode(config, now) == StoredMode.AUTO:
        setback = find_next_setback(config, now)
    if setback is None or setback.setpoint_c is None:
        return converted
    setpoint_c = setback.setpoint_c
    if is_geo_away_in_force(config, now):
        setpoint_c = min(setpoint_c, get_eco_setpoint(config))
    return replace(
        converted,
        mode=StoredMode.TEMP_MANUAL,
        manual_setpoint_c=setpoint_c,
        manual_from=setback.start_at if setback.start_at > now else None,
        manual_until=setback.end_at,
        manual_reason=ManualReason.HOME_LATE
        if setback.reason == OverrideReason.HOME_LATE
        else ManualReason.LEAVING_EARLY,
    )


def convert_version_1_setback(config: ThermostatConfig, reason: ManualReason) -> ThermostatConfig:
    """Turn a Temporary Manual that has a reason into a setback beside Auto."""
    if config.manual_until is None or config.manual_setpoint_c is None:
        return config
    setback = Override(
        NIL_ID,
        OverrideKind.SETBACK,
        config.manual_from or config.manual_until - MAX_OVERRIDE_DURATION,
        config.manual_until,
        config.manual_setpoint_c,
        OverrideReason(reason),
    )
    auto_config = apply_changes(config, AUTO_MODE_CHANGES)
    return replace(auto_config, overrides=(setback,), extension=config.extension)


def _hold_setpoint(
    converted: Version1Config, config: ThermostatConfig, override: Override, now: datetime
) -> Version1Config:
    holiday = find_open_holiday(config, now)
    if holiday and is_holiday_active(config, now):
        is_covered = holiday.end_at <= override.end_at
        postponed_holiday = None if is_covered else replace(holiday, start_at=override.end_at)
        converted = replace(converted, holiday=postponed_holiday)
    return replace(
        converted,
        mode=StoredMode.TEMP_MANUAL,
        manual_setpoint_c=get_effective_setpoint(config, now).setpoint_c,
        manual_from=None,
        manual_until=override.end_at,
    )
