import math

from tepore.device.zigbee.capabilities import State, ValveCapabilities

# A flag that has stuck must not leave the room to the valve for good.
FLAGGED_OVERRIDE_SECONDS = 2 * 3600
SUSPECTED_WINDOW_SECONDS = 30 * 60
MAX_WINDOW_SETPOINT_C = 12


def is_window_setpoint(setpoint_c: float, target_c: float) -> bool:
    """Return whether a valve might fall from target_c to setpoint_c for an open window."""
    return setpoint_c < target_c and setpoint_c <= MAX_WINDOW_SETPOINT_C


class OwnOverride:
    """Tracks a setpoint that the valve has chosen by itself, for an open window or a boost."""

    def __init__(self, capabilities: ValveCapabilities) -> None:
        self._capabilities = capabilities
        self._override_flags = [
            flag for flag in (capabilities.window_flag, capabilities.boost_flag) if flag
        ]
        self._flags = [*self._override_flags, *capabilities.preset_flags]
        if capabilities.window_detection_flag:
            self._flags.append(capabilities.window_detection_flag)
        self._values: dict[str, bool] = {}
        self._flagged_until = self._suspected_until = -math.inf

    def handle_state(self, state: State, now: float) -> bool:
        """Return whether a flag has changed, which explains a new setpoint."""
        previous = self._values
        self._values = previous | {
            flag.property: value
            for flag in self._flags
            if (value := flag.read_value(state)) is not None
        }
        active = [flag for flag in self._override_flags if self._values.get(flag.property)]
        if not active:
            self._flagged_until = -math.inf
        elif not all(previous.get(flag.property) for flag in active):
            self._flagged_until = now + FLAGGED_OVERRIDE_SECONDS
        return any(self._values[name] != value for name, value in previous.items())

    def claim_setpoint(self, setpoint_c: float, target_c: float, now: float) -> bool:
        """Return whether the valve itself may have changed its setpoint from target_c to this."""
        detection = self._capabilities.window_detection_flag
        is_detecting = detection is not None and self._values.get(detection.property, False)
        is_suspect = is_detecting and is_window_setpoint(setpoint_c, target_c)
        self._suspected_until = now + SUSPECTED_WINDOW_SECONDS if is_suspect else -math.inf
        return is_suspect or now < self._flagged_until

    def is_active(self, now: float) -> bool:
        return now < max(self._flagged_until, self._suspected_until)

    def is_window_open(self) -> bool:
        flag = self._capabilities.window_flag
        return flag is not None and self._values.get(flag.property, False)
