import { useMutation } from '@tanstack/react-query';

import { resumeProgram, type Thermostat } from '@/api/generated';
import { LIMITS } from '@/api/limits';
import { waitForRetryInterval } from '@/commands/sendCommands';
import { translate } from '@/localization/translate';
import { useTranslation } from '@/localization/useTranslation';
import { showErrorToast } from '@/store/showErrorToast';
import { applyHome, useSnapshotStore } from '@/store/useSnapshotStore';
import { showToast } from '@/store/useToastStore';
import { refreshSnapshot } from '@/sync/refreshSnapshot';
import { isResponding } from '@/utils/thermostatAppearance';

import { useConnectionBlock } from './useConnectionBlock';
import { getFormatters } from './useFormatters';

function listUnconfirmedRooms(rooms: Thermostat[]): Thermostat[] {
  return rooms.filter(
    ({ mode, configConfirmed, fault }) =>
      mode === 'geoAway' || !configConfirmed || fault === 'unreachable',
  );
}

/** Reports success only once each room's device has the program, and names those that do not. */
async function reportResumption(homeId: string): Promise<void> {
  const listRooms = () =>
    useSnapshotStore.getState().thermostats.filter((room) => room.homeId === homeId);
  const deadline = Date.now() + LIMITS.commandTimeoutMs;
  await refreshSnapshot();
  while (listUnconfirmedRooms(listRooms()).some(isResponding) && Date.now() < deadline) {
    await waitForRetryInterval();
    // A connected socket also misses events, while the server's Redis is down.
    await refreshSnapshot();
  }
  // The user has signed out or left the home.
  if (listRooms().length === 0) return;

  const unconfirmedRooms = listUnconfirmedRooms(listRooms());
  showToast(
    unconfirmedRooms.length === 0
      ? { tone: 'success', message: translate('geolocation.awayBanner.resumed') }
      : {
          tone: 'error',
          message: translate('commands.resumeUnconfirmed', {
            names: getFormatters().formatRoomNames(unconfirmedRooms),
          }),
        },
  );
}

/** Returns the props of a button that ends geo-away until the next departure. */
export function useResumeProgram(homeId: string) {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const { mutate, isPending } = useMutation({
    mutationFn: () => resumeProgram({ path: { homeId } }),
    onSuccess: ({ data }) => {
      applyHome(data);
      void reportResumption(homeId);
    },
    onError: showErrorToast,
  });

  return {
    label: t('geolocation.awayBanner.resume'),
    onPress: () => mutate(),
    loading: isPending,
    ...connectionBlock,
  };
}
