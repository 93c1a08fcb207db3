from datetime import datetime

import pytest
from sqlalchemy import func, select

from tepore.extensions import db
from tepore.models import Thermostat
from tepore.services.thermostats import timed_changes
from tepore.services.thermostats.timed_changes import emit_timed_changes
from tests.support.clients import run_concurrently
from tests.support.devices import run_service

HOLIDAY = {"startAt": "2027-01-11T13:00+01:00", "endAt": "2027-01-11T15:00+01:00", "action": "off"}


@pytest.fixture
def list_setpoints_emitted_at(member, clock):
    def run_scan(local_time):
        clock.move_to(datetime.fromisoformat(f"2027-01-11T{local_time}+01:00"))
        live = member.connect_live()
        run_service(emit_timed_changes)
        return [event["thermostat"]["setpointC"] for event in live.list_events("thermostatChanged")]

    return run_scan


def test_band_start_is_emitted_once(thermostat, list_setpoints_emitted_at):
    emitted = [list_setpoints_emitted_at(time) for time in ("16:59:59", "17:00", "17:00:01")]

    assert emitted == [[], [20], []]


def test_end_of_temporary_manual_is_emitted(thermostat, list_setpoints_emitted_at):
    thermostat.apply_command("setpoint", setpointC=22)

    assert list_setpoints_emitted_at("14:00") == [18]


def test_start_and_end_of_a_holiday_are_emitted(thermostat, list_setpoints_emitted_at):
    thermostat.apply_command("holiday", **HOLIDAY)

    assert [list_setpoints_emitted_at(time) for time in ("13:00", "15:00")] == [[None], [18]]


def test_overlapping_scans_emit_each_thermostat_once(pair_thermostat, member, clock, monkeypatch):
    monkeypatch.setattr(timed_changes, "TIMED_CHANGE_BATCH_SIZE", 2)
    thermostat_ids = [str(pair_thermostat().id) for _ in range(5)]
    live = member.connect_live()
    clock.advance_time(hours=5)

    run_concurrently(emit_timed_changes, emit_timed_changes)

    emitted_ids = [event["thermostat"]["id"] for event in live.list_events("thermostatChanged")]
    assert sorted(emitted_ids) == sorted(thermostat_ids)


def test_other_homes_wait_for_a_later_scan_while_many_are_watched(
    pair_thermostat, member, stranger, clock, monkeypatch
):
    monkeypatch.setattr(timed_changes, "TIMED_CHANGE_BATCH_SIZE", 1)
    for _ in range(2):
        pair_thermostat()
    other_home = stranger.post("/homes", json={"name": "Flat", "timeZone": "Europe/Rome"}).json
    pair_thermostat(home_id=other_home["id"], client=stranger)
    member.connect_live()
    clock.advance_time(hours=5)

    due_counts = []
    for _ in range(2):
        run_service(emit_timed_changes)
        is_due = Thermostat.next_change_at <= clock.now
        due_counts.append(db.session.scalar(select(func.count()).where(is_due)))

    assert due_counts == [1, 0]


def test_homes_with_no_connected_phone_take_one_batch_a_scan(pair_thermostat, clock, monkeypatch):
    monkeypatch.setattr(timed_changes, "TIMED_CHANGE_BATCH_SIZE", 2)
    for _ in range(3):
        pair_thermostat()
    clock.advance_time(hours=5)

    run_service(emit_timed_changes)

    assert db.session.scalar(select(func.count()).where(Thermostat.next_change_at > clock.now)) == 2
