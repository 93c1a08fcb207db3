"""Normalization of typed and pasted text. The app's `inputSchemas.ts` applies the same rules."""

import unicodedata


def normalize_typed_text(text: str) -> str:
    """Convert full-width characters, and remove invisible ones such as direction marks."""
    characters = unicodedata.normalize("NFKC", text)
    return "".join(character for character in characters if unicodedata.category(character) != "Cf")


def normalize_typed_code(text: str) -> str:
    """Also remove spaces and dashes, and convert the digits of any script to ASCII."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in normalize_typed_text(text)
        if not character.isspace() and unicodedata.category(character) != "Pd"
    )
