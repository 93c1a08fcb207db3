"""SQLAlchemy models. Importing the package registers every table on `Base.metadata`."""

from tepore.models.activity_event import ActivityEvent as ActivityEvent
from tepore.models.alert_mail import AlertMail as AlertMail
from tepore.models.bridge import Bridge as Bridge
from tepore.models.bridge import BridgeCode as BridgeCode
from tepore.models.command_log import CommandLog as CommandLog
from tepore.models.device import Device as Device
from tepore.models.device_telemetry import DeviceTelemetry as DeviceTelemetry
from tepore.models.history import HistoryBucket as HistoryBucket
from tepore.models.history import HistoryDay as HistoryDay
from tepore.models.history import RecorderState as RecorderState
from tepore.models.home import Home as Home
from tepore.models.invite import Invite as Invite
from tepore.models.membership import Membership as Membership
from tepore.models.notice import Notice as Notice
from tepore.models.notification import Notification as Notification
from tepore.models.session import UserSession as UserSession
from tepore.models.sign_in_code import SignInCode as SignInCode
from tepore.models.thermostat import Thermostat as Thermostat
from tepore.models.user import User as User
