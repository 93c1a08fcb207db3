from dataclasses import dataclass

from tepore.device.state_store import DeviceState


@dataclass
class MemoryStateStore:
    """A StateStore for tests, and for fleets too large to write to disk."""

    state: DeviceState | None = None

    def load_state(self) -> DeviceState | None:
        return self.state

    def save_state(self, state: DeviceState) -> None:
        self.state = state
