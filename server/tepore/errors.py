"""The API's error codes, and the exception that answers a request with one."""

from enum import StrEnum
from http import HTTPStatus
from typing import Self

from tepore.domain.errors import RuleViolationError


class ErrorCode(StrEnum):
    """The `code` of an error reply, with the HTTP status that it is sent with."""

    status: HTTPStatus

    def __new__(cls, value: str, status: HTTPStatus = HTTPStatus.CONFLICT) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status = status
        return member

    # Any route
    BAD_REQUEST = "bad_request", HTTPStatus.BAD_REQUEST
    UNAUTHORIZED = "unauthorized", HTTPStatus.UNAUTHORIZED
    OWNER_REQUIRED = "owner_required", HTTPStatus.FORBIDDEN
    NOT_FOUND = "not_found", HTTPStatus.NOT_FOUND
    METHOD_NOT_ALLOWED = "method_not_allowed", HTTPStatus.METHOD_NOT_ALLOWED
    CONFLICT = "conflict", HTTPStatus.CONFLICT
    PAYLOAD_TOO_LARGE = "payload_too_large", HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    VALIDATION_FAILED = "validation_failed", HTTPStatus.UNPROCESSABLE_ENTITY
    APP_OUTDATED = "app_outdated", HTTPStatus.UPGRADE_REQUIRED
    RATE_LIMITED = "rate_limited", HTTPStatus.TOO_MANY_REQUESTS
    INTERNAL_ERROR = "internal_error", HTTPStatus.INTERNAL_SERVER_ERROR
    SERVICE_UNAVAILABLE = "service_unavailable", HTTPStatus.SERVICE_UNAVAILABLE

    # Sign-in. None of these is a 401, which tells the app that its session has ended.
    SIGN_IN_CODE_INVALID = "sign_in_code_invalid", HTTPStatus.UNPROCESSABLE_ENTITY
    SIGN_IN_CODE_EXPIRED = "sign_in_code_expired", HTTPStatus.GONE
    MAIL_UNAVAILABLE = "mail_unavailable", HTTPStatus.SERVICE_UNAVAILABLE

    # Homes and sharing
    HOME_LIMIT_REACHED = "home_limit_reached", HTTPStatus.CONFLICT
    MEMBER_LIMIT_REACHED = "member_limit_reached", HTTPStatus.CONFLICT
    INVITE_LIMIT_REACHED = "invite_limit_reached", HTTPStatus.CONFLICT
    ALREADY_MEMBER = "already_member", HTTPStatus.CONFLICT
    INVITE_EXPIRED = "invite_expired", HTTPStatus.GONE
    INVITE_REVOKED = "invite_revoked", HTTPStatus.GONE
    INVITE_ALREADY_ANSWERED = "invite_already_answered", HTTPStatus.CONFLICT
    OWNER_CANNOT_LEAVE = "owner_cannot_leave", HTTPStatus.CONFLICT
    NEW_OWNER_NOT_MEMBER = "new_owner_not_member", HTTPStatus.CONFLICT
    OWNED_HOME_UNDECIDED = "owned_home_undecided", HTTPStatus.CONFLICT

    # Thermostats
    CODE_UNKNOWN = "code_unknown", HTTPStatus.NOT_FOUND
    ALREADY_CLAIMED = "already_claimed", HTTPStatus.CONFLICT
    DEVICE_OFFLINE = "device_offline", HTTPStatus.CONFLICT
    THERMOSTAT_LIMIT_REACHED = "thermostat_limit_reached", HTTPStatus.CONFLICT
    THERMOSTAT_OFFLINE = "thermostat_offline", HTTPStatus.CONFLICT
    COMMAND_ID_CONFLICT = "command_id_conflict", HTTPStatus.CONFLICT
    DEADLINE_EXCEEDED = "deadline_exceeded", HTTPStatus.CONFLICT
    POWERED_OFF = "powered_off", HTTPStatus.CONFLICT
    HOLIDAY_ACTIVE = "holiday_active", HTTPStatus.CONFLICT
    AUTO_MODE_REQUIRED = "auto_mode_required", HTTPStatus.CONFLICT
    EXTENSION_LIMIT_EXCEEDED = "extension_limit_exceeded", HTTPStatus.CONFLICT
    OVERRIDE_LIMIT_REACHED = "override_limit_reached", HTTPStatus.CONFLICT
    ACTION_ENDED = "action_ended", HTTPStatus.CONFLICT
    DEVICE_UPDATE_REQUIRED = "device_update_required", HTTPStatus.CONFLICT

    # Bridges
    BRIDGE_CODE_UNKNOWN = "bridge_code_unknown", HTTPStatus.NOT_FOUND
    BRIDGE_CODE_USED = "bridge_code_used", HTTPStatus.GONE
    BRIDGE_CODE_EXPIRED = "bridge_code_expired", HTTPStatus.GONE
    BRIDGE_OFFLINE = "bridge_offline", HTTPStatus.CONFLICT
    VALVE_IN_USE = "valve_in_use", HTTPStatus.CONFLICT

    # Geolocation
    NOT_PARTICIPATING = "not_participating", HTTPStatus.CONFLICT


class RequestError(Exception):
    """A refusal. `details` maps the camelCase path of a request field to its messages."""

    def __init__(
        self, code: ErrorCode, message: str, details: dict[str, list[str]] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


def convert_rule_violation(error: RuleViolationError) -> RequestError:
    details = {f"payload.{error.field}": [error.message]} if error.field else None
    return RequestError(ErrorCode(error.code), error.message, details)
