import pytest
from marshmallow import ValidationError

from tepore.schemas.fields import EcoSetpoint, Instant, Offset, Setpoint, StrictBoolean, TimeZone


@pytest.mark.parametrize(
    ("field", "values"),
    [
        (Setpoint(), [5, 20.5, 35]),
        (EcoSetpoint(), [0, 35]),
        (Offset(), [tenths / 10 for tenths in range(-35, 36)]),
        (TimeZone(), ["Europe/Rome", "Asia/Calcutta", "Etc/GMT+8", "UTC"]),
    ],
)
def test_valid_values_load_unchanged(field, values):
    assert [field.deserialize(value) for value in values] == values


@pytest.mark.parametrize(
    ("field", "value"),
    [
        *[(Setpoint(), value) for value in (4.5, 35.5, 20.3, float("nan"), None, "20", 1e308)],
        *[(EcoSetpoint(), value) for value in (-0.5, True)],
        *[(Offset(), value) for value in (-3.6, 3.6, 0.15)],
        *[(StrictBoolean(), value) for value in ("yes", 1)],
        *[(TimeZone(), value) for value in ("Rome", "localtime", "../UTC", "")],
        *[(Instant(), value) for value in ("2027-01-11T12:00", "9999-12-31T23:59-10:00", 0)],
    ],
)
def test_invalid_value_is_rejected(field, value):
    with pytest.raises(ValidationError):
        field.deserialize(value)


def test_offset_loses_the_binary_residue_of_a_slider():
    assert Offset().deserialize(0.1 + 0.2) == 0.3


def test_instant_loads_as_utc():
    assert (
        Instant().deserialize("2027-01-11T12:00+01:00").isoformat() == "2027-01-11T11:00:00+00:00"
    )
