"""Random schedules of the device protocol, with the real API, services and device runtime.

The model knows only what was sent, and what the server reported as each command's outcome.
"""

from dataclasses import dataclass, replace
from datetime import datetime
from uuid import uuid4

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from tepore.extensions import db
from tepore.models import CommandLog
from tepore.schemas.device_messages import ConfigMessage
from tepore.services.command_settlement import expire_pending_commands
from tests.support.clock import START_TIME
from tests.support.database import delete_all_rows
from tests.support.devices import run_service


def build_command_strategy(kind, **payload):
    return st.fixed_dictionaries({"kind": st.just(kind), "payload": st.fixed_dictionaries(payload)})


COMMANDS = st.one_of(
    build_command_strategy("setpoint", setpointC=st.integers(5, 25)),
    build_command_strategy("mode", mode=st.just("permManual"), setpointC=st.integers(5, 25)),
    build_command_strategy("mode", mode=st.just("auto")),
    build_command_strategy("offset", offsetC=st.sampled_from([-3, -2, -1, 1, 2, 3])),
    build_command_strategy("power", powered=st.sampled_from([True, True, False])),
)


@dataclass
class SentCommand:
    body: dict
    sent_at: datetime
    status: str = "pending"


class ProtocolMachine(RuleBasedStateMachine):
    def __init__(self, pair_thermostat, members, clock):
        super().__init__()
        clock.move_to(START_TIME)
        self.clock, self.members = clock, members
        self.thermostat = pair_thermostat()
        self.device = self.thermostat.device
        self.live = members[1].connect_live()
        self.commands, self.dial_turns, self.replies = [], [], []
        self.backup = None

    @rule(member_index=st.integers(0, 1), command=COMMANDS, is_delivered=st.booleans())
    def send_command(self, member_index, command, is_delivered):
        self.clock.advance(milliseconds=100)
        body = {"id": str(uuid4()), **command}
        response = self.members[member_index].post(f"{self.thermostat.url}/commands", json=body)
        if response.status_code != 202:
            assert response.json["code"] in ("powered_off", "thermostat_offline")
            return
        self.commands.append(SentCommand(body, self.clock.now))
        if is_delivered:
            self.deliver_message(self.device.inbox.pop())

    @precondition(lambda self: self.commands)
    @rule(index=st.integers(0, 50))
    def retry_command(self, index):
        command = self.commands[index % len(self.commands)]
        response = self.members[0].post(f"{self.thermostat.url}/commands", json=command.body)
        assert response.json["sentAt"] == command.sent_at.isoformat()

    @rule(setpoint_c=st.integers(26, 35))
    def turn_dial(self, setpoint_c):
        self.clock.advance(milliseconds=100)
        if replies := self.device.runtime.turn_dial(setpoint_c, self.clock.now):
            self.replies += replies
            self.dial_turns.append((self.clock.now, setpoint_c))

    @rule(
        steps=st.lists(
            st.tuples(st.integers(0, 50), st.sampled_from(["deliver", "repeat", "lose"])),
            min_size=1,
            max_size=4,
        )
    )
    def transfer_messages(self, steps):
        for index, action in steps:
            if messages := self.replies + self.device.inbox:
                message = messages[index % len(messages)]
                if action != "repeat":
                    (self.replies if message in self.replies else self.device.inbox).remove(message)
                if action != "lose":
                    self.deliver_message(message)

    @rule(seconds=st.sampled_from([1, 7, 14.8, 15, 60]), is_beat_running=st.booleans())
    def advance_time(self, seconds, is_beat_running):
        self.clock.advance(seconds=seconds)
        self.replies += self.device.runtime.run_cycle(self.clock.now)
        if is_beat_running:
            run_service(expire_pending_commands)

    @rule()
    def restart_device(self):
        self.device.restart_runtime()
        self.replies += self.device.runtime.handle_connect(self.clock.now)

    @rule(time_zone=st.sampled_from(["Asia/Tokyo", "America/Denver"]))
    def change_time_zone(self, time_zone):
        home_id = self.thermostat.get_state()["homeId"]
        self.members[0].put(f"/homes/{home_id}", json={"timeZone": time_zone})

    @rule()
    def back_up_database(self):
        rows_by_table = {
            table: db.session.execute(table.select()).mappings().all()
            for table in db.metadata.sorted_tables
        }
        self.backup = rows_by_table, [replace(command) for command in self.commands]

    @precondition(lambda self: self.backup)
    @rule()
    def restore_database(self):
        (rows_by_table, self.commands), self.backup = self.backup, None
        delete_all_rows()
        for table, rows in rows_by_table.items():
            if rows:
                db.session.execute(table.insert(), rows)
        self.clock.advance(seconds=20)

    def deliver_everything_and_check_agreement(self):
        while self.replies:
            self.deliver_message(self.replies.pop())
        self.advance_time(seconds=60, is_beat_running=True)
        self.deliver_message(self.replies.pop())
        self.device.exchange_messages()

        self.check_outcomes()
        state = self.thermostat.get_state()
        assert state["configConfirmed"]
        assert state["manualSetpointC"] == self.list_unsuperseded_setpoints()[-1]
        assert self.device.get_setpoint() == state["setpointC"]
        assert self.device.store.state.config.offset_c == state["offsetC"]
        assert self.live.list_events("thermostatChanged")[-1]["thermostat"] == state

    @invariant()
    def check_outcomes(self):
        """An outcome is final, and the state holds the acknowledged commands and no others."""
        state = self.thermostat.get_state()
        rows = db.session.scalars(select(CommandLog).filter_by(thermostat_id=self.thermostat.id))
        rows_by_id = {str(row.id): row for row in rows}
        for command in self.commands:
            row = rows_by_id[command.body["id"]]
            status = row.get_status(self.clock.now)
            assert command.status in ("pending", status)
            assert status != "acked" or self.device.runtime.config_version >= row.config_version
            command.status = status
        assert state["powered"] == self.get_acked_value("power", "powered", default=True)
        assert state["offsetC"] == self.get_acked_value("offset", "offsetC", default=0)
        assert state["manualSetpointC"] in self.list_unsuperseded_setpoints()

    def teardown(self):
        try:
            self.deliver_everything_and_check_agreement()
        finally:
            self.live.socket.disconnect()
            self.change_time_zone("Europe/Rome")
            self.members[0].delete(self.thermostat.url)

    def deliver_message(self, message):
        if isinstance(message, ConfigMessage):
            self.replies += self.device.runtime.handle_config(message, self.clock.now)
        else:
            self.device.send_messages([message])

    def find_last_acked_command(self, *kinds):
        acked_commands = [command for command in self.commands if command.status == "acked"]
        return next((item for item in reversed(acked_commands) if item.body["kind"] in kinds), None)

    def get_acked_value(self, kind, key, default):
        command = self.find_last_acked_command(kind)
        return command.body["payload"][key] if command else default

    def list_unsuperseded_setpoints(self):
        """List the last acknowledged manual setpoint, then those of the dial turns after it."""
        command = self.find_last_acked_command("setpoint", "mode")
        setpoint_c = command.body["payload"].get("setpointC") if command else None
        sent_at = command.sent_at if command else START_TIME
        return [setpoint_c, *(value for turned_at, value in self.dial_turns if turned_at > sent_at)]


def test_server_device_and_phone_agree_after_any_schedule(pair_thermostat, owner, member, clock):
    run_state_machine_as_test(
        lambda: ProtocolMachine(pair_thermostat, [owner, member], clock),
        settings=settings(
            max_examples=30,
            stateful_step_count=30,
            derandomize=True,
            deadline=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
