"""The events of `/live`."""

from enum import StrEnum

from marshmallow import Schema, fields

from tepore.schemas.base import ExtensibleSchema
from tepore.schemas.bridges import HomeBridgeSchema
from tepore.schemas.commands import SettledCommandSchema
from tepore.schemas.fields import Instant
from tepore.schemas.homes import HomeSchema
from tepore.schemas.thermostats import ThermostatSchema


class EventName(StrEnum):
    THERMOSTAT_CHANGED = "thermostatChanged"
    THERMOSTAT_REMOVED = "thermostatRemoved"
    HOME_CHANGED = "homeChanged"
    HOME_REMOVED = "homeRemoved"
    BRIDGE_CHANGED = "bridgeChanged"
    INVITES_CHANGED = "invitesChanged"
    NOTICES_CHANGED = "noticesChanged"
    SESSION_REVOKED = "sessionRevoked"


class ThermostatChangedEventSchema(ExtensibleSchema):
    thermostat = fields.Nested(ThermostatSchema, required=True)
    settled_commands = fields.Nested(SettledCommandSchema, many=True, required=True)


class ThermostatRemovedEventSchema(ExtensibleSchema):
    thermostat_id = fields.UUID(required=True)
    as_of = Instant(required=True)


class HomeChangedEventSchema(ExtensibleSchema):
    home = fields.Nested(HomeSchema, required=True)


class HomeRemovedEventSchema(ExtensibleSchema):
    home_id = fields.UUID(required=True)
    as_of = Instant(required=True)


class BridgeChangedEventSchema(HomeBridgeSchema):
    pass


class InvitesChangedEventSchema(ExtensibleSchema):
    pass


class NoticesChangedEventSchema(ExtensibleSchema):
    pass


class SessionRevokedEventSchema(ExtensibleSchema):
    pass


EVENT_SCHEMAS: dict[EventName, Schema] = {
    EventName.THERMOSTAT_CHANGED: ThermostatChangedEventSchema(),
    EventName.THERMOSTAT_REMOVED: ThermostatRemovedEventSchema(),
    EventName.HOME_CHANGED: HomeChangedEventSchema(),
    EventName.HOME_REMOVED: HomeRemovedEventSchema(),
    EventName.BRIDGE_CHANGED: BridgeChangedEventSchema(),
    EventName.INVITES_CHANGED: InvitesChangedEventSchema(),
    EventName.NOTICES_CHANGED: NoticesChangedEventSchema(),
    EventName.SESSION_REVOKED: SessionRevokedEventSchema(),
}
