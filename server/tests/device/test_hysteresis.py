import pytest

from tepore.device.hysteresis import decide_heating


@pytest.mark.parametrize(
    ("measured_c", "was_heating", "expected"),
    [(19.8, False, True), (19.9, False, False), (20.1, True, True), (20.2, True, False)],
)
def test_heating_switches_only_at_the_edges_of_the_dead_band(measured_c, was_heating, expected):
    assert decide_heating(measured_c, 20, was_heating) is expected


@pytest.mark.parametrize(("measured_c", "setpoint_c"), [(None, 20), (-5, None)])
def test_heating_stops_without_a_reading_or_a_setpoint(measured_c, setpoint_c):
    assert not decide_heating(measured_c, setpoint_c, was_heating=True)
