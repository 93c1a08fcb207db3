from concurrent.futures import ThreadPoolExecutor

from tepore.clock import get_current_time
from tepore.extensions import db
from tepore.models import Thermostat
from tepore.services.thermostats.loading import lock_thermostats
from tests.support.locks import wait_for_blocked_lock


def test_returned_time_follows_the_wait_for_the_lock(app, thermostat, clock):
    def get_lock_time():
        with app.app_context():
            return lock_thermostats(Thermostat.id == thermostat.id)[1]

    # A frozen clock would read the same before and after the wait.
    clock.move_to(None)
    lock_thermostats(Thermostat.id == thermostat.id)
    with ThreadPoolExecutor() as executor:
        lock_time = executor.submit(get_lock_time)
        wait_for_blocked_lock()
        release_time = get_current_time()
        db.session.commit()

    assert lock_time.result() > release_time
