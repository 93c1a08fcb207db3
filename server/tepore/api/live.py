"""The Socket.IO channel at `/live`. It only sends; `services.live_events` picks the recipients."""

from uuid import UUID

from flask import Flask
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import join_room
from jwt import PyJWTError
from socketio.exceptions import ConnectionRefusedError

from tepore.errors import ErrorCode
from tepore.extensions import socketio
from tepore.limits import MAX_BODY_BYTES
from tepore.models import UserSession
from tepore.services.sessions import resume_session


def register_live_channel(app: Flask) -> None:
    socketio.init_app(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        path="live",
        async_mode="gevent",
        # Without long polling, several API workers need no sticky sessions.
        transports=["websocket"],
        async_handlers=False,
        max_http_buffer_size=MAX_BODY_BYTES,
        message_queue=app.config["SOCKETIO_MESSAGE_QUEUE"],
        channel=app.config["SOCKETIO_CHANNEL"],
        cors_allowed_origins=app.config["SOCKETIO_ALLOWED_ORIGINS"],
    )
    socketio.on_event("connect", _accept_connection)


def _accept_connection(auth: object = None) -> None:
    session = _authenticate_socket(auth)
    if session is None:
        raise ConnectionRefusedError(ErrorCode.UNAUTHORIZED)
    join_room(str(session.id))


def _authenticate_socket(auth: object) -> UserSession | None:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        return None
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException):
        return None
    return resume_session(UUID(claims["sub"]))
