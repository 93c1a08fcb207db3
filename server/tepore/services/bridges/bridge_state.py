"""A bridge as its home's members see it, and the live event that carries it."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import undefer_group

from tepore.clock import get_current_time
from tepore.extensions import db
from tepore.models import Bridge
from tepore.schemas.live_events import EventName
from tepore.services.homes.home_state import BridgeState
from tepore.services.live_events import LiveEvent, emit_to_homes


@dataclass(frozen=True)
class HomeBridgeState:
    home_id: UUID
    as_of: datetime
    bridge: BridgeState | None


def get_home_bridge_state(home_id: UUID) -> HomeBridgeState:
    return _list_states([home_id])[0]


def emit_bridges_changed(home_ids: Collection[UUID]) -> None:
    states = _list_states(home_ids)
    emit_to_homes(
        [(state.home_id, LiveEvent(EventName.BRIDGE_CHANGED, vars(state))) for state in states]
    )


def _list_states(home_ids: Collection[UUID]) -> list[HomeBridgeState]:
    now = get_current_time()
    bridges = db.session.scalars(
        select(Bridge)
        .where(Bridge.home_id.in_(home_ids))
        .options(undefer_group("details"))
        .execution_options(populate_existing=True)
    )
    states = {bridge.home_id: BridgeState(bridge, now) for bridge in bridges}
    return [HomeBridgeState(home_id, now, states.get(home_id)) for home_id in home_ids]
