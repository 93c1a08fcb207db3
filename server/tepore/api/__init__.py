"""The HTTP API. A view validates, authorizes, calls one service function and serializes."""

from flask import Flask
from flask_smorest import Api

from tepore.api import (
    account,
    auth,
    bridges,
    commands,
    geolocation,
    health,
    history,
    homes,
    invites,
    join_page,
    members,
    notices,
    push_tokens,
    readiness,
    server_info,
    thermostats,
)
from tepore.api.error_handlers import register_error_handlers
from tepore.api.openapi import create_api
from tepore.api.versioning import register_version_check

ROUTE_MODULES = (
    auth,
    account,
    push_tokens,
    homes,
    members,
    invites,
    notices,
    geolocation,
    thermostats,
    bridges,
    commands,
    history,
    server_info,
    health,
    readiness,
)


def register_api(app: Flask) -> Api:
    api = create_api(app)
    for module in ROUTE_MODULES:
        api.register_blueprint(module.blueprint)
    app.register_blueprint(join_page.blueprint)
    register_error_handlers(app)
    register_version_check(app)
    return api
