import json

import pytest


def test_server_without_push_credentials_names_no_app(anonymous):
    assert anonymous.get("/server").json["pushAppIds"] == {"ios": None, "android": None}


def test_server_names_the_apps_that_it_can_push_to(app, anonymous, monkeypatch, tmp_path):
    service_account_path = tmp_path / "service-account.json"
    service_account_path.write_text(json.dumps({"project_id": "tepore-test"}))
    monkeypatch.setitem(app.config, "FCM_SERVICE_ACCOUNT_FILE", str(service_account_path))
    monkeypatch.setitem(app.config, "APNS_KEY_FILE", "key.p8")
    monkeypatch.setitem(app.config, "APNS_TOPIC", "app.tepore")

    push_app_ids = anonymous.get("/server").json["pushAppIds"]

    assert push_app_ids == {"ios": "app.tepore", "android": "tepore-test"}


def test_join_page_links_into_the_app_with_the_public_url(anonymous):
    page = anonymous.get("/join").text

    assert 'href="tepore://join?server=https%3A%2F%2Fheat.example.com"' in page


@pytest.mark.parametrize(
    ("accepted_languages", "expected_label"),
    [
        ("de-AT,de;q=0.9,en;q=0.5", "Tepore öffnen"),
        ("de-AT", "Tepore öffnen"),
        ("fi", "Open Tepore"),
    ],
)
def test_join_page_is_in_the_browsers_language(anonymous, accepted_languages, expected_label):
    page = anonymous.get("/join", headers={"Accept-Language": accepted_languages}).text

    assert expected_label in page


def test_join_page_does_not_exist_without_a_public_url(app, anonymous, monkeypatch):
    monkeypatch.setitem(app.config, "PUBLIC_URL", None)

    assert anonymous.get("/join").status_code == 404
