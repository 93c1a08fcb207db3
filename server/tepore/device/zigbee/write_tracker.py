from uuid import uuid4

from tepore.device.zigbee.capabilities import PropertyValues

MAX_RETRY_DELAY_FACTOR = 10


class WriteTracker:
    """Decides what to write to a device and when, until the device reports its target.

    A reported value alone proves little: it may be cached, with another write still queued for
    a sleeping valve. So a property also stays pending until its last write is confirmed.
    """

    def __init__(self, min_retry_delay_seconds: float, follow_timeout_seconds: float) -> None:
        self._min_retry_delay_seconds = min_retry_delay_seconds
        self._follow_timeout_seconds = follow_timeout_seconds
        self.target: PropertyValues = {}
        self.reported: PropertyValues = {}
        self._unconfirmed_transactions: dict[str, str] = {}
        self._pending_since: float | None = None
        self._written_at: float | None = None

    def replace_target(self, target: PropertyValues) -> None:
        if target == self.target:
            return
        if self.has_reached_target():
            self._pending_since = None
        self.target = target
        self.skip_retry_delay()

    def skip_retry_delay(self) -> None:
        self._written_at = None

    def restart_timeout(self) -> None:
        self._pending_since = None

    def request_rewrite(self) -> None:
        """Write the whole target again, whatever the device has reported."""
        for name in self.target:
            self.start_transaction(name)
        self.skip_retry_delay()

    def take_due_writes(self, now: float) -> PropertyValues:
        pending_properties = self._list_pending_properties()
        if not pending_properties:
            # A device that accepts each write and then reverts must still time out.
            if self._written_at is None or now - self._written_at >= self._min_retry_delay_seconds:
                self._pending_since = None
            return {}
        if self._pending_since is None:
            self._pending_since = now
        if self._written_at is not None:
            # The delay doubles with each attempt, to spare the battery.
            delay = min(
                max(self._written_at - self._pending_since, self._min_retry_delay_seconds),
                self._min_retry_delay_seconds * MAX_RETRY_DELAY_FACTOR,
            )
            if now - self._written_at < delay:
                return {}
        self._written_at = now
        # A write can reset the properties that follow it, so those are written again.
        first_index = list(self.target).index(pending_properties[0])
        return dict(list(self.target.items())[first_index:])

    def start_transaction(self, property_name: str) -> str:
        self._unconfirmed_transactions[property_name] = uuid4().hex
        return self._unconfirmed_transactions[property_name]

    def confirm_transaction(self, transaction: object) -> str | None:
        """Return the property whose latest write this confirms, if there is one."""
        for property_name, expected_transaction in self._unconfirmed_transactions.items():
            if transaction == expected_transaction:
                del self._unconfirmed_transactions[property_name]
                return property_name
        return None

    def has_unconfirmed_writes(self) -> bool:
        return any(name in self._unconfirmed_transactions for name in self.target)

    def has_reached_target(self) -> bool:
        return not self._list_pending_properties()

    def is_overdue(self, now: float) -> bool:
        if self._pending_since is None or self.has_reached_target():
            return False
        return now - self._pending_since >= self._follow_timeout_seconds

    def _list_pending_properties(self) -> list[str]:
        return [
            name
            for name, value in self.target.items()
            if name in self._unconfirmed_transactions or self.reported.get(name) != value
        ]
