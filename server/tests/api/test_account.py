import pytest


def test_new_account_has_no_name_and_every_notification_on(owner):
    account = owner.get("/account").json

    assert account["displayName"] == ""
    assert account["notifications"] == dict.fromkeys(
        [
            "invite",
            "offline",
            "backOnline",
            "frostRisk",
            "notWarming",
            "sensorFault",
            "lowBattery",
            "memberChanges",
            "windowOpen",
            "geoAway",
        ],
        True,
    )


def test_update_keeps_the_fields_that_it_omits(owner):
    owner.patch("/account", json={"displayName": " Ada "})

    account = owner.patch("/account", json={"language": "it"}).json

    assert (account["displayName"], account["language"]) == ("Ada", "it")


def test_blank_display_name_clears_it(owner):
    owner.patch("/account", json={"displayName": "Ada"})

    assert owner.patch("/account", json={"displayName": " "}).json["displayName"] == ""


def test_display_name_reaches_other_members_live(owner, member):
    live = member.connect_live()

    owner.patch("/account", json={"displayName": "Ada"})

    members = live.list_events("homeChanged")[-1]["home"]["members"]
    assert "Ada" in [member["displayName"] for member in members]


def test_switch_changes_only_its_notification_kind(owner):
    owner.patch("/account", json={"notifications": {"frostRisk": False, "geoAway": False}})

    account = owner.patch("/account", json={"notifications": {"frostRisk": True}}).json

    assert [kind for kind, is_on in account["notifications"].items() if not is_on] == ["geoAway"]


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ({"displayName": "a" * 25}, "displayName"),
        ({"language": "xx"}, "language"),
        ({"notifications": {"offline": "no"}}, "notifications.offline"),
        ({"notifications": {"unknown": True}}, "notifications.unknown"),
    ],
)
def test_invalid_update_names_the_field(owner, body, expected_field):
    assert list(owner.patch("/account", json=body).json["details"]) == [expected_field]
