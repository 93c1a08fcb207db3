"""Logging for every server process: one JSON object a line, on stderr."""

from typing import Any


def build_log_config(level: str) -> dict[str, Any]:
    """Return a `logging.config.dictConfig` dictionary. `level` applies to Tepore's loggers only.

    Libraries stay at WARNING, because below it they log URLs, tokens and SQL parameters.
    """
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {
            "json": {
                "()": "pythonjsonlogger.json.JsonFormatter",
                "fmt": "%(levelname)s %(name)s %(message)s",
                "rename_fields": {"levelname": "level", "name": "logger"},
                "timestamp": True,
            }
        },
        "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
        "root": {"level": "WARNING", "handlers": ["stderr"]},
        "loggers": {
            "tepore": {"level": level.upper()},
            # Unless they are configured here, these write plain text through handlers of their own.
            "gunicorn.error": {"level": "WARNING", "propagate": True},
            "socketio.server": {"level": "ERROR"},
            "engineio.server": {"level": "ERROR"},
        },
    }
