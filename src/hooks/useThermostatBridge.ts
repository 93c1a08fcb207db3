import { useQuery } from '@tanstack/react-query';

import { getBridgeQuery } from '@/api/bridgeQueries';
import type { Bridge, Thermostat } from '@/api/generated';

import { useHome } from './useHome';

/** Returns the bridge of a room, null for any other thermostat, or undefined while loading. */
export function useThermostatBridge({ homeId, serial }: Thermostat): Bridge | null | undefined {
  const hasBridge = Boolean(useHome(homeId)?.bridge);
  const { data } = useQuery({ ...getBridgeQuery(homeId), enabled: hasBridge });
  if (!hasBridge) return null;
  if (!data) return undefined;
  return data.bridge?.rooms.some((room) => room.serial === serial) ? data.bridge : null;
}
