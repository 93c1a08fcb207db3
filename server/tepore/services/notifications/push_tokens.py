"""The device token to which a session's push messages are sent."""

from sqlalchemy import update

from tepore.domain.accounts import PushPlatform
from tepore.extensions import db
from tepore.models import UserSession
from tepore.services.transaction import commit


def save_push_token(session: UserSession, token: str, platform: PushPlatform) -> None:
    if (session.push_token, session.push_platform) == (token, platform):
        return
    # A phone that lost its stored session left that session behind, possibly another user's.
    remove_push_token(token)
    session.push_token = token
    session.push_platform = platform
    commit()


def clear_push_token(session: UserSession) -> None:
    if session.push_token:
        remove_push_token(session.push_token)
        commit()


def remove_push_token(token: str) -> None:
    db.session.execute(
        update(UserSession).filter_by(push_token=token).values(push_token=None, push_platform=None)
    )
