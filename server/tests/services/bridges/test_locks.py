from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from tepore.clock import get_current_time
from tepore.extensions import db
from tepore.models import Thermostat
from tepore.services.devices.telemetry import store_empty_report
from tepore.services.history.storage import lock_recorder_states
from tests.support.locks import wait_for_blocked_lock


def test_room_is_removed_while_its_report_is_stored(app, home_bridge, owner):
    thermostat_id = UUID(home_bridge.create_room().json["id"])

    def remove_room():
        with app.app_context():
            return owner.delete(f"/thermostats/{thermostat_id}").status_code

    # The telemetry consumer locks the report, and then the thermostat.
    store_empty_report(db.session.get(Thermostat, thermostat_id).device, get_current_time())
    with ThreadPoolExecutor() as executor:
        status_code = executor.submit(remove_room)
        wait_for_blocked_lock()
        lock_recorder_states([thermostat_id])
        db.session.commit()

    assert status_code.result() == 204
