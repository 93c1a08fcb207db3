import pytest

from tepore.domain.errors import RuleViolationError
from tepore.domain.protocol import FIELD_PROTOCOL_VERSIONS, require_supported_fields


@pytest.fixture(autouse=True)
def version_2_field(monkeypatch):
    monkeypatch.setitem(FIELD_PROTOCOL_VERSIONS, "new_field", 2)


def test_field_that_the_device_would_ignore_is_refused():
    with pytest.raises(RuleViolationError) as refusal:
        require_supported_fields({"new_field": True}, device_version=1)

    assert refusal.value.code == "device_update_required"


@pytest.mark.parametrize(
    ("changes", "device_version"),
    [({"new_field": True}, 2), ({"new_field": False}, 1), ({"powered": True}, 1)],
)
def test_change_that_the_device_can_run_is_not_refused(changes, device_version):
    assert require_supported_fields(changes, device_version) is None
