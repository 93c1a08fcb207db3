import re

import pytest

from tepore.localization.catalogs import load_catalog
from tepore.localization.languages import Language


def get_placeholders_by_key(language):
    return {
        (message_name, part): set(re.findall(r"{\w*}", template))
        for message_name, templates in load_catalog("mail", language).items()
        for part, template in templates.items()
    }


@pytest.mark.parametrize("language", Language)
def test_every_message_has_the_keys_and_placeholders_of_its_english_text(language):
    assert get_placeholders_by_key(language) == get_placeholders_by_key(Language.ENGLISH)
