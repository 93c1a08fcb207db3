"""Finds the homes in which a geo-away transition may be due.

These queries only narrow the search: each home is evaluated under its lock.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, and_, func, or_, select

from tepore.domain.geo_away import AWAY_LIFETIME, AWAY_REMINDER_DELAY, GEO_AWAY_DELAY, Presence
from tepore.extensions import db
from tepore.models import Home, Membership, Thermostat

# One row for each home whose participants are all away.
_DEPARTURES = (
    select(Membership.home_id, func.max(Membership.presence_at).label("departed_at"))
    .where(Membership.geo_session_id.is_not(None))
    .group_by(Membership.home_id)
    .having(func.bool_and(Membership.presence == Presence.AWAY))
    .cte("departures")
)


def list_starting_home_ids(now: datetime) -> Sequence[UUID]:
    departed_at = _DEPARTURES.c.departed_at
    return db.session.scalars(
        select(Home.id)
        .join(_DEPARTURES, _DEPARTURES.c.home_id == Home.id)
        .where(
            Home.geo_enabled,
            Home.geo_away_since.is_(None),
            departed_at <= now - GEO_AWAY_DELAY,
            Home.geo_away_resumed_at.is_(None),
        )
        .order_by(departed_at)
    ).all()


def list_ending_home_ids(now: datetime) -> Sequence[UUID]:
    occupied_homes = (
        select(Home.id)
        .outerjoin(_DEPARTURES, _DEPARTURES.c.home_id == Home.id)
        .where(Home.geo_away_since.is_not(None), _DEPARTURES.c.home_id.is_(None))
    )
    holiday_end = _extract_config_instant("holiday", "endAt")
    changed_homes = (
        select(Home.id)
        .join(Thermostat)
        .where(
            Home.geo_away_since.is_not(None),
            or_(
                _extract_config_instant("manualChangeAt") > Home.geo_away_since,
                and_(holiday_end > Home.geo_away_since, holiday_end <= now),
            ),
        )
    )
    return db.session.scalars(occupied_homes.union(changed_homes)).all()


def list_stale_presence_home_ids(now: datetime) -> Sequence[UUID]:
    reported_at = Membership.presence_reported_at
    is_reminder_due = and_(reported_at <= now - AWAY_REMINDER_DELAY, ~Membership.away_reminder_sent)
    return db.session.scalars(
        select(Membership.home_id)
        .distinct()
        .where(
            Membership.presence == Presence.AWAY,
            or_(is_reminder_due, reported_at <= now - AWAY_LIFETIME),
        )
    ).all()


def _extract_config_instant(*path: str) -> ColumnElement[datetime]:
    return func.jsonb_extract_path_text(Thermostat.config, *path).cast(DateTime(timezone=True))
