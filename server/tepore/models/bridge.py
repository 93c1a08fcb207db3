from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tepore.models.base import Base, UuidPrimaryKey
from tepore.models.device_telemetry import OFFLINE_TIMEOUT
from tepore.models.schema_type import CachedSchemaType, SchemaType
from tepore.schemas.bridge_messages import (
    NO_LAYOUT_VERSION,
    BoilerReport,
    BoilerReportSchema,
    InventoryMessage,
    LayoutMessage,
    StoredInventorySchema,
    StoredLayoutSchema,
)

EMPTY_INVENTORY = InventoryMessage(layout_version=NO_LAYOUT_VERSION, zigbee_connected=False)


class Bridge(Base):
    """A home's Zigbee bridge: the layout that the owner chose, and the bridge's latest report."""

    __tablename__ = "bridges"

    id: Mapped[UuidPrimaryKey]
    serial: Mapped[str] = mapped_column(unique=True)
    # None once the bridge is removed. The row stays until the bridge has switched the boiler off.
    home_id: Mapped[UUID | None] = mapped_column(ForeignKey("homes.id"), unique=True)
    broker_password_hash: Mapped[str] = mapped_column(deferred=True)
    connected_at: Mapped[datetime]
    layout: Mapped[LayoutMessage] = mapped_column(
        CachedSchemaType(StoredLayoutSchema), deferred_group="details"
    )

    # None until the first report with the current password.
    last_seen: Mapped[datetime | None]
    inventory: Mapped[InventoryMessage] = mapped_column(
        CachedSchemaType(StoredInventorySchema), default=EMPTY_INVENTORY, deferred_group="details"
    )
    # A copy of the inventory's, which the Home list reads without the device list.
    boiler: Mapped[BoilerReport | None] = mapped_column(SchemaType(BoilerReportSchema))

    @property
    def is_layout_confirmed(self) -> bool:
        return self.inventory.layout_version == self.layout.layout_version

    def is_online(self, now: datetime) -> bool:
        return self.last_seen is not None and now - self.last_seen <= OFFLINE_TIMEOUT


class BridgeCode(Base):
    """The latest one-time code with which a bridge can be connected to a home."""

    __tablename__ = "bridge_codes"

    home_id: Mapped[UUID] = mapped_column(
        ForeignKey("homes.id", ondelete="CASCADE"), primary_key=True
    )
    code_hash: Mapped[str] = mapped_column(unique=True)
    # The code works only while this user owns the home.
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    is_used: Mapped[bool]
