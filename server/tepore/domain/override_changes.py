"""Changes that create, edit and end overrides. None of them changes the stored mode."""

from collections.abc import Iterable
from dataclasses import replace
from datetime import date, datetime, timedelta
from uuid import UUID

from tepore.domain.band_extension import get_current_band
from tepore.domain.effective_setpoint import get_eco_setpoint
from tepore.domain.errors import InvalidFieldError, RuleCode, RuleViolationError
from tepore.domain.local_time import MIDNIGHT, get_day_end, get_local_date, resolve_local_time
from tepore.domain.overrides import list_running_overrides
from tepore.domain.proposals import propose_boost
from tepore.domain.requests import (
    BoostRequest,
    DayProgramRequest,
    HolidayPauseRequest,
    OverrideRequest,
    SetbackRequest,
)
from tepore.domain.thermostat_config import (
    ConfigChanges,
    Override,
    OverrideChanges,
    OverrideKind,
    OverrideReason,
    ThermostatConfig,
    apply_changes,
)

MAX_OVERRIDE_COUNT = 8
MAX_OVERRIDE_DURATION = timedelta(days=31)
MAX_OVERRIDE_LEAD_TIME = timedelta(days=366)


def decide_override_changes(
    config: ThermostatConfig, request: OverrideRequest, now: datetime
) -> ConfigChanges:
    stored = _find_override(config, request.action_id, now)
    override = _build_override(config, request, stored, now)
    changes = build_removals(_list_displaced_overrides(config, override, stored, now))
    changes |= build_save(config, override, now)
    override_count = len(apply_changes(config, {"override_changes": changes}).overrides)
    if stored is None and override_count > MAX_OVERRIDE_COUNT:
        raise RuleViolationError(
            RuleCode.OVERRIDE_LIMIT_REACHED,
            f"actionId would add an override to the {MAX_OVERRIDE_COUNT} that a thermostat holds.",
            "actionId",
        )
    return ConfigChanges(override_changes=changes)


def decide_arrival_changes(config: ThermostatConfig, now: datetime) -> ConfigChanges:
    """End the running setbacks. Return no changes if there is none."""
    setbacks = list_running_overrides(config, now, OverrideKind.SETBACK)
    return ConfigChanges(override_changes=build_removals(setbacks)) if setbacks else ConfigChanges()


def decide_time_zone_changes(config: ThermostatConfig, time_zone: str) -> ConfigChanges:
    """Keep each day program on its local date."""
    day_programs: OverrideChanges = {}
    for override in config.overrides:
        if override.local_date:
            start_at, end_at = _get_day_interval(override.local_date, time_zone)
            day_programs[override.id] = replace(override, start_at=start_at, end_at=end_at)
    return ConfigChanges(time_zone=time_zone, override_changes=day_programs)


def build_removals(overrides: Iterable[Override]) -> OverrideChanges:
    return dict.fromkeys(override.id for override in overrides)


def build_save(config: ThermostatConfig, override: Override, now: datetime) -> OverrideChanges:
    """Store override. Dropping the ended ones and fractions of a second keeps the config small."""
    start_at = override.start_at.replace(microsecond=0)
    end_at = override.end_at.replace(microsecond=0)
    changes = build_removals(item for item in config.overrides if item.end_at <= now)
    return changes | {override.id: replace(override, start_at=start_at, end_at=end_at)}


def _find_override(config: ThermostatConfig, override_id: UUID, now: datetime) -> Override | None:
    open_overrides = (item for item in config.overrides if item.end_at > now)
    return next((item for item in open_overrides if item.id == override_id), None)


def _build_override(
    config: ThermostatConfig, request: OverrideRequest, stored: Override | None, now: datetime
) -> Override:
    if isinstance(request, DayProgramRequest):
        return _build_day_program(config, request, now)
    start_at = _choose_start(request.start_at, stored, now)
    effective_start = max(start_at, now)
    match request:
        case SetbackRequest():
            band_end = get_current_band(config, effective_start).ends_at
            default = Override(
                request.action_id,
                OverrideKind.SETBACK,
                start_at,
                band_end,
                get_eco_setpoint(config),
            )
        case BoostRequest():
            default = _build_default_boost(config, request, effective_start)
        case HolidayPauseRequest():
            _validate_interval(start_at, request.end_at, now)
            return Override(request.action_id, OverrideKind.HOLIDAY_PAUSE, start_at, request.end_at)
    base = stored if stored and stored.kind == default.kind else default
    has_duration = isinstance(request, BoostRequest) and request.minutes is not None
    end_at = request.end_at or (default if has_duration else base).end_at
    _validate_interval(start_at, end_at, now)
    return replace(
        base,
        start_at=start_at,
        end_at=end_at,
        setpoint_c=request.setpoint_c or base.setpoint_c,
        reason=OverrideReason(request.reason) if request.reason else base.reason,
    )


def _choose_start(requested: datetime | None, stored: Override | None, now: datetime) -> datetime:
    """An edit keeps the stored start unless it names one. A running override is not restarted."""
    if requested is None:
        return stored.start_at if stored else now
    if requested > now + MAX_OVERRIDE_LEAD_TIME:
        raise InvalidFieldError("startAt", "must be at most a year ahead")
    if requested <= now and stored and stored.is_running(now):
        return stored.start_at
    return max(requested, now)


def _build_default_boost(
    config: ThermostatConfig, request: BoostRequest, start_at: datetime
) -> Override:
    proposal = propose_boost(config, start_at)
    is_keep_warm = request.reason == OverrideReason.KEEP_WARM
    setpoint_c = proposal.keep_warm_setpoint_c if is_keep_warm else proposal.setpoint_c
    end_at = start_at + timedelta(minutes=request.minutes or proposal.minutes)
    return Override(request.action_id, OverrideKind.BOOST, start_at, end_at, setpoint_c)


def _build_day_program(
    config: ThermostatConfig, request: DayProgramRequest, now: datetime
) -> Override:
    today = get_local_date(now, config.time_zone)
    if not today <= request.local_date <= today + MAX_OVERRIDE_LEAD_TIME:
        raise InvalidFieldError("date", f"must be from {today} to a year ahead")
    return Override(
        request.action_id,
        OverrideKind.DAY_PROGRAM,
        *_get_day_interval(request.local_date, config.time_zone),
        local_date=request.local_date,
        weekday=request.weekday,
    )


def _get_day_interval(day: date, time_zone: str) -> tuple[datetime, datetime]:
    return resolve_local_time(day, MIDNIGHT, time_zone), get_day_end(day, time_zone)


def _validate_interval(start_at: datetime, end_at: datetime, now: datetime) -> None:
    end_at = end_at.replace(microsecond=0)
    if end_at <= now:
        raise InvalidFieldError("endAt", "must be in the future")
    if end_at <= start_at:
        raise InvalidFieldError("endAt", "must be after startAt")
    if end_at - start_at > MAX_OVERRIDE_DURATION:
        raise InvalidFieldError(
            "endAt", f"must be at most {MAX_OVERRIDE_DURATION.days} days after startAt"
        )


def _list_displaced_overrides(
    config: ThermostatConfig, override: Override, stored: Override | None, now: datetime
) -> list[Override]:
    if override.kind == OverrideKind.DAY_PROGRAM:
        return [item for item in config.overrides if item.local_date == override.local_date]
    starts_now = override.is_running(now) and not (stored and stored.is_running(now))
    if override.kind == OverrideKind.SETBACK and starts_now:
        return list_running_overrides(config, now, OverrideKind.BOOST)
    return []
