"""The Socket.IO channel at `/live`. It only sends; `services.live_events` picks the recipients."""

from contextlib import suppress
from typing import Any
from uuid import UUID

import orjson
from flask import Flask, request
from flask import session as socket_state
from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError
from socketio.packet import Packet
from sqlalchemy import update
from sqlalchemy.exc import SQLAlchemyError

from tepore.errors import ErrorCode
from tepore.extensions import db, socketio
from tepore.gateways.live_event_bus import LiveEventBus
from tepore.limits import MAX_BODY_BYTES
from tepore.models import UserSession
from tepore.services.accounts.sessions import resume_session
from tepore.services.transaction import commit


class TextPacket(Packet):  # type: ignore[misc]  # python-socketio has no type annotations.
    """Skips the search of each payload for bytes, which no event has."""

    uses_binary_events = False


class PacketJson:
    """orjson, in the shape of the `json` module that Socket.IO expects."""

    loads = staticmethod(orjson.loads)

    @staticmethod
    def dumps(value: object, **_options: Any) -> str:
        return orjson.dumps(value).decode()


def register_live_channel(app: Flask) -> None:
    queue_url = app.config["SOCKETIO_MESSAGE_QUEUE"]
    socketio.init_app(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        path="live",
        async_mode="gevent",
        # Without long polling, several API workers need no sticky sessions.
        transports=["websocket"],
        async_handlers=False,
        serializer=TextPacket,
        json=PacketJson,
        max_http_buffer_size=MAX_BODY_BYTES,
        client_manager=queue_url and LiveEventBus(queue_url, app.config["SOCKETIO_CHANNEL"]),
        cors_allowed_origins=app.config["SOCKETIO_ALLOWED_ORIGINS"],
    )
    socketio.on_event("connect", _accept_connection)
    socketio.on_event("disconnect", _record_disconnection)


def _accept_connection(auth: object = None) -> None:
    try:
        session = resume_session(auth.get("token") if isinstance(auth, dict) else None)
        if session is None or not _store_socket_id(session.id):
            raise ConnectionRefusedError(ErrorCode.UNAUTHORIZED)
        socket_state["session_id"] = session.id
        commit()
    except SQLAlchemyError as error:
        # Any other exception sends no answer, and the phone would wait instead of retrying.
        raise ConnectionRefusedError(ErrorCode.SERVICE_UNAVAILABLE) from error
    join_room(str(socket_state["session_id"]))


def _store_socket_id(session_id: UUID) -> bool:
    """Return False if the session has been revoked since it was checked."""
    statement = update(UserSession).filter_by(id=session_id).values(live_socket_id=_get_socket_id())
    return db.session.scalar(statement.returning(UserSession.id)) is not None


def _record_disconnection(_reason: str) -> None:
    # An exception would keep Socket.IO from releasing the socket, and a stale id is harmless.
    with suppress(SQLAlchemyError):
        db.session.execute(
            update(UserSession)
            .filter_by(id=socket_state.get("session_id"), live_socket_id=_get_socket_id())
            .values(live_socket_id=None)
        )
        commit()


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]  # Flask-SocketIO adds the attribute.
