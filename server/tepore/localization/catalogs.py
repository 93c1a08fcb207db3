"""Text for users. The catalog `NAME` is the files `NAME/LANGUAGE.toml` beside this module."""

import tomllib
from functools import cache
from pathlib import Path

from tepore.localization.languages import Language


def translate_message(
    catalog_name: str, message_name: str, language: Language, /, **parameters: object
) -> dict[str, str]:
    """Return the texts of the table `message_name`, with each `{placeholder}` filled in."""
    templates = load_catalog(catalog_name, language)[message_name]
    return {part: template.format(**parameters) for part, template in templates.items()}


@cache
def load_catalog(catalog_name: str, language: Language) -> dict[str, dict[str, str]]:
    path = Path(__file__).parent / catalog_name / f"{language}.toml"
    return tomllib.loads(path.read_text(encoding="utf-8"))
