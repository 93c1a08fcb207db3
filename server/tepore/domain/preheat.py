"""Which coming setpoints a room may be warmed for."""

from dataclasses import dataclass, field, replace
from datetime import datetime, timedelta

from tepore.domain.effective_setpoint import find_next_change, get_effective_setpoint
from tepore.domain.overrides import (
    is_geo_away_in_force,
    is_holiday_active,
    is_holiday_paused,
    is_manual_in_force,
)
from tepore.domain.setpoint_range import SetpointRange
from tepore.domain.thermostat_config import OverrideKind, ThermostatConfig

MAX_LEAD = timedelta(hours=3)
MAX_LEAD_AFTER_HOLIDAY = timedelta(hours=12)


@dataclass(frozen=True)
class PreheatTarget:
    setpoint_c: float
    due_at: datetime
    earliest_start: datetime = field(compare=False)


def can_preheat(config: ThermostatConfig, now: datetime) -> bool:
    """A holiday outranks a manual mode and geo-away, so neither prevents a preheat for its end."""
    is_program_suspended = is_manual_in_force(config, now) or _is_geo_away(config, now)
    return config.preheat_enabled and (is_holiday_active(config, now) or not is_program_suspended)


def list_preheat_targets(
    config: ThermostatConfig, now: datetime, horizon: timedelta, setpoint_range: SetpointRange
) -> list[PreheatTarget]:
    """List the rises of the setpoint for which preheating may start within horizon of now."""
    if not can_preheat(config, now):
        return []
    # A boost starts when it was asked to.
    overrides = tuple(item for item in config.overrides if item.kind != OverrideKind.BOOST)
    config = replace(config, overrides=overrides)
    max_lead = MAX_LEAD_AFTER_HOLIDAY if is_holiday_active(config, now) else MAX_LEAD
    latest_time = now + horizon + max_lead
    highest_c = get_effective_setpoint(config, now, setpoint_range).setpoint_c or 0
    targets = []
    instant = now
    while (
        change := find_next_change(config, instant, setpoint_range)
    ) and change.at <= latest_time:
        instant = change.at
        is_program = not (is_holiday_active(config, instant) or _is_geo_away(config, instant))
        if is_program and change.setpoint_c and change.setpoint_c > highest_c:
            highest_c = change.setpoint_c
            targets.append(PreheatTarget(highest_c, instant, instant - max_lead))
    return targets


def _is_geo_away(config: ThermostatConfig, now: datetime) -> bool:
    return is_geo_away_in_force(config, now) and not is_holiday_paused(config, now)
