import pytest

from dev.stack.addresses import LOOPBACK_HOST, find_free_port
from dev.stack.polling import wait_until


@pytest.mark.usefixtures("broker")
def test_process_is_ready_once_it_reaches_every_service(anonymous):
    assert wait_until(lambda: anonymous.get("/ready").status_code == 200, "the API is ready")


@pytest.mark.parametrize(
    ("setting_name", "scheme", "service_name"),
    [("REDIS_URL", "redis", "Redis"), ("MQTT_URL", "mqtt", "Mosquitto")],
)
def test_unreachable_service_is_named(
    app, anonymous, monkeypatch, setting_name, scheme, service_name
):
    monkeypatch.setitem(app.config, setting_name, f"{scheme}://{LOOPBACK_HOST}:{find_free_port()}")

    response = anonymous.get("/ready")

    assert response.status_code == 503
    assert service_name in response.json["message"]
