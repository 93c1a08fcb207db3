import logging
from collections.abc import Sequence
from dataclasses import replace

from tepore.device.state_store import Store
from tepore.device.zigbee.boiler import Boiler, BoilerStatus, get_relay_status
from tepore.device.zigbee.network import ZigbeeNetwork
from tepore.device.zigbee.relay import Relay
from tepore.device.zigbee.room_driver import RoomDriver
from tepore.device.zigbee.stored_layout import StoredLayout
from tepore.device.zigbee.valve import Valve
from tepore.domain.setpoint_range import RELEASED_VALVE_SETPOINT_C
from tepore.schemas.bridge_messages import BoilerReport, LayoutMessage, RoomLayout

logger = logging.getLogger(__name__)


class HeatingSystem:
    """A bridge's rooms, child locks and boiler, with no connection to the server."""

    def __init__(
        self,
        network: ZigbeeNetwork,
        store: Store[StoredLayout],
        provisioned_rooms: Sequence[RoomLayout] = (),
    ) -> None:
        """provisioned_rooms are those of the config file, which may belong to other homes."""
        self.network = network
        self.drivers: dict[str, RoomDriver] = {}
        self.boiler_report: BoilerReport | None = None
        self._store = store
        self._provisioned_rooms = provisioned_rooms
        self._stored = store.load_state() or StoredLayout()
        self._boiler = Boiler(network.get_monotonic_time(), self._stored.boiler_needs_rest)
        self._update_drivers()

    @property
    def layout(self) -> LayoutMessage:
        return self._stored.layout

    def apply_layout(self, layout: LayoutMessage) -> None:
        if layout.layout_version <= self.layout.layout_version:
            return
        previous_ids = {*_list_driven_ids(self.layout), *self._stored.released_ids}
        released_ids = sorted(previous_ids - _list_driven_ids(layout))
        stored = replace(self._stored, layout=layout, released_ids=released_ids)
        self._store.save_state(stored)
        self._stored = stored
        self._update_drivers()

    def run_cycle(self) -> None:
        """Call once a second, after the cycles of the network and the rooms."""
        now = self.network.get_monotonic_time()
        self.boiler_report = self._run_boiler(now)
        released_ids = [
            device_id
            for device_id in self._stored.released_ids
            if not self._release_device(device_id, now)
        ]
        for child_lock in self.layout.child_locks:
            if valve := self.network.find_device(child_lock.valve_id, Valve):
                valve.hold_child_lock(child_lock.locked, now)
        self._save_progress(released_ids, self._boiler.needs_rest(now))

    def switch_boiler_off(self) -> bool:
        """Call in place of run_cycle while the bridge stops. Return whether the relay is off."""
        relay = self.network.find_device(self.layout.boiler_relay_id, Relay)
        if relay is None:
            return True
        now = self.network.get_monotonic_time()
        relay.hold_state(False, now)
        self.boiler_report = _build_report(relay.listing.id, get_relay_status(relay, now))
        return relay.has_reached_target()

    def _update_drivers(self) -> None:
        managed_ids = _list_driven_ids(self.layout)
        rooms = [room for room in self._provisioned_rooms if managed_ids.isdisjoint(room.valve_ids)]
        drivers = {}
        for room in (*rooms, *self.layout.rooms):
            drivers[room.serial] = self.drivers.get(room.serial) or RoomDriver(
                room.serial, self.network
            )
            drivers[room.serial].assign_devices(room)
        # A removed room's runtime can still get a config before its connection has closed.
        for serial in self.drivers.keys() - drivers.keys():
            self.drivers[serial].assign_devices(RoomLayout(serial, valve_ids=()))
        self.drivers = drivers

    def _run_boiler(self, now: float) -> BoilerReport | None:
        relay_id = self.layout.boiler_relay_id
        drivers = [self.drivers[room.serial] for room in self.layout.rooms]
        calling_serials = [
            driver.layout.serial for driver in drivers if relay_id and driver.is_calling_for_heat()
        ]
        relay = self.network.find_device(relay_id, Relay)
        status = self._boiler.run_cycle(relay, calling_serials, now)
        for driver in drivers:
            driver.boiler_status = status if relay_id else None
        return _build_report(relay_id, status, calling_serials) if relay_id else None

    def _release_device(self, device_id: str, now: float) -> bool:
        """Give a device its last write, and return whether that is done."""
        device = self.network.devices.get(device_id)
        if isinstance(device, Relay):
            device.hold_state(False, now)
            if not device.has_reached_target() and self.boiler_report is None:
                self.boiler_report = _build_report(device_id, get_relay_status(device, now))
            return device.has_reached_target()
        if any(device_id in driver.layout.valve_ids for driver in self.drivers.values()):
            return True
        if isinstance(device, Valve):
            device.forget_changes()
            device.hold_setpoint(RELEASED_VALVE_SETPOINT_C, 0, now)
            return device.has_reached_target()
        return self.network.is_online()

    def _save_progress(self, released_ids: list[str], boiler_needs_rest: bool) -> None:
        stored = self._stored
        if (released_ids, boiler_needs_rest) == (
            list(stored.released_ids),
            stored.boiler_needs_rest,
        ):
            return
        self._stored = StoredLayout(stored.layout, released_ids, boiler_needs_rest)
        try:
            self._store.save_state(self._stored)
        except OSError:
            logger.exception("The layout could not be stored.")


def _list_driven_ids(layout: LayoutMessage) -> set[str]:
    valve_ids = {valve_id for room in layout.rooms for valve_id in room.valve_ids}
    return valve_ids | {layout.boiler_relay_id} if layout.boiler_relay_id else valve_ids


def _build_report(
    relay_id: str, status: BoilerStatus, room_serials: Sequence[str] = ()
) -> BoilerReport:
    return BoilerReport(
        relay_id=relay_id,
        running=status.is_running,
        following=status.is_following,
        room_serials=room_serials,
    )
