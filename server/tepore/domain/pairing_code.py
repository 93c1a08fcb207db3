"""Pairing codes: 12 characters of Crockford's base 32, which is 60 bits."""

import re
import secrets

from tepore.domain.typed_text import normalize_typed_code

PAIRING_CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
PAIRING_CODE_LENGTH = 12

_PAIRING_CODE_PATTERN = re.compile(f"[{PAIRING_CODE_ALPHABET}]{{{PAIRING_CODE_LENGTH}}}")
_AMBIGUOUS_LETTERS = str.maketrans("OIL", "011")


def generate_pairing_code() -> str:
    return "".join(secrets.choice(PAIRING_CODE_ALPHABET) for _ in range(PAIRING_CODE_LENGTH))


def parse_pairing_code(text: str) -> str:
    """Return the canonical form of a typed code, or raise ValueError."""
    code = normalize_typed_code(text).upper().translate(_AMBIGUOUS_LETTERS)
    if not _PAIRING_CODE_PATTERN.fullmatch(code):
        raise ValueError(f"Must be {PAIRING_CODE_LENGTH} digits and letters other than U.")
    return code
