from datetime import datetime

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from tepore.domain.thermostat_config import ThermostatConfig
from tepore.models.base import Base, UuidPrimaryKey
from tepore.models.config_types import ConfigType


class Device(Base):
    """Provisioned hardware. The row outlives each pairing, so `config_version` never restarts."""

    __tablename__ = "devices"

    id: Mapped[UuidPrimaryKey]
    serial: Mapped[str] = mapped_column(unique=True)
    pairing_code: Mapped[str] = mapped_column(unique=True)
    # None until credentials are issued, and after they are revoked.
    broker_password_hash: Mapped[str | None] = mapped_column(deferred=True)
    config_version: Mapped[int] = mapped_column(BigInteger)
    # What the device runs while no thermostat row refers to it.
    unpaired_config: Mapped[ThermostatConfig] = mapped_column(ConfigType, deferred=True)
    created_at: Mapped[datetime]
