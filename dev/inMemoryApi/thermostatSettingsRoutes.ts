import type * as Api from '@/api/generated';

import { defineRoute, type Route } from './route';

export const thermostatSettingsRoutes: Route[] = [
  defineRoute<Api.RenameThermostatData, Api.Thermostat>(
    'patch',
    '/thermostats/{thermostatId}',
    ({ path, body }, api) => {
      api.updateThermostat(path.thermostatId, body);
      return api.getThermostat(path.thermostatId);
    },
  ),

  defineRoute<Api.UnpairThermostatData, void>(
    'delete',
    '/thermostats/{thermostatId}',
    ({ path }, api) => {
      api.thermostats = api.thermostats.filter(({ id }) => id !== path.thermostatId);
    },
  ),
];
