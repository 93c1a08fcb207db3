from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, composite, mapped_column

from tepore.domain.alerts import AlertState
from tepore.domain.history import Reading
from tepore.models.base import Base

ThermostatKey = Annotated[
    UUID, mapped_column(ForeignKey("thermostats.id", ondelete="CASCADE"), primary_key=True)
]


class TotalsColumns:
    """The fields of `domain.history.Totals`."""

    heating_seconds: Mapped[int]
    idle_seconds: Mapped[int]
    measured_seconds: Mapped[int]
    degree_seconds: Mapped[float]
    min_c: Mapped[float | None]
    max_c: Mapped[float | None]


class HistoryBucket(TotalsColumns, Base):
    __tablename__ = "history_buckets"

    thermostat_id: Mapped[ThermostatKey]
    starts_at: Mapped[datetime] = mapped_column(primary_key=True)
    setpoint_c: Mapped[float | None]
    follows_gap: Mapped[bool]


class HistoryDay(TotalsColumns, Base):
    """One date in the time zone that the home had when the readings arrived."""

    __tablename__ = "history_days"

    thermostat_id: Mapped[ThermostatKey]
    local_date: Mapped[date] = mapped_column(primary_key=True)


class RecorderState(Base):
    """The last recorded reading of a thermostat, and its alert episodes as of that reading."""

    __tablename__ = "recorder_states"

    thermostat_id: Mapped[ThermostatKey]
    reported_at: Mapped[datetime | None]
    measured_c: Mapped[float | None]
    setpoint_c: Mapped[float | None]
    heating_active: Mapped[bool | None]
    alert_state: Mapped[AlertState] = composite(AlertState)

    def get_last_reading(self, time_zone: str) -> Reading | None:
        if self.reported_at is None:
            return None
        return Reading(
            thermostat_id=self.thermostat_id,
            time_zone=time_zone,
            reported_at=self.reported_at,
            measured_c=self.measured_c,
            setpoint_c=self.setpoint_c,
            heating_active=self.heating_active,
        )
