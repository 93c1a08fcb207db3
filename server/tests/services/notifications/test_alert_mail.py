from unittest.mock import Mock, patch

import pytest
from sqlalchemy import func, select

from tepore.domain.accounts import PushPlatform
from tepore.domain.notification_event import MAILED_EVENTS, NotificationEvent
from tepore.extensions import db
from tepore.gateways.mail import MailDeliveryError, RecipientRefusedError
from tepore.gateways.push import PushResult, PushStatus
from tepore.models import AlertMail
from tepore.services.notifications.alert_mail import send_due_alert_mail
from tepore.services.notifications.delivery import deliver_due_notifications
from tepore.services.notifications.outbox import KIND_BY_EVENT, notify_thermostats
from tests.support.devices import run_service


def register_phone(client, status):
    """Register a token that the sender of `run_tasks` answers with `status`."""
    client.put("/account/push-token", json={"token": status.name, "platform": "ios"})


@pytest.fixture
def run_tasks(sent_mail):
    """Return a function that runs both tasks, and lists the recipients of all mail so far."""
    sender = Mock(send_message=lambda token, _message: PushResult(PushStatus[token]))

    def run_and_list_recipients(platform=PushPlatform.IOS):
        run_service(send_due_alert_mail)
        run_service(deliver_due_notifications, {platform: sender})
        run_service(send_due_alert_mail)
        return [recipient for message in sent_mail for recipient in message.recipients]

    return run_and_list_recipients


@pytest.fixture
def notify(thermostat):
    return lambda event=NotificationEvent.FROST_RISK: notify_thermostats([thermostat.id], event)


def fail_sending(error_type):
    return patch("tepore.services.notifications.alert_mail.send_mail", side_effect=error_type)


def count_unsent_mail():
    return db.session.scalar(select(func.count()).select_from(AlertMail))


@pytest.mark.parametrize("event", sorted(MAILED_EVENTS))
def test_member_without_a_token_gets_the_alert_by_mail(owner, notify, run_tasks, event):
    notify(event)

    assert run_tasks() == [owner.email]


def test_other_events_are_not_mailed(notify, run_tasks):
    notify(NotificationEvent.BACK_ONLINE)

    assert run_tasks() == []


@pytest.mark.parametrize("status", [PushStatus.TOKEN_REJECTED, PushStatus.MESSAGE_REJECTED])
def test_rejected_push_is_mailed(owner, notify, run_tasks, status):
    register_phone(owner, status)

    notify()

    assert run_tasks() == [owner.email]


def test_push_for_a_platform_without_credentials_is_mailed(owner, notify, run_tasks):
    register_phone(owner, PushStatus.ACCEPTED)

    notify()

    assert run_tasks(PushPlatform.ANDROID) == [owner.email]


def test_phone_that_has_withdrawn_its_token_is_replaced_by_mail(owner, notify, run_tasks):
    register_phone(owner, PushStatus.ACCEPTED)
    owner.delete("/account/push-token")

    notify()

    assert run_tasks() == [owner.email]


def test_push_that_keeps_failing_is_mailed_once_after_four_minutes(owner, notify, run_tasks, clock):
    register_phone(owner, PushStatus.RETRYABLE)
    notify()

    mail_counts = []
    for elapsed_seconds in [0, 239, 1, 3600]:
        clock.advance_time(seconds=elapsed_seconds)
        mail_counts.append(len(run_tasks()))

    assert mail_counts == [0, 0, 1, 1]


def test_only_the_member_whom_no_push_reached_is_mailed(owner, member, sign_in, notify, run_tasks):
    register_phone(owner, PushStatus.ACCEPTED)
    register_phone(sign_in(owner.email), PushStatus.TOKEN_REJECTED)

    notify()

    assert run_tasks() == [member.email]


def test_switched_off_alert_is_not_mailed(owner, notify, run_tasks):
    kind = KIND_BY_EVENT[NotificationEvent.FROST_RISK]
    owner.patch("/account", json={"notifications": {kind: False}})

    notify()

    assert run_tasks() == []


def test_mail_is_in_the_language_of_its_recipient(owner, notify, run_tasks, sent_mail):
    owner.patch("/account", json={"language": "it"})

    notify(NotificationEvent.OFFLINE)
    run_tasks()

    assert sent_mail[0].subject == "Living è offline"


def test_rooms_with_the_same_alert_share_one_mail(house, run_tasks, sent_mail):
    notify_thermostats([room.id for room in house.rooms], NotificationEvent.OFFLINE)

    run_tasks()

    (message,) = sent_mail
    assert message.subject == "Living is offline (and 2 more)"
    assert "Living is offline\nKitchen is offline\nBedroom is offline\n" in message.body


def test_different_alerts_have_a_mail_each(owner, notify, run_tasks):
    notify(NotificationEvent.FROST_RISK)
    notify(NotificationEvent.LOW_BATTERY)

    assert run_tasks() == [owner.email] * 2


def test_failure_drops_only_the_rooms_whose_alert_is_a_day_old(house, run_tasks, clock):
    for room, age_hours in zip(house.rooms, [24, 0], strict=False):
        notify_thermostats([room.id], NotificationEvent.FROST_RISK)
        db.session.commit()
        clock.advance_time(hours=age_hours)

    with fail_sending(MailDeliveryError):
        run_tasks()

    assert count_unsent_mail() == 1


def test_back_online_cancels_an_unsent_offline_mail(owner, notify, run_tasks):
    owner.patch("/account", json={"notifications": {"backOnline": False}})
    notify(NotificationEvent.OFFLINE)

    notify(NotificationEvent.BACK_ONLINE)

    assert run_tasks() == []


def test_removed_member_is_not_mailed(home, owner, member, notify, run_tasks):
    notify()

    owner.delete(f"/homes/{home.id}/members/{member.user_id}")

    assert run_tasks() == [owner.email]


def test_mail_is_retried_after_a_failure(owner, notify, run_tasks, clock):
    notify()
    with fail_sending(MailDeliveryError):
        run_tasks()

    clock.advance_time(minutes=2)

    assert run_tasks() == [owner.email]


@pytest.mark.parametrize(
    ("error_type", "age_hours", "expected_count"),
    [(RecipientRefusedError, 0, 0), (MailDeliveryError, 23, 1), (MailDeliveryError, 24, 0)],
)
def test_mail_is_dropped_on_a_refusal_or_after_a_day(
    notify, run_tasks, clock, error_type, age_hours, expected_count
):
    notify()
    db.session.commit()
    clock.advance_time(hours=age_hours)

    with fail_sending(error_type):
        run_tasks()

    assert count_unsent_mail() == expected_count
