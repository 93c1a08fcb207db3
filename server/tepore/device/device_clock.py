"""The time by which a device runs its config, whatever its system clock says."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import Enum, auto

from tepore.schemas.device_messages import TimeReply

CLOCK_TOLERANCE = timedelta(seconds=2)
MIN_SYSTEM_TIME = datetime(2025, 1, 1, tzinfo=UTC)
MAX_SYSTEM_TIME = datetime(2200, 1, 1, tzinfo=UTC)
# A system clock that starts further behind the stored time has been corrected from a wrong date.
MAX_STARTUP_LAG = timedelta(days=1)
MAX_REPLY_SECONDS = 10


@dataclass(frozen=True)
class StoredTime:
    """device_time may come from a wrong clock. earliest_time is never ahead of the real time."""

    device_time: datetime = MIN_SYSTEM_TIME
    earliest_time: datetime = MIN_SYSTEM_TIME


@dataclass(frozen=True)
class RunningTime:
    """An instant that advances with the monotonic clock."""

    instant: datetime
    monotonic_time: float

    def get_time(self, monotonic_time: float) -> datetime:
        return self.instant + timedelta(seconds=monotonic_time - self.monotonic_time)


@dataclass(frozen=True)
class Moment:
    """The device's time and the monotonic time of one event.

    anchor changes only when the device's time is stepped, so a converted time stays the same.
    """

    time: datetime
    monotonic_time: float
    anchor: RunningTime

    def convert_to_time(self, monotonic_time: float) -> datetime:
        return self.anchor.get_time(monotonic_time)


class TimeSource(Enum):
    SYSTEM = auto()
    SERVER = auto()
    STORAGE = auto()


class DeviceClock:
    """Follows the system clock unless the server's time or the stored time shows it to be wrong.

    monotonic_time is in seconds of a clock that is never stepped.
    """

    def __init__(self, stored_time: StoredTime, monotonic_time: float) -> None:
        self.source = TimeSource.STORAGE
        self.needs_server_time = True
        self._device_time = RunningTime(stored_time.device_time, monotonic_time)
        self._earliest_time = RunningTime(stored_time.earliest_time, monotonic_time)
        self._anchor = RunningTime(stored_time.device_time, monotonic_time)
        self._recent_reports: list[RunningTime] = []

    def update_time(self, system_time: datetime, monotonic_time: float) -> Moment:
        if self._is_system_time_usable(system_time, monotonic_time):
            self.source = TimeSource.SYSTEM
            self._device_time = RunningTime(system_time, monotonic_time)
        now = self._device_time.get_time(monotonic_time)
        if abs(now - self._anchor.get_time(monotonic_time)) > CLOCK_TOLERANCE:
            self._anchor = RunningTime(now, monotonic_time)
        return Moment(now, monotonic_time, self._anchor)

    def get_stored_time(self, monotonic_time: float) -> StoredTime:
        return StoredTime(
            self._device_time.get_time(monotonic_time), self._earliest_time.get_time(monotonic_time)
        )

    def record_report(self, sent_at: datetime, monotonic_time: float) -> None:
        self._discard_old_reports(monotonic_time)
        self._recent_reports.append(RunningTime(sent_at, monotonic_time))

    def apply_reply(self, reply: TimeReply, monotonic_time: float) -> None:
        """Take the server's time, unless reply is retained or was delayed."""
        self._discard_old_reports(monotonic_time)
        reports = [item for item in self._recent_reports if item.instant == reply.report_sent_at]
        if not reports:
            return
        self.needs_server_time = False
        self._earliest_time = RunningTime(reply.server_time, monotonic_time)
        round_trip = timedelta(seconds=monotonic_time - reports[-1].monotonic_time)
        error = self._device_time.get_time(monotonic_time) - reply.server_time
        is_correct = -CLOCK_TOLERANCE <= error <= round_trip + CLOCK_TOLERANCE
        if not is_correct or self.source == TimeSource.STORAGE:
            self.source = TimeSource.SERVER
            self._device_time = self._earliest_time

    def _is_system_time_usable(self, system_time: datetime, monotonic_time: float) -> bool:
        earliest_time = self._earliest_time.get_time(monotonic_time)
        if not earliest_time - CLOCK_TOLERANCE <= system_time <= MAX_SYSTEM_TIME:
            return False
        lag = self._device_time.get_time(monotonic_time) - system_time
        match self.source:
            case TimeSource.SYSTEM:
                return True
            case TimeSource.SERVER:
                return abs(lag) <= CLOCK_TOLERANCE
            case TimeSource.STORAGE:
                return not CLOCK_TOLERANCE < lag < MAX_STARTUP_LAG

    def _discard_old_reports(self, monotonic_time: float) -> None:
        oldest_time = monotonic_time - MAX_REPLY_SECONDS
        self._recent_reports = [
            report for report in self._recent_reports if report.monotonic_time >= oldest_time
        ]
