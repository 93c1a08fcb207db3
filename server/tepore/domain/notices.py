"""The changes that a member is told of in the app, until they dismiss the notice."""

from enum import StrEnum


class NoticeKind(StrEnum):
    MEMBERSHIP_REMOVED = "membershipRemoved"
    HOME_DELETED = "homeDeleted"
    OWNERSHIP_RECEIVED = "ownershipReceived"
    # Geo-away ended, because a participant stopped being counted.
    PARTICIPATION_ENDED = "participationEnded"
    LOCATION_OFF = "locationOff"
    PRESENCE_EXPIRED = "presenceExpired"
