"""Logs each request by its route pattern. Paths, queries, headers and bodies are never logged."""

import logging
import time

from flask import Flask, Response, g, request

logger = logging.getLogger(__name__)


def register_request_log(app: Flask) -> None:
    app.before_request(_record_start_time)
    app.after_request(_log_request)


def _record_start_time() -> None:
    g.request_start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    fields = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_start_time) * 1000, 1),
    }
    # Every open app probes this route every few seconds.
    level = logging.DEBUG if request.endpoint == "health.get_health" else logging.INFO
    logger.log(level, "Request served", extra=fields)
    return response
