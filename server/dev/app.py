"""The API's development entry point: the production application, open to the browser preview."""

from flask import Flask
from flask_cors import CORS

from tepore.api.versioning import API_VERSION_HEADER
from tepore.app import create_app


def create_dev_app() -> Flask:
    app = create_app({"SOCKETIO_ALLOWED_ORIGINS": "*"})
    CORS(app, max_age=3600, expose_headers=["Retry-After", API_VERSION_HEADER])
    return app
