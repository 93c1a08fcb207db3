"""Scheduled work for geolocation."""

import logging
from collections.abc import Callable, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from tepore.clock import get_current_time
from tepore.extensions import db
from tepore.services.geolocation.geo_away import evaluate_home
from tepore.services.geolocation.geo_away_scan import (
    list_ending_home_ids,
    list_stale_presence_home_ids,
    list_starting_home_ids,
)
from tepore.services.geolocation.presence_expiry import expire_home_presences
from tepore.tasks.schedule import Schedule

logger = logging.getLogger(__name__)

EVALUATION_INTERVAL = timedelta(seconds=3)
# Longer, because this scan reads the config of every thermostat that is in geo-away.
REPAIR_INTERVAL = timedelta(minutes=1)
EXPIRY_INTERVAL = timedelta(minutes=1)


def evaluate_geo_away() -> None:
    """Start geo-away in the homes whose countdown has elapsed."""
    _evaluate_homes(list_starting_home_ids, evaluate_home, EVALUATION_INTERVAL)


def repair_geo_away() -> None:
    """End geo-away in the homes where a process failed between a change and its evaluation."""
    _evaluate_homes(list_ending_home_ids, evaluate_home, REPAIR_INTERVAL)


def expire_presences() -> None:
    """Remind the participants whose "away" is a day old, and expire it after two."""
    _evaluate_homes(list_stale_presence_home_ids, expire_home_presences, EXPIRY_INTERVAL)


def _evaluate_homes(
    list_home_ids: Callable[[datetime], Sequence[UUID]],
    update_home: Callable[[UUID], None],
    time_limit: timedelta,
) -> None:
    """Homes that remain after `time_limit` are left to the next run."""
    started_at = get_current_time()
    for home_id in list_home_ids(started_at):
        try:
            update_home(home_id)
        except Exception:
            # The same home would otherwise block the homes after it on every run.
            logger.exception("Geo-away evaluation failed: home_id=%s", home_id)
            db.session.rollback()
        if get_current_time() - started_at >= time_limit:
            return


SCHEDULE: Schedule = {
    evaluate_geo_away: EVALUATION_INTERVAL,
    repair_geo_away: REPAIR_INTERVAL,
    expire_presences: EXPIRY_INTERVAL,
}
