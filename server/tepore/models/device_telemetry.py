from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, false
from sqlalchemy.orm import Mapped, composite, mapped_column

from tepore.domain.device_health import Battery, SensorFault
from tepore.domain.dial_turns import DialTurn
from tepore.domain.room_states import WarmUp, WindowPause
from tepore.domain.setpoint_range import SetpointRange
from tepore.domain.temperature import SampleFilter
from tepore.models.base import Base
from tepore.models.schema_type import SchemaType
from tepore.schemas.device_health import BatterySchema
from tepore.schemas.device_messages import DeviceFault
from tepore.schemas.room_states import WarmUpSchema, WindowPauseSchema

OFFLINE_TIMEOUT = timedelta(minutes=5)


class OutageStage(StrEnum):
    """How much of a device's current silence has been announced. A report resets it to NONE."""

    NONE = "none"
    STATE_EMITTED = "stateEmitted"
    NOTIFIED = "notified"


class DeviceTelemetry(Base):
    """A device's latest report. Commands and acks never lock it, so no batch can block them."""

    __tablename__ = "device_telemetry"
    __table_args__ = (Index(None, "outage_stage", "last_seen"),)

    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
    )
    last_seen: Mapped[datetime]
    # By the device's clock, and used only to order its reports.
    sent_at: Mapped[datetime]
    outage_stage: Mapped[OutageStage]
    config_version: Mapped[int] = mapped_column(BigInteger)
    firmware_version: Mapped[str]
    protocol_version: Mapped[int] = mapped_column(server_default="1")
    measured_raw_c: Mapped[float | None]
    heating_active: Mapped[bool | None]
    fault: Mapped[DeviceFault | None]
    min_setpoint_c: Mapped[float]
    max_setpoint_c: Mapped[float]
    setpoint_step_c: Mapped[float]
    dial_setpoint_c: Mapped[float | None]
    dial_turned_at: Mapped[datetime | None]
    dial_order: Mapped[datetime | None]
    is_valve_turn: Mapped[bool] = mapped_column(server_default=false())
    sensor_fault: Mapped[SensorFault | None]
    battery: Mapped[Battery | None] = mapped_column(SchemaType(BatterySchema))
    warm_up: Mapped[WarmUp | None] = mapped_column(SchemaType(WarmUpSchema))
    window_pause: Mapped[WindowPause | None] = mapped_column(SchemaType(WindowPauseSchema))
    has_window_contact: Mapped[bool] = mapped_column(server_default=false())
    sample_filter: Mapped[SampleFilter] = composite(SampleFilter, deferred=True)

    @property
    def setpoint_range(self) -> SetpointRange:
        return SetpointRange(self.min_setpoint_c, self.max_setpoint_c, self.setpoint_step_c)

    @property
    def dial_turn(self) -> DialTurn | None:
        if self.dial_setpoint_c is None or self.dial_turned_at is None or self.dial_order is None:
            return None
        return DialTurn(
            self.dial_setpoint_c, self.dial_turned_at, self.dial_order, self.is_valve_turn
        )

    def is_online(self, now: datetime) -> bool:
        return now - self.last_seen <= OFFLINE_TIMEOUT
