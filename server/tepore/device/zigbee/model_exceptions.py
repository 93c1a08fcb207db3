"""The models whose exposes do not say what a write means.

Each entry names its source in zigbee-herdsman-converters 26.149, under src/.
"""

from dataclasses import replace
from typing import Any

from tepore.device.zigbee.capabilities import Flag, ValveCapabilities

# devices/eurotronic.ts, eurotronic_host_flags: "heat" sets the boost flag.
EUROTRONIC = {"manual_modes": {"system_mode": "auto"}}
# lib/bosch.ts, windowOpenMode: window_detection is the state, and does not enable a detector.
BOSCH = {"window_flag": Flag("window_detection", "ON", "OFF"), "window_detection_flag": None}

# The fields of ValveCapabilities to replace, by the model of the definition.
MODEL_EXCEPTIONS: dict[str, dict[str, Any]] = {
    "COZB0001": EUROTRONIC,
    "CoZB_dha": EUROTRONIC,
    "SPZB0001": EUROTRONIC,
    "BTH-RA": BOSCH,
    "BTH-RM": BOSCH,
    "BTH-RM230Z": BOSCH,
    # devices/acova.ts: "heat" is written as mode 1, which the standard converter reads as "auto".
    "TAFFETAS2/PERCALE2": {"mode_aliases": {("system_mode", "auto"): {"system_mode": "heat"}}},
    # devices/essentials.ts: "off" heats to the valve's away temperature.
    "_TZE200_i48qyn9s": {"off_modes": {}},
    # devices/mazda.ts: "heat" is the manual mode, which any preset leaves while it reads "heat".
    "TR-M2Z": {
        "manual_modes": {"system_mode": "heat"},
        "mode_aliases": {
            ("preset", preset): {"system_mode": preset}
            for preset in ("schedule", "eco", "comfort", "frost_protection", "holiday")
        },
    },
    # devices/shelly.ts, shellyTRVManualMode: manual_mode holds a position instead of a setpoint.
    "SBTR-001AEU": {"manual_modes": {"system_mode": "heat", "manual_mode": False}},
    # devices/tuya.ts: system_mode shares data point 49 with running_state, so idle reads as "off".
    "BAB-1413_Pro": {"manual_modes": {"preset": "manual"}, "off_modes": {}},
    # lib/legacy.ts, hy_thermostat: it knows neither "heat" nor "off", and state is not exposed.
    "HY08WE": {
        "manual_modes": {"state": "ON", "system_mode": "manual"},
        "off_modes": {"state": "OFF"},
    },
}


def apply_model_exceptions(model: str, capabilities: ValveCapabilities) -> ValveCapabilities:
    return replace(capabilities, **MODEL_EXCEPTIONS.get(model, {}))
