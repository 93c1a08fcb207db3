from collections.abc import Sequence

from sqlalchemy import select

from tepore.extensions import db
from tepore.models import Bridge, Device


def list_serials() -> Sequence[str]:
    """Return the serial of every provisioned device, paired or not, and of every bridge."""
    return db.session.scalars(select(Device.serial).union(select(Bridge.serial))).all()
