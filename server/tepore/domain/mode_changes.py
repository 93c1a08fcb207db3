"""Changes that choose a mode or its setpoint.

Each holds every mode field, so that it gives the same result on whichever config it is applied.
"""

from datetime import datetime, timedelta

from tepore.domain.band_extension import get_current_band
from tepore.domain.effective_setpoint import get_effective_setpoint, get_setback_setpoint
from tepore.domain.errors import InvalidFieldError
from tepore.domain.holiday import postpone_holiday
from tepore.domain.local_time import get_day_end, get_local_date
from tepore.domain.overrides import is_holiday_active, is_manual_in_force
from tepore.domain.requests import ModeRequest
from tepore.domain.thermostat_config import ConfigChanges, StoredMode, ThermostatConfig

DEFAULT_MANUAL_DURATION = timedelta(hours=2)

AUTO_MODE_CHANGES = ConfigChanges(
    mode=StoredMode.AUTO,
    manual_setpoint_c=None,
    manual_from=None,
    manual_until=None,
    manual_reason=None,
    extension=None,
)


def get_latest_manual_until(time_zone: str, now: datetime) -> datetime:
    return get_day_end(get_local_date(now, time_zone), time_zone) + timedelta(hours=24)


def decide_mode_changes(
    config: ThermostatConfig, request: ModeRequest, now: datetime
) -> ConfigChanges:
    _reject_unused_fields(request)
    # A stored dial turn can be ahead of now by the device's clock error, and must not count again.
    changes = AUTO_MODE_CHANGES | ConfigChanges(
        mode=request.mode, mode_changed_at=max(now, config.mode_changed_at)
    )
    if request.manual_reason is None:
        changes["manual_change_at"] = now
    if request.mode != StoredMode.AUTO:
        changes["manual_setpoint_c"] = _choose_manual_setpoint(config, request, now)
    if request.mode == StoredMode.TEMP_MANUAL:
        changes |= _decide_manual_interval(config, request, now)
    return changes


def decide_step_changes(
    config: ThermostatConfig, setpoint_c: float, now: datetime
) -> ConfigChanges:
    """Start Temporary Manual, or keep the manual mode that is in force and its end time."""
    changes = decide_mode_changes(config, ModeRequest(StoredMode.TEMP_MANUAL, setpoint_c), now)
    if not is_manual_in_force(config, now):
        return changes
    is_below_program = setpoint_c < get_current_band(config, now).setpoint_c
    return changes | ConfigChanges(
        mode=config.mode,
        manual_until=config.manual_until,
        manual_reason=config.manual_reason if is_below_program else None,
    )


def decide_turn_changes(
    config: ThermostatConfig, setpoint_c: float, now: datetime, is_valve: bool = False
) -> ConfigChanges:
    """Return the changes of a turn of the dial at now."""
    changes = decide_step_changes(config, setpoint_c, now)
    if config.holiday and is_holiday_active(config, now):
        resume_at = now + DEFAULT_MANUAL_DURATION
        changes["holiday"] = postpone_holiday(config.holiday, resume_at)
        if changes["mode"] == StoredMode.TEMP_MANUAL:
            changes["manual_until"] = resume_at
    return changes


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


def _choose_manual_setpoint(
    config: ThermostatConfig, request: ModeRequest, now: datetime
) -> float | None:
    if request.setpoint_c is not None:
        return request.setpoint_c
    if request.manual_reason is not None:
        return get_setback_setpoint(config, request.manual_from or now)
    return get_effective_setpoint(config, now).setpoint_c


def _decide_manual_interval(
    config: ThermostatConfig, request: ModeRequest, now: datetime
) -> ConfigChanges:
    start = max(request.manual_from or now, now)
    latest_end = get_latest_manual_until(config.time_zone, now)
    end = request.manual_until or start + DEFAULT_MANUAL_DURATION
    if end <= start:
        raise InvalidFieldError("manualUntil", f"must be after {start.isoformat()}")
    if end > latest_end:
        raise InvalidFieldError("manualUntil", f"must not be after {latest_end.isoformat()}")
    return ConfigChanges(
        manual_from=start if start > now else None,
        manual_until=end,
        manual_reason=request.manual_reason,
    )
