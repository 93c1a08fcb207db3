import pytest

from tests.deployment.production_broker import ProductionBroker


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
def production_broker(tmp_path):
    broker = ProductionBroker(tmp_path)
    broker.start()
    yield broker
    broker.stop()
