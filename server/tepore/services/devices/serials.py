from collections.abc import Sequence

from sqlalchemy import select

from tepore.extensions import db
from tepore.models import Device


def list_serials() -> Sequence[str]:
    """Return the serial of every provisioned device, paired or not."""
    return db.session.scalars(select(Device.serial)).all()
