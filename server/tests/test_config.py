import pytest

from tepore.config import REQUIRED_SETTINGS, ConfigError, load_config


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for name in REQUIRED_SETTINGS:
        monkeypatch.setenv(name, "x" * 32)
    monkeypatch.setenv("SMTP_URL", "smtp://localhost")
    monkeypatch.setenv("MQTT_URL", "mqtt://localhost")


@pytest.mark.parametrize("name", REQUIRED_SETTINGS)
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ConfigError, match=name):
        load_config({})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "x" * 31),
        ("SMTP_URL", "mail.example.com"),
        ("MQTT_URL", "localhost:1883"),
        ("PUBLIC_URL", "heat.example.com"),
        ("PUBLIC_URL", "https://user:password@heat.example.com"),
        ("TRUSTED_PROXY_COUNT", "-1"),
        ("RATE_LIMIT_CODES_PER_ADDRESS", "five an hour"),
    ],
)
def test_invalid_setting_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ConfigError, match=name):
        load_config({})


def test_public_url_is_normalized(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", " HTTPS://Heat.Example.com/Tepore/ ")

    assert load_config({})["PUBLIC_URL"] == "https://heat.example.com/Tepore"


def test_empty_variable_takes_the_default(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXY_COUNT", "")

    assert load_config({})["TRUSTED_PROXY_COUNT"] == "0"


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("smtp://localhost:1025", (1025, False, False)),
        ("smtp+starttls://localhost", (587, True, False)),
        ("smtps://localhost", (465, False, True)),
    ],
)
def test_smtp_scheme_selects_port_and_encryption(url, expected):
    config = load_config({"SMTP_URL": url})

    assert (config["MAIL_PORT"], config["MAIL_USE_TLS"], config["MAIL_USE_SSL"]) == expected


def test_smtp_credentials_are_percent_decoded():
    config = load_config({"SMTP_URL": "smtps://me%40example.com:p%2Fss@localhost"})

    assert (config["MAIL_USERNAME"], config["MAIL_PASSWORD"]) == ("me@example.com", "p/ss")
