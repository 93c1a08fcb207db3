import type { LoadedBridge } from '@/components/BridgeLoader/BridgeLoader';
import { useFormatters } from '@/hooks/useFormatters';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';
import { useServerTime } from '@/hooks/useServerTime';
import { useTranslation } from '@/localization/useTranslation';
import { getDevice } from '@/utils/bridgeDevices';

/** Says whether the boiler runs, for which rooms and since when. */
export function useBoilerText({ home, bridge }: LoadedBridge): { title: string; message: string } {
  const { boiler, boilerRelayId } = bridge;
  const t = useTranslation();
  const format = useFormatters(home.timeZone);
  const now = useServerTime();
  const thermostats = useHomeThermostats(home.id);
  // The bridge reports a removed relay until it has seen it off.
  const relayId = boilerRelayId ?? boiler?.relayId;
  if (relayId === undefined)
    return { title: t('devices.boiler.none'), message: t('devices.boiler.noneHint') };

  const relayName = getDevice(bridge, boiler?.relayId ?? relayId, 'relay').name;
  const relayMessage = t('devices.boiler.relay', { name: relayName });
  if (!bridge.online || !boiler || boiler.running === null)
    return { title: t('devices.boiler.unknown'), message: relayMessage };

  const title = t(boiler.running ? 'devices.boiler.on' : 'devices.boiler.off');
  const callingThermostats = thermostats.filter(({ serial }) =>
    boiler.roomSerials.includes(serial),
  );
  const rooms = format.formatRoomNames(callingThermostats);
  if (rooms && boiler.running && boiler.since !== null) {
    const time = format.formatNearbyTime(boiler.since, now);
    return { title, message: t('devices.boiler.forRooms', { rooms, time }) };
  }
  if (rooms && !boiler.running && boiler.following)
    return { title, message: t('devices.boiler.startsSoon', { rooms }) };
  return { title, message: relayMessage };
}
