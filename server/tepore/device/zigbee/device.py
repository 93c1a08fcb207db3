from collections.abc import Callable
from typing import Any

from tepore.device.zigbee.capabilities import PropertyValues, State, read_number
from tepore.device.zigbee.device_list import DeviceListing
from tepore.device.zigbee.write_tracker import WriteTracker
from tepore.domain.device_health import Battery, build_battery

# A silent device is read this long before it counts as unreachable, and then at this interval.
PROBE_INTERVAL_SECONDS = 15 * 60

# Takes a topic below the device's own, and a JSON payload.
RequestPublisher = Callable[[str, dict[str, Any]], None]


class Device:
    """One endpoint of a Zigbee device, as seen through Zigbee2MQTT's messages.

    Here and in the subclasses, now is in seconds of a monotonic clock: an NTP step after boot must
    neither expire nor suspend a timeout.
    """

    silence_timeout_seconds = 4 * 3600

    def __init__(
        self, listing: DeviceListing, publish_request: RequestPublisher, now: float
    ) -> None:
        self.listing = listing
        self.is_available = False
        """Whether Zigbee2MQTT runs, lists the device and has not declared it offline."""
        self._publish_request = publish_request
        self._heard_at = self._probed_at = now
        self._battery_percent: float | None = None
        self._has_low_battery_flag: bool | None = None

    def set_available(self, is_available: bool) -> None:
        if is_available and not self.is_available:
            self._resume_contact()
        self.is_available = is_available

    def is_reachable(self, now: float) -> bool:
        return self.is_available and now - self._heard_at < self.silence_timeout_seconds

    def run_cycle(self, now: float) -> None:
        is_silent = now - self._heard_at >= self.silence_timeout_seconds - PROBE_INTERVAL_SECONDS
        if self.is_available and is_silent and now - self._probed_at >= PROBE_INTERVAL_SECONDS:
            self._probed_at = now
            self._request_state()

    def handle_state(self, state: State, now: float, is_replay: bool = False) -> None:
        """With is_replay, state may come from a cache that is older than what is known."""
        if state and not is_replay:
            self._heard_at = now
        battery = self.listing.battery
        if (level := read_number(state, battery.level_property)) is not None:
            self._battery_percent = level
        if battery.low_flag and (is_low := battery.low_flag.read_value(state)) is not None:
            self._has_low_battery_flag = is_low

    def handle_restart(self, now: float) -> None:
        """Call when the device announces itself, as it does after a battery change."""
        self._heard_at = now

    def confirm_write(self, transaction: object) -> None:
        """Call for each successful response, which may be for another endpoint."""

    def get_battery(self) -> Battery | None:
        name = self.listing.display_name
        return build_battery(self._battery_percent, self._has_low_battery_flag, name)

    def _resume_contact(self) -> None:
        # The device may otherwise stay silent for an hour.
        self._request_state()

    def _request_state(self) -> None:
        if properties := self.listing.capabilities.gettable_properties:
            self._publish_request("get", dict.fromkeys(properties, ""))

    def _publish_writes(self, writes: PropertyValues, tracker: WriteTracker) -> None:
        # One property a request: Zigbee2MQTT skips a second key that shares a converter.
        for name, value in writes.items():
            transaction = tracker.start_transaction(name)
            self._publish_request("request/set", {name: value, "transaction": transaction})
