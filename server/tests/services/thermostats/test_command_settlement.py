from functools import partial
from threading import Event

import pytest
from sqlalchemy import select, text

from dev.stack.polling import wait_until
from tepore.extensions import db, socketio
from tepore.gateways import mqtt_publisher
from tepore.models import CommandLog
from tepore.schemas.device_messages import AckMessage
from tepore.services.thermostats import command_settlement
from tepore.services.thermostats.command_settlement import expire_pending_commands
from tests.support.clients import run_concurrently
from tests.support.devices import run_service


@pytest.fixture
def command(thermostat):
    """A pending change from 18 °C to 22 °C."""
    return thermostat.send_command("setpoint", setpointC=22)


@pytest.fixture
def pass_deadline(clock):
    def advance_and_expire(seconds=15):
        clock.advance_time(seconds=seconds)
        run_service(expire_pending_commands)

    return advance_and_expire


def raise_connection_error(*_arguments, **_options):
    raise ConnectionError


def test_ack_sends_the_new_state_and_the_outcome_to_other_members(thermostat, command, member):
    live = member.connect_live()

    thermostat.device.exchange_messages()

    event = live.list_events("thermostatChanged")[0]
    assert event["thermostat"]["setpointC"] == 22
    assert event["settledCommands"] == [{"id": command.json["id"], "status": "acked"}]


def test_ack_settles_only_the_commands_up_to_its_version(thermostat, command):
    second_command = thermostat.send_command("offset", offsetC=1)
    *_lost_replies, second_ack, _report = thermostat.device.receive_configs()
    third_command = thermostat.send_command("offset", offsetC=2)

    thermostat.device.send_messages([second_ack])

    statuses = map(thermostat.get_command_status, [command, second_command, third_command])
    assert list(statuses) == ["acked", "acked", "pending"]


def test_setpoints_acknowledged_late_never_lower_the_emitted_value(thermostat, member, clock):
    live = member.connect_live()
    for setpoint_c in (20.5, 21, 21.5, 22):
        thermostat.send_command("setpoint", setpointC=setpoint_c)
        clock.advance_time(seconds=1)

    thermostat.device.exchange_messages()

    events = [event for event in live.list_events("thermostatChanged") if event["settledCommands"]]
    assert [event["thermostat"]["setpointC"] for event in events] == [20.5, 21, 21.5, 22]


def test_telemetry_does_not_acknowledge(thermostat, command):
    _lost_ack, report = thermostat.device.receive_configs()

    thermostat.device.send_messages([report])

    assert thermostat.get_command_status(command) == "pending"


def test_ack_of_a_version_that_was_never_issued_is_ignored(thermostat, command):
    thermostat.device.send_messages([AckMessage(thermostat.device.inbox[0].config_version + 1)])

    assert thermostat.get_command_status(command) == "pending"


@pytest.mark.parametrize(("delay_seconds", "expected"), [(14.999, "acked"), (15, "failed")])
def test_ack_counts_only_before_the_deadline(thermostat, command, clock, delay_seconds, expected):
    replies = thermostat.device.receive_configs()
    clock.advance_time(seconds=delay_seconds)

    thermostat.device.send_messages(replies)

    assert db.session.scalar(select(CommandLog.status)) == expected


def test_lost_ack_rolls_back_server_and_device(thermostat, command, pass_deadline):
    thermostat.device.receive_configs()
    assert thermostat.device.get_setpoint() == 22

    pass_deadline()
    thermostat.device.exchange_messages()

    assert (thermostat.get_state()["setpointC"], thermostat.device.get_setpoint()) == (18, 18)


def test_failure_is_sent_to_members(command, member, pass_deadline):
    live = member.connect_live()

    pass_deadline()

    (event,) = live.list_events("thermostatChanged")
    assert event["settledCommands"] == [{"id": command.json["id"], "status": "failed"}]


def test_config_is_unconfirmed_until_the_rollback_is_reported(thermostat, command, pass_deadline):
    assert thermostat.get_state()["configConfirmed"]

    pass_deadline()
    assert not thermostat.get_state()["configConfirmed"]

    thermostat.device.exchange_messages()
    assert thermostat.get_state()["configConfirmed"]


@pytest.mark.parametrize(("delay_seconds", "expected"), [(14.999, True), (15, False)])
def test_overdue_command_reads_as_unconfirmed_without_the_worker(
    thermostat, command, clock, delay_seconds, expected
):
    clock.advance_time(seconds=delay_seconds)

    assert thermostat.get_state()["configConfirmed"] is expected


def test_next_report_rolls_back_a_lost_ack_without_the_worker(thermostat, command, clock):
    thermostat.device.receive_configs()
    clock.advance_time(seconds=15)

    thermostat.device.send_report()
    thermostat.device.exchange_messages()

    assert (thermostat.device.get_setpoint(), thermostat.get_state()["configConfirmed"]) == (
        18,
        True,
    )


def test_report_publishes_one_rollback_while_redis_is_down(thermostat, command, clock, monkeypatch):
    thermostat.device.receive_configs()
    clock.advance_time(seconds=15)
    monkeypatch.setattr(socketio, "emit", raise_connection_error)

    thermostat.device.send_report()

    assert len(thermostat.device.inbox) == 1


def test_later_commands_fail_with_an_overdue_one(thermostat, command, clock, pass_deadline):
    clock.advance_time(seconds=14)
    later_command = thermostat.send_command("offset", offsetC=1)

    pass_deadline(seconds=1)

    assert thermostat.get_command_status(later_command) == "failed"


def test_next_command_first_fails_an_overdue_one(thermostat, command, clock):
    clock.advance_time(seconds=15)

    thermostat.apply_command("offset", offsetC=1)

    state = thermostat.get_state()
    assert (state["setpointC"], state["offsetC"]) == (18, 1)


def test_read_reports_an_overdue_command_as_failed_without_writing(thermostat, command, clock):
    clock.advance_time(seconds=15)

    assert thermostat.get_command_status(command) == "failed"
    assert db.session.scalar(select(CommandLog.status)) == "pending"


def count_lock_waits():
    query = (
        "SELECT count(*) FROM pg_stat_activity WHERE wait_event_type = 'Lock' AND datname = :name"
    )
    with db.engine.connect() as connection:
        return connection.scalar(text(query), {"name": db.engine.url.database})


def test_read_at_the_deadline_waits_for_an_ack_in_progress(thermostat, command, clock, monkeypatch):
    deadline_passed = Event()

    def commit_once_the_read_waits():
        clock.advance_time(seconds=15)
        deadline_passed.set()
        wait_until(count_lock_waits, "the read waits for the lock")
        db.session.commit()

    def read_status():
        deadline_passed.wait()
        return thermostat.get_command_status(command)

    monkeypatch.setattr(command_settlement, "commit", commit_once_the_read_waits)

    _, status = run_concurrently(thermostat.device.exchange_messages, read_status)

    assert status == "acked"


def test_rollback_keeps_a_change_made_by_the_server(thermostat, command, home, pass_deadline):
    thermostat.client.put(f"/homes/{home.id}", json={"timeZone": "Asia/Tokyo"})

    pass_deadline()
    thermostat.device.exchange_messages()

    # It is 20:00 in Tokyo, in the evening band.
    assert thermostat.device.get_setpoint() == 20


def test_expiry_continues_past_one_batch(pair_thermostat, pass_deadline, monkeypatch):
    monkeypatch.setattr(command_settlement, "EXPIRY_BATCH_SIZE", 2)
    for _ in range(3):
        pair_thermostat().send_command("setpoint", setpointC=22)

    pass_deadline()

    assert db.session.scalars(select(CommandLog.status)).all() == ["failed"] * 3


def test_late_ack_racing_two_expiry_runs_rolls_back_once(thermostat, command, clock):
    ack, _report = thermostat.device.receive_configs()
    clock.advance_time(seconds=15)

    send_ack = partial(thermostat.device.send_messages, [ack])
    run_concurrently(send_ack, expire_pending_commands, expire_pending_commands)

    assert len(thermostat.device.inbox) == 1


def test_ack_repeated_to_two_consumers_is_emitted_once(thermostat, command, member):
    live = member.connect_live()
    ack, _report = thermostat.device.receive_configs()

    run_concurrently(*[partial(thermostat.device.send_messages, [ack])] * 2)

    assert len(live.list_events("thermostatChanged")) == 1


def test_ack_is_stored_when_its_event_cannot_be_sent(thermostat, command, monkeypatch):
    monkeypatch.setattr(socketio, "emit", raise_connection_error)

    thermostat.device.exchange_messages()

    assert thermostat.get_command_status(command) == "acked"


def test_command_is_accepted_when_its_config_cannot_be_sent(thermostat, monkeypatch):
    monkeypatch.setattr(mqtt_publisher, "publish_config", raise_connection_error)

    assert thermostat.send_command("setpoint", setpointC=22).status_code == 202
