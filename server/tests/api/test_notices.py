import pytest


def list_notices(client):
    return [(notice["kind"], notice["homeName"]) for notice in client.get("/notices").json]


@pytest.fixture
def home_url(home):
    return f"/homes/{home.id}"


def test_removed_member_is_told(home_url, owner, member):
    owner.delete(f"{home_url}/members/{member.user_id}")

    assert (list_notices(member), list_notices(owner)) == ([("membershipRemoved", "Casa")], [])


def test_member_who_leaves_gets_no_notice(home_url, member):
    member.post(f"{home_url}/leave")

    assert list_notices(member) == []


def test_members_are_told_of_a_deleted_home(home_url, owner, member):
    owner.delete(home_url)

    assert (list_notices(member), list_notices(owner)) == ([("homeDeleted", "Casa")], [])


def test_new_owner_is_told(home_url, owner, member):
    owner.post(f"{home_url}/transfer", json={"newOwnerId": member.user_id})

    assert list_notices(member) == [("ownershipReceived", "Casa")]


@pytest.mark.parametrize(
    ("is_transferred", "expected"), [(True, "ownershipReceived"), (False, "homeDeleted")]
)
def test_member_is_told_when_the_owner_deletes_their_account(
    home, owner, member, is_transferred, expected
):
    decision = {"homeId": home.id, "newOwnerId": member.user_id if is_transferred else None}

    owner.delete("/account", json={"ownedHomes": [decision]})

    assert list_notices(member) == [(expected, "Casa")]


def test_transfer_back_removes_the_notice(home_url, owner, member):
    owner.post(f"{home_url}/transfer", json={"newOwnerId": member.user_id})

    member.post(f"{home_url}/transfer", json={"newOwnerId": owner.user_id})

    assert list_notices(member) == []


def test_joining_again_removes_the_notice(home_url, owner, member):
    owner.delete(f"{home_url}/members/{member.user_id}")
    invite = owner.post(f"{home_url}/invites", json={"email": member.email}).json

    member.post(f"/invites/{invite['id']}/accept")

    assert list_notices(member) == []


def test_notice_is_announced_live(home_url, owner, member):
    live = member.connect_live()

    owner.delete(home_url)

    assert live.list_events("noticesChanged") == [{}]


@pytest.mark.parametrize(("role", "expected_count"), [("member", 0), ("owner", 1)])
def test_only_its_recipient_dismisses_a_notice(
    request, home_url, owner, member, role, expected_count
):
    owner.delete(home_url)
    [notice] = member.get("/notices").json

    request.getfixturevalue(role).delete(f"/notices/{notice['id']}")

    assert len(list_notices(member)) == expected_count
