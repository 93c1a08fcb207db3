"""Fields for text as people type it."""

import unicodedata
from typing import Any

from email_validator import EmailNotValidError, validate_email
from marshmallow import ValidationError, fields, validate

from tepore.domain.typed_text import normalize_typed_code, normalize_typed_text

MAX_NAME_LENGTH = 24
MAX_EMAIL_LENGTH = 254
SIGN_IN_CODE_LENGTH = 6

# Control characters, lone surrogates, and line and paragraph separators. Format characters stay
# allowed, since emoji sequences and right-to-left text contain them.
FORBIDDEN_NAME_CATEGORIES = {"Cc", "Cs", "Zl", "Zp"}


class Name(fields.String):
    """A name of at most 24 code points after trimming, otherwise kept as typed."""

    def __init__(self, *, allow_blank: bool = False, **kwargs: Any) -> None:
        min_length = 0 if allow_blank else 1
        super().__init__(validate=validate.Length(min_length, MAX_NAME_LENGTH), **kwargs)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        name = super()._deserialize(value, *args, **kwargs).strip()
        if any(unicodedata.category(character) in FORBIDDEN_NAME_CATEGORIES for character in name):
            raise ValidationError("Must not contain control characters.")
        is_invisible = not normalize_typed_text(name).strip()
        return "" if is_invisible else name


class EmailAddress(fields.String):
    """An address in the one form in which it is stored: trimmed, lowercase and ASCII."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        address = normalize_typed_text(super()._deserialize(value, *args, **kwargs)).strip()
        validate.Length(max=MAX_EMAIL_LENGTH)(address)
        try:
            parsed = validate_email(address, allow_smtputf8=False, check_deliverability=False)
        except EmailNotValidError as error:
            raise ValidationError(str(error)) from error
        # Mail libraries decode an RFC 2047 encoded word, which would name another mailbox.
        if "=?" in parsed.local_part:
            raise ValidationError('Must not contain "=?".')
        return f"{parsed.local_part}@{parsed.ascii_domain}".lower()


class OneTimeCode(fields.String):
    """A sign-in code, typed with any spaces or hyphens and in the digits of any script."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        digits = normalize_typed_code(super()._deserialize(value, *args, **kwargs))
        if len(digits) != SIGN_IN_CODE_LENGTH or not digits.isdecimal():
            raise ValidationError(f"Must have {SIGN_IN_CODE_LENGTH} digits.")
        return digits
