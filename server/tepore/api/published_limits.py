"""The limits that the app checks or shows. It reads them from the OpenAPI document."""

from datetime import timedelta

from tepore.domain.band_extension import EXTENSION_STEP_MINUTES, MAX_EXTENSION_MINUTES
from tepore.domain.holiday import DEFAULT_ANTIFREEZE_C, MAX_ANTIFREEZE_C
from tepore.domain.mode_changes import DEFAULT_MANUAL_DURATION, FROST_ONLY_SETPOINT_C
from tepore.domain.override_changes import (
    MAX_OVERRIDE_COUNT,
    MAX_OVERRIDE_DURATION,
    MAX_OVERRIDE_LEAD_TIME,
)
from tepore.domain.pairing_code import PAIRING_CODE_LENGTH
from tepore.domain.program import BAND_STEP_MINUTES
from tepore.domain.setpoint_range import FULL_SETPOINT_RANGE, RELEASED_VALVE_SETPOINT_C
from tepore.limits import MAX_CONTACTS_PER_ROOM, MAX_VALVES_PER_ROOM
from tepore.models.command_log import COMMAND_TIMEOUT
from tepore.schemas.fields import MAX_OFFSET_C, MIN_ECO_SETPOINT_C, OFFSET_STEP_C
from tepore.schemas.homes import MAX_RADIUS_M, MIN_RADIUS_M
from tepore.schemas.text_fields import MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, SIGN_IN_CODE_LENGTH

PUBLISHED_LIMITS = {
    "minSetpointC": FULL_SETPOINT_RANGE.min_c,
    "maxSetpointC": FULL_SETPOINT_RANGE.max_c,
    "setpointStepC": FULL_SETPOINT_RANGE.step_c,
    "minEcoSetpointC": MIN_ECO_SETPOINT_C,
    "maxOffsetC": MAX_OFFSET_C,
    "offsetStepC": OFFSET_STEP_C,
    "defaultAntifreezeC": DEFAULT_ANTIFREEZE_C,
    "maxAntifreezeC": MAX_ANTIFREEZE_C,
    "frostOnlySetpointC": FROST_ONLY_SETPOINT_C,
    "bandStepMinutes": BAND_STEP_MINUTES,
    "defaultManualMinutes": DEFAULT_MANUAL_DURATION // timedelta(minutes=1),
    "extensionStepMinutes": EXTENSION_STEP_MINUTES,
    "maxExtensionMinutes": MAX_EXTENSION_MINUTES,
    "maxOverrideCount": MAX_OVERRIDE_COUNT,
    "maxOverrideDays": MAX_OVERRIDE_DURATION.days,
    "maxOverrideLeadDays": MAX_OVERRIDE_LEAD_TIME.days,
    "commandTimeoutMs": COMMAND_TIMEOUT // timedelta(milliseconds=1),
    "minRadiusM": MIN_RADIUS_M,
    "maxRadiusM": MAX_RADIUS_M,
    "maxNameLength": MAX_NAME_LENGTH,
    "maxEmailLength": MAX_EMAIL_LENGTH,
    "signInCodeLength": SIGN_IN_CODE_LENGTH,
    "pairingCodeLength": PAIRING_CODE_LENGTH,
    "maxValvesPerRoom": MAX_VALVES_PER_ROOM,
    "maxContactsPerRoom": MAX_CONTACTS_PER_ROOM,
    "releasedValveSetpointC": RELEASED_VALVE_SETPOINT_C,
}
