"""The server's side of a bridge, with inventories that the test writes."""

from uuid import uuid4

from tepore.schemas.bridge_messages import (
    INVENTORY_CODEC,
    BoilerReport,
    InventoryMessage,
    ZigbeeDevice,
    ZigbeeDeviceKind,
)
from tepore.services.bridges.inventory import record_inventories
from tests.support.devices import run_service

VALVE_ID, SECOND_VALVE_ID, SENSOR_ID, CONTACT_ID, RELAY_ID = (f"0x{n:016x}" for n in range(1, 6))
ROOM_DEVICES = {"valveIds": [VALVE_ID], "sensorId": None, "contactIds": []}


def build_device(device_id, kind, **values):
    defaults = {"name": f"living/{kind}", "product_name": "ACME", "reachable": True}
    return ZigbeeDevice(id=device_id, kind=ZigbeeDeviceKind(kind), **defaults | values)


def build_boiler(**values):
    return BoilerReport(**{"relay_id": RELAY_ID, "running": True, "following": True} | values)


DEVICES = (
    build_device(VALVE_ID, "valve", has_child_lock=True),
    build_device(SECOND_VALVE_ID, "valve"),
    build_device(SENSOR_ID, "sensor"),
    build_device(CONTACT_ID, "contact"),
    build_device(RELAY_ID, "relay"),
)


def request_bridge_code(client, home_id):
    return client.post(f"/homes/{home_id}/bridge/code").json["code"]


class ConnectedBridge:
    """`layouts` holds every layout that the server has published to the bridge."""

    def __init__(self, client, home_id, layouts_by_serial):
        self.client = client
        self.url = f"/homes/{home_id}/bridge"
        body = {"code": request_bridge_code(client, home_id)}
        self.credentials = client.post("/bridges/connect", json=body).json
        self.serial = self.credentials["serial"]
        self.layouts = layouts_by_serial[self.serial]

    def send_inventory(self, **values):
        defaults = {
            "layout_version": self.layouts[-1].layout_version,
            "zigbee_connected": True,
            "devices": DEVICES,
        }
        payload = INVENTORY_CODEC.encode_message(InventoryMessage(**defaults | values))
        run_service(record_inventories, {self.serial: INVENTORY_CODEC.decode_message(payload)})

    def get_state(self):
        return self.client.get(self.url).json["bridge"]

    def create_room(self, thermostat_id=None, program=None, **devices):
        body = {"id": thermostat_id or uuid4(), "name": "Living", "devices": ROOM_DEVICES | devices}
        return self.client.post(
            f"{self.url}/rooms", json=body | ({"program": program} if program else {})
        )
