"""Row locks, held until the commit. Take them in the order user, homes, thermostats.

Each is FOR NO KEY UPDATE, which does not block the insert of a row that references the locked one.
Whoever locks both a bridge and a thermostat holds their home first.
"""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from tepore.errors import ErrorCode, RequestError
from tepore.extensions import db
from tepore.models import DeviceTelemetry, Home, User


def lock_user(user_id: UUID) -> User:
    """Lock and reload a signed-in user, which serializes changes to their set of homes."""
    user = db.session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise RequestError(ErrorCode.UNAUTHORIZED, f"User {user_id} was deleted.")
    return user


def lock_homes(home_ids: Collection[UUID]) -> Sequence[Home]:
    """Lock and reload homes with their memberships. The lock also guards their invites."""
    return db.session.scalars(
        select(Home)
        .where(Home.id.in_(home_ids))
        .order_by(Home.id)
        .with_for_update(key_share=True)
        .options(selectinload(Home.memberships))
        .execution_options(populate_existing=True)
    ).all()


def lock_home(home_id: UUID) -> Home | None:
    return next(iter(lock_homes([home_id])), None)


def lock_telemetry(device_ids: Collection[UUID]) -> None:
    """Call before deleting thermostats with their devices.

    The telemetry consumer locks these rows, in this order, and then waits for a deleted thermostat.
    """
    db.session.execute(
        select(DeviceTelemetry.device_id)
        .where(DeviceTelemetry.device_id.in_(device_ids))
        .order_by(DeviceTelemetry.device_id)
        .with_for_update(key_share=True)
    )
