import pytest

from tepore.services.live_events import emit_home_changed
from tests.support.clients import LiveClient


@pytest.mark.parametrize(
    "auth",
    [None, "text", [], {}, {"token": None}, {"token": 7}, {"token": "a.b.c"}, {"token": "é"}],
)
def test_connection_without_a_valid_token_is_refused(app, auth):
    assert not LiveClient(app, auth).socket.is_connected()


def test_connection_with_an_expired_session_is_refused(owner, clock):
    clock.advance(days=90)

    assert not owner.connect_live().socket.is_connected()


def test_home_event_reaches_every_phone_of_every_member(home, owner, member, sign_in):
    sockets = [client.connect_live() for client in (owner, member, sign_in(member.email))]

    emit_home_changed(home.id)

    assert [len(socket.list_events("homeChanged")) for socket in sockets] == [1, 1, 1]


def test_home_event_does_not_reach_a_stranger(home, stranger):
    live = stranger.connect_live()

    emit_home_changed(home.id)

    assert live.list_events("homeChanged") == []


def test_event_of_a_home_with_no_session_is_not_broadcast(home, sign_in, clock):
    clock.advance(days=90)
    live = sign_in("stranger@example.com").connect_live()

    emit_home_changed(home.id)

    assert live.list_events("homeChanged") == []


def test_unknown_message_from_a_phone_is_ignored(home, owner):
    live = owner.connect_live()
    live.socket.emit("unknownEvent", {"room": [None]})

    emit_home_changed(home.id)

    assert len(live.list_events("homeChanged")) == 1
