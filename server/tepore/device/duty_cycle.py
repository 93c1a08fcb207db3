"""How much of the last 24 hours a relay was closed, for use when its sensor fails."""

import logging
from dataclasses import dataclass
from statistics import fmean

from marshmallow import fields, validate

from tepore.device.state_store import Store
from tepore.schemas.base import ExtensibleSchema
from tepore.schemas.device_messages import JsonCodec

MAX_FALLBACK_DUTY = 0.3
HOUR_COUNT = 24
SECONDS_PER_HOUR = 3600

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class DutyHistory:
    """Oldest first. An hour with no record counts as MAX_FALLBACK_DUTY, so a new device heats."""

    hourly_duties: tuple[float, ...] = (MAX_FALLBACK_DUTY,) * HOUR_COUNT


class DutyHistorySchema(ExtensibleSchema):
    hourly_duties = fields.Tuple([fields.Float(validate=validate.Range(0, 1))] * HOUR_COUNT)


DUTY_HISTORY_CODEC = JsonCodec(DutyHistory, DutyHistorySchema())


class DutyCycleRecorder:
    def __init__(self, store: Store[DutyHistory]) -> None:
        self._store = store
        stored_history = store.load_state()
        self.is_restored = stored_history is not None
        self._history = stored_history or DutyHistory()
        self._recorded_seconds = 0.0
        self._closed_seconds = 0.0

    def get_fallback_duty(self) -> float:
        return min(fmean(self._history.hourly_duties), MAX_FALLBACK_DUTY)

    def record_interval(self, seconds: float, is_closed: bool) -> None:
        self._recorded_seconds += seconds
        self._closed_seconds += seconds if is_closed else 0
        if self._recorded_seconds >= SECONDS_PER_HOUR:
            duty = round(self._closed_seconds / self._recorded_seconds, 3)
            self._history = DutyHistory((*self._history.hourly_duties[1:], duty))
            self._recorded_seconds = self._closed_seconds = 0
            self.save_history()

    def save_history(self) -> None:
        try:
            self._store.save_state(self._history)
        except OSError:
            logger.exception("The duty cycle could not be stored.")
