from dataclasses import dataclass
from typing import Generic

from tepore.device.state_store import StateT


@dataclass
class MemoryStateStore(Generic[StateT]):
    """A Store for tests, and for fleets too large to write to disk."""

    state: StateT | None = None

    def load_state(self) -> StateT | None:
        return self.state

    def save_state(self, state: StateT) -> None:
        self.state = state
