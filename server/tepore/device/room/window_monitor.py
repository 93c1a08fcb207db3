"""When the heating pauses for an open window. Times are in seconds of a monotonic clock."""

import math
from dataclasses import dataclass

from tepore.device.driver import DriverReading
from tepore.domain.room_states import WindowSource

CONTACT_DELAY_SECONDS = 30
MIN_PAUSED_TEMPERATURE_C = 7.0
MAX_PAUSE_SECONDS = {
    WindowSource.CONTACT: 2 * 3600,
    WindowSource.VALVE: 2 * 3600,
    WindowSource.TEMPERATURE: 15 * 60,
}
# A fall or a valve's detection this soon after a window was open comes from that same window.
HOLD_OFF_SECONDS = 10 * 60


@dataclass
class WindowEpisode:
    """One opening of a window. It pauses the heating from since until `until`, once."""

    source: WindowSource
    since: float
    until: float


class WindowMonitor:
    def __init__(self) -> None:
        self.contact_open_since: float | None = None
        self.last_open_at = -math.inf
        self.episode: WindowEpisode | None = None

    def record_reading(
        self, reading: DriverReading, measured_c: float | None, is_falling_fast: bool, now: float
    ) -> None:
        signals = {
            WindowSource.CONTACT: self._has_contact_signal(reading, now),
            WindowSource.VALVE: reading.is_window_detected,
            WindowSource.TEMPERATURE: is_falling_fast,
        }
        if self.episode and not self._continues_episode(self.episode, signals, now):
            self.episode = None
        source = next((source for source, is_open in signals.items() if is_open), None)
        if source and self._starts_episode(source, now):
            # A valve confirms the running episode's window, which Heat now may have ended.
            since = self.episode.since if self.episode and source == WindowSource.VALVE else now
            self.episode = WindowEpisode(source, since, since + MAX_PAUSE_SECONDS[source])
        if source or self.episode:
            self.last_open_at = now
        if self.episode and measured_c is not None and measured_c <= MIN_PAUSED_TEMPERATURE_C:
            self.episode.until = min(self.episode.until, now)

    def _has_contact_signal(self, reading: DriverReading, now: float) -> bool:
        if not reading.is_contact_open:
            self.contact_open_since = None
            return False
        if self.contact_open_since is None:
            self.contact_open_since = now
        return now - self.contact_open_since >= CONTACT_DELAY_SECONDS

    def _continues_episode(
        self, episode: WindowEpisode, signals: dict[WindowSource, bool], now: float
    ) -> bool:
        """A fall says nothing of when the window closes."""
        is_timed = episode.source == WindowSource.TEMPERATURE
        return signals[episode.source] or (is_timed and now < episode.until)

    def _starts_episode(self, source: WindowSource, now: float) -> bool:
        """A source that knows when the window closes replaces one that knows less."""
        if self.episode:
            sources = list(WindowSource)
            is_better = sources.index(source) < sources.index(self.episode.source)
            return is_better and (source == WindowSource.CONTACT or now < self.episode.until)
        return source == WindowSource.CONTACT or now - self.last_open_at >= HOLD_OFF_SECONDS
