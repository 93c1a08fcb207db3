import { act } from '@testing-library/react-native';

import { RequestError } from '@/api/RequestError';

import { HOME_ID, PAIRING_CODE } from '../../../dev/inMemoryApi/fixtures';
import { defineRoute } from '../../../dev/inMemoryApi/route';
import { renderWithSync } from '../../../dev/testing/renderWithSync';
import { pairThermostat } from './pairThermostat';

test('a server that does not know allowExisting pairs the thermostat', async () => {
  const claimRoute = defineRoute('post', '/thermostats/claim', ({ body }, api) => {
    if (!('allowExisting' in body)) return { ...api.thermostats[0], name: body.name };
    const details = { allowExisting: ['Unknown field.'] };
    throw new RequestError('validation_failed', { status: 422, details });
  });
  await renderWithSync(() => null, { routes: [claimRoute] });

  const thermostat = await act(() =>
    pairThermostat({ code: PAIRING_CODE, name: 'Study', homeId: HOME_ID }),
  );

  expect(thermostat.name).toBe('Study');
});
