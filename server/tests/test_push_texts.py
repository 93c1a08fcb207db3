import re

import pytest

from tepore.domain.notification_event import NotificationEvent
from tepore.localization.catalogs import load_catalog
from tepore.localization.languages import Language


def list_placeholders(language):
    catalog = load_catalog("push", language)
    return {
        (event, part): re.findall(r"{\w*}", catalog[event][part])
        for event in NotificationEvent
        for part in ("title", "body")
    }


@pytest.mark.parametrize("language", Language)
def test_every_event_has_the_placeholders_of_its_english_text(language):
    assert list_placeholders(language) == list_placeholders(Language.ENGLISH)
