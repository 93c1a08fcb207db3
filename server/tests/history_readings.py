from datetime import UTC, datetime, timedelta
from uuid import UUID

from tepore.domain.history import Reading

ROME = "Europe/Rome"
START = datetime(2027, 1, 8, 9, 0, tzinfo=UTC)


def build_reading(minute=0, start=START, **overrides):
    """Return an idle reading of 18 °C with a setpoint of 20 °C, minute minutes after start."""
    defaults = {
        "thermostat_id": UUID(int=1),
        "time_zone": ROME,
        "reported_at": start + timedelta(minutes=minute),
        "measured_c": 18.0,
        "setpoint_c": 20.0,
        "heating_active": False,
    }
    return Reading(**defaults | overrides)
