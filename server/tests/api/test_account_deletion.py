from functools import partial

import pytest
from sqlalchemy import select

from tepore.extensions import db
from tepore.models import CommandLog, Home
from tests.support.clients import get_error, run_concurrently


def delete_account(client, new_owner_ids=None):
    owned_homes = [
        {"homeId": home_id, "newOwnerId": new_owner_id}
        for home_id, new_owner_id in (new_owner_ids or {}).items()
    ]
    return client.delete("/account", json={"ownedHomes": owned_homes})


def find_tables_with_user_data(client):
    return {
        table.name
        for table in db.metadata.sorted_tables
        for row in db.session.execute(select(table))
        if str(client.user_id) in repr(tuple(row)) or client.email in repr(tuple(row))
    }


@pytest.mark.parametrize("is_transferred", [True, False])
def test_no_row_holds_the_id_or_address_of_a_deleted_user(
    home, thermostat, owner, member, stranger, is_transferred
):
    thermostat.apply_command("setpoint", setpointC=21)
    owner.put("/account/push-token", json={"token": "abc", "platform": "ios"})
    owner.put(f"/homes/{home.id}/participation", json={"participating": True})
    owner.post("/auth/request-code", json={"email": owner.email})
    other_home = stranger.post("/homes", json={"name": "Other", "timeZone": "UTC"}).json
    stranger.post(f"/homes/{other_home['id']}/invites", json={"email": owner.email})
    assert {"invites", "sessions", "sign_in_codes"} < find_tables_with_user_data(owner)

    delete_account(owner, {home.id: member.user_id if is_transferred else None})

    assert find_tables_with_user_data(owner) == set()


def test_deletion_signs_out_every_phone(owner, sign_in):
    other_phone = sign_in(owner.email)
    live = other_phone.connect_live()

    delete_account(owner)

    assert live.list_events("sessionRevoked") == [{}]
    assert other_phone.get("/account").status_code == 401


def test_home_with_no_other_member_is_deleted_without_a_decision(thermostat, owner):
    delete_account(owner)

    assert db.session.scalars(select(Home)).all() == []


def test_transferred_home_keeps_its_thermostats(home, thermostat, owner, member):
    delete_account(owner, {home.id: member.user_id})

    assert home.owner_id == member.user_id
    assert len(member.get("/homes").json["thermostats"]) == 1


def test_home_chosen_for_deletion_is_gone_for_its_members(home, owner, member):
    delete_account(owner, {home.id: None})

    assert member.get("/homes").json["homes"] == []


def test_shared_home_without_a_decision_stops_the_whole_deletion(home, owner, member):
    owner.post("/homes", json={"name": "Unshared", "timeZone": "UTC"})

    response = delete_account(owner)

    assert get_error(response) == (409, "owned_home_undecided")
    assert len(owner.get("/homes").json["homes"]) == 2


def test_transfer_to_a_stranger_is_refused(home, owner, stranger):
    response = delete_account(owner, {home.id: stranger.user_id})

    assert get_error(response) == (409, "new_owner_not_member")


def test_member_cannot_delete_a_home_by_listing_it(home, owner, member):
    delete_account(member, {home.id: None})

    assert [membership.user_id for membership in home.memberships] == [owner.user_id]


def test_commands_in_a_surviving_home_lose_their_author(home, thermostat, owner, member):
    thermostat.apply_command("setpoint", setpointC=21)

    delete_account(owner, {home.id: member.user_id})

    assert db.session.scalars(select(CommandLog.user_id)).all() == [None]


def test_transfer_against_deletion_of_the_new_owner_has_one_winner(home, owner, member):
    transfer, deletion = run_concurrently(
        partial(owner.post, f"/homes/{home.id}/transfer", json={"newOwnerId": member.user_id}),
        partial(delete_account, member),
    )

    assert (transfer.status_code, deletion.status_code) in [(200, 409), (409, 204)]
