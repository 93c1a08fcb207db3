"""Turns every failure into the reply `{code, message, details?}`."""

import logging
import math
import time

from flask import Flask, Response, jsonify
from marshmallow import ValidationError
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import ObjectDeletedError, StaleDataError
from werkzeug.exceptions import HTTPException, MethodNotAllowed, TooManyRequests

from tepore.domain.errors import RuleViolationError
from tepore.errors import ErrorCode, RequestError, convert_rule_violation
from tepore.extensions import limiter
from tepore.schemas.base import flatten_messages
from tepore.services.accounts.code_limits import CodeLimitError

logger = logging.getLogger(__name__)

CODES_BY_HTTP_STATUS: dict[int | None, ErrorCode] = {
    code.status: code
    for code in (
        ErrorCode.NOT_FOUND,
        ErrorCode.METHOD_NOT_ALLOWED,
        ErrorCode.PAYLOAD_TOO_LARGE,
        ErrorCode.RATE_LIMITED,
        ErrorCode.INTERNAL_ERROR,
    )
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(RequestError, _handle_request_error)
    app.register_error_handler(CodeLimitError, _handle_code_limit_error)
    app.register_error_handler(RuleViolationError, _handle_rule_violation)
    app.register_error_handler(ValidationError, _handle_validation_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    for conflict_type in (IntegrityError, ObjectDeletedError, StaleDataError):
        app.register_error_handler(conflict_type, _handle_concurrent_change)
    for outage_type in (OperationalError, PoolTimeoutError):
        app.register_error_handler(outage_type, _handle_database_outage)


def _build_reply(
    code: ErrorCode, message: str, details: dict[str, list[str]] | None = None
) -> Response:
    reply = jsonify(code=code, message=message, **({"details": details} if details else {}))
    reply.status_code = code.status
    if code == ErrorCode.UNAUTHORIZED:
        reply.headers["WWW-Authenticate"] = "Bearer"
    return reply


def _handle_request_error(error: RequestError) -> Response:
    return _build_reply(error.code, error.message, error.details)


def _handle_code_limit_error(error: CodeLimitError) -> Response:
    reply = _handle_request_error(error)
    reply.headers["Retry-After"] = math.ceil(error.retry_after.total_seconds())
    return reply


def _handle_rule_violation(error: RuleViolationError) -> Response:
    return _handle_request_error(convert_rule_violation(error))


def _handle_validation_error(error: ValidationError) -> Response:
    details = dict(flatten_messages(error.normalized_messages()))
    message = f"Invalid fields: {', '.join(details)}."
    return _build_reply(ErrorCode.VALIDATION_FAILED, message, details)


def _handle_http_exception(error: HTTPException) -> Response:
    code = CODES_BY_HTTP_STATUS.get(error.code, ErrorCode.BAD_REQUEST)
    reply = _build_reply(code, f"{error.name}: {error.description}")
    if isinstance(error, MethodNotAllowed):
        reply.allow.update(error.valid_methods or ())
    if isinstance(error, TooManyRequests) and limiter.current_limit:
        reply.headers["Retry-After"] = math.ceil(limiter.current_limit.reset_at - time.time())
    return reply


def _handle_concurrent_change(error: Exception) -> Response:
    # Only the type is logged: PostgreSQL's message quotes the conflicting values.
    logger.warning("Request conflicted with a concurrent change: %s", type(error).__name__)
    return _build_reply(ErrorCode.CONFLICT, "A concurrent request changed the same data.")


def _handle_database_outage(error: Exception) -> Response:
    logger.error("Database unavailable: %s", error)
    return _build_reply(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")
