"""Seeded random schedules of the device protocol, with the real API, services and device runtime.

The model knows only what was sent, and what the server reported as each command's outcome. Steps
come from weighted choices rather than from Hypothesis, whose first examples are too short to reach
a rollback within the time that real requests leave.
"""

import random
from dataclasses import dataclass, replace
from datetime import datetime
from uuid import uuid4

import pytest
from sqlalchemy import select

from tepore.extensions import db
from tepore.models import CommandLog, Thermostat
from tepore.schemas.device_messages import ConfigMessage
from tepore.schemas.thermostat_config import DeviceConfigSchema
from tepore.services.thermostats.command_settlement import expire_pending_commands
from tests.support.clock import START_TIME
from tests.support.database import delete_all_rows
from tests.support.devices import run_service

EPISODE_COUNT = 12
MAX_STEPS_PER_EPISODE = 16
REFUSAL_CODES = ("powered_off", "thermostat_offline", "override_limit_reached")


@dataclass
class SentCommand:
    body: dict
    sent_at: datetime
    status: str = "pending"


class ProtocolSimulation:
    def __init__(self, thermostat, members, clock, seed):
        self.thermostat, self.members, self.clock = thermostat, members, clock
        self.device = thermostat.device
        self.random = random.Random(seed)
        self.live = members[1].connect_live()
        self.commands, self.dial_turns, self.replies = [], [], []
        self.back_up_database()

    def run_episode(self):
        weights_by_step = {
            self.transfer_message: 14,
            self.send_command: 8,
            self.advance_time: 2,
            self.turn_dial: 1,
            self.retry_command: 1,
            self.restart_device: 0.5,
            self.change_time_zone: 0.5,
            self.back_up_database: 0.5,
            self.restore_database: 0.5,
        }
        step_count = self.random.randint(2, MAX_STEPS_PER_EPISODE)
        steps, weights = zip(*weights_by_step.items(), strict=True)
        for run_step in self.random.choices(steps, weights, k=step_count):
            self.clock.advance_time(milliseconds=100)
            run_step()
            self.check_outcomes()

    def send_command(self):
        kind, payload = self.random.choice(
            [
                ("setpoint", {"setpointC": self.random.randint(5, 25)}),
                ("mode", {"mode": "permManual", "setpointC": self.random.randint(5, 25)}),
                ("mode", {"mode": "auto"}),
                ("boost", {"minutes": self.random.randint(1, 3)}),
                ("offset", {"offsetC": self.random.randint(-35, 35) / 10}),
                ("power", {"powered": self.random.random() < 0.8}),
            ]
        )
        body = {"id": str(uuid4()), "kind": kind, "payload": payload}
        response = self.post_as_any_member(body)
        if response.status_code == 202:
            self.commands.append(SentCommand(body, self.clock.now))
        else:
            assert response.json["code"] in REFUSAL_CODES

    def retry_command(self):
        if self.commands:
            command = self.random.choice(self.commands[-3:])
            response = self.post_as_any_member(command.body)
            assert response.json["sentAt"] == command.sent_at.isoformat()

    def turn_dial(self):
        setpoint_c = self.random.randint(26, 35)
        if replies := self.device.runtime.turn_dial(setpoint_c, self.clock.now):
            self.replies += replies
            self.dial_turns.append((self.clock.now, setpoint_c))

    def transfer_message(self):
        if queues := [queue for queue in (self.replies, self.device.inbox) if queue]:
            queue = self.random.choice(queues)
            message = self.random.choice(queue)
            (action,) = self.random.choices(["deliver", "repeat", "lose"], [4, 1, 1])
            if action != "repeat":
                queue.remove(message)
            if action != "lose":
                self.deliver_message(message)

    def advance_time(self):
        self.clock.advance_time(seconds=self.random.choice([1, 7, 14.5, 15, 60]))
        self.replies += self.device.runtime.run_cycle(self.clock.now)
        is_beat_running = self.random.random() < 0.5
        if is_beat_running:
            run_service(expire_pending_commands)

    def restart_device(self):
        self.device.restart_runtime()
        self.replies += self.device.runtime.handle_connect(self.clock.now)

    def change_time_zone(self):
        body = {"timeZone": self.random.choice(["Asia/Tokyo", "America/Denver", "Europe/Rome"])}
        self.members[0].put(f"/homes/{self.thermostat.get_state()['homeId']}", json=body)

    def back_up_database(self):
        self.backup_commands = [replace(command) for command in self.commands]
        self.backup_rows = {
            table: db.session.execute(table.select()).mappings().all()
            for table in db.metadata.sorted_tables
        }

    def restore_database(self):
        self.commands = [replace(command) for command in self.backup_commands]
        delete_all_rows()
        for table, rows in self.backup_rows.items():
            if rows:
                db.session.execute(table.insert(), rows)
        self.clock.advance_time(seconds=20)

    def recover_with_one_report(self):
        """Lose the configs in flight, then let a minute pass. Late replies stay in flight."""
        self.clock.advance_time(seconds=60)
        run_service(expire_pending_commands)
        self.device.inbox.clear()
        self.device.send_messages(self.device.runtime.run_cycle(self.clock.now))
        self.device.exchange_messages()

    def check_outcomes(self):
        """An outcome is final, and the state holds the acknowledged commands and no others."""
        state = self.thermostat.get_state()
        rows_by_id = {str(row.id): row for row in db.session.scalars(select(CommandLog))}
        for command in self.commands:
            row = rows_by_id[command.body["id"]]
            status = row.get_status(self.clock.now)
            assert command.status in ("pending", status)
            assert status != "acked" or self.device.runtime.config_version >= row.config_version
            command.status = status
        assert state["powered"] == self.get_acked_value("power", "powered", default=True)
        assert state["offsetC"] == self.get_acked_value("offset", "offsetC", default=0)
        assert state["manualSetpointC"] in self.list_unsuperseded_setpoints()

    def check_agreement(self):
        self.check_outcomes()
        state = self.thermostat.get_state()
        assert all(command.status != "pending" for command in self.commands)
        assert state["configConfirmed"]
        assert state["manualSetpointC"] == self.list_unsuperseded_setpoints()[-1]
        assert self.device.get_setpoint() == state["setpointC"]
        dump_config = DeviceConfigSchema().dump
        stored_config = db.session.scalar(select(Thermostat.config))
        assert dump_config(self.device.store.state.config) == dump_config(stored_config)
        assert self.live.list_events("thermostatChanged")[-1]["thermostat"] == state

    def post_as_any_member(self, body):
        return self.random.choice(self.members).post(f"{self.thermostat.url}/commands", json=body)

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


@pytest.mark.parametrize("seed", range(6))
def test_server_device_and_phone_agree_after_any_schedule(thermostat, owner, member, clock, seed):
    simulation = ProtocolSimulation(thermostat, [owner, member], clock, seed)

    for _ in range(EPISODE_COUNT):
        simulation.run_episode()
        simulation.recover_with_one_report()

        simulation.check_agreement()
