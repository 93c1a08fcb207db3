"""The HTTP API through which a developer or a test operates the simulated thermostats."""

from http import HTTPStatus
from typing import Any

from flask import Flask, abort, request
from marshmallow import ValidationError, fields, validate

from dev.device_simulator.fleet import Fleet
from dev.device_simulator.hardware import SensorFailure
from dev.device_simulator.simulated_thermostat import SimulatedThermostat
from tepore.schemas.base import BaseSchema
from tepore.schemas.fields import SensorTemperature, Setpoint, StrictBoolean, StrictFloat


class ControlsSchema(BaseSchema):
    drop_acks = StrictBoolean()
    ack_delay_seconds = StrictFloat(validate=validate.Range(0, 3600))
    online = StrictBoolean()
    raw_temperature_c = SensorTemperature()
    hold_temperature = StrictBoolean()
    fast_radiator = StrictBoolean()
    outdoor_c = SensorTemperature()
    window_open = StrictBoolean()
    has_window_contact = StrictBoolean()
    sensor_failure = fields.Enum(SensorFailure, by_value=True, allow_none=True)
    sensor_noise_c = StrictFloat(validate=validate.Range(0, 5))
    sensor_glitch_c = StrictFloat()
    battery_percent = StrictFloat(allow_none=True, validate=validate.Range(0, 100))
    clock_offset_seconds = StrictFloat(validate=validate.Range(-(10**10), 10**10))
    skip_seconds = StrictFloat(validate=validate.Range(0, 3600))


class NewDeviceSchema(ControlsSchema):
    serial = fields.String(load_default=None)
    pairing_code = fields.String(load_default=None)


class DialSchema(BaseSchema):
    setpoint_c = Setpoint(required=True)


def create_control_api(fleet: Fleet) -> Flask:
    api = Flask(__name__)

    def load_thermostat(serial: str) -> SimulatedThermostat:
        return fleet.thermostats.get(serial) or abort(HTTPStatus.NOT_FOUND)

    @api.get("/devices")
    def list_devices() -> list[dict[str, Any]]:
        return [fleet.describe_device(serial) for serial in list(fleet.thermostats)]

    @api.post("/devices")
    def add_device() -> dict[str, Any]:
        body = NewDeviceSchema().load(request.get_json() if request.data else {})
        serial = fleet.add_device(body.pop("serial"), body.pop("pairing_code"), body)
        return fleet.describe_device(serial)

    @api.get("/devices/<serial>")
    def get_device(serial: str) -> dict[str, Any]:
        return fleet.describe_device(load_thermostat(serial).serial)

    @api.patch("/devices/<serial>")
    def update_device(serial: str) -> dict[str, Any]:
        load_thermostat(serial).apply_controls(ControlsSchema().load(request.get_json()))
        return fleet.describe_device(serial)

    @api.post("/devices/<serial>/dial")
    def turn_dial(serial: str) -> dict[str, Any]:
        load_thermostat(serial).turn_dial(DialSchema().load(request.get_json())["setpoint_c"])
        return fleet.describe_device(serial)

    @api.post("/devices/<serial>/restart")
    def restart_device(serial: str) -> dict[str, Any]:
        load_thermostat(serial).restart_runtime()
        return fleet.describe_device(serial)

    @api.errorhandler(ValidationError)
    def report_invalid_body(error: ValidationError) -> tuple[dict[str, Any], HTTPStatus]:
        return {"details": error.messages}, HTTPStatus.UNPROCESSABLE_ENTITY

    return api
