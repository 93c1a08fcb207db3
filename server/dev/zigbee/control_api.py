"""The HTTP API through which a developer or a test operates the simulated Zigbee houses."""

import secrets
from collections.abc import Iterable, Mapping
from http import HTTPStatus
from pathlib import Path
from typing import Any, TypeVar

from flask import Blueprint, abort, request
from marshmallow import fields, validate

from dev.zigbee.devices import SETPOINT_PROPERTY, SimulatedDevice
from dev.zigbee.running_house import RunningHouse
from tepore.schemas.base import BaseSchema
from tepore.schemas.bridge_messages import Serial
from tepore.schemas.fields import StrictBoolean, StrictFloat

# The bridge has one cycle a second, which any faster would be a large part of its timeouts.
MAX_SPEED = 30

ItemT = TypeVar("ItemT")


class NewHouseSchema(BaseSchema):
    name = Serial(load_default=lambda: secrets.token_hex(4))


class ConnectSchema(BaseSchema):
    code = fields.String(required=True)


class HouseControlsSchema(BaseSchema):
    speed = StrictFloat(validate=validate.Range(1, MAX_SPEED))
    bridge_running = StrictBoolean()
    zigbee_running = StrictBoolean()


class RoomControlsSchema(BaseSchema):
    temperature_c = StrictFloat()
    outdoor_c = StrictFloat()
    is_window_open = StrictBoolean(data_key="windowOpen")


class DeviceControlsSchema(BaseSchema):
    is_asleep = StrictBoolean(data_key="asleep")
    is_silent = StrictBoolean(data_key="silent")
    ignores_writes = StrictBoolean()
    publishes_strings = StrictBoolean()
    stored_step_c = StrictFloat(allow_none=True, validate=validate.Range(0.1, 5))
    restart = StrictBoolean()
    setpoint_c = StrictFloat()
    battery = StrictFloat()
    window_open = StrictBoolean()
    report = fields.Dict(keys=fields.String())


def create_house_api(state_directory: Path, settings: Mapping[str, Any]) -> Blueprint:
    """settings are the server's. Each house's Zigbee2MQTT shares the server's broker."""
    api = Blueprint("houses", __name__, url_prefix="/houses")
    houses: dict[str, RunningHouse] = {}

    def start_house(name: str) -> None:
        if name not in houses:
            base_topic = f"{settings['MQTT_TOPIC_PREFIX']}-zigbee2mqtt/{name}"
            houses[name] = RunningHouse(state_directory / name, settings["MQTT_URL"], base_topic)

    def load_house(name: str) -> RunningHouse:
        return houses.get(name) or abort(HTTPStatus.NOT_FOUND)

    @api.post("")
    def add_house() -> dict[str, Any]:
        name = NewHouseSchema().load(_read_body())["name"]
        start_house(name)
        return get_house(name)

    @api.get("/<name>")
    def get_house(name: str) -> dict[str, Any]:
        return {"name": name, **_describe_house(load_house(name))}

    @api.post("/<name>/connect")
    def connect_bridge(name: str) -> tuple[dict[str, str], HTTPStatus]:
        code = ConnectSchema().load(_read_body())["code"]
        result = load_house(name).connect_bridge(settings["PUBLIC_URL"], code)
        status = HTTPStatus.UNPROCESSABLE_ENTITY if result.returncode else HTTPStatus.OK
        return {"output": result.stdout}, status

    @api.patch("/<name>")
    def update_house(name: str) -> dict[str, Any]:
        running, controls = load_house(name), HouseControlsSchema().load(_read_body())
        running.speed = controls.get("speed", running.speed)
        if "bridge_running" in controls:
            running.set_bridge_running(controls["bridge_running"])
        if "zigbee_running" in controls:
            state = "online" if controls["zigbee_running"] else "offline"
            running.zigbee.publish_json("bridge/state", {"state": state}, retain=True)
        return get_house(name)

    @api.patch("/<name>/rooms/<room_name>")
    def update_room(name: str, room_name: str) -> dict[str, Any]:
        running, controls = load_house(name), RoomControlsSchema().load(_read_body())
        room = _load_first(room for room in running.house.rooms if room.name == room_name)
        with running.zigbee.lock:
            if "temperature_c" in controls:
                room.model.set_temperature(controls.pop("temperature_c"))
            vars(room.model).update(controls)
        return get_house(name)

    @api.patch("/<name>/devices/<path:device_name>")
    def update_device(name: str, device_name: str) -> dict[str, Any]:
        running, controls = load_house(name), DeviceControlsSchema().load(_read_body())
        devices = running.zigbee.devices
        device = _load_first(device for device in devices if device.friendly_name == device_name)
        with running.zigbee.lock:
            _apply_device_controls(running, device, controls)
        return get_house(name)

    for directory in state_directory.glob("*"):
        start_house(directory.name)
    return api


def _read_body() -> Any:
    # With force, `curl -d` needs no header.
    return request.get_json(force=True) if request.get_data() else {}


def _load_first(items: Iterable[ItemT]) -> ItemT:
    return next(iter(items), None) or abort(HTTPStatus.NOT_FOUND)


def _apply_device_controls(
    running: RunningHouse, device: SimulatedDevice, controls: dict[str, Any]
) -> None:
    report, restart = controls.pop("report", None), controls.pop("restart", False)
    if "setpoint_c" in controls:
        device.state[SETPOINT_PROPERTY] = controls.pop("setpoint_c")
    device.state |= {
        name: controls.pop(name) for name in controls.keys() & {"battery", "window_open"}
    }
    vars(device).update(controls)
    if restart:
        running.zigbee.restart_device(device)
    elif report:
        running.zigbee.publish_json(device.friendly_name, device.state | report)
    elif not device.is_asleep:
        running.zigbee.wake_device(device)


def _describe_house(running: RunningHouse) -> dict[str, Any]:
    house = running.house
    return {
        "speed": running.speed,
        "bridgeRunning": running.is_bridge_running,
        "boilerOn": house.relay.is_on,
        "rooms": {
            room.name: {
                "temperatureC": room.model.read_room_sensor(),
                "windowOpen": room.model.is_window_open,
            }
            for room in house.rooms
        },
        "devices": {
            device.friendly_name: {"id": device.ieee_address, **device.state}
            for device in house.list_devices()
        },
    }
