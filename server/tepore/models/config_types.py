"""JSONB columns that are read and written as domain values."""

from datetime import time
from functools import cache, lru_cache
from typing import Any

import orjson
from sqlalchemy import ColumnElement, Dialect, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB

from tepore.domain.program import Band, DayProgram, Program
from tepore.domain.thermostat_config import ConfigChanges, ThermostatConfig, apply_changes
from tepore.models.schema_type import select_as_text
from tepore.schemas.thermostat_config import dump_changes, dump_config, load_changes, load_config

CONFIG_CACHE_SIZE = 4096


class ConfigType(TypeDecorator[ThermostatConfig]):
    impl = JSONB
    cache_ok = True

    def process_bind_param(self, value: ThermostatConfig | None, dialect: Dialect) -> Any:
        return None if value is None else dump_config(value)

    def column_expression(self, column: ColumnElement[Any]) -> ColumnElement[Any]:
        return select_as_text(column, _read_config)


class ConfigChangesType(TypeDecorator[ConfigChanges]):
    impl = JSONB
    cache_ok = True

    def process_bind_param(self, value: ConfigChanges | None, dialect: Dialect) -> Any:
        return None if value is None else dump_changes(value)

    def process_result_value(self, value: Any, dialect: Dialect) -> ConfigChanges | None:
        return None if value is None else load_changes(value)


@lru_cache(maxsize=CONFIG_CACHE_SIZE)
def _read_config(text: str) -> ThermostatConfig:
    """Read a stored config. Validating its program again would cost 20 times all the rest."""
    data = orjson.loads(text)
    program = data.pop("program")
    # A field that can be null is None by default.
    config = load_config({key: value for key, value in data.items() if value is not None})
    days = tuple(map(_read_day, program["days"]))
    return apply_changes(config, {"program": Program(program["scenarioCount"], days)})


def _read_day(data: dict[str, Any]) -> DayProgram:
    bands = [_read_band(band["start"], band["setpointC"]) for band in data["bands"]]
    return DayProgram(data["weekday"], tuple(bands))


# Bounded by the 96 start times and 61 setpoints that a band can have.
@cache
def _read_band(start: str, setpoint_c: float) -> Band:
    return Band(time.fromisoformat(start), setpoint_c)
