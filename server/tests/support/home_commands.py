"""A home's rooms, and the routes that act on several of them."""

from uuid import uuid4


class House:
    def __init__(self, home_id, client, rooms):
        self.url = f"/homes/{home_id}"
        self.client = client
        self.rooms = rooms

    def build_body(self, kind, rooms=None, **payload):
        body = {"id": str(uuid4()), "kind": kind, "payload": payload}
        return body if rooms is None else body | {"thermostatIds": [str(room.id) for room in rooms]}

    def send_body(self, body):
        return self.client.post(f"{self.url}/commands", json=body)

    def send_command(self, kind, rooms=None, **payload):
        return self.send_body(self.build_body(kind, rooms, **payload))

    def apply_command(self, kind, rooms=None, **payload):
        """Send a command, have every device acknowledge it, and return its id."""
        body = self.build_body(kind, rooms, **payload)
        response = self.send_body(body)
        assert response.status_code == 202, response.json
        self.exchange_messages()
        return body["id"]

    def preview_command(self, kind, rooms=None, **payload):
        body = self.build_body(kind, rooms, **payload)
        return self.client.post(f"{self.url}/command-previews", json=body).json["previews"]

    def exchange_messages(self):
        for room in self.rooms:
            room.device.exchange_messages()

    def list_setpoints(self):
        """List each room's setpoint, on which the server and its device must agree."""
        setpoints = [room.get_state()["setpointC"] for room in self.rooms]
        assert setpoints == [room.device.get_setpoint() for room in self.rooms]
        return setpoints
