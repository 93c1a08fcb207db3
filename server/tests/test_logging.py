import io
import json
import logging.config
import re

import pytest

from tepore.log_config import build_log_config


@pytest.fixture
def log_stream(app):
    stream = io.StringIO()
    config = build_log_config("DEBUG")
    config["handlers"]["stderr"]["stream"] = stream
    logging.config.dictConfig(config)
    yield stream
    logging.config.dictConfig(build_log_config(app.config["LOG_LEVEL"]))


def test_request_is_logged_as_json_under_its_route(log_stream, owner, home):
    owner.put(f"/homes/{home.id}", json={"name": "Casa"})

    entry = json.loads(log_stream.getvalue())

    assert entry.items() >= {"route": "/homes/<uuid:home_id>", "status": 200}.items()


def test_health_probe_is_logged_at_debug_level(log_stream, anonymous):
    anonymous.get("/health")

    assert json.loads(log_stream.getvalue())["level"] == "DEBUG"


@pytest.mark.parametrize("logger_name", ["socketio.server", "engineio.server"])
def test_socket_library_adds_no_plain_text_handler(app, logger_name):
    assert logging.getLogger(logger_name).handlers == []


def test_sign_in_logs_no_address_code_or_token(log_stream, anonymous, sent_mail):
    email = "private@example.com"
    anonymous.post("/auth/request-code", json={"email": email})
    code = re.search(r"\d{6}", sent_mail[0].body).group()
    token = anonymous.post("/auth/verify", json={"email": email, "code": code}).json["token"]

    assert [value for value in (email, code, token) if value in log_stream.getvalue()] == []


def test_moving_the_pin_logs_no_position(log_stream, owner, home):
    owner.put(f"/homes/{home.id}", json={"lat": 65.4642, "lng": 99.1937})

    assert not re.search(r"65\.4642|99\.1937", log_stream.getvalue())
