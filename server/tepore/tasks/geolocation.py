"""Scheduled work for geolocation."""

import logging
from datetime import timedelta

from tepore.clock import get_current_time
from tepore.extensions import db
from tepore.services.geo_away import evaluate_home
from tepore.services.geo_away_scan import list_due_home_ids
from tepore.tasks.schedule import Schedule

logger = logging.getLogger(__name__)

SCAN_INTERVAL = timedelta(seconds=3)


def evaluate_geo_away() -> None:
    """Apply due transitions. What remains after `SCAN_INTERVAL` is left to the next run."""
    deadline = get_current_time() + SCAN_INTERVAL
    for home_id in list_due_home_ids():
        try:
            evaluate_home(home_id)
        except Exception:
            # The same home would otherwise block the homes after it on every run.
            logger.exception("Geo-away evaluation failed: home_id=%s", home_id)
            db.session.rollback()
        if get_current_time() >= deadline:
            return


SCHEDULE: Schedule = {evaluate_geo_away: SCAN_INTERVAL}
