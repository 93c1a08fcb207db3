"""Finds the valves, sensors, contacts and relays in Zigbee2MQTT's bridge/devices message."""

import logging
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields

from tepore.device.zigbee.capabilities import (
    BatteryCapabilities,
    Capabilities,
    ContactCapabilities,
    Flag,
    RelayCapabilities,
    SensorCapabilities,
)
from tepore.device.zigbee.exposes import Access, Expose, ExposeSchema, find_feature
from tepore.device.zigbee.model_exceptions import apply_model_exceptions
from tepore.device.zigbee.valve_exposes import derive_valve_capabilities
from tepore.schemas.bridge_messages import ZigbeeId
from tepore.schemas.device_messages import parse_json

DEFAULT_BASE_TOPIC = "zigbee2mqtt"
DEVICE_LIST_TOPIC = "bridge/devices"

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class DeviceListing:
    """One endpoint of a device. Unlike friendly_name, its id survives a rename."""

    ieee_address: str
    endpoint: str | None
    friendly_name: str
    product_name: str
    capabilities: Capabilities
    battery: BatteryCapabilities

    @property
    def id(self) -> str:
        return build_device_id(self.ieee_address, self.endpoint)

    @property
    def display_name(self) -> str:
        return f"{self.friendly_name} ({self.endpoint})" if self.endpoint else self.friendly_name


class DefinitionSchema(Schema):
    vendor = fields.String(load_default="")
    model = fields.String(load_default="")
    exposes = fields.List(fields.Nested(ExposeSchema), required=True)


class DeviceEntrySchema(Schema):
    ieee_address = ZigbeeId(required=True)
    friendly_name = fields.String(required=True)
    disabled = fields.Boolean(load_default=False)
    # The coordinator, and a device that has not finished its interview, have none.
    definition = fields.Nested(DefinitionSchema, unknown=EXCLUDE, load_default=None)


_entry_schema = DeviceEntrySchema(unknown=EXCLUDE)


def build_device_id(ieee_address: str, endpoint: str | None) -> str:
    return f"{ieee_address}/{endpoint}" if endpoint else ieee_address


def parse_device_list(payload: bytes | bytearray) -> list[DeviceListing]:
    """Skip a malformed entry, and raise ValidationError for a malformed list."""
    entries = parse_json(payload)
    if not isinstance(entries, list):
        raise ValidationError("The device list is not a JSON array.")
    listings = []
    for index, entry in enumerate(entries):
        try:
            listings += _list_endpoints(_entry_schema.load(entry))
        except (ValidationError, OverflowError, RecursionError) as error:
            logger.warning("Skipped entry %d of the device list: %s", index, error)
    return listings


def _list_endpoints(entry: dict[str, Any]) -> list[DeviceListing]:
    definition = entry["definition"]
    if definition is None or entry["disabled"]:
        return []
    exposes = definition["exposes"]
    product_name = f"{definition['vendor']} {definition['model']}"
    battery = _derive_battery(exposes)
    listings: dict[str | None, DeviceListing] = {}
    for endpoint, capabilities in _iterate_capabilities(definition["model"], exposes):
        listing = DeviceListing(
            entry["ieee_address"],
            endpoint,
            entry["friendly_name"],
            product_name,
            capabilities,
            battery,
        )
        listings.setdefault(endpoint, listing)
    return list(listings.values())


def _iterate_capabilities(
    model: str, exposes: Sequence[Expose]
) -> Iterator[tuple[str | None, Capabilities]]:
    """Yield the main use of an endpoint first: a relay's temperature is that of its circuit."""
    if climates := [expose for expose in exposes if expose.type == "climate"]:
        for climate in climates:
            if valve := derive_valve_capabilities(climate, exposes):
                yield climate.endpoint, apply_model_exceptions(model, valve)
        return
    for derive_capabilities in (_derive_relay, _derive_contact, _derive_sensor):
        for expose in exposes:
            if capabilities := derive_capabilities(expose, exposes):
                yield expose.endpoint, capabilities


def _derive_relay(expose: Expose, exposes: Sequence[Expose]) -> RelayCapabilities | None:
    suffix = f"_{expose.endpoint}" if expose.endpoint else ""
    state = find_feature(expose.features, ["state"], Access.SETTABLE)
    if expose.type != "switch" or state is None or state.property != f"state{suffix}":
        return None
    timers = [timer for timer in exposes if timer.endpoint == expose.endpoint and timer.unit == "s"]
    countdown = find_feature(timers, ["countdown"], Access.SETTABLE)
    # The standard converter takes on_time, which no expose mentions.
    timer_property = countdown.property if countdown else f"on_time{suffix}"
    switch = Flag(state.property, state.value_on, state.value_off)
    return RelayCapabilities(switch, timer_property, _list_gettable(state))


def _derive_contact(expose: Expose, _exposes: Sequence[Expose]) -> ContactCapabilities | None:
    if expose.name != "contact" or expose.type != "binary":
        return None
    # The contact is made while the window is closed. The standard expose has value_on false.
    is_inverted = expose.value_on is False
    values = (expose.value_on, expose.value_off)
    open_flag = Flag(expose.property, *(values if is_inverted else reversed(values)))
    return ContactCapabilities(open_flag, _list_gettable(expose))


def _derive_sensor(expose: Expose, _exposes: Sequence[Expose]) -> SensorCapabilities | None:
    if expose.name != "temperature" or expose.unit != "°C" or expose.access & Access.SETTABLE:
        return None
    return SensorCapabilities(expose.property, _list_gettable(expose))


def _derive_battery(exposes: Sequence[Expose]) -> BatteryCapabilities:
    level = find_feature(exposes, ["battery"], Access.PUBLISHED)
    low = find_feature(exposes, ["battery_low", "battery_state"], Access.PUBLISHED)
    return BatteryCapabilities(
        level.property if level else None,
        Flag(low.property, low.find_value("low") or low.value_on, low.value_off) if low else None,
    )


def _list_gettable(feature: Expose) -> tuple[str, ...]:
    return (feature.property,) if feature.access & Access.GETTABLE else ()
