from uuid import uuid4

import pytest

from tests.support.clients import get_error

STARTS = ["00:00", "06:00", "08:00", "11:45", "14:00", "22:30"]


def build_day(weekday, starts=STARTS, setpoint_c=22.5):
    bands = [{"start": start, "setpointC": setpoint_c} for start in starts]
    return {"weekday": weekday, "bands": bands}


WEEK = [build_day(weekday) for weekday in range(7)]


def save_program(thermostat, days):
    body = {"id": str(uuid4()), "scenarioCount": 6, "days": days}
    return thermostat.client.put(f"{thermostat.url}/program", json=body)


def test_acknowledged_program_is_stored_in_weekday_order(thermostat):
    save_program(thermostat, WEEK[::-1])
    thermostat.device.exchange_messages()

    state = thermostat.get_state()
    assert (state["scenarioCount"], state["days"]) == (6, WEEK)


def test_device_follows_a_saved_program(thermostat):
    save_program(thermostat, WEEK)
    thermostat.device.exchange_messages()

    assert thermostat.device.get_setpoint() == 22.5


@pytest.mark.parametrize(
    ("sunday", "expected_field"),
    [
        ([build_day(6, STARTS[:4])], "days.6.bands"),
        ([build_day(6, [*STARTS, "23:00"])], "days.6.bands"),
        ([build_day(6, [*STARTS[:5], "14:00"])], "days.6.bands.5.start"),
        ([build_day(6, ["00:15", *STARTS[1:]])], "days.6.bands.0.start"),
        ([build_day(6, [*STARTS[:5], "22:20"])], "days.6.bands.5.start"),
        ([build_day(6, setpoint_c=35.5)], "days.6.bands.0.setpointC"),
        ([], "days"),
        ([build_day(5)], "days"),
        ([build_day(6), build_day(6)], "days"),
    ],
)
def test_invalid_program_names_the_day_and_field_and_is_not_sent(
    thermostat, sunday, expected_field
):
    response = save_program(thermostat, WEEK[:6] + sunday)

    assert response.json["details"][expected_field][-1].startswith("Sunday: ")
    assert thermostat.device.inbox == []


def test_invalid_program_keeps_the_stored_one(thermostat):
    save_program(thermostat, WEEK)
    thermostat.device.exchange_messages()

    response = save_program(thermostat, [build_day(0, setpoint_c=10)])
    thermostat.device.exchange_messages()

    assert (response.status_code, thermostat.get_state()["days"]) == (422, WEEK)


def test_program_is_refused_while_powered_off(thermostat):
    thermostat.apply_command("power", powered=False)

    assert get_error(save_program(thermostat, WEEK)) == (409, "powered_off")


def test_body_over_64_kilobytes_is_refused(thermostat):
    assert get_error(save_program(thermostat, WEEK * 50)) == (413, "payload_too_large")
