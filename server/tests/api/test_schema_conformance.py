"""Schemathesis sends valid and invalid requests, generated from openapi.json, to every route."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.stack.server_stack import SERVER_DIRECTORY
from tepore.extensions import db, limiter

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

# /ready takes no input, and answers 503 by design until the broker connection is up.
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json").exclude(path="/ready")


@pytest.fixture
def serve_request(app, monkeypatch):
    """The application as a WSGI callable that gives each request a context of its own."""
    monkeypatch.setattr(limiter, "enabled", False)

    def serve_in_new_context(environ, start_response):
        db.session.commit()
        with app.app_context():
            return app(environ, start_response)

    return serve_in_new_context


@pytest.fixture
def existing_ids(home, thermostat, member):
    """Values for path parameters, because random ids would stop every request at a 404."""
    return {"homeId": home.id, "thermostatId": thermostat.id, "userId": member.user_id}


@schema.parametrize()
@settings(max_examples=50, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_reply_conforms_to_the_schema(case, serve_request, owner, existing_ids):
    for name in existing_ids.keys() & case.path_parameters.keys():
        case.path_parameters[name] = str(existing_ids[name])

    response = case.call(app=serve_request, headers={"Authorization": f"Bearer {owner.token}"})

    case.validate_response(response, checks=CHECKS)
