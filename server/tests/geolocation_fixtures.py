from datetime import datetime, time
from zoneinfo import ZoneInfo

import pytest

from tepore.tasks.geolocation import evaluate_geo_away, expire_presences, repair_geo_away
from tests.support.clock import START_TIME
from tests.support.devices import run_service


def parse_local_time(clock_time):
    """Return the instant of `clock_time` on the tests' Monday, in the home's time zone."""
    return datetime.combine(START_TIME, time.fromisoformat(clock_time), ZoneInfo("Europe/Rome"))


class GeolocatedHome:
    """The geolocation routes of one home, and the scheduled tasks that evaluate it."""

    def __init__(self, home_id, owner, clock):
        self.id = home_id
        self.url = f"/homes/{home_id}"
        self._owner = owner
        self._clock = clock

    def set_participation(self, client, participating=True):
        return client.put(f"{self.url}/participation", json={"participating": participating})

    def report_presence(self, client, presence):
        return client.post(f"{self.url}/presence", json={"presence": presence})

    def advance_to(self, clock_time):
        self._clock.move_to(parse_local_time(clock_time))
        run_service(evaluate_geo_away)
        run_service(repair_geo_away)

    def advance_hours(self, hours):
        self._clock.advance_time(hours=hours)
        run_service(expire_presences)
        run_service(evaluate_geo_away)

    def start_geo_away(self):
        """The owner leaves now, and geo-away starts 10 minutes later."""
        self.report_presence(self._owner, "away")
        self._clock.advance_time(minutes=10)
        run_service(evaluate_geo_away)
        assert self.is_geo_away()

    def get_state(self, client=None):
        return (client or self._owner).get("/homes").json["homes"][0]

    def get_member(self, client):
        members = self.get_state(client)["members"]
        return next(member for member in members if member["userId"] == str(client.user_id))

    def is_geo_away(self, client=None):
        return self.get_state(client)["geoAwaySince"] is not None


@pytest.fixture
def geo_home(home, owner, clock):
    """`home` at 07:00, with a pin, and with the owner as its only participant, at home."""
    clock.move_to(parse_local_time("07:00"))
    geo_home = GeolocatedHome(home.id, owner, clock)
    owner.put(geo_home.url, json={"lat": 45.4642, "lng": 9.19})
    geo_home.set_participation(owner)
    geo_home.report_presence(owner, "home")
    return geo_home
