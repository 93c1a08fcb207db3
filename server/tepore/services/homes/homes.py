"""Creating, editing and deleting homes. A function that takes a home expects it locked."""

from collections.abc import Mapping, Sequence
from functools import partial
from typing import Any
from uuid import UUID

from marshmallow import ValidationError

from tepore.clock import get_current_time
from tepore.domain.notices import NoticeKind
from tepore.domain.override_changes import decide_time_zone_changes
from tepore.extensions import db
from tepore.models import Home, Notice
from tepore.services.bridges.layouts import detach_bridge
from tepore.services.geolocation.presence import reset_presence
from tepore.services.homes.invites import list_invitee_ids, queue_invites_changed_event
from tepore.services.homes.members import add_membership, emit_home_removed
from tepore.services.live_events import emit_home_changed
from tepore.services.locks import lock_user
from tepore.services.notifications.notices import add_notices, delete_notices
from tepore.services.thermostats.config_sync import change_home_configs
from tepore.services.thermostats.pairing import unpair_home_thermostats
from tepore.services.transaction import commit, run_after_commit

GEOFENCE_FIELDS = {"lat", "lng", "radius_m", "geo_enabled"}


def create_home(owner_id: UUID, name: str, time_zone: str) -> Home:
    home = add_home_rows(owner_id, name, time_zone)
    commit()
    return home


def add_home_rows(owner_id: UUID, name: str, time_zone: str) -> Home:
    owner = lock_user(owner_id)
    now = get_current_time()
    home = Home(name=name, owner=owner, time_zone=time_zone, created_at=now)
    db.session.add(home)
    db.session.flush()
    add_membership(home, owner, now)
    return home


def update_home(home: Home, values: Mapping[str, Any]) -> None:
    """Store `values`, which are keyed by column. A value that is unchanged has no side effect."""
    changes = {name: value for name, value in values.items() if getattr(home, name) != value}
    if home.lat is None and "lat" in changes:
        changes["geo_enabled"] = values.get("geo_enabled", True)
    for name, value in changes.items():
        setattr(home, name, value)
    if home.geo_enabled and home.lat is None:
        raise ValidationError("Requires the home's lat and lng.", "geoEnabled")

    if "time_zone" in changes:
        change_home_configs(home.id, partial(decide_time_zone_changes, time_zone=home.time_zone))
    if changes.keys() & GEOFENCE_FIELDS:
        reset_presence(home)
    run_after_commit(partial(emit_home_changed, home.id))
    commit()


def save_room_order(home: Home, thermostat_ids: Sequence[UUID]) -> None:
    home.room_order = list(dict.fromkeys(thermostat_ids))
    run_after_commit(partial(emit_home_changed, home.id))
    commit()


def delete_home(home: Home) -> None:
    delete_home_rows(home)
    commit()


def delete_home_rows(home: Home) -> None:
    run_after_commit(partial(emit_home_removed, home.id, home.member_ids))
    delete_notices(Notice.home_id == home.id, Notice.user_id.in_(home.member_ids))
    add_notices(home, NoticeKind.HOME_DELETED, set(home.member_ids) - {home.owner_id})
    queue_invites_changed_event(list_invitee_ids(home.id))
    unpair_home_thermostats(home)
    detach_bridge(home.id)
    db.session.delete(home)
