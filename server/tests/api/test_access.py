"""Every route, called as the owner, a member, a stranger and without a session."""

from dataclasses import dataclass
from uuid import uuid4

import pytest

from tests.support.bridges import RELAY_ID, ROOM_DEVICES, SECOND_VALVE_ID, VALVE_ID

ROLES = ("owner", "member", "stranger", "anonymous")

# The status with which each rule refuses a role. A role that is not listed is allowed.
PUBLIC = {}
SIGNED_IN = {"anonymous": 401}
MEMBERS = {"stranger": 404, "anonymous": 401}
OWNER_ONLY = {"member": 403, "stranger": 404, "anonymous": 401}
# The invite is addressed to the stranger, and gives no other access while it is pending.
INVITEE_ONLY = {"owner": 404, "member": 404, "anonymous": 401}

GUEST = {"email": "guest@example.com"}
DATE_RANGE = {"startDate": "2027-01-11", "endDate": "2027-01-11"}
BANDS = [{"start": f"{hour:02}:00", "setpointC": 20} for hour in range(4)]
PROGRAM = {"scenarioCount": 4, "days": [{"weekday": day, "bands": BANDS} for day in range(7)]}
COMMAND = {"kind": "setpoint", "payload": {"setpointC": 22}}
ROOM = {"id": uuid4(), "name": "Den", "devices": ROOM_DEVICES | {"valveIds": [SECOND_VALVE_ID]}}
CHILD_LOCK = {"valveId": VALVE_ID, "locked": True}


@dataclass(frozen=True)
class Route:
    refusals: dict
    allowed_status: int
    body: dict | None = None
    query: dict | None = None
    # Body fields whose values exist only at run time, mapped to their keys in `resources`.
    resource_fields: dict | None = None
    # The home has a bridge, and the route's thermostat is a room of it.
    has_bridge: bool = False


ROUTES = {
    "health.get_health": Route(PUBLIC, 200),
    "readiness.get_readiness": Route(PUBLIC, 200),
    "server_info.get_server_info": Route(PUBLIC, 200),
    "join_page.render_join_page": Route(PUBLIC, 200),
    "auth.request_sign_in_code": Route(PUBLIC, 204, GUEST),
    "auth.verify_sign_in_code": Route(PUBLIC, 410, {**GUEST, "code": "123456"}),
    "auth.sign_out": Route(SIGNED_IN, 204),
    "account.get_account": Route(SIGNED_IN, 200),
    "account.update_account": Route(SIGNED_IN, 200, {"displayName": "Ada"}),
    "account.delete_account": Route(SIGNED_IN, 204, resource_fields={"ownedHomes": "owned_homes"}),
    "push_tokens.save_push_token": Route(SIGNED_IN, 204, {"token": "abc", "platform": "ios"}),
    "push_tokens.delete_push_token": Route(SIGNED_IN, 204),
    "homes.list_homes": Route(SIGNED_IN, 200),
    "homes.create_home": Route(SIGNED_IN, 201, {"name": "Villa", "timeZone": "UTC"}),
    "homes.update_home": Route(OWNER_ONLY, 200, {"name": "Villa"}),
    "homes.delete_home": Route(OWNER_ONLY, 204),
    "members.transfer_home": Route(OWNER_ONLY, 200, resource_fields={"newOwnerId": "user_id"}),
    "members.leave_home": Route({**MEMBERS, "owner": 409}, 204),
    "members.remove_member": Route(OWNER_ONLY, 200),
    "invites.list_home_invites": Route(OWNER_ONLY, 200),
    "invites.create_invite": Route(OWNER_ONLY, 201, GUEST),
    "invites.revoke_invite": Route(OWNER_ONLY, 204),
    "invites.list_received_invites": Route(SIGNED_IN, 200),
    "invites.accept_invite": Route(INVITEE_ONLY, 200),
    "invites.decline_invite": Route(INVITEE_ONLY, 204),
    "notices.list_notices": Route(SIGNED_IN, 200),
    "notices.dismiss_notice": Route(SIGNED_IN, 204),
    "geolocation.set_participation": Route(MEMBERS, 200, {"participating": True}),
    "geolocation.report_presence": Route(MEMBERS, 200, {"presence": "home"}),
    "geolocation.resume_program": Route(MEMBERS, 200),
    "thermostats.claim_thermostat": Route(
        OWNER_ONLY, 201, {"name": "Den"}, resource_fields={"homeId": "home_id", "code": "code"}
    ),
    "thermostats.rename_thermostat": Route(MEMBERS, 200, {"name": "Den"}),
    "thermostats.unpair_thermostat": Route(OWNER_ONLY, 204),
    "commands.send_command": Route(MEMBERS, 202, {"id": uuid4(), **COMMAND}),
    "commands.save_program": Route(MEMBERS, 202, {"id": uuid4(), **PROGRAM}),
    "commands.send_home_command": Route(MEMBERS, 202, {"id": uuid4(), **COMMAND}),
    "commands.preview_home_command": Route(MEMBERS, 200, {"id": uuid4(), **COMMAND}),
    "thermostats.list_starting_weeks": Route(SIGNED_IN, 200),
    "homes.save_room_order": Route(MEMBERS, 200, {"thermostatIds": []}),
    "commands.get_command": Route(MEMBERS, 200),
    "bridges.create_bridge_code": Route(OWNER_ONLY, 201),
    "bridges.connect_bridge": Route(PUBLIC, 404, {"code": "7KQ2M9XD41TB"}),
    "bridges.get_bridge": Route(MEMBERS, 200),
    "bridges.remove_bridge": Route(OWNER_ONLY, 200),
    "bridges.create_room": Route(OWNER_ONLY, 201, ROOM, has_bridge=True),
    "bridges.update_room_devices": Route(OWNER_ONLY, 200, ROOM_DEVICES, has_bridge=True),
    "bridges.choose_boiler_relay": Route(OWNER_ONLY, 200, {"relayId": RELAY_ID}, has_bridge=True),
    "bridges.set_child_lock": Route(MEMBERS, 200, CHILD_LOCK, has_bridge=True),
    "history.get_history": Route(MEMBERS, 200, query={**DATE_RANGE, "resolution": "day"}),
    "history.list_activity": Route(MEMBERS, 200, query=DATE_RANGE),
}


@pytest.fixture
def resources(home, thermostat, owner, member, stranger, create_device):
    for client in (owner, member):
        client.put(f"/homes/{home.id}/participation", json={"participating": True})
    invite = owner.post(f"/homes/{home.id}/invites", json={"email": stranger.email}).json
    unclaimed_device = create_device()
    unclaimed_device.send_report()
    return {
        "home_id": home.id,
        "thermostat_id": thermostat.id,
        "user_id": member.user_id,
        "invite_id": invite["id"],
        "notice_id": uuid4(),
        "command_id": thermostat.send_command("setpoint", setpointC=21).json["id"],
        "code": unclaimed_device.pairing_code,
        "owned_homes": [{"homeId": home.id, "newOwnerId": None}],
    }


def call_route(client, endpoint, resources):
    route = ROUTES[endpoint]
    (rule,) = client.application.url_map.iter_rules(endpoint)
    (method,) = rule.methods - {"HEAD", "OPTIONS"}
    _, path = rule.build(resources, append_unknown=False)
    body = dict(route.body or {})
    for field, resource_name in (route.resource_fields or {}).items():
        body[field] = resources[resource_name]
    return client.open(path, method=method, json=body, query_string=route.query)


def test_every_route_has_an_access_rule(app):
    assert set(app.view_functions) == set(ROUTES)


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("endpoint", ROUTES)
def test_route_follows_its_access_rule(request, resources, endpoint, role):
    route = ROUTES[endpoint]
    if route.has_bridge:
        resources["thermostat_id"] = request.getfixturevalue("home_bridge").create_room().json["id"]

    response = call_route(request.getfixturevalue(role), endpoint, resources)

    assert response.status_code == route.refusals.get(role, route.allowed_status), response.text
