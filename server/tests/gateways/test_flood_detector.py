from unittest.mock import Mock

import pytest

from tepore.gateways import flood_detector
from tepore.gateways.flood_detector import MAX_MESSAGES_PER_WINDOW, FloodDetector


@pytest.fixture
def monotonic(monkeypatch):
    monotonic = Mock(return_value=1000)
    monkeypatch.setattr(flood_detector, "monotonic", monotonic)
    return monotonic


@pytest.fixture
def detector(monotonic):
    """A detector in whose current window device A has reached the limit."""
    detector = FloodDetector()
    assert all(detector.admit_message("A") for _ in range(MAX_MESSAGES_PER_WINDOW))
    return detector


def test_only_the_device_over_the_limit_is_blocked(detector):
    assert [detector.admit_message(serial) for serial in "AB"] == [False, True]
    assert detector.get_blocked_serials() == {"A"}


def test_count_restarts_with_each_window(detector, monotonic):
    monotonic.return_value += 5

    assert detector.admit_message("A")


@pytest.mark.parametrize(("elapsed_seconds", "is_blocked"), [(59, True), (60, False)])
def test_block_lasts_one_minute(detector, monotonic, elapsed_seconds, is_blocked):
    detector.admit_message("A")

    monotonic.return_value += elapsed_seconds

    assert bool(detector.get_blocked_serials()) == is_blocked
    assert detector.admit_message("A") != is_blocked
