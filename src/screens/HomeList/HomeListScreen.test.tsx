import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  buildAction,
  buildHome,
  buildId,
  buildThermostat,
  THERMOSTAT_ID,
} from '../../../dev/inMemoryApi/fixtures';
import { InMemoryApi } from '../../../dev/inMemoryApi/InMemoryApi';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceTime, setNetworkConnected } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';
import * as cardContent from './ThermostatCard/cardContent';

const TWO_HOMES = {
  homes: [buildHome(), buildHome({ id: buildId(10), name: 'Lake house' })],
  thermostats: [
    buildThermostat(),
    buildThermostat({ id: buildId(11), homeId: buildId(10), name: 'Attic', online: false }),
  ],
};

function getCard(name = 'Living') {
  return screen.getByRole('button', { name: new RegExp(`^${name},`) });
}

describe('cards', () => {
  test.each([
    ['idle', {}, '19.4 °C inside, Online, Auto, Set to 18.0°, until 17:00'],
    ['heating', { heatingActive: true }, 'Online, Heating, Auto'],
    [
      'without a temperature or heating state',
      { measuredC: null, heatingActive: null },
      'No reading, Online, Auto',
    ],
    [
      'in Permanent Manual',
      { mode: 'permManual', nextChange: null },
      'Permanent, Set to 18.0°, until you change it',
    ],
    ['in geo-away', { mode: 'geoAway', setpointC: 16 }, 'Away, Set to 16.0°'],
    ['off', { powered: false, setpointC: null }, 'Off, Heating off, no frost protection'],
    [
      'offline',
      { online: false, heatingActive: true, lastSeen: '2027-01-11T10:48:00Z' },
      'inside, Offline, Set to 18.0°, seen 12 min ago',
    ],
    ['unreachable behind its bridge', { fault: 'unreachable' }, '19.4 °C inside, Auto'],
    ['faulty', { fault: 'notFollowing' }, 'The device is not following its target.'],
    ['boosted', { activeAction: buildAction({ kind: 'boost' }) }, 'Boost, Set to 18.0°, until'],
  ])('a thermostat that is %s is described by its card', async (_, fields, expected) => {
    await renderApp('/', { thermostats: [buildThermostat(fields)] });
    expect(getCard()).toHaveAccessibleName(expected, { exact: false });
  });

  test('a live update re-renders one card of 50', async () => {
    const thermostats = Array.from({ length: 50 }, (_, index) =>
      buildThermostat({ id: buildId(10 + index), name: `Room ${index}` }),
    );
    const api = await renderApp('/', { thermostats });
    await advanceTime(1000);
    // A card calls getCardContent once per render.
    const renderSpy = jest.spyOn(cardContent, 'getCardContent');

    act(() => void api.updateThermostat(buildId(12), { measuredC: 21.3 }));
    await advanceTime(1000);
    expect(renderSpy.mock.calls.map(([{ thermostat }]) => thermostat.name)).toEqual(['Room 2']);
    expect(getCard('Room 2')).toHaveTextContent(/21\.3°/);
  });

  test('a thermostat that another member unpairs disappears', async () => {
    const api = await renderApp();
    act(() =>
      api.emitEvent('thermostatRemoved', {
        thermostatId: THERMOSTAT_ID,
        asOf: new Date().toISOString(),
      }),
    );
    expect(screen.queryByText('Living')).not.toBeOnTheScreen();
  });
});

test('the rooms follow the order that the user saves', async () => {
  await renderApp('/', {
    thermostats: [buildThermostat(), buildThermostat({ id: buildId(11), name: 'Attic' })],
  });
  await pressControl('button', /^Options for/);
  await pressControl('button', 'Reorder rooms');
  await pressControl('button', 'Move Attic up');
  await pressControl('button', 'Save');
  // FlashList recycles its cells, so their order in the tree is not the one on screen.
  expect(screen.UNSAFE_getByType(FlashList).props.data).toEqual([buildId(11), THERMOSTAT_ID]);
});

describe('pills', () => {
  test('a single home is the title, and has no pill', async () => {
    await renderApp('/', { homes: [buildHome({ name: 'City house' })] });
    expect(screen.getByRole('heading', { name: 'City house' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  test('a frost risk in another home is a banner that leads there', async () => {
    const [living, attic] = TWO_HOMES.thermostats;
    const alerts = [{ kind: 'frostRisk', since: '2027-01-11T10:00:00Z' }];
    await renderApp('/', { ...TWO_HOMES, thermostats: [living, { ...attic, alerts }] });
    expect(screen.getByText('Frost risk in Lake house')).toBeOnTheScreen();
    await pressControl('button', 'Show');
    expect(getCard('Attic')).toBeOnTheScreen();
  });

  test('a home with an offline thermostat is marked', async () => {
    await renderApp('/', TWO_HOMES);
    expect(screen.getByRole('radio', { name: /needs attention/ })).toHaveTextContent('Lake house');
  });

  test('a pill shows the thermostats of its home only', async () => {
    await renderApp('/', TWO_HOMES);
    fireEvent.press(screen.getByRole('radio', { name: /^Lake house/ }));
    expect(getCard('Attic')).toBeOnTheScreen();
    expect(screen.queryByText('Living')).not.toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('an account without thermostats is offered to add its first', async () => {
    await renderApp('/', { homes: [], thermostats: [] });
    fireEvent.press(screen.getByRole('button', { name: 'Add your first thermostat' }));
    expect(await screen.findByLabelText('Pairing code')).toBeOnTheScreen();
  });

  test('a first start shows a skeleton until the response', async () => {
    await renderApp('/', { api: Object.assign(new InMemoryApi(), { responseDelayMs: 5000 }) });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    await advanceTime(5000);
    expect(getCard()).toBeOnTheScreen();
  });

  test('a start with a cache shows the cards before any response', async () => {
    await renderApp('/', {
      api: Object.assign(new InMemoryApi(), { responseDelayMs: 5000 }),
      cached: true,
    });
    expect(getCard()).toHaveTextContent(/19\.4°/);
  });

  test('a failed first load can be retried', async () => {
    const api = await renderApp('/', {
      api: Object.assign(new InMemoryApi(), { isReachable: false }),
    });
    expect(screen.getByText('Could not load your homes')).toBeOnTheScreen();
    api.isReachable = true;
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(await screen.findByText('Living')).toBeOnTheScreen();
  });

  test('without a connection the cards stay, under the time of the last update', async () => {
    const api = await renderApp();
    await setNetworkConnected(api, false);
    await advanceTime(120_000);
    expect(screen.getByText(/^Last updated 12:00/)).toBeOnTheScreen();
    expect(getCard()).toBeOnTheScreen();
  });

  test('pull to refresh fetches the current state', async () => {
    const api = await renderApp();
    api.thermostats[0].measuredC = 21.3;
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    expect(await screen.findByText('21.3°')).toBeOnTheScreen();
  });

  test('a 401 returns to Sign-in', async () => {
    await renderApp('/', { api: Object.assign(new InMemoryApi(), { token: null }), cached: true });
    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });
});
