import math
from collections.abc import Collection
from dataclasses import dataclass

from tepore.device.zigbee.relay import FOLLOW_TIMEOUT_SECONDS, Relay

# A valve needs time to open, and a short call is not worth a start.
START_DELAY_SECONDS = 120
# Bridges the moment between one room's call and the next.
STOP_DELAY_SECONDS = 30
REST_SECONDS = 600


@dataclass(frozen=True)
class BoilerStatus:
    is_running: bool | None
    """None while the relay cannot be reached."""
    is_following: bool


class Boiler:
    """Decides when the boiler runs, and holds its relay to that."""

    def __init__(self, now: float, needs_rest: bool) -> None:
        """needs_rest is for a bridge that restarts while its boiler was running or resting."""
        self._is_demanded = False
        self._call_start_times: dict[str, float] = {}
        self._last_call_at = -math.inf
        self._stopped_at = now if needs_rest else -math.inf
        self._relay_seen_at = now

    def run_cycle(
        self, relay: Relay | None, calling_serials: Collection[str], now: float
    ) -> BoilerStatus:
        self._update_demand(calling_serials, now)
        if relay is None:
            return BoilerStatus(None, now - self._relay_seen_at < FOLLOW_TIMEOUT_SECONDS)
        self._relay_seen_at = now
        relay.hold_state(self._is_demanded, now)
        return get_relay_status(relay, now)

    def needs_rest(self, now: float) -> bool:
        return self._is_demanded or now - self._stopped_at < REST_SECONDS

    def _update_demand(self, calling_serials: Collection[str], now: float) -> None:
        self._call_start_times = {
            serial: self._call_start_times.get(serial, now) for serial in calling_serials
        }
        if calling_serials:
            self._last_call_at = now
        if self._is_demanded and now - self._last_call_at >= STOP_DELAY_SECONDS:
            self._is_demanded, self._stopped_at = False, now
        elif not self.needs_rest(now):
            first_call_at = min(self._call_start_times.values(), default=now)
            self._is_demanded = now - first_call_at >= START_DELAY_SECONDS


def get_relay_status(relay: Relay, now: float) -> BoilerStatus:
    return BoilerStatus(relay.is_on if relay.is_reachable(now) else None, relay.is_following)
