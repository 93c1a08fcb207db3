from unittest.mock import patch

import pytest

from tepore.gateways.mail import MailDeliveryError, RecipientRefusedError
from tepore.services.homes.invite_mail import send_due_invite_mail

GUEST_EMAIL = "guest@example.com"


@pytest.fixture(autouse=True)
def invite(home, owner):
    return owner.post(f"/homes/{home.id}/invites", json={"email": GUEST_EMAIL}).json


def fail_delivery(error_type):
    with patch("tepore.services.homes.invite_mail.send_mail", side_effect=error_type):
        send_due_invite_mail()


def test_invite_is_mailed_once(sent_mail, clock):
    send_due_invite_mail()
    clock.advance_time(hours=1)
    send_due_invite_mail()

    assert [message.recipients for message in sent_mail] == [[GUEST_EMAIL]]


def test_invite_names_the_server_and_links_to_its_join_page(sent_mail):
    send_due_invite_mail()

    assert "on the server https://heat.example.com." in sent_mail[0].body
    assert "Open Tepore: https://heat.example.com/join\n" in sent_mail[0].body
    assert 'href="https://heat.example.com/join"' in sent_mail[0].html


def test_invite_has_no_link_without_a_public_url(app, monkeypatch, sent_mail):
    monkeypatch.setitem(app.config, "PUBLIC_URL", None)

    send_due_invite_mail()

    assert "server" not in sent_mail[0].body
    assert "href" not in sent_mail[0].html


def test_names_are_shown_as_text(home, sent_mail):
    home.name = "<b>Den</b>"
    home.owner.display_name = "{email} {{ 7*7 }}"

    send_due_invite_mail()

    assert "{email} {{ 7*7 }} (owner@example.com) invited you" in sent_mail[0].body
    assert "<b>Den</b>" in sent_mail[0].body
    assert "&lt;b&gt;Den&lt;/b&gt;" in sent_mail[0].html


def test_address_with_no_account_gets_the_language_of_the_owner(owner, sent_mail):
    owner.patch("/account", json={"language": "he"})

    send_due_invite_mail()

    assert 'lang="he" dir="rtl"' in sent_mail[0].html


def test_existing_user_gets_their_own_language(sign_in, sent_mail):
    sign_in(GUEST_EMAIL).patch("/account", json={"language": "it"})

    send_due_invite_mail()

    assert sent_mail[0].subject == "Hai un invito per una casa su Tepore"


def test_revoked_invite_is_not_mailed(home, owner, invite, sent_mail):
    owner.delete(f"/homes/{home.id}/invites/{invite['id']}")

    send_due_invite_mail()

    assert sent_mail == []


@pytest.mark.parametrize(("delay_seconds", "expected_count"), [(299, 0), (300, 1)])
def test_failed_delivery_is_retried_after_five_minutes(
    sent_mail, clock, delay_seconds, expected_count
):
    fail_delivery(MailDeliveryError)
    clock.advance_time(seconds=delay_seconds)

    send_due_invite_mail()

    assert len(sent_mail) == expected_count


def test_refused_address_is_not_retried(sent_mail, clock):
    fail_delivery(RecipientRefusedError)
    clock.advance_time(hours=1)

    send_due_invite_mail()

    assert sent_mail == []


@pytest.mark.parametrize(
    ("error_type", "expected"),
    [(None, "sent"), (MailDeliveryError, "delayed"), (RecipientRefusedError, "refused")],
)
def test_owner_sees_the_result_of_the_delivery(home, owner, error_type, expected):
    fail_delivery(error_type)

    assert owner.get(f"/homes/{home.id}/invites").json[0]["mailStatus"] == expected


def test_refusal_reaches_the_owner_live(owner):
    live = owner.connect_live()

    fail_delivery(RecipientRefusedError)

    assert live.list_events("invitesChanged") == [{}]


def test_renewal_clears_a_refusal(home, owner):
    fail_delivery(RecipientRefusedError)

    invite = owner.post(f"/homes/{home.id}/invites", json={"email": GUEST_EMAIL}).json

    assert invite["mailStatus"] == "sending"
