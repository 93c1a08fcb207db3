import math

from tepore.device.zigbee.capabilities import RelayCapabilities, State
from tepore.device.zigbee.device import Device, RequestPublisher
from tepore.device.zigbee.device_list import DeviceListing
from tepore.device.zigbee.write_tracker import WriteTracker

MIN_RETRY_DELAY_SECONDS = 15
FOLLOW_TIMEOUT_SECONDS = 120
TIMED_ON_SECONDS = 600
# A relay publishes nothing while it holds its state, so only a write shows that it still works.
REWRITE_INTERVAL_SECONDS = {True: 180, False: 1800}


class Relay(Device):
    def __init__(
        self,
        listing: DeviceListing,
        capabilities: RelayCapabilities,
        publish_request: RequestPublisher,
        now: float,
    ) -> None:
        super().__init__(listing, publish_request, now)
        self.is_on: bool | None = None
        self.is_following = True
        self._capabilities = capabilities
        self._writes = WriteTracker(MIN_RETRY_DELAY_SECONDS, FOLLOW_TIMEOUT_SECONDS)
        self._written_at = -math.inf

    def is_reachable(self, now: float) -> bool:
        is_answering = self.is_following or not self._writes.has_unconfirmed_writes()
        return self.is_available and is_answering

    def set_available(self, is_available: bool) -> None:
        if is_available != self.is_available:
            self._writes.request_rewrite()
        super().set_available(is_available)

    def hold_state(self, is_on: bool, now: float) -> None:
        """Write even while the relay is unavailable: it may still hear a request to switch off."""
        target = self._capabilities.switch.build_target(is_on)
        is_rewrite_due = now - self._written_at >= REWRITE_INTERVAL_SECONDS[is_on]
        if target != self._writes.target or (is_rewrite_due and self.has_reached_target()):
            self._writes.replace_target(target)
            self._writes.request_rewrite()
        if writes := self._writes.take_due_writes(now):
            self._written_at = now
            self._publish_writes(writes, self._writes)
        if self._writes.is_overdue(now):
            self.is_following = False
        # Zigbee2MQTT's echo of a write matches the target until the relay's own report arrives.
        elif self.has_reached_target() and now - self._written_at >= MIN_RETRY_DELAY_SECONDS:
            self.is_following = True

    def has_reached_target(self) -> bool:
        return self._writes.has_reached_target()

    def confirm_write(self, transaction: object) -> None:
        if self._writes.confirm_transaction(transaction) is None:
            return
        on_target = self._capabilities.switch.build_target(True)
        # A second request, so that a relay which refuses a timed on still switches.
        if self._writes.target == on_target:
            timer = {self._capabilities.timer_property: TIMED_ON_SECONDS}
            self._publish_request("set", on_target | timer)
        self._request_state()

    def handle_state(self, state: State, now: float, is_replay: bool = False) -> None:
        super().handle_state(state, now, is_replay)
        switch = self._capabilities.switch
        if (is_on := switch.read_value(state)) is not None:
            self.is_on = is_on
            self._writes.reported = switch.build_target(is_on)

    def handle_restart(self, now: float) -> None:
        super().handle_restart(now)
        self._writes.request_rewrite()
