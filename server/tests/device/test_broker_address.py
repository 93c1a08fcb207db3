import pytest

from tepore.device.broker_address import BrokerAddress, parse_mqtt_url


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("mqtt://broker.test", BrokerAddress("broker.test", 1883)),
        ("mqtts://broker.test", BrokerAddress("broker.test", 8883, use_tls=True)),
        ("mqtt://me:p%40ss@[::1]:1884", BrokerAddress("::1", 1884, False, "me", "p@ss")),
    ],
)
def test_url_is_parsed(url, expected):
    assert parse_mqtt_url(url) == expected


@pytest.mark.parametrize("url", ["me:secret@host", "http://me:secret@host", "mqtt://me:secret/@x"])
def test_error_for_a_bad_url_omits_the_password(url):
    with pytest.raises(ValueError, match="Must be a URL") as refusal:
        parse_mqtt_url(url)

    assert "secret" not in str(refusal.value)
