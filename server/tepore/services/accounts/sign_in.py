"""Sign-in with a one-time code sent by e-mail. The first sign-in creates the account.

A client, identified by `client_key`, can neither replace nor void the code of another.
"""

import hmac
import logging
import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta

from flask import current_app
from marshmallow import ValidationError
from sqlalchemy import delete, func, select, update

from tepore.clock import get_current_time
from tepore.errors import ErrorCode, RequestError
from tepore.extensions import db
from tepore.gateways.mail import MailDeliveryError, RecipientRefusedError, send_mail
from tepore.localization.languages import Language
from tepore.models import SignInCode, User, UserSession
from tepore.schemas.text_fields import SIGN_IN_CODE_LENGTH
from tepore.services.accounts.code_limits import CODE_LIFETIME, check_code_limits
from tepore.services.accounts.sessions import start_session
from tepore.services.transaction import commit

logger = logging.getLogger(__name__)

MAX_FAILED_ATTEMPTS = 5


def send_code(email: str, language: Language, client_key: str) -> None:
    """Mail a code within the request. A failure is reported, and leaves everything as it was."""
    code = str(secrets.randbelow(10**SIGN_IN_CODE_LENGTH)).zfill(SIGN_IN_CODE_LENGTH)
    code_id = _reserve_code(email, code, _hash_value("sign-in-client", email, client_key))
    minutes = CODE_LIFETIME // timedelta(minutes=1)
    try:
        send_mail(email, "sign_in_code", language, code=code, minutes=minutes)
    except MailDeliveryError as error:
        db.session.execute(delete(SignInCode).filter_by(id=code_id))
        commit()
        if isinstance(error, RecipientRefusedError):
            raise ValidationError("The mail server refused this address.", "email") from error
        logger.error("Sign-in code not sent: %s", error)
        raise RequestError(ErrorCode.MAIL_UNAVAILABLE, "The mail server is unavailable.") from error
    db.session.execute(update(SignInCode).filter_by(id=code_id).values(is_sent=True))
    commit()


def verify_code(email: str, code: str, language: Language, client_key: str) -> UserSession:
    """Exchange a code for a session. `language` applies only to a new account."""
    now = get_current_time()
    _consume_code(email, code, _hash_value("sign-in-client", email, client_key), now)
    user = db.session.scalar(select(User).filter_by(email=email))
    session = start_session(user or User(email=email, language=language, created_at=now), now)
    commit()
    return session


def _lock_codes(email: str) -> Sequence[SignInCode]:
    """Return the address's codes, oldest first. The lock makes every concurrent request count."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))
    query = select(SignInCode).filter_by(email=email).order_by(SignInCode.id)
    return db.session.scalars(query).all()


def _reserve_code(email: str, code: str, client_hash: str) -> int:
    """Store an unsent code, which counts towards the limits and cannot be verified yet."""
    codes = _lock_codes(email)
    now = get_current_time()
    check_code_limits(codes, client_hash, now)
    row = SignInCode(
        email=email,
        client_hash=client_hash,
        code_hash=_hash_value("sign-in", email, code),
        is_sent=False,
        expires_at=now + CODE_LIFETIME,
    )
    db.session.add(row)
    db.session.flush()
    code_id = row.id
    commit()
    return code_id


def _consume_code(email: str, code: str, client_hash: str, now: datetime) -> None:
    candidates = _list_candidates(_lock_codes(email), client_hash, now)
    if not candidates:
        raise RequestError(ErrorCode.SIGN_IN_CODE_EXPIRED, "The address has no valid code.")
    for candidate in candidates:
        if hmac.compare_digest(candidate.code_hash, _hash_value("sign-in", email, code)):
            candidate.is_used = True
            return
    for candidate in candidates:
        if candidate.client_hash == client_hash:
            candidate.failed_attempt_count += 1
        else:
            candidate.foreign_failed_attempt_count += 1
    commit()
    raise RequestError(ErrorCode.SIGN_IN_CODE_INVALID, "code differs from the latest one sent.")


def _list_candidates(
    codes: Sequence[SignInCode], client_hash: str, now: datetime
) -> list[SignInCode]:
    """Return the valid ones among the client's latest code and the address's latest code.

    The second serves a phone that has changed its network since the request.
    """
    sent_codes = [code for code in codes if code.is_sent]
    own_codes = [code for code in sent_codes if code.client_hash == client_hash]
    return [
        code
        for code in {*own_codes[-1:], *sent_codes[-1:]}
        if not code.is_used
        and code.expires_at > now
        and _get_failed_attempt_count(code, client_hash) < MAX_FAILED_ATTEMPTS
    ]


def _get_failed_attempt_count(code: SignInCode, client_hash: str) -> int:
    is_own_code = code.client_hash == client_hash
    return code.failed_attempt_count if is_own_code else code.foreign_failed_attempt_count


def _hash_value(purpose: str, email: str, value: str) -> str:
    # Keyed, because a plain hash of six digits or of an IP address is reversed by trying them all.
    key = current_app.config["SECRET_KEY"].encode()
    return hmac.new(key, f"{purpose}:{email}:{value}".encode(), "sha256").hexdigest()
