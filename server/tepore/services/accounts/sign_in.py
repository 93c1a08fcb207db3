"""Sign-in with a one-time code sent by e-mail. The first sign-in creates the account."""

import hmac
import logging
import secrets
from datetime import datetime, timedelta

from flask import current_app
from marshmallow import ValidationError
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tepore.clock import get_current_time
from tepore.errors import ErrorCode, RequestError
from tepore.extensions import db
from tepore.gateways.mail import MailDeliveryError, RecipientRefusedError, send_mail
from tepore.localization.languages import Language
from tepore.models import SignInCode, User, UserSession
from tepore.schemas.text_fields import SIGN_IN_CODE_LENGTH
from tepore.services.accounts.sessions import start_session
from tepore.services.transaction import commit

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5


def send_code(email: str, language: Language) -> None:
    """Replace the address's code and mail it within the request, so that a failure is reported."""
    code = str(secrets.randbelow(10**SIGN_IN_CODE_LENGTH)).zfill(SIGN_IN_CODE_LENGTH)
    _store_code(email, code)
    commit()
    try:
        send_mail(email, "sign_in_code", language, code=code, minutes=CODE_LIFETIME_MINUTES)
    except RecipientRefusedError as error:
        raise ValidationError("The mail server refused this address.", "email") from error
    except MailDeliveryError as error:
        logger.error("Sign-in code not sent: %s", error)
        raise RequestError(ErrorCode.MAIL_UNAVAILABLE, "The mail server is unavailable.") from error


def verify_code(email: str, code: str, language: Language) -> UserSession:
    """Exchange a code for a session. `language` applies only to a new account."""
    now = get_current_time()
    _consume_code(email, code, now)
    user = db.session.scalar(select(User).filter_by(email=email))
    session = start_session(user or User(email=email, language=language, created_at=now), now)
    commit()
    return session


def _store_code(email: str, code: str) -> None:
    values = {
        "code_hash": _hash_code(email, code),
        "failed_attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )


def _consume_code(email: str, code: str, now: datetime) -> None:
    # The lock gives concurrent uses one winner, and makes every concurrent guess count.
    stored = db.session.get(SignInCode, email, with_for_update=True)
    if not stored or stored.expires_at <= now or stored.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        raise RequestError(ErrorCode.SIGN_IN_CODE_EXPIRED, "The address has no valid code.")
    if not hmac.compare_digest(stored.code_hash, _hash_code(email, code)):
        stored.failed_attempt_count += 1
        commit()
        raise RequestError(ErrorCode.SIGN_IN_CODE_INVALID, "code differs from the latest one sent.")
    db.session.delete(stored)


def _hash_code(email: str, code: str) -> str:
    # Keyed, because a plain hash of six digits is reversed by trying all of them.
    key = current_app.config["SECRET_KEY"].encode()
    return hmac.new(key, f"sign-in:{email}:{code}".encode(), "sha256").hexdigest()
