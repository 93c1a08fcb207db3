import pytest

from tepore.api.versioning import API_VERSION, API_VERSION_HEADER, MIN_APP_API_VERSION


def test_app_below_the_minimum_version_is_refused(owner):
    response = owner.get("/homes", headers={API_VERSION_HEADER: MIN_APP_API_VERSION - 1})

    assert (response.status_code, response.json["code"]) == (426, "app_outdated")


@pytest.mark.parametrize("version", [MIN_APP_API_VERSION, API_VERSION + 1, "unreadable"])
def test_any_other_app_is_served(owner, version):
    assert owner.get("/homes", headers={API_VERSION_HEADER: version}).status_code == 200


def test_error_reply_carries_the_api_version(anonymous):
    assert anonymous.get("/no-such-route").headers[API_VERSION_HEADER] == str(API_VERSION)
