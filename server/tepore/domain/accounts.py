"""The notification settings of an account and of its phones."""

from enum import StrEnum


class NotificationKind(StrEnum):
    INVITE = "invite"
    OFFLINE = "offline"
    BACK_ONLINE = "backOnline"
    FROST_RISK = "frostRisk"
    NOT_WARMING = "notWarming"
    SENSOR_FAULT = "sensorFault"
    LOW_BATTERY = "lowBattery"
    WINDOW_OPEN = "windowOpen"
    GEO_AWAY = "geoAway"
    MEMBER_CHANGES = "memberChanges"


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"
