from unittest.mock import Mock

import pytest
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from tepore.extensions import db
from tepore.models import UserSession
from tepore.services.live_events import emit_home_changed
from tests.support.clients import LiveClient


@pytest.mark.parametrize(
    "auth",
    [None, "text", [], {}, {"token": None}, {"token": 7}, {"token": "a.b.c"}, {"token": "é"}],
)
def test_connection_without_a_valid_token_is_refused(app, auth):
    assert not LiveClient(app, auth).socket.is_connected()


def test_connection_with_an_expired_session_is_refused(owner, clock):
    clock.advance_time(days=90)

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
    clock.advance_time(days=90)
    live = sign_in("stranger@example.com").connect_live()

    emit_home_changed(home.id)

    assert live.list_events("homeChanged") == []


def test_unknown_message_from_a_phone_is_ignored(home, owner):
    live = owner.connect_live()
    live.socket.emit("unknownEvent", {"room": [None]})

    emit_home_changed(home.id)

    assert len(live.list_events("homeChanged")) == 1


def test_connection_during_a_database_outage_is_refused(owner, monkeypatch):
    outage = OperationalError("SELECT", None, ConnectionError())
    monkeypatch.setattr("tepore.api.live.resume_session", Mock(side_effect=outage))

    assert not owner.connect_live().socket.is_connected()


@pytest.mark.parametrize(("closed_index", "is_still_connected"), [(0, True), (1, False)])
def test_session_counts_as_connected_until_its_latest_socket_closes(
    owner, closed_index, is_still_connected
):
    live_clients = [owner.connect_live(), owner.connect_live()]

    live_clients[closed_index].socket.disconnect()

    assert bool(db.session.scalar(select(UserSession.live_socket_id))) == is_still_connected
