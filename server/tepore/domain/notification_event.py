"""The events that members are notified of."""

from enum import StrEnum


class NotificationEvent(StrEnum):
    INVITE = "invite"
    OFFLINE = "offline"
    BACK_ONLINE = "backOnline"
    FROST_RISK = "frostRisk"
    NOT_WARMING = "notWarming"
    SENSOR_FAULT = "sensorFault"
    LOW_BATTERY = "lowBattery"
    WINDOW_OPEN = "windowOpen"
    BOILER_NOT_FOLLOWING = "boilerNotFollowing"
    GEO_AWAY_STARTED = "geoAwayStarted"
    GEO_AWAY_ENDED = "geoAwayEnded"
    GEO_AWAY_PARTICIPATION_ENDED = "geoAwayParticipationEnded"
    GEO_AWAY_LOCATION_OFF = "geoAwayLocationOff"
    GEO_AWAY_PRESENCE_EXPIRED = "geoAwayPresenceExpired"
    GEO_AWAY_REMINDER = "geoAwayReminder"
    HOLIDAY_CANCELLED = "holidayCancelled"
    HOLIDAY_PAUSED = "holidayPaused"
    FROST_PROTECTION_REMOVED = "frostProtectionRemoved"


# Sent by e-mail to a member whom push does not reach, with the texts of the push message.
MAILED_EVENTS = {
    NotificationEvent.BOILER_NOT_FOLLOWING,
    NotificationEvent.OFFLINE,
    NotificationEvent.FROST_RISK,
    NotificationEvent.NOT_WARMING,
    NotificationEvent.WINDOW_OPEN,
    NotificationEvent.SENSOR_FAULT,
    NotificationEvent.LOW_BATTERY,
    NotificationEvent.GEO_AWAY_REMINDER,
}

_OPENING_EVENTS = {
    NotificationEvent.BACK_ONLINE: NotificationEvent.OFFLINE,
    NotificationEvent.GEO_AWAY_ENDED: NotificationEvent.GEO_AWAY_STARTED,
    NotificationEvent.GEO_AWAY_PARTICIPATION_ENDED: NotificationEvent.GEO_AWAY_STARTED,
    NotificationEvent.GEO_AWAY_LOCATION_OFF: NotificationEvent.GEO_AWAY_STARTED,
    NotificationEvent.GEO_AWAY_PRESENCE_EXPIRED: NotificationEvent.GEO_AWAY_STARTED,
}


def get_collapse_group(event: NotificationEvent) -> str:
    """Return the name shared by events of which only the latest is still true."""
    return _OPENING_EVENTS.get(event, event).value
