"""Changes that choose a mode or its setpoint.

One that changes the mode holds every mode field, so that it gives the same result on any config.
"""

from dataclasses import replace
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from tepore.domain.effective_setpoint import get_effective_setpoint
from tepore.domain.errors import InvalidFieldError
from tepore.domain.local_time import get_day_end, get_local_date
from tepore.domain.override_changes import build_removals, build_save, decide_override_changes
from tepore.domain.overrides import (
    find_boost,
    is_holiday_active,
    is_manual_in_force,
    list_running_overrides,
)
from tepore.domain.requests import ModeRequest, SetbackRequest
from tepore.domain.thermostat_config import (
    ConfigChanges,
    Override,
    OverrideChanges,
    OverrideKind,
    OverrideReason,
    StoredMode,
    ThermostatConfig,
)

DEFAULT_MANUAL_DURATION = timedelta(hours=2)
FROST_ONLY_SETPOINT_C = 7.0

AUTO_MODE_CHANGES = ConfigChanges(
    mode=StoredMode.AUTO,
    manual_setpoint_c=None,
    manual_from=None,
    manual_until=None,
    frost_only_id=None,
    extension=None,
)


def get_latest_manual_until(time_zone: str, now: datetime) -> datetime:
    return get_day_end(get_local_date(now, time_zone), time_zone) + timedelta(hours=24)


def mark_manual_change(config: ThermostatConfig, now: datetime) -> ConfigChanges:
    """Return the changes that supersede earlier dial turns and end geo-away."""
    # A stored dial turn can be ordered after now, and must not count again.
    return ConfigChanges(mode_changed_at=max(now, config.mode_changed_at), manual_change_at=now)


def decide_mode_changes(
    config: ThermostatConfig, request: ModeRequest, now: datetime
) -> ConfigChanges:
    _reject_unused_fields(request)
    if request.manual_reason is not None:
        return decide_override_changes(config, _convert_to_setback(config, request, now), now)
    changes = AUTO_MODE_CHANGES | mark_manual_change(config, now)
    changes["mode"] = request.mode
    changes["override_changes"] = _end_setbacks_and_boosts(config, now)
    if request.mode != StoredMode.AUTO:
        current_setpoint_c = get_effective_setpoint(config, now).setpoint_c
        changes["manual_setpoint_c"] = request.setpoint_c or current_setpoint_c
    if request.mode == StoredMode.TEMP_MANUAL:
        start, changes["manual_until"] = _choose_manual_interval(config, request, now)
        changes["manual_from"] = start if start > now else None
    return changes


def decide_frost_only_changes(
    config: ThermostatConfig, action_id: UUID, now: datetime
) -> ConfigChanges:
    request = ModeRequest(StoredMode.PERM_MANUAL, FROST_ONLY_SETPOINT_C)
    return decide_mode_changes(config, request, now) | ConfigChanges(frost_only_id=action_id)


def decide_step_changes(
    config: ThermostatConfig, setpoint_c: float, now: datetime
) -> ConfigChanges:
    """Start Temporary Manual, or keep the manual mode that is in force and its end time.

    During a holiday, change the running boosts instead.
    """
    if is_holiday_active(config, now):
        boosts = list_running_overrides(config, now, OverrideKind.BOOST)
        return mark_manual_change(config, now) | ConfigChanges(
            override_changes={item.id: replace(item, setpoint_c=setpoint_c) for item in boosts}
        )
    changes = decide_mode_changes(config, ModeRequest(StoredMode.TEMP_MANUAL, setpoint_c), now)
    if not is_manual_in_force(config, now):
        return changes
    return changes | ConfigChanges(mode=config.mode, manual_until=config.manual_until)


def decide_turn_changes(
    config: ThermostatConfig, setpoint_c: float, now: datetime, is_valve: bool = False
) -> ConfigChanges:
    """Return the changes of a turn of the dial at now. Two cases hold for 2 h and keep the mode."""
    end_at = now + DEFAULT_MANUAL_DURATION
    hold = Override(uuid4(), OverrideKind.BOOST, now, end_at, setpoint_c, OverrideReason.DIAL)
    if is_holiday_active(config, now):
        # Guests who turn the dial must not lose the rest of a longer boost.
        if (boost := find_boost(config, now)) and boost.end_at > end_at:
            return decide_step_changes(config, setpoint_c, now)
    elif not (is_valve and config.mode == StoredMode.PERM_MANUAL):
        return decide_step_changes(config, setpoint_c, now)
    elif config.manual_setpoint_c and setpoint_c < config.manual_setpoint_c:
        hold = replace(hold, kind=OverrideKind.SETBACK)
    override_changes = _end_setbacks_and_boosts(config, now) | build_save(config, hold, now)
    return mark_manual_change(config, now) | ConfigChanges(override_changes=override_changes)


def _end_setbacks_and_boosts(config: ThermostatConfig, now: datetime) -> OverrideChanges:
    kinds = (OverrideKind.SETBACK, OverrideKind.BOOST)
    return build_removals(list_running_overrides(config, now, *kinds))


def _convert_to_setback(
    config: ThermostatConfig, request: ModeRequest, now: datetime
) -> SetbackRequest:
    """A `mode` command has no action id, so it edits the setback that has the same reason."""
    start, end = _choose_manual_interval(config, request, now)
    same_reason_ids = (
        item.id for item in config.overrides if str(item.reason) == request.manual_reason
    )
    action_id = next(same_reason_ids, uuid4())
    return SetbackRequest(
        start, end, request.setpoint_c, request.manual_reason, action_id=action_id
    )


def _reject_unused_fields(request: ModeRequest) -> None:
    if request.mode == StoredMode.AUTO and request.setpoint_c is not None:
        raise InvalidFieldError("setpointC", "must be omitted when mode is auto")
    temporary_fields = {
        "manualFrom": request.manual_from,
        "manualUntil": request.manual_until,
        "manualReason": request.manual_reason,
    }
    for field, value in temporary_fields.items():
        if value is not None and request.mode != StoredMode.TEMP_MANUAL:
            raise InvalidFieldError(field, f"must be omitted when mode is {request.mode}")


def _choose_manual_interval(
    config: ThermostatConfig, request: ModeRequest, now: datetime
) -> tuple[datetime, datetime]:
    start = max(request.manual_from or now, now)
    latest_end = get_latest_manual_until(config.time_zone, now)
    end = request.manual_until or start + DEFAULT_MANUAL_DURATION
    if end <= start:
        raise InvalidFieldError("manualUntil", f"must be after {start.isoformat()}")
    if end > latest_end:
        raise InvalidFieldError("manualUntil", f"must not be after {latest_end.isoformat()}")
    return start, end
