from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError

from tepore.domain.errors import RuleCode
from tepore.errors import ErrorCode
from tests.support.clients import get_error


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"\xff\xfe\xfd", b"[" * 50_000, b"1" * 5_000],
    ids=["empty", "truncated", "invalid encoding", "deep nesting", "huge integer"],
)
def test_malformed_json_is_a_bad_request(owner, body):
    response = owner.post("/homes", data=body, content_type="application/json")

    assert get_error(response) == (400, "bad_request")


def test_body_of_another_content_type_is_a_bad_request(owner):
    assert get_error(owner.patch("/account", data={"displayName": "Ada"})) == (400, "bad_request")


@pytest.mark.parametrize("body", ["null", "[]", "7", '"text"'])
def test_body_that_is_not_an_object_fails_validation(owner, body):
    response = owner.post("/homes", data=body, content_type="application/json")

    assert (response.status_code, list(response.json["details"])) == (422, ["body"])


@pytest.mark.parametrize(("byte_count", "expected_status"), [(65_536, 200), (65_537, 413)])
def test_body_is_limited_to_64_kilobytes(owner, byte_count, expected_status):
    body = "{}".ljust(byte_count)

    response = owner.patch("/account", data=body, content_type="application/json")

    assert response.status_code == expected_status


def test_chunked_body_over_the_limit_is_refused(owner):
    response = owner.patch(
        "/account",
        data="{}".ljust(65_537),
        content_type="application/json",
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert get_error(response) == (413, "payload_too_large")


def test_details_name_a_nested_field_by_its_path(owner):
    response = owner.delete("/account", json={"ownedHomes": [{"homeId": "x", "newOwnerId": None}]})

    assert response.json == {
        "code": "validation_failed",
        "message": "Invalid fields: ownedHomes.0.homeId.",
        "details": {"ownedHomes.0.homeId": ["Not a valid UUID."]},
    }


def test_unknown_field_is_refused(owner):
    assert list(owner.patch("/account", json={"email": "a@b.it"}).json["details"]) == ["email"]


@pytest.mark.parametrize("path", ["/unknown", "/homes/not-a-uuid/invites"])
def test_unknown_path_is_not_found(owner, path):
    assert get_error(owner.get(path)) == (404, "not_found")


def test_unsupported_method_lists_the_supported_ones(owner):
    response = owner.put("/invites")

    assert get_error(response) == (405, "method_not_allowed")
    assert "GET" in response.allow


def test_database_outage_does_not_end_the_session(owner, monkeypatch):
    outage = OperationalError("SELECT", None, ConnectionError())
    monkeypatch.setattr("tepore.api.access.resume_session", Mock(side_effect=outage))

    assert get_error(owner.get("/account")) == (503, "service_unavailable")


def test_unexpected_exception_is_not_disclosed(app, owner, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setattr("tepore.api.access.resume_session", Mock(side_effect=KeyError("secret")))

    response = owner.get("/account")

    assert get_error(response) == (500, "internal_error")
    assert "secret" not in response.text


def test_every_rule_code_is_an_error_code():
    assert set(RuleCode) <= set(ErrorCode)
