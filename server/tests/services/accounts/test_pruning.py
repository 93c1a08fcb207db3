from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tepore.extensions import db
from tepore.models import Invite, SignInCode, UserSession
from tepore.services.accounts.pruning import prune_expired_account_rows


@pytest.mark.parametrize(("offset_seconds", "expected_count"), [(-1, 1), (0, 0)])
@pytest.mark.parametrize(
    ("model", "retention"),
    [
        (SignInCode, timedelta(days=1, minutes=10)),
        (Invite, timedelta(days=37)),
        (UserSession, timedelta(days=90)),
    ],
)
def test_row_is_pruned_at_the_end_of_its_retention(
    home, owner, clock, model, retention, offset_seconds, expected_count
):
    owner.post("/auth/request-code", json={"email": "guest@example.com"})
    owner.post(f"/homes/{home.id}/invites", json={"email": "guest@example.com"})
    clock.advance_time(seconds=retention.total_seconds() + offset_seconds)

    prune_expired_account_rows()

    assert db.session.scalar(select(func.count()).select_from(model)) == expected_count


def test_participation_ends_with_its_expired_session(home, owner, clock):
    home.find_membership(owner.user_id).geo_session_id = owner.session_id
    clock.advance_time(days=90)

    prune_expired_account_rows()

    assert not home.find_membership(owner.user_id).geo_participating
