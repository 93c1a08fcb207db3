"""The application factory, shared by the API, the worker and the command line."""

import logging.config
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from tepore.api import register_api
from tepore.api.live import register_live_channel
from tepore.api.request_log import register_request_log
from tepore.cli import register_commands
from tepore.config import load_config
from tepore.database_ping import ping_idle_connections
from tepore.database_timeout import set_reply_timeout
from tepore.extensions import db, limiter, mail, migrate
from tepore.log_config import build_log_config

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(config_overrides: Mapping[str, Any] | None = None) -> Flask:
    app = Flask("tepore", static_folder=None)
    app.config.update(load_config(config_overrides or {}))
    logging.config.dictConfig(build_log_config(app.config["LOG_LEVEL"]))
    register_request_log(app)

    db.init_app(app)
    with app.app_context():
        set_reply_timeout(db.engine, app.config["DATABASE_REPLY_TIMEOUT_SECONDS"])
        ping_idle_connections(db.engine)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    limiter.init_app(app)
    mail.init_app(app)

    register_api(app)
    register_live_channel(app)
    register_commands(app)

    proxy_count = int(app.config["TRUSTED_PROXY_COUNT"])
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app
