"""Stores what bridges report, and repairs those that hold another layout than the server."""

from collections.abc import Mapping
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import delete, func

from tepore.clock import DATABASE_TIME, get_current_time
from tepore.domain.notification_event import NotificationEvent
from tepore.extensions import db
from tepore.models import Bridge
from tepore.schemas.bridge_messages import InventoryMessage
from tepore.services.bridges.bridge_state import emit_bridges_changed
from tepore.services.bridges.layouts import lock_bridges, publish_layout, store_layout
from tepore.services.live_events import emit_homes_changed
from tepore.services.notifications.outbox import notify_home
from tepore.services.transaction import commit, run_after_commit

REMOVED_BRIDGE_RETENTION = timedelta(days=365)


def record_inventories(messages_by_serial: Mapping[str, InventoryMessage]) -> None:
    bridges = lock_bridges(Bridge.serial.in_(messages_by_serial))
    now = get_current_time()
    changed_home_ids = []
    for bridge in bridges:
        message = messages_by_serial[bridge.serial]
        _repair_layout(bridge, message.layout_version)
        if bridge.home_id is None:
            _delete_if_released(bridge, message)
            continue
        if not bridge.is_online(now) or message.boiler != bridge.boiler:
            changed_home_ids.append(bridge.home_id)
        _notify_boiler_fault(bridge, bridge.home_id, message)
        bridge.last_seen, bridge.inventory, bridge.boiler = now, message, message.boiler
    if home_ids := [bridge.home_id for bridge in bridges if bridge.home_id]:
        run_after_commit(partial(emit_bridges_changed, home_ids))
    if changed_home_ids:
        run_after_commit(partial(emit_homes_changed, changed_home_ids))
    commit()


def prune_removed_bridges() -> None:
    """Delete the removed bridges that never came back to take their empty layout."""
    last_contact = func.coalesce(Bridge.last_seen, Bridge.connected_at)
    db.session.execute(
        delete(Bridge).where(
            Bridge.home_id.is_(None), last_contact < DATABASE_TIME - REMOVED_BRIDGE_RETENTION
        )
    )
    commit()


def _repair_layout(bridge: Bridge, reported_version: int) -> None:
    if reported_version > bridge.layout.layout_version:
        # The database was restored from a backup that is older than the bridge's layout.
        store_layout(bridge, bridge.layout)
    elif reported_version < bridge.layout.layout_version:
        publish_layout(bridge)


def _delete_if_released(bridge: Bridge, message: InventoryMessage) -> None:
    if message.layout_version == bridge.layout.layout_version and message.boiler is None:
        db.session.delete(bridge)


def _notify_boiler_fault(bridge: Bridge, home_id: UUID, message: InventoryMessage) -> None:
    was_following = bridge.boiler is None or bridge.boiler.following
    if was_following and message.boiler and not message.boiler.following:
        notify_home(home_id, NotificationEvent.BOILER_NOT_FOLLOWING)
