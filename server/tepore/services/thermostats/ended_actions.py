"""Recognizes an edit or a retry of an action that has ended, which would start it again."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select

from tepore.domain.actions import has_action
from tepore.domain.command_enums import CommandKind, CommandStatus
from tepore.domain.requests import ActionRequest
from tepore.errors import ErrorCode, RequestError
from tepore.extensions import db
from tepore.models import CommandLog, Thermostat
from tepore.models.command_log import match_action_saves
from tepore.schemas.command_requests import CommandSubmission
from tepore.services.thermostats.config_sync import get_published_config

# How long after its last command an ended action is recognized. It bounds the search of the log.
ENDED_ACTION_SEARCH_DURATION = timedelta(days=31)


class ActionEndedError(RequestError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.ACTION_ENDED, "The action with this actionId has ended.")


def get_edited_action_id(submission: CommandSubmission) -> UUID | None:
    request = submission.request
    if isinstance(request, ActionRequest) and request.action_id != submission.id:
        return request.action_id
    return None


def list_room_ids_with_action(
    rooms: Collection[Thermostat], action_id: UUID, now: datetime
) -> list[UUID]:
    """Include the rooms that have not confirmed it yet."""
    return [room.id for room in rooms if has_action(get_published_config(room), [action_id], now)]


def has_action_ended(home_rooms: Collection[Thermostat], action_id: UUID, now: datetime) -> bool:
    """Return True if no room has the action, although one confirmed it or a member cancelled it.

    An action that failed in every room has not ended, so it can be retried.
    """
    if list_room_ids_with_action(home_rooms, action_id, now):
        return False
    was_confirmed = match_action_saves([action_id]) & (CommandLog.status == CommandStatus.ACKED)
    was_cancelled = (CommandLog.kind == CommandKind.END_ACTION) & CommandLog.payload.contains(
        {"actionIds": [str(action_id)]}
    )
    has_ended = exists().where(
        CommandLog.thermostat_id.in_([room.id for room in home_rooms]),
        CommandLog.sent_at > now - ENDED_ACTION_SEARCH_DURATION,
        was_confirmed | was_cancelled,
    )
    return db.session.scalars(select(has_ended)).one()
