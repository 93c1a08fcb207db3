"""Requests of a phone to a running server stack."""

from uuid import uuid4

from dev.stack.polling import wait_until


def wait_for_state(phone, **expected):
    def has_expected_state():
        [thermostat] = phone.call_api("GET", "/homes")["thermostats"]
        return expected.items() <= thermostat.items()

    wait_until(has_expected_state, f"the thermostat has {expected}")


def apply_command(phone, thermostat, method, route, **body):
    path = f"/thermostats/{thermostat['id']}"
    command = phone.call_api(method, f"{path}/{route}", {"id": str(uuid4()), **body})
    command_path = f"{path}/commands/{command['id']}"
    wait_until(
        lambda: phone.call_api("GET", command_path)["command"]["status"] == "acked",
        "the command is acknowledged",
    )
