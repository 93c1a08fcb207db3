from unittest.mock import patch

import pytest

from tepore.device.device_clock import StoredTime
from tepore.device.state_store import DeviceState, FileStateStore
from tepore.domain.dial_turns import DialTurn
from tepore.domain.setpoint_range import SetpointRange
from tests.support.configs import build_config, parse_time

TURN = DialTurn(21, parse_time("12:00"), parse_time("11:00"), is_valve=True)
STORED_TIME = StoredTime(parse_time("12:30"), parse_time("12:20"))
STATE = DeviceState(7, build_config(), TURN, SetpointRange(7, 30, 1), STORED_TIME)


@pytest.fixture
def path(tmp_path):
    path = tmp_path / "state.json"
    FileStateStore(path).save_state(STATE)
    return path


def test_saved_state_is_loaded_by_a_new_store(path):
    assert FileStateStore(path).load_state() == STATE


def test_interrupted_write_keeps_the_previous_state(path):
    with patch("os.fsync", side_effect=OSError("I/O error")), pytest.raises(OSError, match="I/O"):
        FileStateStore(path).save_state(DeviceState(8, build_config(), None))

    assert FileStateStore(path).load_state() == STATE


def test_corrupt_file_reads_as_no_state(path):
    path.write_bytes(path.read_bytes()[:100])

    assert FileStateStore(path).load_state() is None
