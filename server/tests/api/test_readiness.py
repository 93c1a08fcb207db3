import pytest

from dev.stack.addresses import LOOPBACK_HOST, find_free_port


@pytest.mark.usefixtures("broker")
def test_first_request_is_ready_when_every_service_is_up(anonymous):
    assert anonymous.get("/ready").status_code == 200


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


def test_stalled_broker_is_named(anonymous, broker, monkeypatch):
    anonymous.get("/ready")
    monkeypatch.setattr("tepore.gateways.mqtt_publisher.PROBE_TIMEOUT_SECONDS", 0.1)

    with broker.process.stall():
        response = anonymous.get("/ready")

    assert (response.status_code, response.json["message"]) == (503, "Unavailable: Mosquitto.")
