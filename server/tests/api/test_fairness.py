from unittest.mock import Mock

import pytest

from tepore.api import fairness
from tests.support.clients import get_error, run_concurrently


@pytest.fixture
def owner_read_in_progress(owner, clock, monkeypatch):
    monkeypatch.setattr(fairness, "USER_LOCK_TIMEOUT_SECONDS", 0.01)
    monkeypatch.setattr(fairness, "get_current_session", lambda: Mock(resumed_at=clock.now))
    with fairness.lock_user_reads(owner.user_id):
        yield


def test_read_times_out_behind_another_of_the_same_user(owner, owner_read_in_progress):
    assert get_error(owner.get("/homes")) == (503, "service_unavailable")


def test_read_does_not_wait_for_another_user(stranger, owner_read_in_progress):
    assert stranger.get("/homes").status_code == 200


def test_concurrent_reads_of_one_user_all_succeed(owner, thermostat):
    replies = run_concurrently(*[lambda: owner.get("/homes").json] * 4)

    assert [len(reply["thermostats"]) for reply in replies] == [1] * 4


def test_worker_is_shared_once_the_first_time_slice_is_used(monkeypatch):
    time = Mock(monotonic=Mock(side_effect=[0, 0.004, 0.005, 0.005]))
    monkeypatch.setattr(fairness, "time", time)

    assert list(fairness.share_worker("ab")) == ["a", "b"]
    assert time.sleep.call_count == 1
