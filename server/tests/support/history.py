from datetime import UTC, datetime, timedelta
from uuid import UUID

from tepore.domain.history import Reading
from tepore.extensions import db
from tepore.services.history.recording import record_telemetry_batch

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


def record_period(thermostat, start, end, **values):
    """Record a reading each minute between two ISO instants, both included."""
    start, end = datetime.fromisoformat(start), datetime.fromisoformat(end)
    minutes = range((end - start) // timedelta(minutes=1) + 1)
    record_telemetry_batch(
        [build_reading(minute, start, thermostat_id=thermostat.id, **values) for minute in minutes]
    )
    db.session.commit()


def request_history(thermostat, start_date, end_date=None, resolution="fiveMinutes"):
    query = {"startDate": start_date, "endDate": end_date or start_date, "resolution": resolution}
    return thermostat.client.get(f"{thermostat.url}/history", query_string=query)


def get_history(thermostat, start_date="2027-01-11", end_date=None, resolution="fiveMinutes"):
    response = request_history(thermostat, start_date, end_date, resolution)
    assert response.status_code == 200, response.json
    return response.json
