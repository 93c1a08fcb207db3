import statistics
from dataclasses import replace

from tepore.device.zigbee.network import ZigbeeNetwork
from tepore.device.zigbee.sensors import TemperatureSensor, WindowContact
from tepore.device.zigbee.valve import Valve
from tepore.domain.device_health import Battery, SensorFault
from tepore.schemas.bridge_messages import RoomLayout
from tepore.schemas.device_messages import DeviceFault


class RoomDevices:
    """The devices of a room that Zigbee2MQTT lists at one instant, and what they report."""

    def __init__(self, layout: RoomLayout, network: ZigbeeNetwork) -> None:
        self.now = now = network.get_monotonic_time()
        valves = (network.find_device(valve_id, Valve) for valve_id in layout.valve_ids)
        self.valves = [valve for valve in valves if valve]
        self.reachable_valves = [valve for valve in self.valves if valve.is_reachable(now)]
        self._layout = layout
        self._network = network
        sensor = network.find_device(layout.sensor_id, TemperatureSensor)
        is_working = sensor and sensor.is_reachable(now) and not sensor.thermometer.get_fault(now)
        self._working_sensor = sensor if is_working else None

    def is_measured_by_sensor(self) -> bool:
        """True through a glitch too, so that the reading does not jump to the radiator's."""
        return self._working_sensor is not None and self._working_sensor.thermometer.has_sample

    def read_temperature(self) -> float | None:
        if self._working_sensor and self.is_measured_by_sensor():
            return self._working_sensor.thermometer.get_reading()
        return self.read_valve_temperature()

    def read_valve_temperature(self) -> float | None:
        readings = (valve.thermometer.get_reading() for valve in self.reachable_valves)
        valid_readings = [reading_c for reading_c in readings if reading_c is not None]
        return round(statistics.fmean(valid_readings), 1) if valid_readings else None

    def get_fault(self) -> DeviceFault | None:
        if len(self.reachable_valves) < len(self._layout.valve_ids):
            return DeviceFault.UNREACHABLE
        is_following = all(valve.is_following(self.now) for valve in self.valves)
        return None if is_following else DeviceFault.NOT_FOLLOWING

    def get_sensor_fault(self) -> SensorFault | None:
        if self._working_sensor or not self.reachable_valves:
            return None
        if all(valve.thermometer.get_fault(self.now) for valve in self.reachable_valves):
            return SensorFault.NO_READING
        return SensorFault.ROOM_SENSOR_SILENT if self._layout.sensor_id else None

    def get_weakest_battery(self) -> Battery | None:
        layout = self._layout
        device_ids = [*layout.valve_ids, *filter(None, [layout.sensor_id]), *layout.contact_ids]
        devices = filter(None, map(self._network.devices.get, device_ids))
        batteries = [battery for device in devices if (battery := device.get_battery())]
        if not batteries:
            return None
        weakest = min(batteries, key=_rank_battery)
        return weakest if len(device_ids) > 1 else replace(weakest, device_name=None)

    def is_contact_open(self) -> bool | None:
        contacts = [
            self._network.find_device(contact_id, WindowContact)
            for contact_id in self._layout.contact_ids
        ]
        if not contacts:
            return None
        return any(
            contact and contact.is_open and contact.is_reachable(self.now) for contact in contacts
        )


def _rank_battery(battery: Battery) -> tuple[bool, int]:
    return not battery.is_low, 100 if battery.level_percent is None else battery.level_percent
