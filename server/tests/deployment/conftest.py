import pytest

from tepore.services.devices.broker_credentials import export_broker_passwords
from tests.deployment.production_broker import BrokerWithClients


@pytest.fixture
def run_devices_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["devices", *arguments])


@pytest.fixture
def provision(run_devices_command):
    """Return a function that provisions a serial and returns the printed fields by name."""

    def provision_serial(serial):
        output = run_devices_command("provision", "--serial", serial).output
        return dict(line.split(": ") for line in output.splitlines())

    return provision_serial


@pytest.fixture
def stopped_broker(app, tmp_path, monkeypatch):
    broker = BrokerWithClients(tmp_path)
    broker.password_path.parent.mkdir(parents=True)
    monkeypatch.setitem(app.config, "BROKER_PASSWORD_FILE", str(broker.password_path))
    yield broker
    broker.stop()


@pytest.fixture
def passwords(provision):
    return {serial: provision(serial)["Broker password"] for serial in ("TP-1", "TP-2")}


@pytest.fixture
def production_broker(stopped_broker, passwords):
    export_broker_passwords()
    stopped_broker.start()
    return stopped_broker


@pytest.fixture
def reload_passwords(production_broker):
    """Return a function that runs the worker's task, and waits until the broker has its result."""

    def export_and_wait():
        with production_broker.wait_for_reload():
            export_broker_passwords()

    return export_and_wait
