"""The device token to which a session's push messages are sent."""

from uuid import UUID

from sqlalchemy import ColumnElement, update

from tepore.domain.accounts import PushPlatform
from tepore.extensions import db
from tepore.models import UserSession
from tepore.services.transaction import commit


def save_push_token(session_id: UUID, token: str, platform: PushPlatform) -> None:
    # A phone that lost its stored session left that session behind, possibly another user's.
    remove_push_token(token)
    _update_push_token(UserSession.id == session_id, token, platform)
    commit()


def clear_push_token(session_id: UUID) -> None:
    _update_push_token(UserSession.id == session_id, None, None)
    commit()


def remove_push_token(token: str) -> None:
    _update_push_token(UserSession.push_token == token, None, None)


def _update_push_token(
    criterion: ColumnElement[bool], token: str | None, platform: PushPlatform | None
) -> None:
    db.session.execute(
        update(UserSession).where(criterion).values(push_token=token, push_platform=platform)
    )
