"""Reads the climate endpoints from Zigbee2MQTT's retained bridge/devices message."""

import logging
from dataclasses import dataclass
from typing import Any, NamedTuple

from marshmallow import EXCLUDE, Schema, ValidationError, fields

from tepore.device.zigbee.capabilities import ValveCapabilities
from tepore.device.zigbee.exposes import ExposeSchema, derive_capabilities
from tepore.schemas.device_messages import parse_json

DEFAULT_BASE_TOPIC = "zigbee2mqtt"
DEVICE_LIST_TOPIC = "bridge/devices"

logger = logging.getLogger(__name__)


class ValveAddress(NamedTuple):
    """Identifies a climate endpoint. Unlike the friendly name, it survives a rename."""

    ieee_address: str
    endpoint: str | None


@dataclass(frozen=True)
class ClimateDevice:
    address: ValveAddress
    friendly_name: str
    product_name: str
    capabilities: ValveCapabilities


class DefinitionSchema(Schema):
    vendor = fields.String(load_default="")
    model = fields.String(load_default="")
    exposes = fields.List(fields.Nested(ExposeSchema), required=True)


class DeviceEntrySchema(Schema):
    ieee_address = fields.String(required=True)
    friendly_name = fields.String(required=True)
    disabled = fields.Boolean(load_default=False)
    # The coordinator, and a device that has not finished its interview, have none.
    definition = fields.Nested(DefinitionSchema, unknown=EXCLUDE, load_default=None)


_entry_schema = DeviceEntrySchema(unknown=EXCLUDE)


def parse_device_list(payload: bytes | bytearray) -> list[ClimateDevice]:
    """Skip a malformed entry, and raise ValidationError for a malformed list."""
    entries = parse_json(payload)
    if not isinstance(entries, list):
        raise ValidationError("The device list is not a JSON array.")
    devices = []
    for index, entry in enumerate(entries):
        try:
            devices += _list_climate_endpoints(_entry_schema.load(entry))
        except (ValidationError, OverflowError) as error:
            logger.warning("Skipped entry %d of the device list: %s", index, error)
    return devices


def _list_climate_endpoints(entry: dict[str, Any]) -> list[ClimateDevice]:
    definition = entry["definition"]
    if definition is None or entry["disabled"]:
        return []
    exposes = definition["exposes"]
    return [
        ClimateDevice(
            ValveAddress(entry["ieee_address"], expose.endpoint),
            entry["friendly_name"],
            f"{definition['vendor']} {definition['model']}",
            capabilities,
        )
        for expose in exposes
        if expose.type == "climate" and (capabilities := derive_capabilities(expose, exposes))
    ]
