"""A device's report, and which parts of it the server believes."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field, replace
from datetime import datetime, timedelta

from tepore.domain.dial_turns import DialTurn
from tepore.domain.protocol import FIRST_PROTOCOL_VERSION
from tepore.domain.temperature import SampleFilter, filter_sample
from tepore.models.command_log import COMMAND_TIMEOUT
from tepore.schemas.device_messages import DeviceFault, TelemetryMessage

# Longer than any queueing delay, which looks the same as a device clock that is behind.
MAX_CLOCK_LAG = timedelta(minutes=5)
# A drifting clock is corrected from here, before it shortens the deadline of each command to zero.
MAX_UNCORRECTED_LEAD = timedelta(seconds=5)
# Versions follow the server's clock, so none that it issued can be this far ahead of it.
MAX_VERSION_LEAD = timedelta(days=3650)


@dataclass(frozen=True)
class TelemetryReport:
    serial: str
    message: TelemetryMessage
    received_at: datetime
    sample_filter: SampleFilter = field(default_factory=SampleFilter)

    @property
    def clock_error(self) -> timedelta:
        return (self.message.sent_at or self.received_at) - self.received_at

    @property
    def is_clock_correct(self) -> bool:
        # A device that is ahead by COMMAND_TIMEOUT discards every command as expired.
        return -MAX_CLOCK_LAG <= self.clock_error < COMMAND_TIMEOUT

    @property
    def sent_at(self) -> datetime:
        """The time that orders a device's reports. A wrong clock must not outrank a right one."""
        return (self.is_clock_correct and self.message.sent_at) or self.received_at

    @property
    def fault(self) -> DeviceFault | None:
        return self.message.fault or (None if self.is_clock_correct else DeviceFault.WRONG_CLOCK)

    @property
    def is_first_protocol(self) -> bool:
        return self.message.protocol_version == FIRST_PROTOCOL_VERSION

    @property
    def needs_time(self) -> bool:
        has_drifted = not -MAX_CLOCK_LAG <= self.clock_error < MAX_UNCORRECTED_LEAD
        return not self.is_first_protocol and (self.message.needs_time or has_drifted)

    @property
    def dial_turn(self) -> DialTurn | None:
        """A device that takes the server's time reports its turn again, dated by that time."""
        return self.message.dial_turn if self.is_first_protocol or self.is_clock_correct else None

    def has_plausible_version(self, issued_version: int) -> bool:
        max_version = (self.received_at + MAX_VERSION_LEAD).timestamp() * 1000
        return self.message.config_version <= max(issued_version, max_version)


def filter_readings(
    reports: Sequence[TelemetryReport], sample_filter: SampleFilter
) -> Iterator[TelemetryReport]:
    """Remove the unconfirmed jumps from one device's reports, given oldest first.

    After the first protocol version, a device has confirmed each jump before it reports it.
    """
    for report in reports:
        reading_c = report.message.measured_raw_c
        if report.is_first_protocol:
            sample_filter, reading_c = filter_sample(sample_filter, reading_c)
        message = replace(report.message, measured_raw_c=reading_c)
        yield replace(report, message=message, sample_filter=sample_filter)
