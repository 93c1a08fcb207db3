from tepore.device.zigbee.capabilities import ContactCapabilities, SensorCapabilities, State
from tepore.device.zigbee.device import Device, RequestPublisher
from tepore.device.zigbee.device_list import DeviceListing
from tepore.device.zigbee.thermometer import Thermometer


class TemperatureSensor(Device):
    # Two of the hourly reports of a steady room, since the valves follow this reading.
    silence_timeout_seconds = 2 * 3600 + 15 * 60

    def __init__(
        self,
        listing: DeviceListing,
        capabilities: SensorCapabilities,
        publish_request: RequestPublisher,
        now: float,
    ) -> None:
        super().__init__(listing, publish_request, now)
        self.thermometer = Thermometer(capabilities.temperature_property)

    def handle_state(self, state: State, now: float, is_replay: bool = False) -> None:
        super().handle_state(state, now, is_replay)
        self.thermometer.handle_state(state, now)


class WindowContact(Device):
    # Zigbee2MQTT's own timeout for a battery device: some contacts report once a day.
    silence_timeout_seconds = 25 * 3600

    def __init__(
        self,
        listing: DeviceListing,
        capabilities: ContactCapabilities,
        publish_request: RequestPublisher,
        now: float,
    ) -> None:
        super().__init__(listing, publish_request, now)
        self._open_flag = capabilities.open_flag
        self.is_open: bool | None = None

    def handle_state(self, state: State, now: float, is_replay: bool = False) -> None:
        super().handle_state(state, now, is_replay)
        if (is_open := self._open_flag.read_value(state)) is not None:
            self.is_open = is_open
