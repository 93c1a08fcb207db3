"""A home as its members see it."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from tepore.clock import get_current_time
from tepore.domain.geo_away import get_geo_away_start
from tepore.errors import ErrorCode, RequestError
from tepore.extensions import db
from tepore.models import Bridge, Home, Membership

USER_HOME_IDS = select(Membership.home_id).where(Membership.user_id == bindparam("user_id"))
HOMES_QUERY = (
    select(Home)
    .order_by(Home.created_at, Home.id)
    .options(joinedload(Home.bridge), joinedload(Home.memberships).joinedload(Membership.user))
    .execution_options(populate_existing=True)
)
USER_HOMES_QUERY = HOMES_QUERY.where(Home.id.in_(USER_HOME_IDS))


@dataclass(frozen=True)
class BridgeState:
    row: Bridge
    as_of: datetime

    @property
    def online(self) -> bool:
        return self.row.is_online(self.as_of)


@dataclass(frozen=True)
class HomeState:
    home: Home
    as_of: datetime

    @property
    def bridge(self) -> BridgeState | None:
        return BridgeState(self.home.bridge, self.as_of) if self.home.bridge else None

    @property
    def geo_away_starts_at(self) -> datetime | None:
        return get_geo_away_start(self.home)


def list_home_ids(user_id: UUID) -> Sequence[UUID]:
    return db.session.scalars(USER_HOME_IDS, {"user_id": user_id}).all()


def list_home_states(home_ids: Collection[UUID], now: datetime) -> list[HomeState]:
    """Read homes with their members in one statement, oldest home first."""
    homes = db.session.scalars(HOMES_QUERY.where(Home.id.in_(home_ids))).unique()
    return [HomeState(home, now) for home in homes]


def list_user_home_states(user_id: UUID, now: datetime) -> list[HomeState]:
    homes = db.session.scalars(USER_HOMES_QUERY, {"user_id": user_id}).unique()
    return [HomeState(home, now) for home in homes]


def get_home_state(home_id: UUID) -> HomeState:
    states = list_home_states([home_id], get_current_time())
    if not states:
        raise RequestError(ErrorCode.NOT_FOUND, f"Home {home_id} not found.")
    return states[0]
