import math

import pytest

from tepore.device.sensor_monitor import SensorMonitor
from tepore.domain.device_health import Battery, build_battery


def list_readings(samples):
    monitor = SensorMonitor()
    readings = []
    for now, sample_c in enumerate(samples):
        monitor.record_sample(sample_c, now)
        readings.append(monitor.get_reading())
    return readings


@pytest.mark.parametrize("sample_c", [None, math.nan, math.inf, -127, -40.1, 60.1, 85])
def test_sample_outside_the_range_is_never_a_reading(sample_c):
    assert list_readings([sample_c, sample_c]) == [None, None]


@pytest.mark.parametrize(
    ("samples", "expected_readings"),
    [
        ([20, 20, 0, 20, 20], [20, 20, None, 20, 20]),
        ([20, 10, 10.2], [20, None, 10.2]),
        ([20.1, 15.1], [20.1, 15.1]),
        ([20, 0, 40, 0], [20, None, None, None]),
        ([20, 0, -127, 0], [20, None, None, None]),
    ],
)
def test_jump_counts_once_the_next_sample_confirms_it(samples, expected_readings):
    assert list_readings(samples) == expected_readings


@pytest.mark.parametrize(("now", "expected_fault"), [(599, None), (600, "noReading")])
def test_sensor_has_a_fault_after_ten_minutes_without_a_reading(now, expected_fault):
    monitor = SensorMonitor()

    monitor.record_sample(None, 0)

    assert monitor.get_fault(now) == expected_fault


@pytest.mark.parametrize(
    ("level_percent", "has_low_flag", "expected_battery"),
    [
        (3, None, Battery(3, is_low=True)),
        (16, None, Battery(16, is_low=False)),
        (None, True, Battery(None, is_low=True)),
        (255, None, None),
    ],
)
def test_battery_is_low_by_its_level_or_its_flag(level_percent, has_low_flag, expected_battery):
    assert build_battery(level_percent, has_low_flag) == expected_battery
