"""Roles in a home, and the states of an invite to it."""

from enum import StrEnum


class Role(StrEnum):
    OWNER = "owner"
    MEMBER = "member"


class InviteStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    REVOKED = "revoked"
    EXPIRED = "expired"


class InviteMailStatus(StrEnum):
    """DELAYED is retried. REFUSED means that the mail server rejected the address permanently."""

    SENDING = "sending"
    SENT = "sent"
    DELAYED = "delayed"
    REFUSED = "refused"
