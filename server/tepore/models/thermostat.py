from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, and_, false
from sqlalchemy.orm import Mapped, foreign, mapped_column, relationship

from tepore.domain.thermostat_config import ThermostatConfig
from tepore.models.base import Base, UuidPrimaryKey
from tepore.models.command_log import IS_PENDING, CommandLog
from tepore.models.config_types import ConfigType
from tepore.models.device import Device
from tepore.models.device_telemetry import DeviceTelemetry
from tepore.schemas.device_messages import NO_CONFIG_VERSION


class Thermostat(Base):
    """A device's pairing to a home. Its row lock also guards its commands and config version."""

    __tablename__ = "thermostats"

    id: Mapped[UuidPrimaryKey]
    # No cascade: deleting a home must reset each of its devices first.
    home_id: Mapped[UUID] = mapped_column(ForeignKey("homes.id"), index=True)
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), unique=True)
    name: Mapped[str]
    # The stored config, which excludes pending commands.
    config: Mapped[ThermostatConfig] = mapped_column(ConfigType)
    # The protocol version in which configs are published. It follows the one in the telemetry.
    protocol_version: Mapped[int] = mapped_column(server_default="1")
    # The config is unconfirmed until the device reports at least this version.
    rollback_version: Mapped[int] = mapped_column(BigInteger, default=NO_CONFIG_VERSION)
    # The next instant at which the state changes with no write, such as the start of a band.
    next_change_at: Mapped[datetime] = mapped_column(index=True)
    # A room's first contact turns its window pause on, and the user may then turn it off.
    has_had_window_contact: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime]

    device: Mapped[Device] = relationship(innerjoin=True)
    # Never missing, since only a device that has reported can be claimed.
    telemetry: Mapped[DeviceTelemetry] = relationship(
        primaryjoin=lambda: foreign(Thermostat.device_id) == DeviceTelemetry.device_id,
        innerjoin=True,
        viewonly=True,
    )
    pending_commands: Mapped[list[CommandLog]] = relationship(
        primaryjoin=lambda: and_(CommandLog.thermostat_id == Thermostat.id, IS_PENDING),
        order_by=CommandLog.config_version,
        viewonly=True,
    )

    def has_overdue_command(self, now: datetime) -> bool:
        return any(command.is_overdue(now) for command in self.pending_commands)

    def has_reported_config(self, now: datetime) -> bool:
        """Return False if the device's report leaves open that it runs the stored config."""
        # A pending command or a stored dial turn also leaves an online device a version behind.
        is_online = self.telemetry.is_online(now)
        required_version = self.rollback_version if is_online else self.device.config_version
        return self.telemetry.config_version >= required_version
