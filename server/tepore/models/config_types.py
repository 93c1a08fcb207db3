"""JSONB columns that are read and written as domain values."""

from typing import Any

from sqlalchemy import Dialect, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB

from tepore.domain.thermostat_config import ConfigChanges, ThermostatConfig
from tepore.schemas.thermostat_config import dump_changes, dump_config, load_changes, load_config


class ConfigType(TypeDecorator[ThermostatConfig]):
    impl = JSONB
    cache_ok = True

    def process_bind_param(self, value: ThermostatConfig | None, dialect: Dialect) -> Any:
        return None if value is None else dump_config(value)

    def process_result_value(self, value: Any, dialect: Dialect) -> ThermostatConfig | None:
        return None if value is None else load_config(value)


class ConfigChangesType(TypeDecorator[ConfigChanges]):
    impl = JSONB
    cache_ok = True

    def process_bind_param(self, value: ConfigChanges | None, dialect: Dialect) -> Any:
        return None if value is None else dump_changes(value)

    def process_result_value(self, value: Any, dialect: Dialect) -> ConfigChanges | None:
        return None if value is None else load_changes(value)
