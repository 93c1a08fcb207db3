from enum import StrEnum


class RuleCode(StrEnum):
    VALIDATION_FAILED = "validation_failed"
    THERMOSTAT_OFFLINE = "thermostat_offline"
    POWERED_OFF = "powered_off"
    HOLIDAY_ACTIVE = "holiday_active"
    AUTO_MODE_REQUIRED = "auto_mode_required"
    EXTENSION_LIMIT_EXCEEDED = "extension_limit_exceeded"
    OVERRIDE_LIMIT_REACHED = "override_limit_reached"
    DEVICE_UPDATE_REQUIRED = "device_update_required"


class RuleViolationError(Exception):
    """A refused request. field is the camelCase payload key at fault, if there is one."""

    def __init__(self, code: RuleCode, message: str, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field


class InvalidFieldError(RuleViolationError):
    def __init__(self, field: str, requirement: str) -> None:
        super().__init__(RuleCode.VALIDATION_FAILED, f"{field} {requirement}.", field)
