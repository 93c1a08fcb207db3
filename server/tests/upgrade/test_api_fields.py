import json
from pathlib import Path

from tests.upgrade.release import RELEASE_DIRECTORY

RELEASED_FIELDS = json.loads((RELEASE_DIRECTORY / "required_api_fields.json").read_text())
SCHEMAS = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())["components"][
    "schemas"
]


def test_each_required_field_added_since_the_release_has_a_default():
    """The app fills in `metadata={"default": ...}` for an older server's reply or an old cache."""
    fields_without_default = [
        f"{schema_name}.{field_name}"
        for schema_name, released_fields in RELEASED_FIELDS.items()
        for field_name in SCHEMAS[schema_name].get("required", [])
        if field_name not in released_fields
        and "default" not in SCHEMAS[schema_name]["properties"][field_name]
    ]

    assert fields_without_default == []


def test_no_field_that_the_released_app_requires_is_removed():
    removed_fields = [
        f"{schema_name}.{field_name}"
        for schema_name, released_fields in RELEASED_FIELDS.items()
        for field_name in released_fields
        if field_name not in SCHEMAS[schema_name]["properties"]
    ]

    assert removed_fields == []
