"""The languages of the app, its e-mail and its notifications."""

from enum import StrEnum


class Language(StrEnum):
    ENGLISH = "en"
    ITALIAN = "it"
    GERMAN = "de"
    FRENCH = "fr"
    SPANISH = "es"
    CHINESE = "zh"
    ARABIC = "ar"
    HEBREW = "he"

    @property
    def is_right_to_left(self) -> bool:
        return self in (Language.ARABIC, Language.HEBREW)
