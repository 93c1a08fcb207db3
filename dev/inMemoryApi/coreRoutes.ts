import { randomUUID } from 'node:crypto';

import type * as Api from '@/api/generated';

import {
  buildHome,
  buildThermostat,
  PAIRING_CODE,
  SESSION_ID,
  SESSION_TOKEN,
  SIGN_IN_CODE,
} from './fixtures';
import type { InMemoryApi } from './InMemoryApi';
import { defineRoute, RouteError, type Route } from './route';

/** The serial of the device whose code is `PAIRING_CODE`. */
const CLAIMED_SERIAL = 'TP-CLAIMED';

function addHome(api: InMemoryApi, fields: Api.CreateHomeRequest): Api.Home {
  const id = randomUUID();
  api.homes = [...api.homes, buildHome({ id, createdAt: new Date().toISOString() })];
  return api.updateHome(id, fields);
}

/** Sign-in, the list of homes, and pairing. */
export const coreRoutes: Route[] = [
  defineRoute<Api.GetServerInfoData, Api.ServerInfo>('get', '/server', () => ({
    pushAppIds: { ios: null, android: null },
  })),

  defineRoute<Api.RequestSignInCodeData, void>('post', '/auth/request-code', () => undefined),

  defineRoute<Api.VerifySignInCodeData, Api.VerifySignInCodeResponse>(
    'post',
    '/auth/verify',
    ({ body }, api) => {
      if (body.code !== SIGN_IN_CODE) throw new RouteError(422, 'sign_in_code_invalid');
      api.token = SESSION_TOKEN;
      return { token: SESSION_TOKEN, sessionId: SESSION_ID, account: api.account };
    },
  ),

  defineRoute<Api.SignOutData, void>('post', '/auth/sign-out', (_, api) => {
    api.token = null;
  }),

  defineRoute<Api.GetAccountData, Api.Account>('get', '/account', (_, api) => api.account),

  defineRoute<Api.ListHomesData, Api.HomeList>('get', '/homes', (_, api) => ({
    asOf: new Date().toISOString(),
    homes: api.homes.map(({ id }) => api.getHome(id)),
    thermostats: api.thermostats.map(({ id }) => api.getThermostat(id)),
  })),

  defineRoute<Api.CreateHomeData, Api.Home>('post', '/homes', ({ body }, api) =>
    addHome(api, body),
  ),

  defineRoute<Api.ListStartingWeeksData, Api.StartingWeekList>('get', '/starting-weeks', () => {
    const bands = [
      { start: '00:00', setpointC: 16 },
      { start: '06:30', setpointC: 19 },
      { start: '08:00', setpointC: 17 },
      { start: '23:00', setpointC: 16 },
    ];
    const days = buildThermostat().days.map(({ weekday }) => ({ weekday, bands }));
    return { weeks: [{ roomKind: 'bedroom', scenarioCount: 4, days }] };
  }),

  defineRoute<Api.ClaimThermostatData, Api.Thermostat>(
    'post',
    '/thermostats/claim',
    ({ body: { code, newHome, allowExisting, ...fields } }, api) => {
      if (code !== PAIRING_CODE) throw new RouteError(404, 'code_unknown');
      const existing = api.thermostats.find(({ serial }) => serial === CLAIMED_SERIAL);
      if (existing && !allowExisting) throw new RouteError(409, 'already_claimed');
      if (existing) return api.getThermostat(existing.id);
      const homeId = newHome ? addHome(api, newHome).id : fields.homeId;
      const id = randomUUID();
      api.thermostats = [
        ...api.thermostats,
        buildThermostat({ id, serial: CLAIMED_SERIAL, createdAt: new Date().toISOString() }),
      ];
      return api.updateThermostat(id, { ...fields, homeId });
    },
  ),
];
