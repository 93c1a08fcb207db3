from functools import partial

from tests.support.clients import get_error, run_concurrently


def get_roles(home_json):
    return {member["email"]: member["role"] for member in home_json["members"]}


def test_transfer_swaps_the_roles(home, owner, member):
    response = owner.post(f"/homes/{home.id}/transfer", json={"newOwnerId": member.user_id})

    assert get_roles(response.json) == {owner.email: "member", member.email: "owner"}


def test_transfer_reaches_the_new_owner_live(home, owner, member):
    live = member.connect_live()

    owner.post(f"/homes/{home.id}/transfer", json={"newOwnerId": member.user_id})

    assert live.list_events("homeChanged")[-1]["home"]["ownerId"] == str(member.user_id)


def test_transfer_to_a_stranger_is_refused(home, owner, stranger):
    response = owner.post(f"/homes/{home.id}/transfer", json={"newOwnerId": stranger.user_id})

    assert get_error(response) == (409, "new_owner_not_member")
    assert home.owner_id == owner.user_id


def test_member_who_leaves_loses_the_home(home, member):
    member.post(f"/homes/{home.id}/leave")

    assert member.get("/homes").json["homes"] == []


def test_leaving_reaches_the_owner_live(home, owner, member):
    live = owner.connect_live()

    member.post(f"/homes/{home.id}/leave")

    assert get_roles(live.list_events("homeChanged")[-1]["home"]) == {owner.email: "owner"}


def test_owner_cannot_leave(home, owner):
    assert get_error(owner.post(f"/homes/{home.id}/leave")) == (409, "owner_cannot_leave")


def test_owner_cannot_be_removed(home, owner):
    response = owner.delete(f"/homes/{home.id}/members/{owner.user_id}")

    assert get_error(response) == (409, "owner_cannot_leave")


def test_removing_a_stranger_is_not_found(home, owner, stranger):
    assert owner.delete(f"/homes/{home.id}/members/{stranger.user_id}").status_code == 404


def test_removed_member_is_told_and_receives_nothing_more(home, owner, member):
    live = member.connect_live()

    owner.delete(f"/homes/{home.id}/members/{member.user_id}")
    owner.put(f"/homes/{home.id}", json={"name": "Villa"})

    assert [event["homeId"] for event in live.list_events("homeRemoved")] == [str(home.id)]
    assert live.list_events("homeChanged") == []


def test_transfer_against_leave_has_one_winner(home, owner, member):
    transfer, leave = run_concurrently(
        partial(owner.post, f"/homes/{home.id}/transfer", json={"newOwnerId": member.user_id}),
        partial(member.post, f"/homes/{home.id}/leave"),
    )

    assert (transfer.status_code, leave.status_code) in [(200, 409), (409, 204)]
    assert home.find_membership(home.owner_id)
