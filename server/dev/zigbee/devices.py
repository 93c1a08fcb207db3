"""Simulated Zigbee devices: their exposes, their state and their faults."""

from dataclasses import dataclass, field
from typing import Any

from tepore.domain.setpoint_range import round_to_step

SETPOINT_PROPERTY = "current_heating_setpoint"
DEFAULT_SETPOINT_C = 17
WINDOW_SETPOINT_C = 8
VALVE_HYSTERESIS_C = 0.3


def build_feature(name: str, access: int, **attributes: Any) -> dict[str, Any]:
    feature_type = "enum" if "values" in attributes else "numeric"
    return {"type": feature_type, "name": name, "property": name, "access": access, **attributes}


def build_binary(
    name: str, value_on: Any = True, value_off: Any = False, access: int = 3
) -> dict[str, Any]:
    return build_feature(name, access, type="binary", value_on=value_on, value_off=value_off)


def build_valve_features(min_c: float, max_c: float, step_c: float) -> list[dict[str, Any]]:
    limits = {"value_min": min_c, "value_max": max_c, "value_step": step_c}
    return [
        build_feature(SETPOINT_PROPERTY, 3, unit="°C", **limits),
        build_feature("local_temperature", 1, unit="°C"),
        build_feature("system_mode", 3, values=["off", "auto", "heat"]),
    ]


BATTERY_FEATURE = build_feature("battery", 1, unit="%")


@dataclass
class SimulatedDevice:
    friendly_name: str
    ieee_address: str
    model: str = "Device"
    exposes: list[dict[str, Any]] = field(default_factory=list)
    state: dict[str, Any] = field(default_factory=dict)
    is_asleep: bool = False
    """Queues requests until it wakes."""
    is_silent: bool = False
    """Neither reports nor answers, as with an empty battery."""
    ignores_writes: bool = False
    publishes_strings: bool = False
    unpublished_properties: set[str] = field(default_factory=set)
    queued_requests: list[dict[str, Any]] = field(default_factory=list)
    received_writes: list[dict[str, Any]] = field(default_factory=list)

    def list_exposes(self) -> list[dict[str, Any]]:
        return self.exposes

    def store_write(self, write: dict[str, Any]) -> None:
        self.state |= write


@dataclass
class SimulatedValve(SimulatedDevice):
    """As on most battery valves, nothing can be read on demand."""

    model: str = "TRV"
    features: list[dict[str, Any]] = field(default_factory=lambda: build_valve_features(7, 30, 1))
    state: dict[str, Any] = field(
        default_factory={
            SETPOINT_PROPERTY: 15,
            "local_temperature": 19.0,
            "system_mode": "heat",
        }.copy
    )
    stored_step_c: float | None = None
    """The step to which it rounds a setpoint, whatever it exposes."""
    is_open: bool = False

    def list_exposes(self) -> list[dict[str, Any]]:
        return [{"type": "climate", "features": self.features}, *self.exposes]

    def store_write(self, write: dict[str, Any]) -> None:
        super().store_write(write)
        if self.stored_step_c and SETPOINT_PROPERTY in write:
            stored_c = round_to_step(write[SETPOINT_PROPERTY], self.stored_step_c)
            self.state[SETPOINT_PROPERTY] = round(stored_c, 2)

    def regulate(self, measured_c: float) -> None:
        shortfall_c = self.state[SETPOINT_PROPERTY] - measured_c
        threshold_c = -VALVE_HYSTERESIS_C if self.is_open else VALVE_HYSTERESIS_C
        self.is_open = self.state["system_mode"] != "off" and shortfall_c >= threshold_c


@dataclass
class SimulatedRelay(SimulatedDevice):
    model: str = "Relay"
    exposes: list[dict[str, Any]] = field(
        default_factory=lambda: [
            {"type": "switch", "features": [build_binary("state", "ON", "OFF", access=7)]}
        ]
    )
    state: dict[str, Any] = field(default_factory={"state": "OFF"}.copy)
    timer_seconds: float | None = None

    @property
    def is_on(self) -> bool:
        return bool(self.state["state"] == "ON")

    def store_write(self, write: dict[str, Any]) -> None:
        self.state["state"] = write["state"]
        self.timer_seconds = write.get("on_time", write.get("countdown"))

    def advance_time(self, seconds: float) -> None:
        if self.timer_seconds is not None:
            self.timer_seconds -= seconds
            if self.timer_seconds <= 0:
                self.store_write({"state": "OFF"})


def format_address(number: int) -> str:
    return f"0x{number:016x}"


def create_valves(count: int) -> list[SimulatedValve]:
    """Basic valves: 7 to 30 °C in steps of 1, with no running state."""
    return [SimulatedValve(f"valves/{index}", format_address(index)) for index in range(count)]


def create_full_valve(name: str, number: int) -> SimulatedValve:
    """A valve with half degrees, a running state, a battery, a lock and window detection."""
    valve = SimulatedValve(name, format_address(number), features=build_valve_features(4, 35, 0.5))
    valve.features.append(build_feature("running_state", 1, values=["idle", "heat"]))
    valve.exposes = [
        BATTERY_FEATURE,
        build_binary("child_lock", "LOCK", "UNLOCK"),
        build_binary("window_open", access=1),
    ]
    valve.state |= {
        "running_state": "idle",
        "battery": 86,
        "child_lock": "UNLOCK",
        "window_open": False,
    }
    return valve


def create_sensor(name: str, number: int) -> SimulatedDevice:
    exposes = [build_feature("temperature", 1, unit="°C"), BATTERY_FEATURE]
    state = {"temperature": 19.0, "battery": 93}
    return SimulatedDevice(name, format_address(number), "Thermometer", exposes, state)


def create_contact(name: str, number: int) -> SimulatedDevice:
    exposes = [build_binary("contact", False, True, access=1), BATTERY_FEATURE]
    state = {"contact": True, "battery": 71}
    return SimulatedDevice(name, format_address(number), "Contact", exposes, state)


def create_relay(name: str, number: int) -> SimulatedRelay:
    return SimulatedRelay(name, format_address(number))
