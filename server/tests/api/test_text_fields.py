import pytest
from marshmallow import ValidationError

from tepore.schemas.text_fields import EmailAddress, Name, OneTimeCode


@pytest.mark.parametrize(
    "name", ["Camera dell'ospite 🔥", "<b>Den</b>", "غرفة", "🔥" * 24, "👩\u200d👧", "{name}"]
)
def test_name_is_kept_as_typed(name):
    assert Name().deserialize(name) == name


def test_name_is_counted_after_trimming():
    assert Name().deserialize(f"  {'a' * 24} ") == "a" * 24


@pytest.mark.parametrize(
    "name", ["", "  ", "\u200f ", "a" * 25, "a\nb", "a\x00b", "a\u2028b", "\ud83d", 7]
)
def test_invalid_name_is_refused(name):
    with pytest.raises(ValidationError):
        Name().deserialize(name)


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        (" You@Example.COM ", "you@example.com"),
        ("\u202ayou@example.com\u202c", "you@example.com"),
        ("you\uff20example\uff0ecom", "you@example.com"),
        ("o'neil+home@example.com", "o'neil+home@example.com"),
        ("anna@MÜLLER.de", "anna@xn--mller-kva.de"),
    ],
)
def test_email_address_is_normalized(typed, expected):
    assert EmailAddress().deserialize(typed) == expected


@pytest.mark.parametrize(
    "address",
    [
        "",
        "you",
        "you@example",
        "you@example.com, me@example.com",
        "you@example.com\nBcc: me@example.com",
        "You <you@example.com>",
        "=?utf-8?q?me?=@example.com",
        "you@\ud83d.com",
        f"{'a' * 250}@example.com",
    ],
)
def test_invalid_email_address_is_refused(address):
    with pytest.raises(ValidationError):
        EmailAddress().deserialize(address)


@pytest.mark.parametrize(
    "typed", ["123456", "123 456", " 123-456\n", "\u200e123\u2013456", "١٢٣٤٥٦"]
)
def test_one_time_code_is_normalized(typed):
    assert OneTimeCode().deserialize(typed) == "123456"


@pytest.mark.parametrize("typed", ["", "12345", "1234567", "12345a", "12345½", 123456])
def test_invalid_one_time_code_is_refused(typed):
    with pytest.raises(ValidationError):
        OneTimeCode().deserialize(typed)
