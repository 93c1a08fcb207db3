import { useLocalSearchParams } from 'expo-router';
import * as z from 'zod';

import type { Bridge, RoomDevicesRequest, ZigbeeDevice, ZigbeeDeviceKind } from '@/api/generated';
import { LIMITS } from '@/api/limits';
import { translate } from '@/localization/translate';
import { getDevice, getDeviceKey, listUnassignedDevices } from '@/utils/bridgeDevices';

export const NO_DEVICES: RoomDevicesRequest = { valveIds: [], sensorId: null, contactIds: [] };

export const roomDevicesSchema = z.object({
  valveIds: z
    .array(z.string())
    .min(1, { error: () => translate('rooms.valveRequired') })
    .max(LIMITS.maxValvesPerRoom, {
      error: () => translate('rooms.tooManyDevices', { limit: LIMITS.maxValvesPerRoom }),
    }),
  sensorId: z.string().nullable(),
  contactIds: z.array(z.string()).max(LIMITS.maxContactsPerRoom, {
    error: () => translate('rooms.tooManyDevices', { limit: LIMITS.maxContactsPerRoom }),
  }),
});

export function toggleId(ids: string[], toggledId: string): string[] {
  return ids.includes(toggledId) ? ids.filter((id) => id !== toggledId) : [...ids, toggledId];
}

/** Returns the devices of `room`, with the unassigned device that the route's `deviceKey` names. */
export function useInitialDevices(bridge: Bridge, room: RoomDevicesRequest): RoomDevicesRequest {
  const { deviceKey } = useLocalSearchParams<{ deviceKey?: string }>();
  const device = listUnassignedDevices(bridge).find((each) => getDeviceKey(each) === deviceKey);

  return {
    valveIds: device?.kind === 'valve' ? [...room.valveIds, device.id] : room.valveIds,
    sensorId: device?.kind === 'sensor' ? device.id : room.sensorId,
    contactIds: device?.kind === 'contact' ? [...room.contactIds, device.id] : room.contactIds,
  };
}

/** Returns `devices`, then each device of `requiredIds` that is not among them, sorted by name. */
export function listChoices(
  bridge: Bridge,
  kind: ZigbeeDeviceKind,
  devices: ZigbeeDevice[],
  requiredIds: string[],
): ZigbeeDevice[] {
  const ids = devices.filter((device) => device.kind === kind).map(({ id }) => id);
  return [...new Set([...ids, ...requiredIds])]
    .map((id) => getDevice(bridge, id, kind))
    .sort((first, second) => first.name.localeCompare(second.name));
}
