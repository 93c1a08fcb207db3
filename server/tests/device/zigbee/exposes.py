import json

from dev.zigbee.devices import build_feature, format_address
from tepore.device.zigbee.device_list import parse_device_list

SETPOINT = "occupied_heating_setpoint"


def build_setpoint(value_min=5, value_max=30, value_step=0.5, access=7, **attributes):
    limits = {"value_min": value_min, "value_max": value_max, "value_step": value_step}
    return build_feature(SETPOINT, access, **limits, **attributes)


def build_enum(name, values, access=3, **attributes):
    return build_feature(name, access, values=values.split(), **attributes)


def build_climate(*features, **attributes):
    return {"type": "climate", "features": features, **attributes}


def parse_exposes(*exposes, model=""):
    coordinator = {"ieee_address": format_address(0), "friendly_name": "Coordinator"}
    definition = {"model": model, "exposes": exposes}
    entry = {
        "ieee_address": format_address(1),
        "friendly_name": "Den",
        "definition": definition,
    }
    return parse_device_list(json.dumps([coordinator, entry]).encode())


def parse_capabilities(*features, siblings=(), model=""):
    [device] = parse_exposes(build_climate(*features), *siblings, model=model)
    return device.capabilities


def build_switch(property_name="state", **attributes):
    state = build_feature("state", 7, type="binary", value_on="ON", value_off="OFF", **attributes)
    return {"type": "switch", "features": [state | {"property": property_name}], **attributes}
