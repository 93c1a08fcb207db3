from typing import Any
from uuid import UUID

from tepore.api.access import get_current_session, load_member_thermostat
from tepore.api.blueprint import ApiBlueprint
from tepore.domain.history_periods import get_interval
from tepore.schemas.activity import ActivityPageSchema, ActivityQuerySchema
from tepore.schemas.history import HistoryQuerySchema, HistorySchema
from tepore.services.history.activity_pages import ActivityPage, get_activity_page
from tepore.services.history.views import History, read_history

blueprint = ApiBlueprint("history", __name__, url_prefix="/thermostats/<uuid:thermostat_id>")


@blueprint.declare_route(
    "GET", "/history", query=HistoryQuerySchema, response=HistorySchema, autocommit=True
)
def get_history(thermostat_id: UUID, query: dict[str, Any]) -> History:
    """Read temperatures and heating time for a range of dates in the home's time zone."""
    thermostat, now = load_member_thermostat(thermostat_id), get_current_session().resumed_at
    return read_history(thermostat, query["dates"], query["resolution"], now)


@blueprint.declare_route(
    "GET", "/activity", query=ActivityQuerySchema, response=ActivityPageSchema, autocommit=True
)
def list_activity(thermostat_id: UUID, query: dict[str, Any]) -> ActivityPage:
    """List who or what changed the heating in a range of dates, newest first."""
    thermostat = load_member_thermostat(thermostat_id)
    interval = get_interval(query["dates"], thermostat.config.time_zone)
    return get_activity_page(
        thermostat.id, interval, query["kinds"], query.get("cursor"), query["limit"]
    )
