"""The outbox, from a service's call to the request that a loopback push server receives."""

import pytest
from sqlalchemy import func, select

from tepore.config import ConfigError
from tepore.domain.notification_event import NotificationEvent
from tepore.extensions import db
from tepore.gateways.push_senders import create_push_senders
from tepore.models import Notification, UserSession
from tepore.services.notifications.delivery import MAX_ATTEMPT_COUNT, deliver_due_notifications
from tepore.services.notifications.outbox import (
    KIND_BY_EVENT,
    notify_home,
    notify_thermostats,
)
from tepore.tasks.notifications import send_notifications
from tests import push_servers
from tests.push_servers import Reply, run_push_server
from tests.support.database import record_statements
from tests.support.devices import run_service

UNAVAILABLE = Reply(503, {"reason": "ServiceUnavailable"})


@pytest.fixture
def apns():
    with run_push_server(push_servers.ApnsHandler) as server:
        yield server


@pytest.fixture
def fcm():
    with run_push_server(push_servers.FcmHandler) as server:
        yield server


@pytest.fixture(autouse=True)
def push_settings(app, apns, fcm, tmp_path, monkeypatch):
    key_path = tmp_path / "apns.p8"
    key_path.write_text(push_servers.serialize_private_key(push_servers.APNS_KEY))
    settings = {
        "APNS_URL": apns.url,
        "APNS_KEY_FILE": str(key_path),
        "APNS_KEY_ID": "KEY1234567",
        "APNS_TEAM_ID": "TEAM123456",
        "APNS_TOPIC": "app.tepore",
        "FCM_URL": fcm.url,
        "FCM_SERVICE_ACCOUNT_FILE": push_servers.write_service_account_file(tmp_path, fcm),
    }
    for name, value in settings.items():
        monkeypatch.setitem(app.config, name, value)
    return settings


@pytest.fixture(autouse=True)
def owner_phone(owner):
    register_phone(owner, "owner-token")


def register_phone(client, token, platform="ios"):
    client.put("/account/push-token", json={"token": token, "platform": platform})


def send_and_list_titles(apns):
    run_service(send_notifications)
    return [request.body["aps"]["alert"]["title"] for request in apns.requests]


def count_unsent_notifications():
    return db.session.scalar(select(func.count()).select_from(Notification))


def test_every_phone_of_every_member_is_notified_once(
    thermostat, member, stranger, sign_in, apns, fcm
):
    register_phone(member, "member-token")
    register_phone(sign_in(member.email), "tablet-token", "android")
    register_phone(stranger, "stranger-token")

    notify_thermostats([thermostat.id], NotificationEvent.OFFLINE)
    run_service(send_notifications)

    paths = sorted(request.path for request in apns.requests)
    assert paths == ["/3/device/member-token", "/3/device/owner-token"]
    assert [request.body["message"]["token"] for request in fcm.requests] == ["tablet-token"]
    assert count_unsent_notifications() == 0


def test_message_identifies_the_screen_to_open(thermostat, home, apns):
    notify_thermostats([thermostat.id], NotificationEvent.FROST_RISK)
    run_service(send_notifications)

    expected = {"event": "frostRisk", "homeId": str(home.id), "thermostatId": str(thermostat.id)}
    assert apns.requests[0].body["body"] == expected


@pytest.mark.parametrize("name", ["Camera dell'ospite 🔥", "<b>Den</b>", "غرفة", "{home}"])
def test_name_is_sent_as_typed(pair_thermostat, apns, name):
    notify_thermostats([pair_thermostat(name).id], NotificationEvent.OFFLINE)

    assert send_and_list_titles(apns) == [f"{name} is offline"]


def test_message_is_in_the_language_of_its_recipient(thermostat, owner, apns):
    owner.patch("/account", json={"language": "it"})

    notify_thermostats([thermostat.id], NotificationEvent.OFFLINE)

    assert send_and_list_titles(apns) == ["Living è offline"]


@pytest.mark.parametrize("event", NotificationEvent)
def test_switched_off_kind_is_not_sent(home, owner, apns, event):
    owner.patch("/account", json={"notifications": {KIND_BY_EVENT[event]: False}})

    notify_home(home.id, event)

    assert send_and_list_titles(apns) == []


def test_invite_notifies_only_the_invited_user(home, owner, stranger, apns):
    register_phone(stranger, "stranger-token")

    owner.post(f"/homes/{home.id}/invites", json={"email": stranger.email})

    assert send_and_list_titles(apns) == ["You have an invite"]
    assert apns.requests[0].path == "/3/device/stranger-token"


def test_start_and_end_of_geo_away_are_notified(geo_home, owner, apns):
    geo_home.start_geo_away()
    run_service(send_notifications)

    geo_home.report_presence(owner, "home")

    assert send_and_list_titles(apns) == ["Participating phones are away", "Back to the program"]


def test_member_who_resumes_the_program_is_not_notified_of_it(geo_home, owner, apns):
    geo_home.start_geo_away()
    run_service(send_notifications)

    owner.post(f"{geo_home.url}/resume-program")

    assert send_and_list_titles(apns) == ["Participating phones are away"]


def test_rolled_back_transaction_sends_nothing(thermostat, apns):
    notify_thermostats([thermostat.id], NotificationEvent.OFFLINE)

    db.session.rollback()

    assert send_and_list_titles(apns) == []


def test_batch_of_thermostats_takes_one_statement(pair_thermostat):
    thermostat_ids = [pair_thermostat().id for _ in range(3)]

    with record_statements() as statements:
        notify_thermostats(thermostat_ids, NotificationEvent.OFFLINE)

    assert (len(statements), count_unsent_notifications()) == (1, 3)


def test_transient_failure_is_retried_with_a_doubling_delay(home, apns, clock):
    apns.replies.extend([UNAVAILABLE, UNAVAILABLE])
    notify_home(home.id, NotificationEvent.GEO_AWAY_STARTED)

    request_counts = []
    for _ in range(5):
        request_counts.append(len(send_and_list_titles(apns)))
        clock.advance_time(minutes=1)

    assert request_counts == [1, 2, 2, 3, 3]


def test_retry_waits_as_long_as_the_platform_asks(home, owner, fcm, clock):
    register_phone(owner, "fcm-token", "android")
    fcm.replies.append(Reply(429, headers={"Retry-After": "300"}))
    notify_home(home.id, NotificationEvent.GEO_AWAY_STARTED)

    request_counts = []
    for elapsed_seconds in [0, 299, 1]:
        clock.advance_time(seconds=elapsed_seconds)
        run_service(send_notifications)
        request_counts.append(len(fcm.requests))

    assert request_counts == [1, 1, 2]


def test_message_is_dropped_after_the_last_attempt(home, apns, clock):
    apns.replies.extend([UNAVAILABLE] * MAX_ATTEMPT_COUNT)
    notify_home(home.id, NotificationEvent.GEO_AWAY_STARTED)

    for _ in range(MAX_ATTEMPT_COUNT):
        run_service(send_notifications)
        clock.advance_time(hours=2)

    assert (len(apns.requests), count_unsent_notifications()) == (MAX_ATTEMPT_COUNT, 0)


def test_back_online_replaces_an_unsent_offline_message(thermostat, apns):
    notify_thermostats([thermostat.id], NotificationEvent.OFFLINE)

    notify_thermostats([thermostat.id], NotificationEvent.BACK_ONLINE)

    assert send_and_list_titles(apns) == ["Living is back online"]


@pytest.mark.parametrize(
    ("status_code", "reason", "expected_token"),
    [(410, "Unregistered", None), (403, "InvalidProviderToken", "owner-token")],
)
def test_token_is_dropped_only_if_the_platform_rejects_it(
    home, owner, apns, status_code, reason, expected_token
):
    apns.replies.append(Reply(status_code, {"reason": reason}))

    notify_home(home.id, NotificationEvent.GEO_AWAY_STARTED)
    run_service(send_notifications)

    assert db.session.get_one(UserSession, owner.session_id).push_token == expected_token
    assert count_unsent_notifications() == 0


def test_device_token_is_not_logged(home, apns, caplog):
    caplog.set_level("INFO")
    apns.replies.append(UNAVAILABLE)

    notify_home(home.id, NotificationEvent.GEO_AWAY_STARTED)
    run_service(send_notifications)

    assert "ServiceUnavailable" in caplog.text
    assert "owner-token" not in caplog.text


def test_message_for_a_platform_without_credentials_is_discarded(home, apns, push_settings):
    senders = create_push_senders({**push_settings, "APNS_KEY_FILE": None})

    notify_home(home.id, NotificationEvent.GEO_AWAY_STARTED)
    run_service(deliver_due_notifications, senders)

    assert (apns.requests, count_unsent_notifications()) == ([], 0)


def test_incomplete_apns_settings_are_named(push_settings):
    with pytest.raises(ConfigError, match="APNS_TEAM_ID"):
        create_push_senders({**push_settings, "APNS_TEAM_ID": None})
