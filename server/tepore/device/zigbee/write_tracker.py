from uuid import uuid4

from tepore.device.zigbee.capabilities import PropertyValues

FOLLOW_TIMEOUT_SECONDS = 600
MIN_RETRY_DELAY_SECONDS = 60
MAX_RETRY_DELAY_SECONDS = 600


class WriteTracker:
    """Decides what to write to a valve and when, until the valve reports its target.

    A reported value alone proves little: it may be cached, with another write still queued for
    a sleeping valve. So a property also stays pending until its last write is confirmed.
    """

    def __init__(self) -> None:
        self.target: PropertyValues = {}
        self.reported: PropertyValues = {}
        self._unconfirmed_transactions: dict[str, str] = {}
        self._pending_since: float | None = None
        self._written_at: float | None = None

    def set_target(self, target: PropertyValues) -> None:
        if target == self.target:
            return
        if not self._list_pending_properties():
            self._pending_since = None
        self.target = target
        self.skip_retry_delay()

    def skip_retry_delay(self) -> None:
        self._written_at = None

    def take_due_writes(self, now: float) -> PropertyValues:
        pending_properties = self._list_pending_properties()
        if not pending_properties:
            # A valve that accepts each write and then reverts must still time out.
            if self._written_at is None or now - self._written_at >= MIN_RETRY_DELAY_SECONDS:
                self._pending_since = None
            return {}
        if self._pending_since is None:
            self._pending_since = now
        if self._written_at is not None:
            # The delay doubles with each attempt, to spare the battery.
            delay = min(
                max(self._written_at - self._pending_since, MIN_RETRY_DELAY_SECONDS),
                MAX_RETRY_DELAY_SECONDS,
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

    def is_overdue(self, now: float) -> bool:
        if self._pending_since is None or not self._list_pending_properties():
            return False
        return now - self._pending_since >= FOLLOW_TIMEOUT_SECONDS

    def _list_pending_properties(self) -> list[str]:
        return [
            name
            for name, value in self.target.items()
            if name in self._unconfirmed_transactions or self.reported.get(name) != value
        ]
