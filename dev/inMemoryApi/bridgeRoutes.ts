import type * as Api from '@/api/generated';

import { buildThermostat, PAIRING_CODE } from './fixtures';
import type { InMemoryApi } from './InMemoryApi';
import { defineRoute, RouteError, type Route } from './route';

const CODE_LIFETIME_MS = 10 * 60_000;

function loadBridge(api: InMemoryApi, homeId: string): Api.Bridge {
  const { bridge } = api.getHomeBridge(homeId);
  if (!bridge) throw new RouteError(404, 'not_found');
  return bridge;
}

function updateLayout(
  api: InMemoryApi,
  homeId: string,
  getChanges: (bridge: Api.Bridge) => Partial<Api.Bridge>,
): Api.HomeBridge {
  const bridge = loadBridge(api, homeId);
  return api.setBridge(homeId, { ...bridge, ...getChanges(bridge) });
}

function saveRoom(api: InMemoryApi, homeId: string, room: Api.BridgedRoom): Api.HomeBridge {
  return updateLayout(api, homeId, ({ rooms }) => ({
    rooms: [...rooms.filter(({ serial }) => serial !== room.serial), room],
  }));
}

/** A home's Zigbee bridge. No device follows a change until a test reports that it has. */
export const bridgeRoutes: Route[] = [
  defineRoute<Api.GetBridgeData, Api.HomeBridge>('get', '/homes/{homeId}/bridge', ({ path }, api) =>
    api.getHomeBridge(path.homeId),
  ),

  defineRoute<Api.RemoveBridgeData, Api.HomeBridge>(
    'delete',
    '/homes/{homeId}/bridge',
    ({ path }, api) => {
      const serials = loadBridge(api, path.homeId).rooms.map(({ serial }) => serial);
      api.thermostats = api.thermostats.filter(({ serial }) => !serials.includes(serial));
      return api.setBridge(path.homeId, null);
    },
  ),

  defineRoute<Api.CreateBridgeCodeData, Api.BridgeCode>(
    'post',
    '/homes/{homeId}/bridge/code',
    () => ({
      code: PAIRING_CODE,
      serverUrl: 'https://heat.example.com',
      asOf: new Date().toISOString(),
      expiresAt: new Date(Date.now() + CODE_LIFETIME_MS).toISOString(),
    }),
  ),

  defineRoute<Api.CreateRoomData, Api.Thermostat>(
    'post',
    '/homes/{homeId}/bridge/rooms',
    ({ path: { homeId }, body: { id, name, devices, program } }, api) => {
      const serial = `TP-${id}`;
      const otherThermostats = api.thermostats.filter((thermostat) => thermostat.id !== id);
      api.thermostats = [...otherThermostats, buildThermostat({ id, serial })];
      saveRoom(api, homeId, { serial, ...devices });
      return api.updateThermostat(id, { homeId, name, ...program });
    },
  ),

  defineRoute<Api.UpdateRoomDevicesData, Api.HomeBridge>(
    'put',
    '/thermostats/{thermostatId}/devices',
    ({ path, body }, api) => {
      const { homeId, serial } = api.getThermostat(path.thermostatId);
      return saveRoom(api, homeId, { serial, ...body });
    },
  ),

  defineRoute<Api.ChooseBoilerRelayData, Api.HomeBridge>(
    'put',
    '/homes/{homeId}/bridge/boiler',
    ({ path, body }, api) =>
      updateLayout(api, path.homeId, () => ({ boilerRelayId: body.relayId })),
  ),

  defineRoute<Api.SetChildLockData, Api.HomeBridge>(
    'put',
    '/homes/{homeId}/bridge/child-lock',
    ({ path, body }, api) =>
      updateLayout(api, path.homeId, ({ childLocks }) => ({
        childLocks: [...childLocks.filter(({ valveId }) => valveId !== body.valveId), body],
      })),
  ),
];
